import { knownMaterials, matchKind, type Kind } from '#contract';

import type { FamilyName } from '../grammar/pack';
import { findRelative } from '../plan/relatives';
import { plainColourOf } from './colours';

/** A name for the product that claims nothing about it. */
export interface PlainNoun {
  kind?: Kind;
  /** Known for a kind, and for the other nouns that the writer has sentences for. */
  family?: FamilyName;
  /** A listed name, or else its last word. */
  head: string;
  /** The word before that, as in "sleeping" bag. */
  qualifier?: string;
}

const wordSet = (words: string) => new Set(words.split(' '));

/** What a photo cannot prove, and words that say nothing. */
const unwanted = new Set([
  ...knownMaterials.flatMap((material) => material.split(/[ -]/)),
  ...wordSet(
    'wooden woolen woollen metallic fabric fur furry satin lace diamond pearl gemstone stone wicker',
  ),
  ...wordSet(
    "men's women's mens womens man's woman's ladies ladies' lady's girl's girls boy's boys kid's kids children's child's male female unisex",
  ),
  ...wordSet(
    'handmade vintage antique genuine real natural luxury designer waterproof wireless bluetooth vegan new used',
  ),
  ...wordSet(
    'a an the and or very dark light bright small large big colorful colored multicolored fancy beautiful simple stylish',
  ),
  ...wordSet(
    'product products item items object accessory accessories set pair type kind thing brand',
  ),
]);

const leadIn =
  /^(an? |the )?((pair|set|type|kind|piece|collection|bunch|pile|stack|variety|coil|roll|bar|slice|pack|bottle|jar|box|bag|can|tube) of )+/i;
const tail =
  / (with|in|for|on|of|that|which|from|by|called|named|made|filled|designed|used)( .*|$)/i;

/** "Pair of white Nike sneakers with laces" gives "white Nike sneakers". */
function nounPhrase(answer: string): string {
  const phrase = answer.trim().replace(leadIn, '');
  const ofIsInItsName = matchKind(phrase)?.name.includes(' of ');
  return ofIsInItsName ? phrase : phrase.replace(tail, '');
}

function listedSpelling(kind: Kind, name: string): string {
  const stem = (words: string) => words.replace(/[ -]/g, '').replace(/e?s$|e$/, '');
  return [kind.id, ...kind.synonyms].find((listed) => stem(listed) === stem(name)) ?? kind.id;
}

/**
 * Reduces each of a model's answers to a plain noun, or to nothing. A brand gives itself away by its
 * capital: only a word that some answer has in lower case is taken for a common one.
 */
export function plainNouns(answers: string[]): (PlainNoun | undefined)[] {
  const common = new Set(answers.flatMap((answer) => answer.split(/\s+/)));
  const isPlain = (word = '') =>
    /^[a-z]{2,24}$/.test(word) && common.has(word) && !unwanted.has(word) && !plainColourOf(word);

  return answers.map((answer) => {
    const phrase = nounPhrase(answer).toLowerCase();
    const match = matchKind(phrase);
    const words = phrase.replace(/ set$/, '').split(/\s+/);
    // The last part of "short-sleeve" is no qualifier on its own.
    const qualifierOf = (before = '') =>
      isPlain(before) && words.includes(before) ? before : undefined;
    const relative = findRelative(phrase);
    // The longer name wins: a sleeping bag is no bag.
    if (relative?.name && relative.modifiers.length < (match?.modifiers.length ?? Infinity)) {
      const { family, name, modifiers } = relative;
      return { family, head: name, qualifier: qualifierOf(modifiers.at(-1)) };
    }
    if (match) {
      const { kind, name, modifiers } = match;
      const qualifier = qualifierOf(modifiers.at(-1));
      return { kind, family: kind.family, head: listedSpelling(kind, name), qualifier };
    }
    const head = words[words.length - 1];
    return isPlain(head) ? { head, qualifier: qualifierOf(words.at(-2)) } : undefined;
  });
}

/** The plain form of a single name, such as "sneakers" for "Nike leather sneaker". */
export function plainName(answer: string): string | undefined {
  // The last word is the noun even when it has a capital.
  const lastWord = nounPhrase(answer).toLowerCase().split(/\s+/).slice(-1);
  const [noun] = plainNouns([answer, ...lastWord]);
  return noun && [noun.qualifier, noun.head].filter(Boolean).join(' ');
}
