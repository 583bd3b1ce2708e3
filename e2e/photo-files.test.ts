import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import sharp from 'sharp';
import { expect } from 'vitest';

import { test } from './support/fixtures';
import { BOTTLE, type Seller } from './support/seller';

const samples = process.env.SAMPLE_PHOTOS;

async function upload(seller: Seller, file: Parameters<Seller['pickFromGallery']>[0]) {
  await seller.pickFromGallery(file);
  // A file that the browser cannot show, such as HEIC, has no crop step.
  const cropped = seller.control('Continue');
  await cropped.or(seller.control('Create project')).waitFor();
  if (await cropped.isVisible()) await cropped.click();
  const { asset } = await seller.nameProduct('Sample');
  await seller.control('Source photo').locator('img').waitFor();
  await seller.tap('Back');
  return { asset, stored: await seller.media(asset) };
}

/** Mean difference of two pictures, in levels of 255, at a size that hides compression. */
async function difference(one: Buffer | string, other: Buffer | string): Promise<number> {
  const small = (picture) =>
    sharp(picture).autoOrient().resize(32, 32, { fit: 'fill' }).removeAlpha().raw().toBuffer();
  const [a, b] = await Promise.all([small(one), small(other)]);
  return a.reduce((sum, level, at) => sum + Math.abs(level - b[at]), 0) / a.length;
}

test('turned and wide-colour photos arrive upright and in true colour', async ({ seller }) => {
  const variants = [
    sharp(BOTTLE).rotate(-90).withMetadata({ orientation: 6 }),
    sharp(BOTTLE).withIccProfile('p3'),
  ];
  for (const variant of variants) {
    const buffer = await variant.jpeg({ quality: 95 }).toBuffer();
    const { asset, stored } = await upload(seller, {
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
      buffer,
    });
    expect(asset).toMatchObject({ width: 1200, height: 1600 });
    expect(await difference(stored, BOTTLE)).toBeLessThan(1.5);
  }
});

test('a photo that is too small is refused with the limit', async ({ seller }) => {
  const buffer = await sharp(BOTTLE).resize(300).toBuffer();
  await seller.pickFromGallery({ name: 'small.jpg', mimeType: 'image/jpeg', buffer });
  await seller.sees(/600/);
  expect(await seller.api('/projects')).toMatchObject({ projects: [] });
});

test.skipIf(!samples)(
  "phones' own files arrive upright and without their location",
  async ({ seller }) => {
    const folder = join(samples, 'formats');
    const expected = JSON.parse(await readFile(join(folder, 'expected.json'), 'utf8'));

    for (const name of ['iphone13-rotated.heic', 'gps-exif.jpg', 'cmyk.jpg', 'png-alpha.png']) {
      const { uprightWidth: width, uprightHeight: height } = expected.find(
        ({ file }) => file === name,
      );
      const { asset, stored } = await upload(seller, join(folder, name));
      expect(asset, name).toMatchObject({ width, height });
      expect(await sharp(stored).metadata(), name).toMatchObject({ format: 'jpeg', space: 'srgb' });
      expect((await sharp(stored).metadata()).exif, name).toBeUndefined();
    }
  },
);
