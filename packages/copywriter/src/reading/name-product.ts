import { kinds, type Category, type Kind, type Reading } from '#contract';
import type { Answer } from '#models';

import { plainNouns, type PlainNoun } from './plain-noun';

export interface Naming extends Pick<Reading, 'product' | 'category' | 'alternatives'> {
  /** By how many votes the likeliest noun beat the next. Each question has one vote to share out. */
  lead: number;
}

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
/** A noun that the writer does not know is more often a fragment or a misread label. */
const UNLISTED_WEIGHT = 0.75;
const CAPITALS_WEIGHT = 0.25;
const TITLE_CASE_WEIGHT = 0.5;
/** Below this, an unlisted noun is not worth offering. */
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
    /(suit|wear|shirt|coat|dress)$|^(kimono|poncho|sari|saree|kurta|shawl|cape|tights|overalls|dungarees|romper|jersey|uniform|costume|lingerie|briefs|panties|hat|beret|nightgown|corset)$/,
    'clothing',
  ],
  [/^(boots|cleats|skates|galoshes)$/, 'shoes'],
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

/** The model's habits: it says the first of each pair for both, so the second needs fewer votes. */
const alsoSaidFor: Record<string, string[]> = {
  cup: ['mug'],
  sweater: ['hoodie', 'cardigan'],
  trousers: ['jeans'],
  // These two are wider, and so true either way.
  'teddy bear': ['soft toy'],
  cologne: ['perfume'],
};

/** An alarm clock is a clock, sunglasses are glasses, and what the model calls a cup may be a mug. */
function isMeantBy({ kind, votes: [noun] }: Candidate, { kind: said, votes }: Candidate): boolean {
  if (!said) return !!noun.family && noun.head.endsWith(` ${votes[0].head}`);
  if (!kind || kind === said) return false;
  if (said.id in alsoSaidFor) return alsoSaidFor[said.id].includes(kind.id);
  if (['bag', 'shoes'].includes(said.id)) return kind.category === said.category;
  return [kind.id, ...kind.synonyms].some((name) => name.endsWith(said.id));
}

const isPot = ({ kind, votes }: Candidate) => kind?.id === 'plant pot' || votes[0].head === 'pot';

/** The model names a potted plant after its pot, and scatters the rest among plant, flower and cactus. */
function plantIn(first: Candidate, candidates: Candidate[]): Candidate | undefined {
  if (!isPot(first)) return undefined;
  const plants = candidates.filter((one) => one.votes[0].family === 'plants' && !isPot(one));
  if (weightOf(plants.flatMap(({ votes }) => votes)) < NARROWER_SHARE * first.weight)
    return undefined;
  return plants.find(({ kind }) => kind?.id === 'plant') ?? plants[0];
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
  const kin = kinds.filter(({ family }) => family === winner?.votes[0].family);
  if (new Set(kin.map(({ category }) => category)).size === 1) return kin[0].category;
  const lastWord = winner?.votes[0].head.split(' ').at(-1) ?? '';
  const listed = unlistedCategories.find(([nouns]) => nouns.test(lastWord));
  if (listed) return listed[1];
  const voteFor = ({ kind, head }: Vote) => kind?.category ?? classWords.get(head);
  const [likeliest = []] = tally(votes.filter(voteFor), voteFor);
  const convincing =
    likeliest.length > 0 && weightOf(likeliest) >= CATEGORY_SHARE * (winner?.weight ?? 0);
  return (convincing && voteFor(likeliest[0])) || 'other';
}

/** The model keeps the capitals of words that it copies off a label, such as an ingredient's. */
function trustIn(text: string): number {
  if (/\p{Lu}{3}/u.test(text)) return CAPITALS_WEIGHT;
  return / \p{Lu}\p{Ll}+$/u.test(text) ? TITLE_CASE_WEIGHT : 1;
}

function votesOf(answersByQuestion: Answer[][]): Vote[] {
  const answers = answersByQuestion.flatMap((rivals) => {
    const total = rivals.reduce((sum, { probability }) => sum + probability, Number.EPSILON);
    return rivals.map(({ text, probability }) => ({ text, share: probability / total }));
  });
  const nouns = plainNouns(answers.map(({ text }) => text));
  return answers.flatMap(({ text, share }, at) => {
    const word = text.toLowerCase();
    const noun = classWords.has(word) ? { head: word } : nouns[at];
    if (!noun) return [];
    return { ...noun, weight: share * trustIn(text) * (noun.family ? 1 : UNLISTED_WEIGHT) };
  });
}

/** Lets a model's answers, to one question or several, vote on what the product is. */
export function nameProduct(answersByQuestion: Answer[][]): Naming {
  const votes = votesOf(answersByQuestion);
  const candidates = tally(
    votes.filter(({ head }) => !classWords.has(head)),
    ({ kind, head }) => kind?.id ?? head.replace(/s$/, ''),
  ).map((group): Candidate => ({ kind: group[0].kind, votes: group, weight: weightOf(group) }));

  const first = candidates.at(0);
  const winner =
    first &&
    (plantIn(first, candidates) ??
      candidates.find(
        (other) => isMeantBy(other, first) && other.weight >= NARROWER_SHARE * first.weight,
      ) ??
      first);
  return {
    product: winner ? nameOf(winner) : UNNAMED,
    lead: (first?.weight ?? 0) - (candidates.at(1)?.weight ?? 0),
    category: categoryOf(winner, votes),
    alternatives: candidates
      .filter(
        (candidate) =>
          candidate !== winner &&
          (candidate.votes[0].family || candidate.weight >= UNLISTED_ALTERNATIVE),
      )
      .slice(0, ALTERNATIVES)
      .map(nameOf),
  };
}
