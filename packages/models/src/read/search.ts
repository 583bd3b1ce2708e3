import type { TokenNode, TokenTree } from './token-tree';

export interface SearchLimits {
  /** How many answers are followed at once. With 1, the model's first choice is always taken. */
  beams: number;
  maxTokens: number;
  /** Tokens that no answer may hold. */
  avoided: Set<number>;
  /** Whether a token, which is then left out, ends an answer. */
  ends: (id: number) => boolean;
}

export interface Path {
  ids: number[];
  probability: number;
}

interface Beam extends Path {
  node: TokenNode;
}

/** An answer is dropped once it is this much less likely than the best rival. */
const NEGLIGIBLE = 0.04;

/** The tokens worth following. What the avoided ones had is shared among the rest. */
function likelyTokens(logProbabilities: Float32Array, avoided: Set<number>) {
  let [best, allowedShare] = [-Infinity, 1];
  for (const id of avoided) allowedShare -= Math.exp(logProbabilities[id]);
  for (let id = 0; id < logProbabilities.length; id++) {
    if (logProbabilities[id] > best && !avoided.has(id)) best = logProbabilities[id];
  }
  const least = best + Math.log(NEGLIGIBLE);
  const tokens: { id: number; probability: number }[] = [];
  for (let id = 0; id < logProbabilities.length; id++) {
    if (logProbabilities[id] < least || avoided.has(id)) continue;
    tokens.push({ id, probability: Math.exp(logProbabilities[id]) / allowedShare });
  }
  return tokens;
}

const likeliestFirst = (a: Path, b: Path) => b.probability - a.probability;

class Search {
  live: Beam[];
  readonly finished: Path[] = [];

  constructor(
    private readonly tree: TokenTree,
    start: TokenNode,
    private readonly limits: SearchLimits,
  ) {
    this.live = [{ node: start, ids: [], probability: 1 }];
  }

  advance(predictions: Float32Array[]): void {
    const { beams, maxTokens, avoided, ends } = this.limits;
    const steps = this.live
      .flatMap((beam, at) =>
        likelyTokens(predictions[at], avoided).map(({ id, probability }) => ({
          beam,
          id,
          ids: ends(id) ? beam.ids : [...beam.ids, id],
          probability: beam.probability * probability,
        })),
      )
      .sort(likeliestFirst)
      .slice(0, beams);
    const best = Math.max(...[...steps, ...this.finished].map(({ probability }) => probability));
    this.live = [];
    for (const { beam, id, ids, probability } of steps) {
      if (probability < best * NEGLIGIBLE) break;
      if (ends(id) || ids.length === maxTokens) this.finished.push({ ids, probability });
      else this.live.push({ node: this.tree.grow([id], beam.node), ids, probability });
    }
  }
}

/** A beam search from each start, all in the same runs. Gives each one's answers, likeliest first. */
export async function searchTogether(
  tree: TokenTree,
  starts: { node: TokenNode; limits: SearchLimits }[],
): Promise<Path[][]> {
  const searches = starts.map(({ node, limits }) => new Search(tree, node, limits));
  while (searches.some(({ live }) => live.length > 0)) {
    const predictions = await tree.predict(
      searches.flatMap(({ live }) => live.map(({ node }) => node)),
    );
    for (const search of searches) search.advance(predictions.splice(0, search.live.length));
  }
  return searches.map(({ finished }) => finished.sort(likeliestFirst));
}
