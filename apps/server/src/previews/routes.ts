import { LRUCache } from 'lru-cache';
import { z } from 'zod';

import {
  backdropIdSchema,
  campaignPreviewRequestSchema,
  campaignPreviewSchema,
  planFit,
  plateQuerySchema,
  previewSchema,
  studioPreviewRequestSchema,
  type PlateQuery,
  type StudioLook,
} from '#contract';

import { getStills } from '../assets/assets';
import { getBrand } from '../brand/brand';
import type { Api } from '../http/api';
import { inTurn, perAddress, perSeller } from '../http/limits';
import { castCampaign, poseStaging, referenceMoodOf, studioStaging } from '../jobs/scenes';
import { getProduct, readCutout } from '../products/products';
import type { Services } from '../services';

const PLATE_CACHE_BYTES = 32 * 2 ** 20;

export function backdropRoutes(api: Api, { engine }: Services): void {
  const plates = new LRUCache<string, Buffer, PlateQuery & Pick<StudioLook, 'backdrop'>>({
    maxSize: PLATE_CACHE_BYTES,
    sizeCalculation: (webp) => webp.length,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: { backdrop, colour, angle, side, ...mood } }) =>
      engine.studio.previewBackdrop({ backdrop, colour, angle, mood }, side),
  });

  api.get(
    '/backdrops/:id',
    {
      config: perAddress(600),
      schema: {
        summary: "A backdrop's empty square plate, as WebP",
        params: z.object({ id: backdropIdSchema }),
        querystring: plateQuerySchema,
      },
    },
    async ({ params, query }, reply) => {
      const context = { backdrop: params.id, ...query };
      const webp = await plates.forceFetch(JSON.stringify(context), { context });
      return reply.type('image/webp').header('cache-control', 'public, max-age=86400').send(webp);
    },
  );
}

export function previewRoutes(api: Api, services: Services): void {
  const { database, engine } = services;

  async function subjectOf(userId: string, assetId: string) {
    const [picture] = await getStills(database, userId, [assetId]);
    const product = await getProduct(services, picture);
    return {
      product,
      cutout: await readCutout(services, product),
      brand: await getBrand(services, userId),
    };
  }

  api.post(
    '/previews/studio',
    {
      config: perSeller(240),
      schema: {
        summary: 'The Studio picture, small and free',
        body: studioPreviewRequestSchema,
        response: { 200: previewSchema },
      },
    },
    (request) =>
      inTurn(request, async () => {
        const {
          userId,
          body: { assetId, params },
        } = request;
        const reference = await referenceMoodOf(database, userId, params);
        const { product, cutout, brand } = await subjectOf(userId, assetId);
        return engine.studio.previewPicture(
          studioStaging(product, params, brand, reference),
          cutout,
        );
      }),
  );

  api.post(
    '/previews/campaign',
    {
      config: perSeller(240),
      schema: {
        summary: 'One campaign pose, small and free, with how the product fits',
        body: campaignPreviewRequestSchema,
        response: { 200: campaignPreviewSchema },
      },
    },
    (request) =>
      inTurn(request, async () => {
        const {
          userId,
          body: { assetId, params, pose },
        } = request;
        const { product, cutout, brand } = await subjectOf(userId, assetId);
        const cast = castCampaign(params, brand);
        const preview = await engine.studio.previewPicture(
          poseStaging(product, cast, brand, pose),
          cutout,
        );
        const fit = planFit(cast.category, product.reading.product, product.shape, product.stance);
        return { ...preview, seed: cast.seed, fit };
      }),
  );
}
