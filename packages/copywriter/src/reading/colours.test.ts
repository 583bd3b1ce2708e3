import { describe, expect, it } from 'vitest';

import type { Category, PlainColour } from '#contract';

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

async function coloursOf(said: PlainColour | null, fills: string[], category: Category = 'other') {
  return chooseColours(
    said ? { [said]: 0.95 } : {},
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
    expect(await coloursOf(null, [fill, fill])).toEqual([colour]);
  });
});

describe("the model's colour", () => {
  it('stands for a shade that the pixels cannot tell', async () => {
    expect(await coloursOf('blue', ['#161c30'])).toEqual(['blue']);
    expect(await coloursOf('grey', ['#c0c0c0'])).toEqual(['grey']);
  });

  it('stands for a white thing in shade or in blue light', async () => {
    expect(await coloursOf('white', ['#a8a8a8', '#a0a0a0', '#e0e0e0'])).toEqual(['white']);
    expect(await coloursOf('white', ['#b8cadb'])).toEqual(['white']);
  });

  it('is overruled when the product has none of it', async () => {
    expect(await coloursOf('white', Array(9).fill('#2a8a3a'))).toEqual(['green']);
  });

  it('is needed for a metal, but on jewellery', async () => {
    expect(await coloursOf('gold', ['#c9a03c'])).toEqual(['gold']);
    expect(await coloursOf('yellow', ['#e0c030'])).toEqual(['yellow']);
    expect(await coloursOf('white', ['#c9a03c', '#7a5a1e'], 'jewellery')).toEqual(['gold']);
    expect(await coloursOf('red', ['#c01822'], 'jewellery')).toEqual(['red']);
  });
});

it('adds a second colour only when it is large and not shading', async () => {
  expect(await coloursOf('red', ['#c01822', '#c01822', '#fff'])).toEqual(['red', 'white']);
  expect(await coloursOf('red', Array(7).fill('#c01822').concat('#fff'))).toEqual(['red']);
  expect(await coloursOf('black', ['#111', '#111', '#666'])).toEqual(['black']);
});

it('names no colour for a cut-out that is all but transparent', async () => {
  expect(await coloursOf('red', ['#ff000060'])).toEqual([]);
});
