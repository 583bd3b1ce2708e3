import { clamp } from '#contract/plain';

import { maskOf, sumOf, type Mask, type Plane } from '../../pixels/plane';
import { signedDepth } from '../../pixels/regions';
import { boxBlur } from '../../pixels/resample';
import type { Raster } from '../../types';
import type { Outlines } from '../tracing/logits';
import { unmixBand } from './band';
import { findGaps, type Gaps } from './gaps';
import { followEdges } from './laplacian';
import { LocalColours } from './local-colours';
import { tonesOf } from './palette';
import { shadowsFrom } from './shadows';
import { terrainOf, type Terrain } from './terrain';
import type { Sides } from './unmix';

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

/** Learns both sides' colours again, now that the gaps and their shadows are known to be ground. */
function opened(sides: Sides, traced: Terrain, gaps: Gaps): { sides: Sides; terrain: Terrain } {
  const shadows = shadowsFrom(gaps.inLoops, sides, traced);
  const stays = (at: number) => traced.depth[at] > 0 && !shadows.data[at] && !gaps.inLoops.data[at];
  const terrain =
    sumOf(shadows) > 0
      ? { ...traced, depth: signedDepth(maskOf(traced, stays), traced.cell) }
      : traced;

  const nearGap = boxBlur(gaps.seen, 1).data;
  const [core, around] = [productSamples(terrain).data, groundSamples(terrain).data];
  const [product, ground] = [
    (at: number) => core[at] > 0 && nearGap[at] < 1e-3,
    (at: number) => around[at] > 0 || shadows.data[at] > 0,
  ].map((isSample) => new LocalColours(sides.tones, maskOf(terrain, isSample)));
  return { sides: { ...sides, product, ground }, terrain };
}

/** Turns a coarse outline into the opacity of each pixel of the picture. */
export function matte(picture: Raster, outlines: Outlines): { alpha: Plane; isMesh: boolean } {
  const tones = tonesOf(picture);
  const traced = terrainOf(tones, outlines);
  const sampled = {
    tones,
    product: new LocalColours(tones, productSamples(traced)),
    ground: new LocalColours(tones, groundSamples(traced)),
  };
  const gaps = findGaps(sampled, traced);
  const { sides, terrain } =
    sumOf(gaps.seen) > 0 ? opened(sampled, traced, gaps) : { sides: sampled, terrain: traced };

  const { alpha, variances, pixels } = unmixBand(sides, terrain, gaps);
  const trust = Float32Array.from(
    pixels,
    (at) => TRUST.scale / (variances[at] + TRUST.minVariance),
  );
  followEdges(picture, alpha, pixels, trust);
  for (const at of pixels) alpha.data[at] = clamp((alpha.data[at] - 0.5) * CONTRAST + 0.5);
  return { alpha, isMesh: gaps.isMesh };
}
