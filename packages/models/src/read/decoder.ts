import { Graph, type Value } from '../onnx/graph';
import type { Weights } from '../onnx/safetensors';
import { roundedLayers } from './int8';

const PREFIX = 'model.text_model.';
const EMBEDDINGS = `${PREFIX}embed_tokens.weight`;
const ROPE_BASE = 100_000;
const NORM_EPSILON = 1e-5;

export const HEAD_WIDTH = 64;

export interface DecoderShape {
  width: number;
  blocks: number;
  /** Each key and value head serves several query heads. */
  keyHeads: number;
  vocabulary: number;
}

/** Both functions here take the weights of `compactWeights`. */
export function decoderShape(weights: Weights): DecoderShape {
  const graph = new Graph(weights);
  const [vocabulary, width] = graph.shapeOf(EMBEDDINGS);
  const [, keyWidth] = graph.shapeOf(`${PREFIX}layers.0.self_attn.k_proj.weight`);
  let blocks = 0;
  while (graph.has(`${PREFIX}layers.${blocks}.input_layernorm.weight`)) blocks++;
  return { width, blocks, keyHeads: keyWidth / HEAD_WIDTH, vocabulary };
}

function rmsNorm(graph: Graph, x: Value, name: string): Value {
  const inputs = [x, graph.weight(`${name}.weight`)];
  return graph.op('SimplifiedLayerNormalization', inputs, { epsilon: { float: NORM_EPSILON } });
}

/** Rotary position encoding, over `[..., tokens, HEAD_WIDTH]`. */
function rotation(graph: Graph): (x: Value) => Value {
  const half = HEAD_WIDTH / 2;
  const rates = Array.from({ length: half }, (_, at) => ROPE_BASE ** (-at / half));
  const positions = graph.input('positions', ['tokens', 1]);
  const angles = graph.mul(positions, graph.floats([...rates.map((rate) => -rate), ...rates]));
  const [cos, sin] = [graph.op('Cos', [angles]), graph.op('Sin', [angles])];
  return (x) => {
    const swapped = graph.concat([graph.slice(x, -1, half), graph.slice(x, -1, 0, half)], -1);
    return graph.add(graph.mul(x, cos), graph.mul(swapped, sin));
  };
}

/** `order` picks each token's row from the picture's tokens followed by the words' embeddings. */
function embed(graph: Graph, width: number): Value {
  const ids = graph.input('ids', ['tokens'], 'I32');
  const words = graph.cast(graph.op('Gather', [graph.rawWeight(EMBEDDINGS), ids]), 'F32');
  const rows = graph.concat([graph.input('picture', ['pictureTokens', width]), words], 0);
  return graph.op('Gather', [rows, graph.input('order', ['tokens'], 'I32')]);
}

/**
 * SmolLM2 with an explicit attention `mask` and `positions`, so that one run can carry several
 * questions, or several candidate answers, that do not see each other.
 */
export function decoderGraph(weights: Weights): Graph {
  const { width, blocks, keyHeads } = decoderShape(weights);
  const graph = new Graph(weights);
  const dense = roundedLayers(graph);
  const rotate = rotation(graph);
  const mask = graph.input('mask', ['tokens', 'all']);

  function attend(x: Value, name: string, block: number): Value {
    const heads = (part: string, perKey: number) => {
      const split = graph.reshape(dense(x, `${name}.${part}`), [-1, keyHeads, perKey, HEAD_WIDTH]);
      return graph.transpose(split, [1, 2, 0, 3]);
    };
    const remembered = (cache: string, fresh: Value) => {
      const all = graph.concat([graph.input(cache, [keyHeads, 1, 'past', HEAD_WIDTH]), fresh], 2);
      graph.output(`next.${cache}`, all);
      return all;
    };
    const queries = rotate(heads('q_proj', width / HEAD_WIDTH / keyHeads));
    const keys = remembered(`keys${block}`, rotate(heads('k_proj', 1)));
    const values = remembered(`values${block}`, heads('v_proj', 1));
    const scores = graph.matMul(queries, graph.transpose(keys, [0, 1, 3, 2]));
    const masked = graph.add(graph.mul(scores, graph.floats(HEAD_WIDTH ** -0.5)), mask);
    const mixed = graph.transpose(
      graph.matMul(graph.op('Softmax', [masked]), values),
      [2, 0, 1, 3],
    );
    return dense(graph.reshape(mixed, [-1, width]), `${name}.o_proj`);
  }

  function feedForward(x: Value, name: string): Value {
    const gate = dense(x, `${name}.gate_proj`);
    const opened = graph.mul(gate, graph.op('Sigmoid', [gate]));
    return dense(graph.mul(opened, dense(x, `${name}.up_proj`)), `${name}.down_proj`);
  }

  let x = embed(graph, width);
  for (let block = 0; block < blocks; block++) {
    const name = `${PREFIX}layers.${block}`;
    x = graph.add(
      x,
      attend(rmsNorm(graph, x, `${name}.input_layernorm`), `${name}.self_attn`, block),
    );
    x = graph.add(
      x,
      feedForward(rmsNorm(graph, x, `${name}.post_attention_layernorm`), `${name}.mlp`),
    );
  }
  const wanted = graph.op('Gather', [x, graph.input('wanted', ['answers'], 'I32')]);
  const logits = dense(rmsNorm(graph, wanted, `${PREFIX}norm`), 'lm_head');
  graph.output('logProbabilities', graph.op('LogSoftmax', [logits]));
  return graph;
}
