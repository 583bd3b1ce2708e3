import { applyToPoint, compose, rotate, scale, translate } from 'transformation-matrix';
import type { Matrix } from 'transformation-matrix';

import { clamp, mix, type Point, type Size } from '#contract';

import type { Box } from '../pixels/plane';

export const between = (a: Point, b: Point, share = 0.5): Point => ({
  x: mix(a.x, b.x, share),
  y: mix(a.y, b.y, share),
});

export const distance = (a: Point, b: Point) => Math.hypot(b.x - a.x, b.y - a.y);

/** Radians, clockwise from pointing right. */
export const bearing = (from: Point, to: Point) => Math.atan2(to.y - from.y, to.x - from.x);

/** Rises smoothly from 0 at `start` to 1 at `end`, in either direction. */
export function smoothstep(start: number, end: number, value: number): number {
  const t = clamp((value - start) / (end - start));
  return t * t * (3 - 2 * t);
}

/** Puts `from` on `to`, scaled and turned about that point. */
export function pin(from: Point, to: Point, size = 1, radians = 0): Matrix {
  return compose(translate(to.x, to.y), rotate(radians), scale(size), translate(-from.x, -from.y));
}

export const scaleOf = ({ a, b }: Matrix) => Math.hypot(a, b);

export function boxAround(points: Point[]): Box {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  return { left, top, width: Math.max(...xs) - left, height: Math.max(...ys) - top };
}

/** The box that holds a picture after each of `matrices`. */
export function extentOf({ width, height }: Size, ...matrices: Matrix[]): Box {
  const corners = [0, width].flatMap((x) => [0, height].map((y) => ({ x, y })));
  return boxAround(matrices.flatMap((matrix) => corners.map((at) => applyToPoint(matrix, at))));
}
