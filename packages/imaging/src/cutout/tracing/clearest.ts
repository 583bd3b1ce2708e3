import type { Embedding } from '#models';

import { maskAbove, maskOf, planeOf, sumOf, type Mask, type Plane } from '../../pixels/plane';
import { distanceTo, withoutSpecks } from '../../pixels/regions';
import { medianOver, readingsOf, shareOf, stabilityOf, SURE } from './logits';
import { spreadPrompt } from './prompts';
import { cellsOf, likenessOf, patchesUnder, type Scene } from './scene';

/** The model's own guess at its quality is no guide here: it is low for any whole seen from a point. */
const MIN_STABILITY = 0.86;
/** As shares of the vague outline, and of the object that must lie within it. */
const MIN_SHARE = 0.3;
const MIN_WITHIN = 0.9;
/** A label is crisp too, but takes in less than this of the outline's most prominent part. */
const MIN_OF_CORE = 0.85;
/** The other of a pair has this many patches that are this much like the object's own. */
const TWIN = { likeness: 0.7, share: 0.6 };
/** Nearer than this, a patch holds some of the object itself. */
const CLEAR_CELLS = 4;
const SPECK_SHARE = 0.05;

function hasTwin(object: Mask, outline: Mask, scene: Scene): boolean {
  const away = distanceTo(object, 1).data;
  const rest = maskOf(outline, (at) => outline.data[at] > 0 && away[at] > CLEAR_CELLS);
  const [own, others] = [object, rest].map((mask) => patchesUnder(cellsOf(mask), mask, scene));
  const alike = others.filter((patch) => likenessOf([patch], own, scene.finding) > TWIN.likeness);
  return alike.length > TWIN.share * own.length;
}

/**
 * An outline is often vague because it joins the product to bits of what stands behind it. Gives
 * the one crisp object in its most prominent part, or else the outline as it was.
 */
export async function clearestObject(
  embedding: Embedding,
  logits: Plane,
  prominence: Plane,
  scene: Scene,
): Promise<Plane> {
  const mask = maskAbove(logits, 0);
  const level = medianOver(prominence, mask);
  const prominent = maskOf(mask, (at) => mask.data[at] > 0 && prominence.data[at] >= level);
  const core = withoutSpecks(prominent, 1);
  const points = spreadPrompt(core, 3, 'inside');
  const readings = [
    ...(await readingsOf(embedding, points.slice(0, 1))),
    ...(await readingsOf(embedding, points)),
  ];
  const largest = readings
    .filter((reading) => stabilityOf(reading) > MIN_STABILITY)
    .map((reading) => ({ reading, object: withoutSpecks(maskAbove(reading, 0), SPECK_SHARE) }))
    .filter(({ object }) => shareOf(mask, object) > MIN_SHARE && shareOf(object, mask) > MIN_WITHIN)
    .filter(({ object }) => shareOf(core, object) > MIN_OF_CORE)
    .sort((a, b) => sumOf(b.object) - sumOf(a.object))
    .at(0);
  if (!largest || hasTwin(largest.object, mask, scene)) return logits;

  const away = distanceTo(largest.object, 1).data;
  return planeOf(logits, (at) => (away[at] > CLEAR_CELLS ? -SURE : largest.reading.data[at]));
}
