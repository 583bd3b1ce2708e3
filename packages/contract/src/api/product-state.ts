import { z } from 'zod';

import { factLimits, readingSchema, type FactName } from '../copy';
import { cutoutEditsSchema, cutoutShapeSchema, stanceSchema } from '../product';
import { idSchema, mediaUrlSchema } from './common';

const factNames = Object.keys(factLimits) as [FactName, ...FactName[]];

export const readyProductSchema = z.object({
  state: z.literal('ready'),
  photoAssetId: idSchema.describe('The uploaded photo that the product was cut out of'),
  revision: z.string().describe('Changes whenever the cut-out does'),
  cutoutUrl: mediaUrlSchema.describe('Full-size transparent PNG'),
  cutoutThumbnailUrl: mediaUrlSchema.describe('Transparent WebP of 1024 px at most'),
  cutoutFileName: z.string(),
  shape: cutoutShapeSchema,
  stance: stanceSchema,
  reading: readingSchema.describe('`labelText` stays empty until the label is read'),
  factsToAskFor: z.array(
    z.object({ name: z.enum(factNames), question: z.string(), example: z.string() }),
  ),
});
export type ReadyProduct = z.infer<typeof readyProductSchema>;

/** What the free step after an upload found in the photo. */
export const productStateSchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('pending'), photoAssetId: idSchema }),
  z.object({ state: z.literal('noProduct'), photoAssetId: idSchema, message: z.string() }),
  readyProductSchema,
]);
export type ProductState = z.infer<typeof productStateSchema>;

export const readingCorrectionSchema = readingSchema
  .pick({ product: true, category: true, colours: true })
  .partial();
export type ReadingCorrection = z.infer<typeof readingCorrectionSchema>;

export const labelTextSchema = z.object({ labelText: z.array(z.string()) });

export const editListSchema = z.object({ edits: cutoutEditsSchema });
