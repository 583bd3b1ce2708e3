import type { Plane } from '../pixels/plane';
import { boxBlur } from '../pixels/resample';

/** Close to a Gaussian blur, for any `sigma` in cells. */
export function soften(plane: Plane, sigma: number): Plane {
  // Two passes of a box of radius r have a variance of 2r(r + 1) / 3.
  const radius = Math.max(1, Math.round(Math.sqrt(1.5 * sigma * sigma + 0.25) - 0.5));
  const once = boxBlur(plane, radius);
  return sigma < 1 ? once : boxBlur(once, radius);
}
