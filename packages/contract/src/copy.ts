import { z } from 'zod';

import { marketplaces } from './choices';
import { categorySchema } from './product';
import { typedLine, typedText } from './text';

export const cardTypes = [
  'description',
  'seoTitle',
  'keywords',
  'instagram',
  'tiktok',
  'x',
  'facebook',
  'marketplace',
] as const;
export const cardTypeSchema = z.enum(cardTypes);
export type CardType = z.infer<typeof cardTypeSchema>;

export const copyOutputs = ['description', 'seo', 'social', 'marketplace'] as const;
export type CopyOutput = (typeof copyOutputs)[number];

export const cardsOfOutput: Record<CopyOutput, CardType[]> = {
  description: ['description'],
  seo: ['seoTitle', 'keywords'],
  social: ['instagram', 'tiktok', 'x', 'facebook'],
  marketplace: ['marketplace'],
};

export const marketplaceSchema = z.enum(marketplaces);
export type Marketplace = z.infer<typeof marketplaceSchema>;

export const steers = ['shorter', 'plainer', 'warmer'] as const;
export type Steer = (typeof steers)[number];

export const plainColours = [
  'black',
  'white',
  'grey',
  'red',
  'pink',
  'orange',
  'yellow',
  'green',
  'blue',
  'purple',
  'brown',
  'beige',
  'gold',
  'silver',
  'clear',
  // A print, or a product with no main colour.
  'multicoloured',
] as const;
export const plainColourSchema = z.enum(plainColours);
export type PlainColour = z.infer<typeof plainColourSchema>;

/** What the photo shows, in English, as read by the model or corrected by the seller. */
export const readingSchema = z.object({
  product: typedLine('The product', 60).min(1, 'Say what the product is.'),
  category: categorySchema,
  colours: z.array(plainColourSchema).max(3).describe('The main one first'),
  alternatives: z.array(z.string()).describe('Other things that the product may be'),
  labelText: z.array(z.string()).describe('Offered to the seller; never written unconfirmed'),
});
export type Reading = z.infer<typeof readingSchema>;

export const factLimits = {
  name: 80,
  brand: 60,
  material: 120,
  size: 120,
  condition: 300,
  care: 200,
  notes: 600,
};
export type FactName = keyof typeof factLimits;

/** What a photo cannot prove. An empty string means that the seller has not said. */
export const factsSchema = z.object({
  name: typedLine('The name', factLimits.name).default(''),
  brand: typedLine('The brand', factLimits.brand).default(''),
  material: typedLine('The material', factLimits.material).default(''),
  size: typedLine('The size', factLimits.size).default(''),
  condition: typedLine('Condition and flaws', factLimits.condition).default(''),
  care: typedLine('Care', factLimits.care).default(''),
  notes: typedText('Notes', factLimits.notes).default(''),
});
export type Facts = z.infer<typeof factsSchema>;

export const copyParamsSchema = z.object({
  language: typedLine('The language', 20).toLowerCase().default('en'),
  outputs: z
    .array(z.enum(copyOutputs))
    .min(1, 'Choose at least one output.')
    .default([...copyOutputs]),
  marketplace: marketplaceSchema.default('etsy'),
  regenerate: cardTypeSchema.optional().describe('Rewrite this one card instead of `outputs`'),
  steer: z.enum(steers).optional(),
});
export type CopyParams = z.infer<typeof copyParamsSchema>;

export interface Card {
  type: CardType;
  text: string;
}

export interface CopyRequest {
  reading: Pick<Reading, 'product' | 'category' | 'colours'>;
  facts: Facts;
  brand: { name: string; toneWords: string[]; visualNotes: string };
  types: CardType[];
  language: string;
  marketplace: Marketplace;
  seed: number;
  steer?: Steer;
  /** Earlier versions, which a new card must differ from. */
  avoid?: string[];
  /** Cards of the shop's other products, whose sentences the built-in writer uses last. */
  nearby?: Card[];
}
