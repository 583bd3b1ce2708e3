import { emptyPlane, maskOf, planeOf, ramp, type Mask, type Plane } from '../../pixels/plane';
import { meanOver, paint, regionMask, regionsOf, type Region } from '../../pixels/regions';
import { boxBlur, resample } from '../../pixels/resample';
import { density, groundDensity } from './local-colours';
import { isMeshOf } from './mesh';
import { FRINGE_STANDING, type Terrain } from './terrain';
import type { Sides } from './unmix';
import { waveringHoles } from './wavering';

/** A colour that is rarer than this on the ground nearby is not the ground. */
const GROUND_DENSITY = 1e-6;
/** Every deep shadow is about this dark, so black on a black ground is no sign of a gap. */
const BLACK = 28;
/** Among leaves, a colour must also be this much as usual on the ground as inside the outline. */
const GROUND_ODDS = 0.35;
/** Real foliage needs this much less, or its many gaps would pass for one of its own colours. */
const GREEN_EASING = 0.6;
/** Mean steps in brightness from pixel to pixel: a plain surface, and twigs or hair. */
const BUSY = { from: 5, to: 8 };
/** Knobs make a rough outline too. Unless it is green, gaps are looked for only this many cells in. */
const SHALLOW = { from: 10, to: 6 };
/** Ground between strands is usual in a necklace, so a slender product needs less proof of it. */
const LOOP = { likeness: 0.3, minCells: 6, slenderCells: 16, slenderLikeness: 0.18 };
/** The white side of a box is somewhat like a white ground too, but the outliner is firm on it. */
const SURFACE = { likeness: 0.45, firmness: 0.5 };
/** A place where the outliner wavers is a loop if this share of it has the ground's colours. */
const WAVERING_LOOP_SHARE = 0.35;

export interface Gaps {
  /** Pixels inside the outline that look like the ground showing through. */
  seen: Mask;
  /** Those of them that lie in a loop. */
  inLoops: Mask;
  /** From 0 to 1, on the outliner's grid: how readily the ground may show. */
  openness: Plane;
  isMesh: boolean;
}

/** Whether the product's own colours surround a hole, as they do not a leg that matches the floor. */
function isEnclosed({ pixels }: Region, alike: Mask, depth: Plane): boolean {
  const sides = { product: 0, open: 0 };
  for (const at of pixels) {
    for (const next of [at - 1, at + 1, at - alike.width, at + alike.width]) {
      if (!alike.data[next]) sides.product++;
      else if (depth.data[next] <= 1) sides.open++;
    }
  }
  return sides.product > sides.open;
}

/**
 * Finds the ground that the outline has closed over. Colour alone would also take a white label
 * on a white ground, so it counts only among leaves or hair, in a mesh, or inside a loop.
 */
export function findGaps({ tones, product, ground }: Sides, terrain: Terrain): Gaps {
  const { width, height, cellAt, furry, leafy, greenery, standing, strands } = terrain;
  // Every other pixel of every other row is enough to tell what kind of place this is.
  const half = { width: Math.ceil(width / 2), height: Math.ceil(height / 2) };
  const pixelOf = (at: number) => 2 * (Math.floor(at / half.width) * width + (at % half.width));
  const depth = planeOf(half, (at) => terrain.depth[pixelOf(at)]);
  const wavering = waveringHoles(terrain.firmness, terrain.groundLikeness);
  const wavers = regionMask(furry, ...wavering).data;
  const asGround = (pixel: number) =>
    strands.data[cellAt[pixel]] || (tones.values[pixel * 3] < BLACK && !wavers[cellAt[pixel]])
      ? 0
      : groundDensity(ground.around(pixel), tones, pixel);
  const alike = maskOf(half, (at) => depth.data[at] > 0 && asGround(pixelOf(at)) > GROUND_DENSITY);

  const cellArea = (terrain.cell / 2) ** 2;
  const holes = regionsOf(alike).filter(({ pixels }) => pixels.length > cellArea);
  const firmness = resample(terrain.firmness, half);
  const isMesh = isMeshOf(holes, alike, depth, firmness);

  const groundLikeness = resample(terrain.groundLikeness, half);
  const isSlender = terrain.thickness.data.every((cells) => cells < LOOP.slenderCells);
  const minLikeness = isSlender ? LOOP.slenderLikeness : LOOP.likeness;
  const hasStrands = strands.data.includes(1);
  const loops = emptyPlane(furry);
  for (const hole of regionsOf(maskOf(half, (at) => alike.data[at] > 0 && depth.data[at] > 1))) {
    if (hole.pixels.length < (hasStrands ? 1 : LOOP.minCells) * cellArea) break;
    const likeness = meanOver(groundLikeness, hole);
    const isSurface =
      !isSlender && likeness < SURFACE.likeness && meanOver(firmness, hole) > SURFACE.firmness;
    if (likeness < minLikeness || isSurface) continue;
    if (!hasStrands && !isEnclosed(hole, alike, depth)) continue;
    paint(loops, { pixels: hole.pixels.map((at) => cellAt[pixelOf(at)]) }, 1);
  }
  const alikeCells = resample(alike, furry);
  for (const hole of wavering) {
    if (meanOver(alikeCells, hole) > WAVERING_LOOP_SHARE) paint(loops, hole, 1);
  }

  const busy = terrain.busy.data;
  const nearLoop = boxBlur(loops, 1).data.map((share) => Number(share > 1e-3));
  const cellDepth = resample(depth, furry).data;
  const openness = planeOf(furry, (at) => {
    if (isMesh || nearLoop[at]) return 1;
    const inFringe = standing.data[at] < FRINGE_STANDING ? furry.data[at] : 0;
    const inReach = Math.max(greenery.data[at], ramp(cellDepth[at], SHALLOW));
    return Math.max(inFringe, leafy.data[at] * ramp(busy[at], BUSY) * inReach);
  });
  const seen = maskOf(terrain, () => false);
  for (let at = 0; at < cellAt.length; at++) {
    if (openness.data[cellAt[at]] < 0.5 || terrain.depth[at] <= 0) continue;
    const usual = isMesh || nearLoop[cellAt[at]] ? 0 : density(product.around(at), tones, at);
    const odds = GROUND_ODDS * (1 - GREEN_EASING * greenery.data[cellAt[at]]);
    seen.data[at] = Number(asGround(at) > Math.max(GROUND_DENSITY, odds * usual));
  }
  const inLoops = maskOf(seen, (at) => seen.data[at] > 0 && loops.data[cellAt[at]] > 0);
  return { seen, openness, inLoops, isMesh };
}
