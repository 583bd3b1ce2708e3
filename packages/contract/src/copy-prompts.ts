import type { FactName } from './copy';
import { type Family, findKind } from './kinds';

export interface FactPrompt {
  name: FactName;
  question: string;
  example: string;
}

const material = (example: string): FactPrompt => ({
  name: 'material',
  question: 'What is it made of?',
  example,
});
const size = (example: string): FactPrompt => ({
  name: 'size',
  question: 'What size is it?',
  example,
});
const amount = (example: string): FactPrompt => ({
  name: 'size',
  question: 'How much is in it?',
  example,
});
const care = (example: string): FactPrompt => ({
  name: 'care',
  question: 'How is it looked after?',
  example,
});
const note = (question: string, example: string): FactPrompt => ({
  name: 'notes',
  question,
  example,
});
const condition: FactPrompt = {
  name: 'condition',
  question: 'Is it new or used? Name any flaws.',
  example: 'Used twice, small mark on the back',
};
const brand: FactPrompt = {
  name: 'brand',
  question: 'Which brand is it?',
  example: 'The name on the label',
};
const model: FactPrompt = {
  name: 'name',
  question: 'Which model or title is it?',
  example: 'As printed on it',
};

const promptGroups: [Family[], FactPrompt[]][] = [
  [
    ['handbags', 'travel', 'pocket'],
    [material('Cotton canvas'), size('38 x 42 cm'), condition],
  ],
  [
    ['eyewear'],
    [
      size('52-18-145 mm'),
      material('Acetate'),
      note('What are the lenses?', 'Category 3, polarised'),
    ],
  ],
  [['shoes'], [size('EU 39'), material('Suede'), condition]],
  [['jewellery'], [material('Gold-plated brass'), size('45 cm chain'), care('Keep dry')]],
  [
    ['tops', 'layers', 'dresses', 'bottoms', 'lounge', 'underwear', 'beach'],
    [size('M'), material('100% cotton'), care('Machine wash at 30°C')],
  ],
  [
    ['winter', 'accessories'],
    [material('Merino wool'), size('One size'), condition],
  ],
  [
    ['baby', 'toys', 'games'],
    [note('Which ages is it for?', 'From 3 years'), material('Cotton'), size('25 cm')],
  ],
  [
    ['fragrance'],
    [amount('50 ml'), note('What does it smell of?', 'Notes of fig and cedar'), brand],
  ],
  [
    ['care', 'makeup'],
    [
      size('100 ml'),
      note('What is in it, and who is it for?', 'With shea butter, for dry skin'),
      brand,
    ],
  ],
  [
    ['teaCoffee', 'table', 'kitchen'],
    [size('350 ml'), material('Stoneware'), care('Dishwasher safe')],
  ],
  [
    ['decor', 'lighting'],
    [size('25 cm tall'), material('Ceramic'), condition],
  ],
  [['wall'], [size('30 x 40 cm'), note('Does it come framed?', 'Unframed'), condition]],
  [['furniture'], [size('120 x 60 x 75 cm'), material('Oak'), condition]],
  [['textiles'], [size('50 x 50 cm'), material('Linen'), care('Machine wash at 30°C')]],
  [['plants'], [size('40 cm tall'), note('What comes with it?', 'Pot included')]],
  [
    ['stationery', 'paper'],
    [size('A5'), note('What is inside?', '160 dotted pages')],
  ],
  [
    ['tech', 'photo', 'music'],
    [brand, model, condition],
  ],
  [
    ['sweets', 'pantry', 'drinks'],
    [amount('250 g'), note('What are the ingredients and allergens?', 'Contains nuts and milk')],
  ],
];

const scent = note('What does it smell of?', 'Fig and cedar');

/** Kinds that buyers judge by other things than the rest of their family. */
const kindPrompts: [string[], FactPrompt[]][] = [
  [
    ['candle', 'wax melts'],
    [
      note('What is the scent, and how long does it last?', 'Fig and cedar, 40 hours'),
      material('Soy wax'),
      size('200 g'),
    ],
  ],
  [
    ['reed diffuser', 'essential oil'],
    [scent, amount('100 ml')],
  ],
  [
    ['coffee', 'tea'],
    [
      amount('250 g'),
      note('Where is it from, and how does it taste?', 'From Peru, with notes of cocoa'),
    ],
  ],
  [['watch'], [brand, size('38 mm case'), condition]],
  [
    ['book', 'vinyl record', 'video game', 'trading card'],
    [model, condition],
  ],
  [['phone case'], [note('Which phone does it fit?', 'The exact model'), material('Silicone')]],
  [['ring'], [material('Sterling silver'), size('UK N'), care('Keep dry')]],
  [
    ['earrings', 'hoop earrings', 'stud earrings'],
    [material('Sterling silver'), size('2 cm'), care('Keep dry')],
  ],
];

const usualPrompts = [
  note('What is it for, and what sets it apart?', 'In your own words'),
  size('30 x 20 cm'),
  condition,
];

/** The two or three facts that buyers of this kind of product look for first. */
export function factsToAskFor(product: string): FactPrompt[] {
  const kind = findKind(product);
  if (!kind) return usualPrompts;
  const group =
    kindPrompts.find(([ids]) => ids.includes(kind.id)) ??
    promptGroups.find(([families]) => families.includes(kind.family));
  return group?.[1] ?? usualPrompts;
}
