import { randomUUID } from 'node:crypto';

import { factsSchema, factsToAskFor } from '#contract';

const USER_ID = randomUUID();
export const PROJECT_ID = randomUUID();
const createdAt = '2027-01-04T10:00:00.000Z';

export function aUser(changes = {}) {
  return {
    id: USER_ID,
    authSubject: 'device',
    email: '',
    createdAt,
    creditBalance: 10,
    ...changes,
  };
}

export function anAsset(changes = {}) {
  const id = changes.id ?? randomUUID();
  return {
    id,
    projectId: PROJECT_ID,
    kind: 'image',
    mediaUrl: `/media/${id}`,
    thumbnailUrl: `/media/${id}-small`,
    fileName: 'linen-tote.jpg',
    width: 2048,
    height: 2048,
    durationSec: null,
    aspectRatio: '1:1',
    jobId: null,
    createdAt,
    adCard: null,
    mood: null,
    ...changes,
  };
}

/** A project with its detail. `assets` are added before its source photo. */
export function aProject({ assets = [], ...changes } = {}) {
  const id = changes.id ?? PROJECT_ID;
  const sourceAsset = anAsset({ kind: 'source', projectId: id });
  return {
    id,
    userId: USER_ID,
    name: 'Linen tote',
    sourceAssetId: sourceAsset.id,
    coverAssetId: sourceAsset.id,
    coverUrl: sourceAsset.thumbnailUrl,
    createdAt,
    updatedAt: createdAt,
    sourceAsset,
    facts: factsSchema.parse({}),
    assets: [...assets, sourceAsset],
    nextCursor: null,
    jobs: [],
    ...changes,
  };
}

export function aJob(changes = {}) {
  return {
    id: randomUUID(),
    userId: USER_ID,
    projectId: PROJECT_ID,
    tool: 'studio',
    params: {},
    inputAssetIds: [],
    cost: 1,
    state: 'queued',
    errorCode: null,
    errorMessage: null,
    filmJobId: null,
    createdAt,
    finishedAt: null,
    assets: [],
    copyResults: [],
    ...changes,
  };
}

/** The finished cut-out and reading of a photo. */
export function aProduct({ shape = {}, ...changes } = {}) {
  return {
    state: 'ready',
    photoAssetId: randomUUID(),
    revision: '1',
    cutoutUrl: '/media/cutout',
    cutoutThumbnailUrl: '/media/cutout-small',
    cutoutFileName: 'linen-tote-cutout.png',
    shape: {
      width: 1500,
      height: 1800,
      footing: Array(32).fill(1),
      cutEdges: [],
      warmth: 0,
      doubtful: false,
      ...shape,
    },
    stance: { angle: 'eyeLevel', sizeCm: 35 },
    reading: {
      product: 'tote bag',
      category: 'bag',
      colours: ['beige'],
      alternatives: [],
      labelText: [],
    },
    factsToAskFor: factsToAskFor('tote bag'),
    ...changes,
  };
}

export function someCredits(balance = 10, transactions = []) {
  return { balance, transactions, nextCursor: null };
}
