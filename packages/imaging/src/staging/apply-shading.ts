import type { Plane } from '../pixels/plane';
import { bilinearTaps } from '../pixels/resample';
import type { Raster } from '../types';
import type { Shading } from './shading';

/** A gain this near 1 cannot change an 8-bit value. */
const UNSHADED = 0.998;

/** Scales the shading up from its grid, whose cells are `cell` pixels wide, into the picture. */
export function applyShading(picture: Raster, { gain, glow }: Shading, cell: number): void {
  const { width, height, data } = picture;
  const pixels = new Uint8ClampedArray(data.buffer, data.byteOffset, data.length);
  const grid = gain[0];
  const { before, after, share } = bilinearTaps(width, 0, width / cell, grid.width);
  const rows = bilinearTaps(height, 0, height / cell, grid.height);
  const [gains, glows] = [new Float32Array(grid.width), new Float32Array(grid.width)];

  const readRow = ({ data: cells }: Plane, y: number, into: Float32Array) => {
    const [upper, lower] = [rows.before[y] * grid.width, rows.after[y] * grid.width];
    for (let x = 0; x < grid.width; x++) {
      into[x] = cells[upper + x] + (cells[lower + x] - cells[upper + x]) * rows.share[y];
    }
  };

  for (let y = 0; y < height; y++) {
    for (let channel = 0; channel < 3; channel++) {
      readRow(gain[channel], y, gains);
      if (glow) readRow(glow[channel], y, glows);
      let [first, last] = [0, grid.width - 1];
      while (first <= last && gains[first] > UNSHADED) first++;
      while (first <= last && gains[last] > UNSHADED) last--;
      const end = Math.min(width, (last + 2) * cell);
      for (let x = Math.max(0, (first - 1) * cell); x < end; x++) {
        const left = before[x];
        const right = after[x];
        const at = (y * width + x) * 3 + channel;
        const scale = gains[left] + (gains[right] - gains[left]) * share[x];
        pixels[at] = pixels[at] * scale + glows[left] + (glows[right] - glows[left]) * share[x];
      }
    }
  }
}
