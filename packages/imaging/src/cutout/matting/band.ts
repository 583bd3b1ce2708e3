import { clamp } from '#contract/plain';

import { emptyPlane, type Plane } from '../../pixels/plane';
import type { Gaps } from './gaps';
import type { Terrain } from './terrain';
import { unmix, type Sides } from './unmix';

/** Every pixel within this many cells of the outline is decided by its colour. */
const BAND = 1;
/** A pixel that differs from the outline by this much has its neighbours decided as well. */
const SURPRISE = 0.2;
const NEIGHBOURHOOD = 2;
/** The outline's own say, as log-odds: just past it, and then for each cell further. */
const ODDS = { near: 2, inwards: 1.3, outwards: 0.5, limit: 12 };
/** What is left of that say where the ground may show through, or stray hairs stand out. */
const OPEN_ODDS = { inside: 0.3, outside: 1.4 };
const THINNEST = 0.5;
const FRINGE = 0.25;

function outlineOdds(
  { depth, cellAt, thickness, furry, leafy }: Terrain,
  openness: Plane,
  at: number,
) {
  const cell = cellAt[at];
  const isInside = depth[at] > 0;
  const open = isInside ? openness.data[cell] : Math.max(furry.data[cell], leafy.data[cell]);
  // The middle of a thin strap is as surely the product as a whole cell into its body.
  const deep = isInside ? depth[at] / clamp(thickness.data[cell], THINNEST, 1) : depth[at];
  const closed = ODDS.near * Math.tanh(deep) + (isInside ? ODDS.inwards : ODDS.outwards) * deep;
  const opened = (isInside ? OPEN_ODDS.inside : OPEN_ODDS.outside) * Math.tanh(deep);
  return clamp(closed, -ODDS.limit, ODDS.limit) * (1 - open) ** 2 + opened * open * (2 - open);
}

/** Decides the band along the outline, and goes on from it for as long as the colours disagree. */
export function unmixBand(sides: Sides, terrain: Terrain, { seen, openness }: Gaps) {
  const { width, height, depth, cellAt, furry } = terrain;
  const alpha = emptyPlane(terrain);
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
    if (depth[at] > 0) alpha.data[at] = 1;
    const inFringe = depth[at] > 0 && furry.data[cellAt[at]] * openness.data[cellAt[at]] > FRINGE;
    if (Math.abs(depth[at]) <= BAND || seen.data[at] || inFringe) enqueue(at);
  }

  for (let next = 0; next < count; next++) {
    const at = queue[next];
    const found = unmix(sides, at, outlineOdds(terrain, openness, at), furry.data[cellAt[at]]);
    const isSurprising = Math.abs(found.alpha - alpha.data[at]) > SURPRISE;
    alpha.data[at] = found.alpha;
    variances[at] = found.variance;
    if (!isSurprising) continue;

    const x = at % width;
    const y = (at - x) / width;
    const right = Math.min(x + NEIGHBOURHOOD, width - 1);
    const bottom = Math.min(y + NEIGHBOURHOOD, height - 1);
    for (let row = Math.max(y - NEIGHBOURHOOD, 0); row <= bottom; row++) {
      for (let column = Math.max(x - NEIGHBOURHOOD, 0); column <= right; column++) {
        enqueue(row * width + column);
      }
    }
  }
  return { alpha, variances, pixels: queue.slice(0, count).sort() };
}
