import sharp from 'sharp';

import { neutralMood, studioLookSchema, type CutoutShape, type Mood } from '#contract';

import type { Cutout } from '../../types';
import type { StudioScene } from '../studio';

export const patchColours = ['#c81e2b', '#1e5ac8', '#f2d21b', '#15803d', '#f5f5f0', '#161616'];

export async function drawCutout(
  width: number,
  height: number,
  drawing: string,
  cutEdges: CutoutShape['cutEdges'] = [],
): Promise<Cutout> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${drawing}</svg>`;
  const png = await sharp(Buffer.from(svg)).png().toBuffer();
  const footing = new Array(32).fill(1);
  return { png, shape: { width, height, footing, cutEdges, warmth: 0, doubtful: false } };
}

/** An upright box in six bands of colour. */
export function stripedBox(cutEdges: CutoutShape['cutEdges'] = []): Promise<Cutout> {
  const bands = patchColours.map(
    (colour, band) => `<rect y="${band * 150}" width="500" height="150" fill="${colour}"/>`,
  );
  return drawCutout(500, 900, bands.join(''), cutEdges);
}

export function sceneOf(cutout: Cutout, look: object, mood: Partial<Mood> = {}): StudioScene {
  return {
    cutout,
    stance: { angle: 'eyeLevel', sizeCm: 25 },
    look: studioLookSchema.parse(look),
    mood: { ...neutralMood, ...mood },
  };
}

export async function decode(image: Buffer) {
  const { data, info } = await sharp(image).raw().toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const at = (x: number, y: number) => {
    const start = (Math.floor(y) * width + Math.floor(x)) * channels;
    return [...data.subarray(start, start + 3)];
  };
  return { data, width, height, channels, at };
}
