import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { create, type Font } from 'fontkit';

import { type BrandFont, Refusal } from '#contract';

const require = createRequire(import.meta.url);

const WEIGHTS = { regular: '400Regular', bold: '700Bold' };
type Weight = keyof typeof WEIGHTS;

/** It has the most letters of the four, Greek and Hebrew among them. */
const WIDEST_FONT: BrandFont = 'Arimo';

const NAMED_SCRIPTS = {
  emoji: /\p{Extended_Pictographic}|\p{Regional_Indicator}/u,
  Japanese: /\p{sc=Hiragana}|\p{sc=Katakana}/u,
  Chinese: /\p{sc=Han}/u,
  Korean: /\p{sc=Hangul}/u,
  Arabic: /\p{sc=Arabic}/u,
  Hebrew: /\p{sc=Hebrew}/u,
  Thai: /\p{sc=Thai}/u,
  Devanagari: /\p{sc=Devanagari}/u,
};

function fontPath(family: BrandFont, weight: Weight): string {
  const folder = `@expo-google-fonts/${family.toLowerCase().replace(' ', '-')}/${WEIGHTS[weight]}`;
  return require.resolve(`${folder}/${family.replace(' ', '')}_${WEIGHTS[weight]}.ttf`);
}

const opened = new Map<BrandFont, Font>();

function unprintable(text: string, family: BrandFont): string {
  const font = opened.get(family) ?? (create(readFileSync(fontPath(family, 'bold'))) as Font);
  opened.set(family, font);
  // PDFKit sets words left to right, which would scramble a Hebrew sentence.
  const lacks = (letter: string) =>
    !font.hasGlyphForCodePoint(letter.codePointAt(0) ?? 0) || NAMED_SCRIPTS.Hebrew.test(letter);
  return [...text].filter(lacks).join('');
}

/** The file of the brand's font, or of the widest font where the brand's lacks a letter. */
export function fontFileFor(text: string, family: BrandFont, weight: Weight): string {
  if (!unprintable(text, family)) return fontPath(family, weight);
  const missing = unprintable(text, WIDEST_FONT);
  if (!missing) return fontPath(WIDEST_FONT, weight);
  const script = Object.entries(NAMED_SCRIPTS).find(([, letters]) => letters.test(missing));
  const what = script ? `${script[0]} characters` : `"${[...missing][0]}"`;
  throw new Refusal('unprintable', `The catalogue's fonts can't print ${what}, as in "${text}".`);
}

export function assertPrintable(text: string, family: BrandFont): void {
  fontFileFor(text, family, 'bold');
}
