import { afterAll, afterEach, beforeAll, describe, vi } from 'vitest';

import { withAccount } from '../accounts/with-account';
import { buildApp } from '../app';
import { postEntry } from '../credits/ledger';
import { openInMemory } from '../db/embedded';
import { openPostgres } from '../db/postgres';
import { createLog } from '../log';
import { lanes, type Lane } from '../queue/lanes';
import { assembleServices, type Services } from '../services';
import { readSettings } from '../settings';
import { memoryStore } from '../storage/memory';
import { tidyUp, workOn } from '../worker';
import { expectSoundLedger, expectStorageToMatch } from './audit';
import { Client } from './client';
import { startPostgres } from './postgres';
import { quickEngine } from './quick-engine';

/** The whole app on a real database, with a clock and a worker that move only when told to. */
export class Harness {
  services!: Services;
  url = '';
  routes: string[] = [];
  logLines: string[] = [];
  private time = Date.now();
  private closers: (() => Promise<unknown>)[] = [];

  async open(onPostgres: boolean) {
    const log = createLog('info', { write: (line) => this.logLines.push(line) });
    const postgres = onPostgres ? await startPostgres() : undefined;
    const database = postgres
      ? await openPostgres(await postgres.newDatabase(), log)
      : await openInMemory();
    this.closers.push(
      async () => postgres?.stop(),
      () => database.close(),
    );
    this.services = await assembleServices({
      settings: readSettings({}, { standIn: true }),
      log,
      database,
      store: memoryStore(),
      engine: quickEngine(),
      now: () => new Date(this.time),
    });
    this.url = await this.listen(this.services, ({ method, url }) =>
      this.routes.push(...[method].flat().map((verb) => `${verb} ${url}`)),
    );
  }

  private async listen(services: Services, onRoute?) {
    const app = await buildApp(services, { isWarm: () => true, onRoute });
    this.closers.push(() => (app.server.closeAllConnections(), app.close()));
    return app.listen({ host: '127.0.0.1', port: 0 });
  }

  /** Another server on the same data, with these settings and not in stand-in mode. */
  serverWith(environment: Record<string, string>) {
    return this.listen({ ...this.services, settings: readSettings(environment) });
  }

  async close() {
    for (const close of this.closers.reverse()) await close();
  }

  advance(ms: number) {
    this.time += ms;
  }

  async seller(extraCredits = 0) {
    const seller = await new Client(this.url).signIn();
    const grant = {
      userId: seller.id,
      delta: extraCredits,
      reason: 'operatorGrant',
      createdAt: this.services.now(),
    } as const;
    if (extraCredits) await withAccount(this.services, seller.id, (tx) => postEntry(tx, grant));
    return seller;
  }

  /** A seller with one project whose cut-out is ready. */
  async shop(extraCredits = 0) {
    const seller = await this.seller(extraCredits);
    const project = await seller.upload();
    await this.work(['product']);
    return { seller, project };
  }

  async take(lane: Lane) {
    const lease = await this.services.queue.take(lane);
    if (!lease) throw new Error(`Nothing waits in the ${lane} lane`);
    return lease;
  }

  /** Works until nothing waits. An attempt that throws has been put back, and comes round again. */
  async work(only: readonly Lane[] = lanes) {
    for (let busy = true; busy;) {
      busy = false;
      for (const lane of only) {
        const lease = await this.services.queue.take(lane);
        if (lease) await workOn(this.services, lease).catch(() => {});
        busy ||= lease !== undefined;
      }
    }
  }

  async finished(seller: Client, ...order: Parameters<Client['order']>) {
    const { id } = await seller.start(...order);
    await this.work();
    return seller.get(`/jobs/${id}`);
  }

  /** Requests stop waiting for a cut-out, as if the wait had run out. */
  skipWaits() {
    vi.spyOn(this.services.signals, 'until').mockImplementation((_topic, _ms, read) => read());
  }

  async rows(query: string, ...values: unknown[]) {
    return (await this.services.database.executeSql(query, values)).rows;
  }

  async audit() {
    await expectSoundLedger(this.services.database);
    await expectStorageToMatch(this.services.database, this.services.store);
  }
}

/** Runs the tests on both databases, and audits every ledger and file after each one. */
export function onBothDatabases(tests: (harness: Harness) => void): void {
  describe.each(['PGlite', 'PostgreSQL'])('on %s', (name) => {
    const harness = new Harness();
    beforeAll(() => harness.open(name === 'PostgreSQL'));
    afterAll(() => harness.close());
    afterEach(async () => {
      vi.restoreAllMocks();
      Object.assign(harness.services.switches, {
        delayMs: 0,
        failJobs: false,
        refusePayment: false,
      });
      await harness.audit();
      await tidyUp(harness.services);
      await harness.work();
    });
    tests(harness);
  });
}
