import sharp from 'sharp';

import type { Size, StudioLayout } from '#contract';

import { emptyPlane, growBox, scaleBox, type Plane } from '../pixels/plane';
import { readRaster } from '../pixels/raster';
import type { Cutout, Raster } from '../types';

/** The product at its size in the frame. It may reach outside. */
export interface Sprite extends Raster {
  left: number;
  top: number;
}

const CLEAR = { r: 0, g: 0, b: 0, alpha: 0 };

/** Scales and turns the cut-out, and does nothing else to it. */
export async function drawSprite({ png, shape }: Cutout, layout: StudioLayout): Promise<Sprite> {
  const { product, frame, rotation } = layout;
  // A product that bleeds off the frame can be many times its size, so only what shows is scaled.
  const inFrame = scaleBox({ left: -product.x, top: -product.y, ...frame }, product, shape);
  const part = growBox(inFrame, rotation === 0 ? 2 : Infinity, shape);
  const shown = scaleBox(part, shape, product);
  const sprite = await readRaster(
    sharp(png)
      .ensureAlpha()
      .extract(part)
      .resize(Math.max(1, Math.round(shown.width)), Math.max(1, Math.round(shown.height)), {
        fit: 'fill',
      })
      .rotate(rotation, { background: CLEAR }),
  );
  return {
    ...sprite,
    left: Math.round(product.x + shown.left + (shown.width - sprite.width) / 2),
    top: Math.round(product.y + shown.top + (shown.height - sprite.height) / 2),
  };
}

function overlap({ left, top, width, height }: Sprite, frame: Size) {
  return {
    fromX: Math.max(0, left),
    toX: Math.min(frame.width, left + width),
    fromY: Math.max(0, top),
    toY: Math.min(frame.height, top + height),
  };
}

/** The product on the shadow grid: its cover from 0 to 1, and its colours times that cover. */
export interface Miniature {
  cover: Plane;
  colours: Plane[];
}

export function miniatureOf(sprite: Sprite, frame: Size, grid: Size, cell: number): Miniature {
  const [cover, red, green, blue] = [0, 1, 2, 3].map(() => emptyPlane(grid));
  const { fromX, toX, fromY, toY } = overlap(sprite, frame);
  const { data, width, left, top } = sprite;
  const share = 1 / (255 * cell * cell);
  for (let y = fromY; y < toY; y++) {
    let to = Math.floor(y / cell) * grid.width + Math.floor(fromX / cell);
    let from = ((y - top) * width + fromX - left) * 4;
    for (let x = fromX; x < toX; to++) {
      const end = Math.min(toX, x - (x % cell) + cell);
      const first = from;
      let alpha = 0;
      for (; x < end; x++, from += 4) alpha += data[from + 3];
      // One pixel's colour will do for a blurred reflection.
      cover.data[to] += alpha * share;
      red.data[to] += alpha * share * data[first];
      green.data[to] += alpha * share * data[first + 1];
      blue.data[to] += alpha * share * data[first + 2];
    }
  }
  return { cover, colours: [red, green, blue] };
}

/** The last step of a picture: where the product is opaque, its pixels replace the set's. */
export function pasteSprite(sprite: Sprite, picture: Raster): void {
  const { fromX, toX, fromY, toY } = overlap(sprite, picture);
  const [over, under] = [sprite.data, picture.data];
  for (let y = fromY; y < toY; y++) {
    let from = ((y - sprite.top) * sprite.width + fromX - sprite.left) * 4;
    let to = (y * picture.width + fromX) * 3;
    for (let x = fromX; x < toX; x++, from += 4, to += 3) {
      if (over[from + 3] === 0) continue;
      const alpha = over[from + 3];
      const rest = 255 - alpha;
      under[to] = ((over[from] * alpha + under[to] * rest + 127) / 255) | 0;
      under[to + 1] = ((over[from + 1] * alpha + under[to + 1] * rest + 127) / 255) | 0;
      under[to + 2] = ((over[from + 2] * alpha + under[to + 2] * rest + 127) / 255) | 0;
    }
  }
}

export function spriteOnClear(sprite: Sprite, frame: Size): Raster {
  const data = new Uint8Array(frame.width * frame.height * 4);
  const { fromX, toX, fromY, toY } = overlap(sprite, frame);
  for (let y = fromY; y < toY && fromX < toX; y++) {
    const from = ((y - sprite.top) * sprite.width + fromX - sprite.left) * 4;
    data.set(sprite.data.subarray(from, from + (toX - fromX) * 4), (y * frame.width + fromX) * 4);
  }
  return { ...frame, data, channels: 4 };
}
