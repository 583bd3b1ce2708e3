import type { Graph, Value } from '../onnx/graph';
import { INT8_WEIGHT_LIMIT } from '../onnx/layers';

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
 * Brings each row between -1 and 1, ready for rounding. A language model has a few channels so
 * large that the rest would round to nothing, so an orthogonal matrix first spreads them out.
 * Weights and inputs are turned alike, which leaves their product as it was.
 */
function evenRows(graph: Graph, turn: Value, x: Value, width: number) {
  const turned = graph.reshape(graph.matMul(graph.reshape(x, [-1, BLOCK]), turn), [-1, width]);
  const largest = graph.op('ReduceMax', [graph.op('Abs', [turned]), graph.ints([1])]);
  const scales = graph.add(largest, graph.floats(Number.EPSILON));
  return { rows: graph.op('Div', [turned, scales]), scales };
}

/** A stored `[outputs, inputs]` matrix as 8-bit `[inputs, outputs]`, with each output's step. */
export function roundMatrix(graph: Graph, name: string): { rounded: Value; steps: Value } {
  const { rows, scales } = evenRows(
    graph,
    hadamard(graph),
    graph.weight(name),
    graph.shapeOf(name)[1],
  );
  const whole = graph.op('Round', [graph.mul(rows, graph.floats(INT8_WEIGHT_LIMIT))]);
  return {
    rounded: graph.transpose(graph.cast(whole, 'I8'), [1, 0]),
    steps: graph.mul(scales, graph.floats(1 / INT8_WEIGHT_LIMIT)),
  };
}

/** Makes linear layers without bias, over `[tokens, width]`, on weights from `roundMatrix`. */
export function roundedLayers(graph: Graph): (x: Value, name: string) => Value {
  const turn = hadamard(graph);
  const evened = new Map<Value, ReturnType<typeof evenRows>>();
  return (x, name) => {
    const weight = `${name}.weight`;
    const input = evened.get(x) ?? evenRows(graph, turn, x, graph.shapeOf(weight)[0]);
    evened.set(x, input);
    const inputs = [input.rows, graph.rawWeight(weight), graph.weight(stepsName(weight))];
    return graph.mul(graph.op('com.microsoft:DynamicQuantizeMatMul', inputs), input.scales);
  };
}
