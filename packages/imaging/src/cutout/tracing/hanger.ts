import type { Embedding } from '#models';

import {
  boundsOf,
  maskAbove,
  maskOf,
  planeOf,
  sumOf,
  type Mask,
  type Plane,
} from '../../pixels/plane';
import { distanceTo } from '../../pixels/regions';
import { readingsOf, SURE } from './logits';
import { pointPrompt } from './prompts';

/** All as shares of the outline's width or height. */
const HOOK = { maxSpan: 0.2, maxInk: 0.09, minHeight: 0.025, maxHeight: 0.22, offCentre: 0.12 };
const SHOULDERS = { drop: 0.2, minSpan: 0.55 };
/** The hanger's body is a small part, all of it near the neck. */
const BODY = { maxShare: 0.04, maxDrop: 0.16, below: 3, minQuality: 0.5 };

function rowOf({ data, width }: Mask, y: number) {
  const row = data.subarray(y * width, (y + 1) * width);
  const [first, last] = [row.indexOf(1), row.lastIndexOf(1)];
  const ink = row.reduce((sum, cell) => sum + cell, 0);
  return { span: last - first + 1, centre: (first + last) / 2, ink };
}

/** Where a thin hook, standing alone above broad shoulders, joins them. */
function neckOf(mask: Mask) {
  const bounds = boundsOf(mask);
  if (!bounds) return null;
  const { left, top, width, height } = bounds;

  let y = top;
  let stem = { span: 0, centre: 0, ink: 0 };
  for (; y < top + height; y++) {
    const row = rowOf(mask, y);
    if (row.span > HOOK.maxSpan * width || (row.ink > HOOK.maxInk * width && y > top + 3)) break;
    if (row.ink > 0) stem = row;
  }
  const rise = (y - top) / height;
  const isHook =
    rise > HOOK.minHeight &&
    rise < HOOK.maxHeight &&
    Math.abs(stem.centre - left - width / 2) < HOOK.offCentre * width;
  const shoulders = rowOf(mask, Math.round(y + SHOULDERS.drop * height));
  const isGarment = shoulders.ink > SHOULDERS.minSpan * width && height > 0.8 * width;
  return isHook && isGarment ? { x: Math.round(stem.centre), y, height } : null;
}

/** Takes away a clothes hanger: its hook, and what shows of its body inside the collar. */
export async function withoutHanger(embedding: Embedding, logits: Plane): Promise<Plane> {
  const mask = maskAbove(logits, 0);
  const neck = neckOf(mask);
  if (!neck) return logits;

  const { width } = mask;
  const point = pointPrompt((neck.y + BODY.below) * width + neck.x, mask, 'inside');
  const body = (await readingsOf(embedding, [point]))
    .map((reading) => ({ reading, part: maskAbove(reading, 0) }))
    .filter(({ reading, part }) => {
      const bounds = boundsOf(part);
      if ((globalThis as any).T?.log)
        console.log('  hanger', neck, bounds, reading.quality, sumOf(part) / sumOf(mask));
      const isNearNeck = bounds && bounds.top + bounds.height < neck.y + BODY.maxDrop * neck.height;
      return (
        isNearNeck && reading.quality > BODY.minQuality && sumOf(part) < BODY.maxShare * sumOf(mask)
      );
    })
    .sort((a, b) => sumOf(b.part) - sumOf(a.part))
    .at(0);
  if (!body) return logits;

  const garment = maskOf(
    mask,
    (at) => mask.data[at] > 0 && at >= neck.y * width && body.reading.data[at] < -1,
  );
  const fromBody = distanceTo(body.part, 1).data;
  const fromGarment = distanceTo(
    maskOf(mask, (at) => garment.data[at] > 0 && fromBody[at] > 1.5),
    1,
  ).data;
  return planeOf(logits, (at) =>
    Math.min(logits.data[at], fromGarment[at] > 2 ? -SURE / 2 : -body.reading.data[at]),
  );
}
