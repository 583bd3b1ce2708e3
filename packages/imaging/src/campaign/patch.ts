import type { Matrix } from 'transformation-matrix';

import type { Size } from '#contract';

import type { Box } from '../pixels/plane';
import type { Point } from './geometry';

/** Straight-alpha RGBA pixels that cover part of the frame. */
export interface Patch extends Box {
  data: Uint8Array;
}

/** A value for each pixel of the frame. */
export type Field = (x: number, y: number) => number;

/** Moves a point in place, since it runs once for each pixel. */
export type Mover = (point: Point) => void;

function emptyPatch(box: Box): Patch {
  return { ...box, data: new Uint8Array(box.width * box.height * 4) };
}

/** One channel from 0 to 1; 0 outside the patch. */
export function channelOf({ data, left, top, width, height }: Patch, channel: number): Field {
  return (x, y) => {
    const [column, row] = [(x - left) | 0, (y - top) | 0];
    const inside = column >= 0 && column < width && row >= 0 && row < height;
    return inside ? data[(row * width + column) * 4 + channel] / 255 : 0;
  };
}

export const opacityOf = (patch: Patch) => channelOf(patch, 3);

/** A copy that keeps the given share of each pixel. */
export function masked(patch: Patch, keep: Field): Patch {
  const { left, top, width, height } = patch;
  const data = new Uint8Array(patch.data);
  for (let y = 0, at = 3; y < height; y++) {
    for (let x = 0; x < width; x++, at += 4) {
      if (data[at] !== 0) data[at] = data[at] * keep(left + x, top + y) + 0.5;
    }
  }
  return { left, top, width, height, data };
}

/** Fills `box` bilinearly. `locate` moves a point of the frame to its place in the source. */
export function warped(source: Size & { data: Uint8Array }, box: Box, locate: Mover) {
  const patch = emptyPatch(box);
  const [from, to] = [source.data, patch.data];
  const { width, height } = source;
  const point = { x: 0.5, y: 0.5 };
  for (let y = 0, at = 0; y < box.height; y++) {
    for (let x = 0; x < box.width; x++, at += 4) {
      point.x = box.left + x + 0.5;
      point.y = box.top + y + 0.5;
      locate(point);
      const column = Math.floor(point.x - 0.5);
      const row = Math.floor(point.y - 0.5);
      if (column < -1 || row < -1 || column >= width || row >= height) continue;
      const across = point.x - 0.5 - column;
      const down = point.y - 0.5 - row;
      const upper = (row * width + column) * 4;
      const lower = upper + width * 4;
      const before = column >= 0 ? 1 - across : 0;
      const after = column < width - 1 ? across : 0;
      const above = row >= 0 ? 1 - down : 0;
      const below = row < height - 1 ? down : 0;
      // Weighted by opacity, so that the colour of clear pixels never reaches the outline.
      const a = before * above && before * above * from[upper + 3];
      const b = after * above && after * above * from[upper + 7];
      const c = before * below && before * below * from[lower + 3];
      const d = after * below && after * below * from[lower + 7];
      const opacity = a + b + c + d;
      if (opacity === 0) continue;
      for (let channel = 0; channel < 3; channel++) {
        const upperSum = (a && a * from[upper + channel]) + (b && b * from[upper + 4 + channel]);
        const lowerSum = (c && c * from[lower + channel]) + (d && d * from[lower + 4 + channel]);
        to[at + channel] = (upperSum + lowerSum) / opacity + 0.5;
      }
      to[at + 3] = opacity + 0.5;
    }
  }
  return patch;
}

export function moveBy({ a, b, c, d, e, f }: Matrix): Mover {
  return (point) => {
    const x = a * point.x + c * point.y + e;
    point.y = b * point.x + d * point.y + f;
    point.x = x;
  };
}

/** Lays patches over one another, the first at the back. */
export function stacked(patches: Patch[], frame: Size): Patch {
  const result = emptyPatch({ left: 0, top: 0, ...frame });
  const to = result.data;
  for (const { data, left, top, width, height } of patches) {
    for (let y = 0, at = 0; y < height; y++) {
      let under = ((top + y) * frame.width + left) * 4;
      for (let x = 0; x < width; x++, at += 4, under += 4) {
        const opacity = data[at + 3];
        if (opacity === 0) continue;
        const showing = (to[under + 3] * (255 - opacity)) / 255;
        const share = opacity / (opacity + showing);
        to[under] += (data[at] - to[under]) * share + 0.5;
        to[under + 1] += (data[at + 1] - to[under + 1]) * share + 0.5;
        to[under + 2] += (data[at + 2] - to[under + 2]) * share + 0.5;
        to[under + 3] = opacity + showing + 0.5;
      }
    }
  }
  return result;
}
