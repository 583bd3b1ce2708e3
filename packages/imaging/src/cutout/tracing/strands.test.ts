import { expect, it } from 'vitest';

import { planeOf } from '../../pixels/plane';
import { withStrands } from './strands';

const GRID = { width: 60, height: 100 };

/** An upright line, 3 cells wide, that runs from row `top` down to row 80. */
const line = (top: number, on: number, off: number) =>
  planeOf(GRID, (at) => {
    const [x, y] = [at % GRID.width, Math.floor(at / GRID.width)];
    return Math.abs(x - 30) <= 1 && y >= top && y <= 80 ? on : off;
  });
const kept = ({ data }: { data: Float32Array }) => Array.from(data, (logit) => logit > 0);

it("follows a fading chain to the picture's edge", () => {
  expect(kept(withStrands(line(40, 3, -6), line(0, -3, 3)))).toEqual(kept(line(0, 1, -1)));
});

it('does not follow a line that ends in the picture, as a shadow does', () => {
  expect(kept(withStrands(line(40, 3, -6), line(15, -3, 3)))).toEqual(kept(line(40, 1, -1)));
});
