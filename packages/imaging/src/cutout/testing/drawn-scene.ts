import sharp from 'sharp';

import { planeOf, type Plane } from '../../pixels/plane';
import { readRaster } from '../../pixels/raster';
import { embed, gridOf } from '../view';

const [WIDTH, HEIGHT] = [800, 600];

/** Shapes on paper as the outliner sees them, with ways to write and read planes by the drawing's pixels. */
export async function drawScene(shapes: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <rect width="100%" height="100%" fill="#e8e4dc"/>${shapes}</svg>`;
  const picture = await readRaster(sharp(Buffer.from(svg)).removeAlpha());
  const embedding = await embed(picture);
  const grid = gridOf(embedding);
  const cell = WIDTH / grid.width;
  return {
    picture,
    embedding,
    plane: (valueAt: (x: number, y: number) => number) =>
      planeOf(grid, (at) =>
        valueAt(((at % grid.width) + 0.5) * cell, (Math.floor(at / grid.width) + 0.5) * cell),
      ),
    covers: ({ data }: Plane, x: number, y: number) =>
      data[Math.floor(y / cell) * grid.width + Math.floor(x / cell)] > 0,
  };
}
