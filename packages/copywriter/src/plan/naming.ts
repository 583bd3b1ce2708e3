import { findKind } from '#contract';

import type { KindEntry, Lexicon, Noun } from '../grammar/lexicon';
import { runTogether, sharesWord, wordsIn } from '../grammar/words';
import type { Identity } from './identify';

export interface Naming {
  noun: Noun;
  /** The product's name when the language has no word for it: cards then carry it as a heading. */
  untranslated?: string;
}

/** The language that photos are read in. */
export const READING_LANGUAGE = 'en';

/** Names that find a kind but would read badly as its noun. */
const shorthand =
  /^(skin ?care( bottle)?|cosmetic.*|d?slr|lp|iphone case|plush|button (up|down)|tee shirt|ball of wool|footwear|eyewear|candy)$/;

const initials = /\b(tv|usb|vr|led|cd|dvd|hdmi)\b/g;

export const looksPlural = (name: string) =>
  /[^sui]s$|\bskis$|\bdice$/i.test(name.replace(/ (of|with|for|in) .*/, ''));

/** The name that the reading used, where the kind's sentences agree with it. */
function nameWithinKind(
  { name }: Identity,
  { names, noun }: KindEntry,
): Pick<Noun, 'text' | 'countable'> {
  const squeezed = (text: string) => runTogether(text).replace(/s$/, '');
  const listed = names.find((known) => squeezed(known) === squeezed(name));
  if (listed) return { text: listed, countable: noun.countable };
  const agrees = looksPlural(name) === noun.plural && !shorthand.test(name);
  // Only a listed name is known to take "a".
  return agrees ? { text: name, countable: false } : noun;
}

function englishNoun(identity: Identity, entry: KindEntry, { grammar }: Lexicon): Noun {
  if (identity.kind) {
    const { text, countable } = nameWithinKind(identity, entry);
    return { ...entry.noun, countable, text: [...identity.modifiers, text].join(' ') };
  }
  const plural = looksPlural(identity.name);
  const form = grammar.forms.findIndex((mark) => mark.endsWith('p') === plural);
  // A phone's keyboard capitalises the first letter; other capitals are meant.
  const text = identity.name.replace(/^\p{Lu}(?=\p{Ll}+( \p{Ll}+)*$)/u, (letter) =>
    letter.toLowerCase(),
  );
  const spelled = text.replace(initials, (letters) => letters.toUpperCase());
  return { text: spelled, form, plural, countable: false };
}

export function namingOf(identity: Identity, entry: KindEntry, lexicon: Lexicon): Naming {
  if (lexicon.language === READING_LANGUAGE) return { noun: englishNoun(identity, entry, lexicon) };
  const { kind, name, modifiers, relative, unnamed } = identity;
  const names = kind ? [[...modifiers.slice(-1), name].join(' '), name] : [];
  const narrower = names.map((english) => lexicon.narrower.get(english)).find(Boolean);
  const hasWord = kind ? kind.id in lexicon.kinds : lexicon.relatives.has(relative ?? '');
  return {
    noun: { ...entry.noun, ...narrower },
    untranslated: hasWord || unnamed ? undefined : name,
  };
}

/** Whether the seller's name says what the product is, so that no noun need follow it. */
export function saysKind(
  name: string,
  { family, kind }: Identity,
  nouns: string[],
  { grammar, language }: Lexicon,
): boolean {
  const endsCompound = (noun: string) =>
    grammar.compounds && wordsIn(name).some((word) => word.endsWith(noun.toLowerCase()));
  // A "chain bag" is the handbag in the photo, but "Honey" may be the name of a candle.
  const named = language === READING_LANGUAGE ? findKind(name) : undefined;
  const isKin =
    named?.family === family ||
    (named?.category === kind?.category && named && named.category !== 'other');
  return isKin || nouns.some((noun) => sharesWord(name, noun, grammar) || endsCompound(noun));
}
