import type { Graph, Value } from './graph';
import { INT8_WEIGHT_LIMIT, type Layer } from './layers';

const BLOCK = 64;

export const stepsName = (weightName: string) => `${weightName}.steps`;

/** Sylvester's construction, scaled so that it keeps lengths. */
function hadamard(graph: Graph): Value {
  const signs = Array.from({ length: BLOCK * BLOCK }, (_, at) => {
    const commonBits = (Math.floor(at / BLOCK) & (at % BLOCK)).toString(2).replaceAll('0', '');
    return commonBits.length % 2 === 0 ? 1 : -1;
  });
  return graph.mul(graph.reshape(graph.floats(signs), [BLOCK, BLOCK]), graph.floats(BLOCK ** -0.5));
}

/**
 * A transformer has a few channels so large that the rest would round to nothing, so an orthogonal
 * matrix first spreads them out. Weights and inputs are turned alike, which leaves their product
 * as it was.
 */
function spread(graph: Graph, turn: Value, x: Value, shape: number[]): Value {
  return graph.reshape(graph.matMul(graph.reshape(x, [-1, BLOCK]), turn), shape);
}

/** A stored `[outputs, inputs]` matrix as 8-bit `[inputs, outputs]`, with each output's step. */
export function roundMatrix(graph: Graph, name: string): { rounded: Value; steps: Value } {
  const rows = spread(graph, hadamard(graph), graph.weight(name), graph.shapeOf(name));
  const largest = graph.op('ReduceMax', [graph.op('Abs', [rows]), graph.ints([1])]);
  const steps = graph.add(
    graph.mul(largest, graph.floats(1 / INT8_WEIGHT_LIMIT)),
    graph.floats(Number.EPSILON),
  );
  const whole = graph.op('Round', [graph.op('Div', [rows, steps])]);
  return { rounded: graph.transpose(graph.cast(whole, 'I8'), [1, 0]), steps };
}

/** Makes linear layers over `[1, tokens, width]`, on weights from `roundMatrix`. */
export function roundedLayers(graph: Graph): Layer {
  const turn = hadamard(graph);
  const evened = new Map<Value, { rows: Value; lengths: Value }>();

  /** The runtime rounds all tokens by one step, so each is brought to the same length. */
  function even(x: Value, width: number) {
    const turned = spread(graph, turn, x, [1, -1, width]);
    const lengths = graph.op('ReduceL2', [turned, graph.ints([2])]);
    return { rows: graph.op('Div', [turned, lengths]), lengths };
  }

  return (_, x, name) => {
    const [weight, bias] = [`${name}.weight`, `${name}.bias`];
    const input = evened.get(x) ?? even(x, graph.shapeOf(weight)[0]);
    evened.set(x, input);
    const inputs = [input.rows, graph.rawWeight(weight), graph.weight(stepsName(weight))];
    const y = graph.mul(graph.op('com.microsoft:DynamicQuantizeMatMul', inputs), input.lengths);
    return graph.has(bias) ? graph.add(y, graph.weight(bias)) : y;
  };
}
