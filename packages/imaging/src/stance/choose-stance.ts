import { findKind, type CameraAngle, type Kind, type Rests, type Stance } from '#contract';

import type { Cutout } from '../types';
import { carries, footprintAt, widthOf } from './footprint';
import { traceSilhouette, type Silhouette } from './silhouette';

const UNKNOWN_SIZE_CM = 25;

/** The steepest underside that still looks grounded at eye level (9°), and from above (35°). */
const EYE_LEVEL_SLOPE = 0.2;
const RAISED_SLOPE = 0.9;
/** What a round base keeps of its footprint at the gentler slope, halfway between those angles. */
const FLAT_BASE = 0.5;

/** Nobody lays something this large down to photograph it. */
const TOO_LARGE_TO_LAY_CM = 80;
/** A plate or a doughnut is this round only when seen from straight above. */
const DISC = 0.88;
/** Chains and cords cover less of their box than this; scattered parts, less than the next. */
const STRINGY_FILL = 0.15;
const SCATTERED_FILL = 0.3;
/** A footprint narrower than this share of the height would not keep a thing upright. */
const TOPPLES = 0.15;
/** A level footprint narrower than this share of the width is a mere point. */
const POINTED = 0.1;
/** Height over width. From the side a shoe is long and low, unless it has a heel or a shaft. */
const SHOE_FROM_OVERHEAD = 0.95;
const TALL_SHOES = /boots|heels|wedge/;
/** Width over height, past which a bracelet's loop is seen from the side. */
const LOOP_FROM_THE_SIDE = 1.6;

function restsOf(kind: Kind | undefined, { width, height }: Silhouette): Rests {
  if (!kind) return 'either';
  if (kind.wear === 'wrist' && width > LOOP_FROM_THE_SIDE * height) return 'either';
  const lowShoe = kind.category === 'shoes' && !TALL_SHOES.test(kind.id);
  return lowShoe && height > SHOE_FROM_OVERHEAD * width ? 'lies' : kind.rests;
}

function chooseAngle(outline: Silhouette, kind: Kind | undefined): CameraAngle {
  const { width, height, fill, roundness } = outline;
  const rests = restsOf(kind, outline);
  if (rests === 'lies') return 'flatLay';

  const level = footprintAt(outline, EYE_LEVEL_SLOPE);
  const raised = footprintAt(outline, RAISED_SLOPE);
  const sitsFlat = carries(level, outline) && widthOf(level) >= FLAT_BASE * widthOf(raised);
  const upright = sitsFlat ? 'eyeLevel' : 'above';
  if (rests === 'stands' && kind && kind.sizeCm >= TOO_LARGE_TO_LAY_CM) return upright;

  const cannotStand = !carries(raised, outline) || (roundness > DISC && !sitsFlat);
  const wouldNotStand =
    fill < (sitsFlat ? STRINGY_FILL : SCATTERED_FILL) ||
    widthOf(raised) < TOPPLES * height ||
    (height > width && widthOf(level) < POINTED * width);
  return cannotStand || (rests === 'either' && wouldNotStand) ? 'flatLay' : upright;
}

/**
 * The plate on which the product neither floats nor lies wrongly, and its likely size. That is not
 * always the photo's own view: a shirt shot on a hanger is laid flat, since no set has a rail.
 */
export async function chooseStance(cutout: Cutout, product: string | null): Promise<Stance> {
  const kind = product ? findKind(product) : undefined;
  const outline = await traceSilhouette(cutout.png);
  return { angle: chooseAngle(outline, kind), sizeCm: kind?.sizeCm ?? UNKNOWN_SIZE_CM };
}
