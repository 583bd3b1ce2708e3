import { emptyPlane, planeOf, ramp, type Mask, type Plane } from '../../pixels/plane';
import { boxBlur } from '../../pixels/resample';
import type { Tones } from './palette';

/** A leaf's greenness is at least these shares of its brightness and, unlike gold's, of its warmth. */
const LEAF = { ofBrightness: 0.1, ofWarmth: 0.6 };
/** The share of the product's pixels nearby that are leaf green. */
const GREEN = { from: 0.1, to: 0.3 };
const REACH_CELLS = 10;

/** From 0 to 1, on the outliner's grid: how far the product there has the colour of foliage. */
export function greeneryOf({ values }: Tones, cellAt: Int32Array, mask: Mask): Plane {
  const green = emptyPlane(mask);
  const perPixel = mask.data.length / cellAt.length;
  for (let at = 0; at < cellAt.length; at++) {
    const least = Math.max(
      LEAF.ofBrightness * values[at * 3],
      LEAF.ofWarmth * Math.abs(values[at * 3 + 1]),
    );
    if (values[at * 3 + 2] > least) green.data[cellAt[at]] += mask.data[cellAt[at]] * perPixel;
  }
  const [nearby, all] = [green, mask].map((cells) => boxBlur(cells, REACH_CELLS).data);
  return planeOf(mask, (at) => ramp(nearby[at] / (all[at] + 1e-3), GREEN));
}
