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
const SHARP_ENLARGEMENT = 2;
/** A cut side goes this far out of the frame, so that its soft edge goes with it. */
const BLEED = 0.012;
const WIDE_BASELINE = 0.84;

/** The most of a square frame that a product takes. */
const rooms: Record<CameraAngle, Size> = {
  eyeLevel: { width: 0.7, height: 0.62 },
  above: { width: 0.68, height: 0.64 },
  flatLay: { width: 0.74, height: 0.74 },
};

/** Seen from above, a product's lowest point is its front, nearer than its middle. */
const FRONT_OFFSET: Record<CameraAngle, number> = { eyeLevel: 0, above: 0.04, flatLay: 0 };

/** The one layout behind both the app's live preview and the finished picture. */
export function layoutStudio(
  shape: CutoutShape,
  stance: Stance,
  look: StudioLook,
  frame: Size = stillSizes[look.aspectRatio],
): StudioLayout {
  const angle = look.angle ?? stance.angle;
  const placement = look.placement ?? untouchedPlacement;
  const onWhite = findBackdrop(look).id === WHITE_BACKDROP;
  const crop = cropOfPlate(frame, angle);
  // Turning a product that the photo cut off would swing the cut into view.
  const rotation = shape.cutEdges.length > 0 ? 0 : placement.rotation;
  const turned = turnedSize(shape, rotation);

  const room = onWhite
    ? { width: MARKETPLACE_FILL, height: MARKETPLACE_FILL }
    : roomInSet(angle, crop, stance);
  const fit = Math.min(
    (room.width * frame.width) / turned.width,
    (room.height * frame.height) / turned.height,
  );
  const scale = Math.max(fit * placement.scale, scaleToBleed(shape, frame));
  const width = shape.width * scale;
  const height = shape.height * scale;

  const baseline = (PLATE_BASELINE - crop.y) / crop.height + FRONT_OFFSET[angle];
  const centreY =
    onWhite || angle === 'flatLay'
      ? frame.height / 2
      : baseline * frame.height - dropBelowCentre(shape, rotation) * scale;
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
  const y = angle === 'flatLay' ? (1 - height) / 2 : PLATE_BASELINE - WIDE_BASELINE * height;
  return { x: (1 - width) / 2, y: Math.max(0, y), width, height };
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

/** The upright box around a turned one. */
export function turnedSize({ width, height }: Size, degrees: number): Size {
  const cos = Math.abs(Math.cos((degrees * Math.PI) / 180));
  const sin = Math.abs(Math.sin((degrees * Math.PI) / 180));
  return { width: width * cos + height * sin, height: width * sin + height * cos };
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

/** A product cut on two opposite sides must span the frame. */
function scaleToBleed({ cutEdges, width, height }: CutoutShape, frame: Size): number {
  const span = 1 + 2 * BLEED;
  return Math.max(
    cutEdges.includes('left') && cutEdges.includes('right') ? (span * frame.width) / width : 0,
    cutEdges.includes('top') && cutEdges.includes('bottom') ? (span * frame.height) / height : 0,
  );
}

function bleedOff(box: Box, { cutEdges }: CutoutShape, frame: Size): Box {
  let { x, y } = box;
  if (cutEdges.includes('left')) x = Math.min(x, -BLEED * frame.width);
  if (cutEdges.includes('right')) x = Math.max(x, (1 + BLEED) * frame.width - box.width);
  if (cutEdges.includes('top')) y = Math.min(y, -BLEED * frame.height);
  if (cutEdges.includes('bottom')) y = Math.max(y, (1 + BLEED) * frame.height - box.height);
  return { ...box, x, y };
}
