import sharp from 'sharp';

import type { Size } from '#contract';

import { readRaster } from '../../pixels/raster';
import { seeded, type Random } from './random';

/** A photo and the exact alpha of its product, one byte a pixel. */
export interface Pair extends Size {
  jpeg: Buffer;
  alpha: Uint8Array;
}

const muted = (random: Random, light: number) =>
  `hsl(${Math.round(random(0, 360))},${Math.round(random(5, 40))}%,${Math.round(light)}%)`;

const grain = (frequency: string, seed: number, opacity: number) =>
  `<filter id="grain"><feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="3" seed="${seed}"/>
    <feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  2 0 0 0 -.6"/></filter>
  <rect width="100%" height="100%" filter="url(#grain)" opacity="${opacity}"/>`;

const fill = (paint: string) => `<rect width="100%" height="100%" fill="${paint}"/>`;

const grounds = {
  paper: () => fill('#eee'),
  wall: (random: Random, seed: number) =>
    `${fill(muted(random, random(45, 80)))}<rect y="68%" width="100%" height="32%" fill="${muted(random, random(55, 85))}"/>` +
    grain('.004', seed, 0.15),
  wood: (random: Random, seed: number) =>
    fill(`hsl(30,45%,${Math.round(random(35, 65))}%)`) + grain('.003 .07', seed, 0.5),
  stone: (random: Random, seed: number) =>
    fill(muted(random, random(25, 70))) + grain('.03', seed, 0.5),
  check: (random: Random, seed: number) =>
    `<pattern id="check" width="70" height="70" patternUnits="userSpaceOnUse" patternTransform="rotate(${random(0, 45)})">
      <path d="M0 17H70M17 0V70" stroke="${muted(random, 35)}" stroke-width="34" opacity=".4"/></pattern>` +
    fill(muted(random, 85)) +
    fill('url(#check)') +
    grain('.01', seed, 0.2),
};

export type GroundKind = keyof typeof grounds;
export const groundKinds = Object.keys(grounds) as GroundKind[];

export function drawGround(kind: GroundKind, { width, height }: Size, seed: number) {
  const drawing = grounds[kind](seeded(seed + 500), seed);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${drawing}</svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 0 }).toBuffer();
}

export interface Placing {
  /** How much of the frame the product spans. */
  fill?: number;
  /** The photo's bottom edge cuts the product off. */
  cutOff?: boolean;
}

/** Puts a product on a ground as a camera would see it: with a shadow, noise and JPEG loss. */
export async function makePair(
  product: Buffer,
  ground: Buffer,
  seed: number,
  placing: Placing = {},
) {
  const random = seeded(seed + 900);
  const { fill = random(0.5, 0.88), cutOff = false } = placing;
  const { data: photo, width, height } = await readRaster(sharp(ground).removeAlpha());
  const placed = await readRaster(
    sharp(product).resize(Math.round(width * fill), Math.round(height * fill), { fit: 'inside' }),
  );
  const left = Math.round((width - placed.width) * random(0.3, 0.7));
  const top = Math.round(
    cutOff ? height - placed.height * 0.9 : (height - placed.height) * random(0.3, 0.7),
  );

  const alpha = new Uint8Array(width * height);
  const sourceOf = (at: number) =>
    ((Math.floor(at / width) - top) * placed.width + (at % width) - left) * 4;
  for (let y = top; y < Math.min(height, top + placed.height); y++) {
    for (let at = y * width + left; at < y * width + left + placed.width; at++) {
      alpha[at] = placed.data[sourceOf(at) + 3];
    }
  }
  const reach = Math.round(width * random(0.004, 0.02));
  const shade = await sharp(alpha, { raw: { width, height, channels: 1 } })
    .blur(reach)
    .extractChannel(0)
    .raw()
    .toBuffer();

  const darkness = random(0.15, 0.45) / 255;
  const noises = Array.from({ length: 10_007 }, () => random(-3, 3));
  alpha.forEach((opacity, at) => {
    const light = 1 - darkness * (shade[at - reach * (width + 1)] ?? 0);
    const noise = noises[(at * at) % noises.length];
    for (let band = 0; band < 3; band++) {
      const behind = photo[at * 3 + band] * light;
      const front = opacity ? placed.data[sourceOf(at) + band] : 0;
      photo[at * 3 + band] = Math.max(
        0,
        Math.min(255, behind + ((front - behind) * opacity) / 255 + noise),
      );
    }
  });
  const jpeg = await sharp(photo, { raw: { width, height, channels: 3 } })
    .jpeg({ quality: 92 })
    .toBuffer();
  return { jpeg, alpha, width, height } satisfies Pair;
}

/** The overlap of two masks at half opacity, and the mean difference of their alpha. */
export function compareAlpha(found: Uint8Array, truth: Uint8Array) {
  let [both, either, error] = [0, 0, 0];
  truth.forEach((exact, at) => {
    if (exact > 127 && found[at] > 127) both++;
    if (exact > 127 || found[at] > 127) either++;
    error += Math.abs(exact - found[at]);
  });
  return { overlap: both / Math.max(either, 1), error: error / 255 / truth.length };
}
