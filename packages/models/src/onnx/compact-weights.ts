import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';

import { cachedFile } from './cached-file';
import { Graph } from './graph';
import { roundMatrix, stepsName } from './int8';
import type { StoredTensor, Weights } from './safetensors';
import { createSession } from './session';

/** Part of the file's name. Raise it with any change to the layout or the rounding. */
const FORMAT = 2;

const isMatrix = (name: string) => /(proj|fc\d|lm_head)\.weight$/.test(name);

/** The file needs no header, since its layout follows from the published one. */
function layOut(published: Weights): { tensors: Weights['tensors']; bytes: number } {
  const tensors = new Map<string, StoredTensor>();
  let bytes = 0;
  const place = (name: string, tensor: Omit<StoredTensor, 'offset'>) => {
    tensors.set(name, { ...tensor, offset: bytes });
    bytes += tensor.length;
  };
  for (const [name, tensor] of published.tensors) {
    const [outputs, inputs] = tensor.shape;
    if (isMatrix(name)) {
      place(name, { dtype: 'I8', shape: [inputs, outputs], length: inputs * outputs });
      place(stepsName(name), { dtype: 'F32', shape: [outputs], length: outputs * 4 });
    } else {
      place(name, tensor);
    }
  }
  return { tensors, bytes };
}

async function roundedBytes(published: Weights, name: string): Promise<Uint8Array[]> {
  const graph = new Graph(published);
  const { rounded, steps } = roundMatrix(graph, name);
  graph.output('rounded', rounded, 'I8');
  graph.output('steps', steps);
  // Folding would hold every intermediate result at once.
  const session = await createSession(graph, { graphOptimizationLevel: 'disabled' });
  const outputs = await session.run({});
  await session.release();
  return [outputs.rounded, outputs.steps].map(
    ({ data }) => new Uint8Array((data as Int8Array | Float32Array).buffer),
  );
}

async function* contents(published: Weights): AsyncIterable<Uint8Array> {
  for (const [name, { offset, length }] of published.tensors) {
    yield* isMatrix(name)
      ? await roundedBytes(published, name)
      : createReadStream(published.path, { start: offset, end: offset + length - 1 });
  }
}

/** The model with its matrices in 8 bits, a quarter of their size as floats. */
export async function compactWeights(published: Weights): Promise<Weights> {
  const { tensors, bytes } = layOut(published);
  const path = await cachedFile({
    stem: `reader-${published.revision}`,
    version: `${FORMAT}.bin`,
    bytes,
    write: (part) => writeFile(part, contents(published)),
  });
  return { ...published, path, tensors };
}
