import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { findKind, kinds, readingSchema } from '#contract';

import { nameProduct } from './name-product';

const name = (...questions: Record<string, number>[]) =>
  nameProduct(
    questions.map((answers) =>
      Object.entries(answers).map(([text, probability]) => ({ text, probability })),
    ),
  );

describe('one answer', () => {
  it.each([
    ["pair of women's black leather loafers", 'loafers', 'shoes'],
    ['pair of white Nike sneakers with laces', 'sneakers', 'shoes'],
    ['Nikon camera', 'camera', 'other'],
    ['gold necklace', 'necklace', 'jewellery'],
    ['short-sleeve shirt', 'shirt', 'clothing'],
    ['bottle of perfume', 'perfume', 'other'],
    ['bowl of blueberries', 'bowl', 'other'],
    ['T shirt', 't-shirt', 'clothing'],
    ['Sneaker', 'sneakers', 'shoes'],
    ['vintage wooden Yamaha metronome', 'metronome', 'other'],
    ['red fire extinguisher on a wall', 'fire extinguisher', 'other'],
    ["men's silk kimono", 'kimono', 'clothing'],
    ['Tripod', 'tripod', 'other'],
    ['green sleeping bag', 'sleeping bag', 'other'],
    ['roll of washi tape', 'washi tape', 'other'],
    ['pair of ski goggles', 'ski goggles', 'glasses'],
  ])('"%s" is named %s', (answer, product, category) => {
    expect(name({ [answer]: 1 })).toMatchObject({ product, category });
  });

  it('that names a kind is given that kind', () => {
    for (const { id, category } of kinds) {
      const naming = name({ [id]: 1 });
      expect([findKind(naming.product)?.id, naming.category]).toEqual([id, category]);
    }
  });
});

describe('several answers', () => {
  it('name a plant and not its pot, unless the pot is all that they see', () => {
    const potted = name({ 'flower pot': 0.7, flowers: 0.12, houseplant: 0.1, fern: 0.08 });
    expect(potted.product).toBe('houseplant');
    expect(potted.alternatives).toContain('flower pot');
    expect(name({ planter: 0.85, plant: 0.15 }).product).toBe('planter');
    expect(name({ pot: 0.6, saucepan: 0.3, plant: 0.1 }).product).not.toBe('plant');
  });

  it('add up by kind, and the rest become alternatives', () => {
    expect(name({ Chair: 0.4, couch: 0.25, 'leather sofa': 0.25, Stool: 0.1 })).toEqual({
      product: 'sofa',
      category: 'other',
      alternatives: ['chair', 'stool'],
      lead: expect.closeTo(0.1),
    });
  });

  it('give the narrower kind when it has fair support', () => {
    expect(name({ Clock: 0.6, 'alarm clock': 0.3 })).toMatchObject({
      product: 'alarm clock',
      alternatives: ['clock'],
    });
    expect(name({ Clock: 0.9, 'alarm clock': 0.05 }).product).toBe('clock');
    expect(name({ Shoes: 0.6, Loafers: 0.3 }).product).toBe('loafers');
    expect(name({ tape: 0.6, 'washi tape': 0.3 }).product).toBe('washi tape');
  });

  it('keep a qualifier only when most agree on it', () => {
    expect(name({ 'Apple Juice': 0.8, 'apple juice': 0.1, juice: 0.1 }).product).toBe(
      'apple juice',
    );
    expect(name({ 'folding chair': 0.4, Chair: 0.6 }).product).toBe('chair');
  });

  it('do not take a word off the label for the product', () => {
    expect(name({ Fernleaf: 0.9, 'bottle of shampoo': 0.1 }).product).toBe('shampoo');
  });

  it('count for less in the capitals of a label', () => {
    expect(name({ HONEY: 0.6, 'bar of soap': 0.3 }).product).toBe('soap');
  });

  it('give each question the same say, however sure of its wording it is', () => {
    expect(name({ vase: 0.05 }, { Jug: 0.6, Vase: 0.3 }).product).toBe('vase');
  });

  it('give the noun that is true either way when it has fair support', () => {
    expect(name({ 'Teddy bear': 0.6, 'Soft toy': 0.3 }).product).toBe('soft toy');
    expect(name({ 'Teddy bear': 0.9, 'Soft toy': 0.1 }).product).toBe('teddy bear');
  });

  it('lend their category to a noun outside the kinds', () => {
    expect(name({ dirndl: 0.6, Clothes: 0.3, Dress: 0.1 })).toMatchObject({
      product: 'dirndl',
      category: 'clothing',
    });
    expect(name({ metronome: 0.9, Hat: 0.05 }).category).toBe('other');
  });
});

it('makes a valid reading of any answers, or of none', () => {
  expect(nameProduct([])).toMatchObject({
    product: 'product',
    category: 'other',
    alternatives: [],
  });
  const text = fc.oneof(
    fc.string(),
    fc.lorem({ maxCount: 8 }),
    fc.stringMatching(/^[a-z]{50,90}$/),
    fc.constant('constructor'),
  );
  fc.assert(
    fc.property(
      fc.array(fc.record({ text, probability: fc.float({ min: 0, max: 1, noNaN: true }) })),
      (answers) => {
        readingSchema.parse({ ...nameProduct([answers]), colours: [], labelText: [] });
      },
    ),
    { seed: 4 },
  );
});
