import sharp from 'sharp';

import type { Category, FitStyle } from '#contract';

import { footingOf } from '../../cutout/shape';
import { readRaster } from '../../pixels/raster';
import { drawCutout } from '../../staging/testing/scenes';
import type { CampaignScene } from '../campaign';

export type DrawnProduct = Pick<CampaignScene, 'cutout' | 'stance' | 'product'> & {
  category: Category;
};

/** No figure or scene has these colours, so a test can find the product in a picture. */
export const MAIN = '#e020e0';
export const MARK = '#2020f0';

const solid = (path: string) => `<path d="${path}" fill="${MAIN}"/>`;
const line = (path: string, width: number) =>
  `<path d="${path}" fill="none" stroke="${MAIN}" stroke-width="${width}"/>`;
/** Off centre, so that a mirrored product would show. */
const mark = (x: number, y: number, side: number) =>
  `<rect x="${x}" y="${y}" width="${side}" height="${side}" fill="${MARK}"/>`;

type Drawing = [Category, noun: string, cm: number, width: number, height: number, svg: string];

export const drawings = {
  handbag: [
    'bag',
    'tote bag',
    42,
    80,
    100,
    solid('M6 38H74L80 100H0Z') + line('M22 40C20-11 60-11 58 40', 3) + mark(14, 70, 14),
  ],
  backpack: [
    'bag',
    'backpack',
    45,
    70,
    100,
    solid('M0 100V35Q0 8 35 8T70 35V100Z') + line('M28 9Q35-7 42 9', 2) + mark(8, 70, 14),
  ],
  glasses: [
    'glasses',
    'sunglasses',
    14,
    100,
    38,
    solid('M0 0H100V14Q98 38 76 38T54 12H46Q46 38 24 38T0 14Z') + mark(16, 10, 14),
  ],
  shoes: [
    'shoes',
    'sneakers',
    29,
    100,
    42,
    solid('M2 4Q18 16 36 0Q60 20 90 24Q100 28 100 38L92 42H0Z') + mark(8, 22, 14),
  ],
  necklace: [
    'jewellery',
    'necklace',
    26,
    50,
    100,
    line('M25 1C-7 1-3 60 25 88C53 60 57 1 25 1Z', 2) +
      solid('M16 86H34V100H16Z') +
      mark(16, 90, 7),
  ],
  earrings: [
    'jewellery',
    'earrings',
    5,
    90,
    100,
    [0, 56]
      .map((x) => solid(`M${x + 17} 0L${x + 34} 70L${x + 17} 100L${x} 70Z`) + mark(x + 4, 62, 10))
      .join(''),
  ],
  top: [
    'clothing',
    't-shirt',
    72,
    100,
    100,
    solid('M38 0Q50 5 62 0L84 8L100 32L86 40L80 33V100H20V33L14 40L0 32L16 8Z') + mark(28, 34, 12),
  ],
  dress: [
    'clothing',
    'dress',
    105,
    56,
    100,
    solid('M14 0H19Q28 18 37 0H42Q41 14 45 18L42 38L56 100H0L14 38L11 18Q15 14 14 0Z') +
      mark(12, 66, 9),
  ],
  held: ['other', 'candle', 18, 70, 100, solid('M0 0H70V100H0Z') + mark(8, 30, 20)],
} satisfies Record<FitStyle, Drawing>;

export async function drawProduct(drawing: Drawing, side = 700): Promise<DrawnProduct> {
  const [category, product, sizeCm, width, height, svg] = drawing;
  const zoom = side / 100;
  const { png, shape } = await drawCutout(
    Math.round(width * zoom),
    Math.round(height * zoom),
    `<g transform="scale(${zoom})">${svg}</g>`,
  );
  const cutout = { png, shape: { ...shape, footing: footingOf(await readRaster(sharp(png))) } };
  return { category, product, cutout, stance: { angle: 'eyeLevel', sizeCm } };
}
