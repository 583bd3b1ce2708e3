import type { Size } from '#contract';

import { boundsOf, growBox, scaleBox, type Box, type Mask, type Plane } from '../pixels/plane';

const MARGIN = 0.07;

/** The part of the photo that the outliner is shown, for a product with these bounds. */
export function frameAround(bounds: Box, photo: Size): Box {
  return growBox(bounds, MARGIN * Math.max(bounds.width, bounds.height), photo);
}

/** Where a frame lies on the grid of a plane that covers another frame. */
export function viewOf(frame: Box, covered: Box, grid: Size): Box {
  const shifted = { ...frame, left: frame.left - covered.left, top: frame.top - covered.top };
  return scaleBox(shifted, covered, grid);
}

/** Where the set cells of a mask that covers `frame` lie in the photo. */
export function boundsInPhoto(mask: Mask | Plane, frame: Box, level = 0): Box | null {
  const cells = boundsOf(mask, level);
  if (!cells) return null;
  const { left, top, ...size } = scaleBox(cells, mask, frame);
  return { left: left + frame.left, top: top + frame.top, ...size };
}

export function enclosing(boxes: Box[]): Box {
  const left = Math.min(...boxes.map((box) => box.left));
  const top = Math.min(...boxes.map((box) => box.top));
  const right = Math.max(...boxes.map((box) => box.left + box.width));
  const bottom = Math.max(...boxes.map((box) => box.top + box.height));
  return { left, top, width: right - left, height: bottom - top };
}
