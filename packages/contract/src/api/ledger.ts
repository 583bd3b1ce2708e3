import { z } from 'zod';

import { idSchema, momentSchema, nextCursorSchema } from './common';
import { jobTools } from './jobs';

export const creditReasons = [
  'signupGrant',
  'purchase',
  'spend',
  'refund',
  'operatorGrant',
] as const;
export type CreditReason = (typeof creditReasons)[number];

export const creditTransactionSchema = z.object({
  id: idSchema,
  userId: idSchema,
  delta: z.number().int(),
  reason: z.enum(creditReasons),
  jobId: idSchema.nullable(),
  tool: z.enum(jobTools).nullable().describe('What a spend or refund was for'),
  storeTransactionId: z.string().nullable(),
  createdAt: momentSchema,
});
export type CreditTransaction = z.infer<typeof creditTransactionSchema>;

export const balanceSchema = z.object({ balance: z.number().int() });

export const creditsPageSchema = balanceSchema.extend({
  transactions: z.array(creditTransactionSchema).describe('Newest first'),
  nextCursor: nextCursorSchema,
});
export type CreditsPage = z.infer<typeof creditsPageSchema>;

export const receiptRequestSchema = z.object({
  store: z.enum(['appStore', 'play', 'local'], 'The store must be appStore or play.'),
  receipt: z
    .string()
    .trim()
    .max(20_000, 'The receipt is too long.')
    .regex(/^[\s!-~]+$/, 'That is not a receipt.'),
});
export type ReceiptRequest = z.infer<typeof receiptRequestSchema>;
