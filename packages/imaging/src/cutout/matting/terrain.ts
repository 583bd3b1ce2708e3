import type { Size } from '#contract';

import {
  maskAbove,
  maskOf,
  meanOf,
  planeOf,
  quantile,
  ramp,
  type Mask,
  type Plane,
} from '../../pixels/plane';
import { distanceTo } from '../../pixels/regions';
import { boxBlur, resample } from '../../pixels/resample';
import type { Outlines } from '../tracing/logits';

const T = (globalThis as any).T ?? {};
/** Cells that smoothing would move, for each cell of the outline: a clean edge, and leaves. */
const RAGGED = { from: T.r0 ?? 0.13, to: T.r1 ?? 0.24 };
const RAGGED_REACH_CELLS = 22;
/** Chains and straps have rough outlines too, but cover little of the space around them. */
const BULKY = { from: 0.15, to: 0.3 };
const BULK_REACH_CELLS = 12;
const FIRMNESS_REACH_CELLS = T.frc ?? 9;
/** Far from any edge, the outline's mean raggedness stands in, with this weight. */
const MEAN_WEIGHT = 0.3;

/** What the traced outline says about each pixel of the picture. */
export interface Terrain extends Size {
  /** The side of one of the outliner's cells, in pixels. */
  cell: number;
  /** Cells to the outline: positive inside, negative outside. */
  depth: Float32Array;
  /** The outliner's logit as a share of its usual one inside the product. */
  firmness: Float32Array;
  standing: Float32Array;
  /** From 0 where the outline nearby is smooth to 1 where it is like fur or leaves. */
  ragged: Float32Array;
  /** From 0 for the usual product to 1 for the usual ground, when the outliner is asked for the ground. */
  groundLikeness: Float32Array;
}

function signedDepth(mask: Mask, unit: number): Plane {
  const [inward, outward] = [distanceTo(mask, 0).data, distanceTo(mask, 1).data];
  return planeOf(mask, (at) => (mask.data[at] ? inward[at] - 0.5 : 0.5 - outward[at]) / unit);
}

function raggedness(mask: Mask): Plane {
  const smoothed = boxBlur(boxBlur(mask, 2), 2).data;
  const moved = maskOf(mask, (at) => smoothed[at] > 0.5 !== mask.data[at] > 0);
  const depth = signedDepth(mask, 1).data;
  const edge = maskOf(mask, (at) => Math.abs(depth[at]) < 0.6);
  const [movedNear, edgeNear] = [moved, edge].map((cells) => {
    const usual = MEAN_WEIGHT * meanOf(cells);
    return boxBlur(cells, RAGGED_REACH_CELLS).data.map((share) => share + usual);
  });
  const bulk = boxBlur(mask, BULK_REACH_CELLS).data;
  return planeOf(
    mask,
    (at) => ramp(movedNear[at] / (edgeNear[at] + 1e-6), RAGGED) * ramp(bulk[at], BULKY),
  );
}

export function terrainOf({ width, height }: Size, { logits, ground }: Outlines): Terrain {
  const size = { width, height };
  const cell = Math.sqrt((width * height) / logits.data.length);
  const mask = maskAbove(logits, 0);
  const [cubes, squares] = [3, 2].map(
    (power) =>
      boxBlur(
        planeOf(logits, (at) => Math.max(logits.data[at], 0) ** power),
        FIRMNESS_REACH_CELLS,
      ).data,
  );
  const usualLogit =
    quantile(
      logits.data.filter((logit) => logit > 0),
      0.6,
    ) || 1;
  const firmness = resample(
    planeOf(logits, (at) => logits.data[at] / usualLogit),
    size,
  );
  const onProduct = quantile(
    ground.data.filter((_, at) => mask.data[at]),
    0.3,
  );
  const onGround = quantile(
    ground.data.filter((_, at) => !mask.data[at]),
    0.7,
  );
  const span = Math.max(2, onGround - onProduct);
  return {
    ...size,
    cell,
    depth: signedDepth(maskAbove(firmness, 0), cell).data,
    firmness: firmness.data,
    standing: resample(
      planeOf(
        logits,
        (at) => (logits.data[at] * (squares[at] + 1e-3)) / (Math.max(cubes[at], 0) + 1e-3),
      ),
      size,
    ).data,
    ragged: resample(raggedness(mask), size).data,
    groundLikeness: resample(
      planeOf(ground, (at) => (ground.data[at] - onProduct) / span),
      size,
    ).data,
  };
}
