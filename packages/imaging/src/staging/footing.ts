import type { Box, Plane } from '../pixels/plane';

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

export function findFooting(cover: Plane, bounds: Box, pitch: number): Footing {
  const underside = undersideOf(cover, bounds);
  const ground = lowerHull(underside);
  // Ground can only recede so steeply from this height; an outline that rises faster is in the air.
  const steepest = Math.tan(1.2 * pitch);
  for (let x = 1; x < ground.length; x++) ground[x] = Math.max(ground[x], ground[x - 1] - steepest);
  for (let x = ground.length - 2; x >= 0; x--) {
    ground[x] = Math.max(ground[x], ground[x + 1] - steepest);
  }
  const slack = (0.01 + 0.06 * Math.sin(pitch) ** 2) * Math.max(bounds.width, bounds.height);
  const touch = underside.map((row, x) =>
    row ? Math.exp(-(((ground[x] - row) / slack) ** 2)) : 0,
  );
  return { underside, ground, touch, line: fitLine(underside, touch) };
}

function undersideOf({ data, width }: Plane, bounds: Box): Float32Array {
  const underside = new Float32Array(width);
  for (let x = bounds.left; x < bounds.left + bounds.width; x++) {
    let y = bounds.top + bounds.height - 1;
    while (y >= bounds.top && data[y * width + x] <= SOLID) y--;
    // The edge's partial cover places it within its cell, which keeps a curved sole smooth.
    if (y >= bounds.top) underside[x] = y + data[y * width + x] + (data[(y + 1) * width + x] ?? 0);
  }
  return underside;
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
