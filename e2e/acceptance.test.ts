import { execa } from 'execa';
import sharp from 'sharp';
import { expect } from 'vitest';

import { cardTypes } from '#contract';

import { test } from './support/fixtures';

test('1. a fresh install signs in to an empty Home with 10 credits', async ({ seller }) => {
  await seller.sees('Photograph your first product');
  expect(new URL(seller.page.url()).pathname).toBe('/');
  await seller.control(/\b10 credits/).waitFor();
  expect(await seller.balance()).toBe(10);
});

test('2. a photo is taken, cropped and named, and becomes a project', async ({ seller }) => {
  await seller.tap('New product');
  await seller.tap('Take photo');
  await seller.tap('Square', 'radio');
  await seller.tap('Continue');
  const { asset } = await seller.nameProduct('Linen tote');

  await seller.control('Source photo').locator('img').waitFor();
  expect(asset.kind).toBe('source');
  expect(asset.width).toBe(asset.height);
  await seller.page.goBack();
  await seller.control(/^Linen tote,/).waitFor();
});

test('3 and 4. the marble preview is instant and free, and generating costs 1', async ({
  seller,
  server,
}) => {
  const projectId = await seller.addProduct();
  await seller.openProject('Hand wash', 'Studio');
  await seller.tap('Concept', 'radio');

  // With every reply held back, only the app itself can have changed the preview.
  await server.flip({ delayMs: 20_000 });
  await seller.tap(/^Marble/, 'radio');
  await seller.tap('4:5', 'radio');
  const preview = seller.page.getByLabel(/^Preview: Marble.*4:5/);
  const { width, height } = await preview.boundingBox({ timeout: 10_000 });
  expect(width / height).toBeCloseTo(4 / 5, 1);
  await server.flip({ delayMs: 0 });
  expect(await seller.balance()).toBe(10);

  const job = await seller.settled(await seller.startJob());
  await seller.seesPicture('Image, 4:5');
  expect(job.state).toBe('succeeded');
  expect(await seller.balance()).toBe(9);
  expect((await seller.project(projectId)).assets).toHaveLength(2);

  const saved = await seller.download('Save');
  expect(saved.name).toMatch(/^hand-wash.*\.jpg$/i);
  expect(await sharp(saved.bytes).metadata()).toMatchObject({ width: 1640, height: 2050 });
});

test('5. a failed job is refunded, and the history shows both', async ({ seller, server }) => {
  await seller.addProduct();
  await seller.openProject('Hand wash', 'Studio');
  await server.flip({ failJobs: true });
  const job = await seller.settled(await seller.startJob());

  await seller.sees('Your 1 credit was refunded.');
  expect(job.state).toBe('refunded');
  await seller.page.goto('/wallet');
  await seller.sees('Spend: Studio image');
  await seller.sees('Refund: Studio image');
  expect(await seller.balance()).toBe(10);
});

test('6. with 3 credits a film opens the buy sheet and makes no job', async ({ seller }) => {
  const projectId = await seller.addProduct();
  for (let spent = 0; spent < 7; spent++) {
    await seller.settled(await seller.api('/jobs', { tool: 'copy', projectId }));
  }
  await seller.openProject('Hand wash', 'Pro video');
  await seller.tap('Generate');

  await seller.sees('This needs 8 credits and you have 3.');
  expect((await seller.project(projectId)).jobs.map(({ tool }) => tool)).not.toContain('proVideo');
  expect(await seller.balance()).toBe(3);

  await seller.tap(/^20 credits/);
  await seller.tap('Buy without one');
  await seller.sees('You have 23');
});

test('7. a campaign of 3 poses has one seed and costs 6', async ({ seller }) => {
  await seller.addProduct();
  await seller.openProject('Hand wash', 'Campaign');
  await seller.tap('3', 'radio');
  await seller.seesPicture('Preview of pose 1');
  await seller.sees('6 credits');
  const job = await seller.settled(await seller.startJob());

  await seller.seesPicture('Image, 4:5');
  expect(job).toMatchObject({ state: 'succeeded', cost: 6, params: { seed: expect.any(Number) } });
  expect(job.assets.map(({ jobId }) => jobId)).toEqual([job.id, job.id, job.id]);
  const poses = await Promise.all(job.assets.map((asset) => seller.media(asset)));
  expect(new Set(poses.map((pose) => pose.toString('base64'))).size).toBe(3);
  expect(await seller.balance()).toBe(4);
});

