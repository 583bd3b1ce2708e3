import {
  neutralMood,
  WHITE_BACKDROP,
  type Backdrop,
  type Box,
  type Mood,
  type Size,
} from '#contract';

import type { Raster } from '../types';
import { applyGrade, blend, lumaOf, rgbOf, type Grade, type Rgb } from './grade';
import { readPicture, readWalls, type Plate } from './plate';

/** The grey value of a sunlit pale wall, which takes a dye's own colour. */
const PALE_WALL = 215;
const WALL_PRIMER: Rgb = [232, 230, 226];
/** How far a tint goes: into wall paint, over the rest of a set, and into a surface colour. */
const tintStrengths = {
  brand: { wall: 0.62, cast: 0.08, surface: 0 },
  reference: { wall: 0.9, cast: 0.3, surface: 0.65 },
};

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
  const [picture, grade] = await Promise.all([
    readPicture(plate, crop, size),
    backdrop.group === 'colour'
      ? sweepGrade(backdrop, plate, mood)
      : setGrade(plate, mood, crop, size),
  ]);
  applyGrade(picture, grade);
  return picture;
}

/** A colour that the seller picked is kept exactly, unless they also gave a reference image. */
function sweepGrade({ swatch }: Backdrop, { middleColour }: Plate, mood: Mood): Grade {
  const { surface } = tintStrengths[mood.tintFrom ?? 'brand'];
  const colour = blend(rgbOf(swatch), rgbOf(mood.tint ?? swatch), surface);
  return {
    mood: mood.tintFrom === 'reference' ? mood : neutralMood,
    dye: { perGrey: dividedBy(colour, lumaOf(middleColour)) },
  };
}

async function setGrade(plate: Plate, mood: Mood, crop: Box, size: Size): Promise<Grade> {
  if (!mood.tint) return { mood };
  const tint = rgbOf(mood.tint);
  const strength = tintStrengths[mood.tintFrom ?? 'brand'];
  const light = blend([255, 255, 255], tint, strength.cast);
  const cast = dividedBy(light, lumaOf(light));
  if (!plate.hasWalls) return { mood, cast };
  const perGrey = dividedBy(blend(WALL_PRIMER, tint, strength.wall), PALE_WALL);
  return { mood, cast, dye: { perGrey, where: await readWalls(plate, crop, size) } };
}

const dividedBy = (colour: Rgb, value: number) => colour.map((part) => part / value) as Rgb;
