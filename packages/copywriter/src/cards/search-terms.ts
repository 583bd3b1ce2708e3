import { cardRules, countField } from '#contract';

import { present, sharesWord, wholeWords, withoutAccents, wordsIn } from '../grammar/words';
import type { Narrator } from '../plan/narrator';
import type { Subject } from '../plan/subject';

const LONGEST_HASHTAG = 22;
const BRIEF_KEYWORDS = 5;

/** Nobody types a use of more words than this into a search box. */
const LONGEST_SEARCHED_USE = 3;

/** The later uses of a row read well in a sentence, but nobody searches by them. */
const USES_SEARCHED = 3;

export function isGiftTerm(term: string, { lexicon: { wording }, facts }: Subject): boolean {
  return term !== facts.name && wholeWords(wording.giftWords).test(term);
}

/** What buyers type to find the product, the closest matches first. */
export function searchTerms(narrator: Narrator, { withNames = true } = {}): string[] {
  const { subject, chance } = narrator;
  const { facts, kind, family, traits, untranslated, noun } = subject;
  const queryBy = (kept: string) => {
    const others = ['colour', 'colourName', 'material', 'brand'].filter(
      (slot) => !slot.startsWith(kept),
    );
    return narrator.phrase(
      '{query}',
      'asWritten',
      Object.fromEntries(others.map((slot) => [slot, undefined])),
    );
  };
  const closest = untranslated
    ? [untranslated]
    : [
        withNames && facts.brand && queryBy('brand'),
        queryBy('colour'),
        queryBy('material'),
        narrator.phrase('{qualityQuery}', 'asWritten'),
        noun.text,
      ];
  const forUses = untranslated
    ? []
    : kind.uses
        .slice(0, USES_SEARCHED)
        .filter((use) => use.split(' ').length <= LONGEST_SEARCHED_USE)
        .filter((use) => !sharesWord(use, noun.text, subject.lexicon.grammar))
        .map((use) => narrator.phrase('{noun} {titleUse}', 'asWritten', { use }));
  const gift =
    traits.gift && subject.giftable && !untranslated && narrator.phrase('{giftQuery}', 'asWritten');
  const terms = present([
    ...closest,
    withNames && facts.name,
    ...chance.shuffle(kind.terms),
    kind.terms.length === 0 && !untranslated && narrator.phrase('{buyQuery}', 'asWritten'),
    ...chance.shuffle([...family.terms, gift]),
    ...forUses,
  ]);
  // A line of tags that began with a dash would be read back as a bullet.
  const offered = terms.filter((term) => subject.giftable || !isGiftTerm(term, subject));
  return [...new Set(offered.map((term) => term.toLowerCase().replace(/,|^[-*•–· ]+/g, '')))];
}

/** Short terms that fill the tags that the closer ones were too long for. */
export function widerTerms(narrator: Narrator): string[] {
  const { subject } = narrator;
  const { kind, lexicon } = subject;
  const article = new RegExp(`^(${lexicon.grammar.smallWords.join('|')}|your)[ ']`);
  const terms = kind.terms.filter((term) => !isGiftTerm(term, subject));
  return present([
    ...terms.map((term) => narrator.phrase('{termQuery}', 'asWritten', { term })),
    // One word, such as "work", finds nothing.
    ...kind.uses.map((use) => use.replace(article, '')).filter((use) => use.includes(' ')),
  ]).map((term) => term.toLowerCase());
}

/** As many of the items, in order, as `fits` allows. */
export function takeWhileFitting(items: string[], fits: (taken: string[]) => boolean): string[] {
  return items.reduce<string[]>(
    (taken, item) => (fits([...taken, item]) ? [...taken, item] : taken),
    [],
  );
}

export function* keywords(narrator: Narrator): Generator<string> {
  const rules = cardRules.keywords;
  const [closest, ...others] = searchTerms(narrator).filter((term) => !rules.banned?.test(term));
  const terms = [closest, ...narrator.varied(others)];
  const fits = (taken: string[]) =>
    countField(taken.join(', '), rules).used <= rules.limit &&
    (!narrator.brief || taken.length <= BRIEF_KEYWORDS);
  yield takeWhileFitting(terms, fits).join(', ');
  yield takeWhileFitting(terms.slice(1), fits).join(', ');
}

/** The product's own tag, then the brand's, then those that its community follows. */
export function hashtags(narrator: Narrator, count: number): string {
  const { subject, chance } = narrator;
  const { noun, untranslated, facts, shop, family, kind, lexicon } = subject;
  const community = chance.shuffle(family.hashtags);
  const names = [
    untranslated ?? noun.text,
    community[0],
    facts.brand || shop,
    ...(untranslated ? [] : ['{qualityQuery}', '{hashtag}']).map((slot) =>
      narrator.phrase(slot, 'asWritten'),
    ),
    chance.pick(kind.terms.filter((term) => !isGiftTerm(term, subject))),
    ...community.slice(1),
  ];
  const tags = present(names)
    .map((name) =>
      wordsIn(lexicon.grammar.hashtagsKeepAccents ? name : withoutAccents(name)).join(''),
    )
    .filter((tag) => /^\p{L}/u.test(tag) && tag.length <= LONGEST_HASHTAG);
  return [...new Set(tags)]
    .slice(0, count)
    .map((tag) => `#${tag}`)
    .join(' ');
}
