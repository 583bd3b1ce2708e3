import { describe, expect, it } from 'vitest';

import { type CardType, listingText } from '#contract';

import { requestFor } from '../testing/requests';
import { checkCard } from './check-card';

const problems = (text: string, wishes = {}, type: CardType = 'facebook') =>
  checkCard({ type, text }, requestFor('necklace', wishes)).join(' ');

describe('claims', () => {
  it.each([
    ['A gold necklace.', {}, 'gold'],
    ['A gold necklace.', { facts: { material: 'gold-plated brass' } }, 'gold'],
    ['On a leather cord.', { facts: { material: 'Faux leather' } }, 'leather'],
    ['A waterproof necklace.', { facts: { notes: 'Not waterproof' } }, 'waterproof'],
    ['Set with diamonds.', { facts: { notes: 'One pearl' } }, 'diamonds'],
    ['Made in Italy.', {}, 'Made in'],
    ['Wear it daily. #handmadejewellery', {}, 'handmade'],
    ['An eco-friendly necklace.', { facts: { notes: 'eco-friendly' } }, 'eco-friendly'],
    ['A 45 cm chain.', { facts: { size: '40 cm' } }, '45'],
    ['Now on sale.', {}, 'on sale'],
    ['Un collier en or.', { language: 'fr', facts: { notes: 'long or short' } }, 'en or'],
    ['Eine schöne Silberkette.', { language: 'de' }, 'Silberkette'],
    ['Un collar de plata.', { language: 'es' }, 'plata'],
    ['Una collana fatta a mano.', { language: 'it' }, 'fatta a mano'],
    ['Um colar de ouro.', { language: 'pt' }, 'ouro'],
    ['Een ketting van 45 cm.', { language: 'nl' }, '45'],
  ])('refuses "%s" given %j', (text, wishes, words) => {
    expect(problems(text, wishes)).toContain(words);
  });

  it.each([
    ['A gold-tone necklace.', {}],
    ['Eine goldfarbene Kette.', { language: 'de' }],
    ['A silver necklace of 45 cm.', { facts: { material: 'Sterling silver', size: '45cm' } }],
    ['Un collier en laiton.', { language: 'fr', facts: { material: 'brass' } }],
    ['Hand-made with care.', { facts: { notes: 'Handmade by me' } }],
    ['From Vintage Row.', { shop: 'Vintage Row' }],
  ])('accepts "%s" given %j', (text, wishes) => {
    expect(problems(text, wishes)).toBe('');
  });
});

describe('form', () => {
  it.each([
    ['A **lovely** necklace.', 'markdown'],
    ['A necklace by [Brand].', 'placeholder'],
    ['A necklace that goes with...', 'cut off'],
    ['Elevate your style.', 'filler'],
    ['Wear it with an open collar. Wear it with an open collar.', 'repeats'],
    [' ', 'empty'],
  ])('refuses "%s"', (text, problem) => {
    expect(problems(text)).toContain(problem);
  });

  it('wants the condition word for word where a buyer decides', () => {
    const wishes = { facts: { condition: 'Clasp is broken' } };
    expect(problems('A necklace with a little character.', wishes, 'description')).toContain(
      'word for word',
    );
    expect(problems('A necklace. The clasp is broken.', wishes, 'description')).toBe('');
  });
});

describe('limits', () => {
  it('counts hashtags, weighted characters and bytes', () => {
    expect(problems('#a #b #c #d #e #f', {}, 'instagram')).toContain('6 hashtags');
    expect(problems('€'.repeat(141), {}, 'x')).toContain('282');
    expect(problems('é'.repeat(101), {}, 'keywords')).toContain('202 bytes');
  });

  const sound = {
    title: 'Red Necklace',
    bullets: ['Sits at the collarbone', 'Goes with a tee', 'For every day'],
    tags: 'necklace',
  };

  it.each([
    ['amazon', {}, /^$/],
    ['amazon', { title: 'Red Necklace!' }, /"!"/],
    ['amazon', { title: 'Red Necklace, Long Necklace, Day Necklace' }, /repeats "necklace"/],
    ['amazon', { bullets: sound.bullets.slice(1) }, /2 bullets/],
    [
      'amazon',
      { bullets: [...sound.bullets, 'Full refund if unhappy'] },
      /does not allow "refund"/,
    ],
    ['amazon', { tags: 'necklace, red' }, /","/],
    ['etsy', { title: 'Red & Pink & Blue' }, /only once/],
    ['etsy', { tags: 'a necklace for every single day' }, /limit is 20/],
    ['ebay', { title: 'Necklace '.repeat(10) }, /limit is 80/],
  ])('holds a listing for %s with %j to its rules', (marketplace, change, expected) => {
    expect(problems(listingText({ ...sound, ...change }), { marketplace }, 'marketplace')).toMatch(
      expected,
    );
  });
});
