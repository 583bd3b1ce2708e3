import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll } from 'vitest';

/** Call at the top of a test file. The folder goes after the file's other hooks have run. */
export function temporaryFolder(): (...names: string[]) => string {
  const root = mkdtempSync(join(tmpdir(), 'product-photo-'));
  afterAll(() => rmSync(root, { recursive: true, force: true }));
  return (...names) => join(root, ...names);
}
