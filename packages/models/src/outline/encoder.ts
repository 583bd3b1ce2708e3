import { Graph, type Value } from '../onnx/graph';
import { pictureTensor, type Picture } from '../onnx/picture';
import { openWeights } from '../onnx/safetensors';
import { createKeptSession, loadOnce } from '../onnx/session';
import { manifest } from '../store/manifest';
import { hiera } from './hiera';

/** The pixels that one attention window covers. A picture's sides are multiples of this. */
export const OUTLINE_TILE = 224;
const TOKEN_SIDE = 16;

/** All that SAM 2 needs of a picture to answer prompts. Channels come last. */
export interface Embedding {
  columns: number;
  rows: number;
  /** 256 values for each token. */
  coarse: Float32Array;
  /** 64 values at twice the tokens' resolution. */
  middle: Float32Array;
  /** 32 values at four times the tokens' resolution. */
  fine: Float32Array;
}

/** A chain of 1 x 1 convolutions, multiplied into one when the graph is loaded. */
function pointwise(graph: Graph, x: Value, names: string[]): Value {
  const { weight, bias } = names
    .map((name) => ({
      weight: graph.transpose(graph.reshape(graph.weight(`${name}.weight`), [0, -1]), [1, 0]),
      bias: graph.weight(`${name}.bias`),
    }))
    .reduce((first, next) => ({
      weight: graph.matMul(first.weight, next.weight),
      bias: graph.add(graph.matMul(first.bias, next.weight), next.bias),
    }));
  return graph.add(graph.matMul(x, weight), bias);
}

export const loadEncoder = loadOnce(async () => {
  const graph = new Graph(await openWeights(manifest.outline));
  const [fine, middle, coarse, whole] = hiera(graph);
  const neck = (level: number) => `vision_encoder.neck.convs.${level}`;

  const context = graph.op(
    'Resize',
    [pointwise(graph, whole, [neck(0)]), '', graph.floats([2, 2, 1])],
    { mode: 'nearest', coordinate_transformation_mode: 'asymmetric', nearest_mode: 'floor' },
  );
  const tokens = graph.add(pointwise(graph, coarse, [neck(1)]), context);
  graph.output('coarse', graph.add(tokens, graph.weight('no_memory_embedding')));
  graph.output('middle', pointwise(graph, middle, [neck(2), 'mask_decoder.conv_s1']));
  graph.output('fine', pointwise(graph, fine, [neck(3), 'mask_decoder.conv_s0']));
  return createKeptSession('outline', graph);
});

export async function embedPicture(picture: Picture): Promise<Embedding> {
  const { coarse, middle, fine } = await (
    await loadEncoder()
  ).run({ picture: pictureTensor(picture) });
  return {
    columns: picture.width / TOKEN_SIDE,
    rows: picture.height / TOKEN_SIDE,
    coarse: coarse.data as Float32Array,
    middle: middle.data as Float32Array,
    fine: fine.data as Float32Array,
  };
}
