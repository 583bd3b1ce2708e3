import { describePatches, PATCH_SIDE, type PatchFeatures } from '#models';

import { clamp, planeOf, sigmoid, type Plane } from '../pixels/plane';
import { openRaster, readRaster } from '../pixels/raster';
import type { Raster } from '../types';
import { classify, type Samples } from './ridge';

const T = (globalThis as any).T ?? {};
const PATCHES = T.patches ?? 768;
/** A few patches draw far more attention than the rest, wherever they are. */
const ATTENTION_CEILING = 0.97;
const LIKENESS_TEMPERATURE = 0.12;
const ROUNDS = 3;
const SMOOTHNESS = 0.02;
const STEEPNESS = 6;

export interface Finding {
  /** How likely each patch is to show the product. */
  chance: Plane;
  /** How much each patch draws the eye, from 0 to 1. */
  salience: Plane;
  samples: Samples;
}

/** Gives each patch the mean attention of the patches that look like it, twice over. */
function spreadAttention({ attention, likeness }: PatchFeatures): Float32Array {
  const count = attention.length;
  const ceiling = attention.toSorted()[Math.floor(count * ATTENTION_CEILING)];
  const affinity = likeness.map((cosine) => Math.exp((cosine - 1) / LIKENESS_TEMPERATURE));
  const spread = (values: Float32Array) =>
    values.map((_, patch) => {
      let [sum, total] = [0, 0];
      for (let other = 0, at = patch * count; other < count; other++, at++) {
        sum += affinity[at] * values[other];
        total += affinity[at];
      }
      return sum / total;
    });
  const spreadTwice = spread(spread(attention.map((value) => Math.min(value, ceiling))));
  const [low, high] = [Math.min(...spreadTwice), Math.max(...spreadTwice)];
  return spreadTwice.map((value) => (value - low) / (high - low));
}

/** Where the product is, roughly: what draws attention and does not look like the photo's border. */
export async function findProduct(photo: Raster): Promise<Finding> {
  const scale = Math.sqrt(PATCHES / (photo.width * photo.height));
  const [width, height] = [photo.width, photo.height].map((side) =>
    clamp(Math.round(side * scale), 8, PATCHES / 8),
  );
  const patches = await describePatches(
    await readRaster(
      openRaster(photo).resize(width * PATCH_SIDE, height * PATCH_SIDE, { fit: 'fill' }),
    ),
  );
  const grid = { width, height };
  const samples = { count: width * height, depth: patches.depth, values: patches.features };
  const salience = spreadAttention(patches);
  const inset = salience.map((_, at) => {
    const [x, y] = [at % width, Math.floor(at / width)];
    return Math.min(Math.min(x, width - 1 - x) / width, Math.min(y, height - 1 - y) / height);
  });
  const onBorder = inset.map((share) => Number(share === 0));

  let product = salience.map((value, at) => (value * clamp(inset[at] / 0.15)) ** 2);
  let ground = salience.map(
    (value, at) => onBorder[at] * (1 - value) ** 2 + 0.15 * (1 - value) ** 4,
  );
  let chance = salience;
  for (let round = 0; round < ROUNDS; round++) {
    chance = classify(samples, product, ground, SMOOTHNESS).map((score) =>
      sigmoid(STEEPNESS * score),
    );
    product = chance.map(
      (value, at) => Number(value > 0.6) * (0.3 + salience[at]) * clamp(inset[at] / 0.1),
    );
    ground = chance.map(
      (value, at) =>
        Number(value < 0.4) * (0.3 + onBorder[at]) + 0.3 * onBorder[at] * (1 - salience[at]),
    );
  }
  return {
    chance: planeOf(grid, (at) => chance[at]),
    salience: planeOf(grid, (at) => salience[at]),
    samples,
  };
}
