import { expect, it } from 'vitest';

import { boundsOf, maskOf } from '../../pixels/plane';
import { drawScene } from '../testing/drawn-scene';
import { groundReading } from './belief';
import { withLegs } from './legs';

/** How far down a bench reaches, as a share of the photo, when only its seat was traced. */
async function reachOfBench(legs: string): Promise<number> {
  const { embedding, plane } = await drawScene(
    `${legs}<rect x="120" y="150" width="560" height="180" rx="20" fill="#8a5a30"/>`,
  );
  const inside = (left: number, top: number, right: number, bottom: number) =>
    plane((x, y) => (x > left && x < right && y > top && y < bottom ? 8 : -8));
  const near = inside(64, 90, 736, 552);
  const ground = await groundReading(
    embedding,
    maskOf(near, (at) => near.data[at] < 0),
  );
  const standing = await withLegs(embedding, inside(120, 150, 680, 330), ground);
  const { top, height } = boundsOf(standing)!;
  return (top + height) / standing.height;
}

it('follows thin legs down to their feet', async () => {
  const legs = '<path d="M190 320 160 510M610 320 640 510" stroke="#6a4220" stroke-width="18"/>';
  expect(await reachOfBench(legs)).toBeCloseTo(0.85, 1);
});

it('adds none where there are none', async () => {
  expect(await reachOfBench('')).toBeCloseTo(0.55, 1);
});
