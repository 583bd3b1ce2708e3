import { Refusal, type Reading } from '#contract';
import { lookAt } from '#models';

import type { LargerModel } from '../larger-model/chat';
import { readWithLargerModel } from '../larger-model/read';
import { chooseColours, colourWords } from './colours';
import { nameProduct } from './name-product';
import { paletteOf } from './pixel-colours';
import { portraitOf, squareOf } from './portrait';
import { colourPrompt, productQuestions, whatIsForSale } from './questions';

export interface ProductViews {
  /** A JPEG of the photo round the product. It gives scale, and what a faulty cut-out lost. */
  closeUp: Buffer;
  cutoutPng: Buffer;
}

/** A closer vote than this is worth a second look, which one photo in seven gets. */
const CLEAR_LEAD = 0.5;

async function readBuiltIn({ closeUp, cutoutPng }: ProductViews): Promise<Reading> {
  const [square, palette] = await Promise.all([squareOf(closeUp), paletteOf(cutoutPng)]);
  const look = await lookAt(square);
  const answers = await look.ask(productQuestions);
  if (nameProduct(answers).lead < CLEAR_LEAD) {
    const alone = await lookAt(await portraitOf(cutoutPng));
    answers.push(...(await alone.ask([whatIsForSale])));
  }
  const { product, category, alternatives } = nameProduct(answers);
  const colours = chooseColours(
    await look.weigh(colourPrompt(product), colourWords),
    palette,
    category,
  );
  return { product, category, alternatives, colours, labelText: [] };
}

/** What the product is and its colours. `labelText` is left empty: see `readLabel`. */
export async function readProduct(
  source: ProductViews & { largerModel?: LargerModel },
): Promise<Reading> {
  const { cutoutPng, largerModel } = source;
  try {
    if (largerModel) return await readWithLargerModel(cutoutPng, largerModel);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    // Studio needs a reading too, and must not fail for a server that only Copy was meant to need.
    console.warn(`${error.message} The built-in model read the photo instead.`);
  }
  return readBuiltIn(source);
}
