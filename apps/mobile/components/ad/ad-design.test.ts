import { colorKit } from 'reanimated-color-picker';

import { neutralBrand } from '#contract';
import { anAsset } from '@/testing/records';

import { checkDesign, exportSize, inkOn, startingDesign } from './ad-design';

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
