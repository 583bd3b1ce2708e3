import { cardRules, type CardType, listingRules, type Marketplace } from '#contract';

function listingBrief(marketplace: Marketplace): string {
  const { name, title, bullets, tags, tagSeparator } = listingRules[marketplace];
  const tagRule = tags.total
    ? `lower-case search words split by spaces, under ${tags.total.limit} bytes in all`
    : `up to ${tags.max} tags of at most ${tags.limit} characters each, split by "${tagSeparator}"`;
  return (
    `A listing for ${name}. First line: a title of at most ${title.limit} characters, with no emoji or symbols. ` +
    `Then ${bullets.min} to ${bullets.max} lines that each start with "• ", of at most ${bullets.limit} characters. ` +
    `Last line, without a label: ${tagRule}.`
  );
}

/** What a card is and what it must keep to, in words for a larger model. */
export function cardBrief(type: CardType, marketplace: Marketplace): string {
  const { description, seoTitle, keywords, instagram, tiktok, x } = cardRules;
  return {
    description: `A product description of two short paragraphs, at most ${description.limit} characters.`,
    seoTitle: `A page title for search engines, at most ${seoTitle.limit} characters, with no emoji.`,
    keywords: `Search terms that buyers type, split by commas, under ${keywords.limit} bytes in all.`,
    instagram: `An Instagram caption: a first line that stands alone, a short paragraph, and at most ${instagram.maxHashtags} hashtags.`,
    tiktok: `A TikTok caption of a few short lines, with at most ${tiktok.maxHashtags} hashtags.`,
    x: `A post for X: one thought, at most ${x.limit} characters with its hashtags.`,
    facebook:
      'A Facebook post that says what the product is for and ends with a question, with no hashtags.',
    marketplace: listingBrief(marketplace),
  }[type];
}
