import { clamp, type Stance } from '#contract';

import { boundsOf, emptyPlane, type Box, type Plane } from '../pixels/plane';
import { ambientShadow } from './ambient-shadow';
import { lyingBody, lyingThickness, standingBody } from './body';
import { along, type GridView } from './camera';
import { castShadow, type Sunlight } from './cast-shadow';
import { lyingContact, standingContact } from './contact';
import { findFooting, SOLID, type Footing } from './footing';
import { gainsOf, type Fill } from './gain';
import { mirror } from './reflection';
import type { Miniature } from './sprite';

/** The empty set on the shadow grid. */
export interface Surroundings extends Sunlight, Fill {
  view: GridView;
  depth: Plane;
  roughness: number;
}

/** What the product does to the set: each sRGB value becomes `value * gain + glow`. */
export interface Shading {
  gain: Plane[];
  glow: Plane[] | null;
  /** The product's distance from the camera. */
  depth: number;
}

/** Heights between which a product can be said to stand: a plinth's top, or the floor round it. */
const STANDING_HEIGHTS = { low: -0.08, high: 0.03 };
/** A place this far above or below the product's foot is on another surface. */
const SAME_SURFACE = { uneven: 0.014, polished: 0.004 };
const DEEPEST_BASE = 0.25;

export function shadeSet(product: Miniature, set: Surroundings, pose: Stance): Shading | null {
  const bounds = boundsOf(product.cover, SOLID);
  if (!bounds) return null;
  return pose.angle === 'flatLay'
    ? shadeLying(product, bounds, set, pose)
    : shadeStanding(product, bounds, set);
}

function shadeLying({ cover }: Miniature, bounds: Box, set: Surroundings, pose: Stance): Shading {
  const body = lyingBody(cover, bounds, set.view, pose);
  const shadows = {
    ...lyingContact(cover, Math.max(bounds.width, bounds.height), lyingThickness(pose)),
    cast: castShadow(body, set.view, set.depth, set),
  };
  return { gain: gainsOf(shadows, set), glow: null, depth: body.depth };
}

function shadeStanding(product: Miniature, bounds: Box, set: Surroundings): Shading {
  const { view, depth, roughness } = set;
  const { pitch } = view;
  const size = Math.max(bounds.width, bounds.height);
  const footing = findFooting(product.cover, bounds, pitch);
  const { foot, supported } = findSupport(footing, set);
  const body = standingBody(product.cover, bounds, view, footing, foot);

  const contact = supported
    ? standingContact(product.cover, footing, size, pitch)
    : emptyPlane(depth);
  const reflection = supported ? mirror(product, footing, { size, pitch, roughness }) : null;
  keepToSurface([contact], set, foot[2], SAME_SURFACE.uneven);
  if (reflection) {
    keepToSurface([reflection.cover, ...reflection.colours], set, foot[2], SAME_SURFACE.polished);
  }
  const shadows = {
    cast: castShadow(body, view, depth, set),
    ambient: ambientShadow(body, view, depth),
    contact,
    mirrored: reflection?.cover,
  };
  return { gain: gainsOf(shadows, set), glow: reflection?.colours ?? null, depth: body.depth };
}

/** A product that the seller has lifted off the surface hangs over the middle of the set. */
function findSupport({ line, ground }: Footing, { view, depth }: Surroundings) {
  const front = Math.min(Math.floor(Math.max(...ground)), depth.height - 1);
  const under = depth.data[front * depth.width + Math.round(line.column)];
  const [, , height] = view.point(line.column, front + 0.5, under);
  if (height > STANDING_HEIGHTS.low && height < STANDING_HEIGHTS.high) {
    const far = Math.min(view.groundDepth(line.row, height), under + DEEPEST_BASE);
    return { foot: view.point(line.column, line.row, far), supported: true };
  }
  const ray = view.ray(line.column, line.row);
  const [x, y, z] = along(view.position, ray, -view.position[1] / ray[1]);
  return { foot: [x, y, Math.min(z, 0)] as const, supported: false };
}

function keepToSurface(
  planes: Plane[],
  { view, depth }: Surroundings,
  height: number,
  slack: number,
) {
  for (let y = 0, at = 0; y < depth.height; y++) {
    const fall = view.ray(0, y + 0.5)[2];
    for (let x = 0; x < depth.width; x++, at++) {
      const off = Math.abs(view.position[2] + fall * depth.data[at] - height);
      if (off < slack / 2) continue;
      const kept = clamp(2 - (2 * off) / slack);
      for (let plane = 0; plane < planes.length; plane++) planes[plane].data[at] *= kept;
    }
  }
}
