import type { FastifyRequest } from 'fastify';

import {
  accountSchema,
  recoverRequestSchema,
  recoveryCodeSchema,
  sessionSchema,
  signInRequestSchema,
  studioLookSchema,
} from '#contract';

import { noContent, type Api } from '../http/api';
import { isFromThisMachine, perAddress, tooMany } from '../http/limits';
import type { Services } from '../services';
import {
  deleteAccount,
  getUser,
  newRecoveryCode,
  recoverAccount,
  signIn,
  signOut,
  userIdOfToken,
  userView,
} from './accounts';

export function bearerToken({ headers }: FastifyRequest): string {
  return /^bearer +(\S+)/i.exec(headers.authorization ?? '')?.[1] ?? '';
}

export function requireSession(api: Api, services: Services): void {
  api.decorateRequest('userId', '');
  api.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ token: [] }] };
  });
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    request.userId = await userIdOfToken(services, bearerToken(request));
  });
}

export function signInRoutes(api: Api, services: Services): void {
  const countNewAccount = api.createRateLimit({
    max: services.settings.newAccountsPerHour,
    timeWindow: '1 hour',
    allowList: isFromThisMachine,
  });

  api.post(
    '/auth/session',
    {
      config: perAddress(60),
      schema: {
        summary: 'Sign in; a new credential opens an account with its free credits',
        body: signInRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    (request, reply) =>
      signIn(services, request.body.credential, async () => {
        const limit = await countNewAccount(request);
        if (limit.isAllowed || !limit.isExceeded) return;
        reply.header('retry-after', limit.ttlInSeconds);
        throw tooMany('new accounts from this network', limit.ttl);
      }),
  );

  api.post(
    '/auth/recover',
    {
      config: perAddress(10),
      schema: {
        summary: 'Open an account on another device with its recovery code',
        body: recoverRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    ({ body }) => recoverAccount(services, body.recoveryCode, body.credential),
  );
}

export function accountRoutes(api: Api, services: Services): void {
  api.delete(
    '/auth/session',
    { schema: { summary: 'Sign out', response: noContent } },
    async (request, reply) => {
      await signOut(services, bearerToken(request));
      return reply.code(204).send();
    },
  );

  api.get(
    '/account',
    { schema: { summary: 'The signed-in seller', response: { 200: accountSchema } } },
    async ({ userId }) => {
      const user = await getUser(services, userId);
      // A look whose backdrop has since been retired is no longer offered.
      const lastLook = studioLookSchema.safeParse(user.lastLook).data ?? null;
      return { user: userView(user), hasRecoveryCode: user.recoveryHash !== null, lastLook };
    },
  );

  api.post(
    '/account/recovery-code',
    {
      schema: {
        summary: 'Make a recovery code, in place of any earlier one',
        response: { 200: recoveryCodeSchema },
      },
    },
    async ({ userId }) => ({ recoveryCode: await newRecoveryCode(services, userId) }),
  );

  api.delete(
    '/account',
    { schema: { summary: 'Erase the account and all that it holds', response: noContent } },
    async ({ userId }, reply) => {
      await deleteAccount(services, userId);
      return reply.code(204).send();
    },
  );
}
