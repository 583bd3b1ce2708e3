import { cardRules, type CardType, listingRules, type Marketplace } from '#contract';

/** Asked for more, a model makes up features to fill them. */
export const BULLETS_ASKED_FOR = 5;

function listingBrief(marketplace: Marketplace): string {
  const { name, title, bullets, tags } = listingRules[marketplace];
  const tagRule = tags.total
    ? 'single search words'
    : `search terms of at most ${tags.limit} characters`;
  return (
    `A listing for ${name}, as an object: a "title" of at most ${title.limit} characters with no emoji or symbols, ` +
    `a list of ${bullets.min} to ${BULLETS_ASKED_FOR} short sentences as "bullets", and a list of ${tagRule} as "tags".`
  );
}

/** What a card is and what it must keep to, in words for a larger model. */
export function cardBrief(type: CardType, marketplace: Marketplace): string {
  const { seoTitle, instagram, tiktok, x } = cardRules;
  return {
    description: 'A product description of two short paragraphs.',
    seoTitle: `A page title for search engines, at most ${seoTitle.limit} characters, with no emoji.`,
    keywords: 'A list of different phrases that buyers type to find this product.',
    instagram: `An Instagram caption: a first line that stands alone, a short paragraph, and at most ${instagram.maxHashtags} hashtags.`,
    tiktok: `A TikTok caption of a few short lines, with at most ${tiktok.maxHashtags} hashtags.`,
    x: `A post for X: one thought, at most ${x.limit} characters with its hashtags.`,
    facebook:
      'A Facebook post that says what the product is for and ends with a question, with no hashtags.',
    marketplace: listingBrief(marketplace),
  }[type];
}
