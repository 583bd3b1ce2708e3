import { plainColours, type Category, type PlainColour } from '#contract';
import type { Answer } from '#models';

import type { ColourShares, Palette, PixelColour } from './pixel-colours';

const otherNames: Record<PlainColour, string> = {
  black: 'jet',
  white: 'ivory off-white',
  grey: 'gray charcoal',
  red: 'maroon burgundy crimson scarlet',
  pink: 'magenta fuchsia rose peach',
  orange: 'coral amber rust',
  yellow: 'mustard',
  green: 'olive lime mint',
  blue: 'navy teal turquoise cyan aqua indigo',
  purple: 'violet lavender lilac',
  brown: 'bronze copper chestnut',
  beige: 'tan khaki cream nude',
  gold: 'golden',
  silver: 'chrome',
  clear: 'transparent',
  multicoloured: 'multicolored',
};

/** Every word that names a plain colour. */
export const colourWords = plainColours.flatMap((colour) => [
  colour,
  ...otherNames[colour].split(' '),
]);

export function plainColourOf(word: string): PlainColour | undefined {
  return plainColours.find(
    (colour) => colour === word || otherNames[colour].split(' ').includes(word),
  );
}

function firstColourIn(text: string): PlainColour | undefined {
  return text
    .toLowerCase()
    .split(/[^a-z-]+/)
    .map(plainColourOf)
    .find(Boolean);
}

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

/** What a colour is worth when the model did not name it, so that the pixels can overrule it. */
const UNNAMED = 0.05;
/** A colour with no more of the pixels than this is only a trim or a highlight. */
const TRIM_SHARE = 0.1;
/** The model calls almost anything pale white. */
const TRUST_IN_WHITE = 0.5;
/** Polished metal mirrors its surroundings, so the model calls a chain black, white or brown. */
const METAL_IN_JEWELLERY = 0.5;
/** A second colour goes into the text, so it must be plain to see. */
const SECOND_SHARE = 0.25;

function supportFor(colour: PlainColour, shares: ColourShares): number {
  const looks: Partial<Record<PlainColour, number>> = { ...alsoSeenAs[colour], [colour]: 1 };
  return entriesOf(shares).reduce((sum, [seen, share]) => sum + share * (looks[seen] ?? 0), 0);
}

function entriesOf(shares: ColourShares) {
  return Object.entries(shares) as [PixelColour, number][];
}

/**
 * The model knows that a shaded white shirt is white and that a chain is gold; the pixels know how
 * much of each colour there is. The main colour needs both. The main one comes first.
 */
export function chooseColours(
  answers: Answer[],
  { likely, sure }: Palette,
  category: Category,
): PlainColour[] {
  const shares: Partial<Record<PlainColour, number>> = likely;
  const score = (colour: PlainColour) => {
    const prior = category === 'jewellery' && metals.includes(colour) ? METAL_IN_JEWELLERY : 0;
    const belief = answers
      .filter(({ text }) => firstColourIn(text) === colour)
      .reduce((sum, { probability }) => sum + probability, prior);
    const support = Math.max(0, supportFor(colour, likely) - TRIM_SHARE);
    const trust = colour === 'white' ? TRUST_IN_WHITE : 1;
    return trust * belief * support + UNNAMED * (shares[colour] ?? 0);
  };
  const main = plainColours.reduce((best, colour) => (score(colour) > score(best) ? colour : best));
  if (score(main) === 0) return [];
  // The other colours of metal and glass are reflections.
  if ([...metals, 'clear'].includes(main)) return [main];
  const others = entriesOf(sure)
    .filter(
      ([colour, share]) => share >= SECOND_SHARE && colour !== main && !alsoSeenAs[main][colour],
    )
    .sort(([, a], [, b]) => b - a)
    .map(([colour]) => colour);
  return [main, ...others.slice(0, 2)];
}
