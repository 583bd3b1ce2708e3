import { copyFileSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { execa } from 'execa';
import sharp from 'sharp';
import { afterAll, expect, it } from 'vitest';

import { cardTypes } from '#contract';

const root = join(import.meta.dirname, '../../../..');
const cwd = mkdtempSync(join(tmpdir(), 'command-'));
copyFileSync(join(root, 'packages/imaging/src/testing/bottle.jpg'), join(cwd, 'bottle.jpg'));
afterAll(() => rmSync(cwd, { recursive: true }));

const run = (args, env = {}) =>
  execa(join(root, 'bin/product-photo.js'), args, { cwd, env, reject: false });

it.each([
  ['one process', []],
  ['several', ['gone-2.jpg', 'gone-3.jpg']],
])('cuts out what it can in %s, and names each photo that fails', async (_where, more) => {
  writeFileSync(join(cwd, 'notes.jpg'), 'not a photo');
  const wall = { width: 900, height: 900, channels: 3, background: '#ccc' };
  await sharp({ create: wall }).toFile(join(cwd, 'wall.jpg'));

  const photos = ['notes.jpg', 'gone.jpg', 'wall.jpg', 'bottle.jpg', ...more];
  rmSync(join(cwd, 'cut'), { recursive: true, force: true });
  const { exitCode, stderr } = await run(['cutout', ...photos, '--out', 'cut']);

  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/notes\.jpg: .*JPEG/);
  expect(stderr).toContain('gone.jpg: no such file or directory');
  expect(stderr).toContain('wall.jpg: No product found in this photo.');
  expect(readdirSync(join(cwd, 'cut'))).toEqual(['bottle.png']);
  const made = await sharp(join(cwd, 'cut/bottle.png')).metadata();
  expect(made).toMatchObject({ width: 1200, height: 1600, channels: 4 });
});

it('makes a studio picture beside its photo without overwriting it', async () => {
  const options = ['--backdrop', 'marble', '--ratio', '4:5', '--out', '.'];
  expect(await run(['studio', 'bottle.jpg', ...options])).toMatchObject({ exitCode: 0 });
  const sizeOf = (name) => sharp(join(cwd, name)).metadata();
  expect(await sizeOf('bottle-2.jpg')).toMatchObject({ width: 1640, height: 2050 });
  expect(await sizeOf('bottle.jpg')).toMatchObject({ width: 1200, height: 1600 });
});

it('lists the backdrops', async () => {
  const { stdout } = await run(['studio', '--list']);
  expect(stdout.split('\n')).toEqual(expect.arrayContaining(['white', 'marble', 'wood']));
});

it('prints the same eight cards for the same photo, with the facts as typed', async () => {
  const options = ['--facts', 'BRAND : Fernleaf\r\n\r\nsize: 300 ml ', '--json'];
  const { stdout } = await run(['copy', 'bottle.jpg', 'bottle.jpg', ...options]);
  const [first, second] = stdout.split('\n').map((line) => JSON.parse(line));
  expect(first).toMatchObject({ photo: 'bottle.jpg', reading: { category: 'other' } });
  expect(first.cards.map(({ type }) => type)).toEqual(cardTypes);
  expect(first.cards[0].text).toMatch(/Fernleaf[^]*300 ml/);
  expect(second).toEqual(first);
});

it.each([
  [['studio', 'bottle.jpg', '--backdrop', 'moon', '--out', 'x'], {}, 'marble'],
  [['copy', 'bottle.jpg', '--language', 'klingon'], {}, 'klingon'],
  [['copy', 'bottle.jpg', '--marketplace', 'souk'], {}, 'etsy'],
  [['serve'], { DATABASE_URL: 'mysql://shop' }, 'DATABASE_URL'],
])('refuses %j in one line that names the cause', async (args, env, cause) => {
  const { exitCode, stderr } = await run(args, env);
  expect(exitCode).toBe(1);
  expect(stderr.split('\n')).toEqual([expect.stringContaining(cause)]);
});
