import { emptyPlane, type Plane } from '../pixels/plane';
import type { Raster } from '../types';
import type { Rgb } from './colour';

/** How much of each kind of light the product keeps from each cell, from 0 to 1. */
export interface Shadows {
  cast: Plane;
  ambient: Plane;
  contact: Plane;
  /** The cover of the product's reflection. */
  mirrored?: Plane;
}

export interface Fill {
  /** The share of the light that is left where the sun is blocked, out of 255. */
  shade: Raster;
  /** Light gets into a deep shadow by bouncing off the surface, so it takes this colour. */
  surface: Rgb;
  /** A loss of light up to this share does not show, as on an overexposed white floor. */
  burnOut: number;
}

/** Light that bounces between the set and the product fills every shadow a little. */
const SUN_BLOCKED = 0.93;
const SKY_BLOCKED = 0.9;
const BOUNCE_BLOCKED = 0.35;
const COLOUR_BLEED = { rate: 1.6, most: 0.45 };
const STEPS = 2048;

/** What to multiply each sRGB channel by. Only the sun's share is cast, so shadows never double. */
export function gainsOf({ cast, ambient, contact, mirrored }: Shadows, fill: Fill): Plane[] {
  const shade = fill.shade.data;
  return fill.surface.map((part, channel) => {
    const absorbed = 1 - part / Math.max(...fill.surface, 1);
    const power = (1 + Math.min(COLOUR_BLEED.most, COLOUR_BLEED.rate * absorbed)) / 2.2;
    const encoded = Float32Array.from(
      { length: STEPS + 1 },
      (_, step) => Math.min(1, step / STEPS / (1 - fill.burnOut)) ** power,
    );
    const gain = emptyPlane(cast);
    for (let at = 0; at < gain.data.length; at++) {
      const sky = shade[at * 3 + channel] / 255;
      const hidden = ambient.data[at];
      const sun = (1 - sky) * (1 - SUN_BLOCKED * cast.data[at]) * (1 - BOUNCE_BLOCKED * hidden);
      const light = (sky * (1 - SKY_BLOCKED * hidden) + sun) * (1 - contact.data[at]);
      gain.data[at] = encoded[(light * STEPS + 0.5) | 0] * (mirrored ? 1 - mirrored.data[at] : 1);
    }
    return gain;
  });
}
