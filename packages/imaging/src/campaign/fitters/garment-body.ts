import { applyToPoint, inverse, type Matrix } from 'transformation-matrix';

import { clamp, growBox } from '../../pixels/plane';
import { between, distance, ramp, type Point } from '../geometry';
import { masked, moveBy, opacityOf, warped, type Field, type Patch } from '../patch';
import type { Side } from '../plates';
import type { Stage } from '../stage';
import type { GarmentCut } from './garment-cut';
import { NECK_RISE } from './neckline';

/** Metres, measured on the figure. */
const ARMPIT_BELOW_SHOULDER = 0.17;
const HALF_NECK = 0.07;
const WIDEST_OPENING = 0.14;
const CAP_SLEEVE = 0.07;
/** The arm goes on this far up a short sleeve, so that a slanted cuff shows no gap. */
const INSIDE_SLEEVE = 0.04;
const ABOVE_HEM = 0.03;
const EASE = 1.1;
const SLIMMEST = 0.78;
/** Below a short sleeve, the arm falls back this share of the way to where it was. */
const ARM_FALL = 0.9;

/** The arm, moved so that it comes out of the sleeve. */
function armFrom(stage: Stage, figure: Patch, mask: Field, side: Side, cuff: Point): Patch {
  const { plate, pixelsPerMetre, frame } = stage;
  const [shoulder, elbow, wrist] = (['shoulder', 'elbow', 'wrist'] as const).map((joint) =>
    stage.locate(plate.at(`${joint}${side}`)),
  );
  const y = Math.min(cuff.y, between(elbow, wrist, 0.92).y);
  const [above, below] = y < elbow.y ? [shoulder, elbow] : [elbow, wrist];
  const emerges = between(above, below, (y - above.y) / (below.y - above.y));
  const isCap = cuff.y - shoulder.y < CAP_SLEEVE * pixelsPerMetre;
  const shift = isCap ? { x: 0, y: 0 } : { x: cuff.x - emerges.x, y: cuff.y - y };
  const fall = y < elbow.y ? ARM_FALL : 0;
  const hiddenAbove = y < elbow.y ? y - INSIDE_SLEEVE * pixelsPerMetre : y;
  const arm = masked(figure, (x, row) => (row < hiddenAbove ? 0 : ramp(0.1, 0.4, mask(x, row))));
  const reach = { left: emerges.x, top: hiddenAbove, width: 0, height: 0.6 * pixelsPerMetre };
  const room = Math.abs(shift.x) + 0.15 * pixelsPerMetre;
  return warped(arm, growBox(reach, room, frame), (point) => {
    point.y -= shift.y;
    point.x -= shift.x * (1 - fall * ramp(y, 2 * wrist.y - elbow.y, point.y)) + arm.left;
    point.y -= arm.top;
  });
}

/** Slims the figure, never the garment, until the hips fit within the hem. */
function slimmedToHem(stage: Stage, body: Patch, cut: GarmentCut, toFrame: Matrix, armpit: number) {
  const row = cut.trunk[Math.round(cut.hem - ABOVE_HEM / cut.size)];
  if (!row) return body;
  const [left, right] = [row.start, row.end].map((x) => applyToPoint(toFrame, { x, y: cut.hem }));
  const hem = between(left, right);
  const opacity = opacityOf(body);
  const middle = Math.round(stage.locate(stage.plate.at('waist')).x);
  const edge = (step: number) => {
    let x = middle + step * Math.round(0.06 * stage.pixelsPerMetre);
    while (opacity(x, hem.y) > 0.5) x += step;
    return x;
  };
  const [first, last] = [edge(-1), edge(1)];
  const widening = clamp((EASE * (last - first)) / distance(left, right), 1, 1 / SLIMMEST);
  const shift =
    ((first + last) / 2 - hem.x) * ramp(0.7, 0.9, (last - first) / distance(left, right));
  return warped(body, body, (point) => {
    const amount = ramp(armpit, hem.y, point.y);
    point.x += amount * (shift + (point.x - hem.x) * (widening - 1)) - body.left;
    point.y -= body.top;
  });
}

/** Keeps what would not stick out from under the garment. */
function tuckedIn({ worn, top, size, trunk, hem, cuffs }: GarmentCut, toFrame: Matrix): Field {
  // Skin shows as far out as the garment's highest point, where its neck opening ends.
  const openings = [-1, 1].map((side) => {
    const reaches = Array.from({ length: 8 }, (_, step) => HALF_NECK + step * 0.01);
    const tops = reaches.map(
      (x) => worn.columns[Math.round(top.x + (side * x) / size)]?.start ?? hem,
    );
    return reaches[tops.indexOf(Math.min(...tops))];
  });
  const toOutline = moveBy(inverse(toFrame));
  const point = { x: 0.5, y: 0.5 };
  return (x, y) => {
    point.x = x;
    point.y = y;
    toOutline(point);
    const down = (point.y - top.y) * size;
    if (down < -NECK_RISE - 0.02 || point.y > hem) return 1;
    if (down > ARMPIT_BELOW_SHOULDER) {
      const row = trunk[Math.floor(point.y)];
      return Number(row !== undefined && point.x > row.start + 1 && point.x < row.end - 1);
    }
    const side = point.x < top.x ? 0 : 1;
    const across = Math.abs(point.x - top.x) * size;
    if (!cuffs[side] || across < openings[side]) return 1;
    return Number(
      across < WIDEST_OPENING && point.y > (worn.columns[Math.floor(point.x)]?.start ?? 0) + 1,
    );
  };
}

/** The figure made to suit the garment: its trunk, then each arm. */
export async function bodyUnder(stage: Stage, figure: Patch, cut: GarmentCut, toFrame: Matrix) {
  const masks = await stage.masks();
  const armpit = applyToPoint(toFrame, {
    ...cut.top,
    y: cut.top.y + ARMPIT_BELOW_SHOULDER / cut.size,
  }).y;
  // Overlapping the trunk, so that no seam shows on a bare arm.
  const bareFrom = armpit - 0.02 * stage.pixelsPerMetre;
  const arms = stage.plate.sides.map((side, seen) => {
    const cuff = cut.cuffs[seen];
    return cuff
      ? armFrom(stage, figure, masks[side], side, applyToPoint(toFrame, cuff))
      : masked(figure, (x, y) => Number(y > bareFrom && masks[side](x, y) > 0.1));
  });
  const trunk = masked(figure, (x, y) =>
    Number(y < armpit || masks.L(x, y) + masks.R(x, y) <= 0.1),
  );
  return [
    masked(slimmedToHem(stage, trunk, cut, toFrame, armpit), tuckedIn(cut, toFrame)),
    ...arms,
  ];
}
