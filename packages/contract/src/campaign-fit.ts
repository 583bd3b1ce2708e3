import { findKind, type Wear } from './kinds';
import type { Category, CutoutShape, Stance } from './product';

export const fitStyles = [
  'handbag',
  'backpack',
  'glasses',
  'shoes',
  'necklace',
  'earrings',
  'top',
  'dress',
  'held',
] as const;
export type FitStyle = (typeof fitStyles)[number];

export interface Fit {
  mode: 'worn' | 'carried' | 'held';
  style: FitStyle;
  /** What the figure will do, and which photo works best. */
  advice: string;
}

interface StyleRule {
  mode: Fit['mode'];
  outcome: string;
  bestPhoto: string;
  /** Whether this photo shows the product as it is seen on a person. */
  suits?: (shape: CutoutShape) => boolean;
}

const aspect = ({ width, height }: CutoutShape) => width / height;

/** Mean difference between the outline's lower edge and its mirror image, in heights. */
function lopsidedness({ footing }: CutoutShape): number {
  const gaps = footing.map((foot, column) => Math.abs(foot - (footing.at(-1 - column) ?? foot)));
  return gaps.reduce((sum, gap) => sum + gap, 0) / gaps.length;
}

/** One shoe from the side is long, or, if it is a boot, has a sole along all of its bottom edge. */
function isSideOn(shape: CutoutShape): boolean {
  const highestSole = Math.min(...shape.footing.slice(3, -3));
  return aspect(shape) > 1.35 ? highestSole > 0.62 : highestSole > 0.85;
}

const whole = (shape: CutoutShape) => shape.cutEdges.length === 0;

const rules: Record<Exclude<FitStyle, 'held'>, StyleRule> = {
  handbag: {
    mode: 'carried',
    outcome: 'The model carries it.',
    bestPhoto: 'a bag from the front with its handle up',
  },
  backpack: {
    mode: 'carried',
    outcome: 'The model carries it on her back and by its loop.',
    bestPhoto: 'a backpack upright, pockets towards the camera',
  },
  glasses: {
    mode: 'worn',
    outcome: 'The model wears them.',
    bestPhoto: 'glasses from the front, at the height of the lenses',
    suits: (shape) => whole(shape) && aspect(shape) > 2 && lopsidedness(shape) < 0.12,
  },
  shoes: {
    mode: 'worn',
    outcome: 'The model wears them.',
    bestPhoto: 'one flat shoe or boot from the side, at floor level',
    suits: (shape) => whole(shape) && isSideOn(shape),
  },
  necklace: {
    mode: 'worn',
    outcome: 'The model wears it.',
    bestPhoto: 'a necklace hanging or laid flat, clasp at the top',
    suits: (shape) => aspect(shape) < 1.6,
  },
  earrings: {
    mode: 'worn',
    outcome: 'The model wears one of them.',
    bestPhoto: 'earrings upright from the front, not touching each other',
  },
  top: {
    mode: 'worn',
    outcome: 'The model wears it.',
    bestPhoto: 'a top from the front, smooth and upright, sleeves by its sides',
    suits: (shape) => aspect(shape) > 0.4 && aspect(shape) < 1.7,
  },
  dress: {
    mode: 'worn',
    outcome: 'The model wears it.',
    bestPhoto: 'a dress from the front, smooth and upright',
    suits: (shape) => aspect(shape) < 1.1,
  },
};

/** For a product that has not been read, or that the seller has put in another category. */
const usualStyle: Record<Category, FitStyle> = {
  bag: 'handbag',
  glasses: 'glasses',
  shoes: 'shoes',
  jewellery: 'necklace',
  clothing: 'top',
  other: 'held',
};

const styleOfWear: Partial<Record<Wear, FitStyle>> = {
  hand: 'handbag',
  shoulder: 'handbag',
  back: 'backpack',
  eyes: 'glasses',
  feet: 'shoes',
  neck: 'necklace',
  ears: 'earrings',
  top: 'top',
  dress: 'dress',
};

function styleOf(category: Category, product: string | null): FitStyle {
  const kind = product === null ? undefined : findKind(product);
  if (kind?.category !== category) return usualStyle[category];
  return (kind.wear && styleOfWear[kind.wear]) ?? 'held';
}

/** Anything larger would hide the figure, so it is shown smaller than life. */
export const MAX_HELD_CM = 40;

function holding(stance: Stance, bestPhoto: string, reason = ''): Fit {
  const scale = stance.sizeCm > MAX_HELD_CM ? ', smaller than life' : '';
  const advice = `${reason}The model holds it${scale}. Works best: ${bestPhoto}.`;
  return { mode: 'held', style: 'held', advice };
}

export function planFit(
  category: Category,
  product: string | null,
  shape: CutoutShape,
  stance: Stance,
): Fit {
  const style = styleOf(category, product);
  if (style === 'held') return holding(stance, 'the product upright, from the front');

  const { mode, outcome, bestPhoto, suits } = rules[style];
  if (suits?.(shape) === false) {
    return holding(stance, bestPhoto, "It can't be worn from this photo's angle. ");
  }
  return { mode, style, advice: `${outcome} Works best: ${bestPhoto}.` };
}
