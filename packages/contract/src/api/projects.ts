import { z } from 'zod';

import { factsSchema } from '../copy';
import { typedLine } from '../text';
import { assetSchema } from './assets';
import { idSchema, mediaUrlSchema, momentSchema, nextCursorSchema } from './common';
import { jobSchema } from './jobs';

export const PROJECT_NAME_LIMIT = 60;
export const projectNameSchema = typedLine('The name', PROJECT_NAME_LIMIT).min(
  1,
  'Give the product a name.',
);

export const projectSchema = z.object({
  id: idSchema,
  userId: idSchema,
  name: z.string(),
  sourceAssetId: idSchema,
  coverAssetId: idSchema.describe('The newest picture'),
  coverUrl: mediaUrlSchema.describe("That picture's thumbnail"),
  createdAt: momentSchema,
  updatedAt: momentSchema,
});
export type Project = z.infer<typeof projectSchema>;

export const projectPageSchema = z.object({
  projects: z.array(projectSchema).describe('The last changed first'),
  nextCursor: nextCursorSchema,
});
export type ProjectPage = z.infer<typeof projectPageSchema>;

export const projectDetailSchema = projectSchema.extend({
  sourceAsset: assetSchema,
  facts: factsSchema,
  assets: z.array(assetSchema).describe('The first page of GET /assets?projectId, newest first'),
  nextCursor: nextCursorSchema,
  jobs: z.array(jobSchema).describe('The latest 50, newest first'),
});
export type ProjectDetail = z.infer<typeof projectDetailSchema>;

export const renameRequestSchema = z.object({ name: projectNameSchema });

export const uploadReplySchema = z.object({ asset: assetSchema, project: projectSchema });
export type UploadReply = z.infer<typeof uploadReplySchema>;
