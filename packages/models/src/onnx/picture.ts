import { Tensor } from 'onnxruntime-node';

import type { Size } from '#contract';

import type { Graph, Value } from './graph';

/** 8-bit RGB, row by row. */
export interface Picture extends Size {
  data: Uint8Array;
}

const IMAGENET_MEAN = [0.485, 0.456, 0.406];
const IMAGENET_DEVIATION = [0.229, 0.224, 0.225];

export function pictureTensor({ data, width, height }: Picture): Tensor {
  return new Tensor('uint8', data, [1, height, width, 3]);
}

/** Declares the input `picture`, and gives it normalised, with its channels first. */
export function imageNetInput(
  graph: Graph,
  height: number | string,
  width: number | string,
): Value {
  const bytes = graph.cast(graph.input('picture', [1, height, width, 3], 'U8'), 'F32');
  const perChannel = (values: number[]) => graph.reshape(graph.floats(values), [3, 1, 1]);
  const planes = graph.transpose(bytes, [0, 3, 1, 2]);
  const centred = graph.add(planes, perChannel(IMAGENET_MEAN.map((mean) => -255 * mean)));
  return graph.mul(centred, perChannel(IMAGENET_DEVIATION.map((spread) => 1 / (255 * spread))));
}
