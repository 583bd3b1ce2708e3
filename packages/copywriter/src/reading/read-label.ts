import { LOOK_SIDE, lookAt, type Answer, type Question } from '#models';

import { runTogether } from '../grammar/words';
import { portraitOf } from './portrait';

/** Asked for a brand, the model names a famous one even on a blank product, so this comes first. */
const ANY_TEXT = 'Does the image contain any text? Answer yes or no.';

const asking = (text: string, maxTokens: number): Question => ({ text, maxTokens });
const wordQuestions = [
  asking('What brand name is written on the product? Answer briefly.', 10),
  asking('What does the text in this image say? Answer briefly.', 14),
];
/** Without plain lettering, the answer to this is only what the product is. */
const nameQuestion = asking('What is the name of this product? Answer briefly.', 10);

const SOME_TEXT = 0.4;
const PLAIN_TEXT = 0.9;
/** Added over the views and questions. Misreadings are spelled differently each time. */
const SURE_OF_WORDS = 0.3;
/** Phrases that begin with as many of the same letters are readings of the same line. */
const SAME_START = 4;
const MAX_PHRASES = 3;
const NO_ANSWER = /^(none|unknown|unanswerable|nothing|not? .*|(there is|the text|the brand) .*)$/i;

/** The phrases that the model is sure of, surest first, with one reading of each line. */
export function surePhrases(answers: Answer[]): string[] {
  const readings = answers
    .map(({ text, probability }) => ({
      text: text.replace(/\s+/g, ' ').replace(/^"|[."]+$/g, ''),
      letters: runTogether(text),
      probability,
    }))
    .filter(({ text }) => /\p{L}{2}/u.test(text) && !NO_ANSWER.test(text));
  const totalFor = (letters: string) =>
    readings.reduce((sum, other) => sum + (other.letters === letters ? other.probability : 0), 0);
  const sure = readings
    .map((reading) => ({
      ...reading,
      start: reading.letters.slice(0, SAME_START),
      total: totalFor(reading.letters),
    }))
    .filter(({ total }) => total >= SURE_OF_WORDS)
    .sort((a, b) => b.total - a.total || b.probability - a.probability);
  return sure
    .filter(({ start }, at) => sure.findIndex((other) => other.start === start) === at)
    .slice(0, MAX_PHRASES)
    .map(({ text }) => text);
}

/** The few large words on the product, to offer to the seller. Small print is beyond the model. */
export async function readLabel(cutoutPng: Buffer): Promise<string[]> {
  const answers: Answer[] = [];
  // Stretching gives the lettering of a tall bottle several times the pixels.
  for (const fit of ['fill', 'contain'] as const) {
    const { ask, chanceOfYes } = await lookAt(await portraitOf(cutoutPng, LOOK_SIDE, fit));
    const lettered = await chanceOfYes(ANY_TEXT);
    if (lettered < SOME_TEXT) break;
    const questions = lettered > PLAIN_TEXT ? [...wordQuestions, nameQuestion] : wordQuestions;
    answers.push(...(await ask(questions)));
  }
  return surePhrases(answers);
}
