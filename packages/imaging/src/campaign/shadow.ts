import { growBox, planeOf, scaleSize, type Box } from '../pixels/plane';
import { resample } from '../pixels/resample';
import { soften } from '../staging/soften';
import type { Field, Patch } from './patch';

/** Lengths are metres. */
export interface Shadow {
  /** How far it falls away from the light, sideways and down. */
  across: number;
  down: number;
  softness: number;
  strength: number;
}

export interface Lighting {
  pixelsPerMetre: number;
  /** 1 when shadows fall to the right, -1 when they fall to the left. */
  away: number;
}

/** The blur spans this many cells of the small grid. */
const BLUR_CELLS = 3;
const SIGMA = 0.85;
/** Light bounced between skin and cloth is warm, so shadows keep more red than blue. */
const SHADOW_DEPTH = [0.94, 1, 1.02];

/** Darkens `pixels` in place under the blurred `cover`, which is worked out small. */
export function darken(
  pixels: Patch & { channels?: 3 | 4 },
  cover: Field,
  area: Box,
  { across, down, softness, strength }: Shadow,
  { pixelsPerMetre, away }: Lighting,
): void {
  const [shiftX, shiftY, blur] = [across * away, down, softness].map((m) => m * pixelsPerMetre);
  const fallen = { left: area.left + shiftX - pixels.left, top: area.top + shiftY - pixels.top };
  const box = growBox({ ...area, ...fallen }, 2 * blur, pixels);
  const small = scaleSize(box, Math.min(1, BLUR_CELLS / blur));
  const [stepX, stepY] = [box.width / small.width, box.height / small.height];
  const [originX, originY] = [pixels.left + box.left - shiftX, pixels.top + box.top - shiftY];
  const cast = planeOf(small, (at) =>
    cover(
      originX + ((at % small.width) + 0.5) * stepX,
      originY + (Math.floor(at / small.width) + 0.5) * stepY,
    ),
  );
  const shade = resample(soften(cast, (SIGMA * blur) / stepX), box).data;

  const { data, width, channels = 4 } = pixels;
  const [red, green, blue] = SHADOW_DEPTH.map((depth) => depth * strength);
  for (let y = 0, from = 0; y < box.height; y++) {
    let at = ((box.top + y) * width + box.left) * channels;
    for (let x = 0; x < box.width; x++, from++, at += channels) {
      const amount = shade[from];
      if (amount < 0.004) continue;
      data[at] = data[at] * (1 - red * amount) + 0.5;
      data[at + 1] = data[at + 1] * (1 - green * amount) + 0.5;
      data[at + 2] = data[at + 2] * (1 - blue * amount) + 0.5;
    }
  }
}
