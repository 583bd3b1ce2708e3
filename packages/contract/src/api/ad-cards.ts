import { z } from 'zod';

import { brandFontSchema, hexColourSchema } from '../brand';
import { typedLine } from '../text';
import { idSchema } from './common';

export const adCardLimits = { headline: 60, badge: 12, cta: 24 };

/** Positions and sizes are fractions of the picture. */
export const adLayoutSchema = z.object({
  x: z.number().min(-1).max(1),
  y: z.number().min(-1).max(1),
  width: z.number().min(0.05).max(1),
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
