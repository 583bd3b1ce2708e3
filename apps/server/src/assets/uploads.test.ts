import { existsSync, readFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';

import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';

import { photoLimits } from '#contract';

import { startEngine } from '../engine/engine';
import { form } from '../testing/client';
import { Harness } from '../testing/harness';
import { familyOf } from '../testing/processes';
import { adDraft } from '../testing/stocked-shop';

const h = new Harness();
const engine = startEngine({ largerModel: false });
const flat = (width = 800, height = 600) =>
  sharp({ create: { width, height, channels: 3, background: '#d85a28' } });
let seller;

beforeAll(async () => {
  await h.open(false);
  h.services.engine.intake = engine.intake;
  seller = await h.seller();
});
afterEach(() => h.audit());
afterAll(() => (engine.close(), h.close()));

const upload = (file) => seller.send('POST', '/assets', form({ name: 'Mug' }, file));

async function pngClaiming(side: number) {
  const png = await flat().png().toBuffer();
  png.writeUInt32BE(side, 16);
  png.writeUInt32BE(side, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

test.each([
  ['empty', async () => '', 'is empty'],
  ['text', async () => 'Dear customer', 'not an image'],
  [
    'SVG',
    async () => '<svg xmlns="http://www.w3.org/2000/svg" width="900" height="900"/>',
    'Use a JPEG',
  ],
  ['cut-short', async () => (await flat().jpeg().toBuffer()).subarray(0, 1500), 'cut short'],
  ['599 px', () => flat(599, 599).jpeg().toBuffer(), 'at least 600 px'],
  ['8001 px', () => flat(8001, 16).jpeg().toBuffer(), 'at most 8000 px'],
  ['huge-header', () => pngClaiming(60_000), 'at most 8000 px'],
  ['one byte too heavy', async () => Buffer.alloc(photoLimits.maxBytes + 1), '20 MB'],
  ['far too heavy', async () => Buffer.alloc(photoLimits.maxBytes * 2), '20 MB'],
])('a bad file (%s) is refused with the cause, in little memory', async (_, make, cause) => {
  const { status, body } = await upload(await make());
  expect([413, 422]).toContain(status);
  expect(body.message).toContain(cause);
  expect((await seller.get('/projects')).projects).toEqual([]);
  const [, ...children] = await familyOf(process.pid);
  for (const { megabytes } of children) expect(megabytes).toBeLessThan(500);
});

test('an upload that declares a gigabyte is refused before any of it is sent', async () => {
  const headers = {
    authorization: `Bearer ${seller.token}`,
    'content-type': 'multipart/form-data; boundary=x',
    'content-length': 2 ** 30,
  };
  const sending = request(`${h.url}/assets`, { method: 'POST', headers });
  sending.flushHeaders();
  const reply = await new Promise((resolve) => sending.on('response', resolve));
  expect([reply.statusCode, (await json(reply)).code]).toEqual([413, 'file_too_large']);
  sending.destroy();
});

test('a PNG named as a JPEG is read by its content, and keeps its transparency', async () => {
  const { body } = await upload(
    await flat(400, 600).extend({ left: 400, background: '#0000' }).png().toBuffer(),
  );
  expect(await sharp(await seller.get(body.asset.mediaUrl)).metadata()).toMatchObject({
    format: 'jpeg',
    width: 800,
  });
  expect(await h.rows('select has_alpha from assets where id = $1', body.asset.id)).toEqual([
    { has_alpha: true },
  ]);
});

test('a reference may be small, and gives its mood', async () => {
  const { id: projectId } = await seller.upload(await flat().jpeg().toBuffer());
  const { asset } = await seller.ok(
    'POST',
    '/assets',
    form({ projectId, kind: 'reference' }, await flat(236, 300).jpeg().toBuffer()),
  );
  expect(asset.mood.warmth).toBeGreaterThan(0);
});

test('an ad card is tagged as generated only if the picture under it is', async () => {
  const jpeg = await flat().jpeg().toBuffer();
  const project = await seller.upload(jpeg);
  await h.work();
  const [pose] = (await h.finished(seller, project, 'campaign', { category: 'bag', poses: 2 }))
    .assets;
  async function tagsOver(assetId) {
    const { asset } = await seller.ok(
      'POST',
      '/ad-cards',
      form({ projectId: project.id, card: JSON.stringify(adDraft(assetId)) }, jpeg),
    );
    return (await sharp(await seller.get(asset.mediaUrl)).metadata()).xmpAsString;
  }
  expect(await tagsOver(pose.id)).toContain('contains-synthetic-performer');
  expect(await tagsOver(project.sourceAssetId)).toBeUndefined();
});

const formats = join(process.env.SAMPLE_PHOTOS ?? '', 'formats');
const hasSamples = existsSync(join(formats, 'expected.json'));

describe.skipIf(!hasSamples)('files as phones and editors save them', () => {
  const samples = hasSamples
    ? JSON.parse(readFileSync(join(formats, 'expected.json'), 'utf8'))
    : [];

  test.each(samples)('$file', async ({ file, uprightWidth: width, uprightHeight: height }) => {
    const { body } = await upload(readFileSync(join(formats, file)));
    if (Math.max(width, height) < photoLimits.minSide)
      return expect(body.message).toContain('at least 600 px');

    const stored = await sharp(await seller.get(body.asset.mediaUrl)).metadata();
    expect([body.asset, stored]).toMatchObject([
      { width, height },
      { width, height, format: 'jpeg' },
    ]);
    expect([stored.exif, stored.xmp, stored.orientation]).toEqual([
      undefined,
      undefined,
      undefined,
    ]);
  });
});
