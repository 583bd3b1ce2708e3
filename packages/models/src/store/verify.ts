import { createHash } from 'node:crypto';
import { createReadStream, type Stats } from 'node:fs';
import { readFile, stat, writeFile } from 'node:fs/promises';

import type { PinnedFile } from './manifest';

export async function sha256Of(path: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path)) hash.update(chunk as Buffer);
  return hash.digest('hex');
}

const stampPath = (path: string) => `${path}.verified`;
const stampText = (pin: PinnedFile, stats: Stats) => `${pin.sha256} ${stats.mtimeMs}\n`;

/** Notes that the file matched its hash, so that later starts need not read it all again. */
export async function stampVerified(path: string, pin: PinnedFile): Promise<void> {
  // A read-only folder is fine: its files are hashed at each start instead.
  await writeFile(stampPath(path), stampText(pin, await stat(path))).catch(() => {});
}

/** The runtime loads a damaged weights file without complaint, so only its hash is trusted. */
export async function isIntact(path: string, pin: PinnedFile): Promise<boolean> {
  const stats = await stat(path).catch(() => null);
  if (stats?.size !== pin.bytes) return false;

  const stamp = await readFile(stampPath(path), 'utf8').catch(() => null);
  if (stamp === stampText(pin, stats)) return true;

  if ((await sha256Of(path)) !== pin.sha256) return false;
  await stampVerified(path, pin);
  return true;
}
