import { Refusal, type Size } from '#contract/plain';

import { boundsOf, type Box } from '../pixels/plane';
import { openRaster, readRaster } from '../pixels/raster';
import type { Cutout, Raster } from '../types';
import { cutEdgesOf } from './cut-edges';
import { boundsInPhoto } from './frames';
import { standsInGrass } from './grass';
import type { Matte } from './matting/lift';
import { alphaOf, footingOf, warmthOf } from './shape';

export const CUTOUT_SIDE = 2560;

const FAINT = 10;

export const noProduct = () => new Refusal('no_product', 'No product found in this photo.');

/** A part of the photo with its ground made transparent. */
export interface Lifted {
  pixels: Raster;
  frame: Box;
  /** A photo that came with its own transparency has none. */
  matte?: Matte;
}

/** Trims the product to its outline and measures it. */
export async function finish(
  { pixels, frame, matte }: Lifted,
  photo: Size,
  doubtful: boolean,
): Promise<Cutout> {
  const alpha = alphaOf(pixels);
  const bounds = boundsOf(alpha, FAINT);
  const place = boundsInPhoto(alpha, frame, FAINT);
  if (!bounds || !place) throw noProduct();

  const trimmed = await readRaster(openRaster(pixels).extract(bounds));
  const png = openRaster(trimmed).png({ compressionLevel: 2, adaptiveFiltering: true }).toBuffer();
  const shape = {
    width: trimmed.width,
    height: trimmed.height,
    footing: footingOf(trimmed),
    cutEdges: cutEdgesOf(alphaOf(trimmed), place, photo),
    warmth: warmthOf(trimmed),
    doubtful,
    ...(matte && standsInGrass(matte) && { inGrass: true }),
  };
  return { png: await png, shape };
}
