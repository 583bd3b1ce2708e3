import { referenceMood, tagStill, takeIn, type Provenance } from '#imaging';

import { stillMedia } from '../output';

export { canMakeFilms } from '#imaging';

export async function takePhoto(bytes: Buffer) {
  const photo = await takeIn(bytes);
  return stillMedia(photo, photo.alpha);
}

export async function takeReference(bytes: Buffer) {
  const photo = await takeIn(bytes, { minSide: 1 });
  return { ...(await stillMedia(photo)), mood: await referenceMood(photo.jpeg) };
}

/** `provenance` is that of the picture under the card, or null for the seller's own photo. */
export async function takeAdCard(bytes: Buffer, provenance: Provenance | null) {
  const card = await takeIn(bytes);
  return stillMedia({
    ...card,
    jpeg: provenance ? await tagStill(card.jpeg, provenance) : card.jpeg,
  });
}
