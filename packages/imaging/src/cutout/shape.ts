import { clamp, FOOTING_COLUMNS, type CutoutShape } from '#contract/plain';

import type { Mask } from '../pixels/plane';
import type { Raster } from '../types';

const OPAQUE = 128;
/** A colour this far from grey is the product's own, and says nothing of the light. */
const MAX_TINT = 0.3;
/** Red less blue, over their sum, of white paper under the warmest light that is matched. */
const WARMEST = 0.15;
/** Neutral pixels must make up about this share of the product to be believed in full. */
const NEUTRAL_SHARE = 0.03;

export function alphaOf({ data, width, height }: Raster): Mask {
  const alpha = new Uint8Array(width * height);
  for (let at = 0; at < alpha.length; at++) alpha[at] = data[at * 4 + 3];
  return { width, height, data: alpha };
}

export function footingOf({ data, width, height }: Raster): CutoutShape['footing'] {
  return Array.from({ length: FOOTING_COLUMNS }, (_, column) => {
    const first = Math.floor((column * width) / FOOTING_COLUMNS);
    const end = Math.ceil(((column + 1) * width) / FOOTING_COLUMNS);
    for (let y = height - 1; y >= 0; y--) {
      for (let x = first; x < end; x++) {
        if (data[(y * width + x) * 4 + 3] >= OPAQUE) return Number(((y + 1) / height).toFixed(4));
      }
    }
    return 0;
  });
}

/** The colour of the light, as the product's bright, nearly neutral parts give it back. */
export function warmthOf({ data }: Raster): number {
  const everySeventh = 7 * 4;
  let [sum, weights, opaque] = [0, 0, 0];
  for (let at = 0; at < data.length; at += everySeventh) {
    if (data[at + 3] < 255) continue;
    opaque++;
    const brightest = Math.max(data[at], data[at + 1], data[at + 2], 1);
    const tint = 1 - Math.min(data[at], data[at + 1], data[at + 2]) / brightest;
    const weight = (brightest / 255) ** 3 * clamp(1 - tint / MAX_TINT);
    sum += (weight * (data[at] - data[at + 2])) / (data[at] + data[at + 2] + 1);
    weights += weight;
  }
  const warmth = sum / (weights + opaque * NEUTRAL_SHARE + 1) / WARMEST;
  return Math.round(clamp(warmth, -1, 1) * 100) / 100 || 0;
}
