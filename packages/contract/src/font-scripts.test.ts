import { createRequire } from 'node:module';

import { openSync } from 'fontkit';
import { expect, test } from 'vitest';

import { brandFonts } from './brand';
import { missingScript } from './font-scripts';

test.each(brandFonts)("a script is refused exactly when %s's file lacks it", (name) => {
  const folder = `@expo-google-fonts/${name.toLowerCase().replace(' ', '-')}/700Bold`;
  const font = openSync(
    createRequire(import.meta.url).resolve(`${folder}/${name.replace(' ', '')}_700Bold.ttf`),
  );
  const samples = [
    'Żółć İğş -30%',
    'Скидка ґї',
    'Έκπτωση',
    'מבצע',
    'セール',
    '特价',
    '세일',
    'خصم',
    'ลด',
    'छूट',
    'ფასი',
  ];
  for (const text of samples) {
    const hasAll = [...text].every((letter) => font.hasGlyphForCodePoint(letter.codePointAt(0)));
    expect([text, missingScript(text, name) === undefined]).toEqual([text, hasAll]);
  }
});

test('the missing script is named, with a font that has it', () => {
  expect(missingScript('Έκπτωση', 'Oswald')).toBe('Oswald has no Greek letters. Choose Arimo.');
  expect(missingScript('Big セール', 'Arimo')).toBe('The fonts have no Japanese characters.');
  expect(missingScript('50 µl 🔥', 'Oswald')).toBeUndefined();
});
