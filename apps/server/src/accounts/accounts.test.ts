import { expect, test, vi } from 'vitest';

import { tablesMentioning } from '../testing/audit';
import { Client, newCredential } from '../testing/client';
import { onBothDatabases } from '../testing/harness';
import { stockedShop } from '../testing/stocked-shop';
import { gate, times } from '../testing/waiting';
import { tidyUp, workOn } from '../worker';

onBothDatabases((h) => {
  const verify = (seller, receipt) =>
    seller.send('POST', '/credits/verify', { store: 'local', receipt });

  test('ten first sign-ins at once open one account and grant 10 once', async () => {
    const credential = newCredential();
    const phones = await Promise.all(
      times(10, () => Object.assign(new Client(h.url), { credential }).signIn()),
    );

    expect(new Set(phones.map(({ id }) => id)).size).toBe(1);
    expect(await phones[9].get('/credits')).toMatchObject({
      balance: 10,
      transactions: [{ reason: 'signupGrant' }],
    });
    expect(await tablesMentioning(h.services.database, [credential, phones[0].token])).toEqual([]);
  });

  test('a short credential is refused, and signing out ends only that session', async () => {
    const seller = await h.seller();
    expect(
      (await seller.send('POST', '/auth/session', { credential: 'short' })).body.message,
    ).toContain('32 characters');

    const tablet = await Object.assign(new Client(h.url), {
      credential: seller.credential,
    }).signIn();
    await seller.ok('DELETE', '/auth/session', '', { 'content-type': 'application/json' });
    expect((await seller.send('GET', '/projects')).status).toBe(401);
    expect((await tablet.get('/account')).user.id).toBe(seller.id);
  });

  test('a recovery code opens the account on another phone, however it is typed', async () => {
    const seller = await h.seller();
    const older = (await seller.ok('POST', '/account/recovery-code')).recoveryCode;
    const { recoveryCode } = await seller.ok('POST', '/account/recovery-code');
    const phone = await h.seller();
    const recover = (code) =>
      phone.send('POST', '/auth/recover', { credential: phone.credential, recoveryCode: code });

    expect((await recover(older)).body.code).toBe('wrong_recovery_code');
    const typed = ` ${recoveryCode.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o')}\r\n`;
    expect((await recover(typed)).body.user.id).toBe(seller.id);
    expect(await (await phone.signIn()).get('/account')).toMatchObject({
      user: { id: seller.id },
      hasRecoveryCode: true,
    });
  });

  test('a receipt grants once: sent again, from another account, or after deletion', async () => {
    const [buyer, other] = [await h.seller(), await h.seller()];
    const replies = await Promise.all(times(10, () => verify(buyer, 'credits_20:a')));
    expect(replies.map(({ body }) => body.balance)).toEqual(times(10, () => 30));
    expect((await verify(other, 'credits_20:a')).body.balance).toBe(10);

    await Promise.all([verify(buyer, 'credits_60:b'), verify(other, 'credits_60:b')]);
    expect((await buyer.balance()) + (await other.balance())).toBe(100);

    await buyer.ok('DELETE', '/account');
    expect((await verify(await buyer.signIn(), 'credits_20:a')).body.balance).toBe(10);
  });

  test('a purchase whose verification was cut off, before or after its commit, grants once', async () => {
    const seller = await h.seller();
    const { transaction } = h.services.database;
    const crash = () => Promise.reject(new Error('crash'));
    vi.spyOn(h.services.database, 'transaction')
      .mockImplementationOnce((work) => transaction((tx) => work(tx).then(crash)))
      .mockImplementationOnce((work) => transaction(work).then(crash));

    const statuses = [];
    for (let attempt = 0; attempt < 3; attempt++)
      statuses.push((await verify(seller, 'credits_20:c')).status);
    expect([statuses, await seller.balance()]).toEqual([[500, 500, 200], 30]);
  });

  test('a fake receipt is refused outside the stand-in', async () => {
    const seller = await new Client(await h.serverWith({})).signIn();
    expect([(await verify(seller, 'credits_200:d')).status, await seller.balance()]).toEqual([
      422, 10,
    ]);
  });

  test('deleting an account during a job, with the erasure interrupted, leaves nothing', async () => {
    const [gone, neighbour] = [await stockedShop(h), await stockedShop(h)];
    const { seller, project } = gone;
    const neighbourBefore = await neighbour.seller.get(`/projects/${neighbour.project.id}`);

    const rendering = gate();
    const { makePicture } = h.services.engine.studio;
    vi.spyOn(h.services.engine.studio, 'makePicture').mockImplementationOnce((...scene) =>
      rendering.pass().then(() => makePicture(...scene)),
    );
    const running = await seller.start(project);
    const working = workOn(h.services, await h.take('studio'));
    await rendering.reached;
    const queued = await seller.start(project, 'copy');
    const uncut = await seller.upload();

    const { remove } = h.services.store;
    const removing = vi
      .spyOn(h.services.store, 'remove')
      .mockImplementationOnce(remove)
      .mockRejectedValue(new Error('killed'));
    expect((await seller.send('DELETE', '/account')).status).toBe(204);
    expect((await seller.send('GET', '/projects')).status).toBe(401);
    expect((await seller.send('GET', gone.catalogue.pdfUrl)).status).toBe(404);
    expect((await seller.send('GET', gone.image.mediaUrl)).status).toBe(404);

    rendering.open();
    await working;
    removing.mockRestore();
    await tidyUp(h.services);

    const traces = [
      seller.id,
      running.id,
      queued.id,
      uncut.sourceAssetId,
      gone.receipt,
      ...gone.ids,
    ];
    expect(await tablesMentioning(h.services.database, traces)).toEqual([]);
    expect(await h.rows('select folder from litter union select id from leases')).toEqual([]);
    expect(await neighbour.seller.get(`/projects/${neighbour.project.id}`)).toEqual(
      neighbourBefore,
    );

    const oldId = seller.id;
    await seller.signIn();
    expect(seller.id).not.toBe(oldId);
    expect([(await seller.get('/projects')).projects, await seller.balance()]).toEqual([[], 10]);
  });

  test('behind a trusted proxy, each client has its own limit, which it cannot forge', async () => {
    const proxy = new Client(
      await h.serverWith({ TRUST_PROXY: '127.0.0.1', NEW_ACCOUNTS_PER_HOUR: '2' }),
    );
    const from = (chain, credential = newCredential()) =>
      proxy.send('POST', '/auth/session', { credential }, { 'x-forwarded-for': chain });
    const known = newCredential();

    expect([(await from('192.0.2.1', known)).status, (await from('192.0.2.1')).status]).toEqual([
      200, 200,
    ]);
    const refused = await from('198.51.100.9, 192.0.2.1');
    expect(refused).toMatchObject({
      status: 429,
      body: { message: expect.stringContaining('60 minutes') },
    });
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(3000);
    expect([(await from('192.0.2.1', known)).status, (await from('192.0.2.2')).status]).toEqual([
      200, 200,
    ]);
  });

  test('a forwarded address counts for nothing unless the proxy is trusted', async () => {
    const client = new Client(await h.serverWith({}));
    const guess = { credential: newCredential(), recoveryCode: 'A' };
    const statuses = [];
    for (let n = 0; n < 11; n++) {
      statuses.push(
        (await client.send('POST', '/auth/recover', guess, { 'x-forwarded-for': `192.0.2.${n}` }))
          .status,
      );
    }
    expect(statuses).toEqual([...times(10, () => 422), 429]);
  });
});
