import type { Plane } from '../pixels/plane';

/** Depths that differ by this share over two rows are on two surfaces. */
const JUMP = 0.05;
/** In cells: about the length of a step along a plinth's far edge. */
const REACH = 5;

/**
 * The depth map draws a nearly level edge as a staircase, and so would a shadow that ends there.
 * Averaging along the rows beside such an edge turns the steps back into a slope.
 */
export function smoothAlongEdges(shadow: Plane, depth: Plane): void {
  const { width, height, data } = shadow;
  for (let y = 1; y < height - 1; y++) {
    const row = data.slice(y * width, (y + 1) * width);
    for (let x = REACH, at = y * width + x; x < width - REACH; x++, at++) {
      if (row[x - REACH] === row[x + REACH]) continue;
      let [sum, jump] = [0, 0];
      for (let step = -REACH; step <= REACH; step++) sum += row[x + step];
      for (let step = -REACH; step <= REACH; step += REACH) {
        jump = Math.max(jump, depth.data[at + step - width] / depth.data[at + step + width] - 1);
      }
      if (jump > JUMP) data[at] = sum / (2 * REACH + 1);
    }
  }
}
