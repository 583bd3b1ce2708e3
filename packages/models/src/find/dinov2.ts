import { Graph, type Value } from '../onnx/graph';
import { convolution, layerNorm, linearInt8, resizePositions, sizeAlong } from '../onnx/layers';
import { imageNetInput, pictureTensor, type Picture } from '../onnx/picture';
import { openWeights } from '../onnx/safetensors';
import { createKeptSession, loadOnce } from '../onnx/session';
import { transformerBlock, type BlockLayout } from '../onnx/transformer';
import { manifest } from '../store/manifest';

export const PATCH_SIDE = 14;

const WIDTH = 384;
const HEADS = 6;
const BLOCKS = 12;
const TRAINED_GRID = 37;
/** Of all 72 heads, this one follows the nearest whole object best when the ground is busy. */
const OBJECT_HEAD = { block: 8, head: 4 };

const layout: BlockLayout = {
  heads: HEADS,
  attentionNorm: 'norm1',
  projections: [
    'attention.attention.query',
    'attention.attention.key',
    'attention.attention.value',
  ],
  attentionOut: 'attention.output.dense',
  mlpNorm: 'norm2',
  mlp: ['mlp.fc1', 'mlp.fc2'],
  gelu: 'none',
  gains: ['layer_scale1.lambda1', 'layer_scale2.lambda1'],
  dense: linearInt8,
};

/** What DINOv2 sees in each patch of a picture, row by row. */
export interface PatchFeatures {
  columns: number;
  rows: number;
  depth: number;
  /** Of length 1, after the picture's mean has been taken from each. */
  features: Float32Array;
  /** The cosine between the features of each pair of patches. */
  likeness: Float32Array;
  /** How much the summary of the whole picture draws on each patch. */
  attention: Float32Array;
  /** The same for one earlier head, which favours the object in front. */
  objectAttention: Float32Array;
}

function embed(graph: Graph): Value {
  const patches = convolution(
    graph,
    imageNetInput(graph, 'height', 'width'),
    'embeddings.patch_embeddings.projection',
    PATCH_SIDE,
  );
  const positions = graph.weight('embeddings.position_embeddings');
  const trained = graph.reshape(graph.slice(positions, 1, 1), [TRAINED_GRID, -1, WIDTH]);
  const size = [2, 3].map((axis) => sizeAlong(graph, patches, axis));
  const [tokens, places] = [
    graph.transpose(patches, [0, 2, 3, 1]),
    resizePositions(graph, trained, TRAINED_GRID, size),
  ].map((grid) => graph.reshape(grid, [1, -1, WIDTH]));
  const summary = graph.add(graph.weight('embeddings.cls_token'), graph.slice(positions, 1, 0, 1));
  return graph.concat([summary, graph.add(tokens, places)], 1);
}

/** Gives `[heads, 1, patches]`. */
function summaryAttention(graph: Graph, { query, key }: { query: Value; key: Value }): Value {
  const headWidth = WIDTH / HEADS;
  const summary = graph.reshape(graph.slice(query, 1, 0, 1), [HEADS, 1, headWidth]);
  const keys = graph.transpose(graph.reshape(key, [-1, HEADS, headWidth]), [1, 2, 0]);
  const scores = graph.mul(graph.matMul(summary, keys), graph.floats(headWidth ** -0.5));
  return graph.slice(graph.op('Softmax', [scores]), 2, 1);
}

export const loadFinder = loadOnce(async () => {
  const graph = new Graph(await openWeights(manifest.find));
  let block = { output: embed(graph), query: '', key: '' };
  for (let index = 0; index < BLOCKS; index++) {
    block = transformerBlock(graph, block.output, `encoder.layer.${index}.`, layout);
    if (index !== OBJECT_HEAD.block) continue;
    const { head } = OBJECT_HEAD;
    graph.output('objectAttention', graph.slice(summaryAttention(graph, block), 0, head, head + 1));
  }
  const patches = graph.slice(layerNorm(graph, block.output, 'layernorm'), 1, 1);
  const mean = graph.op('ReduceMean', [patches, graph.ints([1])]);
  const features = graph.op('LpNormalization', [graph.op('Sub', [patches, mean])]);
  graph.output('features', features);
  graph.output('likeness', graph.matMul(features, graph.transpose(features, [0, 2, 1])));
  graph.output(
    'attention',
    graph.op('ReduceMean', [summaryAttention(graph, block), graph.ints([0])]),
  );
  return createKeptSession('find', graph);
});

/** Both sides of the picture must be multiples of `PATCH_SIDE`. */
export async function describePatches(picture: Picture): Promise<PatchFeatures> {
  const outputs = await (await loadFinder()).run({ picture: pictureTensor(picture) });
  const floats = (name: string) => outputs[name].data as Float32Array;
  return {
    columns: picture.width / PATCH_SIDE,
    rows: picture.height / PATCH_SIDE,
    depth: WIDTH,
    features: floats('features'),
    likeness: floats('likeness'),
    attention: floats('attention'),
    objectAttention: floats('objectAttention'),
  };
}
