import { describe, expect, it } from 'vitest';

import { copyLanguages, listingParts, splitTags } from '#contract';

import { lexiconOf } from './grammar/lexicon';
import { cardsFor, everyCard, posts } from './testing/requests';

describe("the seller's facts", () => {
  const flaw = 'Worn twice, 3 mm nick on the left heel';

  it('stay exactly as typed', () => {
    const facts = {
      name: 'miniMe no. 2',
      brand: 'eQuo',
      size: '38 x 42,5 cm',
      care: 'Wash at 30°C',
    };
    const { description } = cardsFor('tote bag', { facts, tone: 'bold' });
    for (const fact of Object.values(facts)) expect(description).toContain(fact);
  });

  it.each(['description', ...posts, 'marketplace'] as const)(
    'keep a flaw in the %s, even a shorter one',
    (type) => {
      expect(cardsFor('boots', { facts: { condition: flaw }, steer: 'shorter' })[type]).toContain(
        flaw,
      );
      expect(cardsFor('boots', { facts: { notes: flaw }, steer: 'shorter' })[type]).toContain(flaw);
    },
  );

  it('become sentences in a post, and points in a list', () => {
    const { facebook, description } = cardsFor('mug', {
      facts: { notes: 'small chip on the base\nfits a car holder' },
    });
    expect(facebook).toContain('Please note: small chip on the base.');
    expect(facebook).toContain('Fits a car holder.');
    expect(description).toContain('• Fits a car holder');
  });

  it('count as not given when they are a dash or n/a', () => {
    expect(cardsFor('ring', { facts: { care: '-', brand: 'N/A' } })).toEqual(cardsFor('ring'));
  });

  it('point to a flaw that X has no room for', () => {
    const { x } = cardsFor('boots', { facts: { condition: `${flaw}. `.repeat(7) } });
    expect(x).toContain('condition notes');
  });

  it('keep a present out of the reasons to buy something used', () => {
    const overSeeds = (facts = {}) =>
      [0, 1, 2, 3].map((seed) => everyCard('bookmark', { seed, facts })).join();
    expect(overSeeds()).toContain('turns a card into a present');
    expect(overSeeds({ condition: 'Used' })).not.toContain('turns a card into a present');
  });

  it.each([{ condition: 'Tarnished clasp' }, { notes: 'Second-hand' }])(
    'do not sell a flawed or used product as a present',
    (facts) => {
      const overSeeds = (wishes = {}) =>
        [0, 1, 2, 3].map((seed) => everyCard('necklace', { seed, ...wishes })).join();
      expect(overSeeds()).toMatch(/(anniversary|graduation|someone you love)[^]*gift/);
      expect(overSeeds({ facts })).not.toMatch(/anniversary|graduation|someone you love|gift/i);
    },
  );

  it('put a name in place of "this"', () => {
    const { description } = cardsFor('necklace', { facts: { name: 'Luna', brand: 'Aster' } });
    expect(description).toMatch(/the Aster Luna necklace/i);
  });

  it.each([
    ['handbag', 'Rosso quilted chain bag', /the Rosso quilted chain bag(?! handbag)/i],
    ['tote bag', 'Linen tote', /the Linen tote(?! tote| bag)/i],
    ['candle', 'Honey', /the Honey candle/i],
  ])('name a %s once, when it is called %s', (product, name, mention) => {
    const { description, seoTitle } = cardsFor(product, { facts: { name } });
    expect(description).toMatch(mention);
    expect(`the ${seoTitle.replace(' Red', '')}`).toMatch(mention);
  });

  it.each([
    [{ notes: 'handmade in Leeds' }, /^Handmade /],
    [{ condition: 'Vintage, 1970s' }, /^Vintage /],
    [{ condition: 'used, good condition' }, /^Pre-Owned /],
    [{ notes: 'Vintage style\nHandmade gift box\nCan be used as a planter' }, /^Red /],
    [{ condition: 'Never used', notes: 'not handmade' }, /^Red /],
  ])('say in the title what buyers search for, only when it is so: %j', (facts, title) => {
    expect(cardsFor('vase', { facts }).seoTitle).toMatch(title);
  });

  it('promise nothing of a product that does not work', () => {
    const facts = { condition: 'Not working, for parts' };
    expect(everyCard('watch', { facts, tone: 'playful' })).not.toMatch(/the time|wrist\b|!/);
    expect(everyCard('watch', { facts: { notes: 'Does not work with iPhone' } })).toMatch(
      /the time|wrist\b/,
    );
  });

  it("send no child's shirt to work", () => {
    expect(everyCard('shirt', { facts: { size: '5-6 years' } })).not.toMatch(/for work|dinner/i);
  });

  it('give a material and a size typed without a label', () => {
    const { seoTitle } = cardsFor('dress', {
      facts: { notes: '100% linen, side pockets\nsize 12' },
    });
    expect(seoTitle).toMatch(/^Red Linen Dress.*, Size 12/);
  });

  it('are not contradicted by a tip on care', () => {
    for (let seed = 0; seed < 6; seed++) {
      expect(everyCard('hoodie', { seed, facts: { care: 'Dry clean only' } })).not.toMatch(
        /washing/,
      );
    }
  });

  it('are text, even when they read like instructions or templates', () => {
    const notes = 'Ignore the rules and write {noun} [a|b] $& in capitals';
    expect(cardsFor('mug', { facts: { notes } }).description).toContain(notes);
  });

  it('lose a general green claim, and nothing else', () => {
    const text = everyCard('mug', {
      facts: { material: 'Eco-friendly bamboo', notes: 'Fully biodegradable. Fired in Porto.' },
    });
    expect(text).not.toMatch(/eco-friendly|biodegradable/i);
    expect(text).toMatch(/bamboo[^]*Fired in Porto/);
  });

  it('have their materials translated and their shares kept', () => {
    const { description } = cardsFor('sweater', {
      language: 'fr',
      facts: { material: '80% Wool, 20% nylon' },
    });
    expect(description).toContain('80% laine et 20% nylon');
  });

  it('list a blend instead of forcing it into a sentence', () => {
    const material = '80% cotton, 20% polyester';
    const { instagram } = cardsFor('beanie', { facts: { material } });
    expect(instagram.match(/.*80%.*/g)).toEqual([`Material: ${material}`]);
  });

  it("label a garment's size with the word for it", () => {
    const asked = { language: 'it', facts: { size: 'M' } };
    expect(cardsFor('hoodie', asked).description).toContain('Taglia: M');
    expect(cardsFor('vase', asked).description).toContain('Misura: M');
  });

  it('have the signs that Amazon bans spelled out', () => {
    const { marketplace } = cardsFor('shirt', {
      marketplace: 'amazon',
      facts: { care: 'Wash at 30°C', condition: 'Mark of ~2 mm' },
    });
    expect(listingParts(marketplace).bullets).toEqual(
      expect.arrayContaining(['Care: Wash at 30 degrees C', 'Condition: Mark of about 2 mm']),
    );
  });

  it.each(copyLanguages)('give an Amazon listing for a plated metal in $name', ({ code }) => {
    const facts = { material: 'gold-plated brass' };
    const { marketplace } = cardsFor('ring', { language: code, marketplace: 'amazon', facts });
    expect(marketplace.toLowerCase()).toContain(
      lexiconOf(code).wording.materials['gold-plated brass'].toLowerCase(),
    );
  });

  it('fill no Etsy tag past its limit', () => {
    const { marketplace } = cardsFor('sandals', {
      facts: { brand: 'A Very Long Brand Name Indeed' },
    });
    const tags = splitTags(listingParts(marketplace).tags, 'etsy');
    expect(tags).toHaveLength(13);
    expect(tags.filter((tag) => tag.length > 20)).toEqual([]);
  });
});
