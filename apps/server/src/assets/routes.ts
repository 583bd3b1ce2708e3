import { assetPageSchema, assetQuerySchema, assetSchema } from '#contract';

import { byId, noContent, type Api } from '../http/api';
import { getProject } from '../projects/projects';
import type { Services } from '../services';
import { assetView, getAsset, listAssets } from './assets';
import { deleteAsset } from './delete-asset';

export function assetRoutes(api: Api, services: Services): void {
  api.get(
    '/assets',
    {
      schema: {
        summary: 'Assets, newest first',
        querystring: assetQuerySchema,
        response: { 200: assetPageSchema },
      },
    },
    async ({ userId, query }) => {
      if (query.projectId) await getProject(services.database, userId, query.projectId);
      return listAssets(services, userId, query);
    },
  );

  api.get(
    '/assets/:id',
    {
      schema: {
        summary: 'One asset, with fresh addresses',
        params: byId,
        response: { 200: assetSchema },
      },
    },
    async ({ userId, params }) =>
      assetView(services, await getAsset(services.database, userId, params.id)),
  );

  api.delete(
    '/assets/:id',
    {
      schema: {
        summary: 'Delete an asset and the catalogues that show it',
        params: byId,
        response: noContent,
      },
    },
    async ({ userId, params }, reply) => {
      await deleteAsset(services, userId, params.id);
      return reply.code(204).send();
    },
  );
}
