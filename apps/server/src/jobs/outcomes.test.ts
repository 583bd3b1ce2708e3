import { expect, test, vi } from 'vitest';

import { RETRY_AFTER_MS } from '../products/products';
import { LEASE_MS } from '../queue/queue';
import { CLAIM_WINDOW_MS } from '../storage/folders';
import { form } from '../testing/client';
import { diskFull, failingWrites } from '../testing/faults';
import { onBothDatabases } from '../testing/harness';
import { gate, times } from '../testing/waiting';
import { startWork, tidyUp, workOn } from '../worker';
import { makeStudioImage } from './pictures';
import { startJob } from './run';
import {
  failJob,
  refundOverdueJobs,
  RUNNING_LIMIT_MS,
  succeedJob,
  WAITING_LIMIT_MS,
} from './settle';

onBothDatabases((h) => {
  /** A studio job that a worker has started and made, but not yet delivered. */
  async function aboutToDeliver() {
    const { seller, project } = await h.shop();
    const { id } = await seller.start(project);
    const lease = await h.take('studio');
    const job = await startJob(h.services, id);
    return { seller, project, lease, job, output: await makeStudioImage(h.services, job) };
  }

  test('success, failure and time-out, each delivered twice, give one outcome', async () => {
    const outcomes = new Set();
    for (let first = 0; first < 12; first++) {
      const { seller, lease, job, output } = await aboutToDeliver();
      h.advance(RUNNING_LIMIT_MS + 1);
      const rivals = [
        () => succeedJob(h.services, job, output),
        () => failJob(h.services, job, 'failed'),
        () => refundOverdueJobs(h.services),
      ];
      // Half of the rounds give one rival a head start; in the others all six race.
      if (first < 6) await rivals[first % 3]();
      await Promise.all(times(6, (turn) => rivals[(first + turn) % 3]()));
      await h.services.queue.finish(lease);

      const { state, errorCode, assets } = await seller.get(`/jobs/${job.id}`);
      outcomes.add(errorCode);
      expect([assets.length, await seller.balance()]).toEqual(
        state === 'succeeded' ? [1, 9] : [0, 10],
      );
      await h.audit();
    }
    expect(outcomes).toEqual(new Set([null, 'failed', 'timed_out']));
  });

  test('a failure after any write of a success leaves no picture and no file', async () => {
    const { seller, lease, job, output } = await aboutToDeliver();
    const failing = await failingWrites(h.services.database);
    let writes = 0;
    let error;
    do {
      failing.after(++writes);
      error = await succeedJob(h.services, job, output).catch((thrown) => thrown);
      await h.audit();
    } while (error);
    await failing.remove();
    await h.services.queue.finish(lease);

    expect(writes).toBeGreaterThan(4);
    expect((await seller.get(`/jobs/${job.id}`)).assets).toHaveLength(1);
  });

  test('files stay when a commit succeeds but its answer is lost', async () => {
    const { seller, lease, job, output } = await aboutToDeliver();
    const { transaction } = h.services.database;
    vi.spyOn(h.services.database, 'transaction').mockImplementationOnce(async (work) => {
      await transaction(work);
      throw new Error('Connection terminated unexpectedly');
    });
    await expect(succeedJob(h.services, job, output)).rejects.toThrow('terminated');
    await failJob(h.services, job, 'failed');
    await h.services.queue.finish(lease);

    const { assets } = await seller.get(`/jobs/${job.id}`);
    expect((await seller.send('GET', assets[0].mediaUrl)).status).toBe(200);
    expect(await seller.balance()).toBe(9);
  });

  test('files of a worker that stalls before its commit are swept, and cannot be claimed', async () => {
    const { seller, project } = await h.shop();
    const { id } = await seller.start(project);
    const stall = gate();
    const { write } = h.services.store;
    vi.spyOn(h.services.store, 'write').mockImplementationOnce((...file) =>
      stall.pass().then(() => write(...file)),
    );
    const working = workOn(h.services, await h.take('studio'));
    await stall.reached;
    h.advance(CLAIM_WINDOW_MS + 1);
    await tidyUp(h.services);
    await h.audit();

    stall.open();
    await working;
    expect((await seller.get(`/jobs/${id}`)).state).toBe('refunded');
  });

  test('a job is refunded after 10 minutes of running, or 30 of waiting, and not before', async () => {
    const { seller, project, job } = await aboutToDeliver();
    const waiting = await seller.start(project, 'copy');
    const after = async (ms) => {
      h.advance(ms);
      await refundOverdueJobs(h.services);
      return Promise.all(
        [job, waiting].map(async ({ id }) => (await seller.get(`/jobs/${id}`)).errorCode),
      );
    };
    expect(await after(RUNNING_LIMIT_MS)).toEqual([null, null]);
    expect(await after(1)).toEqual(['timed_out', null]);
    expect(await after(WAITING_LIMIT_MS - RUNNING_LIMIT_MS)).toEqual([
      'timed_out',
      'never_started',
    ]);
    expect(await h.rows('select id from pgboss.job union select id from leases')).toEqual([]);
  });

  test.each([
    [1, { state: 'succeeded' }],
    [2, { state: 'refunded', errorCode: 'interrupted' }],
  ])('a job whose worker dies %i times ends as %j', async (deaths, outcome) => {
    const { seller, project } = await h.shop();
    const { id } = await seller.start(project);
    for (let death = 0; death < deaths; death++) {
      await h.take('studio');
      await startJob(h.services, id);
      h.advance(LEASE_MS);
      await Promise.all([tidyUp(h.services), tidyUp(h.services)]);
    }
    await h.work();
    expect(await seller.get(`/jobs/${id}`)).toMatchObject(outcome);
  });

  test('a worker that renews its lease keeps its job', async () => {
    const { lease, job } = await aboutToDeliver();
    h.advance(LEASE_MS - 1);
    await h.services.queue.renew(lease);
    h.advance(LEASE_MS - 1);
    await tidyUp(h.services);
    expect(await h.services.queue.take('studio')).toBeUndefined();
    await failJob(h.services, job, 'failed');
  });

  test('a full disk fails a job or an upload cleanly, and the next one works', async () => {
    const { seller, project } = await h.shop();
    const { write } = h.services.store;
    const failSecondFile = () =>
      vi
        .spyOn(h.services.store, 'write')
        .mockImplementationOnce(write)
        .mockRejectedValueOnce(diskFull());

    failSecondFile();
    expect(await h.finished(seller, project)).toMatchObject({
      state: 'refunded',
      errorCode: 'failed',
    });
    failSecondFile();
    expect((await seller.send('POST', '/assets', form({ name: 'Mug' }, 'photo'))).status).toBe(500);
    await h.audit();

    expect((await h.finished(seller, project)).state).toBe('succeeded');
    expect((await seller.get('/projects')).projects).toHaveLength(1);
  });

  test('a cut-out that keeps failing refunds its jobs, and is tried again later', async () => {
    h.skipWaits();
    const seller = await h.seller();
    const finding = vi
      .spyOn(h.services.engine.cutter, 'cutOutPhoto')
      .mockRejectedValue(new Error('crash'));
    const project = await seller.upload();
    expect(await h.finished(seller, project)).toMatchObject({
      state: 'refunded',
      errorCode: 'product_failed',
    });
    expect(finding).toHaveBeenCalledTimes(3);

    finding.mockRestore();
    h.advance(RETRY_AFTER_MS + 1);
    expect((await h.finished(seller, project)).state).toBe('succeeded');
  });

  test("one seller's long queue does not hold up another's image", async () => {
    const [busy, other] = [await h.shop(), await h.shop()];
    for (let count = 0; count < 10; count++) await busy.seller.start(busy.project);
    const { id } = await other.seller.start(other.project);

    const leases = [await h.take('studio'), await h.take('studio')];
    expect(leases.map(({ subjectId }) => subjectId)).toContain(id);
    for (const lease of leases) await workOn(h.services, lease);
  });

  test('a held poll answers when the job changes', async () => {
    const { seller, lease, job, output } = await aboutToDeliver();
    const reads = [];
    const { until } = h.services.signals;
    // With no time limit, only the announcement can end the wait.
    vi.spyOn(h.services.signals, 'until').mockImplementation((topic, _ms, read, isDone) =>
      until(topic, 2 ** 30, read, (value) => (reads.push(value.state), isDone(value))),
    );
    const poll = seller.get(`/jobs/${job.id}?seen=running`);
    await vi.waitFor(() => expect(reads).toContain('running'), 10_000);
    await succeedJob(h.services, job, output);
    await h.services.queue.finish(lease);

    expect((await poll).assets).toHaveLength(1);
  });

  test('a film never holds up a studio image, and a stopping worker hands it back', async () => {
    const { seller, project } = await h.shop();
    const filming = gate();
    vi.spyOn(h.services.engine, 'close').mockImplementation(filming.open);
    vi.spyOn(h.services.engine.long, 'makeProVideo').mockImplementationOnce(async () => {
      await filming.pass();
      throw new Error('The task process was stopped');
    });
    const worker = await startWork(h.services);
    const film = await seller.start(project, 'proVideo');
    await filming.reached;
    expect((await seller.run(project)).state).toBe('succeeded');

    await worker.stop(10);
    expect((await seller.get(`/jobs/${film.id}`)).state).toBe('running');
    await h.work();
    expect((await seller.get(`/jobs/${film.id}`)).state).toBe('succeeded');
  });
});
