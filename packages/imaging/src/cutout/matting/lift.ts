import { clamp, type Plane } from '../../pixels/plane';
import { bilinearTaps } from '../../pixels/resample';
import type { Raster } from '../../types';
import { sideColours } from './side-colours';

const T = (globalThis as any).T ?? {};
/** Below about the root of this contrast, colour says nothing of where the edge is. */
const MIN_CONTRAST = 900;
const NEARLY = 1 / 255;

/** Reads a smaller picture at the places of a larger one's pixels. */
class Enlarger {
  private readonly columns;
  private readonly rows;

  constructor(
    private readonly source: { width: number; height: number; data: ArrayLike<number> },
    private readonly stride: number,
    { width, height }: Raster,
  ) {
    this.columns = bilinearTaps(width, 0, source.width, source.width);
    this.rows = bilinearTaps(height, 0, source.height, source.height);
  }

  at(x: number, y: number, band: number): number {
    const { columns, rows, stride } = this;
    const { data, width } = this.source;
    const upper = rows.before[y] * width * stride + band;
    const lower = rows.after[y] * width * stride + band;
    const left = columns.before[x] * stride;
    const right = columns.after[x] * stride;
    const top = data[upper + left] + (data[upper + right] - data[upper + left]) * columns.share[x];
    const bottom =
      data[lower + left] + (data[lower + right] - data[lower + left]) * columns.share[x];
    return top + (bottom - top) * rows.share[y];
  }
}

/** A product's opacity in a picture, at the size at which it was worked out. */
export interface Matte {
  picture: Raster;
  alpha: Plane;
}

/**
 * Applies a matte to a sharper copy of its picture. Opaque pixels are copied untouched. Along the
 * edge, the copy's finer detail corrects the alpha, and the old ground's colour is taken out.
 */
export function lift(sharper: Raster, { picture, alpha }: Matte): Raster {
  const { width, height, data: source } = sharper;
  const opacity = new Enlarger(alpha, 1, sharper);
  const blurred = new Enlarger(picture, 3, sharper);
  const product = new Enlarger(sideColours(picture, alpha, 'product'), 4, sharper);
  const ground = new Enlarger(sideColours(picture, alpha, 'ground'), 4, sharper);
  const [front, back] = [new Float32Array(3), new Float32Array(3)];
  const data = new Uint8ClampedArray(width * height * 4);
  const steepness = 1 + (T.ls ?? 0.08) * Math.min(width / picture.width - 1, 3);

  for (let y = 0; y < height; y++) {
    for (let x = 0, at = y * width; x < width; x++, at++) {
      const rough = opacity.at(x, y, 0);
      if (rough < NEARLY) continue;
      if (rough > 1 - NEARLY) {
        for (let band = 0; band < 3; band++) data[at * 4 + band] = source[at * 3 + band];
        data[at * 4 + 3] = 255;
        continue;
      }

      let detail = 0;
      let contrast = MIN_CONTRAST;
      for (let band = 0; band < 3; band++) {
        front[band] = product.at(x, y, band);
        back[band] = ground.at(x, y, band);
        detail += (source[at * 3 + band] - blurred.at(x, y, band)) * (front[band] - back[band]);
        contrast += (front[band] - back[band]) ** 2;
      }
      const onEdge = Math.min(1, 8 * rough * (1 - rough));
      const share = clamp(0.5 + (rough + (onEdge * detail) / contrast - 0.5) * steepness);
      for (let band = 0; band < 3; band++) {
        const blend = back[band] + share * (front[band] - back[band]);
        data[at * 4 + band] = front[band] + share * (source[at * 3 + band] - blend);
      }
      data[at * 4 + 3] = share * 255;
    }
  }
  return { width, height, channels: 4, data: new Uint8Array(data.buffer) };
}
