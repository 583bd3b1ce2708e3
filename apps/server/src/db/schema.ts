import { sql } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';

import type {
  AdCard,
  AssetKind,
  Brand,
  CardType,
  CreditReason,
  CutoutEdit,
  CutoutShape,
  Facts,
  JobState,
  JobTool,
  Marketplace,
  Mood,
  Reading,
  Stance,
  StudioLook,
} from '#contract';

import type { Recipe } from '../engine/recipe';
import type { Lane } from '../queue/lanes';

const id = () => uuid().primaryKey().defaultRandom();
const moment = () => timestamp({ withTimezone: true });
/** Orders rows and pages through them; two rows can share a time, never this. */
const position = () => bigserial({ mode: 'number' });
const partOf = (owner: () => AnyPgColumn) =>
  uuid().notNull().references(owner, { onDelete: 'cascade' });

export const users = pgTable(
  'users',
  {
    id: id(),
    creditBalance: integer().notNull().default(0),
    recoveryHash: text().unique('users_recovery_hash'),
    brand: jsonb().$type<Brand>(),
    lastLook: jsonb().$type<StudioLook>(),
    createdAt: moment().notNull(),
  },
  (user) => [check('users_never_in_debt', sql`${user.creditBalance} >= 0`)],
);

export const credentials = pgTable(
  'credentials',
  { hash: text().primaryKey(), userId: partOf(() => users.id) },
  (credential) => [index('credentials_user').on(credential.userId)],
);

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), userId: partOf(() => users.id), position: position() },
  (session) => [index('sessions_user').on(session.userId, session.position)],
);

export const ledger = pgTable(
  'ledger',
  {
    id: id(),
    userId: partOf(() => users.id),
    delta: integer().notNull(),
    reason: text().$type<CreditReason>().notNull(),
    // No foreign key: an entry outlives its job's project.
    jobId: uuid(),
    tool: text().$type<JobTool>(),
    storeTransactionId: text(),
    position: position(),
    createdAt: moment().notNull(),
  },
  (entry) => [
    index('ledger_user').on(entry.userId, entry.position),
    unique('ledger_once_per_job').on(entry.jobId, entry.reason),
  ],
);

/** Linked to nobody and kept for ever, so that deleting an account does not free its receipts. */
export const redeemedReceipts = pgTable('redeemed_receipts', { hash: text().primaryKey() });

export const projects = pgTable(
  'projects',
  {
    id: id(),
    userId: partOf(() => users.id),
    name: text().notNull(),
    sourceAssetId: uuid().notNull(),
    facts: jsonb().$type<Facts>(),
    position: position(),
    createdAt: moment().notNull(),
    updatedAt: moment().notNull(),
  },
  (project) => [index('projects_user').on(project.userId, project.position)],
);

export const assets = pgTable(
  'assets',
  {
    id: id(),
    userId: partOf(() => users.id),
    projectId: partOf(() => projects.id),
    kind: text().$type<AssetKind>().notNull(),
    folder: uuid().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    jobId: uuid(),
    /** The uploaded photo whose product this shows: its own id, if it is one. */
    photoId: uuid(),
    hasAlpha: boolean().notNull().default(false),
    syntheticPerformer: boolean().notNull().default(false),
    recipe: jsonb().$type<Recipe>(),
    mood: jsonb().$type<Mood>(),
    adCard: jsonb().$type<Omit<AdCard, 'exportedAssetId'>>(),
    idempotencyKey: text(),
    position: position(),
    createdAt: moment().notNull(),
  },
  (asset) => [
    index('assets_project').on(asset.projectId, asset.position),
    index('assets_user').on(asset.userId, asset.position),
    index('assets_job').on(asset.jobId),
    unique('assets_idempotency').on(asset.userId, asset.idempotencyKey),
  ],
);

export interface FoundProduct {
  shape: CutoutShape;
  stance: Stance;
  reading: Reading;
  labelRead: boolean;
  edits: CutoutEdit[];
}

