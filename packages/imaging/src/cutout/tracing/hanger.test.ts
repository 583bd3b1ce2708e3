import { expect, it } from 'vitest';

import { drawScene } from '../testing/drawn-scene';
import { withoutHanger } from './hanger';

const SHIRT =
  '<path d="M330 130H470L620 220 580 300 520 270V580H280V270L220 300 180 220Z" fill="#2850a0"/>';

/** Whether a place stays, of a shirt with something on top that was traced with it. */
async function keeps(top: string, x: number, y: number): Promise<boolean> {
  const { picture, embedding, plane, covers } = await drawScene(SHIRT + top);
  const traced = plane((across, down) =>
    picture.data[(Math.floor(down) * picture.width + Math.floor(across)) * 3 + 2] < 190 ? 8 : -8,
  );
  const bare = await withoutHanger(embedding, traced, picture);
  expect(covers(bare, 400, 300)).toBe(true);
  return covers(bare, x, y);
}

it('keeps a collar of another colour', async () => {
  expect(await keeps('<path d="M335 105H465L475 150H325Z" fill="#c02020"/>', 400, 120)).toBe(true);
});

it('takes away a plastic hanger whose hook and body are one piece', async () => {
  const hanger = '<path d="M335 130 394 100V40H406V100L465 130Z" fill="#202020"/>';
  expect(await keeps(hanger, 400, 115)).toBe(false);
});
