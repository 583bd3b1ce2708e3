import { colorKit } from 'reanimated-color-picker';

import { adLayoutSchema, neutralBrand } from '#contract';
import { anAsset } from '@/testing/records';

import {
  checkDesign,
  exportSize,
  inkOn,
  shapeOf,
  startingDesign,
  startingLayout,
} from './ad-design';

test('text over its limit, in a script that the font lacks, or none at all, stops the export', () => {
  const design = startingDesign('Linen tote', neutralBrand);
  const check = (changes) => checkDesign({ ...design, ...changes }, anAsset().id);
  expect(check({ badge: ' -30% ' }).draft.badge).toBe('-30%');
  expect(check({ badge: 'x'.repeat(13) })).toMatchObject({
    draft: undefined,
    problem: expect.stringContaining('at most 12'),
  });
  expect(check({ cta: 'セール' }).errors.cta).toBe('The fonts have no Japanese characters.');
  expect(check({ headline: ' ', cta: '' }).draft).toBeUndefined();
});

test("the export's size follows the picture's shape, not its pixels", () => {
  expect(exportSize({ width: 600, height: 800 })).toEqual({ width: 1536, height: 2048 });
  expect(exportSize({ width: 1640, height: 2050 })).toEqual({ width: 1640, height: 2050 });
  expect(exportSize({ width: 8000, height: 4500 })).toEqual({ width: 2048, height: 1152 });
});

test('lettering is readable on any grey and on strong colours', () => {
  const greys = Array.from({ length: 16 }, (_, level) => `#${level.toString(16).repeat(6)}`);
  for (const ground of [...greys, '#ff0000', '#00ff00', '#0000ff', '#ffff00']) {
    expect(colorKit.contrastRatio(ground, inkOn(ground))).toBeGreaterThan(4);
  }
});

test('a banner starts below the product, or above it when only that side has room', () => {
  const place = (above, below) =>
    startingLayout('banner', neutralBrand, { above, below, ground: '#ffffff' }).y;
  expect(place(0.45, 0.2)).toBe(1);
  expect(place(0.3, 0.1)).toBe(0);
  expect(place(0.05, 0.1)).toBe(1);
});

test('lettering starts in the ink that reads on its backdrop', () => {
  for (const ground of ['#f4efe6', '#22304a']) {
    const { cardColour } = startingLayout('lettering', neutralBrand, {
      above: 0.3,
      below: 0.2,
      ground,
    });
    expect(colorKit.contrastRatio(ground, cardColour)).toBeGreaterThan(4.5);
  }
});

test('a design saved with no shape opens as a card', () => {
  const { shape, ...saved } = startingDesign('Linen tote', neutralBrand).layout;
  expect(shapeOf(adLayoutSchema.parse(saved))).toBe('card');
});
