import { expect, it } from 'vitest';

import { drawScene } from '../testing/drawn-scene';
import { withoutStubs } from './stubs';

it('drops a weak stub of ground, and keeps a spout that is as weak', async () => {
  const { embedding, plane, covers } = await drawScene(
    '<circle cx="400" cy="300" r="220" fill="#d02828"/><rect x="600" y="282" width="62" height="36" fill="#d02828"/>',
  );
  const traced = plane((x, y) => {
    if (Math.hypot(x - 400, y - 300) < 220) return 8;
    return Math.abs(y - 300) < 18 && Math.abs(x - 400) < 262 ? 1 : -8;
  });
  const tidy = await withoutStubs(embedding, traced);
  expect([150, 400, 650].map((x) => covers(tidy, x, 300))).toEqual([false, true, true]);
});
