import { clamp } from '#contract';

import { emptyPlane, type Plane } from '../pixels/plane';
import type { Footing } from './footing';
import { softenBand } from './soften';
import type { Miniature } from './sprite';

/** A surface this rough mirrors nothing. */
const MATT = 0.55;
/** The underside of a product gets less light than the side that the photo shows. */
const UNDERSIDE_LIGHT = 0.82;

/** The product mirrored in the surface, or null if the surface is too dull to show it. */
export function mirror(
  product: Miniature,
  { ground }: Footing,
  { size, pitch, roughness }: { size: number; pitch: number; roughness: number },
): Miniature | null {
  const fresnel = 0.06 + 0.94 * (1 - Math.sin(pitch)) ** 5;
  const strength = fresnel * clamp(1 - roughness / MATT);
  if (strength < 0.02) return null;
  const fade = size * 0.62 * (MATT - roughness);
  const { width, height } = product.cover;

  const flip = ({ data }: Plane, gain: number) => {
    const flipped = emptyPlane(product.cover);
    for (let y = Math.max(0, Math.floor(Math.max(...ground) - size / 2)); y < height; y++) {
      for (let x = 0; x < width; x++) {
        const below = y + 0.5 - ground[x];
        const source = ground[x] - Math.abs(below) - 0.5;
        if (below < -2 || source < 0) continue;
        const at = Math.floor(source) * width + x;
        const value = data[at] + ((data[at + width] ?? 0) - data[at]) * (source % 1);
        if (value > 0) flipped.data[y * width + x] = value * gain * Math.exp(-below / fade);
      }
    }
    return softenBand(flipped, size * (0.002 + 0.03 * roughness));
  };
  return {
    cover: flip(product.cover, strength),
    colours: product.colours.map((colour) => flip(colour, strength * UNDERSIDE_LIGHT)),
  };
}
