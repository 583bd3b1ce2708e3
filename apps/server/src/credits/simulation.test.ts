import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { creditPacks, jobRequestSchema, Refusal, SIGNUP_GRANT } from '#contract';

import { deleteAccount, signIn } from '../accounts/accounts';
import { deleteAsset } from '../assets/delete-asset';
import { addPhoto } from '../assets/uploads';
import { createJob } from '../jobs/create';
import { startJob } from '../jobs/run';
import { WAITING_LIMIT_MS } from '../jobs/settle';
import { deleteProject } from '../projects/delete-project';
import { lanes } from '../queue/lanes';
import { newCredential } from '../testing/client';
import { diskFull } from '../testing/faults';
import { onBothDatabases } from '../testing/harness';
import { tidyUp, workOn } from '../worker';
import { redeemPurchase } from './ledger';

const STEPS = 2000;
const AT_ONCE = 4;
const SELLERS = 5;
const weights = {
  buy: 6,
  upload: 8,
  order: 30,
  work: 32,
  die: 3,
  wake: 2,
  fault: 4,
  wait: 4,
  dropAsset: 4,
  dropProject: 2,
  leave: 0.5,
};
const orders = [
  { tool: 'studio' },
  { tool: 'copy' },
  { tool: 'proVideo' },
  { tool: 'campaign', params: { category: 'bag', poses: 2, film: true } },
];

const step = fc.record({
  action: fc.oneof(
    ...Object.entries(weights).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight: weight * 2,
    })),
  ),
  who: fc.nat(SELLERS - 1),
  dice: fc.nat(9999),
});

onBothDatabases((h) => {
  test(`${STEPS} buys, jobs, faults and deletions lose no credit and no file`, async () => {
    const { services } = h;
    h.skipWaits();
    const open = async () => (await signIn(services, newCredential(), async () => {})).user.id;
    const sellers = await Promise.all(Array.from({ length: SELLERS }, open));
    const pick = (list, dice) => list[dice % list.length];
    const anAsset = async (userId, dice) =>
      pick(
        await h.rows(
          'select id, project_id from assets where user_id = $1 order by position',
          userId,
        ),
        dice,
      );
    const stalled = [];

    // The model: what each seller has bought, and what they were handed. It never reads the ledger.
    const bought = new Map<string, { userId: string; credits: number }>();
    await services.database.executeSql(`
      create table delivered (user_id uuid, cost int);
      create function note_delivery() returns trigger language plpgsql as
        $$ begin insert into delivered values (new.user_id, new.cost); return null; end $$;
      create trigger note_delivery after update on jobs for each row
        when (new.state = 'succeeded') execute function note_delivery();`);

    const actions = {
      async buy(userId, dice) {
        // Few enough receipts that many come round again; each always goes to its first buyer here.
        const transactionId = `receipt-${dice % 150}`;
        const purchase = bought.get(transactionId) ?? {
          userId,
          credits: pick(creditPacks, dice).credits,
        };
        bought.set(transactionId, purchase);
        await redeemPurchase(services, purchase.userId, {
          transactionId,
          credits: purchase.credits,
        });
      },
      upload: (userId, dice) =>
        addPhoto(
          services,
          { userId, into: { name: 'Mug' } },
          Buffer.from(dice % 7 ? 'photo' : 'blank'),
        ),
      async order(userId, dice) {
        const asset = await anAsset(userId, dice);
        if (!asset) return;
        const request = {
          ...pick(orders, dice >> 3),
          projectId: asset.project_id,
          inputAssetIds: [asset.id],
        };
        await createJob(services, userId, jobRequestSchema.parse(request), `key-${dice % 500}`);
      },
      async work(_, dice) {
        for (let turn = 0; turn < lanes.length; turn++) {
          const lease = await services.queue.take(pick(lanes, dice + turn));
          if (lease) return workOn(services, lease);
        }
      },
      async die(_, dice) {
        const lease = await services.queue.take(pick(lanes, dice));
        if (!lease) return;
        stalled.push(lease);
        await startJob(services, lease.subjectId);
      },
      wake: async () => stalled.length > 0 && workOn(services, stalled.shift()),
      async fault(_, dice) {
        const { store, engine } = services;
        const [part, call] = pick(
          [
            [store, 'write'],
            [store, 'open'],
            [store, 'remove'],
            [engine.long, 'makePicture'],
            [engine.cutter, 'cutOutPhoto'],
            [engine.reader, 'recognise'],
          ],
          dice,
        );
        vi.spyOn(part, call).mockRejectedValueOnce(diskFull());
      },
      async wait(_, dice) {
        h.advance(pick([1, 5, 30, 30, 30, 130, 700], dice) * 1000);
        await tidyUp(services);
      },
      dropAsset: async (userId, dice) =>
        deleteAsset(services, userId, (await anAsset(userId, dice))?.id ?? userId),
      dropProject: async (userId, dice) =>
        deleteProject(services, userId, (await anAsset(userId, dice))?.project_id ?? userId),
      async leave(userId) {
        sellers[sellers.indexOf(userId)] = await open();
        await deleteAccount(services, userId);
      },
    };

    // Anything else, a deadlock above all, fails the test.
    const isExpected = (error) =>
      error instanceof Refusal || /no space left|No file|waited too long/.test(error.message);
    const steps = fc.sample(step, { seed: 20_270_106, numRuns: STEPS, unbiased: true });
    for (let start = 0; start < STEPS; start += AT_ONCE) {
      const batch = steps
        .slice(start, start + AT_ONCE)
        .map(({ action, who, dice }) => actions[action](sellers[who], dice));
      const results = await Promise.allSettled(batch);
      expect(results.filter(({ reason }) => reason && !isExpected(reason))).toEqual([]);
    }
    expect(h.logLines.join('')).not.toContain('deadlock');

    vi.restoreAllMocks();
    h.advance(WAITING_LIMIT_MS / 30);
    await tidyUp(services);
    await h.work();
    h.advance(WAITING_LIMIT_MS / 10);
    await tidyUp(services);

    expect(await h.rows('select id from jobs where finished_at is null')).toEqual([]);
    expect((await h.rows('select 1 from delivered')).length).toBeGreaterThan(100);
    for (const userId of sellers) {
      const paidIn = [...bought.values()]
        .filter((purchase) => purchase.userId === userId)
        .map(({ credits }) => credits);
      const paidOut = (await h.rows('select cost from delivered where user_id = $1', userId)).map(
        ({ cost }) => -cost,
      );
      const expected = [...paidIn, ...paidOut].reduce(
        (sum, credits) => sum + credits,
        SIGNUP_GRANT,
      );
      expect(await h.rows('select credit_balance from users where id = $1', userId)).toEqual([
        { credit_balance: expected },
      ]);
    }
  }, 300_000);
});
