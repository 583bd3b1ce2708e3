import { knownMaterials, matchKind, plainColours, type Kind } from '#contract';

import { wordSet } from '../grammar/words';
import { findRelative } from '../plan/relatives';

/** What a photo cannot prove, and words that say nothing. */
const unwanted = new Set([
  ...knownMaterials.flatMap((material) => material.split(/[ -]/)),
  ...plainColours,
  ...wordSet(
    'jet ivory gray charcoal maroon burgundy crimson scarlet magenta fuchsia rose peach coral amber rust mustard olive lime mint navy teal turquoise cyan aqua indigo violet lavender lilac bronze copper chestnut tan khaki cream nude golden chrome transparent',
  ),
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

const isPlain = (word: string) => /^[a-z]{2,24}$/.test(word) && !unwanted.has(word);

/** The listed name that a phrase ends in, or else its last word, with the words before it. */
function headOf(phrase: string): { head: string; before: string[] } | undefined {
  const [match, relative] = [matchKind(phrase), findRelative(phrase)];
  // The longer name wins: a sleeping bag is no bag.
  if (relative?.name && relative.modifiers.length < (match?.modifiers.length ?? Infinity)) {
    return { head: relative.name, before: relative.modifiers };
  }
  if (match) return { head: listedSpelling(match.kind, match.name), before: match.modifiers };
  const before = phrase.replace(/ set$/, '').split(/\s+/);
  const head = before.pop() ?? '';
  return isPlain(head) ? { head, before } : undefined;
}

/** A name that claims nothing about the product, such as "sneakers" for "Nike leather sneaker". */
export function plainName(answer: string): string | undefined {
  const phrase = nounPhrase(answer);
  const noun = headOf(phrase.toLowerCase());
  const qualifier = noun?.before.at(-1) ?? '';
  // A brand gives itself away by its capital, and the end of "short-sleeve" is no word of its own.
  const qualifies = isPlain(qualifier) && phrase.split(/\s+/).includes(qualifier);
  return qualifies ? `${qualifier} ${noun?.head}` : noun?.head;
}
