import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { execa } from 'execa';
import { globSync } from 'tinyglobby';

const root = join(import.meta.dirname, '..');

function fingerprintOfSources(): string {
  const sources = globSync(['apps/mobile/**', 'packages/contract/src/**', 'package-lock.json'], {
    cwd: root,
    ignore: ['**/{node_modules,testing}/**', 'apps/mobile/{dist,ios,android}/**', '**/*.test.*'],
  });
  const hash = createHash('sha256');
  for (const source of sources.sort()) hash.update(source).update(readFileSync(join(root, source)));
  return hash.digest('hex');
}

/** The server sends these twins as they are. Browsers take Brotli only over HTTPS, and gzip anywhere. */
function compressExport(): void {
  for (const file of globSync('apps/mobile/dist/**/*.{js,ttf}', { cwd: root, absolute: true })) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  }
}

export async function buildWebApp(): Promise<void> {
  // Written last and inside the export, so that an interrupted or deleted build counts as stale.
  const stamp = join(root, 'apps/mobile/dist', `.built-from-${fingerprintOfSources()}`);
  if (existsSync(stamp)) return;
  console.error('Building the web app...');
  await execa({
    cwd: join(root, 'apps/mobile'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    preferLocal: true,
    stdout: 'ignore',
    stderr: 'inherit',
  })`expo export --platform web`;
  compressExport();
  writeFileSync(stamp, '');
}
