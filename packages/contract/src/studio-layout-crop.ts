import type { Backdrop } from './backdrops';
import type { Size } from './frames';
import { clamp } from './numbers';
import type { CameraAngle } from './product';
import type { Box } from './studio-layout';

/** The share of a plate's spare height that a wide frame leaves above it. */
const HEADROOM: Record<CameraAngle, number> = { eyeLevel: 0.657, above: 0.38, flatLay: 0.5 };
/** From above, every set's ground starts by this row of its plate. */
export const GROUND_FROM_ABOVE = 0.4;
/** Enlarged further, a plate would look softer than the product on it. */
const CLOSE_UP = 1 - GROUND_FROM_ABOVE;
/** A frame needs this much of the plate's width for the product and a prop beside it. */
const ROOM_FOR_PROPS = 0.75;
const SLIDE = 0.1;

export interface Framing {
  /** The part of the square plate that fills the frame, in fractions of the plate. */
  crop: Box;
  /** The frame holds the set's props without slicing them. */
  holdsProps: boolean;
}

/**
 * A tall frame slides towards the side that is dressed, to keep what stands there whole. One too
 * narrow for that slides away, which also loses the shadows of those things.
 */
export function frameSet(frame: Size, angle: CameraAngle, { dressedSide }: Backdrop): Framing {
  const { width, height } = shareOfPlate(frame, 1);
  const side = dressedSide?.[angle];
  const keepsDressing = side !== undefined && width >= ROOM_FOR_PROPS;
  const slide = side ? (side === 'right' ? SLIDE : -SLIDE) * (keepsDressing ? 1 : -1) : 0;
  const x = clamp((1 - width) / 2 + slide, 0, 1 - width);
  // Seen flat, props lie in the corners, which a wide frame loses.
  const holdsProps = (width === 1 || keepsDressing) && (height === 1 || angle !== 'flatLay');
  return { crop: { x, y: (1 - height) * HEADROOM[angle], width, height }, holdsProps };
}

/** Nothing but the surface, enlarged as it would be from nearer. Not for eye level. */
export function frameGround(frame: Size, angle: CameraAngle): Framing {
  const wideness = angle === 'above' ? Math.max(1, frame.width / frame.height) : 1;
  const { width, height } = shareOfPlate(frame, Math.min(1, CLOSE_UP * wideness));
  const y = angle === 'flatLay' ? (1 - height) / 2 : GROUND_FROM_ABOVE;
  return { crop: { x: (1 - width) / 2, y, width, height }, holdsProps: false };
}

function shareOfPlate({ width, height }: Size, longSide: number): Size {
  const longest = Math.max(width, height);
  return { width: longSide * (width / longest), height: longSide * (height / longest) };
}