test('8. a grid video needs a fourth picture, and is 9:16 and 5 s long', async ({ seller }) => {
  const projectId = await seller.addProduct();
  await seller.api('/credits/verify', { store: 'local', receipt: 'credits_20:grid-video-check' });
  await seller.addStudioImages(projectId, ['white', 'marble', 'wood']);
  await seller.openProject('Hand wash', 'Grid video');

  for (const place of [1, 2, 3]) await seller.tap(new RegExp(`^Picture ${place}:`), 'checkbox');
  await seller.sees('3 of 4 chosen');
  expect(await seller.control('Generate').isDisabled()).toBe(true);
  await seller.tap(/^Picture 4:/, 'checkbox');
  await seller.startJob();

  const film = await seller.download('Save');
  const { stdout } = await execa({
    input: film.bytes,
  })`ffprobe -v error -of json -select_streams v -show_streams -`;
  const [video] = JSON.parse(stdout).streams;
  expect(video).toMatchObject({ codec_name: 'h264', width: 1080, height: 1920 });
  expect(Number(video.duration)).toBeCloseTo(5, 1);
});

test('9. Copy gives 8 cards, and Copy on one puts its text on the clipboard', async ({
  seller,
}) => {
  await seller.addProduct();
  await seller.openProject('Hand wash', 'Copy');
  const { copyResults } = await seller.settled(await seller.startJob());

  for (const type of cardTypes) await seller.page.getByTestId(`card-${type}`).waitFor();
  expect(copyResults).toHaveLength(8);
  await seller.tap('Copy', 'button', seller.page.getByTestId('card-instagram'));
  await seller.sees('Copied');
  expect(await seller.clipboard()).toBe(copyResults.find(({ type }) => type === 'instagram').text);
});

test('10. an ad card with a badge is saved, for no credits', async ({ seller }) => {
  const projectId = await seller.addProduct();
  await seller.openProject('Hand wash', 'Ad creative');
  await seller.type('Badge', '-30%');
  const saved = await seller.download('Export');

  const picture = sharp(saved.bytes);
  expect(await picture.metadata()).toMatchObject({ format: 'jpeg', width: 1536, height: 2048 });
  const newest = async () => (await seller.project(projectId)).assets[0];
  await expect.poll(newest).toMatchObject({ kind: 'adCard', adCard: { badge: '-30%' } });
  expect(await seller.balance()).toBe(10);
});

test('11 and 12. a catalogue of 5 is shared, and its link dies with the account', async ({
  seller,
}) => {
  const projectId = await seller.addProduct();
  await seller.addStudioImages(projectId, ['white', 'marble', 'wood', 'white']);
  // Desktop Chromium has no share sheet, so one is supplied that notes what it is handed.
  await seller.page.addInitScript(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ url, files }) => {
      window.shared = url ?? (await files[0].slice(0, 5).text());
    };
  });
  const shared = () => seller.page.evaluate(() => window.shared);
  await seller.page.reload();

  await seller.openFromMenu('Catalogue');
  for (const place of [1, 2, 3, 4, 5])
    await seller.tap(new RegExp(`^Picture ${place}:`), 'checkbox');
  await seller.tap('Continue with 5 pictures');
  await seller.type('Title', 'Żółty <b>sklep</b>');
  await seller.tap('Create PDF');
  await seller.tap('Share PDF');
  await expect.poll(shared).toBe('%PDF-');
  await seller.tap('Share link');
  await expect.poll(shared).toMatch(/^http/);
  const link = await shared();
  const asBuyer = await fetch(link);
  expect(asBuyer.status).toBe(200);
  expect(asBuyer.headers.get('content-type')).toBe('application/pdf');
  await asBuyer.arrayBuffer();

  await seller.tap('Close');
  await seller.openFromMenu('Settings');
  await seller.tap('Delete account');
  expect(await seller.control('Delete everything').isDisabled()).toBe(true);
  await seller.type('Type DELETE to confirm', 'DELETE');
  await seller.tap('Delete everything');
  await seller.control('Sign in').waitFor();

  expect((await seller.fetch('/projects')).status).toBe(401);
  expect((await fetch(link)).status).toBe(404);
  await seller.tapSignIn();
  await seller.sees('Photograph your first product');
  expect(await seller.api('/projects')).toMatchObject({ projects: [] });
});
