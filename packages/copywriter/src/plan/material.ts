import { readMaterials } from '#contract';

import { isOrdinaryMaterial } from '../facts/materials';
import type { Lexicon, Noun } from '../grammar/lexicon';
import { fill } from '../grammar/template';
import { listOf } from '../grammar/words';

export interface MaterialWords {
  /** All of it, in the language of the cards. */
  whole?: string;
  /** As titles and sentences put it: "linen" for 100% linen, "wool blend" for 80% wool. */
  short?: string;
  /** Sentences that hold for the material itself. */
  note?: string;
}

/** A blend is named after the material that has more than this share of it. */
const MAIN_SHARE = 50;

function englishWords(typed: string): MaterialWords {
  if (!isOrdinaryMaterial(typed)) return {};
  const whole = typed.replace(/\b[A-Z][a-z]+/g, (word) => word.toLowerCase());
  return { whole, short: whole.replace(/^100 ?% ?/, '') };
}

export function materialWordsOf(typed: string, lexicon: Lexicon, noun: Noun): MaterialWords {
  const { grammar, wording, language } = lexicon;
  const parts = readMaterials(typed);
  if (!parts) return language === 'en' ? englishWords(typed) : {};
  const phrase = (name: string, part: string, amount?: string) =>
    fill(`{${name}}`, { grammar, noun, values: { amount, part } }, 'asWritten')?.text;
  const whole = listOf(
    parts.map(({ share, material }) => {
      const part = wording.materials[material];
      return phrase('share', part, share) ?? part;
    }),
    grammar,
  );
  const [{ share, material }, second] = parts;
  const name = wording.materials[material];
  if (!second && (share === '' || parseFloat(share) === 100))
    return { whole, short: name, note: wording.materialNotes?.[material] };
  return { whole, short: (parseFloat(share) > MAIN_SHARE && phrase('blendOf', name)) || whole };
}
