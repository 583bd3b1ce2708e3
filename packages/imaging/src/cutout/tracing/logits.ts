import { clamp, type Size } from '#contract/plain';
import { outline, type Embedding, type Outline, type PromptPoint } from '#models';

import { planeOf, quantile, type Box, type Mask, type Plane } from '../../pixels/plane';
import { boxBlur, resample } from '../../pixels/resample';

/** Logits nearer to zero than this mean that the model is unsure. */
export const UNSURE = 1.5;
export const SURE = 10;
/** Of the model's four readings, this is the widest: it follows the ground into loops. */
export const WIDEST_READING = 1;

/** The model shies from the picture's border, which would fray a product that the border cuts. */
function toTheBorder({ data, width, height }: Plane): void {
  const carry = (border: number, inwards: number) => {
    if (data[border + inwards] > UNSURE) data[border] = data[border + inwards];
  };
  for (let x = 0; x < width; x++) {
    carry(x, width);
    carry((height - 1) * width + x, -width);
  }
  for (let y = 0; y < height; y++) {
    carry(y * width, 1);
    carry((y + 1) * width - 1, -1);
  }
}

/** Where the model is unsure of a whole area, it draws a chequerboard. This evens that out. */
function settled(reading: Outline): Outline {
  const { data } = reading;
  const mean = boxBlur(boxBlur(reading, 1), 1).data;
  const strength = boxBlur(
    planeOf(reading, (at) => Math.abs(data[at])),
    2,
  ).data;
  const evened = planeOf(reading, (at) => {
    const share = clamp(2 - strength[at] / UNSURE);
    return data[at] + share * (mean[at] - data[at]);
  });
  toTheBorder(evened);
  return { ...evened, quality: reading.quality };
}

export async function readingsOf(embedding: Embedding, points: PromptPoint[]): Promise<Outline[]> {
  return (await outline(embedding, points)).map(settled);
}

export const joined = (a: Plane, b: Plane) => planeOf(a, (at) => Math.max(a.data[at], b.data[at]));

export const less = (a: Plane, b: Plane) => planeOf(a, (at) => Math.min(a.data[at], -b.data[at]));

/** A plane on another grid, which covers `view` of its own. Where it has no value, it is `beyond`. */
export function carried(plane: Plane, grid: Size, view: Box, beyond = -SURE): Plane {
  const { data } = resample(plane, grid, view);
  return planeOf(grid, (at) => {
    const x = view.left + (((at % grid.width) + 0.5) / grid.width) * view.width;
    const y = view.top + ((Math.floor(at / grid.width) + 0.5) / grid.height) * view.height;
    return x < 0 || y < 0 || x > plane.width || y > plane.height ? beyond : data[at];
  });
}

/** Two planes of logits on the outliner's grid. */
export interface Outlines {
  /** Positive on the product. */
  logits: Plane;
  /** Positive where the model sees the same thing as around the product. */
  ground: Plane;
}

export function medianOver({ data }: Plane, where: Mask): number {
  return quantile(
    data.filter((_, at) => where.data[at] > 0),
    0.5,
  );
}

/** How much of a mask another one covers. */
export function shareOf({ data }: Mask, cover: Mask): number {
  let [covered, all] = [0, Number.EPSILON];
  for (let at = 0; at < data.length; at++) {
    all += data[at];
    covered += data[at] * cover.data[at];
  }
  return covered / all;
}

/** How little of an outline would come or go if its logits were a little higher or lower. */
export function stabilityOf({ data }: Plane, within?: Mask): number {
  let [firm, possible] = [0, Number.EPSILON];
  for (let at = 0; at < data.length; at++) {
    if (data[at] <= -1 || within?.data[at] === 0) continue;
    possible++;
    if (data[at] > 1) firm++;
  }
  return firm / possible;
}
