import { describe, expect, it } from 'vitest';

import type { Category } from '#contract';

import { chooseColours } from './colours';
import { paletteOf } from './pixel-colours';
import { drawn } from './testing/drawn';

/** Equal stripes with gaps of transparency between them. */
function stripes(...fills: string[]): Promise<Buffer> {
  return drawn(
    fills
      .map((fill, at) => `<rect x="${at * 60}" width="50" height="600" fill="${fill}"/>`)
      .join(''),
  );
}

async function coloursOf(said: string, fills: string[], category: Category = 'other') {
  return chooseColours(
    [{ text: said, probability: 0.95 }],
    await paletteOf(await stripes(...fills)),
    category,
  );
}

describe('the pixels alone', () => {
  it.each([
    ['#141416', 'black'],
    ['#f4f3f0', 'white'],
    ['#85878a', 'grey'],
    ['#c01822', 'red'],
    ['#7a1226', 'red'],
    ['#f29ab8', 'pink'],
    ['#f07c14', 'orange'],
    ['#f2d01e', 'yellow'],
    ['#5c6b2a', 'green'],
    ['#1c2850', 'blue'],
    ['#6a2c9a', 'purple'],
    ['#6b4226', 'brown'],
    ['#d8c3a0', 'beige'],
  ])('call %s %s', async (fill, colour) => {
    expect(await coloursOf('Unanswerable', [fill, fill])).toEqual([colour]);
  });
});

describe("the model's colour", () => {
  it('is made a plain word', async () => {
    expect(await coloursOf('Navy', ['#161c30'])).toEqual(['blue']);
    expect(await coloursOf('Gray', ['#c0c0c0'])).toEqual(['grey']);
  });

  it('stands for a white thing in shade or in blue light', async () => {
    expect(await coloursOf('White', ['#a8a8a8', '#a0a0a0', '#e0e0e0'])).toEqual(['white']);
    expect(await coloursOf('White', ['#b8cadb'])).toEqual(['white']);
  });

  it('is overruled when the product has next to none of it', async () => {
    expect(await coloursOf('White', Array(9).fill('#2a8a3a').concat('#fff'))).toEqual(['green']);
  });

  it('is needed for a metal, but on jewellery', async () => {
    expect(await coloursOf('Gold', ['#c9a03c'])).toEqual(['gold']);
    expect(await coloursOf('Yellow', ['#e0c030'])).toEqual(['yellow']);
    expect(await coloursOf('White', ['#c9a03c', '#7a5a1e'], 'jewellery')).toEqual(['gold']);
    expect(await coloursOf('Red', ['#c01822'], 'jewellery')).toEqual(['red']);
  });
});

it('adds a second colour only when it is large and not shading', async () => {
  expect(await coloursOf('Red', ['#c01822', '#c01822', '#fff'])).toEqual(['red', 'white']);
  expect(await coloursOf('Red', Array(7).fill('#c01822').concat('#fff'))).toEqual(['red']);
  expect(await coloursOf('Black', ['#111', '#111', '#666'])).toEqual(['black']);
});

it('names no colour for a cut-out that is all but transparent', async () => {
  expect(await coloursOf('Red', ['#ff000060'])).toEqual([]);
});
