export { describePatches, PATCH_SIDE, type PatchFeatures } from './find/dinov2';
export type { Picture } from './onnx/picture';
export { fetchModels, type FetchProgress } from './store/fetch-models';
export { CELLS_PER_TOKEN, outline, type Outline, type PromptPoint } from './outline/decoder';
export { embedPicture, OUTLINE_TILE, type Embedding } from './outline/encoder';
export { loadReader, lookAt, type Answer, type Question } from './read/look';
export { LOOK_SIDE } from './read/vision';
export { loadCutter } from './cutter';
