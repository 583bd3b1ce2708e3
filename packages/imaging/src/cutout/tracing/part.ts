import type { Embedding, Outline } from '#models';

import { maskAbove, maskOf, quantile, type Mask } from '../../pixels/plane';
import { distanceTo, paint, regionsOf } from '../../pixels/regions';
import { readingsOf } from './logits';
import { spreadPrompt } from './prompts';
import { cellsOf, likenessOf, patchesUnder, type Scene } from './scene';

/** Two outlines of one edge differ by up to this many cells. */
const RIM_CELLS = 2;
const RING_CELLS = 3.5;
const BORDER_CELLS = 2;
const POINTS = 6;
/** A tenth of the cells near an outline must reach this logit for the object to go on there. */
const GOES_ON = { logit: -1, quantile: 0.9, cells: { from: 3, to: 8 } };
/** What surrounds a print is less like the photo's border than this. */
const LIKE_THE_BORDER = 0.2;
const CLEAR_CELLS = { from: 8, to: 20 };

/** What lies around a traced part, on the same grid. */
export interface Surroundings {
  part: Mask;
  /** Outside the part, and not in one of its holes. */
  open: Mask;
  ring: Mask;
  /** The picture's top and sides. Products often stand on its bottom edge. */
  border: Mask;
}

export function surroundingsOf(part: Mask): Surroundings {
  const away = distanceTo(part, 1);
  const open = maskAbove(away, RIM_CELLS);
  for (const region of regionsOf(open)) if (!region.touchesEdge) paint(open, region, 0);
  const { width } = part;
  return {
    part,
    open,
    ring: maskOf(part, (at) => open.data[at] > 0 && away.data[at] <= RING_CELLS),
    border: maskOf(
      part,
      (at) => at < BORDER_CELLS * width || (at + BORDER_CELLS) % width < 2 * BORDER_CELLS,
    ),
  };
}

/**
 * The readings of some points in a part, with no box to hold them in. They leave other objects
 * far below zero, but the rest of the part's own object near it.
 */
export function affinityTo(embedding: Embedding, part: Mask): Promise<Outline[]> {
  return readingsOf(embedding, spreadPrompt(part, POINTS, 'inside'));
}

/** Whether it is worth looking at the whole photo for an object that the outline is a part of. */
export async function mayBeAPart(embedding: Embedding, part: Mask, scene: Scene): Promise<boolean> {
  const away = distanceTo(part, 1).data;
  const { open } = surroundingsOf(part);
  const band = ({ from, to }: typeof CLEAR_CELLS) =>
    maskOf(part, (at) => open.data[at] > 0 && away[at] > from && away[at] < to);

  const { width, data } = scene.finding.chance;
  const border = [...data.keys()].filter(
    (at) => at < width || at >= data.length - width || (at + 1) % width <= 1,
  );
  const nearby = patchesUnder(cellsOf(band(CLEAR_CELLS)), part, scene);
  if (likenessOf(nearby, border, scene.finding) < LIKE_THE_BORDER) return true;

  const [, widest] = await affinityTo(embedding, part);
  const near = band(GOES_ON.cells).data;
  return (
    quantile(
      widest.data.filter((_, at) => near[at]),
      GOES_ON.quantile,
    ) > GOES_ON.logit
  );
}
