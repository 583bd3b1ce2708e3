import { clamp } from '#contract/plain';
import { outline, type Embedding } from '#models';

import {
  maskAbove,
  planeOf,
  quantile,
  sigmoid,
  type Box,
  type Mask,
  type Plane,
} from '../../pixels/plane';
import { distanceTo } from '../../pixels/regions';
import { boxBlur, resample } from '../../pixels/resample';
import type { Finding } from '../finding/find';
import { gridOf } from '../view';
import { SURE, WIDEST_READING } from './logits';
import { spreadPrompt } from './prompts';

const GROUND_POINTS = 8;
/** What is left of the belief in a place that belongs with the product but is not prominent. */
const BASE_BELIEF = 0.35;

/** What is known of each cell of the outline's grid before any outline is chosen. */
export interface Evidence {
  /** From 0 to 1. */
  belief: Plane;
  /** Positive where the model sees the same thing as around the product. */
  ground: Plane;
  chance: Plane;
  /** As a share of that of the product's most prominent parts. */
  prominence: Plane;
}

/** A plain or evenly patterned product gets stray patches of no meaning, which this fills. */
function closed(chance: Plane): Plane {
  const around = boxBlur(chance, 1).data;
  return planeOf(chance, (at) => Math.max(chance.data[at], clamp(3 * around[at] - 1.4)));
}

/** What the outliner takes for the same thing as the `clear` cells. */
export async function groundReading(embedding: Embedding, clear: Mask): Promise<Plane> {
  const points = spreadPrompt(clear, GROUND_POINTS, 'inside');
  if (points.length === 0) return planeOf(clear, () => -SURE);
  return (await outline(embedding, points))[WIDEST_READING];
}

/**
 * The finder's patches are coarse and spill over the ground, most of all inside loops. Asking the
 * outliner for the ground itself takes that back. `view` is the embedded part of the finder's grid.
 */
export async function weighEvidence(
  embedding: Embedding,
  finding: Finding,
  view: Box,
): Promise<Evidence> {
  const grid = gridOf(embedding);
  const chance = resample(closed(finding.chance), grid, view);
  const raw = resample(finding.prominence, grid, view).data;
  const top =
    quantile(
      raw.filter((_, at) => chance.data[at] > 0.5),
      0.9,
    ) + Number.EPSILON;
  const prominence = planeOf(grid, (at) => raw[at] / top);

  const clear = maskAbove(distanceTo(maskAbove(chance, 0.3), 1), 1);
  const seen = await groundReading(embedding, clear);
  // With white on white, the model may call everything ground, so the product sets the level.
  const onProduct = quantile(
    seen.data.filter((_, at) => prominence.data[at] > 0.7),
    0.15,
  );
  const level = Math.max(-0.5, onProduct + 3);
  const ground = planeOf(grid, (at) => seen.data[at] - level);

  const smooth = boxBlur(ground, 1).data;
  const belief = planeOf(grid, (at) => {
    const standing = BASE_BELIEF + (1 - BASE_BELIEF) * clamp(prominence.data[at] / 0.8);
    return chance.data[at] * standing * sigmoid(-smooth[at]);
  });
  return { belief, ground, chance, prominence };
}
