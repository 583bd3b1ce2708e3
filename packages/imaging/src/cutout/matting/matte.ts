import { clamp, maskOf, planeOf, sumOf, type Mask, type Plane } from '../../pixels/plane';
import { boxBlur } from '../../pixels/resample';
import type { Raster } from '../../types';
import type { Outlines } from '../tracing/logits';
import { findGaps, type Gaps } from './gaps';
import { followEdges } from './laplacian';
import { LocalColours } from './local-colours';
import { tonesOf } from './palette';
import { terrainOf, type Terrain } from './terrain';
import { unmix, type Sides } from './unmix';

const T = (globalThis as any).T ?? {};
/** Opacity is worked out at this size, and then carried over to the sharper picture. */
export const MATTE_SIDE = 800;

/** Depths, in the outliner's cells, from which colours are taken as each side's own. */
const PURE_PRODUCT = { thick: T.fi ?? 1.2, thin: 0.3 };
const PURE_GROUND = { smooth: T.bo ?? 2, ragged: T.br ?? 3.5 };
const FIRM = T.firm ?? 0.95;
/** Every pixel within this many cells of the outline is decided by its colour. */
const BAND = T.band ?? 1;
/** A pixel that differs from the outline by this much has its neighbours decided as well. */
const SURPRISE = T.grow ?? 0.2;
const NEIGHBOURHOOD = 2;
const OUTLINE_ODDS = T.po ?? 2.5;
const ODDS_PER_CELL = T.pd ?? 0.15;
/** The share of the outline's say that is left where the ground may show through. */
const OPEN_SAY = T.os ?? 0.3;
const TRUST = T.tr ?? 0.002;
const TRUST_FLOOR = T.tv ?? 0.02;
const CONTRAST = T.st ?? 1.15;

/** Samples from the product's core, or from its middle line where it has none, as in a strap. */
function productSamples(
  { depth, standing: firmness, ragged, cell, ...size }: Terrain,
  gaps?: Mask,
): Mask {
  const nearGap = gaps && boxBlur(gaps, 1).data;
  const isClear = (at: number) => !nearGap || nearGap[at] < 1e-3;
  const core = maskOf(
    size,
    (at) => depth[at] > PURE_PRODUCT.thick && firmness[at] > FIRM * ragged[at],
  );
  const nearCore = boxBlur(core, Math.round(cell * 5)).data;
  return maskOf(
    size,
    (at) =>
      (core.data[at] > 0 ||
        (depth[at] > PURE_PRODUCT.thin &&
          nearCore[at] < 0.02 &&
          firmness[at] > FIRM * ragged[at])) &&
      isClear(at),
  );
}

function groundSamples(terrain: Terrain): Mask {
  const { depth, ragged } = terrain;
  const { smooth, ragged: wide } = PURE_GROUND;
  return maskOf(terrain, (at) => -depth[at] > smooth + (wide - smooth) * ragged[at]);
}

/** Decides the band along the outline, and goes on from it for as long as the colours disagree. */
function unmixOutwards(sides: Sides, terrain: Terrain, { seen, openness }: Gaps) {
  const { width, height, depth } = terrain;
  const alpha = planeOf(terrain, (at) => (depth[at] > 0 ? 1 : 0));
  const variances = new Float32Array(depth.length);
  const queue = new Int32Array(depth.length);
  const queued = new Uint8Array(depth.length);
  let count = 0;
  const enqueue = (at: number) => {
    if (queued[at]) return;
    queued[at] = 1;
    queue[count++] = at;
  };
  for (let at = 0; at < depth.length; at++) {
    if (
      Math.abs(depth[at]) <= BAND ||
      seen.data[at] ||
      (depth[at] > 0 && terrain.standing[at] < 0.7 * terrain.ragged[at])
    )
      enqueue(at);
  }

  for (let next = 0; next < count; next++) {
    const at = queue[next];
    const open = depth[at] > 0 ? openness.data[at] : terrain.ragged[at] * (T.oo ?? 0.5);
    const say = 1 - (1 - OPEN_SAY) * open;
    const found = unmix(
      sides,
      at,
      say *
        (OUTLINE_ODDS * Math.tanh(depth[at] * (T.ps ?? 1)) +
          ODDS_PER_CELL * depth[at] * (1 - open)),
    );
    const isSurprising = Math.abs(found.alpha - alpha.data[at]) > SURPRISE;
    alpha.data[at] = found.alpha;
    variances[at] = found.variance;
    if (!isSurprising) continue;

    const [x, y] = [at % width, Math.floor(at / width)];
    const [left, right] = [Math.max(x - NEIGHBOURHOOD, 0), Math.min(x + NEIGHBOURHOOD, width - 1)];
    for (
      let row = Math.max(y - NEIGHBOURHOOD, 0);
      row <= Math.min(y + NEIGHBOURHOOD, height - 1);
      row++
    ) {
      for (let column = left; column <= right; column++) enqueue(row * width + column);
    }
  }
  return { alpha, variances, pixels: queue.slice(0, count).sort() };
}

/** Turns a coarse outline into the opacity of each pixel of the picture. */
export function matte(picture: Raster, outlines: Outlines): { alpha: Plane; isMesh: boolean } {
  const terrain = terrainOf(picture, outlines);
  const tones = tonesOf(picture);
  const sides = {
    tones,
    product: new LocalColours(tones, productSamples(terrain)),
    ground: new LocalColours(tones, groundSamples(terrain)),
  };
  const gaps = findGaps(sides, terrain);
  if (sumOf(gaps.seen) > 0)
    sides.product = new LocalColours(tones, productSamples(terrain, gaps.seen));

  const { alpha, variances, pixels } = unmixOutwards(sides, terrain, gaps);
  followEdges(
    picture,
    alpha,
    pixels,
    Float32Array.from(pixels, (at) => TRUST / (variances[at] + TRUST_FLOOR)),
  );
  for (const at of pixels) alpha.data[at] = clamp((alpha.data[at] - 0.5) * CONTRAST + 0.5);
  return { alpha, isMesh: gaps.isMesh };
}
