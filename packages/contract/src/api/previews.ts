import { z } from 'zod';

import { campaignParamsSchema, poseLimits } from '../campaign';
import { fitStyles } from '../campaign-fit';
import { moodSchema } from '../mood';
import { cameraAngleSchema } from '../product';
import { hexColourSchema } from '../brand';
import { idSchema } from './common';
import { studioParamsSchema } from './jobs';

export const previewSchema = z.object({
  image: z.string().describe('A data URI'),
  width: z.number().int(),
  height: z.number().int(),
});
export type Preview = z.infer<typeof previewSchema>;

export const studioPreviewRequestSchema = z.object({
  assetId: idSchema,
  params: studioParamsSchema,
});
export type StudioPreviewRequest = z.input<typeof studioPreviewRequestSchema>;

export const campaignPreviewRequestSchema = z.object({
  assetId: idSchema,
  params: campaignParamsSchema,
  pose: z
    .number()
    .int()
    .min(0)
    .max(poseLimits.max - 1)
    .default(0)
    .describe('0 is the hero frame'),
});
export type CampaignPreviewRequest = z.input<typeof campaignPreviewRequestSchema>;

export const campaignPreviewSchema = previewSchema.extend({
  seed: z.number().int().describe('Send it with the job to get what the preview shows'),
  fit: z.object({
    mode: z.enum(['worn', 'carried', 'held']),
    style: z.enum(fitStyles),
    advice: z.string(),
  }),
});

const plateSides = [256, 512, 1024] as const;

export const plateQuerySchema = moodSchema.extend({
  angle: cameraAngleSchema.default('eyeLevel'),
  side: z.coerce.number().pipe(z.literal(plateSides)).default(512),
  colour: hexColourSchema.optional(),
});
export type PlateQuery = z.infer<typeof plateQuerySchema>;
