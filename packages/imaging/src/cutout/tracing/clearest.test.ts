import sharp from 'sharp';
import { expect, it } from 'vitest';

import { planeOf, wholeOf } from '../../pixels/plane';
import { readRaster } from '../../pixels/raster';
import { findProduct } from '../finding/find';
import { embed, gridOf } from '../view';
import { clearestObject } from './clearest';

const ball = (x: number) =>
  `<circle cx="${x}" cy="300" r="150" fill="#d02828"/><circle cx="${x - 50}" cy="250" r="30" fill="#f08080"/>`;

/** Whether the right half stays, of a faint outline over a ball on the left and whatever is there. */
async function keepsRightHalf(shapes: string): Promise<boolean> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <rect width="800" height="600" fill="#e8e4dc"/>${shapes}${ball(230)}</svg>`;
  const picture = await readRaster(sharp(Buffer.from(svg)).removeAlpha());
  const [embedding, finding] = [await embed(picture), await findProduct(picture)];
  const grid = gridOf(embedding);
  const fromCentre = (at: number, x: number) =>
    Math.hypot(
      ((at % grid.width) * 800) / grid.width - x,
      (at / grid.width / grid.height) * 600 - 300,
    );
  const vague = planeOf(grid, (at) =>
    Math.min(fromCentre(at, 230), fromCentre(at, 570)) < 156 ? 1 : -1,
  );
  const prominence = planeOf(grid, (at) => 1 - fromCentre(at, 230) / 1000);
  const scene = { finding, view: wholeOf(finding.chance) };
  const { data } = await clearestObject(embedding, vague, prominence, scene);
  const isKept = (x: number) => data.some((logit, at) => fromCentre(at, x) < 20 && logit > 0);
  expect(isKept(230)).toBe(true);
  return isKept(570);
}

it('leaves out a piece of what stands behind the product', async () => {
  const blind = '<path d="M590 0V600" stroke="#789" stroke-width="380" stroke-dasharray="14 14"/>';
  expect(await keepsRightHalf(blind)).toBe(false);
});

it('keeps both of a pair', async () => {
  expect(await keepsRightHalf(ball(570))).toBe(true);
});
