import type { Size } from '#contract';
import type { Embedding, Outline } from '#models';

import {
  boundsOf,
  maskAbove,
  maskOf,
  planeOf,
  scaleBox,
  sumOf,
  type Mask,
  type Plane,
} from '../../pixels/plane';
import { distanceTo, regionMask, regionsOf, withoutSpecks } from '../../pixels/regions';
import { medianOver, readingsOf, SURE } from './logits';
import { pointPrompt } from './prompts';

/** As shares of the outline's width or height. */
const HOOK = { maxSpan: 0.2, minHeight: 0.025, maxHeight: 0.22, offCentre: 0.12 };
const STEM = { maxSpan: 0.05, curl: 2.5 };
/** A hanger's top is narrow for this share of the height, where a collar is flat or hollow. */
const PEAK_HEIGHT = 0.035;
const GARMENT = {
  shoulderDrop: 0.2,
  shoulderSpan: 0.55,
  minHeight: 0.8,
  sleeves: 1.25,
  waist: 0.75,
  minSpan: 0.35,
};
/** The hanger's body is a small, wide part, all of it near the neck. */
const BODY = {
  maxShare: 0.04,
  maxDrop: 0.16,
  minSpan: 0.1,
  cellsBelow: 4,
  minQuality: 0.7,
  minAspect: 1.8,
};
/** Its arms are wide, and their logits are under this share of the garment's. */
const ARMS = { firmness: 0.5, minSpan: 0.2 };
const SLIVER_CELLS = 2;

interface Neck {
  x: number;
  y: number;
  /** The row that a hanger's body cannot pass. */
  lowest: number;
  /** What stands above the stem curls like a hook, as a fruit's stalk does not. */
  curls: boolean;
}

function rowOf({ data, width }: Mask, y: number) {
  const row = data.subarray(y * width, (y + 1) * width);
  const [first, last] = [row.indexOf(1), row.lastIndexOf(1)];
  const ink = row.reduce((sum, cell) => sum + cell, 0);
  return { y, span: first < 0 ? 0 : last - first + 1, x: Math.round((first + last) / 2), ink };
}

/** Where one thin stem, standing alone above broad shoulders, joins them. */
function neckOf(mask: Mask, frame: Size): Neck | null {
  const bounds = boundsOf(mask);
  if (!bounds) return null;
  const { left, top, width, height } = bounds;

  const rows = Array.from({ length: height }, (_, step) => rowOf(mask, top + step));
  const narrow = rows.slice(
    0,
    Math.max(
      0,
      rows.findIndex(({ span }) => span > HOOK.maxSpan * width),
    ),
  );
  const stem = narrow.findLast(({ span }) => span > 0 && span <= STEM.maxSpan * width) ?? rows[0];

  const rise = stem.y + 1 - top;
  const sleeves = Math.max(...rows.slice(0, height / 2).map(({ span }) => span));
  // A wire hook is often too thin to be traced, and then only a peak above a shirt gives it away.
  const hasPeak = narrow.length > PEAK_HEIGHT * height;
  const hasSleeves = sleeves > GARMENT.sleeves * rows[Math.floor(GARMENT.waist * height)].span;
  const isHook =
    (rise > HOOK.minHeight * height || (hasPeak && hasSleeves)) &&
    rise < HOOK.maxHeight * height &&
    Math.abs(stem.x - left - width / 2) < HOOK.offCentre * width;
  const shoulders = rows[rise + Math.round(GARMENT.shoulderDrop * height)];
  const inPhoto = scaleBox(bounds, mask, frame);
  const isBroad = ({ span }: typeof shoulders) => span > GARMENT.minSpan * width;
  const isGarment =
    shoulders?.ink > GARMENT.shoulderSpan * width &&
    rows.slice(shoulders.y - top, GARMENT.waist * height).every(isBroad) &&
    inPhoto.height > GARMENT.minHeight * inPhoto.width;
  if (!isHook || !isGarment) return null;

  const curls =
    rise > HOOK.minHeight * height &&
    narrow.slice(0, rise).some(({ span }) => span > STEM.curl * stem.span);
  return { x: stem.x, y: stem.y + 1, lowest: stem.y + BODY.maxDrop * height, curls };
}

async function bodyAt(neck: Neck, embedding: Embedding, mask: Mask, frame: Size) {
  const point = pointPrompt((neck.y + BODY.cellsBelow) * mask.width + neck.x, mask, 'inside');
  const areaOf = (reading: Outline) => sumOf(maskAbove(reading, 0));
  const fitting = (await readingsOf(embedding, [point])).filter((reading) => {
    // The hook often comes with the body, and would make it seem tall.
    const bounds = boundsOf(
      maskOf(mask, (at) => reading.data[at] > 0 && at >= neck.y * mask.width),
    );
    if (!bounds || bounds.width < BODY.minSpan * mask.width) return false;
    const { width, height } = scaleBox(bounds, mask, frame);
    return (
      width >= BODY.minAspect * height &&
      bounds.top + bounds.height < neck.lowest &&
      reading.quality > BODY.minQuality &&
      areaOf(reading) < BODY.maxShare * sumOf(mask)
    );
  });
  return fitting.sort((a, b) => areaOf(b) - areaOf(a)).at(0);
}

/** What joins the hook above the shoulders, and that the outliner took in only half-heartedly. */
function faintTopOf(logits: Plane, mask: Mask, neck: Neck): Mask {
  const firm = maskAbove(logits, ARMS.firmness * medianOver(logits, mask));
  const away = distanceTo(withoutSpecks(firm, BODY.maxShare), 1).data;
  const isFaint = (at: number) =>
    mask.data[at] > 0 && away[at] > SLIVER_CELLS && at < neck.lowest * mask.width;
  const isByNeck = (at: number) =>
    Math.hypot((at % mask.width) - neck.x, at / mask.width - neck.y) < BODY.cellsBelow;
  const top = regionsOf(maskOf(mask, isFaint)).find(({ pixels }) => pixels.some(isByNeck));
  const fromTop = distanceTo(regionMask(mask, top ?? { pixels: new Int32Array() }), 1).data;
  return maskOf(mask, (at) => mask.data[at] > 0 && away[at] > 0 && fromTop[at] <= SLIVER_CELLS);
}

/** Takes away a clothes hanger: its hook, and what shows of its body and arms. */
export async function withoutHanger(
  embedding: Embedding,
  logits: Plane,
  frame: Size,
): Promise<Plane> {
  const mask = maskAbove(logits, 0);
  const neck = neckOf(mask, frame);
  if (!neck) return logits;
  const found = await bodyAt(neck, embedding, mask, frame);
  const faint = faintTopOf(logits, mask, neck);
  const hasArms = (boundsOf(faint)?.width ?? 0) > ARMS.minSpan * mask.width;
  if (!found && !neck.curls && !hasArms) return logits;

  const body = found ?? planeOf(logits, () => -2 * SURE);
  const fromBody = distanceTo(maskAbove(body, 0), 1).data;
  const firstKept = (neck.y + SLIVER_CELLS) * mask.width;
  const garment = maskOf(
    mask,
    (at) => mask.data[at] > 0 && at >= firstKept && fromBody[at] >= SLIVER_CELLS && !faint.data[at],
  );
  const fromGarment = distanceTo(withoutSpecks(garment, BODY.maxShare), 1).data;
  const goes = (at: number) => fromGarment[at] > SLIVER_CELLS || faint.data[at] > 0;
  return planeOf(logits, (at) => Math.min(logits.data[at], goes(at) ? -SURE / 2 : -body.data[at]));
}
