import { z } from 'zod';

import type { Api } from '../http/api';
import { notFound } from '../refusals';
import type { Services } from '../services';
import { isLitter } from '../storage/folders';
import { LINK_PERIOD_SECONDS } from './links';
import { sendFile } from './send-file';

export function mediaRoutes(api: Api, services: Services): void {
  api.get(
    '/media/:folder/:file',
    {
      schema: {
        summary: 'A file, by the signed address in its record. Supports Range',
        params: z.object({ folder: z.string(), file: z.string() }),
        querystring: z.object({
          expires: z.coerce.number().catch(0),
          signature: z.string().catch(''),
          name: z.string().optional(),
        }),
      },
    },
    async ({ params, query: { signature, ...query } }, reply) => {
      const link = { ...params, ...query };
      if (!services.links.isValid(link, signature) || (await isLitter(services, link.folder))) {
        throw notFound('file');
      }
      const cacheControl = `private, max-age=${LINK_PERIOD_SECONDS}, immutable`;
      return sendFile(reply, services.store, { ...link, cacheControl });
    },
  );
}
