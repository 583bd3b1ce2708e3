import { maskOf, planeOf, sumOf, type Mask, type Plane } from '../../pixels/plane';
import { distanceTo, paint, regionsOf } from '../../pixels/regions';
import { SURE } from '../tracing/logits';

/** Two outlines of one edge differ by up to this many cells, which would leave a sliver. */
export const SLIVER_CELLS = 2;
/** A piece that only the removed part held on to, and is this much smaller, goes with it. */
export const CRUMB_SHARE = 0.1;

/** Grows a part that is being removed over the slivers and crumbs that it would leave. */
export function withLeftovers(part: Plane, kept: Mask): Plane {
  const taken = maskOf(kept, (at) => kept.data[at] > 0 && part.data[at] > 0);
  const fromPart = distanceTo(taken, 1).data;
  const sound = maskOf(kept, (at) => kept.data[at] > 0 && fromPart[at] > SLIVER_CELLS);
  const crumbs = maskOf(kept, () => false);
  const largestCrumb = CRUMB_SHARE * sumOf(taken);
  for (const piece of regionsOf(sound).slice(1)) {
    const touches = piece.pixels.some((at) => fromPart[at] <= 2 * SLIVER_CELLS);
    if (!touches || piece.pixels.length > largestCrumb) continue;
    paint(sound, piece, 0);
    paint(crumbs, piece, 1);
  }
  const [fromSound, fromCrumb] = [sound, crumbs].map((mask) => distanceTo(mask, 1).data);
  const isLeftover = (at: number) =>
    Math.min(fromPart[at], fromCrumb[at]) <= 2 * SLIVER_CELLS && fromSound[at] > SLIVER_CELLS + 0.5;
  return planeOf(part, (at) =>
    isLeftover(at) ? Math.max(part.data[at], SURE / 2) : part.data[at],
  );
}
