import { loadFinder } from './find/dinov2';
import { loadDecoder } from './outline/decoder';
import { loadEncoder } from './outline/encoder';

/** Loads the models of the cut-out ahead of the first photo. */
export async function loadCutter(): Promise<void> {
  await Promise.all([loadFinder(), loadEncoder(), loadDecoder()]);
}
