import { aPhotoFile, heads, savedCopies } from '@/testing/photos';

import { copyForUpload, openPhoto } from './intake';

const size = { width: 3000, height: 4000 };
const MB = 1024 * 1024;

test.each([
  ['an empty file', aPhotoFile(''), 'This file is empty.'],
  ['a PDF', aPhotoFile('%PDF-1.7'), 'not a JPEG, PNG, HEIC, WebP or AVIF'],
  ['a JPEG that will not decode', aPhotoFile(heads.jpeg), 'damaged, cut short'],
  ['a small photo', aPhotoFile(heads.jpeg, { width: 599, height: 400 }), '599 × 400 px'],
  ['a heavy HEIC', aPhotoFile(heads.heic, undefined, 21 * MB), '21 MB; the limit is 20 MB'],
])('names what is wrong with %s', async (_, file, message) => {
  await expect(openPhoto(file)).rejects.toThrow(message);
});

test.each(['jpeg', 'opaquePng', 'heic'])('%s goes up as a fresh JPEG', async (kind) => {
  const file = aPhotoFile(heads[kind], size);
  const copy = await copyForUpload(await openPhoto(file));
  expect(copy.uri).not.toBe(file.uri);
  expect(savedCopies.at(-1)).toMatchObject({ ...size, format: 'jpeg' });
});

test.each([
  ['a transparent PNG', aPhotoFile(heads.alphaPng, size)],
  ['a CMYK JPEG', aPhotoFile(heads.cmyk, size)],
  ['a HEIC that this device cannot decode', aPhotoFile(heads.heic)],
])('%s goes up as it is', async (_, file) => {
  expect((await copyForUpload(await openPhoto(file))).uri).toBe(file.uri);
});

test('a cropped transparent PNG stays a PNG, in whole pixels inside the photo', async () => {
  const photo = await openPhoto(aPhotoFile(heads.alphaPng, size));
  await copyForUpload(photo, { x: 1000.5, y: 0.4, width: 1999.5, height: 700.2 });
  expect(savedCopies.at(-1)).toMatchObject({
    format: 'png',
    crop: { originX: 1000, originY: 0, width: 2000, height: 700 },
  });
});

test('a photo over 8000 px is scaled down, not refused', async () => {
  await copyForUpload(await openPhoto(aPhotoFile(heads.jpeg, { width: 12000, height: 9000 })));
  expect(savedCopies.at(-1)).toMatchObject({ width: 8000, height: 6000 });
});
