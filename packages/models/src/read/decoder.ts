import { Graph, type Value } from '../onnx/graph';
import { roundedLayers } from '../onnx/int8';
import type { Weights } from '../onnx/safetensors';

const PREFIX = 'model.text_model.';
const EMBEDDINGS = `${PREFIX}embed_tokens.weight`;
const ROPE_BASE = 100_000;
const NORM_EPSILON = 1e-5;
const MAX_POSITIONS = 512;
/** Attention's own rotation numbers the first run's tokens in a line, but ours form a tree. */
const NO_OWN_ROTATION = ['', '', ''];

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

/** Rotary position encoding, over `[1, tokens, heads * HEAD_WIDTH]`. */
function rotation(graph: Graph): (x: Value, heads: number) => Value {
  const half = HEAD_WIDTH / 2;
  const rates = Array.from({ length: half }, (_, at) => ROPE_BASE ** (-at / half));
  const everyPosition = graph.op(
    'Range',
    [0, MAX_POSITIONS, 1].map((bound) => graph.floats(bound)),
  );
  const angles = graph.mul(graph.reshape(everyPosition, [-1, 1]), graph.floats(rates));
  const tables = [graph.op('Cos', [angles]), graph.op('Sin', [angles])];
  const positions = graph.cast(graph.input('positions', [1, 'tokens'], 'I32'), 'I64');
  return (x, heads) =>
    graph.op('com.microsoft:RotaryEmbedding', [x, positions, ...tables], {
      num_heads: heads,
      rotary_embedding_dim: HEAD_WIDTH,
    });
}

/** `order` picks each token's row from the picture's tokens followed by the words' embeddings. */
function embed(graph: Graph, width: number): Value {
  const ids = graph.input('ids', ['tokens'], 'I32');
  const words = graph.cast(graph.op('Gather', [graph.rawWeight(EMBEDDINGS), ids]), 'F32');
  const rows = graph.concat([graph.input('picture', ['pictureTokens', width]), words], 0);
  return graph.op('Gather', [rows, graph.input('order', [1, 'tokens'], 'I32')]);
}

/**
 * SmolLM2 with an explicit attention `mask` and `positions`, so that one run can carry several
 * questions, or several candidate answers, that do not see each other. The runtime's own fused
 * operators keep the graph small, and its loading time grows with the square of the nodes.
 */
export function decoderGraph(weights: Weights): Graph {
  const { width, blocks, keyHeads } = decoderShape(weights);
  const graph = new Graph(weights);
  const dense = roundedLayers(graph);
  const rotate = rotation(graph);
  const heads = width / HEAD_WIDTH;
  const mask = graph.input('mask', [1, 1, 'tokens', 'all']);
  const lengths = [graph.input('lastRow', [1], 'I32'), graph.input('rows', [1], 'I32')];

  function attend(x: Value, name: string, block: number): Value {
    const caches = [`keys${block}`, `values${block}`];
    const [mixed, ...grown] = graph.opWithOutputs(
      3,
      'com.microsoft:GroupQueryAttention',
      [
        rotate(dense(graph, x, `${name}.q_proj`), heads),
        rotate(dense(graph, x, `${name}.k_proj`), keyHeads),
        dense(graph, x, `${name}.v_proj`),
        ...caches.map((cache) => graph.input(cache, [1, keyHeads, 'past', HEAD_WIDTH])),
        ...lengths,
        ...NO_OWN_ROTATION,
        mask,
      ],
      { num_heads: heads, kv_num_heads: keyHeads },
    );
    caches.forEach((cache, at) => graph.output(`next.${cache}`, grown[at]));
    return dense(graph, mixed, `${name}.o_proj`);
  }

  function feedForward(x: Value, name: string): Value {
    // With a slope of 1, this is SiLU.
    const opened = graph.op('com.microsoft:QuickGelu', [dense(graph, x, `${name}.gate_proj`)], {
      alpha: { float: 1 },
    });
    return dense(graph, graph.mul(opened, dense(graph, x, `${name}.up_proj`)), `${name}.down_proj`);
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
  const wanted = graph.op('Gather', [x, graph.input('wanted', ['answers'], 'I32')], { axis: 1 });
  const logits = dense(graph, rmsNorm(graph, wanted, `${PREFIX}norm`), 'lm_head');
  graph.output('logProbabilities', graph.op('LogSoftmax', [logits]));
  return graph;
}
