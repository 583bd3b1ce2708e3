import { clamp } from '#contract/plain';

import type { Mask } from '../../pixels/plane';
import { PALETTE_SIZE, type Tones } from './palette';

const CELL = 16;
/** Count, three sums and the sum of squares. */
const MOMENTS = 5;
const STRIDE = PALETTE_SIZE * MOMENTS;
const RADII = [1, 3, 9, 1000];
/** How quickly a sample's say falls with its distance. */
const FALLOFF = 3;
const MIN_SHARE = 0.003;
/** Sensor noise and JPEG loss, as a variance. */
const NOISE = 5;
/** A swatch's samples understate its spread, since its neighbours take the outer ones. */
const SPREAD_MARGIN = 1.5;

/** One of the colours that the product, or the ground, has around a place. */
export interface Blob {
  share: number;
  brightness: number;
  warmth: number;
  green: number;
  variance: number;
  /** The density at the blob's centre. */
  peak: number;
}

/** The colours of the sampled pixels around each place, the commonest first. */
export class LocalColours {
  private readonly columns: number;
  private readonly rows: number;
  /** A summed-area table over the cells, of each swatch's moments. */
  private readonly table: Float64Array;
  private readonly cells: (Blob[] | undefined)[];
  private readonly width: number;

  constructor({ values, swatches, width, height }: Tones, samples: Mask) {
    this.width = width;
    const columns = (this.columns = Math.ceil(width / CELL) + 1);
    this.rows = Math.ceil(height / CELL) + 1;
    this.cells = new Array<undefined>(columns * this.rows);
    const table = (this.table = new Float64Array(columns * this.rows * STRIDE));

    for (let y = 0; y < height; y++) {
      const row = (Math.floor(y / CELL) + 1) * columns + 1;
      for (let x = y % 2, at = y * width + x; x < width; x += 2, at += 2) {
        if (!samples.data[at]) continue;
        const slot = (row + Math.floor(x / CELL)) * STRIDE + swatches[at] * MOMENTS;
        table[slot]++;
        for (let axis = 0; axis < 3; axis++) {
          table[slot + 1 + axis] += values[at * 3 + axis];
          table[slot + 4] += values[at * 3 + axis] ** 2;
        }
      }
    }
    const line = columns * STRIDE;
    for (let start = line; start < table.length; start += line) {
      for (let at = start + STRIDE; at < start + line; at++) table[at] += table[at - STRIDE];
      for (let at = start; at < start + line; at++) table[at] += table[at - line];
    }
  }

  around(at: number): Blob[] {
    const column = Math.floor((at % this.width) / CELL);
    const row = Math.floor(at / this.width / CELL);
    return (this.cells[row * this.columns + column] ??= this.gather(column, row));
  }

  private gather(column: number, row: number): Blob[] {
    const { table, columns, rows } = this;
    const sums = new Float64Array(STRIDE);
    for (const radius of RADII) {
      const [left, right] = [
        Math.max(column - radius, 0),
        Math.min(column + radius + 1, columns - 1),
      ];
      const [top, bottom] = [Math.max(row - radius, 0), Math.min(row + radius + 1, rows - 1)];
      const [a, b] = [(top * columns + left) * STRIDE, (top * columns + right) * STRIDE];
      const [c, d] = [(bottom * columns + left) * STRIDE, (bottom * columns + right) * STRIDE];
      const weight = (Math.min(radius, columns, rows) + 0.5) ** -FALLOFF;
      for (let at = 0; at < STRIDE; at++) {
        sums[at] += weight * (table[d + at] - table[c + at] - table[b + at] + table[a + at]);
      }
    }

    let total = Number.MIN_VALUE;
    for (let at = 0; at < STRIDE; at += MOMENTS) total += sums[at];
    const blobs: Blob[] = [];
    for (let at = 0; at < STRIDE; at += MOMENTS) {
      const count = sums[at];
      const share = count / total;
      if (share < MIN_SHARE) continue;
      const [brightness, warmth, green] = [
        sums[at + 1] / count,
        sums[at + 2] / count,
        sums[at + 3] / count,
      ];
      const spread = sums[at + 4] / count - brightness ** 2 - warmth ** 2 - green ** 2;
      const variance = (Math.max(spread, 0) / 3) * SPREAD_MARGIN + NOISE;
      const scale = 2 * Math.PI * variance;
      blobs.push({
        share,
        brightness,
        warmth,
        green,
        variance,
        peak: share / (scale * Math.sqrt(scale)),
      });
    }
    return blobs.sort((a, b) => b.share - a.share);
  }
}

/** Heavier-tailed than a normal curve, and quicker to work out. */
export function falloff(squaredDistance: number, variance: number): number {
  const base = 1 + squaredDistance / (16 * variance);
  const squared = base * base;
  const fourth = squared * squared;
  return 1 / (fourth * fourth);
}

/** How usual the colour of pixel `at` is among these. */
export function density(blobs: Blob[], { values }: Tones, at: number): number {
  let sum = 0;
  for (const blob of blobs) {
    const distance =
      (values[at * 3] - blob.brightness) ** 2 +
      (values[at * 3 + 1] - blob.warmth) ** 2 +
      (values[at * 3 + 2] - blob.green) ** 2;
    sum += blob.peak * falloff(distance, blob.variance);
  }
  return sum;
}

/** The product shades the ground next to it, down to about these shares of its light. */
export const SHADE = { soft: 0.55, contact: 0.1 };
const SHADED_SHARE = 0.3;
const SHADED_BLOBS = 3;

/** `density`, allowing also for the same colours in shadow. */
export function groundDensity(
  blobs: Blob[],
  tones: Tones,
  at: number,
  deepest = SHADE.soft,
): number {
  const { values } = tones;
  let sum = density(blobs, tones, at);
  for (let index = 0; index < Math.min(blobs.length, SHADED_BLOBS); index++) {
    const { brightness, warmth, green, variance, share } = blobs[index];
    const light = clamp(values[at * 3] / (brightness + 1e-3), deepest, 1);
    const distance =
      (values[at * 3] - light * brightness) ** 2 +
      (values[at * 3 + 1] - light * warmth) ** 2 +
      (values[at * 3 + 2] - light * green) ** 2;
    const spread = 2 * Math.PI * variance;
    const range = (1 - SHADE.soft) * brightness + Math.sqrt(spread);
    sum += (SHADED_SHARE * share * falloff(distance, variance)) / (spread * range);
  }
  return sum;
}
