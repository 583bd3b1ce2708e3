import type { CopyLanguage, CopyRequest, PlainColour } from '#contract';

import { type SortedFacts, sortFacts } from '../facts/sort-facts';
import { type FamilyEntry, type KindEntry, type Lexicon, lexiconOf } from '../grammar/lexicon';
import { echoes, present, runTogether, wholeWords, wordsIn } from '../grammar/words';
import { type Circumstances, circumstancesOf } from './circumstances';
import { type Identity, identify } from './identify';
import { type MaterialWords, materialWordsOf } from './material';
import { type Naming, namingOf, READING_LANGUAGE, saysKind } from './naming';
import { type Traits, traitsOf } from './traits';

/** All that is known of the product, in the language of the cards. */
export interface Subject extends Naming, Circumstances {
  lexicon: Lexicon;
  kind: KindEntry;
  family: FamilyEntry;
  traits: Traits;
  colours: PlainColour[];
  /** The seller's word for the colour, where it can stand before the noun. */
  ownColour?: string;
  facts: SortedFacts;
  material: MaterialWords;
  /** The seller's name for the product already says what it is. */
  nameSaysKind: boolean;
  /** It is bought by a garment's or a shoe's size. */
  worn: boolean;
  /** Nothing says that it is used or flawed, so it may be sold as a present. */
  giftable: boolean;
  shop: string;
}

/** A lead and a reason each, for the description and the listing. */
const LEADS_WANTED = 2;
const LINES_WANTED = 4;

/** Colours that go without saying, or that would cast doubt: "a gold-tone ring in 14k gold". */
const impliedBy: Partial<Record<PlainColour, string[]>> = {
  gold: ['gold', 'brass'],
  silver: ['silver', 'steel', 'aluminium', 'titanium'],
  brown: ['wood', 'oak', 'walnut', 'pine', 'beech', 'bamboo', 'copper'],
  beige: ['wood', 'oak', 'pine', 'beech', 'bamboo', 'straw', 'rattan', 'jute'],
};

function coloursToName(
  { reading }: CopyRequest,
  traits: Traits,
  facts: SortedFacts,
): PlainColour[] {
  if (traits.colourless || facts.colour) return [];
  const material = wordsIn(facts.material);
  const named = wordsIn([facts.name, ...facts.proseNotes].join(' '));
  const isImplied = (colour: PlainColour) =>
    impliedBy[colour]?.some(
      (word) => material.includes(word) || (word === colour && named.includes(word)),
    );
  // "Multicoloured" already covers every other colour, and adds nothing after one.
  if (reading.colours[0] === 'multicoloured') return ['multicoloured'];
  const colours = [...new Set(reading.colours)].filter((colour) => colour !== 'multicoloured');
  return isImplied(colours[0]) ? [] : colours.filter((colour) => !isImplied(colour));
}

/** Only English has no agreement to get wrong, and "a gold ring" would claim the metal. */
function ownColourOf({ colour }: SortedFacts, { language }: Lexicon): string | undefined {
  const isAdjective = /^[a-z]{3,12}( [a-z]{3,12})?$/i.test(colour);
  const misleads =
    /gold|silver|brass|copper|bronze|oak|walnut|pine|denim|pearl|various|assorted|see|any/i;
  return language === READING_LANGUAGE && isAdjective && !misleads.test(colour)
    ? colour.toLowerCase()
    : undefined;
}

/** Readings that name the packaging, or nothing. */
const vague = /^(product|item|object|bottle|box|tube|tin|can|container|package|packet)$/i;

/** Where the photo gave no noun, or a label's brand in place of one, the seller's name may have it. */
function identityOf({ reading, facts, brand }: CopyRequest, lexicon: Lexicon): Identity {
  const identity = identify(reading, lexicon.language);
  const brands = present([facts.brand, brand.name]).map(runTogether);
  const isBrand = brands.includes(runTogether(reading.product));
  if (identity.kind || !(isBrand || vague.test(reading.product))) return identity;
  const named = identify({ ...reading, product: facts.name ?? '' }, lexicon.language);
  if (named.kind) return { ...named, modifiers: [] };
  if (named.relative) return { ...named, name: named.relative };
  return isBrand
    ? { ...identity, name: lexicon.kinds[identity.row].noun.text, unnamed: true }
    : identity;
}

