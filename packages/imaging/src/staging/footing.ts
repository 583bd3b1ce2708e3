import type { Box, Plane } from '../pixels/plane';
import { radians } from './camera';

/** How a standing product meets the ground, column by column of the grid. */
export interface Footing {
  /** The row where the product's underside ends; 0 in an empty column. */
  underside: Float32Array;
  /** The row of the ground below it. */
  ground: Float32Array;
  /** From 1 where it touches to 0 where it is well clear. */
  touch: Float32Array;
  /** The straight line that fits the touching columns. */
  line: { column: number; row: number; slope: number };
}

export const SOLID = 0.4;

/** A strap or chain is thinner than this, and trails no further than that. Shares of the size. */
const TRAILING = { thickness: 0.09, reach: 0.15 };
const SPUR = { halfWidth: 0.06, leg: 0.025 };
/** Photos taken "at eye level" still look down a little more than the set's camera does. */
const LEAST_PITCH = radians(14);

export function findFooting(cover: Plane, bounds: Box, pitch: number): Footing {
  const size = Math.max(bounds.width, bounds.height);
  const outline = undersideOf(cover, bounds, 1);
  const bulk = undersideOf(cover, bounds, Math.min(TRAILING.thickness * size, bounds.height / 3));
  // A bag rests on its own base, though its chain may lie lower in the picture.
  const restsOnBulk = Math.max(...bulk) > Math.max(0, Math.max(...outline) - TRAILING.reach * size);
  const underside = withoutSpurs(restsOnBulk ? bulk : outline, bounds, size);
  const ground = lowerHull(underside);
  // Ground can only recede so steeply from this height; an outline that rises faster is in the air.
  const steepest = Math.tan(1.2 * Math.max(pitch, LEAST_PITCH));
  for (let x = 1; x < ground.length; x++) ground[x] = Math.max(ground[x], ground[x - 1] - steepest);
  for (let x = ground.length - 2; x >= 0; x--) {
    ground[x] = Math.max(ground[x], ground[x + 1] - steepest);
  }
  const slack = (0.01 + 0.06 * Math.sin(pitch) ** 2) * size;
  const touch = underside.map((row, x) =>
    row ? Math.exp(-(((ground[x] - row) / slack) ** 2)) : 0,
  );
  return { underside, ground, touch, line: fitLine(underside, touch) };
}

/** Where each column's lowest run of at least `thickness` cells ends. */
function undersideOf({ data, width }: Plane, bounds: Box, thickness: number): Float32Array {
  const underside = new Float32Array(width);
  for (let x = bounds.left; x < bounds.left + bounds.width; x++) {
    for (let y = bounds.top, run = 0; y < bounds.top + bounds.height; y++) {
      const at = y * width + x;
      run = data[at] > SOLID ? run + 1 : 0;
      // The edge's partial cover places it within its cell, which keeps a curved sole smooth.
      if (run >= thickness) underside[x] = y + data[at] + (data[at + width] ?? 0);
    }
  }
  return underside;
}

/** Narrow things below the base are legs if there is one on each side, and otherwise just hang. */
function withoutSpurs(underside: Float32Array, bounds: Box, size: number): Float32Array {
  const reach = Math.ceil(SPUR.halfWidth * size);
  const slide = (rows: Float32Array, pick: (...rows: number[]) => number) =>
    rows.map((_, x) => pick(...rows.subarray(Math.max(0, x - reach), x + reach + 1)));
  const smooth = slide(slide(underside, Math.min), Math.max);
  const spurs = underside.map((row, x) => (row - smooth[x]) / size);
  const middle = Math.round(bounds.left + bounds.width / 2);
  const longest = [spurs.subarray(0, middle), spurs.subarray(middle)].map((half) =>
    Math.max(0, ...half),
  );
  const hasLegs = Math.min(...longest) > SPUR.leg || Math.max(...longest) > TRAILING.reach;
  return hasLegs ? underside : smooth;
}

/** A string pulled tight under the outline. */
function lowerHull(underside: Float32Array): Float32Array {
  const corners: number[] = [];
  const slope = (from: number, to: number) => (underside[to] - underside[from]) / (to - from);
  underside.forEach((row, x) => {
    if (row === 0) return;
    while (corners.length > 1) {
      const [before, last] = corners.slice(-2);
      if (slope(before, last) > slope(last, x)) break;
      corners.pop();
    }
    corners.push(x);
  });
  const hull = underside.slice();
  for (let corner = 1; corner < corners.length; corner++) {
    const [from, to] = [corners[corner - 1], corners[corner]];
    for (let x = from; x < to; x++) hull[x] = underside[from] + slope(from, to) * (x - from);
  }
  return hull;
}

function fitLine(rows: Float32Array, weights: Float32Array): Footing['line'] {
  const total = weights.reduce((sum, weight) => sum + weight);
  const mean = (of: (x: number) => number) =>
    weights.reduce((sum, weight, x) => sum + weight * of(x), 0) / total;
  const column = mean((x) => x);
  const row = mean((x) => rows[x]);
  // A narrow foot says little about which way the product faces.
  const doubt = (0.04 * rows.length) ** 2;
  const slope =
    mean((x) => (x - column) * (rows[x] - row)) / (mean((x) => (x - column) ** 2) + doubt);
  return { column, row, slope };
}
