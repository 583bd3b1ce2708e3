import { z } from 'zod';

import { cameraAngles } from './choices';

export const categories = ['bag', 'glasses', 'shoes', 'jewellery', 'clothing', 'other'] as const;
export const categorySchema = z.enum(categories);
export type Category = z.infer<typeof categorySchema>;

export const cameraAngleSchema = z.enum(cameraAngles);
export type CameraAngle = z.infer<typeof cameraAngleSchema>;

/** How the photo saw the product, and how large it is likely to be. */
export const stanceSchema = z.object({
  angle: cameraAngleSchema,
  sizeCm: z.number().positive().describe('Longest side'),
  dimness: z.number().min(0).max(1).optional().describe('How dull its whites are'),
  thin: z.boolean().optional().describe('Made to lie flat, like cloth or paper'),
  hangs: z.boolean().optional().describe('From cords that leave the top of the photo'),
  looseEnds: z
    .number()
    .min(0)
    .max(0.5)
    .optional()
    .describe('The share of its height, from the top, in which a chain breaks off'),
  hiddenBase: z
    .number()
    .min(0)
    .max(0.5)
    .optional()
    .describe('The share of its height, from the bottom, that something partly hid in the photo'),
});
export type Stance = z.infer<typeof stanceSchema>;

/** What layout needs to know about a cut-out without its pixels. */
export const cutoutShapeSchema = z.object({
  width: z.number().int().describe('Pixels of the trimmed cut-out'),
  height: z.number().int(),
  footing: z
    .array(z.number())
    .describe('The lowest opaque point of each column, as a fraction of the height; 0 if empty'),
  cutEdges: z
    .array(z.enum(['top', 'right', 'bottom', 'left']))
    .describe("Sides where the photo's edge cuts the product off"),
  warmth: z.number().describe('Colour of the light on the product, from -1 (cold) to 1 (warm)'),
  doubtful: z.boolean().describe('The seller should check the cut-out before paying'),
  inGrass: z
    .boolean()
    .optional()
    .describe('It was photographed in grass, which may cover its base'),
});
export type CutoutShape = z.infer<typeof cutoutShapeSchema>;

export const entersFromTheTop = ({ cutEdges }: CutoutShape) =>
  cutEdges.includes('top') && !cutEdges.includes('bottom');

/** Fractions of the photo's width and height. */
const photoPoint = z.object({ x: z.number().min(0).max(1), y: z.number().min(0).max(1) });

export const cutoutEditSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('tap'), keep: z.boolean(), at: photoPoint }),
  z.object({
    type: z.literal('brush'),
    keep: z.boolean(),
    radius: z.number().min(0.0005).max(0.2).describe("Fraction of the photo's long side"),
    path: z.array(photoPoint).min(1).max(500),
  }),
]);
export type CutoutEdit = z.infer<typeof cutoutEditSchema>;

export const MAX_CUTOUT_EDITS = 100;
export const cutoutEditsSchema = z.array(cutoutEditSchema).max(MAX_CUTOUT_EDITS);
