import { statSync } from 'node:fs';
import { join, parse } from 'node:path';

/** The same for every name of one file: through a link, or in another letter case. */
function identityOf(path: string): string | undefined {
  try {
    const { dev, ino } = statSync(path, { bigint: true });
    return `${dev}:${ino}`;
  } catch {
    return undefined;
  }
}

/** `<stem><extension>` for each photo, numbered where that is taken or is one of the photos. */
export function outputPaths(photos: string[], folder: string, extension: string): string[] {
  const inputs = new Set(photos.map(identityOf).filter(Boolean));
  const taken = new Set<string>();
  const folded = (path: string) => path.normalize('NFC').toLowerCase();
  return photos.map((photo) => {
    const stem = join(folder, parse(photo).name);
    let path = stem + extension;
    for (let copy = 2; taken.has(folded(path)) || inputs.has(identityOf(path)); copy++) {
      path = `${stem}-${copy}${extension}`;
    }
    taken.add(folded(path));
    return path;
  });
}
