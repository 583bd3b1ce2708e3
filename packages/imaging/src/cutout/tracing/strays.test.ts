import { expect, it } from 'vitest';

import { planeOf } from '../../pixels/plane';
import { withoutStrays } from './strays';

const GRID = { width: 100, height: 100 };

/** Whether a square piece stays, beside a body of this width at the left. */
function keepsPiece({ body = 50, left = 90, side = 2 }) {
  const logits = planeOf(GRID, (at) => {
    const [x, y] = [at % 100, Math.floor(at / 100)];
    return (x > 0 && x <= body) || (x >= left && x < left + side && y >= 50 && y < 50 + side)
      ? 5
      : -5;
  });
  return withoutStrays(logits).data[50 * 100 + left] > 0;
}

it('drops a speck that lies far from the product', () => {
  expect(keepsPiece({})).toBe(false);
});

it('keeps a speck beside it, a real piece, and the link of a chain', () => {
  expect([{ left: 54 }, { side: 8 }, { body: 5, side: 1 }].map(keepsPiece)).toEqual([
    true,
    true,
    true,
  ]);
});
