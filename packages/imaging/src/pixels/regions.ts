import type { Size } from '#contract';

import { emptyPlane, type Box, type Mask, type Plane } from './plane';

/** A connected part of a mask. */
export interface Region {
  pixels: Int32Array;
  box: Box;
  touchesEdge: boolean;
}

/** The parts of a mask that hold `value`, joined through their sides, the largest first. */
export function regionsOf({ data, width, height }: Mask, value: 0 | 1 = 1): Region[] {
  const seen = new Uint8Array(data.length);
  const queue = new Int32Array(data.length);
  const regions: Region[] = [];
  let end = 0;
  const visit = (at: number) => {
    if (seen[at] || data[at] !== value) return;
    seen[at] = 1;
    queue[end++] = at;
  };

  for (let seed = 0; seed < data.length; seed++) {
    if (seen[seed] || data[seed] !== value) continue;
    const start = end;
    let [left, top, right, bottom] = [width, height, 0, 0];
    visit(seed);
    for (let next = start; next < end; next++) {
      const at = queue[next];
      const y = (at / width) | 0;
      const x = at - y * width;
      if (x < left) left = x;
      if (x > right) right = x;
      if (y < top) top = y;
      if (y > bottom) bottom = y;
      if (x > 0) visit(at - 1);
      if (x < width - 1) visit(at + 1);
      if (y > 0) visit(at - width);
      if (y < height - 1) visit(at + width);
    }
    regions.push({
      pixels: queue.subarray(start, end),
      box: { left, top, width: right - left + 1, height: bottom - top + 1 },
      touchesEdge: left === 0 || top === 0 || right === width - 1 || bottom === height - 1,
    });
  }
  return regions.sort((a, b) => b.pixels.length - a.pixels.length);
}

export function meanOver({ data }: Plane | Mask, { pixels }: Pick<Region, 'pixels'>): number {
  let sum = 0;
  for (let index = 0; index < pixels.length; index++) sum += data[pixels[index]];
  return sum / pixels.length;
}

export function paint({ data }: Plane | Mask, { pixels }: Pick<Region, 'pixels'>, value: number) {
  for (let index = 0; index < pixels.length; index++) data[pixels[index]] = value;
}

export function regionMask({ width, height }: Size, ...regions: Pick<Region, 'pixels'>[]): Mask {
  const mask = { width, height, data: new Uint8Array(width * height) };
  for (const region of regions) paint(mask, region, 1);
  return mask;
}

/** Clears, in place, the parts that are smaller than `share` of the largest. */
export function withoutSpecks(mask: Mask, share: number): Mask {
  const regions = regionsOf(mask);
  for (const region of regions) {
    if (region.pixels.length < share * regions[0].pixels.length) paint(mask, region, 0);
  }
  return mask;
}

/** How far each pixel is from the nearest one that holds `value`, by a two-pass chamfer. */
export function distanceTo(mask: Mask, value: 0 | 1): Plane {
  const { width, height } = mask;
  const result = emptyPlane(mask);
  const { data } = result;
  for (let at = 0; at < data.length; at++) data[at] = mask.data[at] === value ? 0 : width + height;

  for (const step of [1, -1]) {
    const back = step * width;
    for (let row = 0; row < height; row++) {
      let at = step > 0 ? row * width : data.length - 1 - row * width;
      for (let column = 0; column < width; column++, at += step) {
        let best = data[at];
        if (best === 0) continue;
        if (column > 0 && data[at - step] + 1 < best) best = data[at - step] + 1;
        if (row > 0) {
          if (data[at - back] + 1 < best) best = data[at - back] + 1;
          const behind = column > 0 ? data[at - back - step] + Math.SQRT2 : best;
          const ahead = column < width - 1 ? data[at - back + step] + Math.SQRT2 : best;
          if (behind < best) best = behind;
          if (ahead < best) best = ahead;
        }
        data[at] = best;
      }
    }
  }
  return result;
}

/** How far each pixel is from a mask's edge, in `unit` pixels: positive inside, negative outside. */
export function signedDepth(mask: Mask, unit = 1): Float32Array {
  const [depth, outward] = [distanceTo(mask, 0).data, distanceTo(mask, 1).data];
  for (let at = 0; at < depth.length; at++) {
    depth[at] = (mask.data[at] ? depth[at] - 0.5 : 0.5 - outward[at]) / unit;
  }
  return depth;
}
