import type { Silhouette } from './silhouette';

/** The stretch of an outline's underside that could be touching the ground, in columns. */
export interface Footprint {
  left: number;
  right: number;
}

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

export function widthOf({ left, right }: Footprint): number {
  return right - left + 1;
}

export function carries({ left, right }: Footprint, { centreX }: Silhouette): boolean {
  return left <= centreX && centreX <= right;
}
