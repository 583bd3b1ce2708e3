import { categories, kinds, type Category, type PlainColour } from '#contract';

import { findRelative, relativeNames } from '../plan/relatives';

/** One name that the photo is matched against. */
export interface Entry {
  name: string;
  /** The kind that it names, or else the name itself. */
  product: string;
  category: Category;
  /** How readily it is believed. Sellers list far more cameras than camera straps. */
  weight: number;
}

const RARER_WEIGHT = 0.25;

/** These name a whole class, or something else when they stand alone. */
const unclear = new Set([
  ...'footwear, jewellery, jewelry, makeup, cookware, drink, dessert, console, dummy'.split(', '),
  ...'kitchen towel, overshirt, shrug, chain, throw, print, record'.split(', '),
]);

/** The relatives that are worn or carried, in families whose kinds differ in category. */
const worn: Partial<Record<Category, string>> = {
  clothing:
    'wetsuit, jersey, cycling jersey, leotard, tutu, nightdress, nightgown, sarong, cover up, beret, visor, braces, suspenders, pocket square, hijab, turban, bonnet, veil, top hat, baby hat, baby dress, lab coat, hi vis vest, kilt, kurta, abaya',
  shoes: 'cleats, roller skates, ice skates, pointe shoes, cycling shoes, ski boots',
  bag: 'camera bag, garment bag, drawstring bag, nappy bag, golf bag, cool bag, pannier',
  glasses: 'goggles, ski goggles, swimming goggles',
  jewellery: 'rosary, medal',
};

function categoryOfRelative(name: string): Category {
  const listed = categories.find((category) => worn[category]?.split(', ').includes(name));
  const family = findRelative(name)?.family;
  const kin = new Set(kinds.filter((kind) => kind.family === family).map((kind) => kind.category));
  return listed ?? (kin.size === 1 ? [...kin][0] : 'other');
}

const ofKinds = kinds.flatMap(({ id, synonyms, category }) => {
  const names = [id, ...synonyms];
  // A kind's names add up, so at full weight the kind with the most would win every close call.
  return names.map((name) => ({ name, product: id, category, weight: names.length ** -0.5 }));
});
const rarer = relativeNames.map((name) => ({
  name,
  product: name,
  category: categoryOfRelative(name),
  weight: RARER_WEIGHT,
}));

export const vocabulary: Entry[] = [...ofKinds, ...rarer].filter(
  ({ name }, at, all) => !unclear.has(name) && all.findIndex((one) => one.name === name) === at,
);

/** The words for each colour. The model knows navy better as navy than as blue. */
export const shades: Record<PlainColour, string[]> = {
  black: ['black'],
  white: ['white'],
  grey: ['grey', 'dark grey'],
  red: ['red', 'burgundy'],
  pink: ['pink'],
  orange: ['orange'],
  yellow: ['yellow'],
  green: ['green', 'olive green'],
  blue: ['blue', 'navy blue', 'light blue'],
  purple: ['purple'],
  brown: ['brown'],
  beige: ['beige'],
  gold: ['gold'],
  silver: ['silver'],
  clear: ['clear glass'],
  multicoloured: ['multicolor'],
};

/** Each shade is tried on these. Those that look most like the product count most. */
export const colouredThings =
  'dress t-shirt trousers shoes bag ring necklace sunglasses product bottle chair camera toy'.split(
    ' ',
  );

/** Every phrase whose meaning must be stored. */
export const phrases = [
  ...new Set([
    ...vocabulary.map(({ name }) => name),
    ...Object.values(shades)
      .flat()
      .flatMap((shade) => colouredThings.map((thing) => `${shade} ${thing}`)),
  ]),
];
