import type { AddressInfo } from 'node:net';

import { Refusal } from '#contract';

import { newToken } from './accounts/tokens';
import { buildApp } from './app';
import type { Database } from './db/database';
import { openDatabase } from './db/open';
import { startEngine, type Engine } from './engine/engine';
import { createLog } from './log';
import { publishAccess } from './operations/grant';
import { cannotUse } from './refusals';
import { assembleServices, type Services } from './services';
import type { Settings } from './settings';
import { openServerStore, openWorkerStore } from './storage/open';
import { startWork } from './worker';

export interface Running {
  /** Settles once the models are loaded. If they cannot be, it closes and rejects. */
  ready: Promise<void>;
  close(): Promise<void>;
}

export interface RunningServer extends Running {
  url: string;
  port: number;
}

/** Tests of crashes and load bring an engine that has no models. */
interface Overrides {
  engine?: Engine;
}

const DRAIN_MS = 8000;

async function warmUp({ cutter, reader, studio, text, canMakeFilms }: Engine): Promise<void> {
  await Promise.all([cutter.warmUp(), studio.warmUp(), text.warmUp(), canMakeFilms()]);
  // It loads while the seller signs in. A failure is met again, and reported, by the first photo.
  reader.warmUp().catch(() => {});
}

/** The engine starts first, so that the models load while the database opens. */
async function open(settings: Settings, overrides: Overrides, openStore = openServerStore) {
  const log = createLog(settings.logLevel);
  const engine =
    overrides.engine ?? startEngine({ largerModel: settings.largerModel !== undefined });
  const ready = warmUp(engine);
  ready.catch(() => {});
  let database: Database | undefined;
  const close = async () => {
    engine.close();
    await database?.close();
  };
  const closeAndThrow = async (error: unknown): Promise<never> => {
    await close();
    throw error;
  };
  try {
    database = await openDatabase(settings, log);
    const store = await openStore(settings, database);
    const now = () => new Date();
    const services = await assembleServices({ settings, log, engine, database, store, now }).catch(
      cannotUse('the database'),
    );
    return { services, ready, close, closeAndThrow };
  } catch (error) {
    return closeAndThrow(error);
  }
}

async function listen(services: Services, isWarm: () => boolean) {
  const { settings } = services;
  const { host, port: wanted, standIn, databaseUrl } = settings;
  const operator = standIn || databaseUrl ? undefined : { token: newToken() };
  const app = await buildApp(services, { isWarm, operator });
  await app.listen({ host, port: wanted }).catch(cannotUse(`port ${wanted} on ${host}`));
  const { address, family, port } = app.server.address() as AddressInfo;
  const isEverywhere = address === '0.0.0.0' || address === '::';
  const name = family === 'IPv6' ? `[${address}]` : address;
  const url = `http://${isEverywhere ? '127.0.0.1' : name}:${port}`;
  if (operator) await publishAccess(settings, operator, url);

  async function drain(): Promise<void> {
    // A kept-alive connection that answers its last request would otherwise stay open.
    const idle = setInterval(() => app.server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
    await app.close().finally(() => [idle, deadline].forEach(clearTimeout));
  }
  return { url, port, drain };
}

/** The API, the web app and a worker. */
export async function startServer(
  settings: Settings,
  overrides: Overrides = {},
): Promise<RunningServer> {
  const { services, ready, close, closeAndThrow } = await open(settings, overrides);
  let isWarm = false;
  ready.then(() => (isWarm = true)).catch(() => {});
  const { url, port, drain } = await listen(services, () => isWarm).catch(closeAndThrow);
  const worker = await startWork(services);
  let closing: Promise<void> | undefined;
  const stop = () => (closing ??= Promise.all([drain(), worker.stop()]).then(close));

  const readyOrStopped = ready.catch(async (error: unknown) => {
    const wasStopped = closing !== undefined;
    await stop();
    if (!wasStopped) throw error;
  });
  return { url, port, ready: readyOrStopped, close: stop };
}

/** One more worker for a server on PostgreSQL. */
export async function startWorker(settings: Settings, overrides: Overrides = {}): Promise<Running> {
  if (!settings.databaseUrl) {
    throw new Refusal(
      'wrong_setting',
      'DATABASE_URL is needed: only one process can use the embedded database.',
    );
  }
  const { services, ready, close, closeAndThrow } = await open(
    settings,
    overrides,
    openWorkerStore,
  );
  // A worker whose models do not load must not take jobs from those whose models do.
  await ready.catch(closeAndThrow);
  const worker = await startWork(services);
  let closing: Promise<void> | undefined;
  return { ready, close: () => (closing ??= worker.stop().then(close)) };
}
