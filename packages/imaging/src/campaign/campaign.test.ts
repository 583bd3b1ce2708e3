import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import {
  campaignScenes,
  categories,
  fitStyles,
  modelLooks,
  neutralMood,
  planFit,
  untouchedPlacement,
} from '#contract';

import { decode } from '../staging/testing/scenes';
import { poseLayers, renderPose } from './campaign';
import { centreOf } from './product';
import { drawings, drawProduct, MAIN } from './testing/drawn-products';

const SMALL = { width: 256, height: 320 };
const POSES = [0, 1, 2, 3, 4, 5];
/** Close-ups, where the garment runs out of the frame. */
const DETAIL_POSES = { top: [1, 4, 5], dress: [3] };

async function sceneOf(drawing, params = {}, mood = {}) {
  const { category, ...product } = await drawProduct(drawing, 400);
  return {
    ...product,
    params: { category, poses: 6, film: false, seed: 0, ...params },
    mood: { ...neutralMood, ...mood },
  };
}

function pointsWhere({ data, width, channels }, matches) {
  const points = [];
  for (let at = 0; at < data.length; at += channels) {
    if ((channels === 3 || data[at + 3] > 200) && matches(data[at], data[at + 1], data[at + 2])) {
      points.push({ x: (at / channels) % width, y: Math.floor(at / channels / width) });
    }
  }
  return points;
}
const mainPoints = (picture) => pointsWhere(picture, (r, g, b) => r > 2.5 * g + 20 && b > 0.85 * r);
const markPoints = (picture) => pointsWhere(picture, (r, g, b) => b > 2.5 * r + 30 && b > 2.5 * g);

const difference = (a, b) =>
  a.data.reduce((sum, value, at) => sum + Math.abs(value - b.data[at]), 0) / a.data.length;

describe.each(fitStyles)('a product worn as %s', (style) => {
  it('gives six different poses that show it unmirrored and, close-ups aside, whole, on every look', async () => {
    for (const [seed, { id: look }] of modelLooks.entries()) {
      const scene = await sceneOf(drawings[style], { look, seed });
      const { cutout, stance, product, params } = scene;
      expect(planFit(params.category, product, cutout.shape, stance).style).toBe(style);

      const subjects = [];
      for (const pose of POSES) {
        const { subject } = await poseLayers(scene, pose, SMALL);
        const main = mainPoints(subject);
        expect(main.length, `pose ${pose}`).toBeGreaterThan(20);
        const onEdge = ({ x, y }) => x * y === 0 || x === SMALL.width - 1 || y === SMALL.height - 1;
        const isDetail = DETAIL_POSES[style]?.includes(pose) ?? false;
        expect(main.some(onEdge), `pose ${pose}`).toBe(isDetail);
        for (const earlier of subjects) expect(difference(subject, earlier)).toBeGreaterThan(8);
        subjects.push(subject);
      }
      // Odd seeds mirror the figure.
      expect(centreOf(markPoints(subjects[0])).x).toBeLessThan(centreOf(mainPoints(subjects[0])).x);
    }
  });
});

