import sharp from 'sharp';

import { clamp, type PlainColour } from '#contract';

/** Gold, silver and clear are finishes: no single pixel shows them. */
export type PixelColour = Exclude<PlainColour, 'gold' | 'silver' | 'clear' | 'multicoloured'>;
export type ColourShares = Partial<Record<PixelColour, number>>;

/** How much of the product's own area each plain colour covers. */
export interface Palette {
  /** A faint tint counts partly as its hue, and partly as white, grey or black. */
  likely: ColourShares;
  /** Without the faint tints. */
  sure: ColourShares;
}

const SAMPLE_SIDE = 128;
const MOSTLY_OPAQUE = 160;

/** Hue in degrees; saturation and value from 0 to 1. */
interface Hsv {
  hue: number;
  saturation: number;
  value: number;
}

function neutralName({ value }: Hsv): PixelColour {
  if (value < 0.3) return 'black';
  return value < 0.72 ? 'grey' : 'white';
}

/** Red to yellow, where a dull or dark shade has a name of its own. */
function warmName({ hue, saturation, value }: Hsv): PixelColour {
  const pale = saturation < 0.4 && value > 0.5;
  if (hue < 13 || hue > 342) {
    if (saturation < 0.5 && value > 0.62) return 'pink';
    return saturation < 0.5 ? 'brown' : 'red';
  }
  if (pale) return 'beige';
  if (hue < 40) return value > 0.75 && saturation > 0.58 ? 'orange' : 'brown';
  if (value > 0.55) return 'yellow';
  return hue < 50 ? 'brown' : 'green';
}

/** From 0 to 1. A faint tint is as likely to be the light's as the product's. */
function colourfulness({ saturation, value }: Hsv): number {
  return clamp(Math.min((saturation - 0.06) / 0.22, (saturation * value - 0.03) / 0.08));
}

function hueName(pixel: Hsv): PixelColour {
  const { hue, value } = pixel;
  if (hue < 66 || hue > 342) return warmName(pixel);
  if (hue < 172) return 'green';
  if (hue < 255) return 'blue';
  return hue < 305 || value < 0.45 ? 'purple' : 'pink';
}

export async function paletteOf(cutoutPng: Buffer): Promise<Palette> {
  const pixels = await sharp(cutoutPng)
    .ensureAlpha()
    // Averaging would turn a red and white print into pink.
    .resize(SAMPLE_SIDE, SAMPLE_SIDE, { fit: 'fill', kernel: 'nearest' })
    .toColourspace('hsv')
    .raw()
    .toBuffer();
  const opaque: Hsv[] = [];
  for (let at = 0; at < pixels.length; at += 4) {
    const [hue, saturation, value, alpha] = pixels.subarray(at, at + 4);
    if (alpha < MOSTLY_OPAQUE) continue;
    opaque.push({ hue: (hue * 360) / 255, saturation: saturation / 255, value: value / 255 });
  }
  const palette: Palette = { likely: {}, sure: {} };
  function count(name: PixelColour, part: number) {
    for (const shares of part === 1 ? [palette.likely, palette.sure] : [palette.likely]) {
      shares[name] = (shares[name] ?? 0) + part / opaque.length;
    }
  }
  for (const pixel of opaque) {
    count(hueName(pixel), colourfulness(pixel));
    count(neutralName(pixel), 1 - colourfulness(pixel));
  }
  return palette;
}
