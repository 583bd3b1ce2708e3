import type { CopyRequest } from '#contract';

import { wholeWords, wordsIn } from '../grammar/words';
import type { Subject } from '../plan/subject';

/** Enough of a word to know it through its endings. */
const STEM_LENGTH = 6;

/**
 * The features and qualities in a text that the seller did not give. Each needs the seller's own
 * word for it: "padded" vouches for no zip.
 */
export function unstatedPromises(
  text: string,
  { reading, facts, brand }: CopyRequest,
  { lexicon }: Subject,
): string[] {
  const stated = [reading.product, brand.name, ...Object.values(facts)].join(' ').toLowerCase();
  const isStated = (word: string) => stated.includes(word.slice(0, STEM_LENGTH));
  const found = text.toLowerCase().match(wholeWords(lexicon.wording.promises, 'g')) ?? [];
  return [...new Set(found)].filter((promise) => !wordsIn(promise).every(isStated));
}
