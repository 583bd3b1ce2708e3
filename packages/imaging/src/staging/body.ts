import { clamp, type Stance } from '#contract';

import { emptyPlane, type Box, type Plane } from '../pixels/plane';
import { along, dot, unit, type GridView, type Vector } from './camera';
import { SOLID, type Footing } from './footing';

/** A guess at the product's volume: for each cell it covers, where that ray enters and leaves. */
export interface Body {
  bounds: Box;
  /** Depths in metres; 0 in a cell that it does not cover. */
  front: Plane;
  back: Plane;
  /** The depth of its middle. */
  depth: number;
}

/** Few products are as deep as they are wide. */
const ROUNDNESS = 0.75;
const MAX_HALF_DEPTH = 0.1;
/** Seen from above, part of what looks like height is length, so the body leans back. */
const LEAN_PER_PITCH = 1.1;
/** How high a thing laid down rises, as a share of its length. Large thin ones are mostly cloth. */
export function lyingThickness({ sizeCm, thin }: Stance): number {
  return thin ? clamp(1.9 / sizeCm, 0.03, 0.07) : clamp(5 / sizeCm, 0.03, 0.2);
}
/** A sun that is not overhead shows how thick a thing is only by how steeply its rim rises. */
const RIM_STEEPNESS = 2.6;

/**
 * Half the thickness, in cells, of the outline blown up like a balloon: a strip becomes a cylinder.
 * Columns that `touch` the ground stay full down to it.
 */
function inflate(cover: Plane, bounds: Box, touch?: Float32Array): Plane {
  const { data, width } = cover;
  const softness = emptyPlane(cover);
  const addRuns = (start: number, step: number, count: number, endsOnGround: boolean) => {
    let grounded = endsOnGround;
    for (let end = count; end > 0; end--) {
      let first = end;
      while (first > 0 && data[start + (first - 1) * step] > SOLID) first--;
      if (first === end) continue;
      const span = (end - first) * (grounded ? 2 : 1);
      for (let at = first; at < end; at++) {
        const inside = at - first + 0.5;
        softness.data[start + at * step] += 1 / (inside * (span - inside));
      }
      [end, grounded] = [first + 1, false];
    }
  };
  const corner = bounds.top * width + bounds.left;
  for (let y = 0; y < bounds.height; y++) addRuns(corner + y * width, 1, bounds.width, false);
  for (let x = 0; x < bounds.width; x++) {
    addRuns(corner + x, width, bounds.height, (touch?.[bounds.left + x] ?? 0) > 0.5);
  }
  for (let at = 0; at < data.length; at++) {
    if (softness.data[at] > 0) softness.data[at] = 1 / Math.sqrt(softness.data[at]);
  }
  return softness;
}

export function lyingBody(cover: Plane, bounds: Box, view: GridView, stance: Stance): Body {
  const depth = view.groundDepth(0);
  const cell = view.cellAngle * depth;
  const thickest = lyingThickness(stance) * Math.max(bounds.width, bounds.height);
  const [front, back] = [inflate(cover, bounds), emptyPlane(cover)];
  for (let at = 0; at < front.data.length; at++) {
    if (front.data[at] === 0) continue;
    front.data[at] =
      depth - cell * thickest * Math.tanh((RIM_STEEPNESS * front.data[at]) / thickest);
    back.data[at] = depth;
  }
  return { bounds, front, back, depth };
}

/** `foot` is the point of the set where the middle of the footing is. */
export function standingBody(
  cover: Plane,
  bounds: Box,
  view: GridView,
  { touch, line, underside }: Footing,
  foot: Vector,
): Body {
  const half = inflate(cover, bounds, touch);
  const lean = LEAN_PER_PITCH * Math.max(0, view.pitch - 0.2);
  const turn = clamp(line.slope / Math.sin(view.pitch), -1.2, 1.2);
  const facing = unit([turn, 1, -Math.tan(lean)]);
  const toFoot = dot(along(foot, view.position, -1), facing);
  const footDepth = toFoot / dot(view.ray(line.column, line.row), facing);
  const cell = view.cellAngle * footDepth;
  const halfDepth = (cells: number) => Math.min(MAX_HALF_DEPTH, ROUNDNESS * cells * cell);

  let [weight, atFoot] = [0, 0];
  for (let x = 0; x < touch.length; x++) {
    const row = Math.max(0, Math.floor(underside[x] - 0.03 * bounds.height - 1));
    weight += touch[x];
    atFoot += touch[x] * half.data[row * half.width + x];
  }
  const toMiddle = toFoot + halfDepth(atFoot / weight);

  const [front, back] = [emptyPlane(cover), emptyPlane(cover)];
  for (let y = bounds.top; y < bounds.top + bounds.height; y++) {
    const ground = view.groundDepth(y + 0.5, foot[2]);
    const rowSlant = dot(view.ray(0.5, y + 0.5), facing);
    for (let x = bounds.left, at = y * half.width + x; x < bounds.left + bounds.width; x++, at++) {
      if (half.data[at] === 0) continue;
      const depth = toMiddle / (rowSlant + x * view.cellAngle * facing[0]);
      const reach = halfDepth(half.data[at]);
      back.data[at] = Math.min(depth + reach, ground);
      front.data[at] = Math.min(depth - reach, back.data[at]);
    }
  }
  return { bounds, front, back, depth: footDepth };
}
