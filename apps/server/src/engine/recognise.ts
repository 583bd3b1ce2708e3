import { type LargerModel, readProduct } from '#copywriter';
import { chooseStance, cutOut, type StoredPhoto } from '#imaging';

/** What every tool starts from: the cut-out, what it is, and how it stands. */
export async function recognise(photo: StoredPhoto, largerModel?: LargerModel) {
  const { cutout, editState } = await cutOut(photo);
  const reading = await readProduct({ cutoutPng: cutout.png, largerModel });
  return { cutout, editState, reading, stance: await chooseStance(cutout, reading.product) };
}
