import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { moodSchema } from '#contract';

import { referenceMood } from './reference-mood';

const picture = (drawing: string) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="96" height="96">${drawing}</svg>`),
  );
const ground = (colour: string) => `<rect width="96" height="96" fill="${colour}"/>`;
const moodOf = async (drawing: string) => referenceMood(await picture(drawing).png().toBuffer());

describe('referenceMood', () => {
  it('takes the colour of the surround, not of the product in the middle', async () => {
    const mood = await moodOf(
      `${ground('#203a70')}<circle cx="48" cy="48" r="30" fill="#e02010"/>`,
    );
    expect(mood.tint).toMatch(/^#2[0-2]3[9a](6.|70)$/);
    expect(mood.warmth).toBeLessThan(-0.5);
    expect(mood.brightness).toBeLessThan(-0.8);
  });

  it('picks the commoner of two colours instead of mixing them', async () => {
    const mood = await moodOf(`${ground('#f0a060')}<rect width="36" height="96" fill="#40a0c0"/>`);
    expect(mood.tint).toMatch(/^#(e.|f0)a06.$/);
  });

  it('reads a greyscale file as a muted grey', async () => {
    const grey = await picture(ground('#dddddd')).toColourspace('b-w').jpeg().toBuffer();
    const mood = await referenceMood(grey);
    expect(moodSchema.parse(mood)).toMatchObject({ tint: '#dddddd', tintFrom: 'reference' });
    expect(mood.vividness).toBeLessThan(0);
  });
});
