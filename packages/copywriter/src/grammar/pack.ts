import type { Family, KnownMaterial, PlainColour, Tone } from '#contract';

/*
 * A language is data. Its strings are templates:
 *
 *   {slot}     a value (noun, colour, colourName, brand, material, blend, name, shop, size, use,
 *              use2, use3) or one of the language's own phrases. A template whose slot has no
 *              value is not used. A material with shares, or several, comes as {blend}.
 *   <...>      left out when a slot inside it has no value.
 *   [a|b]      agrees with the noun's number.
 *   [a|b|c|d]  agrees with its gender and number, in the order of `grammar.forms`.
 *
 * {it} is the product as a sentence's subject: the phrase `this` when a card first mentions it, and
 * the phrase `pronoun` afterwards. {them} is the same as an object. Colour, brand and material are
 * also given only that first time.
 *
 * These phrases are optional:
 *
 *   named                          replaces `this` when the product has a name: "the Luna necklace"
 *   handmade, vintage, secondHand  adjectives, one of which is {quality} when the facts say so
 *   qualityQuery                   the search term for that quality
 *   blendOf                        a blend that is mostly {part}
 *
 * In the tables, the colours' advice and the materials' notes, " // " splits alternatives. A row
 * may carry on over indented lines.
 */

export interface Grammar {
  /** The marks that follow a noun in `kinds`. Those that end in p are plural. */
  forms: string[];
  phrases: {
    this: string;
    pronoun: string;
    /** The same two as a sentence's object, for {them}. */
    thisObject: string;
    object: string;
    /** Has no value for a noun that cannot be counted, or once the product has been mentioned. */
    a: string;
    /** Has a value in place of {colour}: from {first}, {second} or {firstName}, {secondName}. */
    twoColours: string;
    /** The product as buyers type it into a search box. */
    query: string;
    title: string;
    /** For a product whose {name} already says what it is. */
    namedTitle: string;
    titleUse: string;
    hashtag: string;
    /** For a product that has no search terms of its own. */
    buyQuery: string;
    giftQuery: string;
    /** Joins the last two items of a list. */
    and: string;
    /** One material of a blend, from {amount} and {part}. */
    share: string;
    [own: string]: string;
  };
  /** Elisions and contractions, applied to each finished sentence but never to the seller's words. */
  polish: [RegExp, string][];
  /** Further rules for every tone but the luxurious one. */
  informal?: [RegExp, string][];
  /** Words left in lower case, where titles take capitals. */
  titleCaseExcept?: string[];
  /** Articles, prepositions and conjunctions. */
  smallWords: string[];
  /** Words join into compounds, so a claim may be the start of a longer word. */
  compounds?: boolean;
  hashtagsKeepAccents?: boolean;
}

export const labelNames = [
  'name',
  'brand',
  'colour',
  'material',
  'size',
  'dimensions',
  'capacity',
  'weight',
  'condition',
  'flaws',
  'care',
  'notes',
] as const;
export type LabelName = (typeof labelNames)[number];

/** What a tone says around the sentences that belong to the kind of product. */
export interface Voice {
  /** Present the product without naming a use. */
  intros: string[];
  /** Whole sentences on what the product is for. */
  pitches: string[];
  /** The same, as a picture's caption. */
  captions: string[];
  /** Stand above a list of uses. */
  listHeads: string[];
  /** End a description or a short post. */
  closers: string[];
  /** Send the reader to the profile's link. */
  linkCalls: string[];
  /** Ask for a comment or a message. */
  replyCalls: string[];
}

export const claimNames = [
  'plated',
  'pearl',
  'diamond',
  'gemstone',
  'genuine',
  'handmade',
  'vintage',
  'origin',
  'organic',
  'certified',
  'waterproof',
  'sunProtection',
  'allergy',
  'health',
  'diet',
  'washing',
  'durable',
  'price',
  'shipping',
  'popularity',
  'scarcity',
  'warranty',
] as const;
export type ClaimName = (typeof claimNames)[number];

export interface Wording {
  /** The label as printed, then others that a seller may type, split by commas. */
  labels: Record<LabelName, string>;
  /** The label of a garment's or a shoe's size, where that has a word of its own. */
  wornSize?: string;
  /** What goes between a label and its value. */
  colon: string;
  measures: string;
  holds: string;
  /** Leads into a seller's note of a flaw. */
  leadIns: { flaw: string; note?: string };
  /** Stands in for flaws that are too long for a short post. */
  seeCondition: string;
  /** The uses as a listing's bullet, which is plain in every tone. */
  goodFor: string;
  /** One line of a list of uses. */
  listItem: string;
  /** Words for the signs that Amazon bans. */
  signs: { degrees: string; about: string };
  /** The adjective, the name, what it goes with when worn, and what it does in a room. */
  colours: Record<PlainColour, [string, string, string, string]>;
  materials: Record<KnownMaterial, string>;
  /** What holds for the material itself, whatever is made of it. */
  materialNotes?: Partial<Record<KnownMaterial, string>>;
  /** Patterns for what only the seller can know. A material's pattern is its name, unless given. */
  claims: Record<ClaimName, string> & Partial<Record<KnownMaterial, string>>;
  /** A pattern for gold and silver as names of colours, which claim no metal. */
  metalLook?: string;
  /** A pattern for the words that mark a note as a flaw. */
  flawWords: string;
  /** Patterns for facts that say it is second-hand, does not work, or is in a child's size. */
  usedWords?: string;
  brokenWords?: string;
  childWords?: string;
  /** A pattern for the words that offer a product as a present. */
  giftWords: string;
  /** A pattern for the features and qualities that a model likes to add of its own accord. */
  promises: string;
  /** A pattern for empty sales talk. */
  filler: string;
}

export type FamilyName = Family | 'general';

export interface LanguagePack {
  grammar: Grammar;
  wording: Wording;
  voices: Record<Tone, Voice>;
  /**
   * A line for each family:
   * `name: plain | warm | playful | luxurious | bold hook | question | who it suits | terms | hashtags | lines`
   * The lines name the product, hold for every member, and make up for a member that has few.
   */
  families: string;
  /**
   * A line for each kind, and for `any`, `any clothing` and `any jewellery`:
   * `id: noun/other names form | three or more uses | lead | tip | search terms | reason | caption | quip`.
   * All the sentences but the tip name the product. A lead can open a card, and so must the first
   * reason where there is only one lead. The `any` lines stop after their terms.
   * A `*` after the form marks a noun that cannot be counted. Uses follow the word for "for",
   * and the first is the one for titles. They are listed together, so a row keeps to
   * one sort: occasions, places or contents. `any broken` and `any child` are optional,
   * here and among the families.
   */
  kinds: string;
  /**
   * The same for names in `plan/relatives.ts`, several to a row if need be. A row may stop after its
   * noun, and an English one leaves the noun out.
   */
  relatives?: string;
  /**
   * `English name: noun` for names narrower than their kind, such as apple juice. The noun has the
   * kind's form; `| form` gives another, where none of the kind's sentences fixes one.
   */
  narrower?: string;
}
