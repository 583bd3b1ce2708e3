import { clamp } from '#contract/plain';

import { density, falloff, groundDensity, SHADE, type LocalColours } from './local-colours';
import type { Tones } from './palette';

/** Only the commonest colours of each side are tried as the two parts of a blend. */
const BLENDED_BLOBS = 4;
/** The density of a colour that neither side has shown. */
const UNSEEN = 1e-7;
const BLEND_ODDS = { hard: 1, fur: 4 };
const CLEARLY_OUTSIDE = -0.3;

export interface Sides {
  tones: Tones;
  product: LocalColours;
  ground: LocalColours;
}

export interface Opacity {
  alpha: number;
  variance: number;
}

/**
 * Weighs three accounts of a pixel's colour: all product, all ground, or a blend of one colour of
 * each. `logOdds` is how far the outline alone favours the product.
 */
export function unmix(
  { tones, product, ground }: Sides,
  at: number,
  logOdds: number,
  furry: number,
): Opacity {
  const [fronts, backs] = [product.around(at), ground.around(at)];
  const lean = Math.exp(logOdds / 2);
  const blendOdds = BLEND_ODDS.hard + furry * (BLEND_ODDS.fur - BLEND_ODDS.hard);
  // Outside a hard outline, even a very dark pixel is likelier the shadow where the product rests.
  const deepest = logOdds < CLEARLY_OUTSIDE && furry === 0 ? SHADE.contact : SHADE.soft;
  const solid = lean * (density(fronts, tones, at) + UNSEEN);
  let total = solid + (groundDensity(backs, tones, at, deepest) + UNSEEN) / lean;
  let sum = solid;
  let squares = solid;

  for (let back = 0; back < Math.min(backs.length, BLENDED_BLOBS); back++) {
    const behind = backs[back];
    const seen0 = tones.values[at * 3] - behind.brightness;
    const seen1 = tones.values[at * 3 + 1] - behind.warmth;
    const seen2 = tones.values[at * 3 + 2] - behind.green;
    const seen = seen0 * seen0 + seen1 * seen1 + seen2 * seen2;
    for (let front = 0; front < Math.min(fronts.length, BLENDED_BLOBS); front++) {
      const ahead = fronts[front];
      const full0 = ahead.brightness - behind.brightness;
      const full1 = ahead.warmth - behind.warmth;
      const full2 = ahead.green - behind.green;
      const contrast = full0 * full0 + full1 * full1 + full2 * full2 + 1e-3;
      const along = seen0 * full0 + seen1 * full1 + seen2 * full2;
      const alpha = clamp(along / contrast, 0.05, 0.95);
      const miss = seen - 2 * alpha * along + alpha * alpha * contrast;
      const variance = alpha * ahead.variance + (1 - alpha) * behind.variance;
      const spread = 2 * Math.PI * variance;
      const odds = blendOdds * (alpha * Math.min(lean, 1) + (1 - alpha) * Math.min(1 / lean, 1));
      const weight =
        (odds * ahead.share * behind.share * falloff(miss, variance)) /
        (spread * Math.sqrt(contrast + spread));
      total += weight;
      sum += weight * alpha;
      squares += weight * (alpha * alpha + Math.min(variance / contrast, 0.1));
    }
  }
  const alpha = sum / total;
  return { alpha, variance: squares / total - alpha * alpha };
}
