import sharp from 'sharp';
import { expect, it } from 'vitest';

import type { Box } from '../pixels/plane';
import { closeUpOf } from './close-up';

/** The close-up of a black box on a white photo: its size, and the share of it that is the box. */
async function closeUpOfBox(frame: Box) {
  const size = { width: 900, height: 400 };
  const { left, top, width, height } = frame;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}"><rect x="${left}" y="${top}" width="${width}" height="${height}"/></svg>`;
  const jpeg = await sharp(Buffer.from(svg)).flatten({ background: 'white' }).jpeg().toBuffer();
  const closeUp = sharp(await closeUpOf({ ...size, jpeg, alpha: null }, frame));
  const [shown, { channels }] = await Promise.all([closeUp.metadata(), closeUp.stats()]);
  return { width: shown.width, height: shown.height, share: 1 - channels[0].mean / 255 };
}

it.each([
  ['in the middle', { left: 400, top: 100, width: 100, height: 200 }, [230, 230]],
  ['in a corner', { left: 800, top: 200, width: 100, height: 200 }, [230, 230]],
  ['wider than the photo is tall', { left: 0, top: 150, width: 800, height: 100 }, [900, 400]],
])('shows the whole of a product %s, and some ground', async (_, frame, [width, height]) => {
  const share = (frame.width * frame.height) / (width * height);
  expect(await closeUpOfBox(frame)).toEqual({ width, height, share: expect.closeTo(share, 2) });
});
