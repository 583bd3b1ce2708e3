import { readFileSync } from 'node:fs';

import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { cardTypes } from '#contract';

import { readSettings, startServer } from '.';
import { Client } from './testing/client';

const photo = readFileSync(
  new URL('../../../packages/imaging/src/testing/bottle.jpg', import.meta.url),
);
let server, seller, project, picture;

// The one path with the real engine: models, sets, figures, ffmpeg and PDFs, each in its process.
beforeAll(async () => {
  server = await startServer(readSettings({}, { port: 0, standIn: true }));
  seller = new Client(server.url);
  await server.ready;
  await (
    await seller.signIn()
  ).ok('POST', '/credits/verify', { store: 'local', receipt: 'credits_60:1' });
  project = await seller.upload(photo, 'Hand wash');
  [picture] = (
    await seller.run(project, 'studio', { backdrop: 'marble', aspectRatio: '4:5' })
  ).assets;
}, 400_000);
afterAll(() => server?.close());

const sizeOf = async (url) => sharp(await seller.get(url)).metadata();

test('the server is healthy once its models are loaded', async () => {
  expect(await seller.get('/health')).toEqual({ status: 'ok' });
});

test('a job sent straight after the upload gives a studio image, and its preview agrees', async () => {
  expect(await sizeOf(picture.mediaUrl)).toMatchObject({
    format: 'jpeg',
    width: 1640,
    height: 2050,
  });
  expect(await sizeOf(picture.thumbnailUrl)).toMatchObject({ format: 'webp', height: 512 });

  const request = {
    assetId: project.sourceAssetId,
    params: { backdrop: 'marble', aspectRatio: '4:5' },
  };
  const { image } = await seller.ok('POST', '/previews/studio', request);
  const small = (bytes) => sharp(bytes).resize(40, 50).raw().toBuffer();
  const [shown, made] = [
    await small(Buffer.from(image.split(',')[1], 'base64')),
    await small(await seller.get(picture.mediaUrl)),
  ];
  expect(
    shown.reduce((sum, value, at) => sum + Math.abs(value - made[at]), 0) / shown.length,
  ).toBeLessThan(3);
});

test('copy on that image describes the product, not its backdrop, and regenerates differently', async () => {
  const { copyResults } = await seller.run(project, 'copy', { language: 'en' }, [picture.id]);
  expect(copyResults.map(({ type }) => type)).toEqual(cardTypes);
  expect(copyResults[0].text).toMatch(/hand wash|soap|bottle/i);
  expect(copyResults[0].text).not.toMatch(/marble/i);

  const [again] = (await seller.run(project, 'copy', { regenerate: 'description' })).copyResults;
  expect(again.text).not.toBe(copyResults[0].text);
});

test('a campaign, its film and a catalogue are made from it', async () => {
  const campaign = await seller.run(project, 'campaign', {
    category: 'other',
    poses: 2,
    film: true,
  });
  expect(String((await sizeOf(campaign.assets[1].mediaUrl)).xmp)).toContain(
    'contains-synthetic-performer',
  );

  const [film] = (await seller.outcome(campaign.filmJobId)).assets;
  expect(film).toMatchObject({ width: 1080, height: 1920, durationSec: 5 });
  expect(String((await seller.get(film.mediaUrl)).subarray(4, 8))).toBe('ftyp');

  const { pdfUrl } = await seller.ok('POST', '/catalogues', {
    title: 'Wiosna żółta',
    assetIds: [picture.id],
  });
  expect(String((await seller.get(pdfUrl)).subarray(0, 4))).toBe('%PDF');
  const refused = await seller.send('POST', '/catalogues', { title: '春', assetIds: [picture.id] });
  expect(refused).toMatchObject({ status: 422, body: { code: 'unprintable' } });
}, 400_000);

test('a brush stroke shows in the preview and in the saved cut-out', async () => {
  const path = `/assets/${project.sourceAssetId}`;
  const before = await seller.product(project.sourceAssetId);
  const edits = [{ type: 'brush', keep: true, radius: 0.05, path: [{ x: 0.1, y: 0.5 }] }];

  const { image, width, height } = await seller.ok('POST', `${path}/cutout-preview`, { edits });
  const alpha = await sharp(Buffer.from(image.split(',')[1], 'base64'))
    .extractChannel('alpha')
    .raw()
    .toBuffer();
  expect(alpha[Math.round(height / 2) * width + Math.round(width / 10)]).toBe(255);
  const after = await seller.ok('PUT', `${path}/cutout-edits`, { edits });
  expect(await sizeOf(after.cutoutUrl)).toMatchObject({ hasAlpha: true, width: after.shape.width });
  expect(after.shape.width).toBeGreaterThan(before.shape.width);
});

test('a photo with no product is said so, and costs nothing', async () => {
  const balance = await seller.balance();
  const wall = await sharp({ create: { width: 800, height: 600, channels: 3, background: '#ccc' } })
    .jpeg()
    .toBuffer();
  const empty = await seller.upload(wall, 'Wall');

  expect(await seller.product(empty.sourceAssetId)).toMatchObject({
    state: 'noProduct',
    message: 'No product found in this photo.',
  });
  expect([(await seller.order(empty)).status, await seller.balance()]).toEqual([422, balance]);
});
