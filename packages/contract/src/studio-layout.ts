import { z } from 'zod';

import { backdrops, findBackdrop, WHITE_BACKDROP, type Backdrop } from './backdrops';
import { hexColourSchema } from './brand';
import {
  aspectRatioSchema,
  placementSchema,
  stillSizes,
  untouchedPlacement,
  type Size,
} from './frames';
import type { Mood } from './mood';
import { clamp } from './numbers';
import { cameraAngleSchema, type CameraAngle, type CutoutShape, type Stance } from './product';
import { angleThatGrounds, bleedOff, closeCropScales } from './studio-layout-bleed';
import { frameGround, frameSet, GROUND_FROM_ABOVE, type Framing } from './studio-layout-crop';
import { depthOfBase, dropBelowCentre, isLow, turnedSize } from './studio-layout-footing';

const backdropIds = backdrops.map(({ id }) => id);

export const backdropIdSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.enum(backdropIds, `Choose one of these backdrops: ${backdropIds.join(', ')}.`));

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

export interface StudioLayout extends Framing {
  frame: Size;
  angle: CameraAngle;
  /** The cut-out before it is turned, in pixels of the frame. It may reach outside. */
  product: Box;
  /** Degrees clockwise about the centre of `product`. */
  rotation: number;
  /** Turning a product that runs off the frame would swing its cut into view. */
  canTurn: boolean;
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
/** Down the plate: a hanging product ends above every set's horizon. */
const HANGS_TO = 0.64;
/** Anything smaller, laid flat, is seen from nearer, or the planks round it would look tiny. */
const CLOSE_UP_UNDER_CM = 10;
/** Long, slim things get more room, so that they carry as much weight in the frame. */
const SLIM = { from: 1.5, to: 2.7, bonus: 0.15 };
const MOST_ROOM = 0.88;

/** The most of a square frame that a product takes. */
const rooms: Record<CameraAngle, Size> = {
  eyeLevel: { width: 0.7, height: 0.62 },
  above: { width: 0.68, height: 0.64 },
  flatLay: { width: 0.74, height: 0.74 },
};

/** Seen from above there is ground everywhere, so the frame places the product, not the plate. */
const FROM_ABOVE = { middle: 0.59, lowest: 0.86 };

/** The one layout behind both the app's live preview and the finished picture. */
export function layoutStudio(
  shape: CutoutShape,
  stance: Stance,
  look: StudioLook,
  frame: Size = stillSizes[look.aspectRatio],
): StudioLayout {
  const { looseEnds = 0, hiddenBase = 0 } = stance;
  if (!looseEnds && !hiddenBase) return layOut(shape, stance, look, frame);
  // Laid out as if the photo had cut off what is broken, which then stays out of sight.
  const sound = 1 - looseEnds - hiddenBase;
  const cutEdges = [...new Set([...shape.cutEdges, looseEnds ? 'top' : 'bottom'] as const)];
  const shown = { ...shape, cutEdges, height: shape.height * sound };
  const { product, ...layout } = layOut(shown, stance, look, frame);
  const height = product.height / sound;
  return { ...layout, product: { ...product, y: product.y - height * looseEnds, height } };
}

/** The mood in which the set is drawn for this layout. */
export function moodInFrame(mood: Mood, { holdsProps }: Framing): Mood {
  return holdsProps ? mood : { ...mood, props: 'hidden' };
}

function layOut(shape: CutoutShape, stance: Stance, look: StudioLook, frame: Size): StudioLayout {
  const angle = look.angle ?? angleThatGrounds(shape, stance, frame);
  const placement = look.placement ?? untouchedPlacement;
  const backdrop = findBackdrop(look);
  const onWhite = backdrop.id === WHITE_BACKDROP;
  const { crop, holdsProps } = chooseFraming(shape, stance, backdrop, angle, frame);
  const plateSide = frame.height / crop.height;
  const canTurn = shape.cutEdges.length === 0;
  const rotation = canTurn ? placement.rotation : 0;
  const turned = turnedSize(shape, rotation);

  const room = onWhite
    ? { width: MARKETPLACE_FILL, height: MARKETPLACE_FILL }
    : roomInSet(turned, stance, angle, frame);
  const fit = Math.min(
    (room.width * frame.width) / turned.width,
    (room.height * frame.height) / turned.height,
    (believableShare(backdrop.spanCm?.[angle], stance) * plateSide) /
      Math.max(shape.width, shape.height),
  );
  const stands = !onWhite && angle !== 'flatLay';
  const plateRow = stance.hangs ? HANGS_TO : PLATE_BASELINE;
  const baseline =
    angle === 'above' ? FROM_ABOVE.lowest * frame.height : (plateRow - crop.y) * plateSide;
  const { least, filling } = closeCropScales(shape, frame, stands ? baseline : undefined);
  const scale = Math.max((canTurn ? fit : filling) * placement.scale, least);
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
  const tooFewPixels = scale > SHARP_ENLARGEMENT;
  return { frame, angle, crop, holdsProps, product, rotation, canTurn, tooFewPixels };
}

/** The seller's placement plays no part, so the set holds still while they move the product. */
function chooseFraming(
  shape: CutoutShape,
  stance: Stance,
  backdrop: Backdrop,
  angle: CameraAngle,
  frame: Size,
): Framing {
  const whole = frameSet(frame, angle, backdrop);
  if (backdrop.group === 'colour') return whole;
  const isCutOff = shape.cutEdges.length > 0;
  const seesOnlyGround = {
    eyeLevel: false,
    above:
      shape.cutEdges.includes('top') ||
      (isLow(shape) && (isCutOff || reachesWall(shape, stance, frame, whole.crop))),
    flatLay: stance.sizeCm < CLOSE_UP_UNDER_CM && !backdrop.spanCm?.flatLay,
  }[angle];
  if (seesOnlyGround) return frameGround(frame, angle);
  // A close crop is far larger than life, and may lie where a prop does.
  return isCutOff && !stance.hangs ? { ...whole, holdsProps: false } : whole;
}

function reachesWall(shape: Size, stance: Stance, frame: Size, crop: Box): boolean {
  const room = roomInSet(shape, stance, 'above', frame);
  const byWidth = (room.width * frame.width * shape.height) / (shape.width * frame.height);
  const top = FROM_ABOVE.middle - Math.min(room.height, byWidth) / 2;
  return crop.y + top * crop.height < GROUND_FROM_ABOVE;
}

/** Small things take less of the frame, yet even a ring stays the subject. */
function roomInSet(product: Size, { sizeCm }: Stance, angle: CameraAngle, frame: Size): Size {
  const presence = clamp(0.7 + 0.13 * Math.log(sizeCm / 3), 0.7, 1);
  const share = (side: keyof Size, slimness: number) => {
    // The short side of a narrow frame has little to spare, so the product takes more of it.
    const narrowness = 1 - frame[side] / Math.max(frame.width, frame.height);
    const bonus = SLIM.bonus * clamp((slimness - SLIM.from) / (SLIM.to - SLIM.from));
    return Math.min(MOST_ROOM, presence * (rooms[angle][side] + 0.25 * narrowness) * (1 + bonus));
  };
  const wideness = product.width / product.height;
  return {
    width: share('width', wideness),
    // Standing things keep one height, so that a range lines up.
    height: share('height', angle === 'flatLay' ? 1 / wideness : 1),
  };
}

/** The most of the plate that a product can take before it looks like a giant of its kind. */
function believableShare(spanCm: number | undefined, { sizeCm }: Stance): number {
  if (!spanCm) return Infinity;
  return Math.max(LARGER_THAN_LIFE.leastShare, (LARGER_THAN_LIFE.most * sizeCm) / spanCm);
}
