import { readFile } from 'node:fs/promises';

import { Tokenizer } from '@huggingface/tokenizers';

import { modelFile } from './fetch-models';
import type { PinnedModel } from './manifest';

export async function openTokenizer(model: PinnedModel): Promise<Tokenizer> {
  const read = async (file: string) =>
    JSON.parse(await readFile(await modelFile(model, file), 'utf8')) as object;
  return new Tokenizer(await read('tokenizer.json'), await read('tokenizer_config.json'));
}
