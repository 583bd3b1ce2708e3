import sharp from 'sharp';
import { expect, it } from 'vitest';

import { planeOf } from '../../pixels/plane';
import { readRaster } from '../../pixels/raster';
import { matte } from './matte';

const SIDE = 400;
const CELLS = { width: 100, height: 100 };

const between = (value: number, from: number, to: number) => value >= from && value < to;

/** A red frame on paper, whose outline has closed over its opening. Gives the opacity at a place. */
async function matteOfFrame(inOpening: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">
    <linearGradient id="fade"><stop stop-color="#eee"/><stop offset="1" stop-color="#5a5a5a"/></linearGradient>
    <rect width="400" height="400" fill="#eee"/>${inOpening}
    <rect x="90" y="90" width="220" height="220" fill="none" stroke="#c02020" stroke-width="20"/></svg>`;
  const picture = await readRaster(sharp(Buffer.from(svg)).removeAlpha());
  const over = (isIn: (x: number, y: number) => boolean, inside: number, outside: number) =>
    planeOf(CELLS, (at) => (isIn(4 * (at % 100), 4 * Math.floor(at / 100)) ? inside : outside));
  const isTraced = (x: number, y: number) => between(x, 80, 320) && between(y, 80, 320);
  const isPaper = (x: number, y: number) => between(x, 100, 240) && between(y, 100, 300);
  const { alpha } = matte(picture, {
    logits: over(isTraced, 6, -6),
    ground: over((x, y) => isTraced(x, y) && !isPaper(x, y), -5, 5),
  });
  return (x: number, y: number) => alpha.data[y * SIDE + x];
}

it('opens a loop, with the shadow that deepens in it', async () => {
  const shadow = '<rect x="240" y="100" width="60" height="200" fill="url(#fade)"/>';
  const opacityAt = await matteOfFrame(shadow);
  expect([opacityAt(150, 200), opacityAt(292, 200)]).toEqual([0, 0]);
  expect([opacityAt(90, 200), opacityAt(310, 200)]).toEqual([1, 1]);
});

it('keeps a grey part that has an edge', async () => {
  const bar = '<rect x="240" y="100" width="60" height="200" fill="#5a5a5a"/>';
  const opacityAt = await matteOfFrame(bar);
  expect([opacityAt(150, 200), opacityAt(280, 200)]).toEqual([0, 1]);
});
