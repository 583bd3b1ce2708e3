export { referenceMood } from './reference-mood';
export { renderBackdrop, renderStudio, studioLayers, type StudioScene } from './studio';
