import { createReadStream } from 'node:fs';
import { mkdir, realpath, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import envPaths from 'env-paths';
import { lock } from 'proper-lockfile';

import { LOCK_OPTIONS } from '../store/fetch-models';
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

/**
 * The model with its matrices in 8 bits, a quarter of their size as floats. Rounding takes
 * seconds, so the result is kept in the user's cache folder: the models' own may be read-only.
 */
export async function compactWeights(published: Weights, revision: string): Promise<Weights> {
  const folder = envPaths('product-photo', { suffix: '' }).cache;
  await mkdir(folder, { recursive: true });
  const stem = join(await realpath(folder), `reader-${revision}`);
  const path = `${stem}-${FORMAT}.bin`;
  const { tensors, bytes } = layOut(published);
  const unlock = await lock(path, LOCK_OPTIONS);
  try {
    if ((await stat(path).catch(() => null))?.size !== bytes) {
      await writeFile(`${path}.part`, contents(published), { flush: true });
      await rename(`${path}.part`, path);
      for (let old = 1; old < FORMAT; old++) await rm(`${stem}-${old}.bin`, { force: true });
    }
  } finally {
    await unlock();
  }
  return { path, tensors };
}
