import { boundsOf, emptyPlane, type Plane } from '../pixels/plane';
import { boxBlur } from '../pixels/resample';

/** Close to a Gaussian blur, for any `sigma` in cells. */
export function soften(plane: Plane, sigma: number): Plane {
  // Two passes of a box of radius r have a variance of 2r(r + 1) / 3.
  const radius = Math.max(1, Math.round(Math.sqrt(1.5 * sigma * sigma + 0.25) - 0.5));
  const once = boxBlur(plane, radius);
  return sigma < 1 ? once : boxBlur(once, radius);
}

/** The same for a plane that is never negative and is empty but for a band of rows. */
export function softenBand(plane: Plane, sigma: number): Plane {
  const softened = emptyPlane(plane);
  const bounds = boundsOf(plane);
  if (!bounds) return softened;
  const { width } = plane;
  const margin = Math.ceil(3 * sigma) + 2;
  const top = Math.max(0, bounds.top - margin);
  const height = Math.min(plane.height, bounds.top + bounds.height + margin) - top;
  const band = { width, height, data: plane.data.subarray(top * width, (top + height) * width) };
  softened.data.set(soften(band, sigma).data, top * width);
  return softened;
}
