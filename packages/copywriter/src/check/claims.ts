import { type CopyLanguage, greenClaim, knownMaterials, readMaterials } from '#contract';

import { claimNames } from '../grammar/pack';
import { present, runTogether, wholeWords, withoutAccents } from '../grammar/words';
import { packs } from '../languages';

interface ClaimPattern {
  claim: string;
  inText: RegExp;
  inHashtag?: RegExp;
}

/** A shorter word inside a hashtag or a compound is as likely to be chance. */
const SHORTEST_EMBEDDED = 4;

function patternsOf(language: CopyLanguage): ClaimPattern[] {
  const { wording, grammar } = packs[language];
  const wordCount = (name: string) => name.split(/[ -]/).length;
  // "Faux leather" and "gold-plated" are looked for first, so that they vouch for no leather or gold.
  const compound = knownMaterials.filter((material) => wordCount(material) > 1);
  const simple = knownMaterials.filter((material) => wordCount(material) === 1);
  const spellings = { ...wording.materials, ...wording.claims };
  return [...compound, ...claimNames, ...simple].map((claim) => {
    const pattern = spellings[claim];
    const long = pattern
      .split('|')
      .filter((word) => /^[\p{L} -]+$/u.test(word) && word.length >= SHORTEST_EMBEDDED);
    const joined = long.map((word) => withoutAccents(word).replace(/[ -]/g, '')).join('|');
    const starts = grammar.compounds && long.length > 0 ? `|(?:${long.join('|')})\\p{L}*` : '';
    return {
      claim,
      inText: wholeWords(`(?:${pattern})s?${starts}`, 'g'),
      inHashtag: joined ? new RegExp(`#(?:${joined})`, 'i') : undefined,
    };
  });
}

const compiled = new Map<CopyLanguage, ClaimPattern[]>();

function patternsFor(languages: CopyLanguage[]): ClaimPattern[] {
  const lists = [...new Set(languages)].map((language) => {
    if (!compiled.has(language)) compiled.set(language, patternsOf(language));
    return compiled.get(language) ?? [];
  });
  return lists[0].flatMap((_, index) => lists.map((list) => list[index]));
}

/** Each claim that a text makes, with the words that make it. */
function claimsIn(text: string, languages: CopyLanguage[]): Map<string, string> {
  const found = new Map<string, string>();
  const metalLooks = present(languages.map((language) => packs[language].wording.metalLook));
  let rest = text.replace(wholeWords(metalLooks.join('|'), 'g'), ' ');
  for (const { claim, inText, inHashtag } of patternsFor(languages)) {
    for (const pattern of inHashtag ? [inText, inHashtag] : [inText]) {
      rest = rest.replace(pattern, (words) => {
        found.set(claim, words);
        return ' ';
      });
    }
  }
  return found;
}

const denial = wholeWords(
  '(?:not|no|non|never|without|pas|sans|nicht|keine?|ohne|sin|senza|não|sem)(?:[ -]\\p{L}+){1,3}',
  'g',
);

export const withoutDenials = (text: string) => text.replace(denial, ' ');

/** A material is also what it is a kind of: oak is wood, and sterling silver is silver. */
const implied: Record<string, string[]> = {
  'organic cotton': ['cotton', 'organic'],
  'merino wool': ['wool'],
  'recycled polyester': ['polyester'],
  'stainless steel': ['steel', 'metal'],
  'sterling silver': ['silver'],
  'gold-plated brass': ['plated', 'brass'],
  suede: ['leather'],
  stoneware: ['ceramic'],
  porcelain: ['ceramic'],
  oak: ['wood'],
  walnut: ['wood'],
  pine: ['wood'],
  beech: ['wood'],
};

export interface Evidence {
  /** Everything that the seller stated. */
  stated: string;
  material: string;
  /** The names of the product, its brand and the shop, which may hold any word. */
  names: string;
  /** What the product is in itself: a rubber duck may be called rubber, and a glass glass. */
  nouns: string[];
}

/** The words of a text that claim what the seller has not said. */
export function unsupportedClaims(
  text: string,
  evidence: Evidence,
  language: CopyLanguage,
): string[] {
  const languages: CopyLanguage[] = [language, 'en'];
  // Repeating the seller's "not waterproof" claims nothing.
  const denied = evidence.stated.toLowerCase().match(denial);
  const asserted = text.replace(denial, (words) =>
    denied?.some(
      (own) => own.startsWith(words.toLowerCase()) || words.toLowerCase().startsWith(own),
    )
      ? ' '
      : words,
  );
  const made = claimsIn(asserted, languages);
  const green = present([greenClaim.exec(text)?.[0]]).filter(
    (words) => !runTogether(evidence.names).includes(runTogether(words)),
  );
  if (made.size === 0) return green;
  const affirmed = [withoutDenials(evidence.stated), ...evidence.nouns].join('\n');
  const given = [
    ...claimsIn(affirmed, languages).keys(),
    ...(readMaterials(evidence.material) ?? []).map(({ material }) => material),
  ];
  const supported = new Set(given.flatMap((claim) => [claim, ...(implied[claim] ?? [])]));
  return [
    ...green,
    ...[...made].filter(([claim]) => !supported.has(claim)).map(([, words]) => words),
  ];
}

/** Numbers that the seller did not give, such as an invented size. */
export function unsupportedNumbers(text: string, stated: string): string[] {
  const given: string[] = stated.match(/\d+/g) ?? [];
  // Hashtags and search terms run "WH-1000 XM4" or "1,5" together.
  const allDigits = stated.replace(/\D/g, '');
  const numbers: string[] = text.match(/\d+/g) ?? [];
  const isJoined = (number: string) =>
    given.some((start) => number.startsWith(start)) &&
    given.some((end) => number.endsWith(end)) &&
    allDigits.includes(number);
  return [...new Set(numbers)].filter((number) => !given.includes(number) && !isJoined(number));
}
