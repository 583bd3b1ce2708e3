import type { Graph, Value } from './graph';

/** A layer whose weights are stored as `<name>.weight` and, if it has one, `<name>.bias`. */
export type Layer = (graph: Graph, x: Value, name: string) => Value;

/** With seven bits, the pairwise sums of AVX2's 8-bit multiply cannot overflow. */
export const INT8_WEIGHT_LIMIT = 63;

function biasOf(graph: Graph, name: string): Value[] {
  return graph.has(`${name}.bias`) ? [graph.weight(`${name}.bias`)] : [];
}

/** Acts on the last axis, at any rank. */
export const linear: Layer = (graph, x, name) => {
  const product = graph.matMul(x, graph.transpose(graph.weight(`${name}.weight`), [1, 0]));
  return biasOf(graph, name).reduce((sum, bias) => graph.add(sum, bias), product);
};

/** `linear` in 8-bit arithmetic. The weights are rounded once, when the graph is loaded. */
export const linearInt8: Layer = (graph, x, name) => {
  const weight = graph.weight(`${name}.weight`);
  const largest = graph.op('ReduceMax', [graph.op('Abs', [weight]), graph.ints([1])]);
  const step = graph.add(
    graph.mul(largest, graph.floats(1 / INT8_WEIGHT_LIMIT)),
    graph.floats(Number.EPSILON),
  );
  const rounded = graph.cast(graph.op('Round', [graph.op('Div', [weight, step])]), 'I8');
  return graph.op('com.microsoft:DynamicQuantizeMatMul', [
    x,
    graph.transpose(rounded, [1, 0]),
    graph.reshape(step, [-1]),
    '',
    ...biasOf(graph, name),
  ]);
};

export function layerNorm(graph: Graph, x: Value, name: string, epsilon = 1e-6): Value {
  const inputs = [x, graph.weight(`${name}.weight`), ...biasOf(graph, name)];
  return graph.op('LayerNormalization', inputs, { epsilon: { float: epsilon } });
}

/** Channels come first: `[batch, channels, height, width]`. */
export function convolution(graph: Graph, x: Value, name: string, stride = 1, pad = 0): Value {
  return graph.op('Conv', [x, graph.weight(`${name}.weight`), ...biasOf(graph, name)], {
    strides: [stride, stride],
    pads: [pad, pad, pad, pad],
  });
}

/**
 * Fused attention over a query, key and value of `[batch, tokens, width]`, which never holds the
 * whole table of scores.
 */
export function attention(graph: Graph, inputs: Value[], heads: number, bias?: Value): Value {
  const all = bias ? [...inputs, '', '', bias] : inputs;
  return graph.op('com.microsoft:MultiHeadAttention', all, { num_heads: heads });
}

export const sizeAlong = (graph: Graph, x: Value, axis: number) =>
  graph.op('Shape', [x], { start: axis, end: axis + 1 });

/**
 * Resizes a `[side, side, channels]` table of positions to `[rows, columns * channels]`. Two
 * products with a cubic resizing's weights are far quicker than resizing every channel.
 */
export function resizePositions(graph: Graph, table: Value, side: number, size: Value[]): Value {
  const identity = graph.op('EyeLike', [graph.op('ConstantOfShape', [graph.ints([side, side])])]);
  const [down, across] = size.map((length) => {
    const sizes = graph.concat([length, graph.ints([side])], 0);
    return graph.op('Resize', [identity, '', '', sizes], { mode: 'cubic' });
  });
  return graph.matMul(down, graph.reshape(graph.matMul(across, table), [side, -1]));
}
