import { growBox, planeOf, scaleSize, type Box, type Plane } from '../pixels/plane';
import { bilinearTaps, resample } from '../pixels/resample';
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

/** A layer of the subject, or the scene, which has no opacity. */
type Pixels = Patch & { channels?: 3 | 4 };

const HALF = 1 << 15;
/** The blur spans this many cells of the small grid. */
const BLUR_CELLS = 2;
const SIGMA = 0.85;
/** Light bounced between skin and cloth is warm, so shadows keep more red than blue. */
const SHADOW_DEPTH = [0.94, 1, 1.02];

/** Darkens `pixels` in place under the blurred `cover`, which is worked out small. */
export function darken(
  pixels: Pixels,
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
  applyShade(pixels, box, soften(cast, (SIGMA * blur) / stepX), strength);
}

/** Scales the shade up a row at a time, since a whole plane of it would cost more than the rest. */
function applyShade(
  { data, width, channels = 4 }: Pixels,
  box: Box,
  shade: Plane,
  strength: number,
) {
  const { before, after, share } = bilinearTaps(box.width, 0, shade.width, shade.width);
  const [red, green, blue] = SHADOW_DEPTH.map((depth) => Math.round(256 * depth * strength));
  const rows = resample(shade, { width: shade.width, height: box.height }).data;
  for (let y = 0; y < box.height; y++) {
    const row = y * shade.width;
    let at = ((box.top + y) * width + box.left) * channels;
    for (let x = 0; x < box.width; x++, at += channels) {
      if (channels === 4 && data[at + 3] === 0) continue;
      const first = rows[row + before[x]];
      const amount = (256 * (first + (rows[row + after[x]] - first) * share[x])) | 0;
      if (amount === 0) continue;
      data[at] -= (data[at] * red * amount + HALF) >> 16;
      data[at + 1] -= (data[at + 1] * green * amount + HALF) >> 16;
      data[at + 2] -= (data[at + 2] * blue * amount + HALF) >> 16;
    }
  }
}
