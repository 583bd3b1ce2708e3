import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { findKind, stanceSchema, type CutoutShape } from '#contract';

import { chooseStance } from './choose-stance';

async function stanceOf(shapes: string, product: string | null, cutEdges: string[] = []) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="1000">${shapes}</svg>`;
  const png = await sharp(Buffer.from(svg)).trim({ background: '#0000' }).png().toBuffer();
  return chooseStance({ png, shape: { cutEdges } as CutoutShape }, product);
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

  it('is eye level for a mug, whose handle is no part of its base', async () => {
    const handle = '<ellipse cx="730" cy="560" rx="150" ry="150"/>';
    expect(await angleOf(cylinder(18) + handle, 'mug')).toBe('eyeLevel');
  });

  it('is eye level for a bottle whose foot the camera looks down on', async () => {
    expect(await angleOf(cylinder(28, 80, 600), 'wine')).toBe('eyeLevel');
  });

  it('is flat for a hand tool, however straight its edge', async () => {
    expect(await angleOf('<path d="M100 400 900 520V580H100z"/>', 'Hand Saws')).toBe('flatLay');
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

describe('a product that leaves the top of the photo', () => {
  const cords = '<path d="M470 0 400 400M530 0 600 400" stroke="#000" stroke-width="8"/>';

  it('hangs by its cords, unless it has a base to stand on', async () => {
    const basket = await stanceOf(`${cords}<path d="M250 300H750V600L500 900 250 600z"/>`, null, [
      'top',
    ]);
    expect(basket).toMatchObject({ angle: 'eyeLevel', hangs: true });
    const bag = await stanceOf(`${cords}<path d="M250 300H750V800H250z"/>`, null, ['top']);
    expect(bag.hangs).toBeUndefined();
  });

  it('lies flat if it leaves the bottom too', async () => {
    expect((await stanceOf(cylinder(0), 'wine', ['top', 'bottom'])).angle).toBe('flatLay');
  });
});

describe("a necklace's loose ends", () => {
  const chain = (path: string) => `<path d="${path}" fill="none" stroke="#000" stroke-width="14"/>`;
  const looseEnds = async (shapes: string) => (await stanceOf(shapes, 'necklace')).looseEnds;
  const stumps = chain('M200 100 500 900 730 260');

  it('reach down to the lower stump', async () => {
    expect(await looseEnds(stumps)).toBeCloseTo(0.22, 1);
  });

  it('stop short of a pendant', async () => {
    expect(await looseEnds(`${stumps}<circle cx="480" cy="270" r="70"/>`)).toBeLessThan(0.125);
  });

  it.each([
    ['a loop', 'M500 900C0 300 250 100 500 100S1000 300 500 900'],
    ['a loop with a flat top', 'M200 100H800L500 900z'],
    ['an open clasp', 'M470 100C250 100 0 300 500 900 1000 300 750 100 530 100'],
  ])('are not found in %s', async (_, path) => {
    expect(await looseEnds(chain(path))).toBeUndefined();
  });
});

it.each([
  ['#f4f4f4', 0],
  ['#b4b4b8', 1],
  ['#404040', 0],
  ['#30a050', 0],
])('gives a product in %s a dimness of %i', async (colour, dimness) => {
  expect((await stanceOf(`<g fill="${colour}">${cylinder(0)}</g>`, null)).dimness).toBe(dimness);
});

describe('a base that something hid', () => {
  const leaf = '<ellipse cx="380" cy="770" rx="60" ry="60"/>';
  const bitten = `<mask id="m"><rect width="1000" height="1000" fill="#fff"/>${leaf}</mask><g mask="url(#m)">${cylinder(8)}</g>`;

  it('is measured on a jar', async () => {
    expect((await stanceOf(bitten, 'candle')).hiddenBase).toBeCloseTo(0.14, 1);
  });

  it.each([
    ['a sound jar', cylinder(8), 'candle'],
    ['a box seen from a corner', '<path d="M300 200H700V680L420 760 300 700z"/>', 'candle'],
    ['a bowl on a foot', '<path d="M200 300H800L700 600H600V660H400V600H300z"/>', 'bowl'],
    ['a product that may be of any shape', bitten, 'soft toy'],
  ])('is not seen in %s', async (_, shapes, product) => {
    expect((await stanceOf(shapes, product)).hiddenBase).toBeUndefined();
  });
});

describe('the size', () => {
  it('is that of furniture for a wardrobe, but not for a toy one', async () => {
    expect((await stanceOf(cylinder(0), 'oak wardrobe')).sizeCm).toBe(150);
    expect((await stanceOf(cylinder(0), 'toy wardrobe')).sizeCm).toBe(25);
  });

  it('goes by the whole name, so that a bean bag is no handbag', async () => {
    expect((await stanceOf(cylinder(0), 'bean bag')).sizeCm).toBe(80);
  });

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
  const stance = await chooseStance({ png, shape: { cutEdges: [] } as CutoutShape }, null);
  expect(stanceSchema.safeParse(stance).success).toBe(true);
});
