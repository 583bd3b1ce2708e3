import { clamp, emptyPlane, type Plane } from '../pixels/plane';
import { resample } from '../pixels/resample';
import type { Footing } from './footing';
import { softenBand } from './soften';

/** Lengths here are shares of `size`, the product's longer side in cells. */
const FOOT_HEIGHT = 0.05;
/** Little light gets into a low gap, such as the one under the arch of a shoe. */
const GAP_SHADE = 0.45;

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
  for (let x = 0; x < cover.width; x++) {
    const gapShade = GAP_SHADE * clamp(1 - (ground[x] - underside[x]) / height) ** 2;
    // Whatever reaches below the ground line trails on the ground in front.
    for (let y = Math.max(0, Math.floor(ground[x] - 2 * height)); y < cover.height; y++) {
      const at = y * cover.width + x;
      const resting = touch[x] * Math.sqrt(clamp(1 - (underside[x] - y) / height));
      const inGap = y >= underside[x] - 1 ? clamp(ground[x] - y) * gapShade : 0;
      foot.data[at] = Math.max(inGap, cover.data[at] * (y > ground[x] ? 1 : resting));
    }
  }
  // The steeper the view, the more of the ground under the product's edge shows.
  const steep = Math.sin(pitch);
  const tight = smudge(foot, (0.002 + 0.004 * steep) * size, 0, (0.001 + 0.007 * steep) * size);
  const wide = smudge(foot, (0.006 + 0.02 * steep) * size, 0, (0.002 + 0.02 * steep) * size);
  for (let at = 0; at < foot.data.length; at++) {
    const density = 2.4 * tight.data[at] + 1.1 * wide.data[at];
    foot.data[at] = density > 0 ? 1 - Math.exp(-density) : 0;
  }
  return foot;
}

/** A product that lies flat touches all over: a thin dark rim inside a wider, fainter one. */
export function lyingContact(cover: Plane, size: number): { contact: Plane; ambient: Plane } {
  const contact = smudge(cover, 0.0035 * size, 0.001 * size, 0.002 * size);
  const ambient = smudge(cover, 0.018 * size, 0.002 * size, 0.004 * size);
  for (let at = 0; at < cover.data.length; at++) {
    contact.data[at] *= 0.55;
    ambient.data[at] *= 0.6;
  }
  return { contact, ambient };
}

function smudge(plane: Plane, sigma: number, right: number, down: number): Plane {
  const { width, height } = plane;
  return resample(softenBand(plane, sigma), plane, { left: -right, top: -down, width, height });
}
