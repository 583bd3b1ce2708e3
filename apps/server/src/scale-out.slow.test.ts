import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';

import { execa } from 'execa';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { openPostgres } from './db/postgres';
import { createLog } from './log';
import { readSettings } from './settings';
import { readFile } from './storage/folders';
import { s3Store } from './storage/s3';
import { expectSoundLedger, expectStorageToMatch } from './testing/audit';
import { Client, newCredential } from './testing/client';
import { temporaryFolder } from './testing/folders';
import { postgresProgram, startPostgres } from './testing/postgres';
import { launch } from './testing/processes';
import { startSeaweed } from './testing/seaweed';
import { expectWorkingStore } from './testing/store-contract';
import { eventually, freePort, times } from './testing/waiting';

const inTemp = temporaryFolder();
let postgres, seaweed;

beforeAll(async () => {
  postgres = await startPostgres();
  seaweed = await startSeaweed(inTemp('seaweed'));
});
afterAll(() => Promise.all([postgres?.stop(), seaweed?.stop()]));

const storeOf = (env) => s3Store(readSettings(env).s3);
const newCluster = async (bucket) => ({
  DATABASE_URL: await postgres.newDatabase(),
  ...(await seaweed.newBucket(bucket)),
});

async function start(command, env) {
  const PORT = String(await freePort());
  const running = await launch('quick', command, { PORT, WORK_MS: '30', ...env });
  onTestFinished(() => running.stop('SIGKILL'));
  return `http://127.0.0.1:${PORT}`;
}

async function audit(env) {
  const database = await openPostgres(env.DATABASE_URL, createLog('error'));
  const store = await storeOf(env);
  await expectSoundLedger(database);
  await eventually(() => expectStorageToMatch(database, store), 20).finally(() => database.close());
}

test('a bucket keeps, serves and removes files, past one page of its listing', async () => {
  const store = await storeOf(await seaweed.newBucket('plain'));
  await expectWorkingStore(store);

  for (let batch = 0; batch < 21; batch++) {
    await Promise.all(times(50, (n) => store.write('many', `${batch}-${n}`, Buffer.from('x'))));
  }
  expect(await store.list()).toHaveLength(1050);
  await store.remove('many');
  expect(await store.list()).toEqual([]);
});

test('a wrong bucket, key or database is named at start-up', async () => {
  const env = await newCluster('named');
  await expect(start('serve', { ...env, S3_BUCKET: 'missing' })).rejects.toThrow(
    'Cannot use S3_BUCKET missing: there is no such bucket',
  );
  await expect(start('serve', { ...env, S3_SECRET_ACCESS_KEY: 'wrong' })).rejects.toThrow(
    'refuses S3_ACCESS_KEY_ID',
  );
  await expect(start('serve', { ...env, DATABASE_URL: `${env.DATABASE_URL}x` })).rejects.toThrow(
    'Cannot use DATABASE_URL',
  );
  await start('serve', env);
  await expect(start('worker', { DATABASE_URL: env.DATABASE_URL })).rejects.toThrow(
    'S3_BUCKET must be as on the server',
  );
});

test('two servers and two workers, started at once on an empty database, act as one', async () => {
  const env = await newCluster('cluster');
  const urls = await Promise.all(
    ['serve', 'serve', 'worker', 'worker'].map((command) => start(command, env)),
  );
  const credential = newCredential();
  const phones = await Promise.all(
    times(10, (n) => Object.assign(new Client(urls[n % 2]), { credential }).signIn()),
  );
  const project = await phones[0].upload();

  const replies = await Promise.all(times(25, (n) => phones[n % 2].order(project)));
  const accepted = replies.filter(({ status }) => status === 200);
  expect([accepted.length, replies.filter(({ status }) => status === 402).length]).toEqual([
    10, 15,
  ]);
  const jobs = await Promise.all(accepted.map(({ body }) => phones[1].outcome(body.id)));
  expect(jobs.map(({ assets }) => assets.length)).toEqual(times(10, () => 1));

  const [{ mediaUrl }] = jobs[0].assets;
  const part = await phones[0].send('GET', mediaUrl, undefined, { range: 'bytes=2-5' });
  expect([part.status, String(part.bytes)]).toEqual([206, 'tool']);
  await audit(env);

  await phones[0].ok('DELETE', '/account');
  expect((await phones[1].send('GET', '/projects')).status).toBe(401);
  await eventually(async () => expect(await (await storeOf(env)).list()).toEqual([]));
});

test('behind a reverse proxy, links are public and each client has its own limit', async () => {
  const port = await freePort();
  const PUBLIC_URL = `http://127.0.0.1:${port}`;
  const server = await start('serve', {
    ...(await newCluster('proxied')),
    PUBLIC_URL,
    TRUST_PROXY: '127.0.0.1',
    NEW_ACCOUNTS_PER_HOUR: '1',
  });
  let client = '192.0.2.1';
  const proxy = createServer((request, response) => {
    const headers = { ...request.headers, host: 'upstream', 'x-forwarded-for': client };
    const upstream = forward(server + request.url, { method: request.method, headers }, (reply) =>
      reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
    );
    request.pipe(upstream);
  });
  await once(proxy.listen(port, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close().closeAllConnections());

  const seller = await new Client(PUBLIC_URL).signIn();
  await expect(new Client(PUBLIC_URL).signIn()).rejects.toThrow('429');
  client = '192.0.2.2';
  const buyer = await new Client(PUBLIC_URL).signIn();

  const { sourceAssetId } = await seller.upload();
  const { pdfUrl } = await seller.ok('POST', '/catalogues', {
    title: 'Spring',
    assetIds: [sourceAssetId],
  });
  expect(pdfUrl.startsWith(`${PUBLIC_URL}/shared/`)).toBe(true);
  expect(String(await buyer.get(pdfUrl))).toBe('%PDF Spring');
  expect(String(await seller.get((await seller.get(`/assets/${sourceAssetId}`)).mediaUrl))).toBe(
    'photo',
  );
});

test('a dump taken during a job, and a copy of the bucket, restore everything', async () => {
  const [live, restored] = [await newCluster('live'), await newCluster('restored')];
  const seller = await new Client(await start('serve', { ...live, WORK_MS: '2000' })).signIn();
  const project = await seller.upload();
  const [picture] = (await seller.run(project)).assets;
  const before = await seller.get(picture.mediaUrl);
  const unfinished = await seller.start(project, 'campaign', { category: 'bag', poses: 4 });

  await execa`${postgresProgram('pg_dump')} --format=custom --file=${inTemp('dump')} ${live.DATABASE_URL}`;
  const [from, to] = [await storeOf(live), await storeOf(restored)];
  for (const file of await from.list())
    await to.write(...file.split('/'), await readFile({ store: from }, ...file.split('/')));
  await execa`${postgresProgram('pg_restore')} --exit-on-error --no-owner --dbname=${restored.DATABASE_URL} ${inTemp('dump')}`;

  seller.url = await start('serve', restored);
  expect(await seller.get(picture.mediaUrl)).toEqual(before);
  expect((await seller.outcome(unfinished.id)).assets).toHaveLength(4);
  expect(await seller.balance()).toBe(1);
  await audit(restored);
});
