import { Refusal, type Reading } from '#contract';
import { MATCH_SIDE, meaningOfPicture } from '#models';

import type { LargerModel } from '../larger-model/chat';
import { readWithLargerModel } from '../larger-model/read';
import { colourBeliefs } from './colour-beliefs';
import { chooseColours } from './colours';
import { fitTo } from './meanings';
import { nameProduct } from './name-product';
import { paletteOf } from './pixel-colours';
import { portraitOf, squareOf } from './portrait';

export interface ProductViews {
  /** A JPEG of the photo round the product. It gives scale, and what a faulty cut-out lost. */
  closeUp: Buffer;
  cutoutPng: Buffer;
}

async function readBuiltIn({ closeUp, cutoutPng }: ProductViews): Promise<Reading> {
  const [palette, ...views] = await Promise.all([
    paletteOf(cutoutPng),
    squareOf(closeUp, MATCH_SIDE),
    portraitOf(cutoutPng, MATCH_SIDE),
  ]);
  const fit = await fitTo(await Promise.all(views.map(meaningOfPicture)));
  const naming = nameProduct(fit);
  const colours = chooseColours(colourBeliefs(fit), palette, naming.category);
  return { ...naming, colours, labelText: [] };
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
