import type { Size } from './frames';
import type { CutoutShape } from './product';

/** Columns whose lowest point is within this share of the long side are part of the base. */
const BASE_BAND = 0.2;
/**
 * Shares of the height. A plate or a pie is widest halfway down, where a bowl is widest higher and
 * a jar lower, and a quarter of the way across it is nearly at its lowest.
 */
const LOW = { wideness: 0.9, waistFrom: 0.42, waistTo: 0.72, quarters: 0.85 };

/** The upright box around a turned one. */
export function turnedSize({ width, height }: Size, degrees: number): Size {
  const cos = Math.abs(Math.cos((degrees * Math.PI) / 180));
  const sin = Math.abs(Math.sin((degrees * Math.PI) / 180));
  return { width: width * cos + height * sin, height: width * sin + height * cos };
}

/** How far the middle of the product's base lies above its front edge, in pixels of the cut-out. */
export function depthOfBase({ footing, width, height }: CutoutShape): number {
  const rises = footing
    .map((lowest) => (1 - lowest) * height)
    .filter((rise) => rise < Math.min(height, BASE_BAND * Math.max(width, height)))
    .sort((a, b) => a - b);
  return rises.at(Math.floor(0.7 * rises.length)) ?? 0;
}

/** How far the turned product reaches below its centre, in pixels of the cut-out. */
export function dropBelowCentre(shape: CutoutShape, degrees: number): number {
  const footingIsLowest = degrees !== 0 && Math.abs(degrees) <= 45 && shape.footing.some(Boolean);
  if (!footingIsLowest) return turnedSize(shape, degrees).height / 2;
  const turn = (degrees * Math.PI) / 180;
  const drops = shape.footing.map((lowest, column) => {
    const x = ((column + 0.5) / shape.footing.length - 0.5) * shape.width;
    return x * Math.sin(turn) + (lowest - 0.5) * shape.height * Math.cos(turn);
  });
  return Math.max(...drops);
}

/** Seen from above, its far edge is on the ground too, so what looks like height is depth. */
export function isLow({ footing, width, height, cutEdges }: CutoutShape): boolean {
  const lowestAt = (across: number) => footing[Math.round(across * (footing.length - 1))];
  const isRound = (end: number, quarter: number) =>
    lowestAt(end) > LOW.waistFrom &&
    lowestAt(end) < LOW.waistTo &&
    lowestAt(quarter) > LOW.quarters;
  return (
    width > LOW.wideness * height &&
    (cutEdges.includes('left') || isRound(0, 0.25)) &&
    (cutEdges.includes('right') || isRound(1, 0.75))
  );
}
