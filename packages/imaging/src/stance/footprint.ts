import type { Silhouette, Span } from './silhouette';

/** The rise is a share of the height. */
const STEP = { rise: 0.06, columns: 3 };

/** The stretch of an outline's underside that could be touching the ground, in columns. */
export type Footprint = Span;

/**
 * A level edge of the ground looks steeper the higher the camera is. The footprint runs between
 * the two points where a ruler of that slope, raised from below, would meet the outline.
 */
export function footprintAt({ bottoms }: Silhouette, slope: number): Footprint {
  const touch = (lean: number) => {
    const reach = bottoms.map((bottom, x) => (bottom > 0 ? bottom + lean * x : -Infinity));
    return reach.indexOf(Math.max(...reach));
  };
  return { left: touch(-slope), right: touch(slope) };
}

/** The part of `outer` that goes on from `inner` without a step, as a handle's underside has. */
export function unbroken(outer: Footprint, inner: Footprint, outline: Silhouette): Footprint {
  const { bottoms, height } = outline;
  const goesOn = (x: number, step: number) =>
    bottoms[x] - (bottoms[x + STEP.columns * step] ?? 0) < STEP.rise * height;
  let { left, right } = inner;
  while (left > outer.left && goesOn(left, -1)) left--;
  while (right < outer.right && goesOn(right, 1)) right++;
  return { left, right };
}

export function widthOf({ left, right }: Footprint): number {
  return right - left + 1;
}

export function carries({ left, right }: Footprint, { centreX }: Silhouette): boolean {
  return left <= centreX && centreX <= right;
}
