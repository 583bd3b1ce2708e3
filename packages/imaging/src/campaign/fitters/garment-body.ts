import { applyToPoint, inverse, type Matrix } from 'transformation-matrix';

import { clamp } from '#contract';

import { between, distance, smoothstep } from '../geometry';
import { masked, moveBy, opacityOf, warped, type Field, type Patch } from '../patch';
import type { Stage } from '../stage';
import { armLayer } from './garment-arms';
import type { GarmentCut } from './garment-cut';
import { NECK_RISE } from './neckline';

/** Metres, measured on the figure. */
const ARMPIT_BELOW_SHOULDER = 0.17;
const HALF_NECK = 0.07;
const WIDEST_OPENING = 0.14;
const SHOULDER_GAP = 0.018;
const HALF_TRUNK = 0.26;
const SLIMMED_ABOVE_HEM = 0.1;
const EASE = 1.1;
const SLIMMEST = 0.78;

/** Slims the figure, never the garment, until the hips fit within the hem. */
function slimmedToHem(stage: Stage, body: Patch, cut: GarmentCut, toFrame: Matrix, from: number) {
  const row = cut.trunk[cut.hem];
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
    ((first + last) / 2 - hem.x) * smoothstep(0.7, 0.9, (last - first) / distance(left, right));
  return warped(body, body, (point) => {
    const amount = smoothstep(from, hem.y, point.y);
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
    // Where the cloth reaches the shoulder, the neck's slope and any hair above it stay too.
    const cloth = worn.columns[Math.floor(point.x)]?.start ?? hem;
    const meetsShoulder = (cloth - top.y) * size < SHOULDER_GAP;
    return Number(across < WIDEST_OPENING && (meetsShoulder || point.y > cloth + 1));
  };
}

/** The figure made to suit the garment: its trunk, then each arm. */
export function bodyUnder(
  stage: Stage,
  figure: Patch,
  masks: Record<'L' | 'R', Field>,
  cut: GarmentCut,
  toFrame: Matrix,
  cloth: Field,
) {
  const armpit = applyToPoint(toFrame, {
    ...cut.top,
    y: cut.top.y + ARMPIT_BELOW_SHOULDER / cut.size,
  }).y;
  const arms = stage.plate.sides.map((side, seen) => {
    const cuff = cut.cuffs[seen];
    return armLayer(stage, figure, masks[side], side, armpit, cuff && applyToPoint(toFrame, cuff));
  });
  const reach = HALF_TRUNK * stage.pixelsPerMetre;
  const column = {
    ...figure,
    left: stage.locate(stage.plate.at('waist')).x - reach,
    width: 2 * reach,
  };
  const tucked = tuckedIn(cut, toFrame);
  const isArm = (x: number, y: number) => y >= armpit && masks.L(x, y) + masks.R(x, y) > 0.1;
  // Most of the trunk is under the cloth, so it is dropped early and only the hips are slimmed.
  const showing: Field = (x, y) => (cloth(x, y) === 1 ? 0 : tucked(x, y));
  const hem = applyToPoint(toFrame, { x: cut.waist.x, y: cut.hem }).y;
  const hips = Math.max(armpit, hem - SLIMMED_ABOVE_HEM * stage.pixelsPerMetre);
  const above = { ...column, height: hips - figure.top };
  const upper = masked(figure, (x, y) => showing(x, y) && Number(!isArm(x, y)), above);
  const lower = masked(figure, (x, y) => Number(!isArm(x, y)), { ...column, top: hips - 2 });
  return [upper, masked(slimmedToHem(stage, lower, cut, toFrame, hips), showing), ...arms];
}
