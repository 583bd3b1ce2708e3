import { maskOf, planeOf, sumOf, type Mask } from '../../pixels/plane';
import { boxBlur } from '../../pixels/resample';
import type { Terrain } from './terrain';
import type { Sides } from './unmix';

/** Steps in brightness from pixel to pixel. A shadow deepens more slowly than any edge. */
const GENTLE_STEP = 6;
/** What a shadow leaves of the ground's light, and how far the product's own glow may tint it. */
const LIGHT = { least: 0.3, most: 1 };
const MAX_TINT = 40;

/**
 * The outline often closes over the shadow of a thin part, with the ground between the two. From
 * that ground, this follows the shadow in for as long as it only grows gently darker.
 */
export function shadowsFrom(
  gaps: Mask,
  { tones, ground }: Sides,
  { depth, cellAt, strands }: Terrain,
): Mask {
  if (sumOf(gaps) === 0) return gaps;
  const { width, values } = tones;
  const light = boxBlur(
    planeOf(tones, (at) => values[at * 3]),
    1,
  ).data;
  const isShade = (at: number) => {
    if (strands.data[cellAt[at]]) return false;
    const [usual] = ground.around(at);
    const share = values[at * 3] / usual?.brightness;
    if (!(share > LIGHT.least && share < LIGHT.most)) return false;
    const slope = Math.hypot(light[at + 1] - light[at - 1], light[at + width] - light[at - width]);
    const tint = Math.hypot(
      values[at * 3 + 1] - share * usual.warmth,
      values[at * 3 + 2] - share * usual.green,
    );
    return slope / 2 < GENTLE_STEP && tint < MAX_TINT;
  };

  const shadows = maskOf(gaps, () => false);
  const queue: number[] = [];
  gaps.data.forEach((isGap, at) => isGap && queue.push(at));
  for (const at of queue) {
    for (const next of [at - 1, at + 1, at - width, at + width]) {
      if (!(depth[next] > 0) || gaps.data[next] || shadows.data[next] || !isShade(next)) continue;
      shadows.data[next] = 1;
      queue.push(next);
    }
  }
  // More than the gaps themselves is no shadow, but a dull part of the product with a soft edge.
  return sumOf(shadows) <= sumOf(gaps) ? shadows : maskOf(gaps, () => false);
}
