import { outline, type Embedding, type Outline, type PromptPoint } from '#models';

import {
  boundsOf,
  clamp,
  maskAbove,
  maskOf,
  planeOf,
  sigmoid,
  sumOf,
  type Mask,
  type Plane,
} from '../pixels/plane';
import { paint, regionsOf, distanceTo } from '../pixels/regions';
import { boxBlur } from '../pixels/resample';
import { boxPrompt, pointPrompt, spreadCells, spreadPrompt } from './prompts';

const T = (globalThis as any).T ?? {};

export function withoutSpecks(mask: Mask, share: number): Mask {
  const regions = regionsOf(mask);
  for (const region of regions) {
    if (region.pixels.length < share * regions[0].pixels.length) paint(mask, region, 0);
  }
  return mask;
}

function worth(
  logits: Float32Array,
  gain: Float32Array,
  current: Float32Array | null,
  sign: number,
  quality: number,
) {
  let total = 0;
  const doubt = (T.kq ?? 0.5) * Math.max(0, 0.9 - quality);
  const ku = T.ku ?? 0.5;
  for (let at = 0; at < logits.length; at++) {
    const own = logits[at];
    const before = current ? current[at] : -20;
    const after = sign > 0 ? Math.max(before, own) : Math.min(before, -own);
    if (after === before) continue;
    if (after > 0 !== before > 0) total += sign * gain[at] - doubt;
    total -=
      ku * (Math.max(0, 1 - Math.abs(after) / 1.5) - Math.max(0, 1 - Math.abs(before) / 1.5));
  }
  return total;
}

function assemble(pool: Outline[], gain: Plane, mass: number) {
  let current: Plane | null = null;
  const used: any[] = [];
  for (let step = 0; step < 6; step++) {
    let best = {
      value: current ? (T.min ?? 0.015) * mass : -Infinity,
      pick: null as Outline | null,
      sign: 1,
    };
    for (const pick of pool) {
      for (const sign of current ? [1, -1] : [1]) {
        const value = worth(pick.data, gain.data, current?.data ?? null, sign, pick.quality);
        if (value > best.value) best = { value, pick, sign };
      }
    }
    const { pick, sign } = best;
    if (!pick) break;
    used.push({ pick, sign, value: best.value });
    const before: Plane | null = current;
    current = planeOf(gain, (at) =>
      !before
        ? pick.data[at]
        : sign > 0
          ? Math.max(before.data[at], pick.data[at])
          : Math.min(before.data[at], -pick.data[at]),
    );
  }
  return { logits: current as Plane, used };
}

export async function trace(embedding: Embedding, chance: Plane, salience: Plane) {
  const pool: Outline[] = [];
  const ask = async (points: PromptPoint[]) => {
    const found = await outline(embedding, points);
    pool.push(...found);
    return found;
  };
  const far = distanceTo(maskAbove(chance, 0.3), 1);
  const around = spreadPrompt(maskAbove(far, 1), 8, 'inside');
  const ground = around.length
    ? boxBlur((await outline(embedding, around))[1], 1)
    : planeOf(chance, () => -8);
  let [mass, lost] = [0, 0];
  for (let at = 0; at < ground.data.length; at++) {
    const weight = chance.data[at] * salience.data[at] ** 2;
    mass += weight;
    lost += weight * sigmoid(ground.data[at]);
  }
  const trust = clamp((0.75 - lost / mass) / 0.25);
  const belief = planeOf(
    chance,
    (at) => chance.data[at] * (1 - trust * sigmoid((ground.data[at] + 0.5) / 1)),
  );
  const gain = planeOf(belief, (at) => belief.data[at] - (T.th ?? 0.5));
  const likely = withoutSpecks(maskAbove(belief, 0.5), 0.1);
  const area = sumOf(likely);
  const bounds = boundsOf(likely);
  if (!bounds) return null;

  await ask(boxPrompt(bounds, belief));
  const hollow = maskOf(belief, (at) => chance.data[at] > 0.5 && belief.data[at] < 0.4);
  await ask([
    ...boxPrompt(bounds, belief),
    ...spreadPrompt(likely, 4, 'inside'),
    ...spreadPrompt(hollow, 2, 'outside'),
  ]);
  let result = assemble(pool, gain, area);
  const tried = new Uint8Array(likely.data.length);
  for (let round = 0; round < 4; round++) {
    const { data } = result.logits;
    const wrong = [1, 0]
      .map(
        (side) =>
          regionsOf(
            maskOf(
              belief,
              (at) =>
                !tried[at] &&
                (side
                  ? data[at] <= 0 && belief.data[at] > 0.7
                  : data[at] > 0 && belief.data[at] < 0.3),
            ),
          )[0],
      )
      .filter(Boolean)
      .sort((a, b) => b.pixels.length - a.pixels.length)[0];
    if (!wrong || wrong.pixels.length < 0.015 * area) break;
    const part = maskOf(belief, () => false);
    paint(part, wrong, 1);
    const [at] = spreadCells(part, 1);
    const found = await ask([pointPrompt(at, part, 'inside')]);
    if (data[at] <= 0 && wrong.pixels.length > 0.08 * area)
      await ask([...boxPrompt(wrong.box, part), pointPrompt(at, part, 'inside')]);
    for (const cell of wrong.pixels) if (found.some((one) => one.data[cell] > 0)) tried[cell] = 1;
    result = assemble(pool, gain, area);
  }
  return { ...result, ground, belief, pool, trust };
}
