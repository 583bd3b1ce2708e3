import { z } from 'zod';

import { backdropIdSchema, findBackdrop, WHITE_BACKDROP } from './backdrops';
import { hexColourSchema } from './brand';
import {
  aspectRatioSchema,
  placementSchema,
  stillSizes,
  untouchedPlacement,
  type Size,
} from './frames';
import { cameraAngleSchema, type CameraAngle, type CutoutShape, type Stance } from './product';
import { angleThatGrounds, bleedOff, closeCropScales } from './studio-layout-bleed';

export const studioLookSchema = z.object({
  backdrop: backdropIdSchema.default(WHITE_BACKDROP),
  aspectRatio: aspectRatioSchema.default('1:1'),
  angle: cameraAngleSchema.optional().describe('Chosen from the photo when left out'),
  placement: placementSchema.optional(),
  colour: hexColourSchema.optional().describe('Stands in for the chosen surface colour'),
});
export type StudioLook = z.infer<typeof studioLookSchema>;

export interface Box extends Size {
  x: number;
  y: number;
}

export interface StudioLayout {
  frame: Size;
  angle: CameraAngle;
  /** The part of the square plate that fills the frame, in fractions of the plate. */
  crop: Box;
  /** The cut-out before it is turned, in pixels of the frame. It may reach outside. */
  product: Box;
  /** Degrees clockwise about the centre of `product`. */
  rotation: number;
  /** The cut-out is enlarged so far that it will look soft. */
  tooFewPixels: boolean;
}

/** Where a standing product meets the surface, down the plate. Every set is built around it. */
export const PLATE_BASELINE = 0.76;

const MARKETPLACE_FILL = 0.85;
const LARGER_THAN_LIFE = { most: 2, leastShare: 0.34 };
const SHARP_ENLARGEMENT = 2;
/** In plate heights: a deep base comes forward, but not off the front of a plinth. */
const MOST_FORWARD = 0.05;
/** Columns whose lowest point is within this share of the long side are part of the base. */
const BASE_BAND = 0.2;

/** The most of a square frame that a product takes. */
const rooms: Record<CameraAngle, Size> = {
  eyeLevel: { width: 0.7, height: 0.62 },
  above: { width: 0.68, height: 0.64 },
  flatLay: { width: 0.74, height: 0.74 },
};

/** Seen from above there is ground everywhere, so the frame places the product, not the plate. */
const FROM_ABOVE = { middle: 0.56, lowest: 0.86 };
/** The share of a plate's spare height that a wide frame leaves above it. */
const HEADROOM: Record<CameraAngle, number> = { eyeLevel: 0.657, above: 0.38, flatLay: 0.5 };

/** The one layout behind both the app's live preview and the finished picture. */
export function layoutStudio(
  shape: CutoutShape,
  stance: Stance,
  look: StudioLook,
  frame: Size = stillSizes[look.aspectRatio],
): StudioLayout {
  const angle = look.angle ?? angleThatGrounds(shape, stance, frame);
  const placement = look.placement ?? untouchedPlacement;
  const backdrop = findBackdrop(look);
  const onWhite = backdrop.id === WHITE_BACKDROP;
  const crop = cropOfPlate(frame, angle);
  const plateSide = frame.height / crop.height;
  const isCutOff = shape.cutEdges.length > 0;
  // Turning a product that the photo cut off would swing the cut into view.
  const rotation = isCutOff ? 0 : placement.rotation;
  const turned = turnedSize(shape, rotation);

  const room = onWhite
    ? { width: MARKETPLACE_FILL, height: MARKETPLACE_FILL }
    : roomInSet(angle, crop, stance);
  const fit = Math.min(
    (room.width * frame.width) / turned.width,
    (room.height * frame.height) / turned.height,
    (believableShare(backdrop.spanCm?.[angle], stance) * plateSide) /
      Math.max(shape.width, shape.height),
  );
  const stands = !onWhite && angle !== 'flatLay';
  const baseline =
    frame.height *
    (angle === 'above' ? FROM_ABOVE.lowest : (PLATE_BASELINE - crop.y) / crop.height);
  const { least, filling } = closeCropScales(shape, frame, stands ? baseline : undefined);
  const scale = Math.max((isCutOff ? filling : fit) * placement.scale, least);
  const width = shape.width * scale;
  const height = shape.height * scale;

  const onBaseline = baseline - dropBelowCentre(shape, rotation) * scale;
  const forward = Math.min(MOST_FORWARD * plateSide, depthOfBase(shape) * scale);
  const centreY = {
    eyeLevel: onBaseline + forward,
    above: Math.min(onBaseline, FROM_ABOVE.middle * frame.height),
    flatLay: frame.height / 2,
  }[stands ? angle : 'flatLay'];
  const wanted = {
    x: frame.width * (0.5 + placement.x) - width / 2,
    y: centreY + frame.height * placement.y - height / 2,
    width,
    height,
  };
  const product = bleedOff(wanted, shape, frame);
  return { frame, angle, crop, product, rotation, tooFewPixels: scale > SHARP_ENLARGEMENT };
}

