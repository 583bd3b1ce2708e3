import { clamp, type Size } from '#contract';

import type { Box } from '../pixels/plane';
import type { Plate } from './plates';
import type { Pose } from './poses';

/** A plate whose top edge is above this shows the whole head; one that reaches this low, the feet. */
const ABOVE_HEAD = 1.83;
const NOSE = 1.635;
const BELOW_FEET = 0;
const MARGIN = 0.055;
/** Keeps rounding from showing the edge where a plate cuts the figure. */
const BLEED = 0.004;
/** How far the frame's middle moves from the figure towards the product. */
const PRODUCT_PULL = 0.6;

export const showsFloor = (plate: Plate) => plate.topHeight - plate.height < BELOW_FEET;

/** The part of the plate in view, in metres: the pose's own heights, grown to hold the product. */
export function frameView(
  plate: Plate,
  { heights, offCentre }: Pose,
  product: Box,
  frame: Size,
): Box {
  const aspect = frame.width / frame.height;
  const margin = MARGIN * (heights[1] - heights[0]);
  const highest = plate.topHeight > ABOVE_HEAD ? -Infinity : BLEED;
  const lowest = showsFloor(plate) ? Infinity : plate.height - BLEED;

  const needed = Math.max(heights[1], plate.topHeight - product.top + margin);
  // A frame that has to rise past the lips takes in the whole head rather than cut across the eyes.
  const rises = heights[1] < NOSE && needed > NOSE;
  const top = Math.max(plate.topHeight - (rises ? Math.max(needed, ABOVE_HEAD) : needed), highest);
  const bottom = Math.max(plate.topHeight - heights[0], product.top + product.height + margin);
  const height = Math.min(
    Math.max(bottom - top, (product.width + 2 * margin) / aspect),
    lowest - highest,
  );
  const width = height * aspect;
  const productMiddle = product.left + product.width / 2;
  const middle =
    plate.width / 2 + PRODUCT_PULL * (productMiddle - plate.width / 2) + offCentre * width;
  const play = Math.max((width - product.width) / 2 - margin, 0);
  return {
    left: clamp(middle, productMiddle - play, productMiddle + play) - width / 2,
    top: clamp(showsFloor(plate) ? bottom - height : top, highest, lowest - height),
    width,
    height,
  };
}
