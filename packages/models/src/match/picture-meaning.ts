import { compactWeights } from '../onnx/compact-weights';
import { Graph, type Value } from '../onnx/graph';
import { roundedLayers } from '../onnx/int8';
import { attention, layerNorm } from '../onnx/layers';
import { pictureTensor, type Picture } from '../onnx/picture';
import { openWeights } from '../onnx/safetensors';
import { createSession, loadOnce } from '../onnx/session';
import { SIGLIP, siglipLayout, siglipPatches } from '../onnx/siglip';
import { mlpBranch, transformerBlock, type BlockLayout } from '../onnx/transformer';
import { manifest } from '../store/manifest';

export const MATCH_SIDE = 224;

const PREFIX = 'vision_model.';
const HEAD = `${PREFIX}head.`;

/** One learned query gathers the patches into a single token. */
function pool(graph: Graph, patches: Value, layout: BlockLayout) {
  const { width, heads } = SIGLIP;
  const projected = [graph.weight(`${HEAD}probe`), patches, patches].map((x, at) => {
    const [weight, bias] = ['weight', 'bias'].map((part) =>
      graph.slice(
        graph.weight(`${HEAD}attention.in_proj_${part}`),
        0,
        at * width,
        (at + 1) * width,
      ),
    );
    return graph.add(graph.matMul(x, graph.transpose(weight, [1, 0])), bias);
  });
  const mixed = attention(graph, projected, heads);
  const gathered = layout.dense(graph, mixed, `${HEAD}attention.out_proj`);
  return graph.add(gathered, mlpBranch(graph, gathered, HEAD, { ...layout, mlpNorm: 'layernorm' }));
}

const session = loadOnce(async () => {
  const published = await openWeights(manifest.match);
  const tensors = new Map([...published.tensors].filter(([name]) => name.startsWith(PREFIX)));
  const graph = new Graph(await compactWeights({ ...published, tensors }));
  const layout = siglipLayout(roundedLayers(graph));
  let patches = siglipPatches(graph, MATCH_SIDE, PREFIX);
  for (let index = 0; index < SIGLIP.blocks; index++) {
    patches = transformerBlock(graph, patches, `${PREFIX}encoder.layers.${index}.`, layout).output;
  }
  const pooled = pool(graph, layerNorm(graph, patches, `${PREFIX}post_layernorm`), layout);
  graph.output('meaning', graph.op('LpNormalization', [pooled]));
  return createSession(graph);
});

/** Loads the model ahead of the first picture. */
export async function loadMatcher(): Promise<void> {
  await session();
}

/**
 * What SigLIP sees in a square picture, `MATCH_SIDE` wide. Its product with a phrase's meaning says
 * how well that phrase fits. Both are of length 1.
 */
export async function meaningOfPicture(picture: Picture): Promise<Float32Array> {
  const { meaning } = await (await session()).run({ picture: pictureTensor(picture) });
  return meaning.data as Float32Array;
}
