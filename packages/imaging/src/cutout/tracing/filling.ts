import type { Embedding, Outline, PromptPoint } from '#models';

import { maskAbove, meanOf, type Mask } from '../../pixels/plane';
import { readingsOf, shareOf, stabilityOf, WIDEST_READING } from './logits';

/** These all lie on a thing that fills the photo, and mostly clear of a print on its chest. */
const POINTS = [
  [0.5, 0.5],
  [0.3, 0.35],
  [0.7, 0.35],
  [0.3, 0.75],
  [0.7, 0.75],
].map(([x, y]): PromptPoint => ({ x, y, role: 'inside' }));
const CLEAR = { quality: 0.85, stability: 0.72 };
/** Shares of the photo, and of its top row. What takes more of either is the ground. */
const MAX_SHARE = { photo: 0.9, topRow: 0.4 };
const MIN_KEPT = 0.8;

/**
 * A garment that fills the photo is taken for the ground, which leaves only its print. Gives the
 * one clear object that covers the photo's middle and takes in that `part`, if there is one.
 */
export async function fillingObject(embedding: Embedding, part: Mask): Promise<Outline | null> {
  const reading = (await readingsOf(embedding, POINTS))[WIDEST_READING];
  const object = maskAbove(reading, 0);
  const topRow = { ...object, height: 1, data: object.data.subarray(0, object.width) };
  const isClear = reading.quality >= CLEAR.quality && stabilityOf(reading) >= CLEAR.stability;
  const isGround = meanOf(object) > MAX_SHARE.photo || meanOf(topRow) > MAX_SHARE.topRow;
  return isClear && !isGround && shareOf(part, object) >= MIN_KEPT ? reading : null;
}
