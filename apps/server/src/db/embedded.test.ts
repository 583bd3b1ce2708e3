import { cpSync, fsyncSync, mkdirSync, writeFileSync } from 'node:fs';

import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { grantCredits, readSettings, startServer } from '..';
import { Client } from '../testing/client';
import { temporaryFolder } from '../testing/folders';
import { quickEngine } from '../testing/quick-engine';

vi.mock('node:fs', async (original) => {
  const fs = await original();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

const inTemp = temporaryFolder();
const settingsFor = (folder) => readSettings({}, { port: 0, data: inTemp(folder) });
const start = (folder) => startServer(settingsFor(folder), { engine: quickEngine() });
let server;

beforeAll(async () => {
  // What a kill during the very first start leaves behind.
  mkdirSync(inTemp('data', 'database.new'), { recursive: true });
  writeFileSync(inTemp('data', 'database.new', 'PG_VERSION'), '');
  server = await start('data');
});
afterAll(() => server.close());

test('each commit is synced to disk before it is answered', async () => {
  const seller = await new Client(server.url).signIn();
  for (const name of ['A', 'B', 'C']) {
    fsyncSync.mockClear();
    await seller.ok('PUT', '/brand', { name });
    expect(fsyncSync).toHaveBeenCalled();
  }
});

test('a second server on the same folder is refused', async () => {
  await expect(start('data')).rejects.toThrow('Another server is using the data folder');
});

test('the operator grants credits through the running server, and a seller cannot', async () => {
  const seller = await new Client(server.url).signIn();
  expect(await grantCredits(settingsFor('data'), seller.id, 25)).toBe(35);
  await expect(grantCredits(settingsFor('data'), crypto.randomUUID(), 1)).rejects.toThrow(
    'No account has the id',
  );
  await expect(grantCredits(settingsFor('data'), seller.id, -5)).rejects.toThrow('whole number');
  expect(
    (await seller.send('POST', '/operator/credits', { userId: seller.id, credits: 1 })).status,
  ).toBe(401);
});

test('a copy of the data folder restores sessions, credits, pictures and links', async () => {
  const seller = await new Client(server.url).signIn();
  const project = await seller.upload();
  const [picture] = (await seller.run(project)).assets;
  const { pdfUrl } = await seller.ok('POST', '/catalogues', {
    title: 'Spring',
    assetIds: [picture.id],
  });
  const paths = [picture.mediaUrl, pdfUrl, '/credits'];
  const before = await Promise.all(paths.map(seller.get));
  await server.close();

  cpSync(inTemp('data'), inTemp('restored'), { recursive: true });
  server = await start('restored');
  seller.url = server.url;
  expect(await Promise.all(paths.map(seller.get))).toEqual(before);
  expect((await seller.run(project)).state).toBe('succeeded');
  expect(await grantCredits(settingsFor('data'), seller.id, 1)).toBe(10);
});
