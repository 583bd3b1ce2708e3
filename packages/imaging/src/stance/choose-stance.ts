import { findKind, type CameraAngle, type Rests, type Stance } from '#contract';

import type { Cutout } from '../types';
import { carries, footprintAt, widthOf } from './footprint';
import { traceSilhouette, type Silhouette } from './silhouette';

/** The steepest underside that still looks grounded on the eye-level plate and on the raised one. */
const EYE_LEVEL_SLOPE = 0.2;
const RAISED_SLOPE = 0.9;
/** A round base keeps 0.8 of its footprint at the gentler slope when seen from 9°, 0.4 from 35°. */
const FLAT_BASE = 0.58;
/** Chains and cords cover less of their box than this. */
const STRINGY_FILL = 0.15;
const UNKNOWN_SIZE_CM = 25;

function chooseAngle(outline: Silhouette, rests: Rests): CameraAngle {
  if (rests === 'lies') return 'flatLay';
  const level = footprintAt(outline, EYE_LEVEL_SLOPE);
  const raised = footprintAt(outline, RAISED_SLOPE);
  if (!carries(raised, outline)) return 'flatLay';
  if (rests === 'either' && outline.fill < STRINGY_FILL) return 'flatLay';
  const sitsFlat = carries(level, outline) && widthOf(level) >= FLAT_BASE * widthOf(raised);
  return sitsFlat ? 'eyeLevel' : 'above';
}

/** The plate on which the product neither floats nor lies wrongly, and its likely size. */
export async function chooseStance(cutout: Cutout, product: string | null): Promise<Stance> {
  const kind = product ? findKind(product) : undefined;
  const outline = await traceSilhouette(cutout.png);
  return {
    angle: chooseAngle(outline, kind?.rests ?? 'either'),
    sizeCm: kind?.sizeCm ?? UNKNOWN_SIZE_CM,
  };
}
