import { clamp, type CutoutEdit, type Point } from '#contract';

export type Stroke = Extract<CutoutEdit, { type: 'brush' }>;

const MAX_POINTS = 500;
const SMALLEST_RADIUS = 0.0005;
const LARGEST_RADIUS = 0.2;

export function isOnPhoto({ x, y }: Point): boolean {
  return x >= 0 && x <= 1 && y >= 0 && y <= 1;
}

function ontoPhoto({ x, y }: Point): Point {
  const tidy = (fraction: number) => Number(clamp(fraction, 0, 1).toFixed(4));
  return { x: tidy(x), y: tidy(y) };
}

export function beginStroke(at: Point, keep: boolean, radius: number): Stroke {
  const held = clamp(radius, SMALLEST_RADIUS, LARGEST_RADIUS);
  return { type: 'brush', keep, radius: held, path: [ontoPhoto(at)] };
}

/** Points too close to matter are skipped, and a very long stroke is thinned to what the server takes. */
export function extendStroke(stroke: Stroke, to: Point): Stroke {
  const next = ontoPhoto(to);
  const last = stroke.path[stroke.path.length - 1];
  if (Math.hypot(next.x - last.x, next.y - last.y) < stroke.radius / 3) return stroke;
  const full = stroke.path.length >= MAX_POINTS;
  const path = full ? stroke.path.filter((_, index) => index % 2 === 0) : stroke.path;
  return { ...stroke, path: [...path, next] };
}
