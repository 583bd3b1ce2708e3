import { randomUUID } from 'node:crypto';

import { and, eq } from 'drizzle-orm';

import {
  campaignCost,
  costs,
  findLanguage,
  languageNotOffered,
  neutralBrand,
  proVideoParamsSchema,
  Refusal,
  studioLookSchema,
  type Brand,
  type CopyParams,
  type ParsedJobRequest,
} from '#contract';

import { hashOf } from '../accounts/tokens';
import { withAccount } from '../accounts/with-account';
import { getStills } from '../assets/assets';
import { postEntry } from '../credits/ledger';
import type { Connection, Transaction } from '../db/database';
import { jobs, users, type AssetRow, type JobRow } from '../db/schema';
import { awaitProduct, getProductRow, PRODUCT_WAIT_MS, readyProduct } from '../products/products';
import { getProject } from '../projects/projects';
import type { Services } from '../services';
import { releaseJobs } from './release';
import { castCampaign, referenceMoodOf } from './scenes';

type NewJob = typeof jobs.$inferInsert;
type Order = Pick<NewJob, 'id' | 'tool' | 'params' | 'cost' | 'referenceMood' | 'filmJobId'>;

const needsProduct = ({ tool }: ParsedJobRequest) => tool !== 'proVideo' && tool !== 'grid';
const makesFilm = (request: ParsedJobRequest) =>
  request.tool === 'campaign' ? request.params.film : !needsProduct(request);

async function inputsOf(
  connection: Connection,
  userId: string,
  request: ParsedJobRequest,
): Promise<AssetRow[]> {
  const { inputAssetIds: ids } = request;
  const project = await getProject(connection, userId, request.projectId);
  const inputs = await getStills(
    connection,
    userId,
    ids.length > 0 ? ids : [project.sourceAssetId],
  );
  if (inputs.some(({ projectId }) => projectId !== project.id)) {
    throw new Refusal('other_project', 'Choose pictures from this project.');
  }
  return inputs;
}

/** A larger model writes any language; the built-in writer has its own few. */
function inOfferedLanguage({ settings }: Services, params: CopyParams): CopyParams {
  const language = findLanguage(params.language) ?? (settings.largerModel && params.language);
  if (!language) throw new Refusal('language_not_offered', languageNotOffered(params.language));
  return { ...params, language };
}

/** The job that was asked for, and after it any that is charged with it. */
async function ordersFor(
  services: Services,
  tx: Transaction,
  userId: string,
  request: ParsedJobRequest,
  brand: Brand,
): Promise<Order[]> {
  const { tool, params } = request;
  if (tool === 'studio') {
    return [
      {
        tool,
        params,
        cost: costs.studio,
        referenceMood: await referenceMoodOf(tx, userId, params),
      },
    ];
  }
  if (tool === 'copy')
    return [{ tool, params: inOfferedLanguage(services, params), cost: costs.copy }];
  if (tool !== 'campaign') return [{ tool, params, cost: costs[tool] }];

  const campaign = {
    tool,
    params: castCampaign(params, brand),
    cost: campaignCost(params.poses, false),
  };
  if (!params.film) return [campaign];
  const film: Order = {
    id: randomUUID(),
    tool: 'campaignFilm',
    params: proVideoParamsSchema.parse({}),
    cost: costs.campaignFilm,
  };
  return [{ ...campaign, filmJobId: film.id }, film];
}

function refuseUnlessAffordable({ switches }: Services, balance: number, orders: Order[]): void {
  const total = orders.reduce((sum, { cost }) => sum + cost, 0);
  if (balance >= total && !switches.refusePayment) return;
  const price = total === 1 ? '1 credit' : `${total} credits`;
  throw new Refusal('insufficient_credits', `This costs ${price}, and you have ${balance}.`);
}

async function charge(tx: Transaction, newJob: NewJob): Promise<JobRow> {
  const [job] = await tx.orm.insert(jobs).values(newJob).returning();
  const { id: jobId, userId, tool, cost, createdAt } = job;
  await postEntry(tx, { userId, delta: -cost, reason: 'spend', jobId, tool, createdAt });
  return job;
}

async function earlierJob(
  { orm }: Connection,
  userId: string,
  key: string | undefined,
  requestHash: string,
): Promise<JobRow | undefined> {
  if (!key) return undefined;
  const [job] = await orm
    .select()
    .from(jobs)
    .where(and(eq(jobs.userId, userId), eq(jobs.idempotencyKey, key)));
  if (!job || job.requestHash === requestHash) return job;
  throw new Refusal('key_reused', 'That Idempotency-Key was used for a different job.');
}

/** What is too slow to do under the account's lock. */
async function checkBeforeCharge(
  services: Services,
  userId: string,
  request: ParsedJobRequest,
): Promise<void> {
  const [input] = await inputsOf(services.database, userId, request);
  if (makesFilm(request) && !(await services.engine.canMakeFilms())) {
    throw new Refusal(
      'films_unavailable',
      "This server can't make films until ffmpeg is installed on it.",
    );
  }
  // Waiting here means that a photo with no product is refused, not charged and then refunded.
  if (needsProduct(request)) await awaitProduct(services, input, PRODUCT_WAIT_MS);
}

/** The debit, its record, the job and its place in the queue are one transaction. */
export async function createJob(
  services: Services,
  userId: string,
  request: ParsedJobRequest,
  idempotencyKey?: string,
): Promise<JobRow> {
  const requestHash = hashOf(JSON.stringify(request));
  const repeated = await earlierJob(services.database, userId, idempotencyKey, requestHash);
  if (repeated) return repeated;
  await checkBeforeCharge(services, userId, request);

  return withAccount(services, userId, async (tx, user) => {
    const rival = await earlierJob(tx, userId, idempotencyKey, requestHash);
    if (rival) return rival;

    const inputs = await inputsOf(tx, userId, request);
    const product = needsProduct(request) ? await getProductRow(tx, inputs[0]) : undefined;
    const mustWait = product?.state === 'pending';
    const photoId = product && (mustWait ? product : readyProduct(product)).photoId;
    const brand = user.brand ?? neutralBrand;
    const [order, ...linked] = await ordersFor(services, tx, userId, request, brand);
    refuseUnlessAffordable(services, user.creditBalance, [order, ...linked]);

    const { projectId } = request;
    const shared = {
      userId,
      projectId,
      brand,
      state: 'queued',
      mustFail: services.switches.failJobs,
      createdAt: services.now(),
    } as const;
    const inputAssetIds = inputs.map(({ id }) => id);
    const job = await charge(tx, {
      ...shared,
      ...order,
      inputAssetIds,
      photoId,
      requestHash,
      idempotencyKey: idempotencyKey || null,
    });
    for (const film of linked) await charge(tx, { ...shared, ...film, inputAssetIds: [] });
    if (!mustWait) await releaseJobs(services, tx, userId, eq(jobs.id, job.id));
    if (job.tool === 'studio') {
      await tx.orm
        .update(users)
        .set({ lastLook: studioLookSchema.parse(job.params) })
        .where(eq(users.id, userId));
    }
    return job;
  });
}
