import { beforeAll, expect, it } from 'vitest';

import { lookAt, type Look, type Question } from './look';

function redDisc(side: number) {
  const data = new Uint8Array(side * side * 3).fill(255);
  for (let at = 0; at < side * side; at++) {
    const distance = Math.hypot((at % side) - side / 2, Math.floor(at / side) - side / 2);
    if (distance < (150 * side) / 512) data.set([200, 30, 30], at * 3);
  }
  return { data, width: side, height: side };
}

const shape: Question = { text: 'What shape is this? Answer briefly.', beams: 1, maxTokens: 9 };
const colour: Question = { ...shape, text: 'What color is the shape? Answer with one word.' };

let ask: Look['ask'];
let weigh: Look['weigh'];
beforeAll(async () => void ({ ask, weigh } = await lookAt(redDisc(512))));

it('answers two questions in one run as PyTorch answers each alone', async () => {
  // From transformers' Idefics3ForConditionalGeneration in float32, decoding greedily.
  expect(await ask([shape, colour])).toEqual([
    [{ text: 'Circle.', probability: expect.closeTo(0.938, 1) }],
    [{ text: 'Red.', probability: expect.closeTo(0.996, 1) }],
  ]);
});

it('continues an answer that was begun for it, up to the text that stops it', async () => {
  const [[answer]] = await ask([
    { ...colour, text: 'What color is it?', start: 'The color is', stop: /\./ },
  ]);
  expect(answer.text).toBe('red');
});

it('passes over the words that it is to avoid', async () => {
  const begun = { ...colour, text: 'What is this?', start: 'This is a', maxTokens: 1 };
  const [[first]] = await ask([begun]);
  const [[second]] = await ask([{ ...begun, avoid: [first.text] }]);
  expect(second.text).not.toBe(first.text);
});

it('weighs given words as the next of an answer', async () => {
  const prompt = { text: 'What color is the circle?', start: 'The circle is' };
  const [blue, red] = await weigh(prompt, ['blue', 'red']);
  expect(red).toEqual({ text: 'red', probability: expect.closeTo(0.8, 0) });
  expect(blue.probability).toBeLessThan(0.05);
});

it('gives several answers, the likeliest first and none too long', async () => {
  const [answers] = await ask([{ text: 'Describe this picture.', beams: 4, maxTokens: 3 }]);
  const probabilities = answers.map(({ probability }) => probability);
  expect(answers.length).toBeGreaterThan(1);
  expect(probabilities).toEqual(probabilities.toSorted((a, b) => b - a));
  expect(probabilities.reduce((sum, probability) => sum + probability)).toBeLessThan(1);
  for (const { text } of answers) expect(text.split(' ').length).toBeLessThanOrEqual(3);
});
