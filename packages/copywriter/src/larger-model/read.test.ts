import { expect, it } from 'vitest';

import { drawn, drawnMug } from '../reading/testing/drawn';
import { readWithLargerModel } from './read';
import { answers, mockModel } from './testing/mock-model';

async function coloursOf(cutoutPng: Buffer) {
  const reply = { product: 'scarf', alternatives: [], category: 'other', colour: 'multicoloured' };
  const { server } = await mockModel(answers(reply));
  return (await readWithLargerModel(cutoutPng, server)).colours;
}

it('takes "multicoloured" for a product of many colours, and for no other', async () => {
  const stripes = ['#c81e1e', '#1e64c8', '#e6c81e', '#1e9646'].map(
    (fill, index) =>
      `<rect x="${100 + index * 100}" y="100" width="100" height="400" fill="${fill}"/>`,
  );
  expect(await coloursOf(await drawn(stripes.join('')))).toEqual(['multicoloured']);
  expect(await coloursOf(await drawnMug('#c81e1e'))).toEqual(['red']);
});
