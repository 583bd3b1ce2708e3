import { clamp } from '#contract';

import { emptyPlane, type Plane } from '../pixels/plane';
import { boxBlur } from '../pixels/resample';
import type { Body } from './body';
import { cross, dot, unit, type GridView, type Vector } from './camera';
import { smoothAlongEdges } from './depth-edges';
import { soften } from './soften';

export interface Sunlight {
  sun: Vector;
  sunWidth: number;
}

/** The product as the sun sees it takes this many texels, and a margin for blur. */
const MAP_CORE = 150;
const MAP_MARGIN = 36;
const MAP_SIDE = MAP_CORE + 2 * MAP_MARGIN;
/** Each level is twice as blurred as the one before. */
const BLUR_LEVELS = 5;
/** The body is only a guess, so even a pin-sharp sun throws a shadow that softens this fast. */
const LEAST_SPREAD = 0.03;
const THIN = 0.008;

/** How much of the sun the product hides from each cell of the set, from 0 to 1. */
export function castShadow(body: Body, view: GridView, depth: Plane, light: Sunlight): Plane {
  const map = drawSunMap(body, view, light.sun);
  const levels = Array.from(
    { length: BLUR_LEVELS },
    (_, level) => soften(map.cover, 2 ** level).data,
  );
  const spread = Math.max(LEAST_SPREAD, light.sunWidth / 3) / map.texel;
  const shadow = emptyPlane(depth);
  const { across, up, towards } = map;

  for (let y = 0, at = 0; y < depth.height; y++) {
    const ray = view.ray(0.5, y + 0.5);
    const [rowAcross, rowUp, rowTowards] = [across, up, towards].map(({ axis }) => dot(ray, axis));
    for (let x = 0; x < depth.width; x++, at++) {
      const far = depth.data[at];
      const right = x * view.cellAngle;
      const u = across.start + far * (rowAcross + right * across.axis[0]);
      const v = up.start + far * (rowUp + right * up.axis[0]);
      if (!(u >= 0 && v >= 0 && u < MAP_SIDE - 1 && v < MAP_SIDE - 1)) continue;
      const height = towards.start + far * (rowTowards + right * towards.axis[0]);
      const gap = sample(map.height, u, v) - height;
      const level = clamp(Math.log2(1 + Math.max(gap, 0) * spread), 0, BLUR_LEVELS - 1.001);
      const sharper = sample(levels[Math.floor(level)], u, v);
      const softer = sample(levels[Math.floor(level) + 1], u, v);
      // Whatever stands between the sun and the product keeps its light.
      shadow.data[at] =
        clamp(sharper + (softer - sharper) * (level - Math.floor(level))) * clamp(3 + gap / 0.05);
    }
  }
  smoothAlongEdges(shadow, depth);
  return boxBlur(shadow, 1);
}

function sample(map: Float32Array, u: number, v: number): number {
  const at = Math.floor(v) * MAP_SIDE + Math.floor(u);
  const right = u - Math.floor(u);
  const upper = map[at] + (map[at + 1] - map[at]) * right;
  const lower = map[at + MAP_SIDE] + (map[at + MAP_SIDE + 1] - map[at + MAP_SIDE]) * right;
  return upper + (lower - upper) * (v - Math.floor(v));
}

/** One of the sun's coordinates: `start` at the camera, growing by `axis` along a ray. */
interface Measure {
  start: number;
  axis: Vector;
}

function drawSunMap(body: Body, view: GridView, sun: Vector) {
  const sideways = unit(cross(sun, [0, 1, 0.01]));
  const axes = [sideways, cross(sun, sideways)];
  const spans = axes.map((axis) => spanOf(body, view, axis));
  const widest = Math.max(...spans.map(({ low, high }) => high - low));
  // Texels finer than the rays are apart would leave holes in the shadow.
  const texel = Math.max(widest / MAP_CORE, 2 * view.cellAngle * body.depth);
  const [across, up] = axes.map(([x, y, z], index): Measure => ({
    start: MAP_MARGIN - spans[index].low / texel,
    axis: [x / texel, y / texel, z / texel],
  }));
  const size = { width: MAP_SIDE, height: MAP_SIDE };
  const [hits, lowest] = [emptyPlane(size), emptyPlane(size)];

  forEachRay(body, view, (ray, front, back) => {
    const alongU = dot(ray, across.axis);
    const alongV = dot(ray, up.axis);
    const alongSun = dot(ray, sun);
    const steps = Math.ceil((back - front) / texel / 1.5) + 1;
    for (let step = 0; step <= steps; step++) {
      const far = front + ((back - front) * step) / steps;
      const at =
        Math.round(up.start + far * alongV) * MAP_SIDE + Math.round(across.start + far * alongU);
      if (hits.data[at] === 0 || far * alongSun < lowest.data[at]) lowest.data[at] = far * alongSun;
      hits.data[at] = 1;
    }
  });

  const towards: Measure = { start: 0, axis: sun };
  return { across, up, towards, texel, cover: closeGaps(hits), height: spreadOut(lowest, hits) };
}

/** Steps along a ray can skip a texel. */
function closeGaps(hits: Plane): Plane {
  const cover = boxBlur(hits, 1);
  for (let at = 0; at < cover.data.length; at++) cover.data[at] = Math.min(1, 1.3 * cover.data[at]);
  return cover;
}

/** Carries heights out past the outline, where the penumbra needs them. */
function spreadOut(lowest: Plane, hits: Plane): Float32Array {
  const [near, nearHits] = [boxBlur(lowest, 3).data, boxBlur(hits, 3).data];
  const [far, farHits] = [boxBlur(lowest, MAP_MARGIN).data, boxBlur(hits, MAP_MARGIN).data];
  return near.map((sum, at) => (sum + 0.02 * far[at]) / (nearHits[at] + 0.02 * farHits[at] + 1e-9));
}

function spanOf(body: Body, view: GridView, axis: Vector) {
  let [low, high] = [Infinity, -Infinity];
  forEachRay(body, view, (ray, front, back) => {
    const rate = dot(ray, axis);
    low = Math.min(low, front * rate, back * rate);
    high = Math.max(high, front * rate, back * rate);
  });
  return { low, high };
}

function forEachRay(
  { bounds, front, back }: Body,
  view: GridView,
  visit: (ray: Vector, front: number, back: number) => void,
) {
  for (let y = bounds.top; y < bounds.top + bounds.height; y++) {
    for (let x = bounds.left, at = y * front.width + x; x < bounds.left + bounds.width; x++, at++) {
      const thickness = back.data[at] - front.data[at];
      // One ray in four is enough inside the body, but would make a chain's shadow dotted.
      if (front.data[at] === 0 || ((x | y) & 1 && thickness > THIN)) continue;
      visit(view.ray(x + 0.5, y + 0.5), front.data[at], back.data[at]);
    }
  }
}
