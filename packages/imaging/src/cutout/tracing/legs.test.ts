import sharp from 'sharp';
import { expect, it } from 'vitest';

import { boundsOf, maskOf, planeOf } from '../../pixels/plane';
import { readRaster } from '../../pixels/raster';
import { embed, gridOf } from '../view';
import { groundReading } from './belief';
import { withLegs } from './legs';

/** How far down a bench reaches, as a share of the photo, when only its seat was traced. */
async function reachOfBench(legs: string): Promise<number> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <rect width="800" height="600" fill="#e8e4dc"/>${legs}
    <rect x="120" y="150" width="560" height="180" rx="20" fill="#8a5a30"/></svg>`;
  const embedding = await embed(await readRaster(sharp(Buffer.from(svg)).removeAlpha()));
  const grid = gridOf(embedding);
  const inside = (left: number, top: number, right: number, bottom: number) =>
    planeOf(grid, (at) => {
      const [x, y] = [(at % grid.width) / grid.width, at / grid.width / grid.height];
      return x > left && x < right && y > top && y < bottom ? 8 : -8;
    });
  const near = inside(0.08, 0.15, 0.92, 0.92).data;
  const ground = await groundReading(
    embedding,
    maskOf(grid, (at) => near[at] < 0),
  );
  const standing = await withLegs(embedding, inside(0.15, 0.25, 0.85, 0.55), ground);
  const { top, height } = boundsOf(standing)!;
  return (top + height) / grid.height;
}

it('follows thin legs down to their feet', async () => {
  const legs = '<path d="M190 320 160 510M610 320 640 510" stroke="#6a4220" stroke-width="18"/>';
  expect(await reachOfBench(legs)).toBeCloseTo(0.85, 1);
});

it('adds none where there are none', async () => {
  expect(await reachOfBench('')).toBeCloseTo(0.55, 1);
});
