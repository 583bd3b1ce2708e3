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
}

const [top, dress] = [garment('top'), garment('dress')];

/** The first of each is the hero frame; each next one differs most from those before it. */
const sequences = {
  handbag: [
    ['forearm', onForearm, 0.62, 1.86],
    ['carry', inHand, 0.34, 1.3, 'mirrored'],
    ['walk', inHand, 0.3, 1.86],
    ['forearm', onForearm, 0.72, 1.5, 'mirrored'],
    ['carry', inHand, 0.28, 1.6],
    ['walk', inHand, 0.4, 1.18, 'mirrored'],
  ],
  handleless: [
    ['cradle', onPalm, 0.8, 1.86],
    ['carry', inHand, 0.44, 1.3, 'mirrored'],
    ['walk', inHand, 0.4, 1.86],
    ['palm', onPalm, 0.92, 1.6],
    ['raised', onPalm, 0.92, 1.86, 'mirrored'],
    ['walk', inHand, 0.5, 1.18, 'mirrored'],
  ],
  backpack: [
    ['back', onBack, 0.76, 1.86],
    ['carry', inHand, 0.3, 1.3, 'mirrored'],
    ['walk', inHand, 0.28, 1.86],
    ['back', onBack, 0.9, 1.6, 'mirrored'],
    ['carry', inHand, 0.26, 1.6],
    ['walk', inHand, 0.32, 1.14, 'mirrored'],
  ],
  hung: [
    ['walk', inHand, 0.26, 1.86],
    ['carry', inHand, 0.26, 1.3, 'mirrored'],
    ['cradle', onPalm, 0.8, 1.86],
    ['walk', inHand, 0.26, 1.14, 'mirrored'],
    ['carry', inHand, 0.26, 1.6],
    ['palm', onPalm, 0.9, 1.6, 'mirrored'],
  ],
  held: [
    ['raised', onPalm, 0.95, 1.86],
    ['palm', onPalm, 0.98, 1.6],
    ['cradle', onPalm, 0.78, 1.86],
    ['raised', onPalm, 1.2, 1.84, 'mirrored'],
    ['cradle', onPalm, 0.88, 1.5, 'mirrored'],
    ['palm', onPalm, 1.06, 1.5, 'mirrored'],
  ],
  heldSmall: [
    ['palm', onPalm, 1.04, 1.48],
    ['raised', onPalm, 1.2, 1.84],
    ['cradle', onPalm, 0.9, 1.4],
    ['palm', onPalm, 0.98, 1.6, 'mirrored'],
    ['raised', onPalm, 1, 1.86, 'mirrored'],
    ['cradle', onPalm, 0.86, 1.86, 'mirrored'],
  ],
  glasses: [
    ['face', glasses, 1.36, 1.85],
    ['glance', glasses, 1.17, 1.86],
    ['face', glasses, 1.48, 1.77, 'mirrored'],
    ['glance', glasses, 1.38, 1.85, 'mirrored'],
    ['face', glasses, 1.25, 1.9, 'mirrored'],
    ['glance', glasses, 1.43, 1.76],
  ],
  earrings: [
    ['profile', earrings, 1.44, 1.78],
    ['face', earrings, 1.38, 1.85],
    ['portrait', earrings, 1.3, 1.85, 'mirrored'],
    ['glance', earrings, 1.34, 1.84],
    ['profile', earrings, 1.48, 1.72, 'mirrored'],
    ['profile', earrings, 1.31, 1.86],
  ],
  necklace: [
    ['neck', necklace, 1.2, 1.605],
    ['portrait', necklace, 1.14, 1.86],
    ['face', necklace, 1.25, 1.85, 'mirrored'],
    ['neck', necklace, 1.25, 1.55, 'mirrored'],
    ['portrait', necklace, 1.18, 1.62, 'mirrored'],
    ['neck', necklace, 1.15, 1.61],
  ],
  shoes: [
    ['stride', shoes, -0.08, 0.9],
    ['stand', shoes, -0.07, 0.56],
    ['skip', shoes, -0.08, 0.9],
    ['stride', shoes, -0.16, 0.7],
    ['stand', shoes, -0.08, 0.91],
    ['skip', shoes, -0.12, 0.66],
  ],
  top: [
    ['top-front', top, 0.66, 1.86],
    ['top-away', top, 0.76, 1.86],
    ['top-front', top, 0.8, 1.6, 'mirrored'],
    ['top-away', top, 0.61, 1.92, 'mirrored'],
    ['top-away', top, 0.72, 1.6],
    ['top-front', top, 0.86, 1.84, 'mirrored'],
  ],
  dress: [
    ['dress-front', dress, 0.3, 1.87],
    ['dress-away', dress, 0.46, 1.86],
    ['dress-front', dress, 0.5, 1.6, 'mirrored'],
    ['dress-away', dress, 0.18, 1.92, 'mirrored'],
    ['dress-away', dress, 0.36, 1.6],
    ['dress-front', dress, 0.56, 1.85, 'mirrored'],
  ],
} satisfies Record<string, Row[]>;

/** Metres. Cloth this long hangs from a hand; a thing this small needs the camera closer. */
const HANGS_FROM = 0.45;
const SMALL = 0.1;

function sequenceFor(style: FitStyle, category: Category, product: Product): Row[] {
  if (style === 'handbag') return fitsOnForearm(product) ? sequences.handbag : sequences.handleless;
  if (style !== 'held') return sequences[style];
  if (category === 'clothing' && product.metres > HANGS_FROM) return sequences.hung;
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
  return sequenceFor(style, category, product).map(([plate, fitter, low, high, mirrored]) => ({
    plate,
    fitter,
    heights: [low, high],
    mirrored: (mirrored !== undefined) !== flipped,
  }));
}
