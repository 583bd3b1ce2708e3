import { Refusal, type CutoutShape, type Size } from '#contract';

import { boundsOf, type Box, type Mask } from '../pixels/plane';
import { openRaster, readRaster } from '../pixels/raster';
import type { Cutout, Raster } from '../types';
import { alphaOf, footingOf, warmthOf } from './shape';

export const CUTOUT_SIDE = 2560;

const FAINT = 10;
/** A product that only grazes the photo's edge, along less of it than this, is whole. */
const MIN_CUT_SHARE = 0.004;

export const noProduct = () => new Refusal('no_product', 'No product found in this photo.');

/** A part of the photo with its ground made transparent. */
export interface Lifted {
  pixels: Raster;
  frame: Box;
}

function cutEdgesOf(alpha: Mask, box: Box, photo: Size): CutoutShape['cutEdges'] {
  const { width, height, data } = alpha;
  const isCut = (start: number, step: number, length: number) => {
    let opaque = 0;
    for (let at = 0; at < length; at++) opaque += data[start + at * step] / 255;
    return opaque > MIN_CUT_SHARE * Math.max(width, height);
  };
  const cut = {
    top: box.top === 0 && isCut(0, 1, width),
    right: box.left + box.width === photo.width && isCut(width - 1, width, height),
    bottom: box.top + box.height === photo.height && isCut((height - 1) * width, 1, width),
    left: box.left === 0 && isCut(0, width, height),
  };
  return (['top', 'right', 'bottom', 'left'] as const).filter((side) => cut[side]);
}

/** Trims the product to its outline and measures it. */
export async function finish(
  { pixels, frame }: Lifted,
  photo: Size,
  doubtful: boolean,
): Promise<Cutout> {
  const alpha = alphaOf(pixels);
  const bounds = boundsOf(alpha, FAINT);
  if (!bounds) throw noProduct();

  const trimmed = await readRaster(openRaster(pixels).extract(bounds));
  const png = openRaster(trimmed).png({ compressionLevel: 2, adaptiveFiltering: true }).toBuffer();
  const shape = {
    width: trimmed.width,
    height: trimmed.height,
    footing: footingOf(trimmed),
    cutEdges: cutEdgesOf(alpha, frame, photo),
    warmth: warmthOf(trimmed),
    doubtful,
  };
  return { png: await png, shape };
}
