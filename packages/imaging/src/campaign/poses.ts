import type { Category, FitStyle } from '#contract';

import { fitsOnForearm, inHand, onBack, onForearm, onPalm } from './fitters/carried';
import { garment } from './fitters/garment';
import { earrings, glasses } from './fitters/head';
import { necklace } from './fitters/necklace';
import { pointsRight, shoes } from './fitters/shoes';
import type { PlateName } from './plates';
import type { Product } from './product';
import type { Fitter } from './stage';

/** A plate, how the product goes on it, the heights in view, and whether the figure is mirrored. */
type Row = [PlateName, Fitter, low: number, high: number, 'mirrored'?];

export interface Pose {
  plate: PlateName;
  fitter: Fitter;
  /** Metres above the floor. The frame grows if the product needs more. */
  heights: [low: number, high: number];
  mirrored: boolean;
  /** How far the camera looks past the figure, in frame widths. */
  offCentre: number;
}

const [top, dress] = [garment('top'), garment('dress')];

/** Lets the product run out of the frame, which then only has to hold the middle of its top edge. */
function inDetail(fitter: Fitter): Fitter {
  return async (product, plate) => {
    const { extent, dress: draw } = await fitter(product, plate);
    const middle = { left: extent.left + extent.width / 2, top: extent.top, width: 0, height: 0 };
    return { extent: middle, dress: draw };
  };
}

/**
 * The first of each is the hero frame, and each next one differs most from those before it. Frames
 * that stop at the lips (1.6 m) lead, since they show the product largest.
 */
