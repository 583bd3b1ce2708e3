import { expect, it } from 'vitest';

import { describePatches } from './find/dinov2';
import { outline } from './outline/decoder';
import { embedPicture } from './outline/encoder';
// Every n-th value that PyTorch and transformers give in 32-bit floats for the same pictures.
import reference from './testing/pytorch-outputs.json';

function discOnTiles(width: number, height: number) {
  const data = new Uint8Array(width * height * 3);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const onDisc = (x - width / 2) ** 2 + (y - height / 2) ** 2 < (0.3 * height) ** 2;
      const colour = onDisc
        ? [200, 40 + (x % 32), 30 + (y % 32)]
        : [120 + (x % 64), 150 + (y % 64), 220];
      data.set(colour, (y * width + x) * 3);
    }
  }
  return { data, width, height };
}

/** The cosine between the two, which 8-bit arithmetic keeps just short of 1. */
function agreement(values: ArrayLike<number>, stride: number, expected: number[]): number {
  const sampled = expected.map((_, at) => values[at * stride]);
  const product = expected.reduce((sum, value, at) => sum + value * sampled[at], 0);
  return product / Math.hypot(...expected) / Math.hypot(...sampled);
}

it('runs DINOv2 as PyTorch does', async () => {
  const { stride, features, attention, objectAttention } = reference.find;
  const patches = await describePatches(discOnTiles(224, 168));

  expect([patches.columns, patches.rows]).toEqual([16, 12]);
  expect(agreement(patches.features, stride, features)).toBeGreaterThan(0.94);
  expect(agreement(patches.attention, 3, attention)).toBeGreaterThan(0.97);
  expect(agreement(patches.objectAttention, 3, objectAttention)).toBeGreaterThan(0.97);
});

it('runs SAM 2.1 as PyTorch does, on a picture that is not square', async () => {
  const { stride, logits, quality } = reference.outline;
  const embedding = await embedPicture(discOnTiles(672, 448));
  const [, ...readings] = await outline(embedding, [{ x: 0.5, y: 0.5, role: 'inside' }]);

  const all = readings.flatMap(({ data }) => Array.from(data));
  expect(agreement(all, stride, logits)).toBeGreaterThan(0.99);
  readings.forEach((reading, at) =>
    expect(Math.abs(reading.quality - quality[at])).toBeLessThan(0.1),
  );
});
