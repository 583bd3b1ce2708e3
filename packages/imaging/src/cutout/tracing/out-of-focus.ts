import type { Embedding } from '#models';

import { maskAbove, planeOf, scaleSize, type Plane } from '../../pixels/plane';
import { distanceTo, meanOver, regionMask, regionsOf, type Region } from '../../pixels/regions';
import type { Raster } from '../../types';
import { detailOf, greyOf } from '../finding/focus';
import { stretch } from '../view';
import { SURE } from './logits';
import { affinityTo } from './part';

const PIXELS_PER_CELL = 4;
const RADII = [2, 7];
/** Where a chain leaves the focus, it falls into pieces no thicker than this. */
const THIN_CELLS = 4;
/** As shares of the largest piece's area and sharpness. */
const CRUMB = 0.06;
const BLURRED = 0.72;
/** The far one of a pair is often blurred too, but the outliner sees that the two go together. */
const STRANGER_LOGIT = -2.5;
const RIM_CELLS = 2;

/** Leaves out the separate pieces that the lens was not focused on: they stand behind the product. */
export async function withoutBlurredPieces(
  embedding: Embedding,
  picture: Raster,
  logits: Plane,
): Promise<Plane> {
  const mask = maskAbove(logits, 0);
  const [main, ...others] = regionsOf(mask);
  const depth = distanceTo(mask, 0).data;
  const pieces = others.filter(({ pixels }) => pixels.some((at) => depth[at] > THIN_CELLS));
  if (pieces.length === 0) return logits;

  const grey = greyOf(await stretch(picture, scaleSize(mask, PIXELS_PER_CELL)));
  // Squared, so that a few edges count for more than the noise on a plain surface.
  const [fine, coarse] = RADII.map((radius) => detailOf(grey, radius, mask, 2));
  const sharpness = (piece: Region) => Math.sqrt(meanOver(fine, piece) / meanOver(coarse, piece));
  const blurred = pieces.filter((piece) => sharpness(piece) < BLURRED * sharpness(main));
  if (blurred.length === 0) return logits;

  const [affinity] = await affinityTo(embedding, regionMask(mask, main));
  const strangers = blurred.filter(
    (piece) =>
      piece.pixels.length < CRUMB * main.pixels.length ||
      meanOver(affinity, piece) < STRANGER_LOGIT,
  );
  const away = distanceTo(regionMask(mask, ...strangers), 1).data;
  return planeOf(logits, (at) => {
    const goes = away[at] <= (mask.data[at] ? 0 : RIM_CELLS);
    return goes ? -SURE / 2 : logits.data[at];
  });
}
