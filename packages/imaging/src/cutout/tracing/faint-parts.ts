import type { Outline } from '#models';

import { maskAbove, maskOf, planeOf, quantile, type Mask, type Plane } from '../../pixels/plane';
import { distanceTo, meanOver, paint, regionsOf } from '../../pixels/regions';
import { boxBlur } from '../../pixels/resample';
import type { Evidence } from './belief';
import { joined } from './logits';

/** Readings that overlap the outline this much are the same object, with more or fewer limbs. */
const AGREEMENT = 0.9;
/** A faint part's logits are negative, but only by this share of the ground's usual ones. */
const FAINT_SHARE = 0.3;
const MAX_LIFT = 2.5;
const MIN_BELIEF = 0.15;
const MAX_GROUND_LOGIT = -0.5;
/** Every outline has a faint rim this wide. A limb reaches well beyond it. */
const RIM_CELLS = 1.5;
const MIN_REACH_CELLS = 4;
const MAX_HALF_WIDTH_CELLS = 6;

function overlap({ data: logits }: Plane, { data: mask }: Mask): number {
  let both = 0;
  let either = 0;
  for (let at = 0; at < mask.length; at++) {
    if (logits[at] > 0 && mask[at]) both++;
    if (logits[at] > 0 || mask[at]) either++;
  }
  return both / either;
}

/**
 * Takes in the legs, handles and chains that the outliner saw, but not quite surely enough. They
 * are narrow and point away from the product, where a shadow lies along it.
 */
export function withFaintParts(
  logits: Plane,
  pool: Outline[],
  { belief, ground }: Evidence,
): Plane {
  const mask = maskAbove(logits, 0);
  const boldest = pool
    .filter((reading) => overlap(reading, mask) > AGREEMENT)
    .reduce(joined, logits);
  const usual = quantile(
    boldest.data.filter((logit) => logit < 0),
    0.5,
  );
  const lift = Math.min(-usual * FAINT_SHARE, MAX_LIFT);
  const away = distanceTo(mask, 1).data;
  const faint = maskOf(
    mask,
    (at) => away[at] > RIM_CELLS && boldest.data[at] > -lift && belief.data[at] > MIN_BELIEF,
  );
  const halfWidth = distanceTo(faint, 0).data;

  const limbs = maskOf(mask, () => false);
  for (const part of regionsOf(faint)) {
    const { pixels } = part;
    const joint = pixels.filter((at) => away[at] <= RIM_CELLS + 1).length;
    const reach = pixels.reduce((farthest, at) => Math.max(farthest, away[at]), 0);
    const pointsAway = joint > 0 && reach >= Math.max(MIN_REACH_CELLS, joint / 2);
    const isNarrow = pixels.every((at) => halfWidth[at] <= MAX_HALF_WIDTH_CELLS);
    if (pointsAway && isNarrow && meanOver(ground, part) < MAX_GROUND_LOGIT) paint(limbs, part, 1);
  }
  const near = boxBlur(limbs, 2).data;
  return planeOf(mask, (at) => {
    const own = logits.data[at];
    return own + (boldest.data[at] + lift - own) * Math.min(1, 8 * near[at]);
  });
}
