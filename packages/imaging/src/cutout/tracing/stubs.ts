import { remindedOf, type Embedding } from '#models';

import { boundsOf, maskAbove, maskOf, planeOf, type Mask, type Plane } from '../../pixels/plane';
import { distanceTo, meanOver, regionMask, regionsOf, type Region } from '../../pixels/regions';
import { medianOver, readingsOf } from './logits';
import { affinityTo } from './part';
import { boxPrompt } from './prompts';

/** The product's body has at least this share of its usual logit. */
const FIRM = 0.4;
/** Every outline has a weak rim this wide. A stub reaches beyond it. */
const RIM_CELLS = 1.5;
const MIN_REACH_CELLS = 2.8;
/** As a share of the product's long side. What is longer may be a leg or a strap. */
const MAX_LENGTH = 0.14;
/** A stub's mean logit is below these, on second thoughts and when the product alone is asked for. */
const DISOWNED = { reminded: -1, alone: -0.8 };

/** A weak stretch of a strap or a handle joins the rest at both ends. */
function isDeadEnd(part: Region, mask: Mask): boolean {
  const away = distanceTo(regionMask(mask, part), 1).data;
  const joints = maskOf(mask, (at) => mask.data[at] > 0 && away[at] > 0 && away[at] <= 3);
  return regionsOf(joints).length <= 1;
}

/**
 * An outline that was put together from several readings has stubs: a bit of shadow, the tip of a
 * leaf behind. The outliner is shown that outline, and what it then disowns goes.
 */
export async function withoutStubs(embedding: Embedding, logits: Plane): Promise<Plane> {
  const mask = maskAbove(logits, 0);
  const firm = maskAbove(logits, FIRM * medianOver(logits, mask));
  const bounds = boundsOf(firm);
  if (!bounds) return logits;

  const away = distanceTo(firm, 1).data;
  const longest = MAX_LENGTH * Math.max(bounds.width, bounds.height);
  const suspects = regionsOf(
    maskOf(mask, (at) => mask.data[at] > 0 && away[at] > RIM_CELLS),
  ).filter(
    ({ box, pixels }) =>
      Math.max(box.width, box.height) <= longest &&
      pixels.some((at) => away[at] >= MIN_REACH_CELLS),
  );
  if (suspects.length === 0) return logits;

  const reminded = await remindedOf(embedding, logits.data);
  const [again] = await readingsOf(reminded, boxPrompt(bounds, mask));
  const doubted = suspects.filter(
    (part) => meanOver(again, part) < DISOWNED.reminded && isDeadEnd(part, mask),
  );
  if (doubted.length === 0) return logits;

  const [alone] = await affinityTo(embedding, mask);
  const stubs = doubted.filter((part) => meanOver(alone, part) < DISOWNED.alone);
  const fromStub = distanceTo(regionMask(mask, ...stubs), 1).data;
  return planeOf(logits, (at) =>
    fromStub[at] <= 2 * RIM_CELLS && !firm.data[at]
      ? Math.min(logits.data[at], again.data[at])
      : logits.data[at],
  );
}
