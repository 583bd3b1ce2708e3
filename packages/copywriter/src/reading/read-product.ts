import { Refusal, type Reading } from '#contract';
import { lookAt, type Question } from '#models';

import type { LargerModel } from '../larger-model/chat';
import { readWithLargerModel } from '../larger-model/read';
import { chooseColours } from './colours';
import { nameProduct } from './name-product';
import { paletteOf } from './pixel-colours';
import { portraitOf } from './portrait';

const briefly = { beams: 5, maxTokens: 8, stop: /[.,\n]/ };

/** A small model errs differently at each wording, so the answers to all three vote. */
const productQuestions: Question[] = [
  {
    text: 'What kind of product is for sale in this photo?',
    start: 'The product is a',
    ...briefly,
  },
  { text: 'What is this item? Answer briefly.', ...briefly },
  { text: 'What type of product is this? Answer briefly.', ...briefly },
];

function colourQuestion(product: string): Question {
  return { ...briefly, text: `What color is the ${product}? Answer with one word.`, maxTokens: 2 };
}

async function readBuiltIn(cutoutPng: Buffer): Promise<Reading> {
  const [portrait, palette] = await Promise.all([portraitOf(cutoutPng), paletteOf(cutoutPng)]);
  const ask = await lookAt(portrait);
  const naming = nameProduct((await ask(productQuestions)).flat());
  const [colours] = await ask([colourQuestion(naming.product)]);
  return { ...naming, colours: chooseColours(colours, palette, naming.category), labelText: [] };
}

/** What the product is and its colours. `labelText` is left empty: see `readLabel`. */
export async function readProduct(source: {
  cutoutPng: Buffer;
  largerModel?: LargerModel;
}): Promise<Reading> {
  const { cutoutPng, largerModel } = source;
  try {
    if (largerModel) return await readWithLargerModel(cutoutPng, largerModel);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    // Studio needs a reading too, and must not fail for a server that only Copy was meant to need.
    console.warn(`${error.message} The built-in model read the photo instead.`);
  }
  return readBuiltIn(cutoutPng);
}
