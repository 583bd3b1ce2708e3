import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';

import { openDatabase } from './db/open';
import { createLog } from './log';
import { readSettings } from './settings';
import { diskStore } from './storage/disk';
import { CLAIM_WINDOW_MS, sweepLitter } from './storage/folders';
import { expectSoundLedger, expectStorageToMatch } from './testing/audit';
import { Client } from './testing/client';
import { temporaryFolder } from './testing/folders';
import { startPostgres } from './testing/postgres';
import { familyOf, launch } from './testing/processes';
import { eventually, freePort, times } from './testing/waiting';

const KILLS = 20;
const WORK_MS = 150;
const inTemp = temporaryFolder();
const delays = fc.sample(fc.nat(3 * WORK_MS), { seed: 9, numRuns: KILLS, unbiased: true });

async function environment(folder: string, more = {}) {
  const PORT = String(await freePort());
  return {
    env: { PORT, PRODUCT_PHOTO_DATA: inTemp(folder), WORK_MS: String(WORK_MS), ...more },
    url: `http://127.0.0.1:${PORT}`,
  };
}

/** Starts work of every kind; the kill may come before any of it is answered. */
async function busySeller(url: string) {
  const seller = await new Client(url).signIn();
  const project = await seller.upload();
  await seller.product(project.sourceAssetId);
  const jobs = [
    await seller.start(project, 'campaign', { category: 'bag', poses: 2 }),
    await seller.start(project, 'copy'),
  ];
  const retried = times(
    4,
    (n) => () => seller.start(project, 'studio', {}, undefined, { 'idempotency-key': `key-${n}` }),
  );
  const underWay = Promise.allSettled([
    seller.upload(),
    ...retried.map((send, n) => sleep(n * WORK_MS).then(send)),
  ]);
  return { seller, jobs, retried, underWay };
}

/** The app sends again whatever got no answer. Gives how many of the jobs succeeded. */
async function expectSettled({ seller, jobs, retried }) {
  for (const send of retried) jobs.push(await send());
  const states = await eventually(async () => {
    const listed = (await seller.get('/jobs')).jobs;
    expect(listed.filter(({ finishedAt }) => !finishedAt)).toEqual([]);
    return listed;
  }, 60);
  expect(states.map(({ id }) => id).sort()).toEqual(jobs.map(({ id }) => id).sort());
  const succeeded = states.filter(({ state }) => state === 'succeeded');
  expect(await seller.balance()).toBe(succeeded.reduce((left, { cost }) => left - cost, 10));
  for (const { sourceAssetId } of (await seller.get('/projects')).projects) {
    expect((await seller.product(sourceAssetId)).state).toBe('ready');
  }
  return succeeded.length;
}

async function audit(env) {
  const log = createLog('error');
  const database = await openDatabase(readSettings(env), log);
  const store = await diskStore(`${env.PRODUCT_PHOTO_DATA}/media`);
  while (
    await sweepLitter({ database, store, log, now: () => new Date(Date.now() + CLAIM_WINDOW_MS) })
  );
  await expectSoundLedger(database);
  await expectStorageToMatch(database, store);
  await database.close();
}

test(`the embedded server loses nothing to ${KILLS} kills mid-job`, async () => {
  const { env, url } = await environment('embedded');
  let server = await launch('quick', 'serve', env);
  onTestFinished(() => server.stop('SIGKILL'));
  for (const delay of delays) {
    const round = await busySeller(url);
    await sleep(delay);
    await server.stop('SIGKILL');
    await round.underWay;
    server = await launch('quick', 'serve', env);
    expect(await expectSettled(round)).toBe(6);
  }
  expect((await server.stop()).exitCode).toBe(0);
  await audit(env);
});

test(`on PostgreSQL, ${KILLS} kills of a worker or a server, and one of the database, lose nothing`, async () => {
  const postgres = await startPostgres();
  onTestFinished(() => postgres.stop());
  const { env, url } = await environment('shared', { DATABASE_URL: await postgres.newDatabase() });
  const [serve, worker] = await Promise.all([
    launch('quick', 'serve', env),
    launch('quick', 'worker', env),
  ]);
  const running = { serve, worker };
  onTestFinished(() => Promise.all(Object.values(running).map((one) => one.stop('SIGKILL'))));

  const rounds = [];
  for (const [turn, delay] of delays.entries()) {
    const victim = turn % 2 ? 'serve' : 'worker';
    const round = await busySeller(url);
    await sleep(delay);
    await running[victim].stop('SIGKILL');
    await round.underWay;
    running[victim] = await launch('quick', victim, env);
    rounds.push(round);
  }
  rounds.push(await busySeller(url));
  await postgres.crashAndRestart();
  await rounds.at(-1).underWay;

  // A job that two kills in a row cut short is refunded, which only a few can be.
  const succeeded = await Promise.all(rounds.map(expectSettled));
  expect(succeeded.reduce((sum, count) => sum + count)).toBeGreaterThan(5 * KILLS);
  for (const one of Object.values(running)) expect((await one.stop()).exitCode).toBe(0);
  await audit(env);
});

test('told to stop, a server answers its held polls and finishes its running job', async () => {
  const { env, url } = await environment('graceful', { WORK_MS: '1500' });
  let server = await launch('quick', 'serve', env);
  onTestFinished(() => server.stop('SIGKILL'));
  const seller = await new Client(url).signIn();
  const { id } = await seller.start(await seller.upload());
  await seller.get(`/jobs/${id}?seen=queued`);
  const poll = seller.send('GET', `/jobs/${id}?seen=running`);
  await sleep(200);

  expect(await server.stop()).toMatchObject({ exitCode: 0, stderr: '' });
  expect((await poll).status).toBe(200);
  server = await launch('quick', 'serve', env);
  expect((await seller.get(`/jobs/${id}`)).state).toBe('succeeded');
});

test('killed models are replaced, and a killed server leaves no process behind', async () => {
  const { env, url } = await environment('real');
  const server = await launch('real', 'serve', env);
  onTestFinished(() => server.stop('SIGKILL'));
  const seller = await new Client(url).signIn();
  const project = await seller.upload(
    readFileSync(new URL('../../../packages/imaging/src/testing/bottle.jpg', import.meta.url)),
  );
  await sleep(300);
  const engines = (await familyOf(server.pid)).filter(({ command }) =>
    command.includes('child-entry'),
  );
  expect(engines).toHaveLength(5);
  for (const { pid } of engines) process.kill(pid, 'SIGKILL');
  expect((await seller.run(project)).state).toBe('succeeded');

  const family = await familyOf(server.pid);
  await server.stop('SIGKILL');
  await eventually(async () =>
    expect(
      (await Promise.all(family.map(({ pid }) => familyOf(pid))))
        .flat()
        .filter(({ megabytes }) => megabytes > 0),
    ).toEqual([]),
  );
});
