import type { Embedding, Outline, PromptPoint } from '#models';

import {
  maskAbove,
  maskOf,
  planeOf,
  quantile,
  sumOf,
  type Mask,
  type Plane,
} from '../../pixels/plane';
import { distanceTo, meanOver, paint, regionsOf } from '../../pixels/regions';
import { readingsOf, stabilityOf, SURE } from '../tracing/logits';
import { spreadPrompt } from '../tracing/prompts';

/** This share of the product, which the tap's widest reading wants least, is taken as not meant. */
const UNRELATED_SHARE = 0.2;
/** A separate piece goes whole when a tap takes this much of it, so that no rim or lid is left. */
const MOST_OF_A_PIECE = 0.8;
/** The first reading is for prompts of several points. */
const FIRST_OF_ONE_POINT = 1;
/** A reading may be this much worse than the best and still win by taking in more. */
const QUALITY_SLACK = 0.25;
/** A tap removes a part, so a reading that takes more of the product than this is not meant. */
const MAX_REMOVED_SHARE = 0.8;
/** A reading that adds more than this share of the picture is the ground. */
const MAX_ADDED_SHARE = 0.6;
/** Two outlines of one edge differ by up to this many cells, which would leave a sliver. */
const SLIVER_CELLS = 2;
/** A piece that only the removed part held on to, and is this much smaller, goes with it. */
const CRUMB_SHARE = 0.1;

interface Place {
  x: number;
  y: number;
}

interface Tap {
  place: Place;
  keep: boolean;
  /** The cells that are kept so far. */
  kept: Mask;
}

/** The part of a reading that the finger is on. One tap never changes places far from it. */
function partAt(reading: Outline, { x, y }: Place): Mask {
  const mask = maskAbove(reading, 0);
  const column = Math.min(Math.floor(x * mask.width), mask.width - 1);
  const row = Math.min(Math.floor(y * mask.height), mask.height - 1);
  const isUnderFinger = (at: number) =>
    Math.hypot((at % mask.width) - column, Math.floor(at / mask.width) - row) <= SLIVER_CELLS;
  const away = distanceTo(mask, 1).data;
  const bridged = maskOf(mask, (at) => away[at] < SLIVER_CELLS);
  const part = maskOf(mask, () => false);
  for (const region of regionsOf(bridged)) {
    if (region.pixels.some(isUnderFinger)) paint(part, region, 1);
  }
  return part;
}

/** The largest part under the finger that scores nearly as well as any, and changes no more than it may. */
function choose(readings: Outline[], { place, keep, kept }: Tap): Plane | undefined {
  const options = readings.map((reading) => {
    const near = partAt(reading, place).data;
    const part = planeOf(reading, (at) =>
      near[at] ? reading.data[at] : Math.min(reading.data[at], -SURE / 2),
    );
    const changed = sumOf(maskOf(part, (at) => part.data[at] > 0 && kept.data[at] > 0 !== keep));
    return { part, changed, quality: reading.quality };
  });

  const limit = keep ? MAX_ADDED_SHARE * kept.data.length : MAX_REMOVED_SHARE * sumOf(kept);
  const bySize = options.filter(({ changed }) => changed > 0).sort((a, b) => b.changed - a.changed);
  const plausible = bySize.filter(({ changed }) => changed <= limit);
  const best = Math.max(...plausible.map(({ quality }) => quality));
  return (plausible.find(({ quality }) => quality >= best - QUALITY_SLACK) ?? bySize.at(-1))?.part;
}

/** Points on what the tap's widest reading wants least of the product. They say what is not meant. */
function elsewhere({ data }: Plane, kept: Mask): PromptPoint[] {
  const level = quantile(
    data.filter((_, at) => kept.data[at]),
    UNRELATED_SHARE,
  );
  return spreadPrompt(
    maskOf(kept, (at) => kept.data[at] > 0 && data[at] <= level),
    2,
    'outside',
  );
}

/** The outline of the part that a tap means. */
export async function tappedPart(embedding: Embedding, tap: Tap): Promise<Plane | null> {
  const { place, keep, kept } = tap;
  const point: PromptPoint = { ...place, role: 'inside' };
  const alone = (await readingsOf(embedding, [point])).slice(FIRST_OF_ONE_POINT);
  const first = choose(alone, tap);
  if (!first || keep) return first ?? null;

  const taken = maskAbove(first, 0);
  const piece = regionsOf(kept).find(
    (region) =>
      region.pixels.length > CRUMB_SHARE * sumOf(taken) &&
      meanOver(taken, region) > MOST_OF_A_PIECE,
  );
  if (piece) {
    paint(first, piece, SURE / 2);
    return withLeftovers(first, kept);
  }

  // What touches the product is parted from it best by a reading that is firm where it crosses it.
  const apart = await readingsOf(embedding, [point, ...elsewhere(alone[0], kept)]);
  const weighed = [...alone, ...apart].map((reading) => ({
    ...reading,
    quality: reading.quality * stabilityOf(reading, kept),
  }));
  return withLeftovers(choose(weighed, tap) ?? first, kept);
}

/** Grows a part that is being removed over the slivers and crumbs that it would leave. */
function withLeftovers(part: Plane, kept: Mask): Plane {
  const fromPart = distanceTo(maskAbove(part, 0), 1).data;
  const sound = maskOf(kept, (at) => kept.data[at] > 0 && fromPart[at] > SLIVER_CELLS);
  const crumbs = maskOf(kept, () => false);
  const largestCrumb = CRUMB_SHARE * sumOf(maskAbove(part, 0));
  for (const piece of regionsOf(sound).slice(1)) {
    const touches = piece.pixels.some((at) => fromPart[at] <= 2 * SLIVER_CELLS);
    if (!touches || piece.pixels.length > largestCrumb) continue;
    paint(sound, piece, 0);
    paint(crumbs, piece, 1);
  }
  const [fromSound, fromCrumb] = [sound, crumbs].map((mask) => distanceTo(mask, 1).data);
  const isLeftover = (at: number) =>
    Math.min(fromPart[at], fromCrumb[at]) <= 2 * SLIVER_CELLS && fromSound[at] > SLIVER_CELLS + 0.5;
  return planeOf(part, (at) =>
    isLeftover(at) ? Math.max(part.data[at], SURE / 2) : part.data[at],
  );
}
