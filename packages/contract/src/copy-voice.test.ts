import { expect, it } from 'vitest';

import { factsSchema } from './copy';
import { claimsLeftOut } from './copy-claims';
import { factsKeptAsTyped, findLanguage, nearestTone } from './copy-voice';

it.each([
  [[], 'plain'],
  [['zesty'], 'plain'],
  [['Friendly', 'cosy'], 'warm'],
  [['Élégant'], 'luxurious'],
  [['minimal', 'cheeky and fun'], 'playful'],
  [['confident', 'kind'], 'bold'],
  [['not playful', 'refined'], 'luxurious'],
])('maps the tone words %j to %s', (words, tone) => {
  expect(nearestTone(words)).toBe(tone);
});

it('finds a language by its code, locale or own name', () => {
  expect(['FR', 'pt-BR', ' Deutsch', 'nl'].map(findLanguage)).toEqual([
    'fr',
    'pt',
    'de',
    undefined,
  ]);
});

it('tells which facts will stay untranslated', () => {
  const facts = factsSchema.parse({
    material: 'oak and brass',
    size: '30 x 40 cm',
    care: 'Wipe clean',
  });
  expect(factsKeptAsTyped(facts, 'en')).toEqual([]);
  expect(factsKeptAsTyped(facts, 'de')).toEqual(['care']);
  expect(factsKeptAsTyped({ ...facts, material: 'bog oak' }, 'de')).toEqual(['material', 'care']);
});

it('tells which claims will be left out', () => {
  expect(
    claimsLeftOut(factsSchema.parse({ notes: 'Eco-friendly dye', brand: 'Sustainable Co' })),
  ).toEqual(['Eco-friendly']);
});
