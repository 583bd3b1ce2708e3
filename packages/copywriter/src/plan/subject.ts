import {
  type CopyLanguage,
  type CopyRequest,
  knownMaterials,
  type PlainColour,
  readMaterials,
} from '#contract';

import { type SortedFacts, sortFacts } from '../facts/sort-facts';
import {
  type FamilyEntry,
  type KindEntry,
  type Lexicon,
  lexiconOf,
  type Noun,
} from '../grammar/lexicon';
import { fill } from '../grammar/template';
import { listOf, present, runTogether, sharesWord, wordsIn } from '../grammar/words';
import { type Identity, identify } from './identify';
import { type Traits, traitsOf } from './traits';

/** All that is known of the product, in the language of the cards. */
export interface Subject {
  lexicon: Lexicon;
  noun: Noun;
  /** The product's name when the language has no word for it: cards then carry it as a heading. */
  untranslated?: string;
  kind: KindEntry;
  family: FamilyEntry;
  traits: Traits;
  colours: PlainColour[];
  facts: SortedFacts;
  /** The material in words that can stand inside a sentence. */
  material?: string;
  /** The seller's name for the product already says what it is. */
  nameSaysKind: boolean;
  /** It is bought by a garment's or a shoe's size. */
  worn: boolean;
  shop: string;
}

/** The language that photos are read in. */
const READING_LANGUAGE = 'en';

/** Names that find a kind but would read badly as its noun. */
const shorthand =
  /^(skin ?care|cosmetic.*|d?slr|lp|iphone case|plush|button (up|down)|tee shirt|ball of wool)$/;

const looksPlural = (name: string) => /[^sui]s$/i.test(name.replace(/ (of|with|for|in) .*/, ''));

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

function translatedNoun(
  { kind, name, modifiers }: Identity,
  entry: KindEntry,
  lexicon: Lexicon,
): Noun {
  const names = kind ? [[...modifiers.slice(-1), name].join(' '), name] : [];
  return { ...entry.noun, ...names.map((english) => lexicon.narrower.get(english)).find(Boolean) };
}

function nounFor(identity: Identity, entry: KindEntry, lexicon: Lexicon): Noun {
  const { language, grammar } = lexicon;
  if (language !== READING_LANGUAGE) return translatedNoun(identity, entry, lexicon);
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
  return { text, form, plural, countable: false };
}

const materialWords = new Set(
  wordsIn(
    `${knownMaterials.join(' ')} full top grain solid pure brushed washed waxed glazed polished reclaimed vegetable tanned genuine real vegan filled k ct carat and`,
  ),
);

function materialInWords(typed: string, lexicon: Lexicon, noun: Noun): string | undefined {
  const { grammar, wording, language } = lexicon;
  const parts = readMaterials(typed)?.map(({ share, material }) => {
    const part = wording.materials[material];
    return (
      fill('{share}', { grammar, noun, values: { amount: share, part } }, 'asWritten')?.text ?? part
    );
  });
  if (parts) return listOf(parts, grammar);
  const words = typed.toLowerCase().match(/\p{L}+/gu) ?? [];
  const ordinary = words.length > 0 && words.every((word) => materialWords.has(word));
  if (language !== READING_LANGUAGE || !ordinary || !/^[\w %-]+$/.test(typed)) return undefined;
  return typed.replace(/\b[A-Z][a-z]+/g, (word) => word.toLowerCase());
}

function coloursToName(
  { reading }: CopyRequest,
  traits: Traits,
  facts: SortedFacts,
): PlainColour[] {
  if (traits.colourless || facts.namesColour) return [];
  // "A gold-tone ring in 14k gold" would cast doubt on the seller's word.
  const stated = wordsIn(facts.material);
  const isStatedMetal = (colour: PlainColour) =>
    ['gold', 'silver'].includes(colour) && stated.includes(colour);
  const colours = [...new Set(reading.colours)];
  return isStatedMetal(colours[0]) ? [] : colours.filter((colour) => !isStatedMetal(colour));
}

/** A label can be misread as the product, and its brand is no noun: the seller's name may have one. */
function identityOf({ reading, facts, brand }: CopyRequest, lexicon: Lexicon): Identity {
  const identity = identify(reading, lexicon.language);
  const brands = present([facts.brand, brand.name]).map(runTogether);
  if (identity.kind || !brands.includes(runTogether(reading.product))) return identity;
  const named = identify({ ...reading, product: facts.name ?? '' }, lexicon.language);
  return named.kind
    ? { ...named, modifiers: [] }
    : { ...identity, name: lexicon.kinds[identity.row].noun.text, unnamed: true };
}

export function subjectOf(request: CopyRequest, language: CopyLanguage): Subject {
  const lexicon = lexiconOf(language);
  const identity = identityOf(request, lexicon);
  const kind = lexicon.kinds[identity.row];
  const { family } = identity;
  const traits = traitsOf(family, identity.row);
  const facts = sortFacts(request.facts);
  const noun = nounFor(identity, kind, lexicon);
  const inName = (name: string) => sharesWord(name, facts.name, lexicon.grammar);
  return {
    lexicon,
    noun,
    untranslated:
      identity.kind || identity.unnamed || language === READING_LANGUAGE
        ? undefined
        : identity.name,
    kind,
    family: lexicon.families[family],
    traits,
    colours: coloursToName(request, traits, facts),
    facts,
    material: materialInWords(facts.material, lexicon, noun),
    nameSaysKind: [noun.text, ...kind.names].some(inName),
    worn: ['clothing', 'shoes'].includes(identity.kind?.category ?? request.reading.category),
    shop: request.brand.name,
  };
}
