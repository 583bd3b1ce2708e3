import {
  neutralMood,
  WHITE_BACKDROP,
  type Backdrop,
  type Box,
  type Mood,
  type Size,
} from '#contract';

import { readRaster } from '../pixels/raster';
import type { Raster } from '../types';
import { blend, dividedBy, lumaOf, rgbOf, type Rgb } from './colour';
import { addGrain, dye, graded } from './grade';
import { openPicture, readWalls, type Plate } from './plate';

/** The grey value of a sunlit pale wall, which takes a dye's own colour. */
const PALE_WALL = 215;
const WALL_PRIMER: Rgb = [232, 230, 226];
/** How far a tint goes: into wall paint, over the rest of a set, and into a surface colour. */
const tintStrengths = {
  brand: { wall: 0.62, cast: 0.08, surface: 0 },
  reference: { wall: 0.9, cast: 0.3, surface: 0.65 },
};

/** A colour that the seller picked is kept, unless they also gave a reference image. */
export function surfaceColour({ swatch }: Backdrop, { tint = swatch, tintFrom }: Mood): Rgb {
  return blend(rgbOf(swatch), rgbOf(tint), tintStrengths[tintFrom ?? 'brand'].surface);
}

/** The set as the seller asked for it, before the product is put in. */
export async function paintEmptySet(
  backdrop: Backdrop,
  plate: Plate,
  mood: Mood,
  crop: Box,
  size: Size,
): Promise<Raster> {
  if (backdrop.id === WHITE_BACKDROP) {
    return { ...size, channels: 3, data: new Uint8Array(size.width * size.height * 3).fill(255) };
  }
  const picture = await (backdrop.group === 'colour'
    ? paintSweep(surfaceColour(backdrop, mood), plate, crop, size)
    : paintSet(mood, plate, crop, size));
  addGrain(picture);
  return picture;
}

function paintSweep(colour: Rgb, plate: Plate, crop: Box, size: Size): Promise<Raster> {
  const gains = dividedBy(colour, lumaOf(plate.middleColour));
  return readRaster(graded(openPicture(plate, crop, size), neutralMood, gains));
}

async function paintSet(mood: Mood, plate: Plate, crop: Box, size: Size): Promise<Raster> {
  const tint = rgbOf(mood.tint ?? '#ffffff');
  const strength = tintStrengths[mood.tintFrom ?? 'brand'];
  const light = blend([255, 255, 255], tint, strength.cast);
  const [picture, walls] = await Promise.all([
    readRaster(graded(openPicture(plate, crop, size), mood, dividedBy(light, lumaOf(light)))),
    mood.tint && plate.hasWalls ? readWalls(plate, crop, size) : null,
  ]);
  if (walls) dye(picture, walls, dividedBy(blend(WALL_PRIMER, tint, strength.wall), PALE_WALL));
  return picture;
}
