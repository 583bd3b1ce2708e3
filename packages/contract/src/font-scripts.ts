import { brandFonts, type BrandFont } from './brand';

const fontsWithScript: [name: string, letters: RegExp, fonts: readonly BrandFont[]][] = [
  ['Latin', /\p{Script=Latin}/u, brandFonts],
  ['Cyrillic', /\p{Script=Cyrillic}/u, brandFonts],
  ['Greek', /\p{Script=Greek}/u, ['Arimo']],
  ['Hebrew', /\p{Script=Hebrew}/u, ['Arimo']],
  ['Japanese', /[\p{Script=Hiragana}\p{Script=Katakana}]/u, []],
  ['Chinese or Japanese', /\p{Script=Han}/u, []],
  ['Korean', /\p{Script=Hangul}/u, []],
  ['Arabic', /\p{Script=Arabic}/u, []],
  ['Thai', /\p{Script=Thai}/u, []],
  ['Devanagari', /\p{Script=Devanagari}/u, []],
];

/** Digits, signs and emoji belong to no script. */
const lettersOfAScript = /(?!\p{Script=Common})\p{L}/gu;

/** Names the script in `text` that the font cannot set, and a font that can. */
export function missingScript(text: string, font: BrandFont): string | undefined {
  for (const letter of text.match(lettersOfAScript) ?? []) {
    const script = fontsWithScript.find(([, letters]) => letters.test(letter));
    if (!script) return `The fonts don't have the script of "${letter}".`;
    const [name, , fonts] = script;
    if (fonts.includes(font)) continue;
    return fonts.length > 0
      ? `${font} has no ${name} letters. Choose ${fonts[0]}.`
      : `The fonts have no ${name} characters.`;
  }
  return undefined;
}
