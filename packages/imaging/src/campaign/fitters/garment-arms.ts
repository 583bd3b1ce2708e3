import type { Point } from '#contract';

import { growBox } from '../../pixels/plane';
import { between, boxAround, smoothstep } from '../geometry';
import { masked, warped, type Field, type Patch } from '../patch';
import type { Side } from '../plates';
import type { Stage } from '../stage';

/** Metres. An arm is never further than this from the line of its joints, or moved further. */
export const ARM_ROOM = 0.09;
const HAND_LENGTH = 0.2;
/** The arm goes on this far up a short sleeve, so that a slanted cuff shows no gap. */
const INSIDE_SLEEVE = 0.04;
/** Plates hold the arms clear of the body; a free hand falls back this far towards it. */
const HAND_FALL = 0.04;
/** From a long sleeve the arm shows from this far down the forearm, where it is slim. */
const ABOVE_WRIST = 0.88;
const LONGEST_SLIDE = 0.06;
const SEAM_OVERLAP = 0.02;

/**
 * One arm as its own layer, moved so that it comes out of `cuff`. With no sleeve it starts at
 * `armpit`, where it joins the shoulder unmoved.
 */
export function armLayer(
  stage: Stage,
  figure: Patch,
  mask: Field,
  side: Side,
  armpit: number,
  cuff?: Point,
): Patch {
  const { plate, pixelsPerMetre, frame } = stage;
  const [shoulder, elbow, wrist] = (['shoulder', 'elbow', 'wrist'] as const).map((joint) =>
    stage.locate(plate.at(`${joint}${side}`)),
  );
  const isFree = !cuff || cuff.y < between(elbow, wrist, 0.3).y;
  const slid = (to: Point) =>
    Math.min(to.y + LONGEST_SLIDE * pixelsPerMetre, between(elbow, wrist, ABOVE_WRIST).y);
  const y = isFree ? (cuff?.y ?? armpit) : slid(cuff);
  const [above, below] = y < elbow.y ? [shoulder, elbow] : [elbow, wrist];
  const emerges = between(above, below, (y - above.y) / (below.y - above.y));
  const shift = cuff ? { x: cuff.x - emerges.x, y: cuff.y - y } : { x: 0, y: 0 };
  const atHand = isFree ? Math.sign(shoulder.x - wrist.x) * HAND_FALL * pixelsPerMetre : shift.x;

  const room = ARM_ROOM * pixelsPerMetre;
  const joints = boxAround([shoulder, wrist]);
  const top = y - (isFree ? (cuff ? INSIDE_SLEEVE : SEAM_OVERLAP) * pixelsPerMetre : 0);
  const fingertips = wrist.y + HAND_LENGTH * pixelsPerMetre;
  const box = {
    left: joints.left - room,
    top,
    width: joints.width + 2 * room,
    height: fingertips - top,
  };
  const arm = masked(figure, (x, row) => Number(mask(x, row) > 0.1), box);
  return warped(arm, growBox({ ...box, top: top + shift.y }, 0, frame), (point) => {
    point.y -= shift.y;
    point.x -= shift.x + (atHand - shift.x) * smoothstep(y, fingertips, point.y) + arm.left;
    point.y -= arm.top;
  });
}
