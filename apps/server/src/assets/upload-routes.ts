import { z } from 'zod';

import {
  adCardDraftSchema,
  idSchema,
  projectNameSchema,
  referenceLinkSchema,
  Refusal,
  uploadReplySchema,
} from '#contract';

import { idempotencyHeader, type Api } from '../http/api';
import { inTurn, perSeller } from '../http/limits';
import { readUploadForm } from '../http/upload-form';
import { fetchLinkedImage } from '../links';
import { getProject } from '../projects/projects';
import type { Services } from '../services';
import { addAdCard, addPhoto, addReference } from './uploads';

const additionSchema = z.object({
  projectId: idSchema,
  kind: z.enum(['image', 'reference'], 'The kind must be image or reference.').default('image'),
});

function parseJson(text: unknown): unknown {
  try {
    return typeof text === 'string' ? JSON.parse(text) : text;
  } catch {
    throw new Refusal('invalid_request', 'The form field `card` must hold JSON.');
  }
}

const formRoute = (summary: string) => ({
  config: perSeller(600),
  schema: {
    summary,
    consumes: ['multipart/form-data'],
    headers: idempotencyHeader,
    response: { 200: uploadReplySchema },
  },
});

export function uploadRoutes(api: Api, services: Services): void {
  api.post(
    '/assets',
    formRoute(
      'Upload `file`, with `name` for a new project, or `projectId` and perhaps `kind=reference`',
    ),
    (request) =>
      inTurn(request, async () => {
        const { fields, file } = await readUploadForm(request);
        const sender = {
          userId: request.userId,
          idempotencyKey: request.headers['idempotency-key'],
        };
        if (!fields.projectId) {
          const name = projectNameSchema.parse(fields.name ?? '');
          return addPhoto(services, { ...sender, into: { name } }, file);
        }
        const { projectId, kind } = additionSchema.parse(fields);
        const add = kind === 'reference' ? addReference : addPhoto;
        return add(services, { ...sender, into: { projectId } }, file);
      }),
  );

  api.post(
    '/ad-cards',
    formRoute('Upload a flattened ad card as `file`, with `projectId` and its record as `card`'),
    (request) =>
      inTurn(request, async () => {
        const { fields, file } = await readUploadForm(request);
        const { projectId } = additionSchema.parse(fields);
        const draft = adCardDraftSchema.parse(parseJson(fields.card));
        const sender = {
          userId: request.userId,
          idempotencyKey: request.headers['idempotency-key'],
        };
        return addAdCard(services, { ...sender, into: { projectId } }, file, draft);
      }),
  );

  api.post(
    '/references',
    {
      config: perSeller(20),
      schema: {
        summary: 'Fetch a reference image from an https link',
        body: referenceLinkSchema,
        response: { 200: uploadReplySchema },
      },
    },
    (request) =>
      inTurn(request, async () => {
        const {
          userId,
          body: { projectId, url },
        } = request;
        await getProject(services.database, userId, projectId);
        return addReference(services, { userId, into: { projectId } }, await fetchLinkedImage(url));
      }),
  );
}
