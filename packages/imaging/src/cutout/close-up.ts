import { clamp } from '#contract/plain';
import { MATCH_SIDE } from '#models';

import type { Box } from '../pixels/plane';
import { openRaster } from '../pixels/raster';
import type { StoredPhoto } from '../types';
import { readPart } from './view';

/** Against the frame's long side. It takes in the strap or the sleeves that a cut-out may lose. */
const REACH = 1.15;

/** A JPEG of the photo round the product, for the reader: a square, as far as the photo allows. */
export async function closeUpOf(photo: StoredPhoto, frame: Box): Promise<Buffer> {
  const side = Math.round(REACH * Math.max(frame.width, frame.height));
  const [width, height] = [Math.min(side, photo.width), Math.min(side, photo.height)];
  const left = clamp(Math.round(frame.left + (frame.width - width) / 2), 0, photo.width - width);
  const top = clamp(Math.round(frame.top + (frame.height - height) / 2), 0, photo.height - height);
  const part = await readPart(photo.jpeg, photo, { left, top, width, height }, 2 * MATCH_SIDE);
  return openRaster(part).jpeg({ quality: 95, optimiseCoding: false }).toBuffer();
}
