import fc from 'fast-check';
import { expect, it } from 'vitest';

import { boundsOf, planeOf, sumOf } from './plane';
import { distanceTo, regionsOf } from './regions';
import { boxBlur, resample } from './resample';
import { conjugateGradient } from './solve';

const masks = fc
  .record({ width: fc.integer({ min: 1, max: 9 }), height: fc.integer({ min: 1, max: 9 }) })
  .chain((size) => {
    const length = size.width * size.height;
    return fc
      .uint8Array({ minLength: length, maxLength: length, max: 1 })
      .map((data) => ({ ...size, data }));
  });
const seeded = { seed: 1, numRuns: 100 };

const offsets = (width: number, a: number, b: number) => [
  Math.abs((a % width) - (b % width)),
  Math.abs(Math.floor(a / width) - Math.floor(b / width)),
];

it('blurs to the mean of the square around each pixel', () => {
  const property = fc.property(masks, fc.nat(11), (mask, radius) => {
    boxBlur(mask, radius).data.forEach((mean, at) => {
      const near = mask.data.filter(
        (_, other) => Math.max(...offsets(mask.width, at, other)) <= radius,
      );
      expect(mean).toBeCloseTo(near.filter(Boolean).length / near.length, 5);
    });
  });
  fc.assert(property, seeded);
});

it('measures distance to within a tenth of the straight line', () => {
  const property = fc.property(
    masks.filter((mask) => sumOf(mask) > 0),
    (mask) => {
      const set = [...mask.data.keys()].filter((at) => mask.data[at]);
      distanceTo(mask, 1).data.forEach((distance, at) => {
        const straight = Math.min(
          ...set.map((other) => Math.hypot(...offsets(mask.width, at, other))),
        );
        expect(Math.abs(distance - straight)).toBeLessThanOrEqual(straight / 10);
      });
    },
  );
  fc.assert(property, seeded);
});

it('finds the connected parts of a mask, the largest first', () => {
  const mask = { width: 4, height: 3, data: Uint8Array.of(1, 0, 0, 1, 0, 1, 0, 1, 0, 1, 1, 1) };
  const parts = regionsOf(mask);
  expect(parts.map(({ pixels }) => pixels.length)).toEqual([6, 1]);
  expect(parts[0].box).toEqual({ left: 1, top: 0, width: 3, height: 3 });
  expect(boundsOf(mask, 1)).toBeNull();
});

it('resamples a view of a plane without shifting it', () => {
  const slope = planeOf({ width: 8, height: 1 }, (x) => x);
  const view = { left: 2, top: 0, width: 2, height: 1 };
  expect([...resample(slope, { width: 4, height: 1 }, view).data]).toEqual([
    1.75, 2.25, 2.75, 3.25,
  ]);
});

it('solves a linear system', () => {
  const solution = new Float32Array(2);
  conjugateGradient(solution, Float32Array.of(6, 7), 5, ([x, y], out) =>
    out.set([4 * x + y, x + 3 * y]),
  );
  expect(solution[0]).toBeCloseTo(1);
  expect(solution[1]).toBeCloseTo(2);
});
