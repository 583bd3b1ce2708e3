import sharp from 'sharp';
import { expect, it } from 'vitest';

import { maskAbove, maskOf, meanOf } from '../../pixels/plane';
import { readRaster } from '../../pixels/raster';
import { drawGround } from '../testing/pairs';
import { embed, gridOf } from '../view';
import { fillingObject } from './filling';

const SIZE = { width: 1000, height: 1000 };
const print = `<path d="M330 450h340M330 520h340" stroke="#ddd" stroke-width="34" stroke-dasharray="50 22"/>`;
const shirt = `<path d="M380 130Q500 220 620 130L1000 210V520L900 490 940 1000H60L100 490 0 520V210Z" fill="#4a5038"/>`;

async function objectAroundPrint(shapes: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="1000">${shapes}</svg>`;
  const photo = await sharp(await drawGround('wall', SIZE, 3000))
    .composite([{ input: Buffer.from(svg) }])
    .jpeg()
    .toBuffer();
  const embedding = await embed(await readRaster(sharp(photo)), 'glance');
  const { width, height } = gridOf(embedding);
  const isNearMiddle = (at: number) =>
    Math.hypot((at % width) / width - 0.5, at / width / height - 0.5) < 0.1;
  return fillingObject(embedding, maskOf({ width, height }, isNearMiddle));
}

it('finds the shirt that fills a photo', async () => {
  const object = await objectAroundPrint(shirt + print);
  expect(meanOf(maskAbove(object!, 0))).toBeCloseTo(0.76, 1);
});

it('does not take a bare wall for one', async () => {
  expect(await objectAroundPrint(print)).toBeNull();
});
