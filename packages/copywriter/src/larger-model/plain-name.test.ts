import { expect, it } from 'vitest';

import { plainName } from './plain-name';

it.each([
  ['Nike leather sneaker', 'sneakers'],
  ['Pair of white Nike sneakers with laces', 'sneakers'],
  ["women's wooden Theodolite", 'theodolite'],
  ['blue sleeping bag', 'sleeping bag'],
  ['short-sleeve shirt', 'shirt'],
  ['chest of drawers', 'chest of drawers'],
  ['napkin ring', 'napkin ring'],
  ['hobo bag', 'hobo bag'],
  ['navy tuning fork', 'tuning fork'],
  ['charcoal sweater', 'sweater'],
  ['product', undefined],
  ['', undefined],
])('reduces %j to %j', (answer, name) => {
  expect(plainName(answer)).toBe(name);
});
