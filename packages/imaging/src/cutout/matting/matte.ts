import { clamp } from '#contract';

import { maskOf, sumOf, type Mask, type Plane } from '../../pixels/plane';
import { boxBlur } from '../../pixels/resample';
import type { Raster } from '../../types';
import type { Outlines } from '../tracing/logits';
import { unmixBand } from './band';
import { findGaps } from './gaps';
import { followEdges } from './laplacian';
import { LocalColours } from './local-colours';
import { tonesOf } from './palette';
import { terrainOf, type Terrain } from './terrain';

/** Opacity is worked out at this size, and then carried over to the sharper picture. */
export const MATTE_SIDE = 800;

/** Depths, in the outliner's cells, from which colours are taken as each side's own. */
const PURE_PRODUCT = { thick: 1.2, thin: 0.25, share: 0.55 };
const PURE_GROUND = { smooth: 2, ragged: 3.5 };
const CORE_STANDING = 0.95;
/** How firmly a pixel is held to what its own colour says, against the picture's edges. */
const TRUST = { scale: 0.003, minVariance: 0.02 };
/** Clears the haze that the solver leaves on either side of an edge. */
const CONTRAST = 1.2;

/** The product's core, or its middle line where it has none, as in a strap. Never its fringe. */
function productSamples(terrain: Terrain): Mask {
  const { depth, cellAt, thickness, standing, furry } = terrain;
  const minDepth = thickness.data.map((thick, at) =>
    standing.data[at] < CORE_STANDING * furry.data[at]
      ? Infinity
      : clamp(thick * PURE_PRODUCT.share, PURE_PRODUCT.thin, PURE_PRODUCT.thick),
  );
  return maskOf(terrain, (at) => depth[at] > minDepth[cellAt[at]]);
}

function groundSamples(terrain: Terrain): Mask {
  const { depth, cellAt, furry, leafy } = terrain;
  const { smooth, ragged } = PURE_GROUND;
  const minDistance = furry.data.map(
    (fur, at) => smooth + (ragged - smooth) * Math.max(fur, leafy.data[at]),
  );
  return maskOf(terrain, (at) => -depth[at] > minDistance[cellAt[at]]);
}

/** Turns a coarse outline into the opacity of each pixel of the picture. */
export function matte(picture: Raster, outlines: Outlines): { alpha: Plane; isMesh: boolean } {
  const tones = tonesOf(picture);
  const terrain = terrainOf(tones, outlines);
  const samples = productSamples(terrain);
  const sides = {
    tones,
    product: new LocalColours(tones, samples),
    ground: new LocalColours(tones, groundSamples(terrain)),
  };
  const gaps = findGaps(sides, terrain);
  if (sumOf(gaps.seen) > 0) {
    const nearGap = boxBlur(gaps.seen, 1).data;
    const clear = maskOf(samples, (at) => samples.data[at] > 0 && nearGap[at] < 1e-3);
    sides.product = new LocalColours(tones, clear);
  }

  const { alpha, variances, pixels } = unmixBand(sides, terrain, gaps);
  const trust = Float32Array.from(
    pixels,
    (at) => TRUST.scale / (variances[at] + TRUST.minVariance),
  );
  followEdges(picture, alpha, pixels, trust);
  for (const at of pixels) alpha.data[at] = clamp((alpha.data[at] - 0.5) * CONTRAST + 0.5);
  return { alpha, isMesh: gaps.isMesh };
}
