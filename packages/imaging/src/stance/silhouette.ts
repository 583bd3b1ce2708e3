import sharp from 'sharp';

import type { Size } from '#contract';

const WORKING_SIDE = 160;
const OPAQUE = 128;
const RAYS = 24;

interface Point {
  x: number;
  y: number;
}

/** The first and last column that a row covers. */
export interface Span {
  left: number;
  right: number;
}

/** A cut-out's outline, small, with y pointing down. */
export interface Silhouette extends Size {
  /** Where each column ends, to a fraction of a pixel; 0 if it is empty. */
  bottoms: number[];
  /** Where each column starts; the height if it is empty. */
  tops: number[];
  rows: ((Span & { count: number }) | undefined)[];
  /** The column in which its weight acts. */
  centreX: number;
  /** The share of its bounding box that it covers. */
  fill: number;
  /** Its shortest reach from the middle divided by its longest: 1 for a disc or a ring. */
  roundness: number;
}

function roundnessOf(points: Point[], { width, height }: Size): number {
  const reach = new Array<number>(RAYS).fill(0);
  for (const { x, y } of points) {
    const [across, down] = [x - width / 2, y - height / 2];
    const ray = Math.floor((Math.atan2(down, across) / (2 * Math.PI) + 1) * RAYS) % RAYS;
    reach[ray] = Math.max(reach[ray], Math.hypot(across, down));
  }
  return Math.min(...reach) / Math.max(1, ...reach);
}

export async function traceSilhouette(png: Buffer): Promise<Silhouette> {
  const { data: alpha, info } = await sharp(png)
    .ensureAlpha()
    .resize(WORKING_SIDE, WORKING_SIDE, { fit: 'inside' })
    .extractChannel('alpha')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const points = [...alpha.keys()]
    .filter((at) => alpha[at] >= OPAQUE)
    .map((at) => ({ x: at % width, y: Math.floor(at / width) }));

  const bottoms = new Array<number>(width).fill(0);
  const cover = (x: number, y: number) => (alpha[y * width + x] ?? 0) / 255;
  for (const { x, y } of points) bottoms[x] = y + cover(x, y) + cover(x, y + 1);

  const tops = new Array<number>(width).fill(height);
  const rows = new Array<Silhouette['rows'][number]>(height).fill(undefined);
  for (const { x, y } of points) {
    tops[x] = Math.min(tops[x], y);
    rows[y] = { left: rows[y]?.left ?? x, right: x, count: (rows[y]?.count ?? 0) + 1 };
  }

  return {
    tops,
    rows,
    width,
    height,
    bottoms,
    centreX: points.reduce((sum, { x }) => sum + x / points.length, 0),
    fill: points.length / alpha.length,
    roundness: roundnessOf(points, info),
  };
}
