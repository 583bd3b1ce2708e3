import type { Question } from '#models';

const briefly = { beams: 5, maxTokens: 8, stop: /[.,\n]/ };

/** Begun as a sentence, the answer is seldom a word off the label, so this is the best of the three. */
export const whatIsForSale: Question = {
  ...briefly,
  text: 'What kind of product is for sale in this photo?',
  start: 'The product is a',
  // Answers that differ only in such words, or in what follows the noun, would fill the beams.
  avoid: `white black red blue green yellow pink purple brown gray grey beige silver gold golden
    dark bright small large colorful wooden leather plastic metal new close`.split(/\s+/),
  stop: /[.,\n]|^ (with|in|on|that|which|for|from|by|called|named|made|is|against|placed)$/,
};

/** A small model errs differently at each wording, so the answers to all three vote. */
export const productQuestions: Question[] = [
  whatIsForSale,
  { ...briefly, text: 'What is this item? Answer briefly.' },
  { ...briefly, text: 'What type of product is this? Answer briefly.' },
];

export const colourPrompt = (product: string) => ({
  text: `What color is the ${product}?`,
  start: `The ${product} is`,
});
