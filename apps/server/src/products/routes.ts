import { z } from 'zod';

import {
  editListSchema,
  HOLD_SECONDS,
  labelTextSchema,
  previewSchema,
  productStateSchema,
  readingCorrectionSchema,
  readyProductSchema,
} from '#contract';

import { getStills } from '../assets/assets';
import { byId, type Api } from '../http/api';
import { inTurn, perSeller } from '../http/limits';
import type { Services } from '../services';
import { correctReading, labelTextOf, previewEdits, saveEdits } from './corrections';
import { awaitProduct, getProduct, productView, readyView } from './products';

const heldSchema = z.object({
  seen: z
    .string()
    .optional()
    .describe(`With \`pending\`, the reply waits up to ${HOLD_SECONDS} s for another state`),
});

/** Each route takes an uploaded photo's id, or that of any picture made from the photo. */
export function productRoutes(api: Api, services: Services): void {
  async function pictureOf({ userId, params }: { userId: string; params: { id: string } }) {
    const [picture] = await getStills(services.database, userId, [params.id]);
    return picture;
  }

  api.get(
    '/assets/:id/product',
    {
      schema: {
        summary: 'The cut-out, stance and reading',
        params: byId,
        querystring: heldSchema,
        response: { 200: productStateSchema },
      },
    },
    async (request) => {
      const picture = await pictureOf(request);
      const holdMs = request.query.seen === 'pending' ? HOLD_SECONDS * 1000 : 0;
      return productView(
        services,
        await awaitProduct(services, picture, holdMs),
        picture.projectName,
      );
    },
  );

  api.patch(
    '/assets/:id/reading',
    {
      config: perSeller(120),
      schema: {
        summary: 'Correct what the photo was read as',
        params: byId,
        body: readingCorrectionSchema,
        response: { 200: readyProductSchema },
      },
    },
    async (request) => {
      const picture = await pictureOf(request);
      const product = await inTurn(request, () => correctReading(services, picture, request.body));
      return readyView(services, product, picture.projectName);
    },
  );

  api.post(
    '/assets/:id/label',
    {
      config: perSeller(60),
      schema: {
        summary: "Read the text on the product's label",
        params: byId,
        response: { 200: labelTextSchema },
      },
    },
    async (request) => {
      const picture = await pictureOf(request);
      return { labelText: await inTurn(request, () => labelTextOf(services, picture)) };
    },
  );

  api.get(
    '/assets/:id/cutout-edits',
    {
      schema: {
        summary: 'The saved taps and brush strokes',
        params: byId,
        response: { 200: editListSchema },
      },
    },
    async (request) => getProduct(services, await pictureOf(request)),
  );

  api.post(
    '/assets/:id/cutout-preview',
    {
      config: perSeller(240),
      schema: {
        summary: 'The whole photo, with the mask that these edits give as its alpha',
        params: byId,
        body: editListSchema,
        response: { 200: previewSchema },
      },
    },
    async (request) => {
      const picture = await pictureOf(request);
      return inTurn(request, () => previewEdits(services, picture, request.body.edits));
    },
  );

  api.put(
    '/assets/:id/cutout-edits',
    {
      config: perSeller(30),
      schema: {
        summary: 'Replace the edits and make the cut-out again',
        params: byId,
        body: editListSchema,
        response: { 200: readyProductSchema },
      },
    },
    async (request) => {
      const picture = await pictureOf(request);
      const product = await inTurn(request, () => saveEdits(services, picture, request.body.edits));
      return readyView(services, product, picture.projectName);
    },
  );
}
