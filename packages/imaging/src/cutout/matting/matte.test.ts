import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { planeOf } from '../../pixels/plane';
import { readRaster } from '../../pixels/raster';
import { matte } from './matte';

const SIDE = 400;
const CELLS = { width: 100, height: 100 };

type Field = (x: number, y: number) => number;

const between = (value: number, from: number, to: number) => value >= from && value < to;
const inSquare = (x: number, y: number, half = 120) =>
  between(x, 200 - half, 200 + half) && between(y, 200 - half, 200 + half);
const square: Field = (x, y) => (inSquare(x, y) ? 6 : -6);

/** Mattes a drawing on paper, given the outliner's logits. Gives the opacity at a place. */
async function matteOf(drawing: string, logits: Field, ground: Field = (x, y) => -logits(x, y)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">
    <rect width="400" height="400" fill="#eee"/>${drawing}</svg>`;
  const picture = await readRaster(sharp(Buffer.from(svg)).removeAlpha());
  const onGrid = (field: Field) =>
    planeOf(CELLS, (at) => field(4 * (at % 100) + 2, 4 * Math.floor(at / 100) + 2));
  const { alpha } = matte(picture, { logits: onGrid(logits), ground: onGrid(ground) });
  return (x: number, y: number) => alpha.data[y * SIDE + x];
}

describe('a frame whose outline has closed over its opening', () => {
  const matteOfFrame = (inOpening: string) =>
    matteOf(
      `${inOpening}<rect x="90" y="90" width="220" height="220" fill="none" stroke="#c02020" stroke-width="20"/>`,
      square,
      (x, y) => (between(x, 100, 240) && between(y, 100, 300) ? 6 : -square(x, y)),
    );

  it('is opened, with the shadow that deepens in it', async () => {
    const opacityAt = await matteOfFrame(
      `<linearGradient id="fade"><stop stop-color="#eee"/><stop offset="1" stop-color="#5a5a5a"/></linearGradient>
      <rect x="240" y="100" width="60" height="200" fill="url(#fade)"/>`,
    );
    expect([opacityAt(150, 200), opacityAt(292, 200)]).toEqual([0, 0]);
    expect([opacityAt(90, 200), opacityAt(310, 200)]).toEqual([1, 1]);
  });

  it('keeps a grey part that has an edge', async () => {
    const bar = '<rect x="240" y="100" width="60" height="200" fill="#5a5a5a"/>';
    const opacityAt = await matteOfFrame(bar);
    expect([opacityAt(150, 200), opacityAt(280, 200)]).toEqual([0, 1]);
  });
});

describe('black inside a product on a black ground', () => {
  const ring = `<rect width="400" height="400" fill="#080808"/>
    <rect x="80" y="80" width="240" height="240" fill="#ccc"/><circle cx="200" cy="200" r="24" fill="#080808"/>`;

  it('is a hole where the outliner wavers', async () => {
    const wavering: Field = (x, y) => (Math.hypot(x - 200, y - 200) < 24 ? 1.5 : square(x, y));
    expect((await matteOf(ring, wavering))(200, 200)).toBe(0);
  });

  it('is a part of it where the outliner is firm', async () => {
    expect((await matteOf(ring, square))(200, 200)).toBe(1);
  });
});

describe("a pattern in the ground's colour", () => {
  const patterned = (dashes: string) =>
    `<rect x="80" y="80" width="240" height="240" fill="#702030"/>` +
    Array.from(
      { length: 17 },
      (_, row) =>
        `<path d="M96 ${104 + row * 12}H304" stroke="#eee" stroke-width="6" stroke-dasharray="${dashes}"/>`,
    ).join('');

  it('stays solid if it is stripes', async () => {
    expect((await matteOf(patterned('100 8'), square))(151, 200)).toBe(1);
  });

  it('is opened if it is a mesh', async () => {
    expect((await matteOf(patterned('12 4'), square))(151, 200)).toBeLessThan(0.1);
  });
});

describe("the ground's colour deep inside a rough outline", () => {
  const rough: Field = (x, y) =>
    Math.hypot(x - 200, y - 200) < 120 + 22 * Math.sign(Math.sin(26 * Math.atan2(y - 200, x - 200)))
      ? 6
      : -6;
  const speckled = (colour: string) =>
    Array.from({ length: 100 * 100 }, (_, at) => [4 * (at % 100), 4 * Math.floor(at / 100)])
      .filter(([x, y]) => rough(x + 2, y + 2) > 0 && !inSquare(x, y, 8))
      .map(([x, y]) => `<path d="M${x} ${y}h4v4h-4z" fill="${(x + y) % 8 ? colour : '#111'}"/>`)
      .join('');

  it('is a gap among leaves', async () => {
    expect((await matteOf(speckled('#5a9a30'), rough))(200, 200)).toBe(0);
  });

  it('is chrome on a knobbly camera', async () => {
    expect((await matteOf(speckled('#704868'), rough))(200, 200)).toBe(1);
  });
});

it('parts two strands of a necklace, and keeps the beads that are as pale as the ground', async () => {
  const strands = `<g fill="none" stroke="#b08a30" stroke-width="12">
    <circle cx="200" cy="200" r="150"/><circle cx="200" cy="200" r="126"/></g>
    <circle cx="200" cy="326" r="8" fill="#e6dcdc"/>`;
  const from = (radius: number, x: number, y: number) =>
    Math.abs(Math.hypot(x - 200, y - 200) - radius);
  const opacityAt = await matteOf(
    strands,
    (x, y) => (from(138, x, y) < 18 ? 6 : -6),
    (x, y) => Math.min(6, Math.min(from(150, x, y), from(126, x, y)) ** 2 / 36 - 6),
  );
  expect(opacityAt(200, 62)).toBeLessThan(0.1);
  expect(opacityAt(200, 326)).toBeGreaterThan(0.8);
});
