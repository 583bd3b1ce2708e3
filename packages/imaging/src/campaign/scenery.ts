import sharp from 'sharp';

import { clamp, type CampaignSceneId, type Mood } from '#contract';

import { fitWithin, growBox, wholeOf } from '../pixels/plane';
import { openRaster, readRaster } from '../pixels/raster';
import { blend, dividedBy, rgbOf, type Rgb } from '../staging/colour';
import { addGrain, dye, graded } from '../staging/grade';
import type { Raster } from '../types';
import { showsFloor } from './framing';
import { smoothstep } from './geometry';
import { opacityOf, type Field, type Patch } from './patch';
import { platePath } from './plates';
import { darken } from './shadow';
import type { Stage } from './stage';

/** The heights that each square scene picture shows, as in tools/plates/figures/scenes.py. */
const VIEWS = { wall: { low: 0.1, high: 2.5 }, floor: { low: -0.25, high: 1.15 } };
/** A close-up still shows this many metres of the scene, as a wider lens would. */
const LEAST_SCENERY = 0.5;
const SCENERY_PER_METRE = 0.85;

/** A brand's colour is mixed into each wall's primer; `grey` is how light that wall is in the sun. */
const WALL_PAINT: Record<CampaignSceneId, { primer: Rgb; share: number; grey: number }> = {
  studio: { primer: [226, 223, 218], share: 0.55, grey: 200 },
  courtyard: { primer: [236, 226, 212], share: 0.4, grey: 215 },
  salon: { primer: [88, 88, 88], share: 0.5, grey: 125 },
};

/** The scene is out of focus, so it is painted small and scaled up. */
const WORKING_SIDE = 760;

const WALL_NEARNESS = 0.72;
/** How much of a metre of floor shows as height, from the camera's low angle. */
const FORESHORTENING = 0.11;
const WALL_FOOT = 0.16;

const ON_WALL = { across: 0.17, down: 0.06, softness: 0.075, strength: 0.17 };
const ON_FLOOR = { across: 0, down: 0, softness: 0.012, strength: 0.26 };
const UNDER_SOLES = [
  { across: 0.006, down: 0.008, softness: 0.014, strength: 0.5 },
  { across: 0, down: 0.003, softness: 0.003, strength: 0.6 },
];

/** The row of the frame that the lowest foot stands on. */
function floorLine(stage: Stage): number {
  const soles = (['heelL', 'heelR', 'toeL', 'toeR'] as const).map((end) => stage.plate.at(end).y);
  return stage.locate({ x: 0, y: Math.max(...soles) }).y;
}

/** The part of a scene's picture, or of the mask of its walls, that the frame shows. */
async function openScene(scene: CampaignSceneId, stage: Stage, layer: '' | '.walls') {
  const { plate, view, frame } = stage;
  const name = showsFloor(plate) ? 'floor' : 'wall';
  const picture = sharp(platePath(`scenes/${scene}-${name}${layer}.webp`));
  const side = (await picture.metadata()).width;
  const { low, high } = VIEWS[name];
  const perMetre = side / (high - low);
  const wanted = name === 'floor' ? view.height : LEAST_SCENERY + SCENERY_PER_METRE * view.height;
  const height = Math.min(wanted * perMetre, side, (side * view.height) / view.width);
  const width = (height * view.width) / view.height;
  const across = view.left + (view.width - plate.width) / 2;
  const middle = plate.topHeight - view.top - view.height / 2;
  const crop = {
    left: clamp((side - width) / 2 + across * perMetre, 0, side - width),
    top: clamp((high - middle) * perMetre - height / 2, 0, side - height),
    width,
    height,
  };
  const square = { width: side, height: side };
  return picture.extract(growBox(crop, 0, square)).resize({ ...frame, fit: 'fill' });
}

function shadeFloor(scene: Raster, opacity: Field, stage: Stage): void {
  const { pixelsPerMetre, away } = stage;
  const floor = floorLine(stage);
  const depth = WALL_FOOT * pixelsPerMetre;
  const band = { left: 0, top: floor - depth, width: scene.width, height: depth };
  const pixels = { ...scene, left: 0, top: 0 };
  const lying = (x: number, y: number) => {
    const height = (floor - y) / FORESHORTENING;
    return (
      opacity(x - 0.9 * away * height, floor - height) * smoothstep(0.9 * pixelsPerMetre, 0, height)
    );
  };
  darken(pixels, lying, band, ON_FLOOR, stage);
  const touching = (x: number, y: number) =>
    opacity(x, y) * smoothstep(0.05, 0.015, (floor - y) / pixelsPerMetre);
  for (const shadow of UNDER_SOLES) darken(pixels, touching, band, shadow, stage);
}

function shadeWall(scene: Raster, opacity: Field, stage: Stage): void {
  // The figure goes on past the frame's top and bottom, and so must its shadow.
  const cover: Field = (x, y) => opacity(x, clamp(y, 0, scene.height - 1));
  const margin = ON_WALL.down * stage.pixelsPerMetre;
  const area = { ...wholeOf(scene), top: -margin, height: scene.height + margin };
  darken({ ...scene, left: 0, top: 0 }, cover, area, ON_WALL, stage);
}

/** The empty scene at its working size: graded to the mood, its walls in the brand's colour. */
export async function paintScene(id: CampaignSceneId, mood: Mood, stage: Stage): Promise<Raster> {
  const small = stage.resized(fitWithin(stage.frame, WORKING_SIDE));
  const scene = await readRaster(graded(await openScene(id, small, ''), mood));
  if (mood.tint) {
    const walls = await (await openScene(id, small, '.walls')).extractChannel(0).raw().toBuffer();
    const { primer, grey, share } = WALL_PAINT[id];
    dye(scene, walls, dividedBy(blend(primer, rgbOf(mood.tint), share), grey));
  }
  return scene;
}

/** The painted scene at the frame's size, with the shadow of `subject` on it. */
export async function sceneBehind(subject: Patch, scene: Raster, stage: Stage): Promise<Raster> {
  const small = stage.resized({ width: scene.width, height: scene.height });
  const [opacity, zoom] = [opacityOf(subject), stage.frame.height / small.frame.height];
  const shade = showsFloor(stage.plate) ? shadeFloor : shadeWall;
  shade(scene, (x, y) => opacity(x * zoom, y * zoom), small);

  const backdrop = await readRaster(
    openRaster(scene).resize({ ...stage.frame, fit: 'fill', kernel: 'linear' }),
  );
  addGrain(backdrop);
  return backdrop;
}

export function nearnessOfRows(stage: Stage): Float32Array {
  const floor = showsFloor(stage.plate) ? floorLine(stage) : Infinity;
  return Float32Array.from({ length: stage.frame.height }, (_, y) => {
    const towardsWall = (floor - y) / stage.pixelsPerMetre / WALL_FOOT;
    return 1 - (1 - WALL_NEARNESS) * Math.min(towardsWall, 1);
  });
}
