import { expect, it } from 'vitest';

import { fitTo } from './meanings';
import { nameProduct } from './name-product';
import { phrases } from './vocabulary';

/** Any name that is not given fits poorly. A step of 0.01 doubles the belief. */
const naming = (fits: Record<string, number>) => nameProduct((name) => fits[name] ?? 0);

it('has a stored meaning for every phrase', async () => {
  const fit = await fitTo([new Float32Array(768).fill(768 ** -0.5)]);
  expect(phrases.filter((phrase) => !(Math.abs(fit(phrase)) < 1))).toEqual([]);
});

it("adds up a kind's names, and offers the runners-up that are worth a tap", () => {
  expect(naming({ rucksack: 0.12, daypack: 0.12, briefcase: 0.115, vase: 0.03 })).toEqual({
    product: 'backpack',
    category: 'bag',
    alternatives: ['briefcase'],
  });
});

it('needs more proof of a rarer product', () => {
  expect(naming({ 'camera strap': 0.125, camera: 0.12 }).product).toBe('camera');
  expect(naming({ 'camera strap': 0.15, camera: 0.12 }).product).toBe('camera strap');
});

it.each([
  ['instant camera', 'camera'],
  ['armchair', 'chair'],
])('says %s only when that fits clearly better than %s', (narrow, wide) => {
  const torn = naming({ [narrow]: 0.126, [wide]: 0.12 });
  expect(torn).toMatchObject({ product: wide, alternatives: [narrow] });
  expect(naming({ [narrow]: 0.15, [wide]: 0.12 }).product).toBe(narrow);
});

it('does not fall back on a word as wide as "bag"', () => {
  expect(naming({ 'tote bag': 0.135, bag: 0.12 }).product).toBe('tote bag');
});

it.each([
  ['toe ring', 'jewellery'],
  ['wetsuit', 'clothing'],
  ['padlock', 'other'],
])('knows the category of a %s, which is no kind', (name, category) => {
  expect(naming({ [name]: 0.15 })).toMatchObject({ product: name, category });
});
