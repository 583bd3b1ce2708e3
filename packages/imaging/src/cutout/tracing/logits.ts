import { outline, type Embedding, type Outline, type PromptPoint } from '#models';

import { clamp, planeOf, type Plane } from '../../pixels/plane';
import { boxBlur } from '../../pixels/resample';

/** Logits nearer to zero than this mean that the model is unsure. */
export const UNSURE = 1.5;
export const SURE = 10;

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

/** Two planes of logits on the outliner's grid. */
export interface Outlines {
  /** Positive on the product. */
  logits: Plane;
  /** Positive where the model sees the same thing as around the product. */
  ground: Plane;
}
