import { maskAbove, maskOf, planeOf, type Mask, type Plane } from '../../pixels/plane';
import { distanceTo, regionMask, regionsOf, type Region } from '../../pixels/regions';
import { medianOver } from './logits';

/** Half the cells of a chain or a cord are no deeper than this. */
const THIN_CELLS = 2.5;
/** A strand is at least this much as unlike the ground as the traced part is. */
const UNLIKE_GROUND = 0.25;
const MAX_HALF_WIDTH_CELLS = 6;
const NEAR_CELLS = 2;
/** A strand that lies this flat is the table's edge. */
const HORIZON_ASPECT = 5;

export const isThin = (mask: Mask, cells = THIN_CELLS) =>
  medianOver(distanceTo(mask, 0), mask) <= cells;

/** The narrow things that leave an outline, and that the outliner goes around when asked for the ground. */
export function strandsOf(mask: Mask, ground: Plane): Region[] {
  const level = UNLIKE_GROUND * medianOver(ground, mask);
  const seen = maskOf(mask, (at) => mask.data[at] > 0 || ground.data[at] < level);
  const halfWidth = distanceTo(seen, 0).data;
  const away = distanceTo(mask, 1).data;
  return regionsOf(maskOf(mask, (at) => seen.data[at] > 0 && away[at] > NEAR_CELLS)).filter(
    ({ pixels }) =>
      pixels.some((at) => away[at] <= NEAR_CELLS + 1.5) &&
      pixels.every((at) => halfWidth[at] <= MAX_HALF_WIDTH_CELLS),
  );
}

/** An outline with another one's say along the strands. */
export function joinedAlong(strands: Region[], logits: Plane, other: Plane): Plane {
  const away = distanceTo(regionMask(logits, ...strands), 1).data;
  return planeOf(logits, (at) =>
    away[at] <= NEAR_CELLS + 1 ? Math.max(logits.data[at], other.data[at]) : logits.data[at],
  );
}

/**
 * A chain's outline fades where it leaves the focus, and would end in mid-air. Asked for the ground,
 * the outliner still goes around it, and so it is followed to the edge of the picture.
 */
export function withStrands(logits: Plane, ground: Plane): Plane {
  const mask = maskAbove(logits, 0);
  if (!isThin(mask)) return logits;

  const strands = strandsOf(mask, ground).filter(
    ({ box }) => box.width < HORIZON_ASPECT * box.height,
  );
  const marginOf = ({ box: { left, top, width, height } }: Region) =>
    Math.min(left, top, mask.width - left - width, mask.height - top - height);
  // Strands that all end within the picture are likelier the shadows of thin parts.
  if (strands.every((strand) => marginOf(strand) > NEAR_CELLS)) return logits;
  const level = UNLIKE_GROUND * medianOver(ground, mask);
  return joinedAlong(
    strands,
    logits,
    planeOf(ground, (at) => level - ground.data[at]),
  );
}
