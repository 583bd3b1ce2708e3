import { describe, expect, it } from 'vitest';

import { cardTypes, kinds, tones } from '#contract';

import { lexiconOf } from './grammar/lexicon';
import { fill } from './grammar/template';
import { wordsIn } from './grammar/words';
import { cardsFor, everyCard, posts, requestFor } from './testing/requests';
import { writeCopy } from './write-copy';

/** The last words of each long sentence, which are the same whether it says "it" or "this mug". */
const endingsIn = (card: string) =>
  card
    .split(/\n+|(?<=[.?!]) /)
    .filter((sentence) => !sentence.startsWith('#'))
    .map(wordsIn)
    .filter((words) => words.length > 8)
    .map((words) => words.slice(-7).join(' '));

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

  it.each(tones)('shares no sentence between the cards of a set in the %s tone', (tone) => {
    const types = ['description', ...posts, 'marketplace'] as const;
    const repeated = kinds
      .filter((_, index) => index % 25 === tones.indexOf(tone))
      .flatMap(({ id }, seed) => {
        const all = Object.values(cardsFor(id, { tone, seed, types: [...types] })).flatMap(
          endingsIn,
        );
        return all.filter((ending, index) => all.indexOf(ending) !== index);
      });
    expect(repeated).toEqual([]);
  });

  it('gives ten mugs ten descriptions', () => {
    const descriptions = Array.from(
      { length: 10 },
      (_, seed) => cardsFor('mug', { seed, types: ['description'] }).description.split('\n')[0],
    );
    expect(new Set(descriptions).size).toBe(10);
  });

  it('contracts "it is" only where "it" is the subject', () => {
    const { grammar, kinds } = lexiconOf('en');
    const setting = {
      grammar: { ...grammar, polish: grammar.informal! },
      noun: kinds.mug.noun,
      values: {},
    };
    const text = 'Looking after it is easy, and it is not heavy, and it is yours.';
    expect(fill(text, setting, 'sentence')?.text).toBe(
      "Looking after it is easy, and it isn't heavy, and it's yours.",
    );
  });

  it("keeps clear of the sentences in the shop's other description of that kind", () => {
    const { uses } = lexiconOf('en').kinds.mug;
    for (let seed = 0; seed < 10; seed++) {
      const nearby = writeCopy(requestFor('mug', { seed, types: ['description'] }));
      const { description } = cardsFor('mug', { seed, nearby, types: ['description'] });
      // Two sentences may end in the same uses.
      const earlier = endingsIn(nearby[0].text).filter(
        (ending) => uses.filter((use) => ending.includes(use)).length < 2,
      );
      expect(endingsIn(description).filter((ending) => earlier.includes(ending))).toEqual([]);
    }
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
    expect(cardsFor('fernleaf', { facts: { brand } }).description).toContain('Fernleaf item');
    const named = cardsFor('fernleaf', { facts: { brand, name: 'Night serum' } });
    expect(named.description).toContain('Fernleaf Night serum');
  });

  it('takes no use in its title or search terms that its name has said', () => {
    const { seoTitle, keywords } = cardsFor('coffee mug');
    expect(seoTitle).not.toMatch(/for Coffee/);
    expect(keywords).not.toContain('for coffee');
  });

  it("takes its kind from the seller's name when the photo shows only packaging", () => {
    const { description } = cardsFor('bottle', { facts: { name: 'Rose Toner' } });
    expect(description).toMatch(/routine|moisturiser/);
  });

  it('is a mug with a cat on it, and not a mug for a cat', () => {
    expect(cardsFor('cat mug').seoTitle).toMatch(/^Red Cat Mug for (Coffee|Tea)/);
    expect(everyCard('cat mug')).not.toMatch(/\bpet/i);
  });

  it.each([
    ['en', 'pocket watch', /^Red Pocket Watch for Weddings/],
    ['fr', 'golf ball', /^Balle de golf rouge/],
    ['de', 'paper towels', /^Küchenrolle$/],
    ['es', 'storage box', /^Caja de almacenaje roja/],
  ] as const)('is not the kind that its name ends in, in %s: %s', (language, product, title) => {
    expect(cardsFor(product, { language }).seoTitle).toMatch(title);
  });

  it('adds only a true synonym to its title', () => {
    for (let seed = 0; seed < 5; seed++) {
      const [title] = cardsFor('sofa', { seed }).marketplace.split('\n');
      expect(title).toMatch(/^Red Sofa for Everyday Lounging(, (Couch|Settee)){2}$/);
    }
  });

  it('has uses and sentences of its own as a relative, unless a word makes it another thing', () => {
    expect(cardsFor('hammock').tiktok).toContain('Camping trips');
    expect(everyCard('tuning fork')).not.toMatch(/table|meal/i);
  });

  it('is not named by a colour that its material implies', () => {
    const facts = { material: 'stainless steel' };
    expect(everyCard('kettle', { colours: ['silver'], facts })).not.toMatch(/silver/i);
  });

  it('is not named by the colour of its packaging', () => {
    expect(everyCard('perfume', { colours: ['pink'] })).not.toMatch(/pink/i);
  });

  it.each([
    ['en', /^Multicoloured Sandals/, /multicoloured sandals/i, '#multicolouredsandals'],
    ['fr', /^Sandales multicolores/, /sandales multicolores/i, '#sandalesmulticolores'],
    ['de', /^Sandalen.*, mehrfarbig/, /bunten? Sandalen/i, '#buntesandalen'],
    ['es', /^Sandalias multicolores/, /sandalias multicolores/i, '#sandaliasmulticolores'],
    ['it', /^Sandali multicolore/, /sandali multicolore/i, '#sandalimulticolore'],
    ['pt', /^Sandália colorida/, /sandália colorida/i, '#sandaliacolorida'],
  ])('is multicoloured and no other colour in %s', (language, title, phrase, hashtag) => {
    const cards = cardsFor('sandals', { language, colours: ['multicoloured', 'red'] });
    expect(cards.seoTitle).toMatch(title);
    expect(cards.description).toMatch(phrase);
    expect(cards.instagram).toContain(hashtag);
    expect(Object.values(cards).join()).not.toMatch(
      /\b(red|rouge|rot|roj|ross|vermelh)(e|as|i)?s?\b/i,
    );
  });

  it('is not also multicoloured when it has a main colour', () => {
    expect(everyCard('dress', { colours: ['red', 'multicoloured'] })).not.toMatch(/multicol/i);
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
    ['de', 'backpack', 'red', /^Rucksack in Rot/, /(dieser rote|ein roter) Rucksack/i],
    ['de', 'dress', 'pink', /^Kleid in Rosa/, /diesem rosafarbenen Kleid|rosafarbenes? Kleid/i],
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
    expect(cardsFor('mug', { tone: 'bold', steer: 'warmer' }).instagram).toContain('☕');
  });
});
