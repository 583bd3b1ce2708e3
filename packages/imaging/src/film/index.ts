export { canMakeFilms } from './encode';
export type { Film } from './film';
export { renderGridVideo } from './grid-video';
export { type FilmSource, layerSizeFor } from './layers';
export { renderProVideo } from './pro-video';
