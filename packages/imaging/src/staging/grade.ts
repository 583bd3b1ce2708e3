import type { Mood } from '#contract';

import type { Raster } from '../types';

export type Rgb = [number, number, number];

export const rgbOf = (hex: string): Rgb =>
  [1, 3, 5].map((at) => Number.parseInt(hex.slice(at, at + 2), 16)) as Rgb;

const LUMA: Rgb = [0.3, 0.59, 0.11];
export const lumaOf = ([red, green, blue]: Rgb) => LUMA[0] * red + LUMA[1] * green + LUMA[2] * blue;

export const blend = (from: Rgb, to: Rgb, share: number) =>
  from.map((value, channel) => value + (to[channel] - value) * share) as Rgb;

/** Each is the effect of a mood at its fullest. */
const WARMTH: Rgb = [0.045, 0, -0.085];
const BRIGHTNESS = 0.24;
const VIVIDNESS = 0.4;
const GRAIN = 1.1;

/** A fresh colour for a set's sweep or walls. */
export interface Dye {
  /** What a grey of value 1 becomes. */
  perGrey: Rgb;
  /** Out of 255 for each pixel; everywhere if left out. */
  where?: Uint8Array;
}

export interface Grade {
  mood: Mood;
  dye?: Dye;
  /** A colour cast over all that is not dyed, as gains. */
  cast?: Rgb;
}

const GRAIN_PERIOD = 0x10000;
/** A fixed sequence, so that the same job gives the same file. */
const grain = Float32Array.from({ length: GRAIN_PERIOD }, (_, at) => {
  const scatter = (seed: number) => Math.abs(Math.sin(at * seed) * 43758.5453) % 1;
  return GRAIN * Math.sqrt(6) * (scatter(12.9898) - scatter(78.233));
});

/** Grades an empty set in place, and gives it a photograph's grain, which also hides banding. */
export function applyGrade({ data, width, height }: Raster, { mood, dye, cast }: Grade): void {
  const pixels = new Uint8ClampedArray(data.buffer, data.byteOffset, data.length);
  const [castRed, castGreen, castBlue] = cast ?? [1, 1, 1];
  const [dyeRed, dyeGreen, dyeBlue] = dye?.perGrey ?? [1, 1, 1];
  const [toRed, toGreen, toBlue] = WARMTH.map((warmth) => curve(mood, warmth));
  const [lumaRed, lumaGreen, lumaBlue] = LUMA;
  const chroma = 1 + VIVIDNESS * mood.vividness;
  const where = dye?.where;
  const everywhere = dye ? 1 : 0;

  for (let y = 0, pixel = 0; y < height; y++) {
    const grainRow = Math.imul(y, Math.imul(y, 0x9e3779b1)) >>> 16;
    for (let x = 0; x < width; x++, pixel++) {
      const at = pixel * 3;
      const grey = lumaRed * data[at] + lumaGreen * data[at + 1] + lumaBlue * data[at + 2];
      const dyed = where ? where[pixel] / 255 : everywhere;
      const kept = 1 - dyed;
      const red = kept * castRed * (grey + (data[at] - grey) * chroma) + dyed * dyeRed * grey;
      const green =
        kept * castGreen * (grey + (data[at + 1] - grey) * chroma) + dyed * dyeGreen * grey;
      const blue =
        kept * castBlue * (grey + (data[at + 2] - grey) * chroma) + dyed * dyeBlue * grey;
      const speck = grain[(grainRow + x) & (GRAIN_PERIOD - 1)];
      pixels[at] = toRed[((red + CURVE_MARGIN) * CURVE_STEPS) | 0] + speck;
      pixels[at + 1] = toGreen[((green + CURVE_MARGIN) * CURVE_STEPS) | 0] + speck;
      pixels[at + 2] = toBlue[((blue + CURVE_MARGIN) * CURVE_STEPS) | 0] + speck;
    }
  }
}

/** Curves take values well outside 0 to 255, as dye and vividness can make them. */
const CURVE_MARGIN = 256;
const CURVE_STEPS = 4;

/** Dimming lowers everything; brightening lifts the middle tones, so that highlights keep detail. */
function curve({ warmth, brightness }: Mood, warmthGain: number): Float32Array {
  const gain = (1 + warmthGain * warmth) * (1 + BRIGHTNESS * Math.min(brightness, 0));
  const lift = 1 / (1 + 1.5 * BRIGHTNESS * Math.max(brightness, 0));
  return Float32Array.from({ length: (256 + 2 * CURVE_MARGIN) * CURVE_STEPS }, (_, step) => {
    const value = Math.max(0, (step + 0.5) / CURVE_STEPS - CURVE_MARGIN);
    return 255 * (value / 255) ** lift * gain;
  });
}
