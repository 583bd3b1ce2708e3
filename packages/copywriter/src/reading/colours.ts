import { plainColours, type Category, type PlainColour } from '#contract';

import type { ColourShares, Palette, PixelColour } from './pixel-colours';

/** How likely a model finds each colour to be the main one. They add up to 1. */
export type ColourBeliefs = Partial<Record<PlainColour, number>>;

/** What else each colour's pixels look like under shade, shine or a tinted light, and how surely. */
const alsoSeenAs: Record<PlainColour, ColourShares> = {
  black: { grey: 0.3 },
  white: { grey: 0.4, beige: 0.3 },
  grey: { white: 0.3, black: 0.3, blue: 0.15 },
  red: { pink: 0.4, orange: 0.3, brown: 0.2 },
  pink: { red: 0.4, purple: 0.3, beige: 0.2 },
  orange: { brown: 0.3, red: 0.2, yellow: 0.3 },
  yellow: { orange: 0.3, beige: 0.2 },
  green: { yellow: 0.1, beige: 0.1 },
  blue: { black: 0.15, purple: 0.3 },
  purple: { pink: 0.3, blue: 0.3 },
  brown: { orange: 0.5, beige: 0.3, red: 0.3, black: 0.15 },
  beige: { brown: 0.4, white: 0.2, yellow: 0.3 },
  gold: { yellow: 1, beige: 1, brown: 1, orange: 1 },
  silver: { grey: 1, white: 1, black: 0.3 },
  clear: { white: 1, grey: 1, black: 0.5, beige: 0.5 },
  multicoloured: {},
};

const metals: PlainColour[] = ['gold', 'silver'];

/** What a colour's share of the pixels is worth on its own, so that they can overrule the model. */
const PIXELS_ALONE = 0.08;
/** Models are slow to call a thing black, and quick to reach for a finish or a mixture. */
const trust: ColourBeliefs = {
  black: 2.5,
  grey: 0.7,
  silver: 0.6,
  clear: 0.5,
  multicoloured: 0.33,
};
/** Polished metal mirrors its surroundings, so a model calls a chain black, white or brown. */
const METAL_IN_JEWELLERY = 0.5;
/** A second colour goes into the text, so it must be plain to see. */
const SECOND_SHARE = 0.25;

function entriesOf(shares: ColourShares) {
  return Object.entries(shares) as [PixelColour, number][];
}

/** How much of the product could be this colour. */
function supportFor(colour: PlainColour, shares: ColourShares): number {
  const seen = entriesOf(shares);
  if (seen.length === 0) return 0;
  if (colour === 'multicoloured') return 1 - Math.max(...seen.map(([, share]) => share));
  const looks: ColourBeliefs = { ...alsoSeenAs[colour], [colour]: 1 };
  return seen.reduce((sum, [name, share]) => sum + share * (looks[name] ?? 0), 0);
}

/**
 * The model knows that a shaded white shirt is white and that a chain is gold; the pixels know how
 * much of each colour there is. The main colour needs both. The main one comes first.
 */
export function chooseColours(
  beliefs: ColourBeliefs,
  { likely, sure }: Palette,
  category: Category,
): PlainColour[] {
  const shares: ColourBeliefs = likely;
  const score = (colour: PlainColour) => {
    const prior = category === 'jewellery' && metals.includes(colour) ? METAL_IN_JEWELLERY : 0;
    const belief = (trust[colour] ?? 1) * ((beliefs[colour] ?? 0) + prior);
    return belief * supportFor(colour, likely) + PIXELS_ALONE * (shares[colour] ?? 0);
  };
  const main = plainColours.reduce((best, colour) => (score(colour) > score(best) ? colour : best));
  if (score(main) === 0) return [];
  // The other colours of metal and glass are reflections.
  if ([...metals, 'clear', 'multicoloured'].includes(main)) return [main];
  const others = entriesOf(sure)
    .filter(
      ([colour, share]) => share >= SECOND_SHARE && colour !== main && !alsoSeenAs[main][colour],
    )
    .sort(([, a], [, b]) => b - a)
    .map(([colour]) => colour);
  return [main, ...others.slice(0, 2)];
}
