import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { z } from 'zod';

import { apiErrorSchema, balanceSchema, idSchema, Refusal } from '#contract';

import { bearerToken } from '../accounts/routes';
import { sameToken } from '../accounts/tokens';
import { withAccount } from '../accounts/with-account';
import { postEntry } from '../credits/ledger';
import type { Database } from '../db/database';
import { FOLDER_IN_USE, openDatabase } from '../db/open';
import type { Api } from '../http/api';
import { createLog } from '../log';
import { signedOut, unlessSignedOut } from '../refusals';
import type { Services } from '../services';
import type { Settings } from '../settings';

const MAX_GRANT = 1_000_000;
const creditsMessage = `Grant a whole number of credits from 1 to ${MAX_GRANT}.`;
const grantSchema = z.object({
  userId: idSchema,
  credits: z.int(creditsMessage).min(1, creditsMessage).max(MAX_GRANT, creditsMessage),
});
type Grant = z.infer<typeof grantSchema>;

/**
 * A running server holds the embedded database alone, so the command asks it to make the grant.
 * The server leaves its address and a fresh token in the data folder, which only its owner can read.
 */
export interface OperatorAccess {
  token: string;
}
const accessFile = ({ dataFolder }: Settings) => join(dataFolder, 'operator.json');
const accessFileSchema = z.object({ url: z.string(), token: z.string() });

export function publishAccess(
  settings: Settings,
  access: OperatorAccess,
  url: string,
): Promise<void> {
  return writeFile(accessFile(settings), JSON.stringify({ ...access, url }), { mode: 0o600 });
}

function grant(database: Database, { userId, credits }: Grant): Promise<number> {
  const entry = { userId, delta: credits, reason: 'operatorGrant', createdAt: new Date() } as const;
  return withAccount({ database }, userId, (tx) => postEntry(tx, entry)).catch((error: unknown) => {
    unlessSignedOut(error);
    throw new Refusal('not_found', `No account has the id ${userId}.`);
  });
}

export function operatorRoutes(api: Api, { database }: Services, { token }: OperatorAccess): void {
  api.post(
    '/operator/credits',
    {
      schema: { hide: true, body: grantSchema },
      async onRequest(request) {
        if (!sameToken(token, bearerToken(request))) throw signedOut();
      },
    },
    async ({ body }) => ({ balance: await grant(database, body) }),
  );
}

async function grantThroughServer(settings: Settings, request: Grant): Promise<number> {
  const { url, token } = accessFileSchema.parse(
    JSON.parse(await readFile(accessFile(settings), 'utf8')),
  );
  const reply = await fetch(`${url}/operator/credits`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: JSON.stringify(request),
  });
  if (reply.ok) return balanceSchema.parse(await reply.json()).balance;
  const { code, message } = apiErrorSchema.parse(await reply.json());
  throw new Refusal(code, message);
}

/** Gives the new balance. It works whether or not the server is running. */
export async function grantCredits(
  settings: Settings,
  userId: string,
  credits: number,
): Promise<number> {
  const { data: request, error } = grantSchema.safeParse({ userId: userId.trim(), credits });
  if (error) throw new Refusal('invalid_request', error.issues[0].message);
  if (!settings.databaseUrl && !existsSync(settings.dataFolder)) {
    throw new Refusal('wrong_setting', `There is no data folder ${settings.dataFolder}.`);
  }
  try {
    const database = await openDatabase(settings, createLog(settings.logLevel));
    return await grant(database, request).finally(() => database.close());
  } catch (cause) {
    if (!(cause instanceof Refusal && cause.code === FOLDER_IN_USE)) throw cause;
    return grantThroughServer(settings, request);
  }
}
