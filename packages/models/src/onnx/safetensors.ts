import { open, realpath } from 'node:fs/promises';

import { modelFile } from '../store/fetch-models';
import { WEIGHTS_FILE, type PinnedModel } from '../store/manifest';

export interface StoredTensor {
  dtype: 'F32' | 'F16' | 'BF16' | 'I8';
  shape: number[];
  /** Bytes from the start of the file. */
  offset: number;
  length: number;
}

/** The table of contents of a safetensors file. */
export interface Weights {
  path: string;
  /** The model's commit, which names whatever is worked out from it. */
  revision: string;
  tensors: Map<string, StoredTensor>;
}

type Header = Record<string, Pick<StoredTensor, 'dtype' | 'shape'> & { data_offsets?: number[] }>;

const LENGTH_BYTES = 8;

export async function openWeights(model: PinnedModel): Promise<Weights> {
  // Hugging Face's tools leave a symbolic link, which the runtime refuses to follow.
  const path = await realpath(await modelFile(model, WEIGHTS_FILE));
  const file = await open(path);
  try {
    const { buffer: prefix } = await file.read(Buffer.alloc(LENGTH_BYTES));
    const { buffer: json } = await file.read(Buffer.alloc(Number(prefix.readBigUInt64LE())));
    const tensors = new Map<string, StoredTensor>();
    for (const [name, entry] of Object.entries(JSON.parse(json.toString()) as Header)) {
      if (!entry.data_offsets) continue;
      const [start, end] = entry.data_offsets;
      const offset = LENGTH_BYTES + json.length + start;
      tensors.set(name, { dtype: entry.dtype, shape: entry.shape, offset, length: end - start });
    }
    return { path, revision: model.revision, tensors };
  } finally {
    await file.close();
  }
}
