import { clamp, type CameraAngle, type Rests, type Stance } from '#contract';

import type { Cutout } from '../types';
import { buildOf, type Build } from './build';
import { dimnessOf } from './dimness';
import { carries, footprintAt, unbroken, widthOf } from './footprint';
import { hiddenBaseOf } from './hidden-base';
import { looseEndsOf, risesInCords } from './loose-ends';
import { traceSilhouette, type Silhouette } from './silhouette';

/** The steepest underside that still looks grounded at eye level (9°), and from above (35°). */
const EYE_LEVEL_SLOPE = 0.2;
const RAISED_SLOPE = 0.9;
/** What a round base keeps of its footprint at the gentler slope, halfway between those angles. */
const FLAT_BASE = 0.5;
/** Less will do for each width of extra height: a camera level with a bottle looks down on its foot. */
const FLAT_BASE_EASING = { perWidth: 0.08, most: 0.16 };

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
/** These are turned on an axis, so a ragged base is not their own shape. */
const VESSELS =
  /^(bowl|candle|vase|storage jar|plant pot|drinking glass|water bottle|wine|beer|juice|soft drink|honey|jam|face cream)$/;
/** Width over height, past which a bracelet's loop is seen from the side. */
const LOOP_FROM_THE_SIDE = 1.6;

function restsOf(build: Build, { width, height }: Silhouette): Rests {
  if (build.wear === 'wrist' && width > LOOP_FROM_THE_SIDE * height) return 'either';
  const lowShoe = build.category === 'shoes' && !TALL_SHOES.test(build.id ?? '');
  return lowShoe && height > SHOE_FROM_OVERHEAD * width ? 'lies' : build.rests;
}

function sitsFlat(outline: Silhouette): boolean {
  const level = footprintAt(outline, EYE_LEVEL_SLOPE);
  const { perWidth, most } = FLAT_BASE_EASING;
  const needed = FLAT_BASE - clamp(perWidth * (outline.height / outline.width - 1), 0, most);
  const base = unbroken(footprintAt(outline, RAISED_SLOPE), level, outline);
  return carries(level, outline) && widthOf(level) >= needed * widthOf(base);
}

function chooseAngle(outline: Silhouette, build: Build): CameraAngle {
  const { width, height, fill, roundness } = outline;
  const rests = restsOf(build, outline);
  if (rests === 'lies') return 'flatLay';

  const level = footprintAt(outline, EYE_LEVEL_SLOPE);
  const raised = footprintAt(outline, RAISED_SLOPE);
  const isLevel = sitsFlat(outline);
  const upright = isLevel ? 'eyeLevel' : 'above';
  if (rests === 'stands' && build.sizeCm >= TOO_LARGE_TO_LAY_CM) return upright;

  const cannotStand = !carries(raised, outline) || (roundness > DISC && !isLevel);
  const wouldNotStand =
    fill < (isLevel ? STRINGY_FILL : SCATTERED_FILL) ||
    widthOf(raised) < TOPPLES * height ||
    (height > width && widthOf(level) < POINTED * width);
  return cannotStand || (rests === 'either' && wouldNotStand) ? 'flatLay' : upright;
}

/**
 * The plate on which the product neither floats nor lies wrongly, and its likely size. That is not
 * always the photo's own view: a shirt shot on a hanger is laid flat, since no set has a rail.
 */
export async function chooseStance(cutout: Cutout, product: string | null): Promise<Stance> {
  const build = buildOf(product);
  const [outline, dimness] = await Promise.all([
    traceSilhouette(cutout.png),
    dimnessOf(cutout.png),
  ]);
  const stance = { angle: chooseAngle(outline, build), sizeCm: build.sizeCm, dimness };
  if (build.rests === 'lies' && stance.angle === 'flatLay') {
    const isChain = build.category === 'jewellery' && build.wear === 'neck';
    const looseEnds = isChain ? looseEndsOf(outline) : undefined;
    return { ...stance, thin: true, ...(looseEnds && { looseEnds }) };
  }

  const { cutEdges } = cutout.shape;
  const showsItsBase = cutEdges.length === 0 && stance.angle !== 'flatLay';
  const hiddenBase = showsItsBase && VESSELS.test(build.id ?? '') && hiddenBaseOf(outline);
  if (hiddenBase) return { ...stance, angle: 'eyeLevel', hiddenBase };
  if (!cutEdges.includes('top')) return stance;
  // With neither end in the picture, it would stand like a pillar in front of the set.
  if (cutEdges.includes('bottom')) return { ...stance, angle: 'flatLay' };
  const hangs = outline.fill > SCATTERED_FILL && risesInCords(outline) && !sitsFlat(outline);
  return hangs ? { ...stance, angle: 'eyeLevel', hangs } : stance;
}
