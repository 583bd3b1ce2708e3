import sharp from 'sharp';

import type { Size } from '#contract';
import { embedPicture, OUTLINE_TILE, type Embedding } from '#models';

import { fitWithin, type Box } from '../pixels/plane';
import { openRaster, readRaster } from '../pixels/raster';
import type { Raster, StoredPhoto } from '../types';

const T = (globalThis as any).T ?? {};

export function readWhole(photo: StoredPhoto, longSide: number): Promise<Raster> {
  const { width, height } = fitWithin(photo, longSide);
  return readRaster(sharp(photo.jpeg).resize(width, height, { fit: 'fill' }));
}

export function readPart(photo: StoredPhoto, box: Box, longSide: number): Promise<Raster> {
  const { width, height } = fitWithin(box, longSide);
  return readRaster(sharp(photo.jpeg).extract(box).resize(width, height, { fit: 'fill' }));
}

export function stretch(picture: Raster, { width, height }: Size): Promise<Raster> {
  return readRaster(openRaster(picture).resize(width, height, { fit: 'fill' }));
}

export async function embed(picture: Raster): Promise<Embedding> {
  const aspect = picture.width / picture.height;
  const [a, b] = T.tiles ?? [3, 3];
  const [across, down] = aspect > 1 ? [a, b] : [b, a];
  return embedPicture(
    await stretch(picture, { width: across * OUTLINE_TILE, height: down * OUTLINE_TILE }),
  );
}
