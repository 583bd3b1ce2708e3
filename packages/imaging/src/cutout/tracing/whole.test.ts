import { readFile } from 'node:fs/promises';

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { readRaster } from '../../pixels/raster';
import { cutOutFile } from '../cut-out';
import { alphaOf } from '../shape';
import { drawProduct } from '../testing/drawn-products';
import { compareAlpha, drawGround, makePair } from '../testing/pairs';

const SIZE = { width: 800, height: 800 };
const SEED = 3000;

const drawn = (shapes: string) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="1000">${shapes}</svg>`,
    ),
  );

const photoOf = async (width: number, height: number) =>
  sharp(await readFile(new URL('../../testing/bottle.jpg', import.meta.url)))
    .resize(width, height)
    .toBuffer();

async function overlapOf(product: Buffer, ground: Buffer) {
  const pair = await makePair(product, ground, SEED, { fill: 0.9 });
  const { data } = alphaOf(await readRaster(sharp(await cutOutFile(pair.jpeg))));
  return compareAlpha(data, pair.alpha).overlap;
}

describe('a picture that draws the eye more than what carries it', () => {
  const shirt = `<path d="M360 130Q500 210 640 130L900 280 820 430 720 380V900H280V380L180 430 100 280Z" fill="#f4f4f2" stroke="#ddd" stroke-width="3"/>`;
  const laptop = `<rect x="170" y="190" width="660" height="440" rx="14" fill="#222"/>
    <path d="M170 630H830L950 790H50Z" fill="#b4b6ba"/><path d="M215 645H785L830 720H170Z" fill="#333"/>`;

  it('is kept with its shirt', async () => {
    const print = await photoOf(260, 340);
    const product = drawn(shirt).composite([{ input: print, left: 370, top: 300 }]);
    const ground = await drawGround('paper', SIZE, SEED);
    expect(await overlapOf(await product.png().toBuffer(), ground)).toBeGreaterThan(0.97);
  });

  it('is kept with its laptop', async () => {
    const screen = await photoOf(630, 410);
    const product = drawn(laptop).composite([{ input: screen, left: 185, top: 205 }]);
    const ground = await drawGround('paper', SIZE, SEED);
    expect(await overlapOf(await product.png().toBuffer(), ground)).toBeGreaterThan(0.97);
  });
});

it('leaves out a blurred copy that stands behind the product', async () => {
  const bottle = sharp(await drawProduct('label', SEED, '#e8d9a8'));
  const far = await bottle.clone().resize(620).blur(7).toBuffer();
  const ground = await sharp(await drawGround('wall', { width: 1100, height: 800 }, SEED))
    .composite([{ input: far, left: 480, top: 70 }])
    .png()
    .toBuffer();
  const near = await bottle.extend({ right: 420, background: '#0000' }).toBuffer();
  expect(await overlapOf(near, ground)).toBeGreaterThan(0.97);
});
