import { readFile } from 'node:fs/promises';

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { takeIn } from '../intake/take-in';
import { readRaster } from '../pixels/raster';
import { cutOut, cutOutFile } from './cut-out';
import { alphaOf } from './shape';
import { drawProduct, type DrawnKind } from './testing/drawn-products';
import { compareAlpha, drawGround, makePair, type GroundKind, type Placing } from './testing/pairs';

const SIZE = { width: 800, height: 640 };
const SEED = 3000;

async function pairOf(kind: DrawnKind, ground: GroundKind, placing: Placing = { fill: 0.9 }) {
  return makePair(
    await drawProduct(kind, SEED),
    await drawGround(ground, SIZE, SEED),
    SEED,
    placing,
  );
}

async function cut(kind: DrawnKind, ground: GroundKind) {
  const pair = await pairOf(kind, ground);
  const pixels = await readRaster(sharp(await cutOutFile(pair.jpeg)));
  const alpha = alphaOf(pixels).data;
  return { pair, pixels, alpha, ...compareAlpha(alpha, pair.alpha) };
}

describe('hard outlines', () => {
  it('keeps the whole of a product that is cropped tight on white', async () => {
    const tight = sharp(
      await sharp(await drawProduct('handle', SEED))
        .trim()
        .png()
        .toBuffer(),
    );
    const truth = alphaOf(await readRaster(tight.clone())).data;
    const cutout = await cutOutFile(await tight.flatten({ background: '#fff' }).jpeg().toBuffer());
    const found = alphaOf(await readRaster(sharp(cutout))).data;
    expect(compareAlpha(found, truth).overlap).toBeGreaterThan(0.98);
  });

  it.each<[string, DrawnKind, GroundKind, number]>([
    ['the ground inside a handle', 'handle', 'wood', 0.98],
    ['the ground inside a necklace', 'necklace', 'paper', 0.93],
    ['a thin cord', 'cord', 'wall', 0.93],
    ['a chain', 'chain', 'stone', 0.96],
    ['the gaps between leaves', 'plant', 'paper', 0.95],
    ['a mesh', 'mesh', 'paper', 0.9],
    ['fur', 'fur', 'wall', 0.89],
    ['white on white, without its shadow', 'white', 'paper', 0.98],
    ['both of a pair', 'pair', 'check', 0.98],
  ])('handles %s', async (_, kind, ground, overlap) => {
    expect((await cut(kind, ground)).overlap).toBeGreaterThan(overlap);
  });

  it.each<DrawnKind>(['label', 'print'])(
    "keeps a %s in the ground's colour solid",
    async (kind) => {
      const { pair, alpha } = await cut(kind, 'paper');
      const lost = alpha.filter((value, at) => pair.alpha[at] === 255 && value < 200).length;
      expect(lost / pair.alpha.filter(Boolean).length).toBeLessThan(0.002);
    },
  );

  it("keeps a furry toy's eyes and nose solid", async () => {
    const { pair, alpha } = await cut('fur', 'wall');
    const photo = await sharp(pair.jpeg).greyscale().raw().toBuffer();
    const onFace = alpha.filter((_, at) => pair.alpha[at] === 255 && photo[at] < 30);
    expect(onFace.length).toBeGreaterThan(500);
    expect(Math.min(...onFace)).toBe(255);
  });

  it('leaves out a hanger', async () => {
    const shirt = await drawProduct('print', SEED, '#444');
    const hanger = `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="1000" fill="none" stroke-linecap="round">
      <path d="M500 110V70C500 50 530 50 530 30S475 0 470 30" stroke="#555" stroke-width="7"/>
      <path d="M340 190Q440 160 485 105H515Q560 160 660 190Z" fill="#b98445"/></svg>`;
    const hung = await sharp(Buffer.from(hanger))
      .composite([{ input: shirt }])
      .png()
      .toBuffer();
    const ground = await drawGround('paper', SIZE, SEED);
    const [photo, alone] = await Promise.all(
      [hung, shirt].map((png) => makePair(png, ground, SEED, { fill: 0.95 })),
    );

    const alpha = alphaOf(await readRaster(sharp(await cutOutFile(photo.jpeg)))).data;
    const isHanger = (at: number) => photo.alpha[at] === 255 && alone.alpha[at] === 0;
    const onHanger = alpha.filter((_, at) => isHanger(at));
    expect(onHanger.filter((value) => value > 127).length / onHanger.length).toBeLessThan(0.15);
    expect(compareAlpha(alpha, alone.alpha).overlap).toBeGreaterThan(0.98);
  });
});

