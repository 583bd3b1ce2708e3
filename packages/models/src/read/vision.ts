import { Graph, type Value } from '../onnx/graph';
import { convolution, layerNorm, linear } from '../onnx/layers';
import type { Weights } from '../onnx/safetensors';
import { transformerBlock, type BlockLayout } from '../onnx/transformer';

export const LOOK_SIDE = 512;

const PATCH_SIDE = 16;
const GRID = LOOK_SIDE / PATCH_SIDE;
const WIDTH = 768;
const BLOCKS = 12;
/** The patches of a square this wide become one token of the text model. */
const MERGED_SIDE = 4;
const PREFIX = 'model.vision_model.';

export const PICTURE_TOKENS = (GRID / MERGED_SIDE) ** 2;

const layout: BlockLayout = {
  heads: 12,
  attentionNorm: 'layer_norm1',
  projections: ['self_attn.q_proj', 'self_attn.k_proj', 'self_attn.v_proj'],
  attentionOut: 'self_attn.out_proj',
  mlpNorm: 'layer_norm2',
  mlp: ['mlp.fc1', 'mlp.fc2'],
  gelu: 'tanh',
};

function embed(graph: Graph): Value {
  const bytes = graph.cast(graph.input('picture', [1, LOOK_SIDE, LOOK_SIDE, 3], 'U8'), 'F32');
  const centred = graph.add(graph.mul(bytes, graph.floats(2 / 255)), graph.floats(-1));
  const planes = graph.transpose(centred, [0, 3, 1, 2]);
  const patches = convolution(graph, planes, `${PREFIX}embeddings.patch_embedding`, PATCH_SIDE);
  const tokens = graph.transpose(graph.reshape(patches, [1, WIDTH, -1]), [0, 2, 1]);
  return graph.add(tokens, graph.weight(`${PREFIX}embeddings.position_embedding.weight`));
}

/** SigLIP and the connector: `picture` in, and out come `tokens` that the text model can read. */
export function visionGraph(weights: Weights): Graph {
  const graph = new Graph(weights);
  let x = embed(graph);
  for (let index = 0; index < BLOCKS; index++) {
    x = transformerBlock(graph, x, `${PREFIX}encoder.layers.${index}.`, layout).output;
  }
  const side = GRID / MERGED_SIDE;
  const squares = graph.reshape(layerNorm(graph, x, `${PREFIX}post_layernorm`), [
    side,
    MERGED_SIDE,
    side,
    -1,
  ]);
  const merged = graph.reshape(graph.transpose(squares, [0, 2, 1, 3]), [PICTURE_TOKENS, -1]);
  graph.output('tokens', linear(graph, merged, 'model.connector.modality_projection.proj'));
  return graph;
}
