import { boundsOf, growBox } from '../pixels/plane';
import type { Matte } from './matting/lift';

/** Shares of the product's height: its base, and how far round that the ground is looked at. */
const BASE = { height: 0.15, margin: 0.04 };
/** Grass has this much more green than blue, which paint and cloth in mint or teal have not. */
const GREEN_OVER_BLUE = 1.25;
const MIN_GREEN_SHARE = 0.75;
/** The mean step in green from pixel to pixel, which is far lower on green paper. */
const MIN_STEP = 7;

/** Whether the product was photographed in grass, whose blades will then lie over its base. */
export function standsInGrass({ picture: { data }, alpha }: Matte): boolean {
  const bounds = boundsOf(alpha, 0.5);
  if (!bounds) return false;
  const height = BASE.height * bounds.height;
  const base = { ...bounds, top: bounds.top + bounds.height - height, height };
  const around = growBox(base, BASE.margin * bounds.height, alpha);

  let [ground, green, steps] = [0, 0, 0];
  for (let y = around.top; y < around.top + around.height; y++) {
    for (let x = around.left + 1; x < around.left + around.width; x++) {
      const at = y * alpha.width + x;
      if (alpha.data[at] > 0) continue;
      ground++;
      const level = data[at * 3 + 1];
      if (level <= data[at * 3] || level <= GREEN_OVER_BLUE * data[at * 3 + 2]) continue;
      green++;
      steps += Math.abs(level - data[(at - 1) * 3 + 1]);
    }
  }
  return green > MIN_GREEN_SHARE * ground && steps > MIN_STEP * green;
}
