import { describe, expect, it } from 'vitest';

import { neutralBrand } from './brand';
import { campaignParamsSchema, castFor, suggestScene } from './campaign';
import { planFit } from './campaign-fit';

const stance = { angle: 'eyeLevel', sizeCm: 25 } as const;
const shapeOf = (aspect, foot = () => 1, cutEdges = []) => ({
  width: Math.round(1000 * aspect),
  height: 1000,
  footing: Array.from({ length: 32 }, (_, column) => foot(column / 31)),
  cutEdges,
  warmth: 0,
  doubtful: false,
});

describe('campaign parameters', () => {
  it('need only a category and a count', () => {
    expect(campaignParamsSchema.parse({ category: 'bag', poses: 3 })).toEqual({
      category: 'bag',
      poses: 3,
      film: false,
    });
  });

  it.each([1, 7, 2.5])('name the limits when refusing %s poses', (poses) => {
    const { error } = campaignParamsSchema.safeParse({ category: 'bag', poses });
    expect(error.issues[0].message).toBe('A campaign has 2 to 6 poses.');
  });

  it('reach every look in every scene by seed, unless one is chosen', () => {
    const casts = Array.from({ length: 9 }, (_, seed) => JSON.stringify(castFor({ seed })));
    expect(new Set(casts).size).toBe(9);
    expect(castFor({ seed: 0, look: 'fresh', scene: 'salon' })).toEqual({
      look: 'fresh',
      scene: 'salon',
    });
  });

  it.each([
    ['Dark, moody and a little warm', 'salon'],
    ['Sunny. Never dark or moody.', 'courtyard'],
    ['MINIMAL', 'studio'],
    ['Handmade in Porto', undefined],
  ])('take a scene from the notes "%s"', (visualNotes, scene) => {
    expect(suggestScene({ ...neutralBrand, visualNotes })).toBe(scene);
  });
});

describe('planFit', () => {
  const slanting = (across) => 1 - 0.5 * across;
  const twoToes = (across) => 1 - 0.3 * Math.abs(Math.cos(across * 2 * Math.PI));

  it.each([
    ['bag', 'tote bag', shapeOf(0.8), 'carried', 'handbag'],
    ['bag', 'Rucksack', shapeOf(0.7), 'carried', 'backpack'],
    ['bag', null, shapeOf(1), 'carried', 'handbag'],
    ['glasses', 'sunglasses', shapeOf(2.5), 'worn', 'glasses'],
    ['glasses', 'sunglasses', shapeOf(2.5, slanting), 'held', 'held'],
    ['glasses', 'sunglasses', shapeOf(1.4), 'held', 'held'],
    ['shoes', 'sneakers', shapeOf(2.2), 'worn', 'shoes'],
    ['shoes', 'boots', shapeOf(0.8), 'worn', 'shoes'],
    ['shoes', 'sneakers', shapeOf(0.8, twoToes), 'held', 'held'],
    ['shoes', 'sneakers', shapeOf(2.2, undefined, ['left']), 'held', 'held'],
    ['jewellery', 'hoop earrings', shapeOf(1.5), 'worn', 'earrings'],
    ['jewellery', 'ring', shapeOf(1), 'held', 'held'],
    ['clothing', 'hoodie', shapeOf(0.8), 'worn', 'top'],
    ['clothing', 'dress', shapeOf(0.5), 'worn', 'dress'],
    ['clothing', 'jeans', shapeOf(0.5), 'held', 'held'],
    ['clothing', 'mug', shapeOf(1), 'worn', 'top'],
    ['other', 'sunglasses', shapeOf(2.5), 'held', 'held'],
  ])('%s read as %s (case %#)', (category, product, shape, mode, style) => {
    expect(planFit(category, product, shape, stance)).toMatchObject({ mode, style });
  });

  it('says why a product is held, and which photo would be worn', () => {
    const { advice } = planFit('glasses', 'sunglasses', shapeOf(1.4), stance);
    expect(advice).toMatch(/can't be worn from this photo.*glasses from the front/);
  });

  it('admits when a product is shown smaller than life', () => {
    expect(planFit('other', 'sofa', shapeOf(2), { ...stance, sizeCm: 200 }).advice).toContain(
      'smaller than life',
    );
    expect(planFit('other', 'mug', shapeOf(1), stance).advice).not.toContain('smaller');
  });
});
