import sharp from 'sharp';
import { expect, it } from 'vitest';

import type { Box } from '../pixels/plane';
import { closeUpOf } from './close-up';

/** The close-up of a black box on a white photo: its size, and the share of it that is the box. */
async function closeUpOfBox(frame: Box) {
  const size = { width: 440, height: 200 };
  const { left, top, width, height } = frame;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}"><rect x="${left}" y="${top}" width="${width}" height="${height}"/></svg>`;
  const jpeg = await sharp(Buffer.from(svg)).flatten({ background: 'white' }).jpeg().toBuffer();
  const closeUp = sharp(await closeUpOf({ ...size, jpeg, alpha: null }, frame));
  const [shown, { channels }] = await Promise.all([closeUp.metadata(), closeUp.stats()]);
  return { width: shown.width, height: shown.height, share: 1 - channels[0].mean / 255 };
}

it.each([
  ['in the middle', { left: 200, top: 50, width: 50, height: 100 }, [115, 115]],
  ['in a corner', { left: 390, top: 100, width: 50, height: 100 }, [115, 115]],
  ['wider than the photo is tall', { left: 0, top: 75, width: 400, height: 50 }, [440, 200]],
])('shows the whole of a product %s, and some ground', async (_, frame, [width, height]) => {
  const share = (frame.width * frame.height) / (width * height);
  expect(await closeUpOfBox(frame)).toEqual({ width, height, share: expect.closeTo(share, 2) });
});