function cropOfPlate(frame: Size, angle: CameraAngle): Box {
  const longSide = Math.max(frame.width, frame.height);
  const width = frame.width / longSide;
  const height = frame.height / longSide;
  return { x: (1 - width) / 2, y: (1 - height) * HEADROOM[angle], width, height };
}

/** Small things take less of the frame, yet even a ring stays the subject. */
function roomInSet(angle: CameraAngle, crop: Box, { sizeCm }: Stance): Size {
  const presence = Math.min(1, Math.max(0.7, 0.7 + 0.13 * Math.log(sizeCm / 3)));
  // The short side of a narrow frame has little to spare, so the product takes more of it.
  const share = (room: number, cropped: number) => presence * (room + 0.25 * (1 - cropped));
  return {
    width: share(rooms[angle].width, crop.width),
    height: share(rooms[angle].height, crop.height),
  };
}

/** The most of the plate that a product can take before it looks like a giant of its kind. */
function believableShare(spanCm: number | undefined, { sizeCm }: Stance): number {
  if (!spanCm) return Infinity;
  return Math.max(LARGER_THAN_LIFE.leastShare, (LARGER_THAN_LIFE.most * sizeCm) / spanCm);
}

/** The upright box around a turned one. */
export function turnedSize({ width, height }: Size, degrees: number): Size {
  const cos = Math.abs(Math.cos((degrees * Math.PI) / 180));
  const sin = Math.abs(Math.sin((degrees * Math.PI) / 180));
  return { width: width * cos + height * sin, height: width * sin + height * cos };
}

/** How far the middle of the product's base lies above its front edge, in pixels of the cut-out. */
function depthOfBase({ footing, width, height }: CutoutShape): number {
  const rises = footing
    .map((lowest) => (1 - lowest) * height)
    .filter((rise) => rise < Math.min(height, BASE_BAND * Math.max(width, height)))
    .sort((a, b) => a - b);
  return rises.at(Math.floor(0.7 * rises.length)) ?? 0;
}

/** How far the turned product reaches below its centre, in pixels of the cut-out. */
function dropBelowCentre(shape: CutoutShape, degrees: number): number {
  const footingIsLowest = degrees !== 0 && Math.abs(degrees) <= 45 && shape.footing.some(Boolean);
  if (!footingIsLowest) return turnedSize(shape, degrees).height / 2;
  const turn = (degrees * Math.PI) / 180;
  const drops = shape.footing.map((lowest, column) => {
    const x = ((column + 0.5) / shape.footing.length - 0.5) * shape.width;
    return x * Math.sin(turn) + (lowest - 0.5) * shape.height * Math.cos(turn);
  });
  return Math.max(...drops);
}
