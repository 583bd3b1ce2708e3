import { randomInt } from 'node:crypto';

import { and, eq } from 'drizzle-orm';

import {
  castFor,
  MAX_CAMPAIGN_SEED,
  moodFor,
  studioLookSchema,
  suggestScene,
  type Brand,
  type CampaignParams,
  type Mood,
  type StudioParams,
} from '#contract';

import { findAssets } from '../assets/assets';
import type { Connection } from '../db/database';
import { assets } from '../db/schema';
import type { Staging } from '../engine/recipe';
import type { Product } from '../products/products';
import { onlyRow } from '../refusals';

// The free previews and the paid jobs both come through here, so they show the same picture.

export type CastParams = CampaignParams & { seed: number };

export async function referenceMoodOf(
  connection: Connection,
  userId: string,
  { referenceAssetId }: StudioParams,
): Promise<Mood | null> {
  if (!referenceAssetId) return null;
  const which = and(eq(assets.id, referenceAssetId), eq(assets.kind, 'reference'));
  return onlyRow(await findAssets(connection, userId, which), 'reference image').mood;
}

export function studioStaging(
  { shape, stance }: Product,
  params: unknown,
  brand: Brand,
  reference: Mood | null,
): Staging {
  const mood = moodFor({ brand, reference, shape, stance });
  return { tool: 'studio', scene: { stance, look: studioLookSchema.parse(params), mood } };
}

/** Settles the one seed, figure and scene that every pose shares. */
export function castCampaign(params: CampaignParams, brand: Brand): CastParams {
  const { seed = randomInt(MAX_CAMPAIGN_SEED), scene = suggestScene(brand), look } = params;
  return { ...params, seed, ...castFor({ seed, look, scene }) };
}

export function poseStaging(
  { shape, stance, reading }: Product,
  params: CastParams,
  brand: Brand,
  pose: number,
): Staging {
  const mood = moodFor({ brand, shape, stance });
  return { tool: 'campaign', pose, scene: { stance, product: reading.product, params, mood } };
}
