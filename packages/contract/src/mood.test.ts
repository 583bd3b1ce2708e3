import { describe, expect, it } from 'vitest';

import { neutralBrand } from './brand';
import { moodFor, moodSchema, neutralMood, suggestBackdrop } from './mood';

const noting = (visualNotes: string, colours: string[] = []) => ({
  ...neutralBrand,
  visualNotes,
  colours,
});

describe('moodFor', () => {
  it('is neutral with nothing to go on', () => {
    expect(moodFor({ brand: neutralBrand })).toEqual(neutralMood);
  });

  it("follows the brand's notes and first colour", () => {
    expect(moodFor({ brand: noting('WARM, dark and minimal.', ['#112233', '#ffffff']) })).toEqual({
      warmth: 0.5,
      brightness: -0.5,
      vividness: 0,
      tint: '#112233',
      tintFrom: 'brand',
      props: 'hidden',
    });
  });

  it('ignores what the notes refuse', () => {
    const mood = moodFor({ brand: noting('Not dark or moody but warm') });
    expect(mood).toMatchObject({ brightness: 0, warmth: 0.5 });
  });

  it('lets a reference win over the brand', () => {
    const reference = { ...neutralMood, warmth: -0.8, tint: '#0000ff' };
    expect(moodFor({ brand: noting('warm', ['#ff0000']), reference })).toMatchObject({
      warmth: -0.8,
      tint: '#0000ff',
      tintFrom: 'reference',
    });
  });

  it("leans towards the product's own light", () => {
    expect(moodFor({ shape: { warmth: -0.6 } }).warmth).toBe(-0.3);
  });

  it.each([
    [2, 'hidden'],
    [22, 'shown'],
    [90, 'hidden'],
  ])('beside a product of %i cm, props are %s', (sizeCm, props) => {
    expect(moodFor({ stance: { sizeCm } }).props).toBe(props);
  });

  it('dims the set a little round a dull photo', () => {
    expect(moodFor({ stance: { sizeCm: 25, dimness: 1 } }).brightness).toBe(-0.35);
  });

  it('survives a query string', () => {
    const mood = moodFor({ brand: noting('cool, vivid', ['#112233']) });
    const query = Object.fromEntries(
      Object.entries(mood).map(([key, value]) => [key, String(value)]),
    );
    expect(moodSchema.parse(query)).toEqual(mood);
  });
});

describe('suggestBackdrop', () => {
  it.each([
    ['Dark, with lots of marble', 'marble'],
    ['A Parisian café', 'cafe'],
    ['sage green, rustic', 'wood'],
    ['Everything in sage', 'sage'],
    ['No marble. We love the beach', 'coast'],
    ['Just good photos', undefined],
  ])('reads "%s" as %s', (notes, id) => {
    expect(suggestBackdrop(noting(notes))?.id).toBe(id);
  });
});
