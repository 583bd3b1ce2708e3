import type { Graph, Value } from './graph';
import { convolution, type Layer } from './layers';
import type { BlockLayout } from './transformer';

/** The base size of SigLIP, which is also the eye of SmolVLM. */
export const SIGLIP = { width: 768, heads: 12, blocks: 12, patchSide: 16 };

export const siglipLayout = (dense: Layer): BlockLayout => ({
  heads: SIGLIP.heads,
  attentionNorm: 'layer_norm1',
  projections: ['self_attn.q_proj', 'self_attn.k_proj', 'self_attn.v_proj'],
  attentionOut: 'self_attn.out_proj',
  mlpNorm: 'layer_norm2',
  mlp: ['mlp.fc1', 'mlp.fc2'],
  gelu: 'tanh',
  dense,
});

/** Declares the input `picture`, a square, and gives a token for each of its patches. */
export function siglipPatches(graph: Graph, side: number, prefix: string): Value {
  const bytes = graph.cast(graph.input('picture', [1, side, side, 3], 'U8'), 'F32');
  const centred = graph.add(graph.mul(bytes, graph.floats(2 / 255)), graph.floats(-1));
  const planes = graph.transpose(centred, [0, 3, 1, 2]);
  const patches = convolution(
    graph,
    planes,
    `${prefix}embeddings.patch_embedding`,
    SIGLIP.patchSide,
  );
  const tokens = graph.transpose(graph.reshape(patches, [1, SIGLIP.width, -1]), [0, 2, 1]);
  return graph.add(tokens, graph.weight(`${prefix}embeddings.position_embedding.weight`));
}