it("copies the product's pixels untouched, and takes the ground's colour out of its edge", async () => {
  const green = await sharp({ create: { ...SIZE, channels: 3, background: '#20c040' } })
    .png()
    .toBuffer();
  const grey = await sharp(await drawProduct('fur', SEED))
    .greyscale()
    .png()
    .toBuffer();
  const { jpeg } = await makePair(grey, green, SEED, { fill: 0.9 });
  const { data } = await readRaster(sharp(await cutOutFile(jpeg)));
  const photo = await sharp(jpeg).raw().toBuffer();

  const greenness = (pixels: Uint8Array, at: number) =>
    pixels[at + 1] - (pixels[at] + pixels[at + 2]) / 2;
  let [changed, before, after] = [0, 0, 0];
  for (let at = 0; at < SIZE.width * SIZE.height; at++) {
    const opacity = data[at * 4 + 3];
    if (opacity === 255) changed += Number(data[at * 4 + 1] !== photo[at * 3 + 1]);
    else {
      before += opacity * greenness(photo, at * 3);
      after += opacity * greenness(data, at * 4);
    }
  }
  expect(changed).toBe(0);
  expect(after / before).toBeLessThan(0.5);
});

it('trims and measures the product in a photo, the same way each time', async () => {
  const photo = await takeIn(await readFile(new URL('../testing/bottle.jpg', import.meta.url)));
  const { cutout } = await cutOut(photo);
  const { width, height, footing, cutEdges, doubtful } = cutout.shape;

  expect(await sharp(cutout.png).metadata()).toMatchObject({ width, height, channels: 4 });
  expect(height / width).toBeGreaterThan(2);
  expect(footing[16]).toBeGreaterThan(0.99);
  expect({ cutEdges, doubtful }).toEqual({ cutEdges: [], doubtful: false });
  expect((await cutOut(photo)).cutout.png.equals(cutout.png)).toBe(true);
});

it("notes where the photo's edge cuts the product off", async () => {
  const { jpeg } = await pairOf('handle', 'wall', { fill: 0.9, cutOff: true });
  expect((await cutOut(await takeIn(jpeg))).cutout.shape.cutEdges).toEqual(['bottom']);
});

it("keeps a photo's own transparency, and the colours under it", async () => {
  const png = await drawProduct('fur', SEED);
  const [before, after] = await Promise.all(
    [png, await cutOutFile(png)].map((bytes) => readRaster(sharp(bytes))),
  );

  expect(Buffer.from(alphaOf(after).data).equals(alphaOf(before).data)).toBe(true);
  const errors = before.data.map((value, at) => Math.abs(value - after.data[at]));
  const onEdge = errors.filter((_, at) => before.data[at | 3] > 64 && before.data[at | 3] < 192);
  expect(onEdge.reduce((sum, error) => sum + error) / onEdge.length).toBeLessThan(6);
});

describe('a photo with no product', () => {
  const flat = (background: string) =>
    sharp({ create: { ...SIZE, channels: 4, background } })
      .png()
      .toBuffer();
  const fade = Buffer.from(
    Array.from({ length: 800 * 640 }, (_, at) => 90 + Math.floor(at / 4000)),
  );

  it.each([
    ['one colour', () => flat('#ccc')],
    ['nothing but transparency', () => flat('#0000')],
    [
      'a gradient',
      () =>
        sharp(fade, { raw: { ...SIZE, channels: 1 } })
          .jpeg()
          .toBuffer(),
    ],
    ['a bare stone floor', () => drawGround('stone', SIZE, SEED)],
  ])('is refused when it is %s', async (_, make) => {
    await expect(cutOutFile(await make())).rejects.toMatchObject({
      code: 'no_product',
      message: 'No product found in this photo.',
    });
  });
});
