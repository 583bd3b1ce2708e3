import { z } from 'zod';

import type { Brand } from './brand';
import { placementSchema } from './frames';
import { wishesOf } from './mood';
import { categorySchema } from './product';

export const poseLimits = { min: 2, max: 6 };

/** Campaign stills are portraits, the shape that feeds and lookbooks show largest. */
export const CAMPAIGN_RATIO = '4:5';

export const modelLooks = [
  {
    id: 'classic',
    name: 'Classic',
    note: 'Dark bun, black knit, pleated skirt',
    swatch: '#b9825f',
  },
  { id: 'bold', name: 'Bold', note: 'Natural curls, ivory knit, rust skirt', swatch: '#6b4029' },
  {
    id: 'fresh',
    name: 'Fresh',
    note: 'Copper ponytail, green knit, navy skirt',
    swatch: '#e6b99f',
  },
] as const;
export type ModelLook = (typeof modelLooks)[number]['id'];

/** `words` are those of a brand's visual notes that suggest the scene. */
export const campaignScenes = [
  {
    id: 'studio',
    name: 'Studio',
    note: 'A plain, softly lit wall',
    swatch: '#c9bfb2',
    words: ['minimal', 'minimalist', 'clean', 'plain', 'simple', 'studio', 'neutral', 'modern'],
  },
  {
    id: 'courtyard',
    name: 'Courtyard',
    note: 'Sunlit plaster and leaf shadows',
    swatch: '#d9a47c',
    words: ['warm', 'sunny', 'summer', 'natural', 'earthy', 'rustic', 'outdoor', 'mediterranean'],
  },
  {
    id: 'salon',
    name: 'Salon',
    note: 'Dark panelling and window light',
    swatch: '#3d4f52',
    words: ['dark', 'moody', 'luxury', 'luxurious', 'elegant', 'classic', 'evening', 'marble'],
  },
] as const;
export type CampaignSceneId = (typeof campaignScenes)[number]['id'];

const poseCountMessage = `A campaign has ${poseLimits.min} to ${poseLimits.max} poses.`;
export const MAX_CAMPAIGN_SEED = 2 ** 31 - 1;

export const campaignParamsSchema = z.object({
  category: categorySchema,
  poses: z
    .int(poseCountMessage)
    .min(poseLimits.min, poseCountMessage)
    .max(poseLimits.max, poseCountMessage),
  look: z
    .enum(modelLooks.map(({ id }) => id))
    .optional()
    .describe('Left out, the seed chooses'),
  scene: z
    .enum(campaignScenes.map(({ id }) => id))
    .optional()
    .describe("Left out, the brand's visual notes choose, and then the seed"),
  film: z.boolean().default(false).describe('Also make a film from the first pose'),
  placement: placementSchema.optional().describe('As seen on the first pose; the others follow'),
  seed: z.int().min(0).max(MAX_CAMPAIGN_SEED).optional(),
});
export type CampaignParams = z.infer<typeof campaignParamsSchema>;

export interface Cast {
  look: ModelLook;
  scene: CampaignSceneId;
}

/** The figure and scene of every pose in a campaign. */
export function castFor(params: Partial<Cast> & { seed: number }): Cast {
  const turn = Math.floor(params.seed / modelLooks.length);
  return {
    look: params.look ?? modelLooks[params.seed % modelLooks.length].id,
    scene: params.scene ?? campaignScenes[turn % campaignScenes.length].id,
  };
}

/** The scene that the brand's visual notes mention most, if they mention any. */
export function suggestScene(brand: Brand | null | undefined): CampaignSceneId | undefined {
  const notes = brand ? wishesOf(brand) : [];
  const mentions = campaignScenes.map(({ words }) => words.filter((w) => notes.includes(w)).length);
  const most = Math.max(...mentions);
  return most > 0 ? campaignScenes[mentions.indexOf(most)].id : undefined;
}
