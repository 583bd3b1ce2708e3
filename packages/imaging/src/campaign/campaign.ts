import {
  CAMPAIGN_RATIO,
  castFor,
  planFit,
  stillSizes,
  untouchedPlacement,
  type CampaignParams,
  type Mood,
  type Size,
  type Stance,
} from '#contract';

import { fitWithin } from '../pixels/plane';
import { encodeStill } from '../provenance';
import { pasteSprite } from '../staging/sprite';
import type { Cutout, Layers, Still } from '../types';
import { frameView } from './framing';
import { stacked } from './patch';
import { loadPlate } from './plates';
import { posesFor, type Pose } from './poses';
import { loadProduct } from './product';
import { nearnessOfRows, paintScene, sceneBehind } from './scenery';
import { Stage } from './stage';

export interface CampaignScene {
  cutout: Cutout;
  stance: Stance;
  /** What the product was read as, if it has been read. */
  product: string | null;
  params: CampaignParams & { seed: number };
  mood: Mood;
}

const STILL = stillSizes[CAMPAIGN_RATIO];

/** One pose, counted from 0, at full size or with a `longSide` for a preview. */
export async function renderPose(
  scene: CampaignScene,
  poseIndex: number,
  longSide = Infinity,
): Promise<Still> {
  const { backdrop, subject } = await poseLayers(scene, poseIndex, fitWithin(STILL, longSide));
  pasteSprite({ ...subject, left: 0, top: 0 }, backdrop);
  return encodeStill(backdrop, { syntheticPerformer: true });
}

/** The same pose framed for any size, with the figure still apart from the scene. */
export async function poseLayers(
  scene: CampaignScene,
  poseIndex: number,
  size: Size,
): Promise<Layers> {
  const { cutout, stance, params, mood } = scene;
  const cast = castFor(params);
  const product = await loadProduct(cutout, stance);
  const { style } = planFit(params.category, scene.product, cutout.shape, stance);
  const poses = posesFor(style, params.category, product, params.seed);
  if (!(poseIndex in poses)) throw new RangeError(`A campaign has no pose ${poseIndex}.`);

  const arrange = async (pose: Pose, frame: Size) => {
    const plate = await loadPlate(cast.look, pose.plate, pose.mirrored);
    const fitting = await pose.fitter(product, plate);
    return { plate, fitting, view: frameView(plate, pose, fitting.extent, frame) };
  };
  const { plate, fitting, view } = await arrange(poses[poseIndex], size);

  // The seller moved the product on the first pose; in metres, the move suits every other one.
  const { placement = untouchedPlacement } = params;
  const hero = params.placement ? (await arrange(poses[0], STILL)).view : view;
  const adjustment = { ...placement, x: placement.x * hero.width, y: placement.y * hero.height };
  const stage = new Stage(plate, view, size, adjustment);

  const [layers, empty] = await Promise.all([
    fitting.dress(stage),
    paintScene(cast.scene, mood, stage),
  ]);
  const subject = stacked(layers, size);
  return {
    backdrop: await sceneBehind(subject, empty, stage),
    subject: { ...size, data: subject.data, channels: 4 },
    nearness: nearnessOfRows(stage),
  };
}