/** What the free step found in an uploaded photo. `folder` and `found` are set once it is ready. */
export const products = pgTable(
  'products',
  {
    photoId: partOf(() => assets.id).primaryKey(),
    userId: uuid().notNull(),
    state: text().$type<'pending' | 'ready' | 'noProduct' | 'failed'>().notNull(),
    message: text(),
    folder: uuid(),
    found: jsonb().$type<FoundProduct>(),
    updatedAt: moment().notNull(),
  },
  (product) => [
    index('products_pending')
      .on(product.userId)
      .where(sql`${product.state} = 'pending'`),
  ],
);

export const jobs = pgTable(
  'jobs',
  {
    id: id(),
    userId: partOf(() => users.id),
    projectId: partOf(() => projects.id),
    tool: text().$type<JobTool>().notNull(),
    params: jsonb().$type<Record<string, unknown>>().notNull(),
    inputAssetIds: uuid().array().notNull(),
    /** The photo whose cut-out or reading the job needs. */
    photoId: uuid(),
    brand: jsonb().$type<Brand>().notNull(),
    referenceMood: jsonb().$type<Mood>(),
    filmJobId: uuid(),
    cost: integer().notNull(),
    state: text().$type<JobState>().notNull(),
    errorCode: text(),
    errorMessage: text(),
    /** Set by the stand-in's switch. */
    mustFail: boolean().notNull().default(false),
    idempotencyKey: text(),
    requestHash: text(),
    position: position(),
    createdAt: moment().notNull(),
    startedAt: moment(),
    finishedAt: moment(),
  },
  (job) => [
    index('jobs_project').on(job.projectId, job.position),
    index('jobs_user').on(job.userId, job.position),
    index('jobs_unsettled')
      .on(job.userId)
      .where(sql`${job.finishedAt} is null`),
    unique('jobs_idempotency').on(job.userId, job.idempotencyKey),
  ],
);

export const copyResults = pgTable(
  'copy_results',
  {
    id: id(),
    userId: uuid().notNull(),
    projectId: uuid().notNull(),
    jobId: partOf(() => jobs.id),
    type: text().$type<CardType>().notNull(),
    language: text().notNull(),
    marketplace: text().$type<Marketplace>().notNull(),
    text: text().notNull(),
    editedText: text(),
    position: position(),
    createdAt: moment().notNull(),
  },
  (card) => [
    index('copy_results_project').on(card.projectId, card.position),
    index('copy_results_job').on(card.jobId),
  ],
);

export const catalogues = pgTable(
  'catalogues',
  {
    id: id(),
    userId: partOf(() => users.id),
    title: text().notNull(),
    assetIds: uuid().array().notNull(),
    coverAssetId: uuid().notNull(),
    folder: uuid().notNull(),
    shareToken: text().notNull().unique('catalogues_share_token'),
    position: position(),
    createdAt: moment().notNull(),
  },
  (catalogue) => [index('catalogues_user').on(catalogue.userId, catalogue.position)],
);

/** Folders in the media store that no row owns. Triggers add to it whenever an owner goes. */
export const litter = pgTable(
  'litter',
  { folder: uuid().primaryKey(), dueAt: moment().notNull() },
  (row) => [index('litter_due').on(row.dueAt)],
);

/** Work that a worker has taken off the queue, and when it last showed that it is alive. */
export const leases = pgTable('leases', {
  id: id(),
  lane: text().$type<Lane>().notNull(),
  subjectId: uuid().notNull(),
  attempt: integer().notNull(),
  renewedAt: moment().notNull(),
});

/** What every process must agree on: the key that signs addresses, and where the media is. */
export const sharedValues = pgTable('shared_values', {
  name: text().primaryKey(),
  value: text().notNull(),
});

export type UserRow = typeof users.$inferSelect;
export type ProjectRow = typeof projects.$inferSelect;
export type AssetRow = typeof assets.$inferSelect;
export type ProductRow = typeof products.$inferSelect;
export type JobRow = typeof jobs.$inferSelect;
export type CopyRow = typeof copyResults.$inferSelect;
export type CatalogueRow = typeof catalogues.$inferSelect;
