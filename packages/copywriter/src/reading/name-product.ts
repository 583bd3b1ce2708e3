import type { Category, Kind, Reading } from '#contract';
import type { Answer } from '#models';

import { plainNouns, type PlainNoun } from './plain-noun';

export type Naming = Pick<Reading, 'product' | 'category' | 'alternatives'>;

interface Vote extends PlainNoun {
  weight: number;
}

/** All the answers that name one kind, or one noun outside the kinds. */
interface Candidate {
  kind?: Kind;
  votes: Vote[];
  weight: number;
}

const UNNAMED = 'product';
const ALTERNATIVES = 4;
/** A noun outside the kinds is more often a fragment or a misread label. */
const UNLISTED_WEIGHT = 0.75;
/** Below this, such a noun is not worth offering. */
const UNLISTED_ALTERNATIVE = 0.15;
/** The model prefers the safer word, so a narrower one wins with this share of its votes. */
const NARROWER_SHARE = 0.33;
/** A kind's own name is used unless it has less than this share of a synonym's votes. */
const OWN_NAME_SHARE = 0.2;
/** A qualifier is a fact in the text, so most of the answers must agree on it. */
const QUALIFIER_SHARE = 0.7;
/** Of the winner's votes, for a noun outside the kinds to take a category from the other answers. */
const CATEGORY_SHARE = 0.4;

/** Too wide to name a product, but they tell its category. */
const classWords = new Map<string, Category>([
  ['clothes', 'clothing'],
  ['clothing', 'clothing'],
  ['apparel', 'clothing'],
  ['garment', 'clothing'],
  ['outfit', 'clothing'],
  ['jewelry', 'jewellery'],
  ['jewellery', 'jewellery'],
  ['furniture', 'other'],
  ['electronics', 'other'],
  ['food', 'other'],
]);

const unlistedCategories: [RegExp, Category][] = [
  [
    /(suit|wear|shirt|coat|dress)$|^(kimono|poncho|sari|saree|kurta|shawl|cape|tights|overalls|dungarees|romper|jersey|uniform|costume|lingerie|briefs|panties|beret|nightgown|corset)$/,
    'clothing',
  ],
  [/^(cleats|skates|galoshes)$/, 'shoes'],
  [/^(tiara|charm|amulet|medallion|beads)$/, 'jewellery'],
  [/^(goggles|monocle)$/, 'glasses'],
];

const weightOf = (votes: Vote[]) => votes.reduce((sum, { weight }) => sum + weight, 0);

/** The votes in groups, the heaviest first. */
function tally(votes: Vote[], keyOf: (vote: Vote) => string | undefined): Vote[][] {
  const keys = [...new Set(votes.map(keyOf))];
  const groups = keys.map((key) => votes.filter((vote) => keyOf(vote) === key));
  return groups.sort((a, b) => weightOf(b) - weightOf(a));
}

/** An alarm clock is a clock, sunglasses are glasses, and what the model calls a cup may be a mug. */
function isNarrower(kind: Kind | undefined, wider: Kind | undefined): boolean {
  if (!kind || !wider || kind === wider) return false;
  if (wider.id === 'cup') return kind.id === 'mug';
  if (['bag', 'shoes'].includes(wider.id)) return kind.category === wider.category;
  return [kind.id, ...kind.synonyms].some((name) => name.endsWith(wider.id));
}

function nameOf({ kind, votes, weight }: Candidate): string {
  const [commonest] = tally(votes, ({ head }) => head);
  const ownVotes = votes.filter(({ head }) => head === kind?.id);
  const head =
    kind && weightOf(ownVotes) >= OWN_NAME_SHARE * weightOf(commonest)
      ? kind.id
      : commonest[0].head;
  const [agreed] = tally(votes, ({ qualifier }) => qualifier);
  const { qualifier } = agreed[0];
  return qualifier && weightOf(agreed) >= QUALIFIER_SHARE * weight
    ? `${qualifier} ${agreed[0].head}`
    : head;
}

function categoryOf(winner: Candidate | undefined, votes: Vote[]): Category {
  if (winner?.kind) return winner.kind.category;
  const listed = unlistedCategories.find(([nouns]) => nouns.test(winner?.votes[0].head ?? ''));
  if (listed) return listed[1];
  const voteFor = ({ kind, head }: Vote) => kind?.category ?? classWords.get(head);
  const [likeliest = []] = tally(votes.filter(voteFor), voteFor);
  const convincing =
    likeliest.length > 0 && weightOf(likeliest) >= CATEGORY_SHARE * (winner?.weight ?? 0);
  return (convincing && voteFor(likeliest[0])) || 'other';
}

/** Lets a model's answers, to one question or several, vote on what the product is. */
export function nameProduct(answers: Answer[]): Naming {
  const nouns = plainNouns(answers.map(({ text }) => text));
  const votes = answers.flatMap(({ text, probability }, at): Vote[] => {
    const word = text.toLowerCase();
    const noun = classWords.has(word) ? { head: word } : nouns[at];
    return noun ? [{ ...noun, weight: probability * (noun.kind ? 1 : UNLISTED_WEIGHT) }] : [];
  });
  const candidates = tally(
    votes.filter(({ head }) => !classWords.has(head)),
    ({ kind, head }) => kind?.id ?? head.replace(/s$/, ''),
  ).map((group): Candidate => ({ kind: group[0].kind, votes: group, weight: weightOf(group) }));

  const first = candidates.at(0);
  const winner =
    first &&
    (candidates.find(
      ({ kind, weight }) => isNarrower(kind, first.kind) && weight >= NARROWER_SHARE * first.weight,
    ) ??
      first);
  return {
    product: winner ? nameOf(winner) : UNNAMED,
    category: categoryOf(winner, votes),
    alternatives: candidates
      .filter(
        (candidate) =>
          candidate !== winner && (candidate.kind || candidate.weight >= UNLISTED_ALTERNATIVE),
      )
      .slice(0, ALTERNATIVES)
      .map(nameOf),
  };
}
