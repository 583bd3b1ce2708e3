import { emptyPlane, type Plane } from '../pixels/plane';
import { bilinearTaps } from '../pixels/resample';
import type { Raster } from '../types';
import type { Shading } from './shading';

/** A gain this near 1 cannot change an 8-bit value. */
const UNSHADED = 0.998;

/** Scales the shading up from its grid, whose cells are `cell` pixels wide, into the picture. */
export function applyShading(picture: Raster, { gain, glow }: Shading, cell: number): void {
  const { width, height, data } = picture;
  const rows = bilinearTaps(height, 0, height / cell, gain[0].height);
  const [gains, glows] = [0, 1].map(() => emptyPlane({ width: gain[0].width, height: 1 }).data);
  for (let y = 0; y < height; y++) {
    const line = data.subarray(y * width * 3, (y + 1) * width * 3);
    for (let channel = 0; channel < 3; channel++) {
      blendRows(gain[channel], rows.before[y], rows.after[y], rows.share[y], gains);
      if (glow) blendRows(glow[channel], rows.before[y], rows.after[y], rows.share[y], glows);
      shadeLine(line, channel, gains, glows, cell);
    }
  }
}

function blendRows(plane: Plane, upper: number, lower: number, share: number, into: Float32Array) {
  const { data, width } = plane;
  for (let x = 0, a = upper * width, b = lower * width; x < width; x++, a++, b++) {
    into[x] = data[a] + (data[b] - data[a]) * share;
  }
}

/** Walks from the middle of each cell to the middle of the next. */
function shadeLine(
  line: Uint8Array,
  channel: number,
  gains: Float32Array,
  glows: Float32Array,
  cell: number,
) {
  const last = gains.length - 1;
  for (let column = -1; column <= last; column++) {
    const left = column < 0 ? 0 : column;
    const right = column < last ? column + 1 : last;
    let gain = gains[left];
    if (gain > UNSHADED && gains[right] > UNSHADED) continue;
    let glow = glows[left] + 0.5;
    const gainStep = (gains[right] - gain) / cell;
    const glowStep = (glows[right] - glows[left]) / cell;
    const start = column * cell + (cell >> 1);
    const end = Math.min(line.length, (start + cell) * 3);
    for (let at = Math.max(0, start) * 3 + channel; at < end; at += 3) {
      line[at] = (line[at] * gain + glow) | 0;
      gain += gainStep;
      glow += glowStep;
    }
  }
}
