import { cardTypes, type CardType, type CopyRequest, factsSchema, findKind } from '#contract';

import { writeCopy } from '../write-copy';

type Wishes = Partial<Omit<CopyRequest, 'facts' | 'brand'>> & {
  colours?: CopyRequest['reading']['colours'];
  facts?: Partial<CopyRequest['facts']>;
  tone?: string;
  shop?: string;
};

export function requestFor(product: string, wishes: Wishes = {}): CopyRequest {
  const { colours = ['red'], facts = {}, tone = '', shop = '', ...rest } = wishes;
  return {
    reading: { product, category: findKind(product)?.category ?? 'other', colours },
    facts: factsSchema.parse(facts),
    brand: { name: shop, toneWords: [tone], visualNotes: '' },
    types: [...cardTypes],
    language: 'en',
    marketplace: 'etsy',
    seed: 0,
    ...rest,
  };
}

export function cardsFor(product: string, wishes: Wishes = {}): Record<CardType, string> {
  const cards = writeCopy(requestFor(product, wishes));
  return Object.fromEntries(cards.map(({ type, text }) => [type, text])) as Record<
    CardType,
    string
  >;
}

export const everyCard = (product: string, wishes: Wishes = {}) =>
  Object.values(cardsFor(product, wishes)).join('\n');

export const posts = ['instagram', 'tiktok', 'x', 'facebook'] as const;
