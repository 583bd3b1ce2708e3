import { z } from 'zod';

import { costs, Refusal, serverInfoSchema } from '#contract';

import type { Api } from '../http/api';
import { perAddress } from '../http/limits';
import type { Services } from '../services';

export function statusRoutes(api: Api, services: Services, isWarm: () => boolean): void {
  const { standIn, largerModel } = services.settings;

  api.get(
    '/health',
    {
      schema: {
        summary: '200 once jobs can run',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      if (!isWarm()) throw new Refusal('starting', 'The server is still loading its models.');
      await services.database.executeSql('select 1', []);
      return { status: 'ok' as const };
    },
  );

  api.get(
    '/info',
    {
      config: perAddress(240),
      schema: {
        summary: 'What this server can do, and at what cost',
        response: { 200: serverInfoSchema },
      },
    },
    async () => ({
      standIn,
      films: await services.engine.canMakeFilms(),
      largerModel: largerModel !== undefined,
      costs,
    }),
  );

  api.get('/openapi.json', { schema: { hide: true } }, async () => api.swagger());
}
