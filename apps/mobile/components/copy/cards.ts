import {
  cardsOfOutput,
  cardTypes,
  copyLanguages,
  listingRules,
  type CardType,
  type CopyParams,
  type CopyResult,
} from '#contract';
import { counted } from '@/utils/words';

const cardNames: Record<Exclude<CardType, 'marketplace'>, string> = {
  description: 'Description',
  seoTitle: 'SEO title',
  keywords: 'Keywords',
  instagram: 'Instagram',
  tiktok: 'TikTok',
  x: 'X',
  facebook: 'Facebook',
};

export function cardName({ type, marketplace }: CopyResult): string {
  return type === 'marketplace' ? `${listingRules[marketplace].name} listing` : cardNames[type];
}

/** A language that the seller typed is its own name. */
export function languageName(language: string): string {
  return copyLanguages.find(({ code }) => code === language)?.name ?? language;
}

/** The choices are kept from the last product and lie far down the form, so the footer repeats them. */
export function describeOrder({
  outputs,
  language,
  marketplace,
}: Pick<CopyParams, 'outputs' | 'language' | 'marketplace'>): string {
  const cards = counted(outputs.flatMap((output) => cardsOfOutput[output]).length, 'card');
  const listing = outputs.includes('marketplace') && listingRules[marketplace].name;
  return [cards, languageName(language), listing].filter(Boolean).join(' · ');
}

export function textOf({ text, editedText }: CopyResult): string {
  return editedText ?? text;
}

export interface CardStack {
  /** Newest first. */
  versions: CopyResult[];
  shown: CopyResult;
}

/** One stack of versions for each card that has been written, in the order they are shown. */
export function stackCards(
  results: readonly CopyResult[],
  shownIds: Partial<Record<string, string>>,
): CardStack[] {
  return cardTypes
    .map((type) => results.filter((result) => result.type === type))
    .filter((versions) => versions.length > 0)
    .map((versions) => ({
      versions,
      shown: versions.find(({ id }) => id === shownIds[versions[0].id]) ?? versions[0],
    }));
}

export function allCardsText(stacks: readonly CardStack[]): string {
  return stacks
    .map(({ shown }) => `${cardName(shown).toUpperCase()}\n${textOf(shown)}`)
    .join('\n\n');
}
