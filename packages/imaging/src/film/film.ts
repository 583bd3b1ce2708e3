import type { Size } from '#contract';

import { openRaster, readRaster } from '../pixels/raster';
import { encodeStill, type Provenance } from '../provenance';
import type { Raster } from '../types';
import { type DrawFrame, encodeFilm } from './encode';

export interface Film extends Size {
  mp4: Buffer;
  /** A JPEG to show until the film plays. */
  poster: Buffer;
}

export async function makeFilm(
  size: Size,
  picture: Raster,
  provenance: Provenance,
  draw: DrawFrame,
): Promise<Film> {
  const poster = await encodeStill(await readRaster(openRaster(picture).resize(size)), provenance);
  return { ...size, poster: poster.jpeg, mp4: await encodeFilm(size, draw, provenance) };
}