const sequences = {
  handbag: [
    ['forearm', onForearm, 0.74, 1.6],
    ['carry', inHand, 0.44, 1.2, 'mirrored'],
    ['walk', inHand, 0.4, 1.6],
    ['forearm', onForearm, 0.76, 1.36, 'mirrored'],
    ['walk', inHand, 0.44, 1.06, 'mirrored'],
    ['forearm', onForearm, 0.62, 1.86],
  ],
  handleless: [
    ['palm', onPalm, 1.02, 1.6],
    ['carry', inHand, 0.56, 1.18, 'mirrored'],
    ['cradle', onPalm, 0.9, 1.6],
    ['walk', inHand, 0.56, 1.14],
    ['walk', inHand, 0.5, 1.6, 'mirrored'],
    ['raised', onPalm, 0.98, 1.86],
  ],
  backpack: [
    ['back', onBack, 0.86, 1.85],
    ['carry', inHand, 0.36, 1.2, 'mirrored'],
    ['back', onBack, 0.92, 1.6, 'mirrored'],
    ['walk', inHand, 0.34, 1.6],
    ['carry', inHand, 0.3, 1.6],
    ['walk', inHand, 0.38, 1.06, 'mirrored'],
  ],
  hung: [
    ['walk', inHand, 0.26, 1.2],
    ['carry', inHand, 0.26, 1.6, 'mirrored'],
    ['cradle', onPalm, 0.86, 1.6],
    ['carry', inHand, 0.26, 1.1],
    ['palm', onPalm, 0.9, 1.6, 'mirrored'],
    ['walk', inHand, 0.26, 1.86, 'mirrored'],
  ],
  held: [
    ['palm', onPalm, 1.04, 1.6],
    ['cradle', onPalm, 0.94, 1.42],
    ['raised', onPalm, 1.14, 1.53],
    ['palm', onPalm, 1.1, 1.46, 'mirrored'],
    ['cradle', onPalm, 0.86, 1.6, 'mirrored'],
    ['raised', onPalm, 0.98, 1.86, 'mirrored'],
  ],
  heldSmall: [
    ['palm', onPalm, 1.1, 1.4],
    ['cradle', onPalm, 0.96, 1.3],
    ['raised', onPalm, 1.18, 1.52],
    ['palm', onPalm, 1.06, 1.6, 'mirrored'],
    ['cradle', onPalm, 0.92, 1.6, 'mirrored'],
    ['raised', onPalm, 0.97, 1.84, 'mirrored'],
  ],
  heldBulky: [
    ['cradle', onPalm, 0.86, 1.6],
    ['palm', onPalm, 0.9, 1.6, 'mirrored'],
    ['raised', onPalm, 0.94, 1.88],
    ['cradle', onPalm, 0.94, 1.48, 'mirrored'],
    ['palm', onPalm, 1.04, 1.58],
    ['raised', onPalm, 0.97, 1.84, 'mirrored'],
  ],
  glasses: [
    ['face', glasses, 1.44, 1.76],
    ['glance', glasses, 1.32, 1.84],
    ['face', glasses, 1.36, 1.84, 'mirrored'],
    ['glance', glasses, 1.44, 1.75, 'mirrored'],
    ['glance', glasses, 1.17, 1.85, 'mirrored'],
    ['face', glasses, 1.25, 1.85],
  ],
  earrings: [
    ['profile', earrings, 1.45, 1.73],
    ['face', earrings, 1.34, 1.63],
    ['portrait', earrings, 1.4, 1.77, 'mirrored'],
    ['profile', earrings, 1.4, 1.63, 'mirrored'],
    ['glance', earrings, 1.36, 1.84],
    ['profile', earrings, 1.31, 1.85],
  ],
  necklace: [
    ['neck', necklace, 1.24, 1.605],
    ['portrait', necklace, 1.16, 1.61],
    ['face', necklace, 1.25, 1.61, 'mirrored'],
    ['neck', necklace, 1.27, 1.54, 'mirrored'],
    ['portrait', necklace, 1.14, 1.85, 'mirrored'],
    ['neck', necklace, 1.15, 1.61],
  ],
  shoes: [
    ['stride', shoes, -0.1, 0.72],
    ['stand', shoes, -0.07, 0.56],
    ['skip', shoes, -0.08, 0.9],
    ['stand', shoes, -0.05, 0.36],
    ['stride', shoes, -0.2, 0.91],
    ['stand', shoes, -0.08, 0.91],
  ],
  top: [
    ['top-front', top, 0.72, 1.6],
    ['top-away', inDetail(top), 1.08, 1.61],
    ['top-front', top, 0.66, 1.86, 'mirrored'],
    ['top-away', top, 0.63, 1.61, 'mirrored'],
    ['top-front', inDetail(top), 1.16, 1.56],
    ['top-front', inDetail(top), 1.04, 1.85],
  ],
  dress: [
    ['dress-front', dress, 0.44, 1.6],
    ['dress-away', dress, 0.2, 1.61],
    ['dress-front', dress, 0.3, 1.87, 'mirrored'],
    ['dress-away', inDetail(dress), 1, 1.61, 'mirrored'],
    ['dress-front', dress, 0.6, 1.85],
    ['dress-away', dress, 0.4, 1.61, 'mirrored'],
  ],
} satisfies Record<string, Row[]>;

/** Metres. Cloth this long hangs from a hand; small things need a closer camera, bulky ones both hands. */
const HANGS_FROM = 0.45;
const SMALL = 0.14;
const BULKY = 0.3;

/** By pose. A set in which every frame is centred looks like a passport sheet. */
const OFF_CENTRE = [0, -0.07, 0, 0.11, 0.04, -0.05];

function sequenceFor(style: FitStyle, category: Category, product: Product): Row[] {
  if (style === 'handbag') return fitsOnForearm(product) ? sequences.handbag : sequences.handleless;
  if (style !== 'held') return sequences[style];
  if (category === 'clothing' && product.metres > HANGS_FROM) return sequences.hung;
  if (product.metres > BULKY) return sequences.heldBulky;
  return product.metres < SMALL ? sequences.heldSmall : sequences.held;
}

export function posesFor(
  style: FitStyle,
  category: Category,
  product: Product,
  seed: number,
): Pose[] {
  // The figure walks the way that the shoe points, since the product is never mirrored.
  const flipped = style === 'shoes' ? !pointsRight(product) : seed % 2 === 1;
  return sequenceFor(style, category, product).map(
    ([plate, fitter, low, high, mirrored], index) => ({
      plate,
      fitter,
      heights: [low, high],
      mirrored: (mirrored !== undefined) !== flipped,
      offCentre: OFF_CENTRE[index] * (flipped ? -1 : 1),
    }),
  );
}
