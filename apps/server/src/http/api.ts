import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { idSchema } from '#contract';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module 'fastify' {
  interface FastifyRequest {
    /** The signed-in seller, on every route that needs a token. */
    userId: string;
  }
}

export const byId = z.object({ id: idSchema });
export const noContent = { 204: z.undefined().describe('Done') };

export const idempotencyHeader = z.looseObject({
  'idempotency-key': z
    .string()
    .max(200, 'The Idempotency-Key can be at most 200 characters.')
    .optional()
    .describe('Sent again with a retry, so that it has no second effect'),
});
