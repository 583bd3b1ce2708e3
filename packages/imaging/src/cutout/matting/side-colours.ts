import { clamp } from '#contract/plain';

import type { Plane } from '../../pixels/plane';
import type { Raster } from '../../types';

/** Red, green and blue, each times the weight, and then the weight. */
interface Level {
  width: number;
  height: number;
  data: Float32Array;
}

/** How much a coarser level counts where a finer one has samples of its own. */
const BORROWED_WEIGHT = 0.3;
const WELL_SAMPLED = 3;

const halfOf = ({ width, height }: { width: number; height: number }): Level => {
  const size = { width: Math.ceil(width / 2), height: Math.ceil(height / 2) };
  return { ...size, data: new Float32Array(size.width * size.height * 4) };
};

/** Push-pull: turns weighted sums into colours, and fills the gaps from coarser levels. */
function fill(level: Level): Level {
  const { width, height, data } = level;
  const coarse = halfOf(level);
  const parentOf = (x: number, y: number) => ((y >> 1) * coarse.width + (x >> 1)) * 4;
  if (width * height > 1) {
    for (let y = 0, at = 0; y < height; y++) {
      for (let x = 0; x < width; x++) {
        for (let band = 0, to = parentOf(x, y); band < 4; band++)
          coarse.data[to + band] += data[at++];
      }
    }
    fill(coarse);
  }

  const beside = (place: number, limit: number) =>
    clamp(place + (place % 2 ? 1 : -1), 0, limit - 1);
  const from = coarse.data;
  for (let y = 0, at = 0; y < height; y++) {
    const otherY = beside(y, height);
    for (let x = 0; x < width; x++, at += 4) {
      if (data[at + 3] >= WELL_SAMPLED) {
        for (let band = 0; band < 3; band++) data[at + band] /= data[at + 3];
        continue;
      }
      const otherX = beside(x, width);
      const own = parentOf(x, y);
      const across = parentOf(otherX, y);
      const down = parentOf(x, otherY);
      const corner = parentOf(otherX, otherY);
      for (let band = 0; band < 3; band++) {
        const wider =
          (9 * from[own + band] +
            3 * (from[across + band] + from[down + band]) +
            from[corner + band]) /
          16;
        data[at + band] =
          (data[at + band] + BORROWED_WEIGHT * wider) / (data[at + 3] + BORROWED_WEIGHT);
      }
    }
  }
  return level;
}

/**
 * The colour that one side of the outline has at each place, carried on under the other side.
 * It has half the picture's size and four values a pixel, of which the first three are RGB.
 */
export function sideColours(picture: Raster, alpha: Plane, side: 'product' | 'ground'): Level {
  const level = halfOf(picture);
  for (let y = 0, at = 0; y < picture.height; y++) {
    for (let x = 0; x < picture.width; x++, at++) {
      const share = side === 'product' ? alpha.data[at] : 1 - alpha.data[at];
      // Only nearly pure pixels say what the colour is.
      if (share < 0.75) continue;
      const purity = 4 * share - 3;
      const weight = purity * purity * purity;
      const to = ((y >> 1) * level.width + (x >> 1)) * 4;
      for (let band = 0; band < 3; band++)
        level.data[to + band] += weight * picture.data[at * 3 + band];
      level.data[to + 3] += weight;
    }
  }
  return fill(level);
}
