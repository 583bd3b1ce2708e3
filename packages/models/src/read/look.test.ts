import { beforeAll, expect, it } from 'vitest';

import { redDisc } from '../testing/red-disc';
import { lookAt, type Look } from './look';

let look: Look;
beforeAll(async () => void (look = await lookAt(redDisc(512))));

it('answers two questions in one run as PyTorch answers each alone', async () => {
  const texts = [
    'What shape is this? Answer briefly.',
    'What color is the shape? Answer with one word.',
  ];
  // From transformers' Idefics3ForConditionalGeneration in float32, decoding greedily.
  expect(await look.ask(texts.map((text) => ({ text, maxTokens: 9 })))).toEqual([
    { text: 'Circle.', probability: expect.closeTo(0.938, 1) },
    { text: 'Red.', probability: expect.closeTo(0.996, 1) },
  ]);
});

it('gives the chance of a yes', async () => {
  expect(await look.chanceOfYes('Is the circle red? Answer yes or no.')).toBeGreaterThan(0.8);
  expect(await look.chanceOfYes('Is there a dog? Answer yes or no.')).toBeLessThan(0.2);
});

it('stops a long answer at its limit', async () => {
  const [{ text }] = await look.ask([{ text: 'Describe this picture.', maxTokens: 3 }]);
  expect(text.split(' ').length).toBeGreaterThan(1);
  expect(text.split(' ').length).toBeLessThanOrEqual(3);
});
