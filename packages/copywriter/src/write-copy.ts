import {
  type Card,
  type CardType,
  type CopyRequest,
  findLanguage,
  languageNotOffered,
  type Marketplace,
  nearestTone,
  Refusal,
  type Tone,
} from '#contract';

import { description } from './cards/description';
import { listing } from './cards/listing';
import { facebook, instagram, tiktok, x } from './cards/posts';
import { keywords } from './cards/search-terms';
import { seoTitle } from './cards/titles';
import { problemsOf } from './check/check-card';
import { wordsIn } from './grammar/words';
import { Chance } from './plan/chance';
import { Deck, wearIn } from './plan/deck';
import { Narrator } from './plan/narrator';
import { type Subject, subjectOf } from './plan/subject';

/** Yields versions of a card, from the fullest to the barest. */
type Composer = (narrator: Narrator, marketplace: Marketplace) => Iterable<string>;

const composers: Record<CardType, Composer> = {
  description,
  seoTitle,
  keywords,
  instagram,
  tiktok,
  x,
  facebook,
  marketplace: listing,
};

/** How many drafts Regenerate chooses among, and how far it looks when they have all been seen. */
const DRAFTS_COMPARED = 8;
const MOST_DRAFTS = 80;

function toneFor({ brand, steer }: CopyRequest, { broken }: Subject): Tone {
  if (steer === 'plainer' || broken) return 'plain';
  return steer === 'warmer' ? 'warm' : nearestTone(brand.toneWords);
}

function* checkedDrafts(
  type: CardType,
  request: CopyRequest,
  subject: Subject,
  wearOf: (template: string) => number,
): Generator<string> {
  const { reading, seed, marketplace } = request;
  const tone = toneFor(request, subject);
  const verdicts = new Map<string, boolean>();
  for (let draft = 0; draft < MOST_DRAFTS; draft++) {
    const chance = new Chance([seed, draft, subject.noun.text, reading.colours].join());
    // Later drafts are wanted because they differ, so nothing may hold them to one order.
    const deck = new Deck(chance, draft === 0 ? wearOf : () => 0);
    const narrator = new Narrator(subject, tone, { chance: chance.branch(type), deck }, request);
    for (const text of composers[type](narrator, marketplace)) {
      if (!verdicts.has(text))
        verdicts.set(text, problemsOf({ type, text }, request, subject).length === 0);
      if (verdicts.get(text)) {
        yield text;
        break;
      }
    }
  }
}

function wordPairs(text: string): string[] {
  const words = wordsIn(text);
  return words.map((word, index) => `${words[index - 1]} ${word}`);
}

/** The share of a text's wording that the closest earlier version already had. */
function likeness(text: string, earlier: string[]): number {
  const pairs = wordPairs(text);
  const shares = earlier.map((version) => {
    const seen = new Set(wordPairs(version));
    return pairs.filter((pair) => seen.has(pair)).length / pairs.length;
  });
  return Math.max(...shares);
}

function freshest(
  drafts: Iterable<string>,
  { avoid = [], steer }: CopyRequest,
): string | undefined {
  const fresh = new Set<string>();
  let seenBefore: string | undefined;
  for (const text of drafts) {
    if (avoid.length === 0) return text;
    if (!avoid.includes(text)) fresh.add(text);
    // Once every wording has been used, one comes round again, but never the one on show.
    else if (text !== avoid.at(0) && text !== avoid.at(-1)) seenBefore = text;
    if (fresh.size === DRAFTS_COMPARED) break;
  }
  const cost = (text: string) => (steer === 'shorter' ? text.length : likeness(text, avoid));
  return [...fresh].sort((a, b) => cost(a) - cost(b)).at(0) ?? seenBefore;
}

/** The built-in writer. The same request gives the same cards, and each has passed the checker. */
export function writeCopy(request: CopyRequest): Card[] {
  const language = findLanguage(request.language);
  if (!language) throw new Refusal('language_not_offered', languageNotOffered(request.language));
  const subject = subjectOf(request, language);
  const wearOf = wearIn(request.nearby ?? []);
  return request.types.map((type) => {
    const text = freshest(checkedDrafts(type, request, subject, wearOf), request);
    if (text === undefined) {
      throw new Refusal(
        'no_wording',
        "No new wording fits this card's limits. Try changing or shortening the facts.",
      );
    }
    return { type, text };
  });
}
