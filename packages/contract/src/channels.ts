// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- the app's compiler finds it no other way
/// <reference path="./parse-tweet.d.ts" />
// The package's index loads twice as many modules.
import parseTweet from 'twitter-text/dist/parseTweet.js';

import type { CardType, Marketplace } from './copy';

/** When the limits below were last compared with what each channel publishes. */
export const CHANNEL_RULES_DATE = '2027-01-06';

export interface FieldRules {
  limit: number;
  /** The channel's own way of counting, where it is not UTF-16 units. */
  unit?: 'bytes' | 'weighted';
  banned?: RegExp;
  /** Characters that may each appear once. */
  once?: string;
  maxWordRepeats?: number;
  maxHashtags?: number;
}

export interface ListRules extends FieldRules {
  min: number;
  max: number;
  shortest?: number;
  /** The limit on all the items together. */
  total?: FieldRules;
}

export interface ListingRules {
  name: string;
  title: FieldRules;
  bullets: ListRules;
  tags: ListRules;
  tagSeparator: string;
  /** Wording that the marketplace bars even when it is true. */
  barred?: RegExp;
}

const emoji = /(?![™©®])\p{Extended_Pictographic}/u;

export const cardRules: Record<Exclude<CardType, 'marketplace'>, FieldRules> = {
  // Amazon's limit, the tightest of the four shops.
  description: { limit: 2000 },
  // Shopify's page title.
  seoTitle: { limit: 70, banned: emoji },
  // Amazon's search terms: 249 bytes by its rules, 200 by one of its error codes.
  keywords: { limit: 200, unit: 'bytes', banned: emoji },
  instagram: { limit: 2200, maxHashtags: 5 },
  tiktok: { limit: 2200, maxHashtags: 5 },
  x: { limit: 280, unit: 'weighted' },
  facebook: { limit: 63_206 },
};

const openBullets: ListRules = { min: 3, max: 12, limit: 700 };

export const listingRules: Record<Marketplace, ListingRules> = {
  amazon: {
    name: 'Amazon',
    title: { limit: 75, banned: /[!$?_{}^¬¦~#<>*]|\p{Extended_Pictographic}/u, maxWordRepeats: 2 },
    bullets: {
      min: 3,
      max: 5,
      shortest: 10,
      limit: 255,
      banned: /[€…†‡°¢£¥±~]|\p{Extended_Pictographic}/u,
      total: { limit: 999 },
    },
    tags: {
      min: 1,
      max: 40,
      limit: 200,
      banned: /[^\p{Ll}\p{Lo}\p{Nd} ]/u,
      total: { limit: 200, unit: 'bytes' },
    },
    tagSeparator: ' ',
    barred:
      /anti-?(microbial|bacterial)|best ?sell|free (shipping|delivery)|money.back|refund|\bN\/A\b|https?:|www\./i,
  },
  etsy: {
    name: 'Etsy',
    title: { limit: 140, banned: /[^\p{L}\p{Nd}\p{P}\p{Sm}\p{Zs}™©®]/u, once: '%:&+' },
    bullets: openBullets,
    tags: { min: 1, max: 13, limit: 20, banned: /[^\p{L}\p{Nd} '™©®-]/u },
    tagSeparator: ', ',
  },
  ebay: {
    name: 'eBay',
    title: { limit: 80, banned: emoji },
    bullets: openBullets,
    tags: { min: 1, max: 10, limit: 65, banned: emoji },
    tagSeparator: ', ',
  },
  shopify: {
    name: 'Shopify',
    title: { limit: 70, banned: emoji },
    bullets: openBullets,
    tags: { min: 1, max: 12, limit: 255, banned: emoji },
    tagSeparator: ', ',
  },
};

export interface Count {
  used: number;
  limit: number;
  unit: 'characters' | 'bytes';
}

/** Counts as the channel does, so that the app's counter and the checker agree. */
export function countField(text: string, { limit, unit }: FieldRules): Count {
  const composed = text.normalize('NFC');
  if (unit === 'bytes') return { used: new TextEncoder().encode(composed).length, limit, unit };
  const used = unit === 'weighted' ? parseTweet(composed).weightedLength : composed.length;
  return { used, limit, unit: 'characters' };
}

/** A marketplace card has a limit for each part; its counter shows the title's. */
export function countCard(type: CardType, text: string, marketplace: Marketplace): Count {
  return type === 'marketplace'
    ? countField(listingParts(text).title, listingRules[marketplace].title)
    : countField(text, cardRules[type]);
}

export interface ListingParts {
  title: string;
  /** Without their bullet marks. */
  bullets: string[];
  /** One line, as the marketplace's field takes it. */
  tags: string;
}

export function listingText({ title, bullets, tags }: ListingParts): string {
  return [title, bullets.map((bullet) => `• ${bullet}`).join('\n'), tags].join('\n\n');
}

const bulletMark = /^(•\s*|[-*–·]\s+)/;

/**
 * Splits a marketplace card, also one that the seller has edited: the first line is the title, a
 * last line without a bullet mark holds the tags, and each line between them is a bullet.
 */
export function listingParts(text: string): ListingParts {
  const lines = text
    .split(/\r\n?|\n/)
    .map((line) => line.trim())
    .filter(Boolean);
  const title = lines.length > 0 && !bulletMark.test(lines[0]) ? lines.shift() : '';
  const tags = lines.length > 0 && !bulletMark.test(lines[lines.length - 1]) ? lines.pop() : '';
  const bullets = lines.map((line) => line.replace(bulletMark, '')).filter(Boolean);
  return { title: title ?? '', bullets, tags: tags ?? '' };
}

export function splitTags(tags: string, marketplace: Marketplace): string[] {
  const separator = listingRules[marketplace].tagSeparator.trim() || ' ';
  return tags
    .split(separator)
    .map((tag) => tag.trim())
    .filter(Boolean);
}
