import type { Graph, Value } from '../onnx/graph';

export interface Merged {
  /** `[1, groups, width]`: the mean of each group's patches. */
  groups: Value;
  /** Added to attention's scores, so that a group draws as much as its patches would have. */
  attentionBias: Value;
  /** Gives each patch whatever its group has gained since. */
  unmerge: (groups: Value) => Value;
}

/** The order of Bayer's dither, in which every first few cells are spread evenly over the square. */
function ditherRanks(side: number): number[] {
  return Array.from({ length: side * side }, (_, at) => {
    const [column, row] = [at % side, Math.floor(at / side)];
    let rank = 0;
    for (let bit = 0; 1 << bit < side; bit++) {
      rank = 4 * rank + 2 * (((column ^ row) >> bit) & 1) + ((row >> bit) & 1);
    }
    return rank;
  });
}

/** The cosine of every pair of rows, about their mean. */
function likenesses(graph: Graph, rows: Value): Value {
  const centred = graph.op('Sub', [rows, graph.op('ReduceMean', [rows, graph.ints([0])])]);
  const units = graph.op('LpNormalization', [centred], { axis: 1 });
  return graph.matMul(units, graph.transpose(units, [1, 0]));
}

/** The `count` patches that least repeat one ranked before them, so that one of each sort stays. */
function leaders(graph: Graph, likeness: Value, side: number, count: Value): Value {
  const ranks = graph.floats(ditherRanks(side));
  const isEarlier = graph.op('Less', [ranks, graph.reshape(ranks, [-1, 1])]);
  const toEarlier = graph.op('Where', [isEarlier, likeness, graph.floats(-1)]);
  const repetition = graph.op('ReduceMax', [toEarlier, graph.ints([1])], { keepdims: 0 });
  return graph.opWithOutputs(2, 'TopK', [repetition, count], { largest: 0 })[1];
}

/**
 * Most of a product photo is patches of the same ground or the same cloth. This joins a square of
 * them into `count` groups, by the likeness of their `looks`, for later blocks to work on instead.
 */
export function mergePatches(
  graph: Graph,
  { patches, looks, side }: { patches: Value; looks: Value; side: number },
  count: Value,
): Merged {
  const asRows = (x: Value) => graph.op('Squeeze', [x, graph.ints([0])]);
  const likeness = likenesses(graph, asRows(looks));
  const toLeaders = graph.op('Gather', [likeness, leaders(graph, likeness, side, count)]);
  const groupOf = graph.op('ArgMax', [toLeaders], { axis: 0, keepdims: 0 });
  const members = graph.op('Hardmax', [toLeaders], { axis: 0 });
  // A leader that is the very twin of another has no members.
  const sizes = graph.add(
    graph.op('ReduceSum', [members, graph.ints([1])]),
    graph.floats(Number.EPSILON),
  );
  const groups = graph.op('Div', [graph.matMul(members, patches), sizes]);
  const everyPair = graph.concat([graph.ints([1, 1]), count, count], 0);
  return {
    groups,
    attentionBias: graph.op('Expand', [graph.reshape(graph.op('Log', [sizes]), [-1]), everyPair]),
    unmerge(later) {
      const gained = graph.op('Sub', [later, groups]);
      return graph.add(patches, graph.op('Gather', [gained, groupOf], { axis: 1 }));
    },
  };
}
