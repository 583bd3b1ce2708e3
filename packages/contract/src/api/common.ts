import { z } from 'zod';

export const idSchema = z.uuid('That is not a valid id.').toLowerCase();
export const momentSchema = z.iso.datetime();

/** A signed address, relative to the server. It needs no header and lasts at least an hour. */
export const mediaUrlSchema = z.string().describe('Signed, and relative to the server');

export const apiErrorSchema = z.object({
  code: z.string(),
  message: z.string().describe('Fit to show the seller'),
});
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;

const MAX_PAGE_SIZE = 200;

export const pageQuerySchema = z.object({
  cursor: z.string().max(100).optional().describe('The `nextCursor` of the page before'),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const nextCursorSchema = z.string().nullable().describe('Null on the last page');

/** How long the server holds a request that names the state which the caller has already seen. */
export const HOLD_SECONDS = 3;
