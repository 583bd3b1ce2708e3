import type { Outline } from '#models';

import { planeOf, type Plane } from '../../pixels/plane';
import { joined, less, SURE, UNSURE } from './logits';

/** A cell is worth having when the belief in it is above this. */
const BREAK_EVEN = 0.42;
const COST_OF_UNSURE_CELL = 0.35;
const GOOD_QUALITY = 0.9;
const COST_OF_POOR_QUALITY = 0.4;
/** A further step must gain this share of the product's area. */
const MIN_GAIN = 0.012;
const MAX_STEPS = 5;

const unsureness = (logit: number) => Math.max(0, 1 - Math.abs(logit) / UNSURE);

/** What adding (1) or taking away (-1) an outline would gain. */
function gainOf({ data, quality }: Outline, sign: number, current: Plane, belief: Plane): number {
  const doubt = COST_OF_POOR_QUALITY * Math.max(0, GOOD_QUALITY - quality);
  let gain = 0;
  for (let at = 0; at < data.length; at++) {
    const before = sign * current.data[at];
    const after = data[at];
    if (after <= before || after < -UNSURE) continue;
    if (before <= 0 && after > 0) gain += sign * (belief.data[at] - BREAK_EVEN) - doubt;
    gain -= COST_OF_UNSURE_CELL * (unsureness(after) - unsureness(before));
  }
  return gain;
}

/** Takes the outline that agrees best with the belief, then adds and subtracts others that help. */
export function assemble(pool: Outline[], belief: Plane, area: number): Plane {
  let current = planeOf(belief, () => -2 * SURE);
  for (let step = 0; step < MAX_STEPS; step++) {
    const moves = pool.flatMap((reading) =>
      (step === 0 ? [1] : [1, -1]).map((sign) => ({
        reading,
        sign,
        gain: gainOf(reading, sign, current, belief),
      })),
    );
    const best = moves.reduce((a, b) => (b.gain > a.gain ? b : a));
    if (step > 0 && best.gain < MIN_GAIN * area) break;
    current = (best.sign > 0 ? joined : less)(current, best.reading);
  }
  return current;
}
