import { describe, expect, it } from 'vitest';

import { cardTypes, kinds, listingParts, splitTags, tones } from '#contract';

import { cardsFor, requestFor } from './testing/requests';
import { writeCopy } from './write-copy';

const everyCard = (...args: Parameters<typeof cardsFor>) =>
  Object.values(cardsFor(...args)).join('\n');
const posts = ['instagram', 'tiktok', 'x', 'facebook'] as const;

describe('writing', () => {
  it('gives the same cards for a seed, and others for another', () => {
    expect(cardsFor('mug')).toEqual(cardsFor('mug'));
    expect(cardsFor('mug', { seed: 1 })).not.toEqual(cardsFor('mug'));
  });

  it('writes a card the same whichever others are asked for', () => {
    expect(cardsFor('mug', { types: ['x'] })).toEqual({ x: cardsFor('mug').x });
  });

  it('opens twenty products in twenty ways', () => {
    const twenty = kinds.filter((_, index) => index % 13 === 0).slice(0, 20);
    const openings = twenty.map(({ id }) =>
      cardsFor(id).description.split(' ').slice(0, 4).join(' '),
    );
    expect(new Set(openings).size).toBe(20);
  });

  it('shares no sentence between the description and the four posts', () => {
    const cards = cardsFor('backpack');
    const sentences = ['description', ...posts].flatMap((type) =>
      cards[type].split(/\n+|(?<=[.?]) /),
    );
    const long = sentences.filter((sentence) => sentence.split(' ').length > 8);
    expect(new Set(long).size).toBe(long.length);
  });

  it.each(['description', ...posts] as const)('writes the %s differently in each tone', (type) => {
    expect(new Set(tones.map((tone) => cardsFor('teapot', { tone })[type])).size).toBe(
      tones.length,
    );
  });

  it("signs with the shop's name, without calling the shop the maker", () => {
    const cards = cardsFor('sneakers', { shop: 'North Row' });
    expect(cards.seoTitle).toMatch(/ \| North Row$/);
    expect(cards.instagram).toContain('#northrow');
    expect(cards.marketplace).not.toContain('North Row');
  });

  it('refuses a language that it does not have, and names those it has', () => {
    expect(() => cardsFor('mug', { language: 'nl' })).toThrow(/"nl".*Deutsch/);
  });
});

