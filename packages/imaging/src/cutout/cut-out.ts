import { takeIn } from '../intake/take-in';
import { fitWithin } from '../pixels/plane';
import { openRaster } from '../pixels/raster';
import type { Cutout, StoredPhoto } from '../types';
import { closeUpOf } from './close-up';
import { packState, type EditState } from './editing/state';
import { CUTOUT_SIDE, finish, type Lifted } from './finish';
import { lift } from './matting/lift';
import { matte, MATTE_SIDE } from './matting/matte';
import { frameOfOwnAlpha, hasOwnAlpha, liftOwn, readAlpha } from './own-alpha';
import { locate } from './tracing/locate';
import { readPart, stretch } from './view';

interface Separated extends EditState, Lifted {
  doubtful: boolean;
}

async function separate(photo: StoredPhoto, longSide: number): Promise<Separated> {
  if (hasOwnAlpha(photo)) {
    const frame = await frameOfOwnAlpha(photo);
    const pixels = await liftOwn(photo, frame, longSide);
    const alpha = await readAlpha(photo, frame, MATTE_SIDE);
    return { frame, pixels, alpha, embedding: null, doubtful: false };
  }

  const located = await locate(photo);
  const { frame, sharper, embedding } = located;
  const isSharpEnough = fitWithin(frame, longSide).width === sharper.width;
  const full = isSharpEnough ? sharper : readPart(photo.jpeg, photo, frame, longSide);
  const picture = await stretch(sharper, fitWithin(sharper, MATTE_SIDE));
  const { alpha, isMesh } = matte(picture, located);
  const pixels = lift(await full, { picture, alpha });
  const doubtful = located.doubtful || isMesh;
  return { frame, pixels, alpha, embedding, doubtful, matte: { picture, alpha } };
}

/** The product alone, and what the reader and tap-to-fix need. Refuses a photo that shows no product. */
export async function cutOut(
  photo: StoredPhoto,
): Promise<{ cutout: Cutout; closeUp: Buffer; editState: Buffer }> {
  const separated = await separate(photo, CUTOUT_SIDE);
  const [closeUp, cutout] = await Promise.all([
    closeUpOf(photo, separated.frame),
    finish(separated, photo, separated.doubtful),
  ]);
  return { cutout, closeUp, editState: packState(separated) };
}

/** An RGBA PNG of the whole upright photo, at its own size. */
export async function cutOutFile(bytes: Buffer): Promise<Buffer> {
  const photo = await takeIn(bytes);
  const { frame, pixels } = await separate(photo, Infinity);
  const { left, top } = frame;
  const [right, bottom] = [photo.width - left - frame.width, photo.height - top - frame.height];
  return openRaster(pixels)
    .extend({ left, top, right, bottom, background: '#0000' })
    .png({ compressionLevel: 1 })
    .toBuffer();
}
