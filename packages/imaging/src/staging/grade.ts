import type { Matrix3x3, Sharp } from 'sharp';

import type { Mood } from '#contract';

import type { Raster } from '../types';
import { LUMA, type Rgb } from './colour';

/** Each is the effect of a mood at its fullest. */
const WARMTH: Rgb = [0.04, 0, -0.08];
const DIMMING = 0.26;
const LIFT = 0.22;
const VIVIDNESS = 0.4;

/** Grain only ever adds, by this much on average; libvips rounds down by half a level. */
const GRAIN_OFFSET = 1.5 - 0.5;

/**
 * Grades a set in libvips, off the main thread. `gains` colour it further, and `addGrain` must
 * follow to bring it back to level.
 */
export function graded(set: Sharp, mood: Mood, gains: Rgb = [1, 1, 1]): Sharp {
  const chroma = 1 + VIVIDNESS * mood.vividness;
  // Brightening moves every tone part of the way to white, so that highlights keep their detail.
  const lift = LIFT * Math.max(mood.brightness, 0);
  const level = 1 - lift + DIMMING * Math.min(mood.brightness, 0);
  const slopes = gains.map((gain, channel) => gain * level * (1 + WARMTH[channel] * mood.warmth));
  const saturation = LUMA.map((_, row) =>
    LUMA.map((luma, column) => luma * (1 - chroma) + (row === column ? chroma : 0)),
  );
  if (chroma !== 1) set.recomb(saturation as Matrix3x3);
  return set.linear(
    slopes,
    slopes.map(() => 255 * lift - GRAIN_OFFSET),
  );
}

/** Repaints the places in `where` (out of 255), keeping their light: grey 1 becomes `perGrey`. */
export function dye({ data }: Raster, where: Uint8Array, perGrey: Rgb): void {
  const [red, green, blue] = perGrey.map((gain) =>
    Uint8ClampedArray.from({ length: 256 }, (_, grey) => grey * gain),
  );
  for (let pixel = 0, at = 0; pixel < where.length; pixel++, at += 3) {
    if (where[pixel] === 0) continue;
    const share = where[pixel] + 1;
    const grey = (data[at] + 2 * data[at + 1] + data[at + 2]) >> 2;
    data[at] += ((red[grey] - data[at]) * share) >> 8;
    data[at + 1] += ((green[grey] - data[at + 1]) * share) >> 8;
    data[at + 2] += ((blue[grey] - data[at + 2]) * share) >> 8;
  }
}

const GRAIN_PIXELS = 4 * 25013;
/** From 0 to 3, alike in a pixel's three channels, and fixed, so that a job repeats exactly. */
const grain = new Int32Array(
  Uint8Array.from({ length: GRAIN_PIXELS * 3 }, (_, at) => {
    const scatter = Math.abs(Math.sin(Math.floor(at / 3) * 12.9898) * 43758.5453);
    return scatter % 4;
  }).buffer,
);

/** A photograph's grain, which also hides banding. Four bytes at a time, none passing 255. */
export function addGrain({ data }: Raster): void {
  const words = new Int32Array(data.buffer, data.byteOffset, data.length >> 2);
  for (let start = 0; start < words.length; start += grain.length) {
    const count = Math.min(grain.length, words.length - start);
    for (let at = 0; at < count; at++) {
      const topBits = words[start + at] & 0x80808080;
      const sum = ((words[start + at] & 0x7f7f7f7f) + grain[at]) | 0;
      words[start + at] = sum | topBits | Math.imul((sum & topBits) >>> 7, 0xff);
    }
  }
}
