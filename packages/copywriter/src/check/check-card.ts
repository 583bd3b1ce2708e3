import {
  type Card,
  cardRules,
  type CopyRequest,
  findLanguage,
  listingParts,
  listingRules,
  type Marketplace,
  splitTags,
} from '#contract';

import { asSentence, present, runTogether, wholeWords, wordsIn } from '../grammar/words';
import { type Subject, subjectOf } from '../plan/subject';
import { unsupportedClaims, unsupportedNumbers } from './claims';
import { fieldProblems, listProblems } from './fields';

/** Follows the words that make the claim. */
export const UNSUPPORTED = "is a claim that the seller's facts do not support.";

function flawsStated({ facts }: Subject): string[] {
  return present([facts.condition, ...facts.flawNotes]);
}

function limitProblems({ type, text }: Card, marketplace: Marketplace, subject: Subject): string[] {
  const { grammar } = subject.lexicon;
  if (type !== 'marketplace') return fieldProblems('The text', text, cardRules[type], grammar);
  const rules = listingRules[marketplace];
  const { title, bullets, tags } = listingParts(text);
  const barred = rules.barred?.exec(bullets.join('\n'))?.[0];
  return present([
    ...fieldProblems('The title', title, rules.title, grammar),
    ...listProblems('bullet', bullets, rules.bullets, grammar),
    ...listProblems('tag', splitTags(tags, marketplace), rules.tags, grammar),
    barred &&
      !flawsStated(subject).join().includes(barred) &&
      `${rules.name} does not allow "${barred}".`,
  ]);
}

/** The flaws of which a text does not have every word, in its order. */
export function missingFlaws(text: string, subject: Subject): string[] {
  const flaws = flawsStated(subject);
  if (flaws.length === 0) return [];
  // Amazon has some signs spelled out, and a long flaw may run over two bullets.
  const { signs } = subject.lexicon.wording;
  const spelledOut = new Set(wordsIn(`${Object.values(signs).join(' ')} eur gbp`));
  const letters = (words: string) =>
    wordsIn(words)
      .filter((word) => !spelledOut.has(word))
      .join('');
  const written = letters(text);
  return flaws.filter((flaw) => !written.includes(letters(flaw)));
}

/** Every flaw must appear where a buyer decides. */
function flawProblems({ type, text }: Card, subject: Subject): string[] {
  if (type !== 'description' && type !== 'marketplace') return [];
  return missingFlaws(text, subject).map(
    (flaw) =>
      `The ${flaw === subject.facts.condition ? 'condition' : 'flaw'} must be given word for word: "${flaw}".`,
  );
}

const blemishes: [RegExp, string][] = [
  [/\*\*|__|`|^#{1,6} |\]\(|^\s*\* |<\/?[a-z][^>]*>/im, 'markdown or HTML'],
  [/\[[^\]\n]*\]|[{}]|lorem ipsum|\b(undefined|TBD|TODO|XXX)\b/, 'a placeholder'],
  [/(…|\.\.\.|\p{L}-|,)$|\ufffd/u, 'text that is cut off'],
];

/** Invisible, and no letter, digit or space. */
const SELLERS_WORDS = '\u2063';

/** Only the writer's own words are judged: the seller's stay as typed, whatever they look like. */
function ownWords(text: string, subject: Subject): string {
  const { facts, shop, untranslated, noun, kind } = subject;
  const typedNoun = kind.names.includes(noun.text) ? undefined : noun.text;
  const { name, brand, material, size, condition, care, flawNotes, labelledNotes, proseNotes } =
    facts;
  const typed = present([
    name,
    brand,
    material,
    // Its translation is the seller's word too.
    subject.material.whole,
    size,
    condition,
    care,
    shop,
    untranslated,
    typedNoun,
    ...flawNotes,
    ...labelledNotes,
    ...proseNotes,
  ]);
  const names = present([untranslated, brand, shop, ...kind.terms]).map(runTogether);
  const isName = (tag: string) => names.includes(tag) || tag.startsWith(runTogether(noun.text));
  const untagged = text.replace(/#[^\s#]+/g, (tag) =>
    isName(runTogether(tag)) ? SELLERS_WORDS : tag,
  );
  return typed
    .sort((a, b) => b.length - a.length)
    .reduce((rest, words) => rest.replace(asTyped(words), SELLERS_WORDS), untagged);
}

/** Matches the seller's words whole and in any case, with or without their last full stop. */
function asTyped(words: string): RegExp {
  const escaped = words.replace(/(?<=[^.])\.$/, '').replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return new RegExp(`(?<![\\wÀ-ÿ-])${escaped}(?![\\wÀ-ÿ-])`, 'gi');
}

function wordingProblems(own: string, request: CopyRequest, subject: Subject): string[] {
  const { lexicon, kind, noun, facts } = subject;
  const typed = present([
    ...Object.values(request.facts),
    // As printed, which is without any green claim.
    ...[facts.material, facts.size, facts.condition, facts.care, ...facts.flawNotes],
    request.brand.name,
    noun.text,
    subject.untranslated,
  ]);
  const stated = typed.join('\n');
  const evidence = {
    stated,
    material: request.facts.material,
    names: [request.facts.name, request.facts.brand, request.brand.name].join(),
    nouns: [...kind.names, ...kind.terms],
  };
  const claims = unsupportedClaims(own, evidence, lexicon.language);
  const filler = wholeWords(lexicon.wording.filler).exec(own)?.[0];
  const repeatable = own
    .split(/(?<=[.!?])\s+|\n+/)
    .filter((sentence) => wordsIn(sentence).length > 4)
    .map(asSentence);
  const typedAlike = (pattern: RegExp) => typed.some((words) => pattern.test(words));
  return present([
    ...claims.map((words) => `"${words}" ${UNSUPPORTED}`),
    ...unsupportedNumbers(own, stated).map(
      (number) => `The number ${number} is not in the seller's facts.`,
    ),
    ...blemishes.map(
      ([pattern, name]) =>
        pattern.test(own.trim()) && !typedAlike(pattern) && `It contains ${name}.`,
    ),
    filler && `"${filler}" is filler.`,
    new Set(repeatable).size < repeatable.length && 'It repeats a sentence.',
  ]);
}

/** Where a long flaw carries on into the next bullet. */
const runOnBullet = /\n• (?=\p{Ll})/gu;

export function problemsOf(card: Card, request: CopyRequest, subject: Subject): string[] {
  const limits = limitProblems(card, request.marketplace, subject);
  if (limits.length > 0 && card.text.trim() === '') return limits;
  return [
    ...limits,
    ...flawProblems(card, subject),
    ...wordingProblems(ownWords(card.text.replace(runOnBullet, ' '), subject), request, subject),
  ];
}

/** Text in a language without a lexicon is held to the limits, numbers, flaws and English claims. */
export function subjectToCheck(request: CopyRequest): Subject {
  return subjectOf(request, findLanguage(request.language) ?? 'en');
}

/** What keeps a card from being published, in words; empty when nothing does. */
export function checkCard(card: Card, request: CopyRequest): string[] {
  return problemsOf(card, request, subjectToCheck(request));
}
