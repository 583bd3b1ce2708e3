import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import sharp, { type Sharp } from 'sharp';

import type { Backdrop, Box, CameraAngle, Mood, Size } from '#contract';

import { type Plane } from '../pixels/plane';
import { readRaster } from '../pixels/raster';
import { resample } from '../pixels/resample';
import type { Raster } from '../types';
import type { PlateCamera, Vector } from './camera';
import type { Rgb } from './colour';

/** What tools/plates writes beside each picture. */
export interface PlateFacts {
  camera: PlateCamera;
  /** Towards the sun. */
  sun: Vector;
  /** In radians. */
  sunWidth: number;
  roughness: number;
  middleColour: Rgb;
  hasProps: boolean;
  hasWalls: boolean;
}

export interface Plate extends PlateFacts {
  /** The path of its pictures, without their endings. */
  stem: string;
}

/** Every surface colour is this one set of grey paper, dyed. */
const SWEEP = 'sweep';
/** Depth is stored in 16 bits as a share of this many metres divided by it. */
const NEAREST = 0.5;
export const FURTHEST = 6;

export async function openPlate(
  backdrop: Backdrop,
  angle: CameraAngle,
  { props, ground }: Mood,
): Promise<Plate> {
  const onFloor = ground === 'floor' && backdrop.hasFloor && angle !== 'flatLay';
  const set = backdrop.group === 'colour' ? SWEEP : `${backdrop.id}${onFloor ? '-floor' : ''}`;
  const bare = fileURLToPath(new URL(`../../plates/sets/${set}/${angle}`, import.meta.url));
  const facts = JSON.parse(await readFile(`${bare}.json`, 'utf8')) as PlateFacts;
  return { ...facts, stem: facts.hasProps && props === 'shown' ? `${bare}-props` : bare };
}

/** Scaling before cropping lets the WebP decoder do the shrinking. */
function openCrop(path: string, crop: Box, size: Size) {
  const side = Math.round(Math.max(size.width, size.height) / Math.max(crop.width, crop.height));
  const left = Math.min(Math.round(crop.x * side), side - size.width);
  const top = Math.min(Math.round(crop.y * side), side - size.height);
  // A close-up enlarges the plate, for which the cubic kernel takes twice as long.
  const kernel = side > Math.max(size.width, size.height) ? 'linear' : 'cubic';
  return sharp(path)
    .resize(side, side, { kernel })
    .extract({ left, top, width: size.width, height: size.height });
}

export function openPicture({ stem }: Plate, crop: Box, size: Size): Sharp {
  return openCrop(`${stem}.webp`, crop, size);
}

/** 255 where a brand's colour may paint. */
export function readWalls({ stem }: Plate, crop: Box, size: Size): Promise<Buffer> {
  return openCrop(`${stem}.walls.webp`, crop, size).extractChannel(1).raw().toBuffer();
}

/** For each colour, the share of the light that is left where the sun is blocked, out of 255. */
export function readShade({ stem }: Plate, crop: Box, grid: Size): Promise<Raster> {
  return readRaster(openCrop(`${stem}.shade.webp`, crop, grid));
}

/** In metres along the lens axis. */
export async function readDepth({ stem }: Plate, crop: Box, grid: Size): Promise<Plane> {
  const { data, info } = await sharp(`${stem}.depth.png`)
    .toColourspace('grey16')
    .raw({ depth: 'ushort' })
    .toBuffer({ resolveWithObject: true });
  const side = info.width;
  const stored = new Float32Array(new Uint16Array(data.buffer, data.byteOffset, side * side));
  const depth = resample({ width: side, height: side, data: stored }, grid, {
    left: crop.x * side,
    top: crop.y * side,
    width: crop.width * side,
    height: crop.height * side,
  });
  for (let at = 0; at < depth.data.length; at++) {
    depth.data[at] = Math.min(FURTHEST, (NEAREST * 0xffff) / depth.data[at]);
  }
  return depth;
}
