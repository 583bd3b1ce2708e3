import { expect, it } from 'vitest';

import { factsToAskFor } from './copy-prompts';
import { findKind, kinds } from './kinds';

it('finds each of at least 200 kinds by each of its names', () => {
  expect(kinds.length).toBeGreaterThanOrEqual(200);
  for (const kind of kinds) {
    for (const name of [kind.id, ...kind.synonyms]) expect(findKind(name)?.id, name).toBe(kind.id);
  }
});

it.each([
  ['Sneaker', 'sneakers'],
  ['dresses', 'dress'],
  ['T shirt', 't-shirt'],
  ['a pair of red boots', 'boots'],
  ['apple juice bottle', 'juice'],
  ['water bottle', 'water bottle'],
  ['mug with lid', 'mug'],
  ['window shade', undefined],
  ['', undefined],
])('reads "%s" as %s', (noun, id) => {
  expect(findKind(noun)?.id).toBe(id);
});

it('asks for what matters to the kind', () => {
  expect(factsToAskFor('camera').map(({ name }) => name)).toEqual(['brand', 'name', 'condition']);
  expect(factsToAskFor('ring')[0].name).toBe('material');
  expect(factsToAskFor('scented candle')[0].question).toContain('scent');
  expect(factsToAskFor('astrolabe')).toHaveLength(3);
});
