import { clamp, type Size } from '#contract/plain';
import { describePatches, PATCH_SIDE } from '#models';

import { meanOf, planeOf, quantile, sigmoid, type Plane } from '../../pixels/plane';
import { boxBlur } from '../../pixels/resample';
import type { Raster } from '../../types';
import { focusOf } from './focus';
import { classify, project } from './ridge';
import { stretch } from '../view';

const PATCHES = 768;
const MIN_PATCHES_A_SIDE = 8;
const LIKENESS_TEMPERATURE = 0.12;
/** A few patches draw far more attention than the rest, wherever they are. */
const ATTENTION_CEILING = 0.97;
/** Products often stand on the photo's bottom edge, so it says less about the ground. */
const BOTTOM_EDGE_WEIGHT = 0.4;
const CENTRE_SPREAD = 0.25;
/** What each cue adds to a patch's log-odds, from a logistic regression on photos with masks. */
const CUES = { attention: 3.7, border: -4.8, centre: 1.8, focus: 1.9, bias: -3.3 };
/** Patches above this prominence teach the classifier the product, and those below, the ground. */
const DIVIDING_PROMINENCE = 0.3;
const WEAK_PROMINENCE = 0.4;
const SMOOTHNESS = 0.04;
const STEEPNESS = 6;

/** Where the product is, roughly, on a grid of patches over the whole photo. */
export interface Finding {
  /** How much each patch looks like the photo's subject, from 0 to 1. */
  prominence: Plane;
  /** How likely it is to belong with the prominent ones. This errs on the generous side. */
  chance: Plane;
  /** The cosine between the features of each pair of patches. */
  likeness: Float32Array;
  /** Nothing stood out clearly. */
  isWeak: boolean;
}

/** Gives each patch the mean value of the patches that look like it, twice over. */
function spreader(likeness: Float32Array): (values: Plane) => Plane {
  const count = Math.sqrt(likeness.length);
  const affinity = new Float32Array(likeness.length);
  for (let at = 0; at < affinity.length; at++) {
    affinity[at] = Math.exp((likeness[at] - 1) / LIKENESS_TEMPERATURE);
  }
  const samples = { count, depth: count, values: affinity };
  const totals = project(samples, new Float32Array(count).fill(1));
  const once = (values: Plane) => {
    const sums = project(samples, values.data);
    return planeOf(values, (patch) => sums[patch] / totals[patch]);
  };
  return (values) => once(once(values));
}

/** From 0 to 1 over the bulk of the values, so that a few extreme ones do not flatten the rest. */
function levelled(plane: Plane): Float32Array {
  const [low, high] = [quantile(plane.data, 0.05), quantile(plane.data, 0.93)];
  return plane.data.map((value) => clamp((value - low) / (high - low + Number.EPSILON)));
}

function edgeWeight(at: number, { width, height }: Size): number {
  const [x, y] = [at % width, Math.floor(at / width)];
  if (x === 0 || x === width - 1 || y === 0) return 1;
  return y === height - 1 ? BOTTOM_EDGE_WEIGHT : 0;
}

function centrality(at: number, { width, height }: Size): number {
  const across = ((at % width) + 0.5) / width - 0.5;
  const down = (Math.floor(at / width) + 0.5) / height - 0.5;
  return Math.exp(-(across ** 2 + down ** 2) / (2 * CENTRE_SPREAD ** 2));
}

/**
 * The product is what draws the model's attention, is sharp and central, and does not look like
 * the photo's border. A classifier fitted to this photo then takes in the rest of it.
 */
export async function findProduct(photo: Raster): Promise<Finding> {
  const scale = Math.sqrt(PATCHES / (photo.width * photo.height));
  const [width, height] = [photo.width, photo.height].map((side) =>
    clamp(Math.round(side * scale), MIN_PATCHES_A_SIDE, PATCHES / MIN_PATCHES_A_SIDE),
  );
  const grid = { width, height };
  const picture = await stretch(photo, { width: width * PATCH_SIDE, height: height * PATCH_SIDE });
  const { features, depth, likeness, ...patches } = await describePatches(picture);
  const spread = spreader(likeness);

  const [overall, attention] = [patches.attention, patches.objectAttention].map((raw) => {
    const ceiling = quantile(raw, ATTENTION_CEILING);
    return levelled(spread(planeOf(grid, (at) => Math.min(raw[at], ceiling)))).map(Math.sqrt);
  });
  const edge = planeOf(
    grid,
    (at) => edgeWeight(at, grid) * (1 - (overall[at] + attention[at]) / 2) ** 2,
  );
  const [likeEdge, edgeShare] = [spread(edge).data, meanOf(edge) + Number.EPSILON];
  const central = planeOf(grid, (at) => centrality(at, grid));
  const likeCentre = levelled(spread(central));
  const focus = focusOf(picture, grid, spread);
  const prominence = planeOf(grid, (at) =>
    sigmoid(
      CUES.attention * attention[at] +
        CUES.border * Math.sqrt(likeEdge[at] / edgeShare) +
        CUES.centre * likeCentre[at] +
        CUES.focus * focus.data[at] +
        CUES.bias,
    ),
  );

  const samples = { count: width * height, depth, values: features };
  const takeInTheLike = (seeds: Plane) => {
    const nearby = boxBlur(seeds, 1).data;
    const product = seeds.data.map((value) => clamp(value - DIVIDING_PROMINENCE) ** 2);
    const ground = seeds.data.map(
      (value, at) =>
        clamp(DIVIDING_PROMINENCE - Math.max(value, nearby[at])) ** 2 * (1.2 - central.data[at]),
    );
    const scores = classify(samples, product, ground, SMOOTHNESS);
    return planeOf(grid, (at) => sigmoid(STEEPNESS * scores[at]));
  };
  const chance = takeInTheLike(prominence);
  const typical = quantile(
    prominence.data.filter((_, at) => chance.data[at] > 0.5),
    0.5,
  );
  if (typical >= WEAK_PROMINENCE) return { prominence, chance, likeness, isWeak: false };

  // A product that fills the frame stands out little, so the middle of the photo stands in for it.
  const widened = takeInTheLike(
    planeOf(grid, (at) => Math.max(chance.data[at], central.data[at] ** 2)),
  );
  return { prominence: widened, chance: widened, likeness, isWeak: true };
}
