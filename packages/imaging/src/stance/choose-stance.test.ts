import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { findKind, stanceSchema, type CutoutShape } from '#contract';

import { chooseStance } from './choose-stance';

async function stanceOf(shapes: string, product: string | null) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="1000">${shapes}</svg>`;
  const png = await sharp(Buffer.from(svg)).trim({ background: '#0000' }).png().toBuffer();
  return chooseStance({ png, shape: {} as CutoutShape }, product);
}

const angleOf = async (shapes: string, product: string | null = null) =>
  (await stanceOf(shapes, product)).angle;

/** An upright cylinder, as a camera sees it from `pitch` degrees above the table. */
function cylinder(pitch: number, radius = 200, height = 450): string {
  const radians = (pitch * Math.PI) / 180;
  const side = height * Math.cos(radians);
  const end = (y: number) =>
    `<ellipse cx="500" cy="${y}" rx="${radius}" ry="${radius * Math.sin(radians)}"/>`;
  return `${end(300)}<rect x="${500 - radius}" y="300" width="${2 * radius}" height="${side}"/>${end(300 + side)}`;
}

const turned = (shapes: string, degrees: number) =>
  `<g transform="rotate(${degrees} 500 500)">${shapes}</g>`;

describe('the angle', () => {
  it.each([
    [0, 'eyeLevel'],
    [9, 'eyeLevel'],
    [16, 'eyeLevel'],
    [30, 'above'],
    [45, 'above'],
    [90, 'flatLay'],
  ])('of a tin seen from %i° is %s, whether or not it was named', async (pitch, angle) => {
    expect(await angleOf(cylinder(pitch))).toBe(angle);
    expect(await angleOf(cylinder(pitch), 'candle')).toBe(angle);
  });

  it('is eye level for a bottle in a slightly crooked photo, and flat for one lying across it', async () => {
    const bottle = cylinder(5, 80, 500);
    expect(await angleOf(turned(bottle, 3), 'wine')).toBe('eyeLevel');
    expect(await angleOf(turned(bottle, 40), 'wine')).toBe('flatLay');
  });

  it('is from above for a box that shows a corner', async () => {
    expect(await angleOf('<path d="M200 300 500 150 800 300V600L500 750 200 600z"/>')).toBe(
      'above',
    );
  });

  it('is eye level for a table on thin legs', async () => {
    expect(await angleOf('<path d="M100 300H900V700H870V340H130V700H100z"/>', 'table')).toBe(
      'eyeLevel',
    );
  });

  it('is flat for a garment, however straight its hem', async () => {
    expect(await angleOf(cylinder(0), 'Linen T-Shirts')).toBe('flatLay');
  });

  it('is flat for a cord, and for a thing that ends in a point', async () => {
    expect(
      await angleOf(
        '<rect x="300" y="100" width="400" height="700" fill="none" stroke="#000" stroke-width="12"/>',
      ),
    ).toBe('flatLay');
    expect(await angleOf('<path d="M300 200H700L500 800z"/>')).toBe('flatLay');
  });

  it('is flat for shoes seen from overhead, but not for boots of the same outline', async () => {
    const pair = [280, 520]
      .map((x) => `<rect x="${x}" y="200" width="200" height="600" rx="80"/>`)
      .join('');
    expect(await angleOf(pair, 'sneakers')).toBe('flatLay');
    expect(await angleOf(pair, 'boots')).toBe('eyeLevel');
  });

  it('lets a bracelet stand only when it is seen from the side', async () => {
    expect(await angleOf(cylinder(8, 300, 90), 'bracelet')).toBe('eyeLevel');
    expect(await angleOf(cylinder(70, 300, 90), 'bracelet')).toBe('flatLay');
  });

  it('is never flat for furniture', async () => {
    expect(await angleOf(turned(cylinder(5, 80, 500), 40), 'floor lamp')).toBe('above');
  });
});

describe('the size', () => {
  it("is the kind's own", async () => {
    expect((await stanceOf(cylinder(0), 'couch')).sizeCm).toBe(findKind('sofa')?.sizeCm);
  });

  it.each([null, '', 'theodolite'])('is that of a table-top thing for %j', async (product) => {
    expect((await stanceOf(cylinder(0), product)).sizeCm).toBe(25);
  });
});

it.each([
  [1, 1, '#000f'],
  [2000, 2, '#000f'],
  [50, 50, '#0002'],
])('gives a stance for a %i by %i cut-out of %s', async (width, height, background) => {
  const png = await sharp({ create: { width, height, channels: 4, background } })
    .png()
    .toBuffer();
  const stance = await chooseStance({ png, shape: {} as CutoutShape }, null);
  expect(stanceSchema.safeParse(stance).success).toBe(true);
});
