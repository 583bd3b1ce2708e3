import { z } from 'zod';

import { campaignParamsSchema } from '../campaign';
import { cardTypeSchema, copyParamsSchema, marketplaceSchema } from '../copy';
import { aspectRatioSchema, motionStyles } from '../frames';
import { studioLookSchema } from '../studio-layout';
import { typedText } from '../text';
import { assetSchema } from './assets';
import { idSchema, momentSchema } from './common';

export const jobTools = ['studio', 'campaign', 'campaignFilm', 'grid', 'proVideo', 'copy'] as const;
export type JobTool = (typeof jobTools)[number];

export const jobStates = ['queued', 'running', 'succeeded', 'failed', 'refunded'] as const;
export type JobState = (typeof jobStates)[number];

export function isSettled(state: JobState): boolean {
  return state !== 'queued' && state !== 'running';
}

export const GRID_FRAMES = 4;

export const studioParamsSchema = studioLookSchema.extend({
  referenceAssetId: idSchema.optional(),
});
export type StudioParams = z.infer<typeof studioParamsSchema>;

export const proVideoParamsSchema = z.object({
  aspectRatio: aspectRatioSchema.default('9:16'),
  motion: z.enum(motionStyles).default('pushIn'),
});
export type ProVideoParams = z.infer<typeof proVideoParamsSchema>;

const onOneImage = {
  projectId: idSchema,
  inputAssetIds: z
    .array(idSchema)
    .max(1, 'Choose one image.')
    .default([])
    .describe("Without one, the project's source photo"),
};

export const jobRequestSchema = z.discriminatedUnion(
  'tool',
  [
    z.object({ tool: z.literal('studio'), ...onOneImage, params: studioParamsSchema.prefault({}) }),
    z.object({ tool: z.literal('campaign'), ...onOneImage, params: campaignParamsSchema }),
    z.object({ tool: z.literal('copy'), ...onOneImage, params: copyParamsSchema.prefault({}) }),
    z.object({
      tool: z.literal('proVideo'),
      ...onOneImage,
      params: proVideoParamsSchema.prefault({}),
    }),
    z.object({
      tool: z.literal('grid'),
      projectId: idSchema,
      inputAssetIds: z.array(idSchema).length(GRID_FRAMES, `Choose exactly ${GRID_FRAMES} images.`),
      params: z.object({}).prefault({}),
    }),
  ],
  'The tool must be studio, campaign, copy, proVideo or grid.',
);
export type JobRequest = z.input<typeof jobRequestSchema>;
export type ParsedJobRequest = z.output<typeof jobRequestSchema>;

export const jobSchema = z.object({
  id: idSchema,
  userId: idSchema,
  projectId: idSchema,
  tool: z.enum(jobTools),
  params: z.record(z.string(), z.unknown()),
  inputAssetIds: z.array(idSchema),
  cost: z.number().int(),
  state: z.enum(jobStates).describe('A failure includes its refund, so it shows as `refunded`'),
  errorCode: z.string().nullable(),
  errorMessage: z.string().nullable().describe('The cause, fit to show the seller'),
  filmJobId: idSchema.nullable().describe("A campaign's film, which is a job of its own"),
  createdAt: momentSchema,
  finishedAt: momentSchema.nullable(),
});
export type Job = z.infer<typeof jobSchema>;

export const copyResultSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  type: cardTypeSchema,
  language: z.string(),
  marketplace: marketplaceSchema,
  text: z.string().describe('As it was written'),
  editedText: z.string().nullable().describe("The seller's own version of it"),
  createdAt: momentSchema,
});
export type CopyResult = z.infer<typeof copyResultSchema>;

export const copyHistorySchema = z.object({
  copyResults: z.array(copyResultSchema).describe('Every version of every card, newest first'),
});

const EDITED_TEXT_LIMIT = 10_000;
export const copyEditSchema = z.object({
  editedText: typedText('A card', EDITED_TEXT_LIMIT).nullable(),
});

export const jobDetailSchema = jobSchema.extend({
  assets: z.array(assetSchema).describe('In the order they were made'),
  copyResults: z.array(copyResultSchema),
});
export type JobDetail = z.infer<typeof jobDetailSchema>;

export const jobListSchema = z.object({ jobs: z.array(jobSchema).describe('Newest first') });
