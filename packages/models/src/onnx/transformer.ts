import type { Graph, Value } from './graph';
import { attention, layerNorm, type Layer } from './layers';

/** How one family of models names the parts of its blocks. */
export interface BlockLayout {
  heads: number;
  attentionNorm: string;
  /** Query, key and value. */
  projections: [string, string, string];
  attentionOut: string;
  mlpNorm: string;
  mlp: [string, string];
  gelu: 'none' | 'tanh';
  /** Learned gains of the attention and MLP branches, in models that have them. */
  gains?: [string, string];
  /** Added to the attention's scores. */
  attentionBias?: Value;
  dense: Layer;
}

type MlpLayout = Pick<BlockLayout, 'mlpNorm' | 'mlp' | 'gelu' | 'dense'>;

/** The second half of a block, before it is added to its input. */
export function mlpBranch(graph: Graph, x: Value, prefix: string, layout: MlpLayout): Value {
  const { mlpNorm, mlp, gelu, dense } = layout;
  const wide = dense(graph, layerNorm(graph, x, prefix + mlpNorm), prefix + mlp[0]);
  return dense(graph, graph.op('Gelu', [wide], { approximate: gelu }), prefix + mlp[1]);
}

/** One pre-norm block over `[batch, tokens, width]`. `prefix` ends in a dot. */
export function transformerBlock(graph: Graph, x: Value, prefix: string, layout: BlockLayout) {
  const { dense, gains } = layout;
  const scaled = (branch: Value, half: 0 | 1) =>
    gains ? graph.mul(branch, graph.weight(prefix + gains[half])) : branch;

  const normed = layerNorm(graph, x, prefix + layout.attentionNorm);
  const [query, key, value] = layout.projections.map((name) => dense(graph, normed, prefix + name));
  const mixed = attention(graph, [query, key, value], layout.heads, layout.attentionBias);
  const attended = graph.add(x, scaled(dense(graph, mixed, prefix + layout.attentionOut), 0));
  const output = graph.add(attended, scaled(mlpBranch(graph, attended, prefix, layout), 1));
  return { output, query, key };
}
