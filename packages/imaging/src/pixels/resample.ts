import { clamp, type Size } from '#contract/plain';

import { emptyPlane, wholeOf, type Box, type Mask, type Plane } from './plane';

/** For each of `count` samples across a span: the pixels on each side, and the second's share. */
export function bilinearTaps(count: number, start: number, span: number, limit: number) {
  const before = new Int32Array(count);
  const after = new Int32Array(count);
  const share = new Float32Array(count);
  for (let at = 0; at < count; at++) {
    const place = clamp(start + ((at + 0.5) * span) / count - 0.5, 0, limit - 1);
    before[at] = Math.floor(place);
    after[at] = Math.min(before[at] + 1, limit - 1);
    share[at] = place - before[at];
  }
  return { before, after, share };
}

/** Bilinear. `view` is the part of the source to show; beyond the source, its edge repeats. */
export function resample(source: Plane | Mask, size: Size, view: Box = wholeOf(source)): Plane {
  const { width, height } = size;
  const { before, after, share } = bilinearTaps(width, view.left, view.width, source.width);
  const rows = bilinearTaps(height, view.top, view.height, source.height);
  const result = emptyPlane(size);
  const [from, to] = [source.data, result.data];
  const line = new Float32Array(source.width);
  for (let y = 0; y < height; y++) {
    const upper = rows.before[y] * source.width;
    const lower = rows.after[y] * source.width;
    const down = rows.share[y];
    for (let x = before[0]; x <= after[width - 1]; x++) {
      line[x] = from[upper + x] + (from[lower + x] - from[upper + x]) * down;
    }
    for (let x = 0, at = y * width; x < width; x++, at++) {
      to[at] = line[before[x]] + (line[after[x]] - line[before[x]]) * share[x];
    }
  }
  return result;
}

/** The mean over a square of side `2 * radius + 1`, or over the part of it inside the plane. */
export function boxBlur(source: Plane | Mask, radius: number): Plane {
  const { width, height } = source;
  // One kind of array, and zeros past the ends, keep every test out of the inner loops.
  const data = source.data instanceof Float32Array ? source.data : new Float32Array(source.data);
  const result = emptyPlane(source);
  const out = result.data;
  const first = radius + 1;
  const columns = new Float64Array(first + width + radius);
  const span = (at: number, limit: number) =>
    Math.min(at + radius, limit - 1) - Math.max(at - radius, 0) + 1;
  const perColumn = new Float32Array(width).map((_, x) => 1 / span(x, width));
  const nothing = new Float32Array(width);
  const row = (y: number) => data.subarray(y * width, (y + 1) * width);

  for (let y = -radius; y < height; y++) {
    const entering = y + radius < height ? row(y + radius) : nothing;
    const leaving = y > radius ? row(y - first) : nothing;
    for (let x = 0; x < width; x++) columns[first + x] += entering[x] - leaving[x];
    if (y < 0) continue;

    const perRow = 1 / span(y, height);
    let sum = 0;
    for (let x = first; x < first + radius; x++) sum += columns[x];
    for (let x = 0, at = y * width; x < width; x++, at++) {
      sum += columns[x + first + radius] - columns[x];
      out[at] = sum * perRow * perColumn[x];
    }
  }
  return result;
}
