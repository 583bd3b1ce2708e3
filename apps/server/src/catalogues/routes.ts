import { z } from 'zod';

import {
  cataloguePageSchema,
  catalogueRequestSchema,
  catalogueSchema,
  pageQuerySchema,
} from '#contract';

import { byId, noContent, type Api } from '../http/api';
import { inTurn, perAddress, perSeller } from '../http/limits';
import { sendFile } from '../media/send-file';
import type { Services } from '../services';
import { CATALOGUE_FILE } from '../storage/files';
import {
  catalogueView,
  createCatalogue,
  deleteCatalogue,
  getSharedCatalogue,
  listCatalogues,
} from './catalogues';

export function catalogueRoutes(api: Api, services: Services): void {
  api.post(
    '/catalogues',
    {
      config: perSeller(20),
      schema: {
        summary: 'Make a PDF lookbook with a public link',
        body: catalogueRequestSchema,
        response: { 200: catalogueSchema },
      },
    },
    (request) => inTurn(request, () => createCatalogue(services, request.userId, request.body)),
  );

  api.get(
    '/catalogues',
    {
      schema: {
        summary: "The seller's catalogues, newest first",
        querystring: pageQuerySchema,
        response: { 200: cataloguePageSchema },
      },
    },
    ({ userId, query }) => listCatalogues(services, userId, query),
  );

  api.delete(
    '/catalogues/:id',
    {
      schema: {
        summary: 'Delete a catalogue; its link stops working',
        params: byId,
        response: noContent,
      },
    },
    async ({ userId, params }, reply) => {
      await deleteCatalogue(services, userId, params.id);
      return reply.code(204).send();
    },
  );
}

export function sharedCatalogueRoutes(api: Api, services: Services): void {
  api.get(
    '/shared/:token',
    {
      config: perAddress(240),
      schema: {
        summary: "A catalogue's PDF, for anyone with the link",
        params: z.object({ token: z.base64url() }),
      },
    },
    async ({ params }, reply) => {
      const catalogue = await getSharedCatalogue(services, params.token);
      const { fileName: name } = catalogueView(services, catalogue);
      reply.header('x-robots-tag', 'noindex');
      // No cache may go on serving a link that the seller has withdrawn.
      return sendFile(reply, services.store, {
        folder: catalogue.folder,
        file: CATALOGUE_FILE,
        name,
        cacheControl: 'no-store',
      });
    },
  );
}
