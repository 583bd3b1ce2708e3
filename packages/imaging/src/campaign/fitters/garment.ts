import { applyToPoint, compose, translate } from 'transformation-matrix';

import type { Point } from '#contract';

import { bearing, between, extentOf, pin, smoothstep, scaleOf } from '../geometry';
import { masked, opacityOf, type Field } from '../patch';
import { darken } from '../shadow';
import type { Fitter } from '../stage';
import { ARM_ROOM } from './garment-arms';
import { bodyUnder } from './garment-body';
import { readCut, type GarmentKind } from './garment-cut';
import { findNeckline, NECK_RISE, type Neckline } from './neckline';

const SHOULDER_ABOVE_JOINT = 0.077;

const HEAD_REACH = 0.14;

const ON_SKIN = { across: 0.002, down: 0.006, softness: 0.007, strength: 0.42 };
const ROUNDNESS = { across: -0.022, down: 0, softness: 0.03, strength: 0.26 };
const UNDER_CHIN = { across: 0.012, down: 0.004, softness: 0.012, strength: 0.3 };
const IN_COLLAR = { across: 0, down: 0, softness: 0.003, strength: 0.45 };

/** The head, and the neck down to the garment's neckline. */
function throughNeckline(base: Point, { halfWidth, depth }: Neckline, perMetre: number): Field {
  return (x, y) => {
    const down = (y - base.y) / perMetre;
    const across = (x - base.x) / perMetre;
    if (down > depth) return 0;
    if (down < 0) return smoothstep(0.0005, -0.0005, Math.abs(across) - halfWidth + down * 2);
    return smoothstep(1.008, 0.992, Math.hypot(across / halfWidth, down / depth));
  };
}

/** The garment keeps its own cut, and the figure under it is made to fit. */
export function garment(kind: GarmentKind): Fitter {
  return (product, plate) => {
    const cut = readCut(product, kind);
    const [left, right] = plate.sides.map((side) => plate.at(`shoulder${side}`));
    const neck = between(plate.at('neckL'), plate.at('neckR'));
    const top = { x: neck.x, y: between(left, right).y - SHOULDER_ABOVE_JOINT };
    // It sits along the shoulders and hangs towards the waist, which lean different ways.
    const leanOf = (from: Point, to: Point) => (to.x - from.x) / Math.max(to.y - from.y, 0.1);
    const lean = 0.6 * leanOf(top, plate.at('waist')) - leanOf(cut.top, cut.waist);
    const hang = { a: 1, b: bearing(left, right), c: lean, d: 1, e: top.x, f: top.y };
    const onPlate = compose(hang, pin(cut.top, { x: 0, y: 0 }, cut.size));
    // A hood or a hanger may run out of the frame.
    const shown = { ...product.outline, height: product.outline.height - cut.top.y };
    return {
      extent: extentOf(shown, compose(onPlate, translate(0, cut.top.y))),
      async dress(stage) {
        const toFrame = stage.adjusted(onPlate, top);
        const [figure, masks, drawn] = await Promise.all([
          stage.figure(ARM_ROOM),
          stage.masks(ARM_ROOM),
          stage.draw(product, toFrame, cut.unwrap),
        ]);
        const cloth = opacityOf(drawn);
        const body = bodyUnder(stage, figure, masks, cut, toFrame, cloth);
        const base = applyToPoint(toFrame, { x: cut.top.x, y: cut.top.y - NECK_RISE / cut.size });
        const opening = throughNeckline(base, findNeckline(cut), scaleOf(toFrame) / cut.size);
        const headRoom = stage.around(['neckL', 'neckR'], HEAD_REACH);
        const head = masked(figure, opening, {
          ...headRoom,
          top: 0,
          height: headRoom.top + headRoom.height,
        });
        const collar: Field = (x, y) => cloth(x, y) * (1 - opening(x, y));
        darken(drawn, (x, y) => 1 - cloth(x, y), drawn, ROUNDNESS, stage);
        stage.cast(head, drawn, UNDER_CHIN);
        darken(head, collar, headRoom, IN_COLLAR, stage);
        for (const part of body) darken(part, collar, drawn, ON_SKIN, stage);
        return [...body, drawn, head];
      },
    };
  };
}
