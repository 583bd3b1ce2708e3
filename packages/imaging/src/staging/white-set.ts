import { clamp, PLATE_BASELINE, type Size, type StudioLayout } from '#contract';

import { planeOf } from '../pixels/plane';
import { GridView, unit } from './camera';
import { FURTHEST, type Plate } from './plate';
import type { Shading, Surroundings } from './shading';

/** A broad light from high up keeps the shadow close to the product, well inside the frame. */
const SOFT_BOX = { sun: unit([-0.22, -0.12, 1]), sunWidth: 0.55 };
const LYING_SOFT_BOX = { sun: unit([-0.35, 0.5, 1]), sunWidth: 0.7 };
const BURN_OUT = 0.16;
const LIGHT_LEFT_IN_SHADE = 180;
/** Shadows end this far inside the frame, which is more than a JPEG block. */
const CLEAN_BORDER = { from: 0.018, to: 0.075 };

/** Endless white ground, placed under the product wherever that is in the frame. */
export function whiteSurroundings(plate: Plate, layout: StudioLayout, grid: Size): Surroundings {
  const { angle, crop, product, frame } = layout;
  const base = ((product.y + product.height) / frame.height) * crop.height;
  const lying = angle === 'flatLay';
  const view = new GridView(
    plate.camera,
    lying ? crop : { ...crop, y: PLATE_BASELINE - base },
    grid,
  );
  const rowDepths = Array.from({ length: grid.height }, (_, row) => view.groundDepth(row + 0.5));
  const shade = new Uint8Array(grid.width * grid.height * 3).fill(LIGHT_LEFT_IN_SHADE);
  return {
    ...(lying ? LYING_SOFT_BOX : SOFT_BOX),
    view,
    depth: planeOf(grid, (at) => Math.min(FURTHEST, rowDepths[Math.floor(at / grid.width)])),
    shade: { ...grid, channels: 3, data: shade },
    roughness: 1,
    surface: [255, 255, 255],
    burnOut: BURN_OUT,
  };
}

/** Marketplaces test the borders for pure white. */
export function keepBordersWhite({ gain }: Shading): void {
  const { width, height } = gain[0];
  const fades = (count: number) =>
    Float32Array.from({ length: count }, (_, at) => {
      const inset = Math.min(at - 2, count - 3 - at) / count;
      const t = clamp((inset - CLEAN_BORDER.from) / (CLEAN_BORDER.to - CLEAN_BORDER.from));
      return t * t * (3 - 2 * t);
    });
  const [across, down] = [fades(width), fades(height)];
  for (const { data } of gain) {
    for (let y = 0, at = 0; y < height; y++) {
      for (let x = 0; x < width; x++, at++) data[at] = 1 - (1 - data[at]) * across[x] * down[y];
    }
  }
}
