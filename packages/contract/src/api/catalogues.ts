import { z } from 'zod';

import { typedLine } from '../text';
import { idSchema, momentSchema, nextCursorSchema } from './common';

export const catalogueLimits = { title: 80, pages: 40 };

export const catalogueRequestSchema = z.object({
  title: typedLine('The title', catalogueLimits.title).min(1, 'Give the catalogue a title.'),
  assetIds: z
    .array(idSchema)
    .min(1, 'Choose at least one picture.')
    .max(catalogueLimits.pages, `A catalogue holds at most ${catalogueLimits.pages} pictures.`),
  coverAssetId: idSchema.optional().describe('Without one, the first picture'),
});
export type CatalogueRequest = z.infer<typeof catalogueRequestSchema>;

export const catalogueSchema = z.object({
  id: idSchema,
  userId: idSchema,
  title: z.string(),
  assetIds: z.array(idSchema),
  coverAssetId: idSchema,
  pdfUrl: z.string().describe('The public link: absolute if PUBLIC_URL is set, else relative'),
  fileName: z.string(),
  shareToken: z.string(),
  createdAt: momentSchema,
});
export type Catalogue = z.infer<typeof catalogueSchema>;

export const cataloguePageSchema = z.object({
  catalogues: z.array(catalogueSchema),
  nextCursor: nextCursorSchema,
});
export type CataloguePage = z.infer<typeof cataloguePageSchema>;
