import type { CutoutShape, Size } from '#contract';

import type { Box, Mask } from '../pixels/plane';

type Side = CutoutShape['cutEdges'][number];

const SIDES: Side[] = ['top', 'right', 'bottom', 'left'];
/** Lengths are shares of the product's long side. Less contact than this is a stray pixel. */
const MIN_CONTACT = 0.004;
/** The product is measured along the photo's edge, and again this far in. */
const INSET = 0.04;
/** A cord may double in width and still be cut. */
const MIN_BODY = 0.04;
/**
 * An outline that widens this many times over the inset was already closing, so little is lost.
 * Less will do in a photo that was trimmed to its product, where a flat side may lie along the edge.
 */
const WIDENING = { anyPhoto: 2, trimmedPhoto: 1.2 };
const TRIMMED = 0.98;

/** How much of a row or column is opaque, `depth` pixels in from one side. */
function widthAt({ width, height, data }: Mask, side: Side, depth: number): number {
  const across = side === 'top' || side === 'bottom';
  const [lines, length] = across ? [height, width] : [width, height];
  const inset = Math.min(depth, lines - 1);
  const line = side === 'top' || side === 'left' ? inset : lines - 1 - inset;
  let opaque = 0;
  for (let at = 0; at < length; at++)
    opaque += data[across ? line * width + at : at * width + line];
  return opaque / 255;
}

/**
 * The sides on which the photo's edge cuts the product off, and does not merely graze it. `alpha`
 * is trimmed to the product, and `place` is where that lies in the photo.
 */
export function cutEdgesOf(alpha: Mask, place: Box, photo: Size): Side[] {
  const long = Math.max(alpha.width, alpha.height);
  const gaps = {
    top: place.top,
    right: photo.width - place.left - place.width,
    bottom: photo.height - place.top - place.height,
    left: place.left,
  };
  const isTrimmed = place.width > TRIMMED * photo.width && place.height > TRIMMED * photo.height;
  const widening = isTrimmed ? WIDENING.trimmedPhoto : WIDENING.anyPhoto;
  return SIDES.filter((side) => {
    const [contact, body] = [0, INSET].map(
      (depth) => widthAt(alpha, side, Math.round(depth * long)) / long,
    );
    const grazes = body > Math.max(MIN_BODY, widening * contact);
    return gaps[side] < 0.5 && contact > MIN_CONTACT && !grazes;
  });
}
