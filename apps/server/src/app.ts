import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import fastify, { type FastifyBaseLogger, type RouteOptions } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';

import { accountRoutes, requireSession, signInRoutes } from './accounts/routes';
import { assetRoutes } from './assets/routes';
import { uploadRoutes } from './assets/upload-routes';
import { brandRoutes } from './brand/routes';
import { catalogueRoutes, sharedCatalogueRoutes } from './catalogues/routes';
import { copyRoutes } from './copy/routes';
import { creditRoutes } from './credits/routes';
import type { Api } from './http/api';
import { sendError } from './http/errors';
import { tooMany } from './http/limits';
import { formLimits } from './http/upload-form';
import { serveWebApp } from './http/web-app';
import { jobRoutes } from './jobs/routes';
import { mediaRoutes } from './media/routes';
import { operatorRoutes, type OperatorAccess } from './operations/grant';
import { delayReplies, standInRoutes } from './operations/stand-in';
import { statusRoutes } from './operations/status';
import { backdropRoutes, previewRoutes } from './previews/routes';
import { productRoutes } from './products/routes';
import { projectRoutes } from './projects/routes';
import type { Services } from './services';

export interface AppOptions {
  /** The engine has loaded its models. */
  isWarm(): boolean;
  operator?: OperatorAccess;
  onRoute?(route: RouteOptions): void;
}

const sellerRoutes = [
  accountRoutes,
  brandRoutes,
  creditRoutes,
  projectRoutes,
  uploadRoutes,
  assetRoutes,
  productRoutes,
  previewRoutes,
  jobRoutes,
  copyRoutes,
  catalogueRoutes,
];

async function addPlugins(api: Api): Promise<void> {
  // Any origin may call: the token is sent by the app, never by the browser on its own.
  await api.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-disposition', 'retry-after'],
    maxAge: 7200,
  });
  await api.register(rateLimit, {
    global: false,
    timeWindow: '1 minute',
    errorResponseBuilder: (_, { ttl }) => tooMany('requests', ttl),
  });
  await api.register(multipart, { limits: formLimits });
  await api.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      info: { title: 'Ai Product Photo', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
  });
}

/** Some clients label every request as JSON, even a DELETE with no body. */
function acceptEmptyJson(api: Api): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, body: string, done) => (body ? parseJson(request, body, done) : done(null)),
  );
}

export async function buildApp(services: Services, options: AppOptions): Promise<Api> {
  const { settings } = services;
  const api: Api = fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    trustProxy: settings.trustedProxies,
    // The longest list of brush strokes; photos have their own limit.
    bodyLimit: 3 * 2 ** 20,
    requestTimeout: 300_000,
    frameworkErrors: sendError,
  });
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(sendError);
  acceptEmptyJson(api);
  if (options.onRoute) api.addHook('onRoute', options.onRoute);
  api.addHook('onRequest', async (_, reply) => {
    reply.headers({ 'x-content-type-options': 'nosniff', 'referrer-policy': 'no-referrer' });
  });
  await addPlugins(api);

  statusRoutes(api, services, options.isWarm);
  mediaRoutes(api, services);
  backdropRoutes(api, services);
  sharedCatalogueRoutes(api, services);
  if (options.operator) operatorRoutes(api, services, options.operator);
  if (settings.standIn) standInRoutes(api, services);

  await api.register(async (open: Api) => {
    if (settings.standIn) delayReplies(open, services);
    signInRoutes(open, services);
    await open.register(async (signedIn: Api) => {
      requireSession(signedIn, services);
      for (const addRoutes of sellerRoutes) addRoutes(signedIn, services);
    });
  });
  await serveWebApp(api);
  return api;
}
