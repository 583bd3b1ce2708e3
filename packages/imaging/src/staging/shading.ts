import { boundsOf, clamp, emptyPlane, type Box, type Plane } from '../pixels/plane';
import type { Raster } from '../types';
import { ambientShadow } from './ambient-shadow';
import { lyingBody, standingBody } from './body';
import { along, type GridView } from './camera';
import { castShadow, type Sunlight } from './cast-shadow';
import { lyingContact, standingContact } from './contact';
import { findFooting, SOLID, type Footing } from './footing';
import { mirror } from './reflection';
import type { Miniature } from './sprite';

/** The empty set on the shadow grid. */
export interface Surroundings extends Sunlight {
  view: GridView;
  depth: Plane;
  /** The share of the light that is left in shadow, out of 255. */
  shade: Raster;
  roughness: number;
}

/** What the product does to the set: each sRGB value becomes `value * gain + glow`. */
export interface Shading {
  gain: Plane[];
  glow: Plane[] | null;
  /** The product's distance from the camera. */
  depth: number;
}

interface Shadows {
  cast: Plane;
  ambient: Plane;
  contact: Plane;
  reflection: Miniature | null;
  depth: number;
}

/** Heights between which a product can be said to stand: a plinth's top, or the floor round it. */
const STANDING_HEIGHTS = { low: -0.08, high: 0.03 };
/** A place this far above or below the product's foot is on another surface. */
const SAME_SURFACE = 0.014;
/** Light that bounces between the set and the product fills every shadow a little. */
const SUN_BLOCKED = 0.93;
const SKY_BLOCKED = 0.9;
const BOUNCE_BLOCKED = 0.35;

export function shadeSet(
  product: Miniature,
  set: Surroundings,
  pose: { lying: boolean; sizeCm: number },
): Shading | null {
  const bounds = boundsOf(product.cover, SOLID);
  if (!bounds) return null;
  const shadows = pose.lying
    ? lyingShadows(product, bounds, set, pose.sizeCm)
    : standingShadows(product, bounds, set);
  const gain = [0, 1, 2].map((channel) => gainOf(shadows, set.shade, channel));
  return { gain, glow: shadows.reflection?.colours ?? null, depth: shadows.depth };
}

function lyingShadows({ cover }: Miniature, bounds: Box, set: Surroundings, sizeCm: number) {
  const body = lyingBody(cover, bounds, set.view, sizeCm);
  return {
    ...lyingContact(cover, Math.max(bounds.width, bounds.height)),
    cast: castShadow(body, set.view, set.depth, set),
    reflection: null,
    depth: body.depth,
  };
}

function standingShadows(product: Miniature, bounds: Box, set: Surroundings): Shadows {
  const { view, depth, roughness } = set;
  const size = Math.max(bounds.width, bounds.height);
  const footing = findFooting(product.cover, bounds, view.pitch);
  const { foot, supported } = findSupport(footing, set);
  const body = standingBody(product.cover, bounds, view, footing, foot);

  const contact = supported
    ? standingContact(product.cover, footing, size, view.pitch)
    : emptyPlane(depth);
  const reflection = supported
    ? mirror(product, footing, { size, pitch: view.pitch, roughness })
    : null;
  const onSurface = reflection ? [contact, reflection.cover, ...reflection.colours] : [contact];
  keepToSurface(onSurface, set, foot[2]);
  return {
    cast: castShadow(body, view, depth, set),
    ambient: ambientShadow(body, view, depth),
    contact,
    reflection,
    depth: body.depth,
  };
}

/** A product that the seller has lifted off the surface hangs over the middle of the set. */
function findSupport({ line }: Footing, { view, depth }: Surroundings) {
  const row = Math.min(Math.floor(line.row), depth.height - 1);
  const under = depth.data[row * depth.width + Math.round(line.column)];
  const point = view.point(line.column, row + 0.5, under);
  if (point[2] > STANDING_HEIGHTS.low && point[2] < STANDING_HEIGHTS.high) {
    return { foot: point, supported: true };
  }
  const ray = view.ray(line.column, line.row);
  const [x, y, z] = along(view.position, ray, -view.position[1] / ray[1]);
  return { foot: [x, y, Math.min(z, 0)] as const, supported: false };
}

function keepToSurface(planes: Plane[], { view, depth }: Surroundings, height: number) {
  for (let y = 0, at = 0; y < depth.height; y++) {
    const fall = view.ray(0, y + 0.5)[2];
    for (let x = 0; x < depth.width; x++, at++) {
      const off = Math.abs(view.position[2] + fall * depth.data[at] - height);
      if (off < SAME_SURFACE / 2) continue;
      for (const { data } of planes) data[at] *= clamp(2 - (2 * off) / SAME_SURFACE);
    }
  }
}

/** Only the sun's share of the light can be cast in shadow, so shadows never double. */
function gainOf({ cast, ambient, contact, reflection }: Shadows, shade: Raster, channel: number) {
  const gain = emptyPlane(cast);
  for (let at = 0; at < gain.data.length; at++) {
    const sky = shade.data[at * 3 + channel] / 255;
    const fromSky = sky * (1 - SKY_BLOCKED * ambient.data[at]);
    const fromSun =
      (1 - sky) * (1 - SUN_BLOCKED * cast.data[at]) * (1 - BOUNCE_BLOCKED * ambient.data[at]);
    const light = (fromSky + fromSun) * (1 - contact.data[at]);
    gain.data[at] = encodedGain(light) * (1 - (reflection?.cover.data[at] ?? 0));
  }
  return gain;
}

const GAIN_STEPS = 2048;
const encodedGains = Float32Array.from(
  { length: GAIN_STEPS + 1 },
  (_, step) => (step / GAIN_STEPS) ** (1 / 2.2),
);

/** Scaling light by a factor scales its sRGB value by this. */
function encodedGain(light: number): number {
  return encodedGains[Math.round(clamp(light) * GAIN_STEPS)];
}
