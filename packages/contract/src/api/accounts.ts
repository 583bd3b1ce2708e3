import { z } from 'zod';

import { studioLookSchema } from '../studio-layout';
import { idSchema, momentSchema } from './common';

export const userSchema = z.object({
  id: idSchema,
  authSubject: z.string(),
  email: z.string().describe('Empty: signing in asks for no personal details'),
  createdAt: momentSchema,
  creditBalance: z.number().int(),
});
export type User = z.infer<typeof userSchema>;

const credentialSchema = z
  .string('Send the credential as text.')
  .min(32, 'The credential must have at least 32 characters.')
  .max(512, 'The credential can be at most 512 characters.');

export const signInRequestSchema = z.object({ credential: credentialSchema });

export const recoverRequestSchema = z.object({
  credential: credentialSchema.describe('Opens the recovered account from now on'),
  recoveryCode: z.string().max(100, 'That is too long to be a recovery code.'),
});

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const accountSchema = z.object({
  user: userSchema,
  hasRecoveryCode: z.boolean(),
  lastLook: studioLookSchema.nullable().describe('The look of the latest Studio job'),
});
export type Account = z.infer<typeof accountSchema>;

export const recoveryCodeSchema = z.object({ recoveryCode: z.string() });
