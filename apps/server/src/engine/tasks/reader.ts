import { readProduct, type LargerModel } from '#copywriter';
import { chooseStance, type Cutout } from '#imaging';

export { readLabel } from '#copywriter';
export { loadMatcher as warmUp } from '#models';

/** What the product is, and so how it stands. */
export async function recognise(cutout: Cutout, closeUp: Buffer, largerModel?: LargerModel) {
  const reading = await readProduct({ closeUp, cutoutPng: cutout.png, largerModel });
  return { reading, stance: await chooseStance(cutout, reading.product) };
}
