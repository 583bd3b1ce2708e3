import { z } from 'zod';

import { aspectRatios } from './choices';

export interface Size {
  width: number;
  height: number;
}

/** Y points down. */
export interface Point {
  x: number;
  y: number;
}

/** The largest size with the proportions of `picture` that fits in `room`. */
export function fitInto(picture: Size, room: Size): Size {
  const scale = Math.min(room.width / picture.width, room.height / picture.height);
  return { width: picture.width * scale, height: picture.height * scale };
}

export const aspectRatioSchema = z.enum(aspectRatios);
export type AspectRatio = z.infer<typeof aspectRatioSchema>;

export const stillSizes: Record<AspectRatio, Size> = {
  '1:1': { width: 2048, height: 2048 },
  '4:5': { width: 1640, height: 2050 },
  '9:16': { width: 1152, height: 2048 },
  '16:9': { width: 2048, height: 1152 },
};

export const filmSizes: Record<AspectRatio, Size> = {
  '1:1': { width: 1080, height: 1080 },
  '4:5': { width: 1080, height: 1350 },
  '9:16': { width: 1080, height: 1920 },
  '16:9': { width: 1920, height: 1080 },
};

export const FILM_SECONDS = 5;

export const motionStyles = ['pushIn', 'slide', 'reveal'] as const;
export type MotionStyle = (typeof motionStyles)[number];

/** The seller's change to the automatic layout. Offsets are fractions of the frame. */
export const placementSchema = z.object({
  x: z.number().min(-0.5).max(0.5).default(0),
  y: z.number().min(-0.5).max(0.5).default(0),
  scale: z.number().min(0.3).max(2).default(1),
  rotation: z.number().min(-180).max(180).default(0).describe('Degrees, clockwise'),
});
export type Placement = z.infer<typeof placementSchema>;

export const untouchedPlacement: Placement = { x: 0, y: 0, scale: 1, rotation: 0 };
