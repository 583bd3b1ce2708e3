import { expect, it } from 'vitest';

import { planeOf } from '../pixels/plane';
import { standsInGrass } from './grass';

const SIZE = { width: 200, height: 200 };
const ball = planeOf(SIZE, (at) => Number(Math.hypot((at % 200) - 100, at / 200 - 100) < 70));

it.each([
  ['grass', [90, 140, 40], 0.4, true],
  ['green paper', [90, 140, 40], 0, false],
  ['a mint blanket', [120, 190, 170], 0.4, false],
  ['gravel', [140, 130, 110], 0.4, false],
])('tells whether %s is grass', (_, colour, grain, isGrass) => {
  const data = Uint8Array.from(
    { length: 200 * 200 * 3 },
    (_, at) => colour[at % 3] * (1 - grain * (Math.floor(at / 9) % 2)),
  );
  expect(standsInGrass({ picture: { ...SIZE, channels: 3, data }, alpha: ball })).toBe(isGrass);
});
