import type { Size } from '#contract';

import {
  emptyPlane,
  maskAbove,
  maskOf,
  planeOf,
  quantile,
  type Mask,
  type Plane,
} from '../../pixels/plane';
import { paint, regionsOf, signedDepth } from '../../pixels/regions';
import { boxBlur, resample } from '../../pixels/resample';
import type { Outlines } from '../tracing/logits';
import { isThin } from '../tracing/strands';
import { edgeKinds, type EdgeKinds } from './edge-kinds';
import { greeneryOf } from './greenery';
import type { Tones } from './palette';

/** Radii, in cells, of the neighbourhoods over which these are measured. */
const REACH = { firmness: 9, busy: 5 };
export const FRINGE_STANDING = 0.8;
const STRONG_STEP = 20;
/** A smaller gap than this between the ground's and the product's logits means little. */
const MIN_GROUND_SPAN = 6;
/** A strand is less like the ground than this, even where its beads have the ground's colour. */
const STRAND_LIKENESS = 0.125;
/** Two strands and the ground between them are traced as one, which is up to this deep. */
const STRANDS_DEPTH_CELLS = 3;

/** What the traced outline says about the picture. The planes are on the outliner's grid. */
export interface Terrain extends Size, EdgeKinds {
  /** The side of one of the outliner's cells, in pixels. */
  cell: number;
  /** The cell that each pixel lies in. */
  cellAt: Int32Array;
  /** For each pixel, the cells to the outline: positive inside, negative outside. */
  depth: Float32Array;
  /** The greatest depth in and next to each cell, which is small in a strap or a leg. */
  thickness: Plane;
  /** The outliner's logit, as a share of its usual one on the product. */
  firmness: Plane;
  /** The same, as a share of the highest ones nearby. It is low in a fringe, but not on a strap. */
  standing: Plane;
  greenery: Plane;
  /** The mean step in brightness from one pixel to the next. */
  busy: Plane;
  /** When the outliner is asked for the ground: 0 as on the product, 1 as on the ground. */
  groundLikeness: Plane;
  /** The strands of a necklace or a cord. Empty for a plant, or any bulkier product. */
  strands: Mask;
}

function busyness({ values, width }: Tones, cellAt: Int32Array, grid: Size): Plane {
  const steps = emptyPlane(grid);
  const perPixel = steps.data.length / cellAt.length;
  for (let at = width; at < cellAt.length; at++) {
    const own = values[at * 3];
    const step = Math.abs(own - values[(at - 1) * 3]) + Math.abs(own - values[(at - width) * 3]);
    steps.data[cellAt[at]] += Math.min(step, STRONG_STEP) * perPixel;
  }
  return steps;
}

function cellsOf({ width, height }: Size, grid: Size): Int32Array {
  const cellAt = new Int32Array(width * height);
  for (let y = 0, at = 0; y < height; y++) {
    const row = Math.floor(((y + 0.5) * grid.height) / height) * grid.width;
    for (let x = 0; x < width; x++)
      cellAt[at++] = row + Math.floor(((x + 0.5) * grid.width) / width);
  }
  return cellAt;
}

function thicknessOf(depth: Float32Array, cellAt: Int32Array, grid: Size): Plane {
  const deepest = emptyPlane(grid).data;
  for (let at = 0; at < depth.length; at++) {
    if (depth[at] > deepest[cellAt[at]]) deepest[cellAt[at]] = depth[at];
  }
  const widen = (cells: Float32Array, step: number) =>
    cells.map((own, at) => Math.max(own, cells[at - step] ?? 0, cells[at + step] ?? 0));
  return { width: grid.width, height: grid.height, data: widen(widen(deepest, 1), grid.width) };
}

function standingOf(logits: Plane): Plane {
  const [squares, cubes] = [2, 3].map((power) => {
    const raised = planeOf(logits, (at) => Math.max(logits.data[at], 0) ** power);
    return boxBlur(raised, REACH.firmness).data;
  });
  const standing = planeOf(logits, (at) => (logits.data[at] * squares[at]) / (cubes[at] + 1e-3));
  // The logits dip on a toy's eyes and nose too, but those do not reach the outline.
  for (const dip of regionsOf(maskAbove(standing, FRINGE_STANDING), 0)) {
    if (dip.pixels.every((at) => logits.data[at] > 0)) paint(standing, dip, 1);
  }
  return standing;
}

export function terrainOf(tones: Tones, { logits, ground }: Outlines): Terrain {
  const { width, height } = tones;
  const size = { width, height };
  const cell = Math.sqrt((width * height) / logits.data.length);
  const mask = maskAbove(logits, 0);
  const usualLogit =
    quantile(
      logits.data.filter((logit) => logit > 0),
      0.6,
    ) || 1;
  const firmness = planeOf(logits, (at) => logits.data[at] / usualLogit);

  const onProduct = quantile(
    ground.data.filter((_, at) => mask.data[at]),
    0.3,
  );
  const onGround = quantile(
    ground.data.filter((_, at) => !mask.data[at]),
    0.7,
  );
  const cellAt = cellsOf(size, logits);
  const depth = signedDepth(maskAbove(resample(logits, size), 0), cell);
  const steps = busyness(tones, cellAt, logits);
  const greenery = greeneryOf(tones, cellAt, mask);
  const span = Math.max(MIN_GROUND_SPAN, onGround - onProduct);
  const groundLikeness = planeOf(ground, (at) => (ground.data[at] - onProduct) / span);
  const evened = isThin(mask, STRANDS_DEPTH_CELLS) ? boxBlur(groundLikeness, 1).data : null;
  return {
    ...size,
    ...edgeKinds(mask, firmness, steps, greenery),
    greenery,
    busy: boxBlur(steps, REACH.busy),
    cell,
    cellAt,
    depth,
    thickness: thicknessOf(depth, cellAt, logits),
    firmness,
    standing: standingOf(logits),
    groundLikeness,
    strands: maskOf(
      mask,
      (at) => evened !== null && evened[at] < STRAND_LIKENESS && greenery.data[at] < 0.5,
    ),
  };
}
