import { describe, expect, it } from 'vitest';

import { backdrops, cameraAngles, findBackdrop, moodFor } from '#contract';

import { openPlate, readDepth } from './plate';

describe('openPlate', () => {
  const stemFor = async (backdrop: string, sizeCm: number) =>
    (await openPlate(findBackdrop({ backdrop }), 'eyeLevel', moodFor({ stance: { sizeCm } }))).stem;

  it("stands a sofa on the loft's floor and a mug on its table", async () => {
    expect(await stemFor('loft', 200)).toMatch(/loft-floor.eyeLevel$/);
    expect(await stemFor('loft', 12)).toMatch(/loft.eyeLevel$/);
  });

  it('finds a plate for large things on every backdrop, at every angle', async () => {
    const mood = moodFor({ stance: { sizeCm: 200 } });
    const middle = { x: 0.45, y: 0.72, width: 0.1, height: 0.1 };
    for (const backdrop of backdrops) {
      for (const angle of cameraAngles) {
        const plate = await openPlate(backdrop, angle, mood);
        const { data } = await readDepth(plate, middle, { width: 1, height: 1 });
        expect(Math.abs(data[0] - 1.35), `${backdrop.id}, ${angle}`).toBeLessThan(0.2);
      }
    }
  });
});
