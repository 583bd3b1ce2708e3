import { expect, it } from 'vitest';

import { planeOf } from '../pixels/plane';
import { smoothAlongEdges } from './depth-edges';

const size = { width: 60, height: 12 };
const isBelowStairs = (at: number) => Math.floor(at / 60) > 2 + Math.floor((at % 60) / 10);
const stairs = () => planeOf(size, (at) => Number(isBelowStairs(at)));

it('turns the steps of a shadow into a slope where the depth jumps', () => {
  const shadow = stairs();
  smoothAlongEdges(
    shadow,
    planeOf(size, (at) => (isBelowStairs(at) ? 1.5 : 1.8)),
  );
  const row = shadow.data.subarray(5 * 60, 6 * 60);
  const drops = row.slice(1).map((value, x) => row[x] - value);
  expect(Math.max(...drops)).toBeLessThan(0.1);
});

it('leaves a shadow on one surface alone', () => {
  const shadow = stairs();
  smoothAlongEdges(
    shadow,
    planeOf(size, () => 1.5),
  );
  expect(shadow).toEqual(stairs());
});
