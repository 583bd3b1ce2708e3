import { cardRules, type FieldRules, findKind, matchKind } from '#contract';

import { fieldProblems } from '../check/fields';
import { present, runTogether, sharesWord, wordsIn } from '../grammar/words';
import { typed } from '../plan/mention';
import type { Narrator } from '../plan/narrator';
import type { Subject } from '../plan/subject';
import { labelFor, sizeLabel } from './details';
import { isGiftTerm, takeWhileFitting } from './search-terms';

/** A size longer than this is a description, and stays out of titles. */
const LONGEST_TITLE_SIZE = 20;

const KINDS_IN_AN_AISLE = 3;

type Part = 'use' | 'size' | 'material' | 'colour' | 'name' | 'brand' | 'quality';

/** What a title gives up, in turn, to keep within its limit and its permitted characters. */
const sacrifices: Part[][] = [
  [],
  ['use'],
  ['use', 'quality'],
  ['use', 'size'],
  ['use', 'material'],
  ['use', 'size', 'material'],
  ['use', 'size', 'material', 'colour'],
  ['use', 'name'],
  ['use', 'brand'],
  ['use', 'size', 'material', 'name'],
  ['use', 'size', 'material', 'brand'],
  ['use', 'size', 'material', 'name', 'brand'],
  ['use', 'size', 'material', 'name', 'brand', 'colour', 'quality'],
];

/** "Size M" or "Size 39", but "350 ml" as it is. */
function sizeInTitle({ subject }: Narrator): string | undefined {
  const { facts } = subject;
  if (facts.size.length > LONGEST_TITLE_SIZE || facts.size.includes(', ')) return undefined;
  const bare = sizeLabel(facts.size) === 'size' && /^(\d?X*[SML]|[\d.,]+)$/i.test(facts.size);
  const { titleCaseExcept, compounds } = subject.lexicon.grammar;
  const label = labelFor(subject, 'size');
  // English titles and German nouns take capitals.
  const cased = titleCaseExcept || compounds ? label : label.toLowerCase();
  return bare ? `${cased} ${facts.size}` : facts.size;
}

function productTitle(
  narrator: Narrator,
  without: Part[],
  use: string | undefined,
): string | undefined {
  const { facts, untranslated, nameSaysKind, material } = narrator.subject;
  const quality = narrator.phrase('{quality}', 'asWritten');
  const name = without.includes('name') ? '' : facts.name;
  const inName = (text = '') => wordsIn(text).every((word) => wordsIn(name).includes(word));
  const colourWords = present(
    ['{colour}', '{colourName}'].map((slot) => narrator.phrase(slot, 'asWritten')),
  );
  const values = {
    name: typed(
      present([
        name,
        untranslated && narrator.phrase('{untranslated}', 'sentence', { untranslated }),
      ]).join(' '),
    ),
    use: without.includes('use') ? undefined : use,
    size: without.includes('size') ? undefined : typed(sizeInTitle(narrator)),
    ...((without.includes('brand') || inName(facts.brand)) && { brand: undefined }),
    ...((without.includes('material') || inName(material.short)) && {
      material: undefined,
      blend: undefined,
    }),
    ...((without.includes('quality') || inName(quality)) && { quality: undefined }),
    ...((without.includes('colour') || colourWords.some(inName)) && {
      colour: undefined,
      colourName: undefined,
    }),
  };
  const named = untranslated !== undefined || (name !== '' && nameSaysKind);
  return narrator.phrase(named ? '{namedTitle}' : '{title}', 'title', values);
}

/** The use that buyers search for, unless the noun has said it: no "coffee mug for coffee". */
function titleUse(narrator: Narrator): string | undefined {
  const { kind, noun, lexicon, facts } = narrator.subject;
  // Whoever searches by a brand or a name already knows what the product is for.
  if ((facts.brand || facts.name) && !narrator.rewriting) return undefined;
  const offered = narrator.rewriting ? narrator.uses : kind.uses.slice(0, 1);
  const [preposition] = wordsIn(lexicon.grammar.phrases.titleUse);
  if (wordsIn(noun.text).includes(preposition)) return undefined;
  return offered.find((use) => !sharesWord(use, noun.text, lexicon.grammar));
}

