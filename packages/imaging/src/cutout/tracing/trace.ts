import type { Embedding, Outline, PromptPoint } from '#models';

import {
  boundsOf,
  maskAbove,
  maskOf,
  sumOf,
  type Box,
  type Mask,
  type Plane,
} from '../../pixels/plane';
import { distanceTo, regionMask, regionsOf, withoutSpecks } from '../../pixels/regions';
import type { Finding } from '../finding/find';
import { assemble } from './assemble';
import { weighEvidence, type Evidence } from './belief';
import { withFaintParts } from './faint-parts';
import { readingsOf, UNSURE } from './logits';
import { boxPrompt, spreadPrompt } from './prompts';
import { isThin } from './strands';

const LIKELY = 0.45;
const SURELY_PRODUCT = 0.6;
const SURELY_GROUND = 0.25;
const RIM_CELLS = 2;
const CORRECTIONS = 4;
/** Shares of the product's area: a fault worth a point, and one worth a box as well. */
const SMALL_FAULT = 0.015;
const LARGE_FAULT = 0.05;

export interface Tracing extends Evidence {
  /** Positive inside the product, on the outliner's grid. */
  logits: Plane;
}

/** The largest place, not yet asked about, where the outline and the belief disagree. */
function worstFault(logits: Plane, { data: belief }: Plane, asked: Mask) {
  const largest = (isWrong: (at: number) => boolean) =>
    regionsOf(maskOf(logits, (at) => !asked.data[at] && isWrong(at))).at(0);
  const away = distanceTo(maskAbove(logits, 0), 1).data;
  const fadesOut = (at: number) =>
    away[at] > RIM_CELLS && logits.data[at] > -UNSURE && belief[at] > SURELY_GROUND;
  const missed = largest(
    (at) => logits.data[at] <= 0 && (belief[at] > SURELY_PRODUCT || fadesOut(at)),
  );
  const extra = largest((at) => logits.data[at] > 0 && belief[at] < SURELY_GROUND);
  return (missed?.pixels.length ?? 0) >= (extra?.pixels.length ?? 0) ? missed : extra;
}

/** Prompts the outliner as a person would: a box first, then a point on whatever is still wrong. */
export async function trace(
  embedding: Embedding,
  finding: Finding,
  view: Box,
): Promise<Tracing | null> {
  const evidence = await weighEvidence(embedding, finding, view);
  const { belief, chance, ground } = evidence;
  const likely = withoutSpecks(maskAbove(belief, LIKELY), 0.05);
  const [bounds, area] = [boundsOf(likely), sumOf(likely)];
  if (!bounds) return null;

  const pool: Outline[] = [];
  const ask = async (...points: PromptPoint[][]) => {
    const readings = await readingsOf(embedding, points.flat());
    pool.push(...readings);
    return readings;
  };
  const box = boxPrompt(bounds, belief);
  const hollow = maskOf(belief, (at) => chance.data[at] > 0.5 && ground.data[at] > 0.5);
  await ask(box);
  await ask(box, spreadPrompt(likely, 4, 'inside'), spreadPrompt(hollow, 2, 'outside'));
  // With no box to fill, the model follows limbs beyond it, but would also fill a cord's loops.
  if (!isThin(likely)) await ask(spreadPrompt(likely, 5, 'inside'));
  let logits = assemble(pool, belief, area);

  const asked = maskOf(belief, () => false);
  for (let round = 0; round < CORRECTIONS; round++) {
    const fault = worstFault(logits, belief, asked);
    if (!fault || fault.pixels.length < SMALL_FAULT * area) break;
    const place = regionMask(belief, fault);
    const readings = await ask(spreadPrompt(place, 1, 'inside'));
    if (fault.pixels.length > LARGE_FAULT * area) {
      await ask(boxPrompt(fault.box, belief), spreadPrompt(place, 3, 'inside'));
    }
    for (const at of fault.pixels)
      asked.data[at] = Number(readings.some(({ data }) => data[at] > 0));
    logits = assemble(pool, belief, area);
  }
  return { ...evidence, logits: withFaintParts(logits, pool, evidence) };
}
