import { Graph, type Value } from '../onnx/graph';
import { convolution, layerNorm } from '../onnx/layers';
import type { Weights } from '../onnx/safetensors';
import { roundedLayers } from './int8';
import { mergePatches } from './merge-patches';

export const LOOK_SIDE = 512;

const PATCH_SIDE = 16;
const GRID = LOOK_SIDE / PATCH_SIDE;
const WIDTH = 768;
const HEADS = 12;
const BLOCKS = 12;
/** These first blocks see every patch. Merged any sooner, a busy picture can turn to nonsense. */
const WHOLE_BLOCKS = 4;
/** The patches of a square this wide become one token of the text model. */
const TOKEN_SIDE = 4;
const PREFIX = 'model.vision_model.';

export const PICTURE_TOKENS = (GRID / TOKEN_SIDE) ** 2;

function embed(graph: Graph): Value {
  const bytes = graph.cast(graph.input('picture', [1, LOOK_SIDE, LOOK_SIDE, 3], 'U8'), 'F32');
  const centred = graph.add(graph.mul(bytes, graph.floats(2 / 255)), graph.floats(-1));
  const planes = graph.transpose(centred, [0, 3, 1, 2]);
  const patches = convolution(graph, planes, `${PREFIX}embeddings.patch_embedding`, PATCH_SIDE);
  const tokens = graph.transpose(graph.reshape(patches, [1, WIDTH, -1]), [0, 2, 1]);
  return graph.add(tokens, graph.weight(`${PREFIX}embeddings.position_embedding.weight`));
}

/**
 * SigLIP and the connector, on the weights of `compactWeights`: `picture` in, and out come `tokens`
 * that the text model can read. `groups` is how many patches most of the blocks work on.
 */
export function visionGraph(weights: Weights): Graph {
  const graph = new Graph(weights);
  const dense = roundedLayers(graph);
  const blockName = (index: number) => `${PREFIX}encoder.layers.${index}`;
  const firstNorm = (x: Value, index: number) =>
    layerNorm(graph, x, `${blockName(index)}.layer_norm1`);

  function block(x: Value, index: number, attentionBias?: Value): Value {
    const name = blockName(index);
    const normed = firstNorm(x, index);
    const inputs = ['q', 'k', 'v'].map((part) => dense(normed, `${name}.self_attn.${part}_proj`));
    const mixed = graph.op(
      'com.microsoft:MultiHeadAttention',
      attentionBias ? [...inputs, '', '', attentionBias] : inputs,
      { num_heads: HEADS },
    );
    const attended = graph.add(x, dense(mixed, `${name}.self_attn.out_proj`));
    const wide = dense(layerNorm(graph, attended, `${name}.layer_norm2`), `${name}.mlp.fc1`);
    const bent = graph.op('Gelu', [wide], { approximate: 'tanh' });
    return graph.add(attended, dense(bent, `${name}.mlp.fc2`));
  }

  let patches = embed(graph);
  for (let index = 0; index < WHOLE_BLOCKS; index++) patches = block(patches, index);
  const merged = mergePatches(
    graph,
    { patches, looks: firstNorm(patches, WHOLE_BLOCKS), side: GRID },
    graph.cast(graph.input('groups', [1], 'I32'), 'I64'),
  );
  let { groups } = merged;
  for (let index = WHOLE_BLOCKS; index < BLOCKS; index++) {
    groups = block(groups, index, merged.attentionBias);
  }
  const seen = layerNorm(graph, merged.unmerge(groups), `${PREFIX}post_layernorm`);

  const side = GRID / TOKEN_SIDE;
  const squares = graph.transpose(graph.reshape(seen, [side, TOKEN_SIDE, side, -1]), [0, 2, 1, 3]);
  const tokens = dense(squares, 'model.connector.modality_projection.proj');
  graph.output('tokens', graph.reshape(tokens, [PICTURE_TOKENS, -1]));
  return graph;
}
