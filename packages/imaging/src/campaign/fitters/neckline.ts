import type { GarmentCut } from './garment-cut';

/** Half an ellipse, in metres, that hangs from the level where the neck meets the shoulders. */
export interface Neckline {
  halfWidth: number;
  depth: number;
}

/** How far that level is above the middle of the shoulders. */
export const NECK_RISE = 0.03;

const CREW_NECK: Neckline = { halfWidth: 0.062, depth: 0.06 };
const HALF_WIDTHS = [0.062, 0.072, 0.085, 0.1];
const DEPTHS = Array.from({ length: 18 }, (_, step) => 0.05 + step * 0.005);
const BEARINGS = Array.from({ length: 21 }, (_, step) => (step - 10) * 0.11);
const PROBE = 0.004;
/** Levels of 255. A weaker edge than this is a crease or a print. */
const FAINTEST_EDGE = 12;

/**
 * A flat garment shows the inside of its back through the neck opening, where the neck must go.
 * The opening's edge is the curve with the same change of colour all along it.
 */
export function findNeckline({ worn: { small }, top, size }: GarmentCut): Neckline {
  const colourAt = ({ halfWidth, depth }: Neckline, bearing: number, outward: number) => {
    const x = Math.floor(top.x + ((halfWidth + outward) * Math.sin(bearing)) / size);
    const y = Math.floor(top.y + ((depth + outward) * Math.cos(bearing) - NECK_RISE) / size);
    const at = (y * small.width + x) * 4;
    return small.data[at + 3] > 200 ? small.data.subarray(at, at + 3) : undefined;
  };
  const contrastOf = (curve: Neckline) => {
    const steps = BEARINGS.map((bearing) => {
      const [inside, outside] = [-PROBE, PROBE].map((outward) => colourAt(curve, bearing, outward));
      return [0, 1, 2].map((channel) =>
        inside && outside ? outside[channel] - inside[channel] : 0,
      );
    });
    const median = (channel: number) =>
      steps.map((step) => step[channel]).sort((a, b) => a - b)[BEARINGS.length >> 1];
    return Math.hypot(median(0), median(1), median(2)) / Math.sqrt(3);
  };
  const candidates = HALF_WIDTHS.flatMap((halfWidth) =>
    DEPTHS.map((depth) => ({ halfWidth, depth })),
  );
  const scores = candidates.map((curve) => contrastOf(curve) * Math.min(1, 0.07 / curve.depth));
  const best = Math.max(...scores);
  return best > FAINTEST_EDGE ? candidates[scores.indexOf(best)] : CREW_NECK;
}
