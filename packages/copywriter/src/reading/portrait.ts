import sharp from 'sharp';

import type { Picture } from '#models';

const MARGIN = 0.05;
const GROUND = '#ffffff';

/** A colour JPEG, stretched to the model's square as it was in training. */
export async function squareOf(bytes: Buffer, side: number): Promise<Picture> {
  const data = await sharp(bytes).resize(side, side, { fit: 'fill' }).raw().toBuffer();
  return { data, width: side, height: side };
}

/** The product alone on a white square, as in the shop pictures that models learn from. */
export async function portraitOf(
  cutoutPng: Buffer,
  side: number,
  fit: 'contain' | 'fill' = 'contain',
): Promise<Picture> {
  const margin = Math.round(side * MARGIN);
  const inner = side - 2 * margin;
  const data = await sharp(cutoutPng)
    .flatten({ background: GROUND })
    .resize(inner, inner, { fit, background: GROUND })
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: GROUND })
    .toColourspace('srgb')
    .raw()
    .toBuffer();
  return { data, width: side, height: side };
}
