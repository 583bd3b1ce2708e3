import { Graph, type Value } from '../onnx/graph';
import { roundedLayers } from '../onnx/int8';
import { layerNorm } from '../onnx/layers';
import type { Weights } from '../onnx/safetensors';
import { SIGLIP, siglipLayout, siglipPatches } from '../onnx/siglip';
import { transformerBlock } from '../onnx/transformer';
import { mergePatches } from './merge-patches';

export const LOOK_SIDE = 512;

const GRID = LOOK_SIDE / SIGLIP.patchSide;
/** These first blocks see every patch. Merged any sooner, a busy picture can turn to nonsense. */
const WHOLE_BLOCKS = 4;
/** How many of the 1,024 patches the later blocks keep apart. The time goes by it. */
const GROUPS = 640;
/** The patches of a square this wide become one token of the text model. */
const TOKEN_SIDE = 4;
const PREFIX = 'model.vision_model.';

export const PICTURE_TOKENS = (GRID / TOKEN_SIDE) ** 2;

/**
 * SigLIP and the connector, on the weights of `compactWeights`: `picture` in, and out come `tokens`
 * that the text model can read.
 */
export function visionGraph(weights: Weights): Graph {
  const graph = new Graph(weights);
  const layout = siglipLayout(roundedLayers(graph));
  const blockName = (index: number) => `${PREFIX}encoder.layers.${index}.`;
  const block = (x: Value, index: number, attentionBias?: Value) =>
    transformerBlock(graph, x, blockName(index), { ...layout, attentionBias }).output;

  let patches = siglipPatches(graph, LOOK_SIDE, PREFIX);
  for (let index = 0; index < WHOLE_BLOCKS; index++) patches = block(patches, index);
  const looks = layerNorm(graph, patches, blockName(WHOLE_BLOCKS) + layout.attentionNorm);
  const merged = mergePatches(graph, { patches, looks, side: GRID }, graph.ints([GROUPS]));
  let { groups } = merged;
  for (let index = WHOLE_BLOCKS; index < SIGLIP.blocks; index++) {
    groups = block(groups, index, merged.attentionBias);
  }
  const seen = layerNorm(graph, merged.unmerge(groups), `${PREFIX}post_layernorm`);

  const side = GRID / TOKEN_SIDE;
  const squares = graph.transpose(graph.reshape(seen, [side, TOKEN_SIDE, side, -1]), [0, 2, 1, 3]);
  const tokens = layout.dense(graph, squares, 'model.connector.modality_projection.proj');
  graph.output('tokens', graph.reshape(tokens, [PICTURE_TOKENS, -1]));
  return graph;
}
