import { z } from 'zod';

import {
  cardRules,
  type CardType,
  type CopyRequest,
  countField,
  listingRules,
  listingText,
  type Marketplace,
} from '#contract';

import { flawsOf } from '../cards/details';
import { flawBullets } from '../cards/listing';
import { takeWhileFitting } from '../cards/search-terms';
import { BULLETS_ASKED_FOR } from '../check/card-brief';
import { missingFlaws, problemsOf } from '../check/check-card';
import { listProblems } from '../check/fields';
import { paragraphs } from '../grammar/words';
import type { Subject } from '../plan/subject';
import { unstatedPromises } from './promises';

interface Listing {
  title: string;
  bullets: string[];
  tags: string[];
}

export type Field = string | string[] | Listing;

/** Held only to "a string", a small model leaves half of the fields empty. */
const SHORTEST_FIELD = 10;

/** Search terms come as a list with an end: in a string, a small model never stops adding to them. */
const TERMS = { minItems: 5, maxItems: 13 };

/** Lengths and counts guide the server but are left to the checks, which can say what is wrong. */
export function schemaFor(type: CardType, marketplace: Marketplace): z.ZodType<Field> {
  const text = z.string().meta({ minLength: SHORTEST_FIELD });
  const terms = z.array(z.string()).meta(TERMS);
  if (type === 'keywords') return terms;
  if (type !== 'marketplace') return text;
  const minItems = listingRules[marketplace].bullets.min;
  const bullets = z.array(text).meta({ minItems, maxItems: BULLETS_ASKED_FOR });
  return z.object({ title: text, bullets, tags: terms });
}

const oneLine = (text: string) => text.replace(/\s+/g, ' ').trim();

function withHashtagsUpTo(text: string, most = Infinity): string {
  let seen = 0;
  return text.replace(/ *#\p{L}[\p{L}\p{N}_]*/gu, (tag) => (++seen > most ? '' : tag)).trim();
}

/** The terms that claim nothing. A model may put several in one item, or write them as hashtags. */
function soundTerms(items: string[], request: CopyRequest, subject: Subject): string[] {
  const terms = items
    .flatMap((item) => item.split(','))
    .map((term) => oneLine(term.replace(/#/g, '').toLowerCase()));
  const isSound = (text: string) =>
    problemsOf({ type: 'keywords', text }, request, subject).length === 0 &&
    unstatedPromises(text, request, subject).length === 0;
  return [...new Set(terms)].filter(isSound);
}

function keywordsText(items: string[], request: CopyRequest, subject: Subject): string {
  const fits = (taken: string[]) =>
    countField(taken.join(', '), cardRules.keywords).used <= cardRules.keywords.limit;
  return takeWhileFitting(soundTerms(items, request, subject), fits).join(', ');
}

function listingTextOf(listing: Listing, request: CopyRequest, subject: Subject): string {
  const rules = listingRules[request.marketplace];
  const written = listing.bullets.map((bullet) => oneLine(bullet).replace(/^[•*-] /, ''));
  const flaws =
    missingFlaws(written.join(' '), subject).length > 0 ? flawBullets(subject, rules.bullets) : [];
  const room = flaws.length > 0 ? Math.max(0, rules.bullets.max - flaws.length) : written.length;
  const bullets = [...written.slice(0, room), ...flaws];
  const fits = (taken: string[]) =>
    listProblems('tag', taken, rules.tags, subject.lexicon.grammar).length === 0;
  const terms = soundTerms(listing.tags, request, subject).flatMap((term) =>
    term.split(rules.tagSeparator),
  );
  const tags = takeWhileFitting([...new Set(terms)], fits);
  return listingText({
    title: oneLine(listing.title),
    bullets,
    tags: tags.join(rules.tagSeparator),
  });
}

/**
 * A model cannot count, and rewords what it should quote. So search terms and hashtags that
 * break a rule are dropped, and flaws are added in the seller's words, before the card is checked.
 */
export function cardText(
  type: CardType,
  field: Field,
  request: CopyRequest,
  subject: Subject,
): string {
  if (Array.isArray(field)) return keywordsText(field, request, subject);
  if (typeof field !== 'string') return listingTextOf(field, request, subject);
  const most = type === 'marketplace' ? undefined : cardRules[type].maxHashtags;
  const text = withHashtagsUpTo(field, most);
  const lacksFlaw = type === 'description' && text !== '' && missingFlaws(text, subject).length > 0;
  return paragraphs(text, lacksFlaw && flawsOf(subject));
}
