import { afterAll, beforeAll, expect, it } from 'vitest';
import { z } from 'zod';

import { factsSchema, readingSchema, type CopyRequest } from '#contract';

import { drawnMug } from '../reading/testing/drawn';
import { converse, type LargerModel } from './chat';
import { readWithLargerModel } from './read';
import { startLlamaServer } from './testing/llama-server';
import { writeWithLargerModel } from './write';

let server: LargerModel;
let stop = async () => {};

beforeAll(async () => void ({ server, stop } = await startLlamaServer()));
afterAll(() => stop());

const request: CopyRequest = {
  reading: { product: 'mug', category: 'other', colours: ['blue'] },
  facts: factsSchema.parse({ material: 'stoneware' }),
  brand: { name: '', toneWords: [], visualNotes: '' },
  types: ['facebook'],
  language: 'en',
  marketplace: 'etsy',
  seed: 1,
};

const chat = {
  system: 'Answer in JSON.',
  user: 'Is the sky blue?',
  maxSeconds: 250,
  temperature: 0,
  seed: 1,
};

it('reads a picture', async () => {
  const reading = await readWithLargerModel(await drawnMug('#c81e1e'), server);
  expect(readingSchema.parse(reading)).toMatchObject({
    product: expect.stringMatching(/mug|cup/),
    colours: ['red'],
  });
});

it('gives a listing with its flaws, or says why it cannot', async () => {
  const condition = 'Used, with a 3 mm chip under the handle and a faint ring inside';
  const facts = factsSchema.parse({ condition });
  // A model this small may fail the checks, but its server must take our schema.
  const outcome = await writeWithLargerModel(
    { ...request, facts, types: ['marketplace'] },
    server,
  ).then(
    ([{ text }]) => text,
    (refusal) => refusal.message,
  );
  expect(outcome).toMatch(new RegExp(`${condition}|failed the checks|ran on`));
});

it('holds a reply to its schema', async () => {
  const schema = z.object({ answer: z.enum(['aye', 'nay']) });
  expect((await converse(server, { ...chat, schema, maxTokens: 100 })).answer).toMatch(/aye|nay/);
});

it('notices a reply that was cut off', async () => {
  const schema = z.object({ answer: z.string() });
  await expect(converse(server, { ...chat, schema, maxTokens: 2 })).rejects.toThrow('ran on');
});

it('names a wrong key', async () => {
  await expect(writeWithLargerModel(request, { ...server, apiKey: 'wrong' })).rejects.toThrow(
    '401',
  );
});
