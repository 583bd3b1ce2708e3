import { maskAbove, maskOf, planeOf, type Mask, type Plane } from '../../pixels/plane';
import { distanceTo, paint, regionsOf } from '../../pixels/regions';
import { medianOver } from './logits';

/** Half the cells of a chain or a cord are no deeper than this. */
const THIN_CELLS = 2.5;
/** A strand is at least this much as unlike the ground as the traced part is. */
const UNLIKE_GROUND = 0.25;
const MAX_HALF_WIDTH_CELLS = 6;
const NEAR_CELLS = 2;

export const isThin = (mask: Mask) => medianOver(distanceTo(mask, 0), mask) <= THIN_CELLS;

/**
 * A chain's outline fades where it leaves the focus, and would end in mid-air. Asked for the ground,
 * the outliner still goes around it, and so it is followed to the edge of the picture.
 */
export function withStrands(logits: Plane, ground: Plane): Plane {
  const mask = maskAbove(logits, 0);
  if (!isThin(mask)) return logits;

  const { width, height } = mask;
  const level = UNLIKE_GROUND * medianOver(ground, mask);
  const seen = maskOf(mask, (at) => mask.data[at] > 0 || ground.data[at] < level);
  const halfWidth = distanceTo(seen, 0).data;
  const away = distanceTo(mask, 1).data;
  const beyond = maskOf(mask, (at) => seen.data[at] > 0 && away[at] > NEAR_CELLS);

  const strands = maskOf(mask, () => false);
  let reachesTheEdge = false;
  for (const strand of regionsOf(beyond)) {
    const { pixels, box } = strand;
    if (pixels.every((at) => away[at] > NEAR_CELLS + 1.5)) continue;
    if (pixels.some((at) => halfWidth[at] > MAX_HALF_WIDTH_CELLS)) continue;
    paint(strands, strand, 1);
    const margin = Math.min(
      box.left,
      box.top,
      width - box.left - box.width,
      height - box.top - box.height,
    );
    reachesTheEdge ||= margin <= NEAR_CELLS;
  }
  // Strands that all end within the picture are likelier the shadows of thin parts.
  if (!reachesTheEdge) return logits;
  const toStrand = distanceTo(strands, 1).data;
  return planeOf(logits, (at) =>
    toStrand[at] <= NEAR_CELLS + 1
      ? Math.max(logits.data[at], level - ground.data[at])
      : logits.data[at],
  );
}
