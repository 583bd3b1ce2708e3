import { mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';

import { outputPaths } from './output-paths';

it('numbers the outputs of photos that share a name', () => {
  expect(outputPaths(['a/mug.jpg', 'b/mug.heic', 'Mug.png', 'cup.v2.jpg'], 'to', '.png')).toEqual([
    'to/mug.png',
    'to/mug-2.png',
    'to/Mug-3.png',
    'to/cup.v2.png',
  ]);
});

it('never names an input, even through a linked folder', () => {
  const folder = mkdtempSync(join(tmpdir(), 'outputs-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const [photo, link] = [join(folder, 'mug.jpg'), join(folder, 'link')];
  writeFileSync(photo, 'photo');
  symlinkSync(folder, link);
  expect(outputPaths([photo], link, '.jpg')).toEqual([join(link, 'mug-2.jpg')]);
});

it('gives every photo an output of its own', () => {
  const photo = fc.constantFrom('a.jpg', 'A.png', 'a-2.jpg', 'a-3.jpg', 'x/a.jpg', 'a-2-2.jpg');
  const distinct = (photos) =>
    new Set(outputPaths(photos, 'to', '.jpg').map((path) => path.toLowerCase())).size;
  fc.assert(
    fc.property(fc.array(photo), (photos) => distinct(photos) === photos.length),
    { seed: 1 },
  );
});
