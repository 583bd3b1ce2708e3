import sharp from 'sharp';

import type { Size } from '#contract';
import { CELLS_PER_TOKEN, embedPicture, OUTLINE_TILE, type Embedding } from '#models';

import { fitWithin, type Box } from '../pixels/plane';
import { openRaster, readRaster } from '../pixels/raster';
import type { Raster } from '../types';

/** The outliner's input, in tiles along the picture's long and short sides. */
const DETAIL = { fine: [4, 3], quick: [3, 2], glance: [2, 2] };

/** One part of a stored picture, shrunk if need be. */
export async function readPart(
  bytes: Buffer,
  photo: Size,
  box: Box,
  longSide: number,
): Promise<Raster> {
  const { width, height } = fitWithin(box, longSide);
  // Scaling before cropping lets the JPEG decoder skip the detail that would be thrown away.
  const [across, down] = [width / box.width, height / box.height];
  const [left, top] = [Math.round(box.left * across), Math.round(box.top * down)];
  const whole = {
    width: Math.max(Math.round(photo.width * across), left + width),
    height: Math.max(Math.round(photo.height * down), top + height),
  };
  return readRaster(
    sharp(bytes)
      .resize({ ...whole, fit: 'fill' })
      .extract({ left, top, width, height }),
  );
}

export function stretch(picture: Raster, { width, height }: Size): Promise<Raster> {
  return readRaster(openRaster(picture).resize(width, height, { fit: 'fill' }));
}

export async function embed(
  picture: Raster,
  detail: keyof typeof DETAIL = 'fine',
): Promise<Embedding> {
  const sides = DETAIL[detail].map((tiles) => tiles * OUTLINE_TILE);
  const [width, height] = picture.width > picture.height ? sides : sides.reverse();
  return embedPicture(await stretch(picture, { width, height }));
}

/** The size of the outlines that an embedding gives. */
export const gridOf = ({ columns, rows }: Embedding): Size => ({
  width: columns * CELLS_PER_TOKEN,
  height: rows * CELLS_PER_TOKEN,
});
