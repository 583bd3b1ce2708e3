import { expect, it } from 'vitest';

import { wholeOf } from '../../pixels/plane';
import { findProduct } from '../finding/find';
import { drawScene } from '../testing/drawn-scene';
import { clearestObject } from './clearest';

const ball = (x: number) =>
  `<circle cx="${x}" cy="300" r="150" fill="#d02828"/><circle cx="${x - 50}" cy="250" r="30" fill="#f08080"/>`;
const BLIND = '<path d="M590 0V600" stroke="#789" stroke-width="380" stroke-dasharray="14 14"/>';

/** Whether the right half stays, of a faint outline over a ball on the left and whatever is there. */
async function keepsRightHalf(shapes: string, mostProminent = 230): Promise<boolean> {
  const { picture, embedding, plane, covers } = await drawScene(shapes + ball(230));
  const finding = await findProduct(picture);
  const vague = plane((x, y) => {
    const isBridge = Math.abs(x - 400) < 30 && Math.abs(y - 300) < 10;
    return isBridge || Math.hypot(Math.abs(x - 400) - 170, y - 300) < 156 ? 1 : -1;
  });
  const prominence = plane((x, y) => 1 - Math.hypot(x - mostProminent, y - 300) / 1000);
  const scene = { finding, view: wholeOf(finding.chance) };
  const clear = await clearestObject(embedding, vague, prominence, scene);
  expect(covers(clear, 230, 300)).toBe(true);
  return covers(clear, 570, 300);
}

it('leaves out a piece of what stands behind the product', async () => {
  expect(await keepsRightHalf(BLIND)).toBe(false);
});

it('keeps what is about as prominent as the crisp part', async () => {
  expect(await keepsRightHalf(BLIND, 360)).toBe(true);
});

it('keeps both of a pair', async () => {
  expect(await keepsRightHalf(ball(570))).toBe(true);
});
