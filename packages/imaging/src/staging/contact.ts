import { clamp } from '#contract';

import { emptyPlane, type Plane } from '../pixels/plane';
import { resample } from '../pixels/resample';
import type { Footing } from './footing';
import { softenBand } from './soften';

/** Lengths here are shares of `size`, the product's longer side in cells. */
const FOOT_HEIGHT = 0.05;
/** Little light gets into a low gap, such as the one under the arch of a shoe. */
const GAP_SHADE = 0.45;
const TOUCHING = 0.3;
/** The depth is a share of the distance between the legs. */
const UNDER_LEGS = { depth: 0.7, shade: 0.5 };

/** The dark line where a standing product meets the ground, from 0 (none) to 1. */
export function standingContact(
  cover: Plane,
  footing: Footing,
  size: number,
  pitch: number,
): Plane {
  const { underside, ground, touch } = footing;
  const foot = emptyPlane(cover);
  const height = FOOT_HEIGHT * size;
  // The steeper the view, the more of the ground under the product's edge shows.
  const steep = Math.sin(pitch);
  const { first, last } = outermostFeet(touch);
  for (let x = 0; x < cover.width; x++) {
    // Past the feet there may be only a spout or a handle, which hides little of the sky.
    const tallestGap = height * (x > first && x < last ? 1 + 7 * steep ** 2 : 1);
    const gapShade = GAP_SHADE * clamp(1 - (ground[x] - underside[x]) / tallestGap) ** 2;
    // Whatever reaches below the ground line trails on the ground in front.
    for (let y = Math.max(0, Math.floor(ground[x] - height - tallestGap)); y < cover.height; y++) {
      const at = y * cover.width + x;
      const resting = touch[x] * Math.sqrt(clamp(1 - (underside[x] - y) / height));
      const inGap = y >= underside[x] - 1 ? clamp(ground[x] - y) * gapShade : 0;
      foot.data[at] = Math.max(inGap, cover.data[at] * (y > ground[x] ? 1 : resting));
    }
  }
  const tight = smudge(foot, (0.002 + 0.004 * steep) * size, 0, (0.001 + 0.007 * steep) * size);
  const wide = smudge(foot, (0.006 + 0.02 * steep) * size, 0, (0.002 + 0.02 * steep) * size);
  const broad = smudge(foot, 0.07 * steep * size, 0.03 * steep * size, 0.02 * steep * size);
  const pool = shadeBetweenLegs(cover, footing, pitch);
  for (let at = 0; at < foot.data.length; at++) {
    const around = 1.1 * wide.data[at] + 1.6 * steep * broad.data[at];
    const density = 2.4 * tight.data[at] + around + (pool?.data[at] ?? 0);
    foot.data[at] = density > 0 ? 1 - Math.exp(-density) : 0;
  }
  return foot;
}

/**
 * A product that lies flat touches all over: a thin dark rim inside a fainter one that is as wide
 * as the product is thick. Both lean away from the light, or they would look like a glow.
 */
export function lyingContact(cover: Plane, size: number, thickness: number) {
  const contact = smudge(cover, 0.003 * size, 0.0015 * size, 0.0025 * size);
  const spread = (0.004 + 0.17 * thickness) * size;
  const ambient = smudge(cover, spread, 0.55 * spread, 0.7 * spread);
  for (let at = 0; at < cover.data.length; at++) {
    contact.data[at] *= 0.6;
    ambient.data[at] *= 0.8;
  }
  return { contact, ambient };
}

/** The shade on the ground under a seat or a table top, which reaches back from its front legs. */
function shadeBetweenLegs(
  cover: Plane,
  { underside, ground, touch }: Footing,
  pitch: number,
): Plane | null {
  const { first, last } = outermostFeet(touch);
  const span = last - first;
  const isBridged = (x: number) => underside[x] > 0 && touch[x] < TOUCHING;
  const bridged = touch.filter((_, x) => x > first && x < last && isBridged(x)).length;
  if (bridged <= span / 2) return null;

  const pool = emptyPlane(cover);
  const reach = UNDER_LEGS.depth * span * Math.sin(pitch);
  for (let x = first; x <= last; x++) {
    if (underside[x] === 0) continue;
    const shade = UNDER_LEGS.shade * clamp(1 - (ground[x] - underside[x]) / (2 * span));
    const front = Math.min(cover.height, ground[x]);
    for (let y = Math.max(0, Math.round(front - reach)); y < front; y++) {
      pool.data[y * cover.width + x] = shade;
    }
  }
  return softenBand(pool, 0.22 * reach);
}

function outermostFeet(touch: Float32Array) {
  const touches = (share: number) => share > TOUCHING;
  return { first: touch.findIndex(touches), last: touch.findLastIndex(touches) };
}

function smudge(plane: Plane, sigma: number, right: number, down: number): Plane {
  const { width, height } = plane;
  return resample(softenBand(plane, sigma), plane, { left: -right, top: -down, width, height });
}
