import { clamp, fitInto, photoLimits, type Box, type Point, type Size } from '#contract';

/** A corner, as its fractions of the crop's width and height. */
export interface Corner {
  x: 0 | 1;
  y: 0 | 1;
}

/** Keeps two handles from covering each other. */
const THINNEST = 0.15;

export function wholeOf(photo: Size): Box {
  return { x: 0, y: 0, ...photo };
}

/** The largest crop of this shape, in the middle. */
export function centredCrop(photo: Size, shape: Size): Box {
  const size = fitInto(shape, photo);
  return { x: (photo.width - size.width) / 2, y: (photo.height - size.height) / 2, ...size };
}

export function isLargeEnough({ width, height }: Size): boolean {
  return Math.round(Math.max(width, height)) >= photoLimits.minSide;
}

export function moveCrop(crop: Box, by: Point, photo: Size): Box {
  return {
    ...crop,
    x: clamp(crop.x + by.x, 0, photo.width - crop.width),
    y: clamp(crop.y + by.y, 0, photo.height - crop.height),
  };
}

/** The opposite corner stays, and the crop never gets smaller than the server accepts. */
export function dragCorner(crop: Box, corner: Corner, by: Point, photo: Size): Box {
  const anchor = {
    x: crop.x + (1 - corner.x) * crop.width,
    y: crop.y + (1 - corner.y) * crop.height,
  };
  const room = {
    width: corner.x ? photo.width - anchor.x : anchor.x,
    height: corner.y ? photo.height - anchor.y : anchor.y,
  };
  const wanted = {
    width: clamp(crop.width + (corner.x ? by.x : -by.x), THINNEST * photo.width, room.width),
    height: clamp(crop.height + (corner.y ? by.y : -by.y), THINNEST * photo.height, room.height),
  };
  const growth = Math.max(1, photoLimits.minSide / Math.max(wanted.width, wanted.height));
  const width = Math.min(wanted.width * growth, room.width);
  const height = Math.min(wanted.height * growth, room.height);
  if (!isLargeEnough({ width, height })) return crop;
  return {
    x: anchor.x - (1 - corner.x) * width,
    y: anchor.y - (1 - corner.y) * height,
    width,
    height,
  };
}

/** Whole pixels, inside the photo: the phones' croppers refuse anything else. */
export function snapToPixels(crop: Box, photo: Size): Box {
  const width = Math.min(Math.round(crop.width), photo.width);
  const height = Math.min(Math.round(crop.height), photo.height);
  return {
    x: clamp(Math.round(crop.x), 0, photo.width - width),
    y: clamp(Math.round(crop.y), 0, photo.height - height),
    width,
    height,
  };
}
