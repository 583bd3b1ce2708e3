import { readFile, writeFile } from 'node:fs/promises';

import { meaningOfPhrase } from '#models';

import { phrases } from './vocabulary';

/** A line for each phrase: its words, a tab, and its meaning as signed bytes in base 64. */
const FILE = new URL('./meanings.tsv', import.meta.url);
const LARGEST_BYTE = 127;

/** How well a phrase of the vocabulary fits a picture: the cosine between their meanings. */
export type Fit = (phrase: string) => number;

async function readStored(): Promise<Map<string, Int8Array>> {
  const lines = (await readFile(FILE, 'utf8')).split(/\r?\n/).filter(Boolean);
  const fields = lines.map((line) => line.split('\t'));
  return new Map(
    fields.map(([phrase, bytes]) => [phrase, new Int8Array(Buffer.from(bytes, 'base64'))]),
  );
}

let stored: ReturnType<typeof readStored> | undefined;

/** The pictures are views of one product, and have an equal say. */
export async function fitTo(pictures: Float32Array[]): Promise<Fit> {
  const meanings = await (stored ??= readStored());
  const seen = pictures[0].map(
    (_, at) => pictures.reduce((sum, picture) => sum + picture[at], 0) / pictures.length,
  );
  return (phrase) => {
    const meaning = meanings.get(phrase);
    if (!meaning) throw new Error(`"${phrase}" has no stored meaning. Run: npm run vocabulary`);
    let [product, squares] = [0, 0];
    for (let at = 0; at < seen.length; at++) {
      product += meaning[at] * seen[at];
      squares += meaning[at] ** 2;
    }
    return product / Math.sqrt(squares);
  };
}

async function roundedMeaning(phrase: string): Promise<Int8Array> {
  const meaning = await meaningOfPhrase(`a photo of a ${phrase}`);
  const step = Math.max(...meaning.map(Math.abs)) / LARGEST_BYTE;
  return Int8Array.from(meaning, (value) => Math.round(value / step));
}

/** Brings the file up to date with the vocabulary. Working it all out takes minutes, so it ships. */
export async function storeMeanings(): Promise<void> {
  const known = await readStored();
  const lines = [];
  for (const phrase of phrases.toSorted()) {
    const meaning = known.get(phrase) ?? (await roundedMeaning(phrase));
    lines.push(`${phrase}\t${Buffer.from(meaning).toString('base64')}\n`);
  }
  await writeFile(FILE, lines);
}
