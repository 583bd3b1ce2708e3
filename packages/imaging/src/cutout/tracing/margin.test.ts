import sharp from 'sharp';
import { expect, it } from 'vitest';

import { readRaster } from '../../pixels/raster';
import { withMargin } from './margin';

const disc = (radius: number, ground: string) =>
  readRaster(
    sharp(
      Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="200" height="200">
        <radialGradient id="vignette" r=".7"><stop stop-color="#fff"/><stop offset="1" stop-color="#ddd"/></radialGradient>
        <rect width="200" height="200" fill="${ground}"/><circle cx="100" cy="100" r="${radius}" fill="#246"/></svg>`),
    ).removeAlpha(),
  );

it("gives a tight crop a margin in its ground's colour", async () => {
  const { photo, inner } = await withMargin(await disc(99, '#f0e0d0'));
  expect(inner).toEqual({ left: 50, top: 50, width: 200, height: 200 });
  const { data, width, height } = await readRaster(sharp(photo.jpeg));
  expect([width, height]).toEqual([300, 300]);
  [0xf0, 0xe0, 0xd0].forEach((level, band) => expect(Math.abs(data[band] - level)).toBeLessThan(3));
});

it.each(['#fff', 'url(#vignette)'])('leaves a product with room round it on %s', async (ground) => {
  expect(await withMargin(await disc(60, ground))).toBeNull();
});
