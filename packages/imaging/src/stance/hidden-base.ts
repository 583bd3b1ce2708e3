import type { Silhouette } from './silhouette';

/** Shares of the height: the rows that show the product's axis, and those that hold its base. */
const BODY = { from: 0.2, to: 0.7 };
const BASE_FROM = 0.7;
/** Shares of the width. A sound base is convex, as a box's is, or the same on both sides. */
const TRUE_TO_AXIS = 0.03;
const MIN_NOTCH = 0.012;
const MIN_LOPSIDEDNESS = 0.035;
const SPARE = 0.02;
/** Cropping away more of the height than this would be worse than the notches. */
const MOST_HIDDEN = 0.22;

/** How far the underside at `x` lies above the tautest line between two of its other points. */
function notchAt(bottoms: number[], x: number, top: number): number {
  let deepest = 0;
  for (let left = 0; left < x; left++) {
    for (let right = x + 1; right < bottoms.length; right++) {
      if (Math.min(bottoms[left], bottoms[right]) < top) continue;
      const taut = bottoms[left] + ((bottoms[right] - bottoms[left]) * (x - left)) / (right - left);
      deepest = Math.max(deepest, taut - bottoms[x]);
    }
  }
  return deepest;
}

/**
 * Cloth or leaves in front of a jar or a bowl bite into its base. Returns the share of the height,
 * from the bottom, that holds those notches, or undefined if the base is sound.
 */
export function hiddenBaseOf({ rows, bottoms, width, height }: Silhouette): number | undefined {
  const body = rows.slice(BODY.from * height, BODY.to * height).flatMap((row) => row ?? []);
  const isOneUprightThing = body.every(
    ({ left, right, count }) =>
      Math.abs(left + right + 1 - width) < 2 * TRUE_TO_AXIS * width &&
      right - left - count < TRUE_TO_AXIS * width,
  );
  if (!isOneUprightThing) return undefined;

  const top = BASE_FROM * height;
  const slack = Math.ceil(TRUE_TO_AXIS * width);
  const opposite = (x: number) =>
    Math.min(...bottoms.slice(Math.max(0, width - 1 - x - slack), width - x + slack));
  const bitten = bottoms.filter(
    (bottom, x) => bottom > top && opposite(x) - bottom > MIN_LOPSIDEDNESS * width,
  );
  const isNotched = bottoms.some(
    (bottom, x) => bottom > top && notchAt(bottoms, x, top) > MIN_NOTCH * width,
  );
  if (!isNotched || bitten.length < slack) return undefined;
  const share = 1 - Math.min(...bitten) / height + SPARE;
  return share < MOST_HIDDEN ? share : undefined;
}
