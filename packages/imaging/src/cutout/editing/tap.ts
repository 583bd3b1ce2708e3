import type { Embedding, Outline, PromptPoint } from '#models';

import { maskAbove, maskOf, planeOf, sumOf, type Mask, type Plane } from '../../pixels/plane';
import { distanceTo, meanOver, paint, regionMask, regionsOf } from '../../pixels/regions';
import { readingsOf, shareOf, stabilityOf, SURE } from '../tracing/logits';
import { pointPrompt } from '../tracing/prompts';
import { CRUMB_SHARE, SLIVER_CELLS, withLeftovers } from './leftovers';

/** The first reading is for prompts of several points. */
const FIRST_OF_ONE_POINT = 1;
/** A reading may be this much worse than the best and still win by adding more. */
const QUALITY_SLACK = 0.25;
/** A reading that adds more than this share of the picture is the ground. */
const MAX_ADDED_SHARE = 0.6;
/** A tap removes a part, so a reading that takes more of the product than this is not meant. */
const MAX_REMOVED_SHARE = 0.8;
/** A separate piece goes whole when a tap takes this much of it, so that no rim or lid is left. */
const MOST_OF_A_PIECE = 0.8;
/** A whole piece cuts nothing, so it would always win. One with this share likely holds the product. */
const WHOLE_PIECE = { cost: 0.25, mainShare: 0.55, mainCost: 1 };
/** A finger may miss a small part by this many cells. It is then moved this deep into it. */
const FINGER = { reach: 6, depth: 2 };
/** A keeping tap this near to the product repairs it, and one this near to a removing tap undoes that. */
const REPAIR_CELLS = 15;

interface Place {
  x: number;
  y: number;
}

interface Tap {
  place: Place;
  keep: boolean;
  /** The cells that are kept so far. */
  kept: Mask;
  /** Where the latest removing taps were. */
  earlier: Place[];
}

const cellAt = ({ x, y }: Place, { width, height }: Mask) =>
  Math.min(Math.floor(y * height), height - 1) * width + Math.min(Math.floor(x * width), width - 1);

const pointsAt = (places: Place[], role: PromptPoint['role']) =>
  places.map((place) => ({ ...place, role }));

const cellsBetween = (a: number, b: number, { width }: Mask) =>
  Math.hypot((a % width) - (b % width), Math.floor(a / width) - Math.floor(b / width));

/** The rival readings of a cell, each cut down to the part that it is on: a tap changes no far place. */
async function partsAt(
  embedding: Embedding,
  cell: number,
  grid: Mask,
  others: PromptPoint[],
): Promise<Outline[]> {
  const readings = await readingsOf(embedding, [...others, pointPrompt(cell, grid, 'inside')]);
  return readings.slice(others.length > 0 ? 0 : FIRST_OF_ONE_POINT).map((reading) => {
    const away = distanceTo(maskAbove(reading, 0), 1).data;
    const underFinger = regionsOf(maskOf(grid, (at) => away[at] < SLIVER_CELLS)).filter(
      ({ pixels }) => pixels.some((at) => cellsBetween(at, cell, grid) <= SLIVER_CELLS),
    );
    const near = regionMask(grid, ...underFinger).data;
    const part = planeOf(grid, (at) =>
      near[at] ? reading.data[at] : Math.min(reading.data[at], -SURE / 2),
    );
    return { ...part, quality: reading.quality };
  });
}

/** The largest part that scores nearly as well as any, and is not the ground. */
function toAdd(parts: Outline[], kept: Mask): Plane | undefined {
  const bySize = parts
    .map((part) => ({
      part,
      added: sumOf(maskOf(kept, (at) => part.data[at] > 0 && !kept.data[at])),
    }))
    .filter(({ added }) => added > 0)
    .sort((a, b) => b.added - a.added);
  const plausible = bySize.filter(({ added }) => added <= MAX_ADDED_SHARE * kept.data.length);
  const best = Math.max(...plausible.map(({ part }) => part.quality));
  return (plausible.find(({ part }) => part.quality >= best - QUALITY_SLACK) ?? bySize.at(-1))
    ?.part;
}

/** How much of a part's edge runs through what is kept: little of a prop's, and all of a label's. */
function cutShareOf({ data: taken, width }: Mask, kept: Mask): number {
  let [cut, edge] = [0, Number.EPSILON];
  for (let at = 0; at < taken.length; at++) {
    if (!taken[at]) continue;
    for (const next of [at - 1, at + 1, at - width, at + width]) {
      if (taken[next]) continue;
      edge++;
      if (kept.data[next]) cut++;
    }
  }
  return cut / edge;
}

/** The part that is crispest and cuts least. The model's own guess at quality is no guide to that. */
function toRemove(parts: Outline[], kept: Mask): Plane | undefined {
  const pieces = regionsOf(kept);
  const options = parts
    .map((reading) => {
      const [crispness, traced] = [stabilityOf(reading, kept), maskAbove(reading, 0)];
      const piece = pieces.find(
        (region) =>
          region.pixels.length > CRUMB_SHARE * sumOf(traced) &&
          meanOver(traced, region) > MOST_OF_A_PIECE,
      );
      if (piece) paint(reading, piece, SURE / 2);
      const part = withLeftovers(reading, kept);
      const taken = maskOf(kept, (at) => kept.data[at] > 0 && part.data[at] > 0);
      const removed = shareOf(kept, taken);
      const cost = removed > WHOLE_PIECE.mainShare ? WHOLE_PIECE.mainCost : WHOLE_PIECE.cost;
      return { part, removed, score: crispness - cutShareOf(taken, kept) - (piece ? cost : 0) };
    })
    .filter(({ removed }) => removed > 0)
    .sort((a, b) => a.removed - b.removed);
  const plausible = options.filter(({ removed }) => removed <= MAX_REMOVED_SHARE);
  return (plausible.sort((a, b) => b.score - a.score).at(0) ?? options.at(0))?.part;
}

/** The kept cell that a removing tap aims at, if any is within the finger's reach. */
function aimedAt(cell: number, kept: Mask): number | undefined {
  if (kept.data[cell]) return cell;
  const depth = distanceTo(kept, 0).data;
  const miss = (at: number) => cellsBetween(at, cell, kept) - 2 * Math.min(depth[at], FINGER.depth);
  return [...kept.data.keys()]
    .filter((at) => kept.data[at] && cellsBetween(at, cell, kept) <= FINGER.reach)
    .sort((a, b) => miss(a) - miss(b))
    .at(0);
}

/** The outline of the part that a tap means. */
export async function tappedPart(
  embedding: Embedding,
  { place, keep, kept, earlier }: Tap,
): Promise<Plane | undefined> {
  const tapped = cellAt(place, kept);
  if (keep) {
    // Beside the product, it takes back what a removal took too much of, and not the prop as well.
    const isRepair = distanceTo(kept, 1).data[tapped] <= REPAIR_CELLS;
    const props = earlier.filter(
      (other) => isRepair && cellsBetween(cellAt(other, kept), tapped, kept) > REPAIR_CELLS,
    );
    return toAdd(await partsAt(embedding, tapped, kept, pointsAt(props, 'outside')), kept);
  }

  const cell = aimedAt(tapped, kept);
  if (cell === undefined) return undefined;
  const alone = await partsAt(embedding, cell, kept, []);
  // Two taps on two bits of one thing, such as a reflection, say what neither says alone.
  const together =
    earlier.length > 0 ? await partsAt(embedding, cell, kept, pointsAt(earlier, 'inside')) : [];
  return toRemove([...alone, ...together], kept);
}
