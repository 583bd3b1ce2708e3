export { describePatches, PATCH_SIDE, type PatchFeatures } from './find/dinov2';
export type { Picture } from './onnx/picture';
export { fetchModels, type FetchProgress } from './store/fetch-models';
export { manifest, type PinnedModel } from './store/manifest';
export {
  CELLS_PER_TOKEN,
  outline,
  remindedOf,
  type Outline,
  type PromptPoint,
} from './outline/decoder';
export { embedPicture, OUTLINE_TILE, type Embedding } from './outline/encoder';
export { meaningOfPhrase } from './match/phrase-meaning';
export { loadMatcher, MATCH_SIDE, meaningOfPicture } from './match/picture-meaning';
export { lookAt, type Answer, type Question } from './read/look';
export { LOOK_SIDE } from './read/vision';
export { loadCutter } from './cutter';
