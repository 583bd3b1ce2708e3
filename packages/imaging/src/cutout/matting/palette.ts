import type { Size } from '#contract';

import type { Raster } from '../../types';

export const PALETTE_SIZE = 32;
/** Shading changes brightness far more than hue, so brightness counts for less. */
const BRIGHTNESS_WEIGHT = 0.35;
const SAMPLES = 3000;
const ROUNDS = 4;

/** A picture as brightness and two hue axes, with each pixel's nearest of a few main colours. */
export interface Tones extends Size {
  values: Float32Array;
  swatches: Uint8Array;
}

function nearest(centres: Float32Array, count: number, values: Float32Array, at: number) {
  let [best, least] = [0, Infinity];
  for (let swatch = 0; swatch < count; swatch++) {
    const distance =
      (values[at * 3] - centres[swatch * 3]) ** 2 +
      (values[at * 3 + 1] - centres[swatch * 3 + 1]) ** 2 +
      (values[at * 3 + 2] - centres[swatch * 3 + 2]) ** 2;
    if (distance < least) {
      best = swatch;
      least = distance;
    }
  }
  return best;
}

/** k-means. Each centre starts at the colour farthest from the others, so rare ones get theirs. */
function mainColours(values: Float32Array): Float32Array {
  const pixels = values.length / 3;
  const goldenRatio = (Math.sqrt(5) - 1) / 2;
  const samples = Int32Array.from(
    { length: SAMPLES },
    (_, at) => ((at * goldenRatio) % 1) * pixels,
  );
  const centres = new Float32Array(PALETTE_SIZE * 3);
  const gaps = new Float32Array(SAMPLES).fill(Infinity);
  for (let swatch = 0, farthest = 0; swatch < PALETTE_SIZE; swatch++) {
    const from = samples[farthest] * 3;
    centres.set(values.subarray(from, from + 3), swatch * 3);
    samples.forEach((at, index) => {
      let distance = 0;
      for (let axis = 0; axis < 3; axis++)
        distance += (values[at * 3 + axis] - values[from + axis]) ** 2;
      gaps[index] = Math.min(gaps[index], distance);
    });
    for (let index = 0; index < SAMPLES; index++)
      if (gaps[index] > gaps[farthest]) farthest = index;
  }

  for (let round = 0; round < ROUNDS; round++) {
    const sums = centres.slice();
    const counts = new Float32Array(PALETTE_SIZE).fill(1);
    for (const at of samples) {
      const swatch = nearest(centres, PALETTE_SIZE, values, at);
      counts[swatch]++;
      for (let axis = 0; axis < 3; axis++) sums[swatch * 3 + axis] += values[at * 3 + axis];
    }
    centres.set(sums.map((sum, at) => sum / counts[Math.floor(at / 3)]));
  }
  return centres;
}

export function tonesOf({ data, width, height }: Raster): Tones {
  const values = new Float32Array(data.length);
  for (let at = 0; at < data.length; at += 3) {
    values[at] = (data[at] + data[at + 1] + data[at + 2]) * BRIGHTNESS_WEIGHT;
    values[at + 1] = (data[at] - data[at + 2]) * Math.SQRT1_2;
    values[at + 2] = (2 * data[at + 1] - data[at] - data[at + 2]) / Math.sqrt(6);
  }

  const centres = mainColours(values);
  const swatches = new Uint8Array(width * height);
  const byColour = new Int8Array(1 << 18).fill(-1);
  for (let at = 0; at < swatches.length; at++) {
    const key =
      ((data[at * 3] >> 2) << 12) | ((data[at * 3 + 1] >> 2) << 6) | (data[at * 3 + 2] >> 2);
    if (byColour[key] < 0) byColour[key] = nearest(centres, PALETTE_SIZE, values, at);
    swatches[at] = byColour[key];
  }
  return { width, height, values, swatches };
}
