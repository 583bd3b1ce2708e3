import { expect, it } from 'vitest';

import { countCard, listingParts, listingText, splitTags } from './channels';

const parts = { title: 'Red Mug', bullets: ['For coffee', 'Size: 350 ml'], tags: 'red mug, cup' };

it('splits a listing into the parts it was made from', () => {
  expect(listingParts(listingText(parts))).toEqual(parts);
  expect(splitTags(parts.tags, 'etsy')).toEqual(['red mug', 'cup']);
  expect(splitTags('red mug cup', 'amazon')).toEqual(['red', 'mug', 'cup']);
});

it('splits a listing that the seller has edited', () => {
  expect(listingParts(' Red Mug\r\n- For coffee\r\n\r\nSize: 350 ml\nred mug, cup\n')).toEqual(
    parts,
  );
  expect(listingParts('• For coffee')).toEqual({ title: '', bullets: ['For coffee'], tags: '' });
});

it('counts each card as its channel does', () => {
  expect(countCard('x', '👩‍👩‍👧 https://example.com/a/long/way/down', 'etsy').used).toBe(2 + 1 + 23);
  expect(countCard('keywords', 'the\u0301', 'etsy')).toEqual({
    used: 4,
    limit: 200,
    unit: 'bytes',
  });
  expect(countCard('marketplace', listingText(parts), 'amazon')).toMatchObject({
    used: 7,
    limit: 75,
  });
});
