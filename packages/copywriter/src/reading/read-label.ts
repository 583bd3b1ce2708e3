import { lookAt, type Answer, type Question } from '#models';

import { portraitOf } from './portrait';

/** Asked for a brand, the model names a famous one even on a blank product, so this comes first. */
const anyText: Question = {
  text: 'Does the image contain any text? Answer yes or no.',
  beams: 2,
  maxTokens: 1,
};

const wordQuestions: Question[] = [
  { text: 'What brand name is written on the product? Answer briefly.', beams: 1, maxTokens: 12 },
  { text: 'What does the text in this image say? Answer briefly.', beams: 1, maxTokens: 20 },
];

const SURE_OF_TEXT = 0.55;
/** Added over both views and questions. Misreadings are spelled differently each time. */
const SURE_OF_WORDS = 0.4;
const NO_ANSWER = /^(none|unknown|unanswerable|nothing|not? .*|(there is|the text|the brand) .*)$/i;

function totalOf(answers: Answer[], words: string): number {
  const alike = answers.filter(({ text }) => text.toLowerCase() === words.toLowerCase());
  return alike.reduce((sum, { probability }) => sum + probability, 0);
}

/** The phrases that the model is sure of, each once and none a part of another. */
export function surePhrases(answers: Answer[]): string[] {
  const tidied = answers
    .map(({ text, probability }) => ({
      text: text.replace(/\s+/g, ' ').replace(/^"|[."]+$/g, ''),
      probability,
    }))
    .filter(({ text }) => /\p{L}{2}/u.test(text) && !NO_ANSWER.test(text))
    .sort((a, b) => b.probability - a.probability);
  const sure = tidied
    .map(({ text }) => text)
    .filter((text) => totalOf(tidied, text) >= SURE_OF_WORDS);
  const covers = (other: string, text: string) => other.toLowerCase().includes(text.toLowerCase());
  return sure.filter((text, at) =>
    sure.every(
      (other, otherAt) => !covers(other, text) || (other.length === text.length && at <= otherAt),
    ),
  );
}

/** The few large words on the product, to offer to the seller. Small print is beyond the model. */
export async function readLabel(cutoutPng: Buffer): Promise<string[]> {
  const answers: Answer[] = [];
  // Stretching gives the lettering of a tall bottle several times the pixels.
  for (const fit of ['fill', 'contain'] as const) {
    const { ask } = await lookAt(await portraitOf(cutoutPng, fit), 'lettering');
    const [verdicts] = await ask([anyText]);
    if (totalOf(verdicts, 'yes') < SURE_OF_TEXT) break;
    answers.push(...(await ask(wordQuestions)).flat());
  }
  return surePhrases(answers);
}
