import { deserialize, serialize } from 'node:v8';

import type { Embedding } from '#models';

import type { Box, Plane } from '../../pixels/plane';

/** What a later tap needs in order to answer without the encoder. */
export interface EditState {
  /** The part of the photo that the alpha and the embedding cover. */
  frame: Box;
  alpha: Plane;
  /** A photo that came with its own transparency has none until a tap needs one. */
  embedding: Embedding | null;
}

/** Features in 8 bits, which the decoder does not notice, at a quarter of the size. */
interface Rounded {
  step: number;
  values: Int8Array;
}

type Level = 'coarse' | 'middle' | 'fine';
type Stored = Omit<EditState, 'embedding'> & {
  embedding: (Omit<Embedding, Level> & Record<Level, Rounded>) | null;
};

function round(features: Float32Array): Rounded {
  let largest = Number.EPSILON;
  for (let at = 0; at < features.length; at++) largest = Math.max(largest, Math.abs(features[at]));
  const step = largest / 127;
  const values = new Int8Array(features.length);
  for (let at = 0; at < values.length; at++) values[at] = Math.round(features[at] / step);
  return { step, values };
}

function expand({ step, values }: Rounded): Float32Array {
  const features = new Float32Array(values.length);
  for (let at = 0; at < values.length; at++) features[at] = values[at] * step;
  return features;
}

function mapLevels<From, To>(levels: Record<Level, From>, convert: (level: From) => To) {
  return {
    coarse: convert(levels.coarse),
    middle: convert(levels.middle),
    fine: convert(levels.fine),
  };
}

export function packState({ frame, alpha, embedding }: EditState): Buffer {
  const rounded = embedding && { ...embedding, ...mapLevels(embedding, round) };
  return serialize({ frame, alpha, embedding: rounded } satisfies Stored);
}

export function unpackState(bytes: Buffer): EditState {
  const { embedding, ...rest } = deserialize(bytes) as Stored;
  return { ...rest, embedding: embedding && { ...embedding, ...mapLevels(embedding, expand) } };
}
