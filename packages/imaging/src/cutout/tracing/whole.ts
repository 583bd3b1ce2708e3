import type { Embedding, Outline, PromptPoint } from '#models';

import {
  boundsOf,
  maskAbove,
  maskOf,
  planeOf,
  sumOf,
  type Mask,
  type Plane,
} from '../../pixels/plane';
import { distanceTo, paint, regionsOf } from '../../pixels/regions';
import { medianOver, readingsOf, shareOf, stabilityOf } from './logits';
import { affinityTo, surroundingsOf, type Surroundings } from './part';
import { boxPrompt, spreadPrompt } from './prompts';

/** What a whole adds to its part, and what it keeps of it, as shares of the part. */
const MIN_ADDED = 0.06;
const MIN_KEPT = 0.8;
/** Shares of the photo's top and sides that a first guess and a whole may lie along. */
const MAX_BORDER = { guess: 0.4, whole: 0.2 };
/** Shares of the part's edge that the rest touches: a sleeve, and the shirt around a print. */
const CONTACT = { joined: 0.1, surrounding: 0.9 };
const AMPLE_AFFINITY = 2;
const MIN_GROWTH = 1.06;
const FAINT = { lowest: -3.5, aboveGround: 2.5 };
const MIN_QUALITY = 0.9;
/** A whole is believed when these add up to more than 0. Shadows and grounds fall short. */
const CUES = { quality: 20, stability: 5, affinity: 0.4, bias: -21.9 };
/** A lower score will do when every first guess leads to a whole. */
const AGREED_SCORE = -1;
/** The model fills the loop of a necklace or a cord, whose cells are nowhere deeper than this. */
const THIN_CELLS = 2.5;
const EVERYTHING: PromptPoint[] = [
  { x: 0.01, y: 0.01, role: 'topLeft' },
  { x: 0.99, y: 0.99, role: 'bottomRight' },
];

/** The part with all that a reading joins to it, and what that adds. */
function grownBy(reading: Plane, { part, open }: Surroundings) {
  const whole = maskOf(part, (at) => reading.data[at] > 0 || part.data[at] > 0);
  for (const region of regionsOf(whole)) {
    if (!region.pixels.some((at) => part.data[at])) paint(whole, region, 0);
  }
  return { whole, added: maskOf(part, (at) => whole.data[at] > 0 && open.data[at] > 0) };
}

/** A vague reading, cut where its values fall in two, and positive on the part's side. */
function divided(reading: Plane, { part, border }: Surroundings): Plane {
  const [onPart, onBorder] = [medianOver(reading, part), medianOver(reading, border)];
  let level = (onPart + onBorder) / 2;
  for (let round = 0; round < 4; round++) {
    const [sums, counts] = [new Float64Array(2), new Float64Array(2)];
    for (const logit of reading.data) {
      sums[Number(logit > level)] += logit;
      counts[Number(logit > level)]++;
    }
    level = (sums[0] / counts[0] + sums[1] / counts[1]) / 2;
  }
  return planeOf(reading, (at) => Math.sign(onPart - onBorder) * (reading.data[at] - level));
}

/** Rough guesses at the whole: what the part's own reading faintly takes in, and all but the ground. */
async function guessesAt(
  embedding: Embedding,
  around: Surroundings,
  points: PromptPoint[],
  affinity: Plane,
): Promise<Plane[]> {
  const level = Math.min(
    0,
    Math.max(FAINT.lowest, medianOver(affinity, around.border) + FAINT.aboveGround),
  );
  return [
    planeOf(affinity, (at) => affinity.data[at] - level),
    divided((await readingsOf(embedding, EVERYTHING))[3], around),
    divided((await readingsOf(embedding, [...EVERYTHING, ...points]))[1], around),
  ];
}

/** How far a reading is to be believed as the part's whole. Above 0, it is. */
function scoreOf(reading: Outline, around: Surroundings, affinity: Plane): number {
  if (reading.quality < MIN_QUALITY) return -Infinity;
  const { part, open, ring, border } = around;
  const { whole, added } = grownBy(reading, around);
  const contact = shareOf(ring, whole);
  const isWhole =
    contact > CONTACT.joined &&
    sumOf(added) >= MIN_ADDED * sumOf(part) &&
    shareOf(border, added) <= MAX_BORDER.whole &&
    shareOf(part, maskAbove(reading, 0)) >= MIN_KEPT;
  if (!isWhole) return -Infinity;

  // The model sets a print apart from its shirt, but nothing else lies all around a product.
  const pull = contact > CONTACT.surrounding ? 0 : medianOver(affinity, added);
  // What lies within the part's bounds is most often the ground between two legs.
  const [inner, outer] = [part, whole].map((mask) => boundsOf(mask) ?? mask);
  const reachesOut = outer.width * outer.height > MIN_GROWTH * inner.width * inner.height;
  if (!reachesOut && pull < 0) return -Infinity;
  return (
    CUES.quality * reading.quality +
    CUES.stability * stabilityOf(reading, open) +
    CUES.affinity * Math.min(pull, AMPLE_AFFINITY) +
    CUES.bias
  );
}

/**
 * The finder is drawn to a print, a screen or a face, and may leave out what carries it. Gives the
 * outline of that whole object, if the outliner sees one clearly in the whole photo.
 */
export async function wholeObject(embedding: Embedding, part: Mask): Promise<Outline | null> {
  if (distanceTo(part, 0).data.every((depth) => depth <= THIN_CELLS)) return null;
  const points = spreadPrompt(part, 6, 'inside');
  const around = surroundingsOf(part);
  const affinity = (await affinityTo(embedding, part))[1];

  const guesses = await guessesAt(embedding, around, points, affinity);
  const answers = [];
  for (const guess of guesses) {
    const { whole, added } = grownBy(guess, around);
    const bounds = boundsOf(whole);
    if (!bounds || sumOf(added) < MIN_ADDED * sumOf(part)) continue;
    if (shareOf(around.border, added) > MAX_BORDER.guess) continue;

    const inside = [...points.slice(0, 3), ...spreadPrompt(added, 3, 'inside')];
    const readings = await readingsOf(embedding, [...boxPrompt(bounds, part), ...inside]);
    const scored = readings.map((reading) => ({
      reading,
      score: scoreOf(reading, around, affinity),
    }));
    answers.push(scored.reduce((a, b) => (b.score > a.score ? b : a)));
  }

  const best = answers.sort((a, b) => b.score - a.score).at(0);
  const allAgree = answers.filter(({ score }) => score > AGREED_SCORE).length === guesses.length;
  return best && (best.score > 0 || allAgree) ? best.reading : null;
}
