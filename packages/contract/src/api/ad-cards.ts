import { z } from 'zod';

import { brandFontSchema, hexColourSchema } from '../brand';
import { typedLine } from '../text';
import { idSchema } from './common';

export const adCardLimits = { headline: 60, badge: 12, cta: 24 };

export const adLayoutSchema = z.object({
  shape: z.enum(['card', 'banner', 'lettering']).optional().describe('A card when left out'),
  x: z.number().min(0).max(1).describe('0 puts the card at the left edge, 1 at the right'),
  y: z.number().min(0).max(1).describe('0 puts the card at the top, 1 at the bottom'),
  width: z.number().min(0.05).max(1).describe("As a fraction of the picture's short side"),
  fontFamily: brandFontSchema,
  cardColour: hexColourSchema,
  accentColour: hexColourSchema,
});
export type AdLayout = z.infer<typeof adLayoutSchema>;

const adDesign = {
  headline: typedLine('The headline', adCardLimits.headline),
  badge: typedLine('The badge', adCardLimits.badge),
  cta: typedLine('The call to action', adCardLimits.cta),
  layout: adLayoutSchema,
};

export const adCardDraftSchema = z.object({ assetId: idSchema, ...adDesign });
export type AdCardDraft = z.infer<typeof adCardDraftSchema>;

export const adCardSchema = z.object({
  id: idSchema,
  assetId: idSchema.nullable().describe('The picture under the card; null once it is deleted'),
  exportedAssetId: idSchema,
  ...adDesign,
});
export type AdCard = z.infer<typeof adCardSchema>;
