import type { TokenNode, TokenTree } from './token-tree';

export interface Path {
  ids: number[];
  probability: number;
}

function likeliestOf(logProbabilities: Float32Array): number {
  let best = 0;
  for (let id = 1; id < logProbabilities.length; id++) {
    if (logProbabilities[id] > logProbabilities[best]) best = id;
  }
  return best;
}

/** Follows the model's first choice from each start up to `endId`, all in the same runs. */
export async function answerTogether(
  tree: TokenTree,
  starts: { node: TokenNode; maxTokens: number }[],
  endId: number,
): Promise<Path[]> {
  const paths = starts.map((start) => ({ ...start, ids: Array<number>(), probability: 1 }));
  let live = paths;
  while (live.length > 0) {
    const predictions = await tree.predict(live.map(({ node }) => node));
    live = live.filter((path, at) => {
      const id = likeliestOf(predictions[at]);
      path.probability *= Math.exp(predictions[at][id]);
      if (id === endId || path.ids.push(id) === path.maxTokens) return false;
      path.node = tree.grow([id], path.node);
      return true;
    });
  }
  return paths;
}
