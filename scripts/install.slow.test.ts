import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { execa } from 'execa';
import sharp from 'sharp';
import { expect, it, onTestFinished } from 'vitest';

const root = join(import.meta.dirname, '..');
const photo = join(root, 'packages/imaging/src/testing/bottle.jpg');

async function packed(folder) {
  const { stdout } = await execa({ cwd: root })`npm pack --silent --pack-destination ${folder}`;
  return join(folder, stdout.split('\n').at(-1));
}

async function addressOf(server) {
  for await (const line of createInterface(server.stdout)) {
    const [address] = /http:\/\/\S+/.exec(line) ?? [];
    if (address) return address;
  }
}

it.each([
  ['npm pack', packed],
  ['the last commit, by a git URL', () => `git+file://${root}`],
])('makes a picture and serves the app when installed from %s', async (_how, sourceIn) => {
  const cwd = mkdtempSync(join(tmpdir(), 'installed-'));
  onTestFinished(() => rmSync(cwd, { recursive: true }));
  const run = execa({ cwd, env: { ONNXRUNTIME_NODE_INSTALL: 'skip' } });
  await run`npm install --prefix ${cwd} ${await sourceIn(cwd)}`;
  const command = join(cwd, 'node_modules/.bin/product-photo');

  await run`${command} studio ${photo} --backdrop marble --out made`;
  expect(await sharp(join(cwd, 'made/bottle.jpg')).metadata()).toMatchObject({ width: 2048 });

  const server = run({ reject: false })`${command} serve --port 0 --data data`;
  try {
    const address = await addressOf(server);
    expect((await fetch(`${address}/health`)).status).toBe(200);
    const page = await (await fetch(address, { headers: { accept: 'text/html' } })).text();
    const [, script] = /<script src="([^"]+)"/.exec(page);
    expect((await fetch(address + script)).headers.get('content-type')).toContain('javascript');
  } finally {
    server.kill();
    await server;
  }
});
