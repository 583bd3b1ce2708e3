import sharp from 'sharp';

import { clamp, neutralMood, type Mood } from '#contract';

import { lumaOf, type Rgb } from './colour';

const SIDE = 48;
const HUES = 12;
/** Below this difference between its channels, a pixel has no hue worth copying. */
const GREY = 10;
/** The middle of a reference usually shows someone else's product; the surround is the look. */
const MIDDLE_WEIGHT = 0.15;
/** What an ordinary photo measures, and how far from that is a mood at its fullest. */
const ordinary = {
  warmth: { at: 8, range: 70 },
  brightness: { at: 165, range: 110 },
  vividness: { at: 45, range: 70 },
};

interface Sample {
  colour: Rgb;
  weight: number;
}

/** The palette and light of a reference image, for a set to take on. */
export async function referenceMood(image: Buffer): Promise<Mood> {
  const data = await sharp(image)
    .resize(SIDE, SIDE, { fit: 'fill' })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer();
  const samples = Array.from({ length: SIDE * SIDE }, (_, at): Sample => {
    const fromMiddle = Math.hypot((at % SIDE) / SIDE - 0.5, Math.floor(at / SIDE) / SIDE - 0.5);
    const colour: Rgb = [data[at * 3], data[at * 3 + 1], data[at * 3 + 2]];
    return { colour, weight: clamp((fromMiddle / 0.4) ** 2, MIDDLE_WEIGHT, 1) };
  });
  const amount = (grade: keyof typeof ordinary, measure: (colour: Rgb) => number) =>
    clamp((meanOf(samples, measure) - ordinary[grade].at) / ordinary[grade].range, -1, 1);

  return {
    ...neutralMood,
    warmth: amount('warmth', ([red, , blue]) => red - blue),
    brightness: amount('brightness', lumaOf),
    vividness: amount('vividness', chromaOf),
    tint: mainColour(samples),
    tintFrom: 'reference',
  };
}

const chromaOf = (colour: Rgb) => Math.max(...colour) - Math.min(...colour);

const weightOf = (samples: Sample[]) => samples.reduce((sum, { weight }) => sum + weight, 0);

function meanOf(samples: Sample[], measure: (colour: Rgb) => number): number {
  const total = samples.reduce((sum, { colour, weight }) => sum + weight * measure(colour), 0);
  return total / weightOf(samples);
}

/** The mean of the commonest hue. The mean of all would turn any two-colour picture to mud. */
function mainColour(samples: Sample[]): string {
  const hueOf = ([red, green, blue]: Rgb) =>
    Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  const coloured = samples.filter(({ colour }) => chromaOf(colour) > GREY);
  const families = Array.from({ length: HUES }, (_, hue) =>
    coloured.filter(({ colour }) => Math.cos(hueOf(colour) - (hue * 2 * Math.PI) / HUES) > 0.87),
  );
  const commonest = families.reduce((best, next) =>
    weightOf(next) > weightOf(best) ? next : best,
  );
  const chosen = weightOf(commonest) > 0.15 * weightOf(samples) ? commonest : samples;
  const channels = [0, 1, 2].map((channel) =>
    Math.round(meanOf(chosen, (colour) => colour[channel])),
  );
  return `#${Buffer.from(channels).toString('hex')}`;
}
