import type { Size } from '#contract';
import type { Embedding } from '#models';

import { boundsOf, maskAbove, planeOf, sumOf, type Box, type Plane } from '../../pixels/plane';
import { resample } from '../../pixels/resample';
import { boundsInPhoto, frameAround } from '../frames';
import { gridOf } from '../view';
import { assemble } from './assemble';
import { carried, readingsOf, SURE } from './logits';
import { boxPrompt, spreadPrompt } from './prompts';

/** An outline runs off a side of its frame when it covers this share of that side. */
const SPILL_SHARE = 0.04;
const WIDENING = 0.45;
/** A product that takes less of its frame than this is worth a closer look. */
const LOOSE_FRAME = 0.3;
/** Beyond the first frame nothing is known, so the outliner has its way there. */
const OPEN_BELIEF = 0.45;
const REJECTED_BELIEF = 0.2;
/** The earlier outline competes too, in case the new frame misleads the outliner. */
const CARRIED_QUALITY = 0.7;

/** A better frame, if the outline runs off this one or is small in it. */
export function betterFrame(logits: Plane, frame: Box, photo: Size): Box | null {
  const mask = maskAbove(logits, 0);
  const bounds = boundsInPhoto(mask, frame);
  if (!bounds) return null;

  const { width, height, data } = mask;
  const spill = (isOpen: boolean, start: number, step: number, length: number) => {
    const side = Array.from({ length }, (_, at) => data[start + at * step]);
    const runsOff = isOpen && side.filter(Boolean).length > SPILL_SHARE * length;
    return runsOff ? WIDENING * Math.max(frame.width, frame.height) : 0;
  };
  const left = spill(frame.left > 0, 1, width, height);
  const right = spill(frame.left + frame.width < photo.width, width - 2, width, height);
  const top = spill(frame.top > 0, width, 1, width);
  const bottom = spill(frame.top + frame.height < photo.height, (height - 2) * width, 1, width);
  const better = frameAround(
    {
      left: bounds.left - left,
      top: bounds.top - top,
      width: bounds.width + left + right,
      height: bounds.height + top + bottom,
    },
    photo,
  );
  const isLoose = better.width * better.height < LOOSE_FRAME * frame.width * frame.height;
  return left + right + top + bottom > 0 || isLoose ? better : null;
}

/** Traces the same product in another frame. `view` is that frame on the earlier outline's grid. */
export async function retrace(embedding: Embedding, earlier: Plane, view: Box): Promise<Plane> {
  const grid = gridOf(embedding);
  const before = carried(earlier, grid, view, NaN);
  const isBeyond = (at: number) => Number.isNaN(before.data[at]);
  const logits = planeOf(grid, (at) => (isBeyond(at) ? -SURE : before.data[at]));
  const belief = planeOf(grid, (at) =>
    isBeyond(at) ? OPEN_BELIEF : logits.data[at] > 0 ? 1 : REJECTED_BELIEF,
  );
  const known = maskAbove(belief, OPEN_BELIEF + 0.1);
  const reach = boundsOf(resample(earlier, grid, view));
  if (!reach) return logits;

  const points = spreadPrompt(known, 6, 'inside');
  const pool = [
    ...(await readingsOf(embedding, points)),
    ...(await readingsOf(embedding, [...boxPrompt(reach, grid), ...points])),
    { ...logits, quality: CARRIED_QUALITY },
  ];
  return assemble(pool, belief, sumOf(known));
}
