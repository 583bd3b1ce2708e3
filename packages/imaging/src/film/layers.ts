import sharp from 'sharp';

import { type AspectRatio, filmSizes, type Size } from '#contract';

import { openRaster, readRaster } from '../pixels/raster';
import type { Layers, Raster } from '../types';

/** One of our own pictures in its layers, or any other image file. */
export type FilmSource = Layers | Buffer;

/** Spare pixels keep the picture sharp as the camera closes in. */
const OVERSAMPLING = 1.4;
/** A picture this close to the film's shape fills it; any other is shown whole. */
const TOLERATED_CROP = 1.05;
const INSET = 0.84;
const BLURRED_GROUND_NEARNESS = 0.5;

export function layerSizeFor(aspectRatio: AspectRatio): Size {
  const { width, height } = filmSizes[aspectRatio];
  return { width: Math.round(width * OVERSAMPLING), height: Math.round(height * OVERSAMPLING) };
}

export async function layersOf(source: FilmSource, size: Size): Promise<Layers> {
  if (!(source instanceof Uint8Array)) return source;
  const { width, height } = await sharp(source).metadata();
  const stretch = width / height / (size.width / size.height);
  const clear = {
    ...size,
    channels: 4 as const,
    data: new Uint8Array(size.width * size.height * 4),
  };
  if (Math.max(stretch, 1 / stretch) < TOLERATED_CROP) {
    const backdrop = await readRaster(sharp(source).resize(size));
    return { backdrop, subject: clear, nearness: Float32Array.of(1) };
  }
  const small = { width: Math.round(size.width / 8), height: Math.round(size.height / 8) };
  const blurred = await readRaster(sharp(source).resize(small).blur(12).linear(0.85));
  const inset = await readRaster(
    sharp(source).resize(Math.round(size.width * INSET), Math.round(size.height * INSET), {
      fit: 'inside',
    }),
  );
  return {
    backdrop: await readRaster(openRaster(blurred).resize(size)),
    subject: await readRaster(openRaster(clear).composite([overlayOf(inset)])),
    nearness: Float32Array.of(BLURRED_GROUND_NEARNESS),
  };
}

export function overlayOf({ data, width, height, channels }: Raster) {
  const input = Buffer.from(data.buffer, data.byteOffset, data.byteLength);
  return { input, raw: { width, height, channels } };
}

export function flatten({ backdrop, subject }: Layers): Promise<Raster> {
  return readRaster(
    openRaster(backdrop)
      .composite([overlayOf(subject)])
      .removeAlpha(),
  );
}