describe('a campaign', () => {
  it('is a 4:5 JPEG tagged as showing a synthetic performer, in the product’s own colour', async () => {
    const { jpeg } = await renderPose(await sceneOf(drawings.held), 0);
    const { width, height, xmp } = await sharp(jpeg).metadata();
    expect([width, height]).toEqual([1640, 2050]);
    expect(String(xmp)).toContain('contains-synthetic-performer');

    const picture = await decode(jpeg);
    const { x, y } = centreOf(mainPoints(picture));
    picture.at(x, y).forEach((level, channel) => {
      expect(Math.abs(level - [0xe0, 0x20, 0xe0][channel])).toBeLessThan(3);
    });
  });

  it('repeats for a seed, changes with it, and lets a chosen look and scene win', async () => {
    const render = async (params) =>
      (await renderPose(await sceneOf(drawings.glasses, params), 0, 256)).jpeg;
    expect(await render({ seed: 4 })).toEqual(await render({ seed: 4 }));
    expect(await render({ seed: 4 })).not.toEqual(await render({ seed: 2 }));
    const chosen = { look: 'bold', scene: 'salon' };
    expect(await render({ ...chosen, seed: 4 })).toEqual(await render({ ...chosen, seed: 2 }));
  });

  it('has looks that differ in the figure and scenes that differ behind it', async () => {
    const layers = (params) =>
      sceneOf(drawings.glasses, params).then((scene) => poseLayers(scene, 0, SMALL));
    const looks = await Promise.all(modelLooks.map(({ id }) => layers({ look: id })));
    const scenes = await Promise.all(campaignScenes.map(({ id }) => layers({ scene: id })));
    for (const [a, b] of [
      [0, 1],
      [1, 2],
      [0, 2],
    ]) {
      expect(difference(looks[a].subject, looks[b].subject)).toBeGreaterThan(5);
      expect(difference(scenes[a].backdrop, scenes[b].backdrop)).toBeGreaterThan(10);
      expect(difference(scenes[a].subject, scenes[b].subject)).toBe(0);
    }
  });

  it.each(campaignScenes)(
    'paints the walls of $name in the brand’s colour, and nothing of the figure',
    async ({ id }) => {
      for (const drawing of [drawings.held, drawings.shoes]) {
        const plain = await poseLayers(await sceneOf(drawing, { scene: id }), 0, SMALL);
        const mood = { tint: '#1040ff', tintFrom: 'brand', warmth: -0.5 };
        const branded = await poseLayers(await sceneOf(drawing, { scene: id }, mood), 0, SMALL);
        const blue = ({ backdrop }) => pointsWhere(backdrop, (_, g, b) => b > g + 35).length;
        expect(blue(plain)).toBe(0);
        expect(blue(branded)).toBeGreaterThan(0.25 * SMALL.width * SMALL.height);
        expect(difference(plain.subject, branded.subject)).toBe(0);
      }
    },
  );

  it('moves and sizes the product as the seller did on the first pose', async () => {
    const seen = async (placement, pose) => {
      const scene = await sceneOf(drawings.glasses, {
        placement: { ...untouchedPlacement, ...placement },
      });
      return mainPoints((await poseLayers(scene, pose, SMALL)).subject);
    };
    const [before, after] = [
      centreOf(await seen({}, 0)),
      centreOf(await seen({ x: 0.1, y: -0.05 }, 0)),
    ];
    expect(after.x - before.x).toBeCloseTo(0.1 * SMALL.width, 0);
    expect(after.y - before.y).toBeCloseTo(-0.05 * SMALL.height, 0);
    const growth = (await seen({ scale: 1.3 }, 3)).length / (await seen({}, 3)).length;
    expect(growth).toBeCloseTo(1.3 ** 2, 0);
  });

  it('puts the fingers in front of a handle', async () => {
    const { subject } = await poseLayers(await sceneOf(drawings.handbag), 1, {
      width: 512,
      height: 640,
    });
    const main = mainPoints(subject);
    const top = Math.min(...main.map(({ y }) => y));
    const middle = Math.round(centreOf(main).x);
    expect(main.filter(({ x, y }) => Math.abs(x - middle) < 3 && y < top + 20)).toEqual([]);
  });

  it('shows in a preview what it gives at full size', async () => {
    const scene = await sceneOf(drawings.top);
    const shrunk = async (longSide) =>
      decode(
        await sharp((await renderPose(scene, 0, longSide)).jpeg)
          .resize(128, 160)
          .png()
          .toBuffer(),
      );
    expect(difference(await shrunk(512), await shrunk(undefined))).toBeLessThan(2.5);
  });

  it.each([
    { width: 180, height: 320 },
    { width: 320, height: 180 },
  ])(
    'frames layers for a film of $width by $height, with the figure running off the bottom',
    async (size) => {
      const { backdrop, subject, nearness } = await poseLayers(
        await sceneOf(drawings.necklace),
        0,
        size,
      );
      expect(backdrop.data).toHaveLength(size.width * size.height * 3);
      expect(nearness).toHaveLength(size.height);
      expect(subject.data[((size.height - 1) * size.width + size.width / 2) * 4 + 3]).toBe(255);
    },
  );

  it('refuses a seventh pose', async () => {
    await expect(renderPose(await sceneOf(drawings.held), 6)).rejects.toThrow(/no pose 6/);
  });

  it('renders any shape, in any category, wherever the seller drags it', async () => {
    const between = (min, max) => fc.double({ min, max, noNaN: true });
    const blob = fc.tuple(between(0, 1), between(0, 1), between(0.02, 0.6));
    const nouns = Object.values(drawings).map(([category, noun]) => [category, noun]);
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...nouns, ...categories.map((category) => [category, null])),
        fc.constantFrom([100, 100], [100, 40], [50, 100], [100, 1], [1, 100]),
        fc.array(blob, { minLength: 1, maxLength: 4 }),
        fc.record({
          x: between(-0.5, 0.5),
          y: between(-0.5, 0.5),
          scale: between(0.3, 2),
          rotation: between(-180, 180),
        }),
        fc.integer({ min: 1, max: 250 }),
        fc.constantFrom(...POSES),
        async ([category, noun], [width, height], blobs, placement, cm, pose) => {
          const svg = blobs.map(
            ([x, y, r]) =>
              `<circle cx="${x * width}" cy="${y * height}" r="${r * 100}" fill="${MAIN}"/>`,
          );
          const scene = await sceneOf([category, noun, cm, width, height, svg.join('')], {
            placement,
          });
          const { subject } = await poseLayers(scene, pose, { width: 96, height: 120 });
          expect(pointsWhere(subject, () => true).length).toBeGreaterThan(200);
        },
      ),
      { seed: 5, numRuns: 90 },
    );
  });
});
