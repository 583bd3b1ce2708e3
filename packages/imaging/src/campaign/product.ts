import sharp from 'sharp';

import { clamp, type Point, type Stance } from '#contract';

import { fitWithin, maskOf, type Mask } from '../pixels/plane';
import { openRaster, readRaster } from '../pixels/raster';
import type { Cutout, Raster } from '../types';

const OUTLINE_SIDE = 240;
const OPAQUE = 96;

/** The first opaque pixel of a row or column, and one past its last. */
export interface Span {
  start: number;
  end: number;
}

/** A cut-out made ready for fitting. Measurements are in pixels of the small `outline`. */
export interface Product {
  picture: Raster;
  small: Raster;
  outline: Mask;
  rows: (Span | undefined)[];
  columns: (Span | undefined)[];
  centre: Point;
  /** The share of its box that it covers. */
  fill: number;
  /** The longest side, in life. */
  metres: number;
}

function spanOf(length: number, isSet: (at: number) => boolean): Span | undefined {
  const flags = Array.from({ length }, (_, at) => isSet(at));
  return flags.includes(true)
    ? { start: flags.indexOf(true), end: flags.lastIndexOf(true) + 1 }
    : undefined;
}

export function covers({ data, width }: Mask, x: number, y: number): boolean {
  return x >= 0 && x < width && data[Math.floor(y) * width + Math.floor(x)] === 1;
}

export function pointAt({ width }: Mask, at: number): Point {
  return { x: (at % width) + 0.5, y: Math.floor(at / width) + 0.5 };
}

export function pointsOf(mask: Mask): Point[] {
  const points: Point[] = [];
  mask.data.forEach((isSet, at) => isSet && points.push(pointAt(mask, at)));
  return points;
}

export function centreOf(points: Point[]): Point {
  const mean = (axis: keyof Point) =>
    points.reduce((sum, point) => sum + point[axis], 0) / Math.max(points.length, 1);
  return { x: mean('x'), y: mean('y') };
}

export async function measureProduct(picture: Raster, metres: number): Promise<Product> {
  const size = fitWithin(picture, OUTLINE_SIDE);
  const small = await readRaster(openRaster(picture).resize({ ...size, fit: 'fill' }));
  return { picture, metres, ...outlineOf(small) };
}

export function outlineOf(small: Raster): Omit<Product, 'picture' | 'metres'> {
  // A fine chain is never opaque at this size, so the bar follows the strongest pixel.
  const strongest = small.data.reduce(
    (most, value, at) => (at % 4 < 3 ? most : Math.max(most, value)),
    0,
  );
  const outline = maskOf(small, (at) => small.data[at * 4 + 3] >= (OPAQUE * strongest) / 255);
  const { width, height } = small;
  const points = pointsOf(outline);
  return {
    small,
    outline,
    rows: Array.from({ length: height }, (_, y) => spanOf(width, (x) => covers(outline, x, y))),
    columns: Array.from({ length: width }, (_, x) => spanOf(height, (y) => covers(outline, x, y))),
    centre: centreOf(points),
    fill: points.length / outline.data.length,
  };
}

export async function loadProduct({ png }: Cutout, stance: Stance): Promise<Product> {
  return measureProduct(await readRaster(sharp(png).ensureAlpha()), stance.sizeCm / 100);
}

/** Metres to a pixel of the outline, keeping the longest side within what the figure can take. */
export function lifeScale({ outline, metres }: Product, least: number, most: number): number {
  return clamp(metres, least, most) / Math.max(outline.width, outline.height);
}

/** The middle of the product's top, where it would hang from. */
export function apexOf({ outline }: Product): Point {
  const points = pointsOf(outline);
  const top = points[0].y;
  const crest = points.filter(({ y }) => y <= top + outline.height / 40);
  const middle = centreOf(crest).x;
  const nearest = crest.reduce((a, b) => (Math.abs(b.x - middle) < Math.abs(a.x - middle) ? b : a));
  return { x: nearest.x, y: top };
}
