import {
  maskAbove,
  maskOf,
  meanOf,
  quantile,
  sumOf,
  type Mask,
  type Plane,
} from '../../pixels/plane';
import { regionsOf } from '../../pixels/regions';
import type { Raster } from '../../types';
import type { Finding } from '../finding/find';
import { stretch } from '../view';
import type { Tracing } from './trace';

/** Steps in colour, out of 255, across the outline: none to speak of, and white on white. */
const STEP = { none: 7, faint: 14 };
/** Unsure cells for each step of the outline's length. A crisp outline has under one. */
const UNSURE_WIDTH = { doubtful: 2, vague: 2.5, inFeaturelessPhoto: 2 };
/** Likely cells that the outline left out, as a share of its area. */
const MISSED = { doubtful: 0.12, disputed: 1 };
const LIKELY = 0.6;
/** Thin things leave this much of their frame empty, and always seem broken or incomplete. */
const THIN_SHARE = 0.12;
const PROPS_SHARE = 0.1;
const PIECE = { minShare: 0.015, pairShare: 0.6 };

/**
 * A `vague` outline has a wide, unsure edge. A `disputed` one follows no edge at all, or is far
 * smaller than what the finder saw: it is a mere part, or no product.
 */
export type Verdict = 'sound' | 'doubtful' | 'vague' | 'disputed';

/** One piece is a product and two of a size are a pair. Anything else may hold a prop. */
function hasOddPieces(mask: Mask): boolean {
  const [largest, ...others] = regionsOf(mask).map(({ pixels }) => pixels.length);
  const pieces = others.filter((area) => area > PIECE.minShare * largest);
  return pieces.length > 1 || pieces.some((area) => area < PIECE.pairShare * largest);
}

/** The change in colour across each step of the outline. */
function stepsAcross({ data: inside, width, height }: Mask, { data }: Raster): Float32Array {
  const change = (a: number, b: number) =>
    Math.max(...[0, 1, 2].map((band) => Math.abs(data[a * 3 + band] - data[b * 3 + band])));
  const steps: number[] = [];
  for (let y = 1; y < height - 2; y++) {
    for (let at = y * width + 1; at < (y + 1) * width - 2; at++) {
      for (const next of [1, width]) {
        if (inside[at] === inside[at + next]) continue;
        steps.push(Math.max(change(at - next, at + next), change(at, at + 2 * next)));
      }
    }
  }
  return Float32Array.from(steps);
}

export async function followsAnEdge(picture: Raster, logits: Plane): Promise<boolean> {
  const mask = maskAbove(logits, 0);
  return quantile(stepsAcross(mask, await stretch(picture, mask)), 0.5) >= STEP.none;
}

/**
 * Whether there is a product at all, and whether the seller should check it. A refusal cannot be
 * tapped away, so it takes an outline that follows no edge, or two models that plainly disagree.
 */
export async function judge(
  picture: Raster,
  tracing: Tracing,
  logits: Plane,
  finding: Finding,
): Promise<Verdict> {
  const mask = maskAbove(logits, 0);
  const area = sumOf(mask);
  const steps = stepsAcross(mask, await stretch(picture, mask));
  const step = quantile(steps, 0.5);
  if (step < STEP.none) return 'disputed';

  const unsureWidth = sumOf(maskOf(mask, (at) => Math.abs(logits.data[at]) < 1)) / steps.length;
  const traced = maskAbove(tracing.logits, 0);
  const left = maskOf(mask, (at) => tracing.belief.data[at] > LIKELY && !traced.data[at]);
  const missed = sumOf(left) / sumOf(traced);
  const isVague = unsureWidth > UNSURE_WIDTH.inFeaturelessPhoto;
  if (isVague && step < STEP.faint) return 'disputed';
  if (missed > MISSED.disputed * (isVague ? 1 : 3)) return 'disputed';
  if (unsureWidth > UNSURE_WIDTH.vague) return 'vague';

  const isDoubtful =
    finding.isWeak ||
    unsureWidth > UNSURE_WIDTH.doubtful ||
    (meanOf(mask) > THIN_SHARE && (missed > MISSED.doubtful || hasOddPieces(mask))) ||
    area < (1 - PROPS_SHARE) * sumOf(traced);
  return isDoubtful ? 'doubtful' : 'sound';
}
