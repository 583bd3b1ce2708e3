import { clamp, type Size } from '#contract/plain';

/** One number a pixel, row by row. */
export interface Plane extends Size {
  data: Float32Array;
}

/** 1 or 0 for each pixel, row by row. */
export interface Mask extends Size {
  data: Uint8Array;
}

/** A rectangle, in the form that sharp's `extract` takes. */
export interface Box extends Size {
  left: number;
  top: number;
}

/** 0 up to `from`, 1 from `to` on, and a straight line between. */
export const ramp = (value: number, { from, to }: { from: number; to: number }) =>
  clamp((value - from) / (to - from));

export const sigmoid = (value: number) => 1 / (1 + Math.exp(-value));

export function emptyPlane({ width, height }: Size): Plane {
  return { width, height, data: new Float32Array(width * height) };
}

export function planeOf(size: Size, valueAt: (at: number) => number): Plane {
  const plane = emptyPlane(size);
  for (let at = 0; at < plane.data.length; at++) plane.data[at] = valueAt(at);
  return plane;
}

export function maskOf({ width, height }: Size, isSet: (at: number) => boolean): Mask {
  const data = new Uint8Array(width * height);
  for (let at = 0; at < data.length; at++) data[at] = isSet(at) ? 1 : 0;
  return { width, height, data };
}

export function maskAbove({ width, height, data: values }: Plane | Mask, level: number): Mask {
  const data = new Uint8Array(values.length);
  for (let at = 0; at < data.length; at++) data[at] = values[at] > level ? 1 : 0;
  return { width, height, data };
}

export function sumOf({ data }: Plane | Mask): number {
  let sum = 0;
  for (let at = 0; at < data.length; at++) sum += data[at];
  return sum;
}

export const meanOf = (plane: Plane | Mask) => sumOf(plane) / plane.data.length;

/** The value that `share` of the others lie below, or 0 if there are none. */
export function quantile(values: Float32Array, share: number): number {
  return values.toSorted()[Math.floor((values.length - 1) * share)] ?? 0;
}

/** The smallest box around the values above `level`, or null if there are none. */
export function boundsOf({ data, width, height }: Plane | Mask, level = 0): Box | null {
  let [left, top, right, bottom] = [width, height, -1, -1];
  for (let y = 0; y < height; y++) {
    const row = y * width;
    let first = 0;
    while (first < width && data[row + first] <= level) first++;
    if (first === width) continue;
    let last = width - 1;
    while (data[row + last] <= level) last--;
    left = Math.min(left, first);
    right = Math.max(right, last);
    top = Math.min(top, y);
    bottom = y;
  }
  return right < 0 ? null : { left, top, width: right - left + 1, height: bottom - top + 1 };
}

export const wholeOf = ({ width, height }: Size): Box => ({ left: 0, top: 0, width, height });

/** The same box on a picture of another size. */
export function scaleBox(box: Box, from: Size, to: Size): Box {
  const [across, down] = [to.width / from.width, to.height / from.height];
  return {
    left: box.left * across,
    top: box.top * down,
    width: box.width * across,
    height: box.height * down,
  };
}

/** Adds a margin, and gives whole pixels that lie within the picture. */
export function growBox(box: Box, margin: number, within: Size): Box {
  const left = clamp(Math.floor(box.left - margin), 0, within.width - 1);
  const top = clamp(Math.floor(box.top - margin), 0, within.height - 1);
  const right = clamp(Math.ceil(box.left + box.width + margin), left + 1, within.width);
  const bottom = clamp(Math.ceil(box.top + box.height + margin), top + 1, within.height);
  return { left, top, width: right - left, height: bottom - top };
}

/** Shrinks a size, if need be, until its long side is at most `longSide`. */
export function fitWithin({ width, height }: Size, longSide: number): Size {
  return scaleSize({ width, height }, Math.min(1, longSide / Math.max(width, height)));
}

export function scaleSize({ width, height }: Size, scale: number): Size {
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}