/** The fullest title that the field takes, followed by those of the endings that still fit. */
export function fittedTitle(
  narrator: Narrator,
  rules: FieldRules,
  endings: string[],
  { withUse = true, mostEndings = 1 } = {},
): string {
  const { subject, chance, brief } = narrator;
  const { lexicon, noun, untranslated } = subject;
  const fits = (title: string) =>
    fieldProblems('The title', title, rules, lexicon.grammar).length === 0;
  const use = withUse ? titleUse(narrator) : undefined;
  const options = sacrifices
    .slice(brief ? chance.pick([0, 1, 2, 3, 4]) : 0)
    .map((parts) => productTitle(narrator, parts, use));
  const lastResorts = [
    [...new Set(wordsIn(untranslated ?? noun.text))].join(' '),
    lexicon.kinds.any.noun.text,
  ];
  const [head] = present([
    ...options,
    ...lastResorts.map((words) => narrator.phrase('{words}', 'title', { words })),
  ]).filter(fits);
  const addsWord = (title: string, ending: string) =>
    wordsIn(ending).some((word) => !wordsIn(title).includes(word));
  const isWelcome = (taken: string[]) => {
    const [title, ending] = [head + taken.slice(0, -1).join(''), taken[taken.length - 1]];
    return taken.length <= mostEndings && addsWord(title, ending) && fits(title + ending);
  };
  // No "Camera for Travel, Travel Camera".
  const offered = endings.filter((ending) => !sharesWord(ending, use ?? '', lexicon.grammar));
  return head + takeWhileFitting(brief && chance.toss() ? [] : offered, isWelcome).join('');
}

/** The search terms that are another name for the product, such as "rucksack" for a backpack. */
function synonyms({ kind, noun, facts, lexicon }: Subject): string[] {
  const known = findKind(noun.text);
  const namesIt = (term: string) => {
    const match = matchKind(term);
    return kind.names.includes(term) || (match?.kind === known && match?.modifiers.length === 0);
  };
  return kind.terms.filter(
    (term) => namesIt(term) && !sharesWord(term, `${noun.text} ${facts.name}`, lexicon.grammar),
  );
}

/** What a rewrite may add so as to differ: any term but an aisle, as in "Shoes – Footwear". */
function relatedTerms(subject: Subject): string[] {
  const { kind, family, lexicon } = subject;
  const isAisle = (term: string) =>
    family.terms.includes(term) ||
    isGiftTerm(term, subject) ||
    Object.values(lexicon.kinds).filter(({ terms }) => terms.includes(term)).length >=
      KINDS_IN_AN_AISLE;
  return kind.terms.length > 0 ? kind.terms.filter((term) => !isAisle(term)) : family.terms;
}

/** Endings such as ", Rucksack". */
export function otherNames(narrator: Narrator, separator: string): string[] {
  const { subject, chance, rewriting } = narrator;
  const noun = runTogether(subject.noun.text);
  const isInflection = (term: string) => {
    const spelled = runTogether(term);
    return (
      noun.includes(spelled.slice(0, -1)) ||
      (spelled.startsWith(noun.slice(0, -1)) && spelled.length <= noun.length + 2)
    );
  };
  return chance
    .shuffle(rewriting ? relatedTerms(subject) : synonyms(subject))
    .filter((term) => !isInflection(term))
    .map((term) => separator + narrator.phrase('{term}', 'title', { term }));
}

export function* seoTitle(narrator: Narrator): Generator<string> {
  const { chance, subject, brief } = narrator;
  const { shop, facts } = subject;
  const signature = shop && shop !== facts.brand && !brief ? ` | ${shop}` : '';
  const names = otherNames(narrator, ' – ');
  const endings = narrator.rewriting ? chance.pick([[], ...names.map((name) => [name])]) : names;
  const title = fittedTitle(narrator, cardRules.seoTitle, endings);
  yield title + signature;
  yield fittedTitle(narrator, cardRules.seoTitle, []) + signature;
  yield title;
}