describe('the product', () => {
  it('is gold-tone until the seller says gold', () => {
    expect(everyCard('ring', { colours: ['gold'] })).not.toMatch(/gold(?![ -]?tone)/i);
    const stated = cardsFor('ring', { colours: ['gold'], facts: { material: '14k gold' } });
    expect(stated.description).toContain('14k gold');
    expect(stated.description).not.toContain('gold-tone');
  });

  it('loses a material that only the reading gave it', () => {
    expect(everyCard('leather jacket')).not.toMatch(/leather/i);
  });

  it('keeps a narrower English name', () => {
    expect(cardsFor('apple juice').seoTitle).toMatch(/^Apple Juice/);
    expect(cardsFor('rucksack').seoTitle).toMatch(/^Red Rucksack/);
  });

  it.each([
    ['en', 'orange juice', /^Orange Juice/],
    ['fr', 'apple juice', /^Jus de pomme/],
    ['de', 'red wine', /^Rotwein/],
    ['es', 'a pair of cowboy boots', /^Botas camperas rojas/],
    ['fr', 'salt and pepper shakers', /^Salières et poivrières rouges/],
  ] as const)('keeps a variety in %s: %s', (language, product, title) => {
    expect(cardsFor(product, { language }).seoTitle).toMatch(title);
  });

  it('is not called by its brand when the label was misread as the product', () => {
    const brand = 'Fernleaf';
    expect(cardsFor('fernleaf', { facts: { brand } }).description).toContain('item from Fernleaf');
    const named = cardsFor('fernleaf', { facts: { brand, name: 'Night serum' } });
    expect(named.description).toContain('serum from Fernleaf');
  });

  it('takes no use in its title when its name has one', () => {
    expect(cardsFor('coffee mug').seoTitle).not.toContain(' for ');
  });

  it('is not named by the colour of its packaging', () => {
    expect(everyCard('perfume', { colours: ['pink'] })).not.toMatch(/pink/i);
  });

  it("takes the seller's colour over the photo's", () => {
    const { description } = cardsFor('mug', { facts: { notes: 'Colour: rust' } });
    expect(description).toContain('Colour: rust');
    expect(description).not.toMatch(/\bred\b/i);
  });

  it.each(['sleeping bag', 'napkin ring', 'dog coat'])(
    'gets no sentence of another kind when it is a %s',
    (product) => {
      const { description } = cardsFor(product);
      expect(description).toContain(product);
      expect(description).not.toMatch(/wear|outfit|carry|finger/);
    },
  );

  it('is known by its name in the language of the cards', () => {
    expect(cardsFor('Theiere', { language: 'fr' }).seoTitle).toMatch(/^Théière rouge/);
  });

  it('keeps a name that cannot be translated in every card', () => {
    for (const text of Object.values(cardsFor('astrolabe', { language: 'de' })))
      expect(text).toMatch(/astrolabe/i);
  });

  it.each([
    ['en', 'umbrella', 'orange', /^Orange Umbrella/, /(this|an) orange umbrella/i],
    ['fr', 'camera', 'white', /^Appareil photo blanc/, /(cet|un) appareil photo blanc\b/i],
    [
      'fr',
      'sunglasses',
      'white',
      /^Lunettes de soleil blanches/,
      /(ces|des) lunettes de soleil blanches/i,
    ],
    ['de', 'backpack', 'red', /^Roter Rucksack/, /(dieser rote|ein roter) Rucksack/i],
    [
      'de',
      'dress',
      'pink',
      /^Rosafarbenes Kleid/,
      /diesem rosafarbenen Kleid|rosafarbenes? Kleid/i,
    ],
    ['es', 'sneakers', 'blue', /^Zapatillas azules/, /(estas|unas) zapatillas azules/i],
    ['it', 'backpack', 'white', /^Zaino bianco/, /(questo|uno) zaino bianco/i],
    ['it', 'sandals', 'white', /^Sandali bianchi/, /(questi|dei) sandali bianchi/i],
    ['pt', 'mug', 'blue', /^Caneca azul/, /(esta|uma) caneca azul/i],
  ] as const)('agrees in %s as a %s in %s', (language, product, colour, title, phrase) => {
    const cards = cardsFor(product, { language, colours: [colour] });
    expect(cards.seoTitle).toMatch(title);
    expect(cards.description).toMatch(phrase);
  });
});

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

  it('are led in when they are not sentences', () => {
    const { facebook } = cardsFor('mug', {
      facts: { notes: 'small chip on the base\nfits a car holder' },
    });
    expect(facebook).toContain('Please note: small chip on the base.');
    expect(facebook).toContain('Good to know: fits a car holder.');
  });

  it('count as not given when they are a dash or n/a', () => {
    expect(cardsFor('ring', { facts: { care: '-', brand: 'N/A' } })).toEqual(cardsFor('ring'));
  });

  it('point to a flaw that X has no room for', () => {
    const { x } = cardsFor('boots', { facts: { condition: `${flaw}. `.repeat(7) } });
    expect(x).toContain('condition notes');
  });

  it('do not sell a flawed product as a present', () => {
    expect(cardsFor('necklace').description).toContain('present');
    expect(
      cardsFor('necklace', { facts: { condition: 'Tarnished clasp' } }).description,
    ).not.toContain('present');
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

  it('fill no Etsy tag past its limit', () => {
    const { marketplace } = cardsFor('sandals', {
      facts: { brand: 'A Very Long Brand Name Indeed' },
    });
    const tags = splitTags(listingParts(marketplace).tags, 'etsy');
    expect(tags).toHaveLength(13);
    expect(tags.filter((tag) => tag.length > 20)).toEqual([]);
  });
});

describe('regenerating', () => {
  it.each(cardTypes)('gives six different versions of the %s', (type) => {
    const avoid: string[] = [];
    for (let round = 0; round < 6; round++)
      avoid.push(writeCopy(requestFor('candle', { types: [type], avoid }))[0].text);
    expect(new Set(avoid).size).toBe(6);
  });

  it('still changes the text once every wording has been seen', () => {
    const avoid: string[] = [];
    for (let round = 0; round < 12; round++) {
      const [{ text }] = writeCopy(requestFor('astrolabe', { types: ['seoTitle'], avoid }));
      expect(text).not.toBe(avoid.at(-1));
      avoid.push(text);
    }
  });

  it.each(cardTypes)('makes the %s shorter when asked', (type) => {
    const before = cardsFor('backpack')[type];
    expect(
      cardsFor('backpack', { types: [type], avoid: [before], steer: 'shorter' })[type].length,
    ).toBeLessThan(before.length);
  });

  it("puts the brand's tone aside when steered plainer or warmer", () => {
    expect(cardsFor('mug', { tone: 'playful', steer: 'plainer' }).instagram).not.toMatch(/[!☕]/);
    expect(cardsFor('mug', { tone: 'bold', steer: 'warmer' }).instagram).toContain(
      'Some mornings deserve',
    );
  });
});
