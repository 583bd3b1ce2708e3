import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';

import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { photoLimits, Refusal } from '#contract';

import { takeIn, thumbnail } from './take-in';

const ORANGE = [220, 90, 40];

const flat = (width = 800, height = 600, background = `rgb(${ORANGE})`) =>
  sharp({ create: { width, height, channels: 3, background } });

const grainy = () =>
  sharp(
    Buffer.alloc(700 * 600 * 3).map((_, at) => (at * at) % 251),
    { raw: { width: 700, height: 600, channels: 3 } },
  );

async function colourAt(bytes: Buffer, left: number, top: number) {
  const pixel = sharp(bytes, { ignoreIcc: true }).extract({ left, top, width: 1, height: 1 });
  return [...(await pixel.raw().toBuffer())];
}

/** The mean difference between two pictures, out of 255, with their profiles ignored. */
async function difference(...pictures: Buffer[]) {
  const [a, b] = await Promise.all(
    pictures.map((bytes) =>
      sharp(bytes, { ignoreIcc: true }).resize(96, 96, { fit: 'fill' }).raw().toBuffer(),
    ),
  );
  return a.reduce((sum, value, at) => sum + Math.abs(value - b[at]), 0) / a.length;
}

describe('takeIn', () => {
  it('keeps the pixels of a plain JPEG exactly, without its tags or an appended film', async () => {
    const tagged = await grainy()
      .withExif({ IFD0: { Make: 'SecretCam' }, IFD3: { GPSLatitudeRef: 'N' } })
      .jpeg()
      .toBuffer();
    const { jpeg } = await takeIn(Buffer.concat([tagged, Buffer.from('ftypmp42 SecretFilm')]));

    expect(jpeg.includes('Secret')).toBe(false);
    const [before, after] = await Promise.all([tagged, jpeg].map((b) => sharp(b).raw().toBuffer()));
    expect(after.equals(before)).toBe(true);
  });

  it('turns a photo upright', async () => {
    const onItsSide = await flat().withMetadata({ orientation: 6 }).jpeg().toBuffer();
    expect(await takeIn(onItsSide)).toMatchObject({ width: 600, height: 800 });
  });

  it.each([
    ['Display P3', () => flat().withIccProfile('p3').jpeg({ quality: 100 })],
    ['16-bit Display P3', () => flat().toColourspace('rgb16').withIccProfile('p3').png()],
    ['16-bit', () => flat().toColourspace('rgb16').png()],
    ['WebP', () => flat().webp({ lossless: true })],
    ['AVIF', () => flat().avif({ quality: 90, effort: 0 })],
  ])('gives true sRGB for %s', async (_, save) => {
    const { jpeg } = await takeIn(await save().toBuffer());
    const colour = await colourAt(jpeg, 10, 10);
    colour.forEach((value, band) => expect(Math.abs(value - ORANGE[band])).toBeLessThan(4));
  });

  it.each(['srgb', 'rgb16', 'b-w'])('keeps the transparency of a %s PNG', async (space) => {
    const framed = flat(400, 400).extend({ left: 400, background: '#0000' });
    const png = await sharp(await framed.png().toBuffer())
      .toColourspace(space)
      .png()
      .toBuffer();
    const { jpeg, alpha } = await takeIn(png);

    expect(await colourAt(jpeg, 10, 10)).toEqual([255, 255, 255]);
    expect((await colourAt(alpha!, 10, 10))[0]).toBe(0);
    expect((await colourAt(alpha!, 700, 10))[0]).toBe(255);
  });

  it('does not take an opaque alpha channel for a cut-out', async () => {
    expect((await takeIn(await flat().ensureAlpha().png().toBuffer())).alpha).toBeNull();
  });

  it.each([600, 8000])('accepts %i px, which is on the limit', async (side) => {
    expect((await takeIn(await flat(side, 200).jpeg().toBuffer())).width).toBe(side);
  });

  it.each([
    [/empty/, async () => Buffer.alloc(0)],
    [/not an image/, async () => Buffer.from('name,price\n')],
    [/^SVG files/, async () => Buffer.from('<svg width="900" height="900"/>')],
    [/^GIF files/, () => flat().gif().toBuffer()],
    [/599 px.*600 px/, () => flat(599, 400).jpeg().toBuffer()],
    [/8001 px.*8000 px/, () => flat(8001, 40).jpeg().toBuffer()],
    [/20\.1 MB.*20 MB/, async () => Buffer.alloc(photoLimits.maxBytes + 1)],
  ])('refuses with %s', async (message, make) => {
    await expect(takeIn(await make())).rejects.toThrow(message);
  });

  it('refuses a header that claims billions of pixels', async () => {
    const png = await flat().png().toBuffer();
    png.writeUInt32BE(90_000, 16);
    png.writeUInt32BE(90_000, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    await expect(takeIn(png)).rejects.toMatchObject({ code: 'image_too_large' });
  });

  it.each(['jpeg', 'png', 'webp'] as const)('refuses a %s cut short anywhere', async (format) => {
    const whole = await grainy().toFormat(format).toBuffer();
    const lengths = fc.integer({ min: 12, max: Math.floor(whole.length * 0.99) });
    await fc.assert(
      fc.asyncProperty(lengths, async (length) => {
        await expect(takeIn(whole.subarray(0, length))).rejects.toThrow(/cut short/);
      }),
      { seed: 1, numRuns: 15 },
    );
  });

  it('refuses a JPEG with its middle missing', async () => {
    const whole = await grainy().jpeg().toBuffer();
    const gapped = Buffer.concat([whole.subarray(0, whole.length >> 1), whole.subarray(-2)]);
    await expect(takeIn(gapped)).rejects.toThrow(/cut short/);
  });

  it('reads a JPEG with the faulty scan header that some Samsung phones write', async () => {
    const quirky = await grainy().jpeg().toBuffer();
    quirky[quirky.indexOf(Buffer.from([0xff, 0xda])) + 12] = 0;
    await expect(sharp(quirky).raw().toBuffer()).rejects.toThrow(/SOS/);
    await expect(sharp((await takeIn(quirky)).jpeg).stats()).resolves.toBeDefined();
  });

  it('gives a readable photo or a refusal, whichever header byte is spoilt', async () => {
    const whole = await flat().jpeg().toBuffer();
    await fc.assert(
      fc.asyncProperty(fc.nat(300), fc.nat(255), async (at, value) => {
        const result = await takeIn(Buffer.from(whole).fill(value, at, at + 1)).catch((e) => e);
        if (result instanceof Refusal) return;
        expect((await sharp(result.jpeg).raw().toBuffer()).length).toBe(
          result.width * result.height * 3,
        );
      }),
      { seed: 1, numRuns: 150 },
    );
  });
});

it('makes a thumbnail that keeps transparency', async () => {
  const small = await thumbnail(await flat().ensureAlpha(0.5).png().toBuffer(), 200);
  expect(await sharp(small).metadata()).toMatchObject({ width: 200, height: 150, hasAlpha: true });
});

const samples = process.env.SAMPLE_PHOTOS;

describe.skipIf(!samples)('files as phones and editors save them', () => {
  const read = (file: string) => readFileSync(join(samples!, 'formats', file));
  const stored = async (file: string) => (await takeIn(read(file))).jpeg;
  const expected: { file: string; uprightWidth: number; uprightHeight: number }[] = samples
    ? JSON.parse(read('expected.json').toString())
    : [];

  it.each(expected)('$file is upright and bare', async ({ file, uprightWidth, uprightHeight }) => {
    if (Math.max(uprightWidth, uprightHeight) < photoLimits.minSide) {
      return expect(stored(file)).rejects.toMatchObject({ code: 'image_too_small' });
    }
    const jpeg = await stored(file);
    const { width, height, exif, xmp, icc, iptc, channels } = await sharp(jpeg).metadata();
    expect([width, height, channels]).toEqual([uprightWidth, uprightHeight, 3]);
    expect([exif, xmp, icc, iptc].filter(Boolean)).toEqual([]);
    expect(jpeg.includes('ftyp')).toBe(false);
  });

  it.each([2, 3, 4, 5, 6, 7, 8])('EXIF orientation %i looks like the upright one', async (turn) => {
    const pair = [1, turn].map((number) => stored(`exif-orientation-${number}.jpg`));
    expect(await difference(...(await Promise.all(pair)))).toBeLessThan(2);
  });

  it.each([
    ['adobe-rgb.jpg', 1],
    ['png-16bit.png', 1],
    ['png-interlaced.png', 1],
    ['png-palette.png', 1.5],
    ['cmyk.jpg', 8],
  ])('%s has the colours of its sRGB original', async (file, tolerance) => {
    const original = read('../products/mug-black-yellow-01.jpg');
    expect(await difference(await stored(file), original)).toBeLessThan(tolerance);
  });

  it('converts a Display P3 HEIC, whose raw values would look dull', async () => {
    const { default: decode } = await import('heic-decode');
    const spread = (data: ArrayLike<number>, step: number) => {
      let sum = 0;
      for (let at = 0; at < data.length; at += step) sum += Math.abs(data[at] - data[at + 1]);
      return sum;
    };
    const raw = await decode({ buffer: read('iphone11-gps.heic') });
    const converted = await sharp(await stored('iphone11-gps.heic'))
      .raw()
      .toBuffer();
    expect(spread(converted, 3) / spread(raw.data, 4)).toBeGreaterThan(1.1);
  });

  it.each(['iphone8-rotated.heic', 'avif-8bit.avif'])('refuses half of %s', async (file) => {
    const whole = read(file);
    await expect(takeIn(whole.subarray(0, whole.length >> 1))).rejects.toThrow(/cut short/);
  });
});
