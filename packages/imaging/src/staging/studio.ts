import {
  clamp,
  findBackdrop,
  layoutStudio,
  moodInFrame,
  stillSizes,
  WHITE_BACKDROP,
  type BackdropChoice,
  type CameraAngle,
  type Mood,
  type Size,
  type Stance,
  type StudioLayout,
  type StudioLook,
} from '#contract';

import { fitWithin, planeOf, type Plane } from '../pixels/plane';
import { openRaster } from '../pixels/raster';
import { resample } from '../pixels/resample';
import { encodeStill } from '../provenance';
import type { Cutout, Layers, Still } from '../types';
import { applyShading } from './apply-shading';
import { GridView } from './camera';
import type { Rgb } from './colour';
import { paintEmptySet, surfaceColour } from './empty-set';
import { openPlate, readDepth, readShade, type Plate } from './plate';
import { shadeSet, type Surroundings } from './shading';
import { soften } from './soften';
import { drawSprite, miniatureOf, pasteSprite, spriteOnClear } from './sprite';
import { keepBordersWhite, whiteSurroundings } from './white-set';

export interface StudioScene {
  cutout: Cutout;
  stance: Stance;
  look: StudioLook;
  mood: Mood;
}

/** Shadows are soft, so they are worked out on a grid of about this many cells and scaled up. */
const SHADOW_GRID = 512;
/** Dropping what is fainter leaves most of the frame untouched, which is quicker. */
const FAINTEST_SHADOW = 0.025;

/** The finished picture, at full size or with a `longSide` for a preview. */
export async function renderStudio(scene: StudioScene, longSide = Infinity): Promise<Still> {
  const frame = fitWithin(stillSizes[scene.look.aspectRatio], longSide);
  const { picture, sprite } = await stage(scene, frame);
  pasteSprite(sprite, picture);
  return encodeStill(picture, { syntheticPerformer: false });
}

/** The same picture laid out for any size, with the product still apart from the set. */
export async function studioLayers(scene: StudioScene, size: Size): Promise<Layers> {
  const { picture, sprite, depth, productDepth } = await stage(scene, size);
  const nearness = nearnessOfRows(depth, productDepth, size.height);
  return { backdrop: picture, subject: spriteOnClear(sprite, size), nearness };
}

/** The whole empty plate as WebP, which the app crops for its live preview. */
export async function renderBackdrop(
  choice: BackdropChoice & { angle: CameraAngle; mood: Mood },
  side: number,
): Promise<Buffer> {
  const backdrop = findBackdrop(choice);
  const plate = await openPlate(backdrop, choice.angle, choice.mood);
  const whole = { x: 0, y: 0, width: 1, height: 1 };
  const size = { width: side, height: side };
  const picture = await paintEmptySet(backdrop, plate, choice.mood, whole, size);
  return openRaster(picture).webp({ quality: 88, effort: 2 }).toBuffer();
}

async function stage({ cutout, stance, look, mood }: StudioScene, frame: Size) {
  const layout = layoutStudio(cutout.shape, stance, look, frame);
  const backdrop = findBackdrop(look);
  const onWhite = backdrop.id === WHITE_BACKDROP;
  const plate = await openPlate(backdrop, layout.angle, moodInFrame(mood, layout));
  const cell = Math.max(2, Math.round(Math.max(frame.width, frame.height) / SHADOW_GRID));
  const grid = { width: Math.ceil(frame.width / cell), height: Math.ceil(frame.height / cell) };

  const shadeProduct = async () => {
    const surface =
      backdrop.group === 'colour' ? surfaceColour(backdrop, mood) : plate.middleColour;
    const [sprite, set] = await Promise.all([
      drawSprite(cutout, layout),
      onWhite
        ? whiteSurroundings(plate, layout, grid)
        : readSurroundings(plate, layout, grid, surface),
    ]);
    const pose = { ...stance, angle: layout.angle };
    const shading = shadeSet(miniatureOf(sprite, frame, grid, cell), set, pose);
    return { sprite, shading, depth: set.depth };
  };
  // libvips decodes and grades the plate while this thread works out the shadows.
  const [{ sprite, shading, depth }, picture] = await Promise.all([
    shadeProduct(),
    paintEmptySet(backdrop, plate, mood, layout.crop, frame),
  ]);
  if (shading && onWhite) keepBordersWhite(shading);
  if (shading) applyShading(picture, shading, cell);
  const productDepth = shading?.depth ?? Math.hypot(...plate.camera.position);
  return { picture, sprite, depth, productDepth };
}

async function readSurroundings(
  plate: Plate,
  { crop }: StudioLayout,
  grid: Size,
  surface: Rgb,
): Promise<Surroundings> {
  const [depth, shade] = await Promise.all([
    readDepth(plate, crop, grid),
    readShade(plate, crop, grid),
  ]);
  const view = new GridView(plate.camera, crop, grid);
  return { ...plate, view, depth, shade, surface, burnOut: FAINTEST_SHADOW };
}

/** Smoothed, because a film would tear the set where its depth jumps. */
function nearnessOfRows(depth: Plane, productDepth: number, rows: number): Float32Array {
  const middle = depth.width >> 1;
  const column = planeOf({ width: 1, height: depth.height }, (row) =>
    clamp(productDepth / depth.data[row * depth.width + middle], 0.3, 2),
  );
  return resample(soften(column, depth.height / 100), { width: 1, height: rows }).data;
}
