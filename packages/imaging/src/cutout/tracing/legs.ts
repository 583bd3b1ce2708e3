import type { Embedding } from '#models';

import { boundsOf, maskAbove, type Box, type Plane } from '../../pixels/plane';
import { meanOver } from '../../pixels/regions';
import { enclosing } from '../frames';
import { readingsOf } from './logits';
import { boxPrompt, spreadPrompt } from './prompts';
import { joinedAlong, strandsOf } from './strands';

const MIN_DROP_CELLS = 3;
/** Of a strand, for the outliner to have seen a leg in it and not a shadow or a crack. */
const MIN_TRACED_SHARE = 0.3;

const bottomOf = ({ top, height }: Box) => top + height;

/**
 * Thin legs are lost in the finder's patches, so the first box ends above them and the outline
 * stops there. This asks again with a box that reaches their feet.
 */
export async function withLegs(embedding: Embedding, logits: Plane, ground: Plane): Promise<Plane> {
  const mask = maskAbove(logits, 0);
  const bounds = boundsOf(mask);
  if (!bounds) return logits;
  const strands = strandsOf(mask, ground);
  const below = strands.filter(({ box }) => bottomOf(box) >= bottomOf(bounds) + MIN_DROP_CELLS);
  if (below.length === 0) return logits;

  const feet = bottomOf(enclosing(below.map(({ box }) => box)));
  const box = boxPrompt({ ...bounds, height: feet - bounds.top }, mask);
  const [reading] = await readingsOf(embedding, [...box, ...spreadPrompt(mask, 4, 'inside')]);
  const traced = maskAbove(reading, 0);
  const legs = strands.filter((strand) => meanOver(traced, strand) > MIN_TRACED_SHARE);
  return legs.some((leg) => below.includes(leg)) ? joinedAlong(legs, logits, reading) : logits;
}
