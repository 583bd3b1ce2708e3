import { planeOf, wholeOf, type Box, type Plane } from '../pixels/plane';
import type { Raster, StoredPhoto } from '../types';
import { frameAround, boundsInPhoto } from './frames';
import { noProduct } from './finish';
import { readPart } from './view';

const OVERVIEW_SIDE = 1024;

type Transparent = StoredPhoto & { alpha: Buffer };

export const hasOwnAlpha = (photo: StoredPhoto): photo is Transparent => photo.alpha !== null;

export async function readAlpha(photo: Transparent, frame: Box, longSide: number): Promise<Plane> {
  const grey = await readPart(photo.alpha, photo, frame, longSide);
  return planeOf(grey, (at) => grey.data[at * 3] / 255);
}

export async function frameOfOwnAlpha(photo: Transparent): Promise<Box> {
  const whole = wholeOf(photo);
  const bounds = boundsInPhoto(await readAlpha(photo, whole, OVERVIEW_SIDE), whole);
  if (!bounds) throw noProduct();
  return frameAround(bounds, photo);
}

/** The photo with its own transparency back, and the white that it was flattened on taken out. */
export async function liftOwn(photo: Transparent, frame: Box, longSide: number): Promise<Raster> {
  const [flat, grey] = await Promise.all(
    [photo.jpeg, photo.alpha].map((bytes) => readPart(bytes, photo, frame, longSide)),
  );
  const { width, height } = flat;
  const data = new Uint8ClampedArray(width * height * 4);
  for (let at = 0; at < width * height; at++) {
    const opacity = (data[at * 4 + 3] = grey.data[at * 3]);
    if (opacity === 0) continue;
    for (let band = 0; band < 3; band++) {
      data[at * 4 + band] = 255 - ((255 - flat.data[at * 3 + band]) * 255) / opacity;
    }
  }
  return { width, height, channels: 4, data: new Uint8Array(data.buffer) };
}
