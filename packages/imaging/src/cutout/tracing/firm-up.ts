import type { Embedding, Outline } from '#models';

import { maskAbove, planeOf, sumOf, type Plane } from '../../pixels/plane';
import { regionsOf } from '../../pixels/regions';
import { assemble } from './assemble';
import type { Evidence } from './belief';
import { withFaintParts } from './faint-parts';
import { medianOver, readingsOf } from './logits';
import { boxPrompt } from './prompts';

/** An outline whose usual logit is below this came from a prompt that did not fit it well. */
const FIRM_LOGIT = 3;
const MAX_PARTS = 3;
const MIN_PART_SHARE = 0.1;
const BELIEF = { inside: 0.75, outside: 0.3 };
/** The outline so far competes too, as one of this quality. */
const OWN_QUALITY = 0.9;

/** Asks again for each main part of a vague outline, now with a box that fits it. */
export async function firmUp(
  embedding: Embedding,
  logits: Plane,
  evidence: Evidence,
): Promise<Plane> {
  const mask = maskAbove(logits, 0);
  if (medianOver(logits, mask) > FIRM_LOGIT) return logits;

  const area = sumOf(mask);
  const pool: Outline[] = [{ ...logits, quality: OWN_QUALITY }];
  const parts = regionsOf(mask).filter(({ pixels }) => pixels.length > MIN_PART_SHARE * area);
  for (const part of parts.slice(0, MAX_PARTS)) {
    pool.push(...(await readingsOf(embedding, boxPrompt(part.box, mask))));
  }
  const belief = planeOf(mask, (at) => (mask.data[at] ? BELIEF.inside : BELIEF.outside));
  return withFaintParts(assemble(pool, belief, area), pool, evidence);
}
