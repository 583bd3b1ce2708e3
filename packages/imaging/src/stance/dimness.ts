import sharp from 'sharp';

import { clamp } from '#contract';

import { quantile } from '../pixels/plane';

const WORKING_SIDE = 96;
/** The lit side of a product, short of its glints. */
const LIT = 0.75;
/** White in a well-lit photo and in a dull one, and the darkest grey that could be either. */
const WHITE = { bright: 230, dull: 185, darkest: 120 };
/** A colour further than this from grey is the product's own. */
const MAX_TINT = 0.2;
/** The share of a product that must be pale before it is believed at all, and in full. */
const PALE_SHARE = { from: 0.4, to: 0.7 };

/** How far a pale product's whites fall short of white, from 0 to 1. Colours and blacks say nothing. */
export async function dimnessOf(png: Buffer): Promise<number> {
  const pixels = await sharp(png)
    .ensureAlpha()
    .resize(WORKING_SIDE, WORKING_SIDE, { fit: 'inside', kernel: 'nearest' })
    .toColourspace('srgb')
    .raw()
    .toBuffer();
  const pale: number[] = [];
  let opaque = 0;
  for (let at = 0; at < pixels.length; at += 4) {
    if (pixels[at + 3] < 255) continue;
    opaque++;
    const colour = pixels.subarray(at, at + 3);
    const level = Math.max(...colour);
    if (level > WHITE.darkest && Math.min(...colour) > level * (1 - MAX_TINT)) pale.push(level);
  }
  const white = quantile(Float32Array.from(pale), LIT);
  const shortfall = clamp((WHITE.bright - white) / (WHITE.bright - WHITE.dull));
  const { from, to } = PALE_SHARE;
  const belief = clamp((pale.length / (opaque + 1) - from) / (to - from));
  return Math.round(shortfall * belief * 10) / 10;
}
