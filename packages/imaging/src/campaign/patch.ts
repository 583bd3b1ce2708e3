import type { Matrix } from 'transformation-matrix';

import type { Point, Size } from '#contract';

import { mixBytes } from '../pixels/packed';
import { growBox, type Box } from '../pixels/plane';

/** Straight-alpha RGBA pixels that cover part of the frame. */
export interface Patch extends Box {
  data: Uint8Array;
}

/** A value for each pixel of the frame. */
export type Field = (x: number, y: number) => number;

/** Moves a point in place, since it runs once for each pixel. */
export type Mover = (point: Point) => void;

function emptyPatch({ left, top, width, height }: Box): Patch {
  return { left, top, width, height, data: new Uint8Array(width * height * 4) };
}

/** One channel from 0 to 1; 0 outside the patch. */
export function channelOf({ data, left, top, width, height }: Patch, channel: number): Field {
  return (x, y) => {
    const column = (x - left) | 0;
    const row = (y - top) | 0;
    const inside = column >= 0 && column < width && row >= 0 && row < height;
    return inside ? data[(row * width + column) * 4 + channel] / 255 : 0;
  };
}

export const opacityOf = (patch: Patch) => channelOf(patch, 3);

/** A pixel to a word; on every supported CPU its opacity is the top byte. */
const wordsOf = (data: Uint8Array) =>
  new Int32Array(data.buffer, data.byteOffset, data.length >> 2);

/** A copy of the part in `area`, which keeps the given share of each pixel. */
export function masked(patch: Patch, keep: Field, area: Box = patch): Patch {
  const own = growBox(
    { ...area, left: area.left - patch.left, top: area.top - patch.top },
    0,
    patch,
  );
  const result = emptyPatch({ ...own, left: patch.left + own.left, top: patch.top + own.top });
  const [from, to] = [wordsOf(patch.data), wordsOf(result.data)];
  const { left, top, width, height } = result;
  for (let y = 0, at = 0; y < height; y++) {
    const row = (own.top + y) * patch.width + own.left;
    for (let x = 0; x < width; x++, at++) {
      const pixel = from[row + x];
      if (pixel >>> 24 === 0) continue;
      to[at] = (pixel & 0xffffff) | (((pixel >>> 24) * keep(left + x, top + y) + 0.5) << 24);
    }
  }
  return result;
}

/** Mixes two pixels by their opacity too, so that the colour of a clear pixel never reaches an outline. */
function mixSoft(a: number, b: number, share: number): number {
  if ((a & b) >>> 24 === 255) return mixBytes(a, b, share);
  const second = (b >>> 24) * share;
  const opacity = (a >>> 24) * (256 - share) + second;
  if (opacity === 0) return 0;
  return (
    (mixBytes(a, b, ((second * 256) / opacity) | 0) & 0xffffff) | (((opacity + 128) >> 8) << 24)
  );
}

/** Fills `box` bilinearly. `locate` moves a point of the frame to its place in the source. */
export function warped(source: Size & { data: Uint8Array }, box: Box, locate: Mover): Patch {
  const patch = emptyPatch(box);
  const [from, to] = [wordsOf(source.data), wordsOf(patch.data)];
  const { width, height } = source;
  const pixelAt = (x: number, y: number) =>
    x >= 0 && x < width && y >= 0 && y < height ? from[y * width + x] : 0;
  const point = { x: 0.5, y: 0.5 };
  for (let y = 0, at = 0; y < patch.height; y++) {
    for (let x = 0; x < patch.width; x++, at++) {
      point.x = patch.left + x + 0.5;
      point.y = patch.top + y + 0.5;
      locate(point);
      const across = (point.x * 256 - 128) | 0;
      const down = (point.y * 256 - 128) | 0;
      const column = across >> 8;
      const row = down >> 8;
      const inside = column >= 0 && column + 1 < width && row >= 0 && row + 1 < height;
      const corner = row * width + column;
      const a = inside ? from[corner] : pixelAt(column, row);
      const b = inside ? from[corner + 1] : pixelAt(column + 1, row);
      const c = inside ? from[corner + width] : pixelAt(column, row + 1);
      const d = inside ? from[corner + width + 1] : pixelAt(column + 1, row + 1);
      if ((a | b | c | d) >>> 24 === 0) continue;
      to[at] =
        (a & b & c & d) >>> 24 === 255
          ? mixBytes(mixBytes(a, b, across & 255), mixBytes(c, d, across & 255), down & 255)
          : mixSoft(mixSoft(a, b, across & 255), mixSoft(c, d, across & 255), down & 255);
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
  const to = wordsOf(result.data);
  for (const { data, left, top, width, height } of patches) {
    const from = wordsOf(data);
    const [first, end] = [Math.max(-left, 0), Math.min(width, frame.width - left)];
    for (let y = 0; y < Math.min(height, frame.height - top); y++) {
      let under = (top + y) * frame.width + left + first;
      for (let at = y * width + first; at < y * width + end; at++, under++) {
        const opacity = from[at] >>> 24;
        if (opacity === 255) to[under] = from[at];
        else if (opacity !== 0) to[under] = mixSoft(to[under], from[at] | 0xff000000, opacity);
      }
    }
  }
  return result;
}
