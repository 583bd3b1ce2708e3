import { randomUUID } from 'node:crypto';

import { expect, test, vi } from 'vitest';

import { form } from '../testing/client';
import { failingWrites } from '../testing/faults';
import { onBothDatabases } from '../testing/harness';
import { times } from '../testing/waiting';

const withFilm = { category: 'bag', poses: 3, film: true };

onBothDatabases((h) => {
  const jobCount = async (seller) => (await seller.get('/jobs')).jobs.length;

  test('a studio image costs 1 and appears in its project', async () => {
    const { seller, project } = await h.shop();
    const job = await h.finished(seller, project, 'studio', {
      backdrop: 'marble',
      aspectRatio: '4:5',
    });

    expect(job).toMatchObject({
      state: 'succeeded',
      cost: 1,
      assets: [{ kind: 'image', aspectRatio: '4:5' }],
    });
    expect(await seller.balance()).toBe(9);
    expect(await seller.get(`/projects/${project.id}`)).toMatchObject({
      coverAssetId: job.assets[0].id,
      assets: [{ id: job.assets[0].id }, { kind: 'source' }],
      jobs: [{ id: job.id }],
    });
    expect((await seller.get('/account')).lastLook).toEqual({
      backdrop: 'marble',
      aspectRatio: '4:5',
    });
  });

  test('one job sent 20 times with one key is one job and one charge', async () => {
    const { seller, project } = await h.shop();
    const send = (params = {}) =>
      seller.order(project, 'studio', params, undefined, { 'idempotency-key': 'once' });

    const replies = await Promise.all(times(15, () => send()));
    await h.work();
    for (let again = 0; again < 5; again++) replies.push(await send());

    expect(new Set(replies.map(({ status, body }) => `${status} ${body.id}`))).toEqual(
      new Set([`200 ${replies[0].body.id}`]),
    );
    expect(await send({ backdrop: 'marble' })).toMatchObject({
      status: 409,
      body: { code: 'key_reused' },
    });
    expect([await jobCount(seller), await seller.balance()]).toEqual([1, 9]);
  });

  test("one seller's key means nothing to another", async () => {
    const ids = [];
    for (const { seller, project } of [await h.shop(), await h.shop()]) {
      ids.push(
        (await seller.start(project, 'studio', {}, undefined, { 'idempotency-key': 'same' })).id,
      );
    }
    expect(ids[0]).not.toBe(ids[1]);
  });

  test('a balance of 10 accepts 10 of 25 jobs sent at once', async () => {
    const { seller, project } = await h.shop();
    const replies = await Promise.all(times(25, () => seller.order(project)));

    expect(replies.map(({ status }) => status).sort()).toEqual([
      ...times(10, () => 200),
      ...times(15, () => 402),
    ]);
    const { balance, transactions } = await seller.get('/credits');
    expect([balance, transactions.length, await jobCount(seller)]).toEqual([0, 11, 10]);
    expect(await h.rows('select id from pgboss.job')).toHaveLength(10);
  });

  test('a failure after any write of the charge leaves none of it', async () => {
    const { seller, project } = await h.shop(10);
    const failing = await failingWrites(h.services.database);
    let writes = 1;
    for (; ; writes++) {
      failing.after(writes);
      const { status } = await seller.order(project, 'campaign', withFilm);
      if (status === 200) break;
      expect([status, await jobCount(seller), await h.rows('select id from pgboss.job')]).toEqual([
        500,
        0,
        [],
      ]);
      expect(await h.rows('select credit_balance from users where id = $1', seller.id)).toEqual([
        { credit_balance: 20 },
      ]);
      await h.audit();
    }
    await failing.remove();

    // A job, an entry and a debit for the campaign and for its film, and the campaign's ticket.
    expect(writes - 1).toBe(7);
    expect([await jobCount(seller), await seller.balance()]).toEqual([2, 6]);
  });

  test('a campaign shares one seed and scene, and its film is made from the first pose', async () => {
    const { seller, project } = await h.shop(10);
    const job = await h.finished(seller, project, 'campaign', withFilm);
    const poses = await Promise.all(
      job.assets.map(async ({ mediaUrl }) => JSON.parse(await seller.get(mediaUrl))),
    );

    expect(job).toMatchObject({
      cost: 6,
      params: { seed: expect.any(Number), scene: expect.any(String) },
    });
    expect(poses.map(({ pose, scene }) => [pose, scene.params])).toEqual(
      times(3, (pose) => [pose, job.params]),
    );
    expect(await seller.get(`/jobs/${job.filmJobId}`)).toMatchObject({
      tool: 'campaignFilm',
      state: 'succeeded',
      inputAssetIds: [job.assets[0].id],
      assets: [{ kind: 'video', durationSec: 5 }],
    });
    expect(await seller.balance()).toBe(6);
  });

  test('a failed film refunds 8 and keeps the poses; a failed campaign refunds both', async () => {
    const { seller, project } = await h.shop(30);
    vi.spyOn(h.services.engine.long, 'makeProVideo').mockRejectedValue(new Error('ffmpeg died'));
    expect((await h.finished(seller, project, 'campaign', withFilm)).assets).toHaveLength(3);
    expect(await seller.balance()).toBe(34);

    const { makePicture } = h.services.engine.long;
    vi.spyOn(h.services.engine.long, 'makePicture')
      .mockImplementationOnce(makePicture)
      .mockRejectedValue(new Error('second pose'));
    const job = await h.finished(seller, project, 'campaign', withFilm);
    expect(job).toMatchObject({ state: 'refunded', assets: [] });
    expect(await seller.get(`/jobs/${job.filmJobId}`)).toMatchObject({
      errorCode: 'campaign_failed',
    });
    expect(await seller.balance()).toBe(34);
  });

  test('a campaign and its film are refused together when only one is affordable', async () => {
    const { seller, project } = await h.shop();
    expect(await seller.order(project, 'campaign', withFilm)).toMatchObject({
      status: 402,
      body: { code: 'insufficient_credits', message: 'This costs 14 credits, and you have 10.' },
    });
    expect(await jobCount(seller)).toBe(0);
  });

  test('what cannot be made is refused with its reason, before any charge', async () => {
    const { seller, project } = await h.shop(8);
    const source = project.sourceAssetId;
    const [film] = (await h.finished(seller, project, 'proVideo')).assets;
    const [blank, other] = [await seller.upload('blank'), await seller.upload()];
    await h.work();
    const cases = [
      [[project, 'grid', {}, [source, source, source]], 'Choose exactly 4 images.'],
      [[project, 'grid', {}, [source, source, source, film.id]], 'not a film'],
      [[project, 'studio', {}, [source, source]], 'Choose one image.'],
      [[project, 'studio', {}, [other.sourceAssetId]], 'from this project'],
      [[project, 'studio', { backdrop: 'moon' }], 'backdrop'],
      [[project, 'studio', { aspectRatio: '3:2' }], 'params.aspectRatio'],
      [[project, 'studio', { referenceAssetId: randomUUID() }], 'reference image'],
      [[project, 'campaign', { category: 'bag', poses: 7 }], '2 to 6 poses'],
      [[project, 'copy', { language: 'tlh' }], 'Choose one of'],
      [[project, 'campaignFilm'], 'The tool must be'],
      [[blank], 'No product found in this photo.'],
    ];
    for (const [order, reason] of cases) {
      const { status, body } = await seller.order(...order);
      expect([400, 404, 422]).toContain(status);
      expect(body.message).toContain(reason);
    }
    vi.spyOn(h.services.engine, 'canMakeFilms').mockResolvedValue(false);
    expect((await seller.order(project, 'proVideo')).body.message).toContain('ffmpeg');
    expect((await seller.get('/credits')).transactions).toHaveLength(3);
  });

  test('a job sent during the cut-out is not charged if the photo has no product', async () => {
    const seller = await h.seller();
    const project = await seller.upload('blank');
    const waiting = vi.spyOn(h.services.signals, 'until');
    const reply = seller.order(project);
    await vi.waitFor(() => expect(waiting).toHaveBeenCalled(), 10_000);
    await h.work();

    expect(await reply).toMatchObject({ status: 422, body: { code: 'no_product' } });
    expect((await seller.get('/credits')).transactions).toHaveLength(1);
  });

  test('a job behind a slow cut-out waits for it, and is refunded if there is no product', async () => {
    h.skipWaits();
    const seller = await h.seller();
    const good = await seller.start(await seller.upload(), 'copy');
    const blank = await seller.start(await seller.upload('blank'));
    await h.work(['studio', 'copy']);
    expect((await seller.get(`/jobs/${good.id}`)).state).toBe('queued');

    await h.work();
    expect((await seller.get(`/jobs/${good.id}`)).copyResults).toHaveLength(8);
    expect(await seller.get(`/jobs/${blank.id}`)).toMatchObject({
      state: 'refunded',
      errorCode: 'no_product',
    });
    expect(await seller.balance()).toBe(9);
  });

  test('a job keeps the brand and the reference that it was ordered with', async () => {
    const { seller, project } = await h.shop();
    const moodOf = async ({ id }) =>
      JSON.parse(await seller.get((await seller.get(`/jobs/${id}`)).assets[0].mediaUrl)).scene.mood;
    await seller.ok('PUT', '/brand', { colours: ['1E9BFF'], visualNotes: 'warm' });
    const { asset } = await seller.ok(
      'POST',
      '/assets',
      form({ projectId: project.id, kind: 'reference' }, 'mood'),
    );
    const branded = await seller.start(project);
    const referenced = await seller.start(project, 'studio', { referenceAssetId: asset.id });
    await seller.ok('PUT', '/brand', {});
    await seller.ok('DELETE', `/assets/${asset.id}`);
    await h.work();

    expect(await moodOf(branded)).toMatchObject({ tint: '#1e9bff', warmth: 0.5 });
    expect(await moodOf(referenced)).toMatchObject({ tint: '#aa5500' });
  });

  test("the stand-in's switches fail a job, refuse payment and delay a reply", async () => {
    const { seller, project } = await h.shop();
    await seller.ok('PATCH', '/stand-in', { failJobs: true });
    expect((await h.finished(seller, project)).state).toBe('refunded');
    const { balance, transactions } = await seller.get('/credits');
    expect([balance, ...transactions.map(({ reason }) => reason)]).toEqual([
      10,
      'refund',
      'spend',
      'signupGrant',
    ]);

    await seller.ok('PATCH', '/stand-in', { refusePayment: true, delayMs: 200 });
    const before = performance.now();
    expect((await seller.order(project)).status).toBe(402);
    expect(performance.now() - before).toBeGreaterThan(190);

    seller.url = await h.serverWith({});
    expect((await seller.send('PATCH', '/stand-in', { failJobs: true })).status).toBe(404);
  });
});
