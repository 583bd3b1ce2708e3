import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import fastifyStatic from '@fastify/static';

import { Refusal } from '#contract';

import type { Api } from './api';

const WEB_EXPORT = fileURLToPath(new URL('../../../mobile/dist', import.meta.url));
/** Expo puts a hash of their content in the names of these. */
const HASHED_FILES = /[\\/]dist[\\/](_expo|assets)[\\/]/;

/** The app's web build, as a single page: any address that a browser loads opens the app. */
export async function serveWebApp(api: Api): Promise<void> {
  await api.register(fastifyStatic, {
    root: WEB_EXPORT,
    cacheControl: false,
    preCompressed: true,
    suppressWarning: true,
    setHeaders(reply, path) {
      const forGood = HASHED_FILES.test(path);
      reply.header('cache-control', forGood ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  api.setNotFoundHandler((request, reply) => {
    const isPageLoad = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (!isPageLoad) throw new Refusal('not_found', 'There is nothing at that address.');
    if (existsSync(`${WEB_EXPORT}/index.html`)) return reply.sendFile('index.html');
    throw new Refusal('not_found', 'The web app has not been built. Run `npm start`.');
  });
}