function areAlike(one: string, other: string): boolean {
  const opening = (line: string) => /^\p{L}+ \p{L}+/u.exec(line)?.[0];
  return echoes(one, other).length > 1 || (opening(one) ?? one) === opening(other);
}

/** The kind's row, or a relative's laid over the general one, with the family's lines to fill up. */
function entryOf({ row, relative, family }: Identity, lexicon: Lexicon): KindEntry {
  const general = lexicon.kinds[row] ?? lexicon.kinds.any;
  const own = relative ? lexicon.relatives.get(relative) : undefined;
  const { leads, reasons } = own ?? (row === 'any' ? { leads: [], reasons: [] } : general);
  const owned = [...leads, ...reasons];
  const filling = lexicon.families[family].lines.filter(
    (line) => !owned.some((other) => areAlike(line, other)),
  );
  const hasEnough = owned.length >= LINES_WANTED || (own !== undefined && owned.length > 0);
  const found = hasEnough ? owned : [...owned, ...filling];
  const lines = found.length > 0 ? found : [...general.leads, ...general.reasons];
  const leadCount = Math.max(leads.length, LEADS_WANTED);
  const { captions, quips } = own ?? general;
  return {
    ...general,
    ...own,
    // A post does better to borrow a sentence than to say only that the product exists.
    captions: captions.length > 0 ? captions : found.slice(0, LEADS_WANTED),
    quips: quips.length > 0 ? quips : found.slice(LEADS_WANTED),
    leads: lines.slice(0, leadCount),
    reasons: lines.slice(leadCount),
    tips: own?.tips.length ? own.tips : general.tips,
  };
}

/** A watch that does not run keeps its name and search terms, and none of its promises. */
function recast(kind: KindEntry, family: FamilyEntry, row: string, lexicon: Lexicon) {
  const { noun, names, terms } = kind;
  const { terms: wider, hashtags } = family;
  return {
    kind: { ...(lexicon.kinds[row] ?? lexicon.kinds.any), noun, names, terms },
    family: lexicon.families[row] ?? { ...lexicon.families.general, terms: wider, hashtags },
  };
}

/** Something used or flawed is not offered as a present. */
function withoutGiving(kind: KindEntry, { wording }: Lexicon): KindEntry {
  const giving = wholeWords(wording.giftWords);
  return { ...kind, reasons: kind.reasons.filter((reason) => !giving.test(reason)) };
}

export function subjectOf(request: CopyRequest, language: CopyLanguage): Subject {
  const lexicon = lexiconOf(language);
  const identity = identityOf(request, lexicon);
  const kind = entryOf(identity, lexicon);
  const family = lexicon.families[identity.family];
  const traits = traitsOf(identity.family, identity.relative ?? identity.row);
  const facts = sortFacts(request.facts);
  const naming = namingOf(identity, kind, lexicon);
  const circumstances = circumstancesOf(facts, naming.noun, lexicon);
  const worn = ['clothing', 'shoes'].includes(identity.kind?.category ?? request.reading.category);
  const childSized = circumstances.forChildren && worn && identity.family !== 'baby';
  const otherRow = circumstances.broken ? 'any broken' : childSized && 'any child';
  const isOld = circumstances.quality === 'vintage' || circumstances.quality === 'secondHand';
  const isNew = !(isOld || facts.flawed || circumstances.broken);
  return {
    ...naming,
    ...circumstances,
    ...(otherRow
      ? recast(kind, family, otherRow, lexicon)
      : { kind: isNew ? kind : withoutGiving(kind, lexicon), family }),
    lexicon,
    traits: otherRow ? { ...traits, setting: undefined } : traits,
    giftable: isNew && traits.gift !== false,
    colours: coloursToName(request, traits, facts),
    ownColour: ownColourOf(facts, lexicon),
    facts,
    material: materialWordsOf(facts.material, lexicon, naming.noun),
    nameSaysKind: saysKind(facts.name, identity, [naming.noun.text, ...kind.names], lexicon),
    worn,
    shop: request.brand.name,
  };
}
