import type { Size } from '#contract';

import { emptyPlane, meanOf, planeOf, type Plane } from '../../pixels/plane';
import { boxBlur } from '../../pixels/resample';
import type { Raster } from '../../types';

const FINE_RADIUS = 1;
const COARSE_RADIUS = 4;
/** Keeps the noise on a blank wall from passing for sharp detail. */
const COARSE_FLOOR = 0.3;

export function greyOf({ data, ...size }: Raster): Plane {
  return planeOf(size, (at) => (data[at * 3] + data[at * 3 + 1] + data[at * 3 + 2]) / 3);
}

/** The mean size, in each patch, of the detail that a blur of this radius would remove, to a power. */
export function detailOf(grey: Plane, radius: number, grid: Size, power = 1): Plane {
  const blurred = boxBlur(grey, radius).data;
  const side = grey.width / grid.width;
  const detail = emptyPlane(grid);
  for (let y = 0, at = 0; y < grey.height; y++) {
    const row = Math.floor(y / side) * grid.width;
    for (let x = 0; x < grey.width; x++, at++) {
      const size = Math.abs(grey.data[at] - blurred[at]);
      detail.data[row + Math.floor(x / side)] += (power === 1 ? size : size ** power) / side ** 2;
    }
  }
  return detail;
}

/** Fine detail as a share of coarse detail, which is high where the lens was focused. */
export function focusOf(picture: Raster, grid: Size, pool: (values: Plane) => Plane): Plane {
  const grey = greyOf(picture);
  const fine = pool(detailOf(grey, FINE_RADIUS, grid)).data;
  const coarse = pool(detailOf(grey, COARSE_RADIUS, grid)).data;
  const share = planeOf(grid, (at) => fine[at] / (coarse[at] + COARSE_FLOOR));
  const mean = meanOf(share);
  return planeOf(grid, (at) => share.data[at] - mean);
}
