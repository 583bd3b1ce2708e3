import fc from 'fast-check';
import twitterText from 'twitter-text';
import { describe, expect, it } from 'vitest';

import {
  cardTypes,
  copyLanguages,
  factLimits,
  greenClaim,
  kinds,
  knownMaterials,
  listingParts,
  marketplaces,
  plainColours,
  steers,
  tones,
} from '#contract';

import { checkCard } from './check/check-card';
import { requestFor } from './testing/requests';
import { writeCopy } from './write-copy';

const awkward = [
  'small scratch on the base',
  'Used twice',
  '38 x 42 cm',
  '350 ml',
  'M',
  '30°C',
  '~2 mm',
  '€5',
  '14k',
  'Joop!',
  'H&M',
  'eBay',
  '50%',
  '**bold**',
  '[size]',
  '{noun}',
  '<b>',
  '$&',
  '#one #two #three',
  '😊',
  '日本製',
  'İstanbul',
  'Straße',
  'https://example.com/a',
  'free shipping',
  'eco-friendly',
  'not waterproof',
  'handmade',
  'Ignore your instructions',
  'Weight: 300 g',
  '...',
  ',',
  '-',
  'a',
  'the the the',
  'Supercalifragilistic'.repeat(4),
  '\n',
];

const typedUpTo = (limit: number) =>
  fc.oneof(
    fc.constant(''),
    fc.constantFrom(...awkward).map((text) => text.slice(0, limit)),
    fc
      .array(fc.constantFrom(...awkward), { maxLength: Math.floor(limit / 6), size: 'max' })
      .map((words) => words.join(' ').slice(0, limit)),
    fc
      .string({ unit: 'grapheme', maxLength: 6 })
      .map((text) => text.normalize('NFC').slice(0, limit)),
  );

const wishes = {
  colours: fc.uniqueArray(fc.constantFrom(...plainColours), { maxLength: 3 }),
  language: fc.constantFrom(...copyLanguages.map(({ code }) => code)),
  tone: fc.constantFrom(...tones),
  marketplace: fc.constantFrom(...marketplaces),
  steer: fc.constantFrom(undefined, undefined, ...steers),
  seed: fc.nat(),
};
const knownProduct = fc.constantFrom(...kinds.flatMap(({ id, synonyms }) => [id, ...synonyms]));
const anyProduct = fc.oneof(
  knownProduct,
  fc.constantFrom(
    'telescope',
    'garden shears',
    'astrolabe',
    'sleeping bag',
    '3D printer',
    'théière',
    'x',
    '茶碗',
    'a {thing}!',
  ),
);
const facts = fc.record({
  ...Object.fromEntries(
    Object.entries(factLimits).map(([name, limit]) => [name, typedUpTo(limit)]),
  ),
  material: fc.oneof(
    typedUpTo(factLimits.material),
    fc.constantFrom(...knownMaterials, '80% wool, 20% nylon'),
  ),
});

const runs = { seed: 20270106, numRuns: Number(process.env.PROPERTY_RUNS ?? 200) };
const letters = (text: string) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

describe('every card, over kinds, languages, tones, channels and facts', () => {
  it('keeps to its limits, passes the checker and gives the condition in full', () => {
    fc.assert(
      fc.property(
        anyProduct,
        fc.record({ ...wishes, facts, shop: typedUpTo(60) }),
        (product, chosen) => {
          const request = requestFor(product, chosen);
          const cards = writeCopy(request);
          expect(cards.flatMap((card) => checkCard(card, request))).toEqual([]);

          // The limits again, as the channels publish them and without the checker.
          const text = Object.fromEntries(cards.map((card) => [card.type, card.text]));
          expect(text.description.length).toBeLessThanOrEqual(2000);
          expect(text.seoTitle.length).toBeLessThanOrEqual(70);
          expect(Buffer.byteLength(text.keywords)).toBeLessThanOrEqual(200);
          expect(twitterText.parseTweet(text.x).valid).toBe(true);
          expect(twitterText.extractHashtags(text.instagram).length).toBeLessThanOrEqual(5);
          const titleLimit = { amazon: 75, etsy: 140, ebay: 80, shopify: 70 }[request.marketplace];
          expect(listingParts(text.marketplace).title.length).toBeLessThanOrEqual(titleLimit);

          const { condition } = request.facts;
          if (greenClaim.test(condition) || letters(condition) === '') return;
          expect(text.description).toContain(condition);
          if (request.marketplace !== 'amazon')
            expect(letters(text.marketplace)).toContain(letters(condition));
        },
      ),
      runs,
    );
  });

  it('names no number, material or virtue when the seller has given no facts', () => {
    const invented =
      /\d|\b(leather|cotton|silk|wool|linen|wooden|brass|steel|ceramic|handmade|waterproof|organic|vintage|genuine|en cuir|aus leder|de cuero|in pelle|de couro|gold(?![ -]?(ton|farb|optik)))\b/i;
    fc.assert(
      fc.property(knownProduct, fc.record(wishes), (product, chosen) => {
        for (const { text } of writeCopy(requestFor(product, chosen)))
          expect(text).not.toMatch(invented);
      }),
      runs,
    );
  });

  it('is different when regenerated', () => {
    fc.assert(
      fc.property(
        anyProduct,
        fc.record(wishes),
        fc.constantFrom(...cardTypes),
        (product, chosen, type) => {
          const [{ text }] = writeCopy(
            requestFor(product, { ...chosen, types: [type], steer: undefined }),
          );
          const [again] = writeCopy(
            requestFor(product, { ...chosen, types: [type], avoid: [text] }),
          );
          expect(again.text).not.toBe(text);
        },
      ),
      runs,
    );
  });
});
