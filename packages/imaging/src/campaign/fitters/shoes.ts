import { applyToPoints, inverse, type Matrix } from 'transformation-matrix';

import { clamp, type Point } from '#contract';

import { bearing, distance, extentOf, pin, scaleOf } from '../geometry';
import { masked, type Mover } from '../patch';
import type { Product } from '../product';
import type { Fitter } from '../stage';

const STEEPEST_SOLE = 0.35;
const ABOVE_ANKLE = 0.025;
const CALF_BEHIND_KNEE = 0.04;
const SHAFT_ROOM = 0.08;
const ON_ANKLE = { across: 0, down: -0.002, softness: 0.006, strength: 0.55 };

/** A shoe's heel is its taller end. */
export function pointsRight({ columns }: Product): boolean {
  const heights = columns.map((column) => (column ? column.end - column.start : 0));
  const third = Math.ceil(heights.length / 3);
  const total = (part: number[]) => part.reduce((sum, height) => sum + height, 0);
  return total(heights.slice(0, third)) >= total(heights.slice(-third));
}

/** The two ends of the line that the shoe stands on, which runs from its heel to its ball. */
function soleOf(product: Product): { heel: Point; toe: Point } {
  const { columns, outline } = product;
  const fromHeel = (share: number) => (pointsRight(product) ? share : 1 - share) * outline.width;
  const lowest = (from: number, to: number) => {
    const [first, last] = [fromHeel(from), fromHeel(to)].sort((a, b) => a - b);
    const ends = columns.slice(first, last + 1).map((column) => column?.end ?? 0);
    return { x: (first + last) / 2, y: Math.max(...ends) };
  };
  const [back, ball] = [lowest(0.1, 0.2), lowest(0.65, 0.75)];
  const slope = clamp((ball.y - back.y) / (ball.x - back.x), -STEEPEST_SOLE, STEEPEST_SOLE);
  const at = (x: number) => ({ x, y: ball.y + (x - ball.x) * slope });
  return { heel: at(fromHeel(0)), toe: at(fromHeel(1)) };
}

/** Leans a boot's shaft with the shin. A shoe ends below where this starts. */
function alongShin(onPlate: Matrix, ankleOnPlate: Point, kneeOnPlate: Point): Mover {
  const [ankle, knee] = applyToPoints(inverse(onPlate), [ankleOnPlate, kneeOnPlate]);
  const lean = (knee.x - ankle.x) / (ankle.y - knee.y);
  const start = ankle.y - ABOVE_ANKLE / scaleOf(onPlate);
  return (point) => {
    point.x -= lean * Math.max(start - point.y, 0);
  };
}

/** The one photographed shoe goes on both feet, unmirrored, so that its lettering stays true. */
export const shoes: Fitter = (product, plate) => {
  const sole = soleOf(product);
  const feet = (['L', 'R'] as const).map((side) => {
    const [heel, toe] = [plate.at(`heel${side}`), plate.at(`toe${side}`)];
    const size = distance(heel, toe) / distance(sole.heel, sole.toe);
    const turn = bearing(heel, toe) - bearing(sole.heel, sole.toe);
    const onPlate = pin(sole.heel, heel, size, turn);
    const [ankle, knee] = [plate.at(`ankle${side}`), plate.at(`knee${side}`)];
    const calf = { ...knee, x: knee.x + Math.sign(heel.x - toe.x) * CALF_BEHIND_KNEE };
    return { heel, onPlate, shaft: alongShin(onPlate, ankle, calf) };
  });
  return {
    extent: extentOf(product.outline, ...feet.map(({ onPlate }) => onPlate)),
    async dress(stage) {
      const [figure, masks, far, near] = await Promise.all([
        stage.figure(),
        stage.masks(),
        ...feet.map(({ heel, onPlate, shaft }) =>
          stage.draw(product, stage.adjusted(onPlate, heel), shaft, SHAFT_ROOM),
        ),
      ]);
      for (const shoe of [far, near]) stage.cast(shoe, figure, ON_ANKLE);
      const nearLeg = masked(figure, masks.front, far);
      stage.cast(near, far, { across: 0.012, down: 0, softness: 0.012, strength: 0.35 });
      return [figure, far, nearLeg, near];
    },
  };
};
