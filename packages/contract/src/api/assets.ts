import { z } from 'zod';

import { moodSchema } from '../mood';
import { adCardSchema } from './ad-cards';
import {
  idSchema,
  mediaUrlSchema,
  momentSchema,
  nextCursorSchema,
  pageQuerySchema,
} from './common';

export const assetKinds = ['source', 'image', 'video', 'adCard', 'reference'] as const;
export type AssetKind = (typeof assetKinds)[number];

/** What films, ad cards and catalogues can be made from. */
export const stillKinds: readonly AssetKind[] = ['source', 'image', 'adCard'];

export const assetSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  kind: z.enum(assetKinds),
  mediaUrl: mediaUrlSchema,
  thumbnailUrl: mediaUrlSchema.describe("512 px WebP; a film's poster frame"),
  fileName: z.string().describe("To save it under; made from the project's name"),
  width: z.number().int(),
  height: z.number().int(),
  durationSec: z.number().int().nullable(),
  aspectRatio: z.string(),
  jobId: idSchema.nullable(),
  createdAt: momentSchema,
  adCard: adCardSchema.nullable().describe('What an ad card was made from, to edit it again'),
  mood: moodSchema.nullable().describe("A reference image's palette and mood"),
});
export type Asset = z.infer<typeof assetSchema>;

export const assetQuerySchema = pageQuerySchema.extend({
  projectId: idSchema.optional().describe("Without it, all of the seller's projects"),
  only: z.enum(['stills', 'references']).optional(),
});
export type AssetQuery = z.infer<typeof assetQuerySchema>;

export const assetPageSchema = z.object({
  assets: z.array(assetSchema),
  nextCursor: nextCursorSchema,
});
export type AssetPage = z.infer<typeof assetPageSchema>;

export const referenceLinkSchema = z.object({
  projectId: idSchema,
  url: z.string().trim().max(2048, 'That link is too long.'),
});
