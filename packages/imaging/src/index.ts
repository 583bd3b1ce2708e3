export * from './provenance';
export type * from './types';
export { chooseStance } from './stance/choose-stance';
export * from './film';
export { takeIn, thumbnail } from './intake/take-in';
export { cutOut, cutOutFile } from './cutout/cut-out';
export * from './staging';
export { poseLayers, renderPose, type CampaignScene } from './campaign/campaign';
export { applyEdits, previewEdits } from './cutout/editing/edits';
