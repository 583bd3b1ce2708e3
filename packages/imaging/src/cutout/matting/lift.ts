import { clamp, type Size } from '#contract/plain';

import type { Plane } from '../../pixels/plane';
import { bilinearTaps } from '../../pixels/resample';
import type { Raster } from '../../types';
import { sideColours } from './side-colours';

/** Below about the root of this contrast, colour says nothing of where the edge is. */
const MIN_CONTRAST = 900;
const NEARLY = 1 / 255;
/** Spill is taken out in full from a pixel that is one part in this many transparent. */
const DESPILL = 8;
/** Enlarging softens an edge, so it is steepened by this much for each time that it is enlarged. */
const STEEPENING = { perTime: 0.08, maxTimes: 3 };

type Values = Size & { data: Float32Array | Uint8Array };

/** Reads a smaller picture at the places of a larger one's pixels. */
function enlarger({ data, width, height }: Values, stride: number, size: Size) {
  const columns = bilinearTaps(size.width, 0, width, width);
  const rows = bilinearTaps(size.height, 0, height, height);
  return (x: number, y: number, out: Float32Array) => {
    const upper = rows.before[y] * width * stride;
    const lower = rows.after[y] * width * stride;
    const across = columns.share[x];
    for (let band = 0; band < out.length; band++) {
      const left = columns.before[x] * stride + band;
      const right = columns.after[x] * stride + band;
      const top = data[upper + left] + (data[upper + right] - data[upper + left]) * across;
      const bottom = data[lower + left] + (data[lower + right] - data[lower + left]) * across;
      out[band] = top + (bottom - top) * rows.share[y];
    }
  };
}

/** A product's opacity in a picture, at the size at which it was worked out. */
export interface Matte {
  picture: Raster;
  alpha: Plane;
}

/** Writes one pixel of the edge: finer detail corrects its alpha, and the ground's colour goes. */
function edgePainter(sharper: Raster, { picture, alpha }: Matte, result: Uint8ClampedArray) {
  const { data: source, width } = sharper;
  const readBlurred = enlarger(picture, 3, sharper);
  const readFront = enlarger(sideColours(picture, alpha, 'product'), 4, sharper);
  const readBack = enlarger(sideColours(picture, alpha, 'ground'), 4, sharper);
  const [blurred, front, back, own] = [0, 1, 2, 3].map(() => new Float32Array(3));
  const steepness =
    1 + STEEPENING.perTime * Math.min(width / picture.width - 1, STEEPENING.maxTimes);

  return (x: number, y: number, rough: number) => {
    const at = y * width + x;
    readBlurred(x, y, blurred);
    readFront(x, y, front);
    readBack(x, y, back);
    let detail = 0;
    let contrast = MIN_CONTRAST;
    for (let band = 0; band < 3; band++) {
      detail += (source[at * 3 + band] - blurred[band]) * (front[band] - back[band]);
      contrast += (front[band] - back[band]) ** 2;
    }
    const onEdge = Math.min(1, 8 * rough * (1 - rough));
    const share = clamp(0.5 + (rough + (onEdge * detail) / contrast - 0.5) * steepness);
    result[at * 4 + 3] = share * 255;

    // What the blend leaves unexplained is the product's own detail, unless it leans to the ground.
    let spill = 0;
    for (let band = 0; band < 3; band++) {
      own[band] = source[at * 3 + band] - back[band] - share * (front[band] - back[band]);
      spill += (own[band] * (back[band] - front[band])) / contrast;
    }
    spill = Math.max(spill, 0) * Math.min(1, DESPILL * (1 - share));
    for (let band = 0; band < 3; band++) {
      const clean = front[band] + share * (own[band] - spill * (back[band] - front[band]));
      result[at * 4 + band] = share > 1 - NEARLY ? source[at * 3 + band] : clean;
    }
  };
}

/** Applies a matte to a sharper copy of its picture. Opaque pixels are copied untouched. */
export function lift(sharper: Raster, matte: Matte): Raster {
  const { width, height, data: source } = sharper;
  const { alpha } = matte;
  const data = new Uint8Array(width * height * 4);
  const paintEdge = edgePainter(sharper, matte, new Uint8ClampedArray(data.buffer));
  const { before, after, share } = bilinearTaps(width, 0, alpha.width, alpha.width);
  const rows = bilinearTaps(height, 0, alpha.height, alpha.height);
  const line = new Float32Array(alpha.width);

  for (let y = 0; y < height; y++) {
    const upper = rows.before[y] * alpha.width;
    const lower = rows.after[y] * alpha.width;
    for (let x = 0; x < line.length; x++) {
      line[x] =
        alpha.data[upper + x] + (alpha.data[lower + x] - alpha.data[upper + x]) * rows.share[y];
    }
    for (let x = 0, at = y * width; x < width; x++, at++) {
      const rough = line[before[x]] + (line[after[x]] - line[before[x]]) * share[x];
      if (rough > 1 - NEARLY) {
        data[at * 4] = source[at * 3];
        data[at * 4 + 1] = source[at * 3 + 1];
        data[at * 4 + 2] = source[at * 3 + 2];
        data[at * 4 + 3] = 255;
      } else if (rough >= NEARLY) paintEdge(x, y, rough);
    }
  }
  return { width, height, channels: 4, data };
}
