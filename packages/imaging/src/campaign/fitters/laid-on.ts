import type { Matrix } from 'transformation-matrix';

import type { Point } from '#contract';

import { growBox } from '../../pixels/plane';
import { extentOf, smoothstep } from '../geometry';
import { masked, type Field } from '../patch';
import type { Product } from '../product';
import type { Shadow } from '../shadow';
import type { Fitting, Stage } from '../stage';

/** One copy of the product: from its outline to the plate, and the point that it is held by. */
export interface Place {
  onPlate: Matrix;
  pivot: Point;
}

/** Metres. The hand in front is kept clear of the product's shadow as far as that falls. */
const SHADOW_REACH = 0.09;
const OF_FINGERS: Shadow = { across: 0.003, down: 0.004, softness: 0.005, strength: 0.45 };

/**
 * The product, only scaled and turned, in front of the figure. With `inFront`, that share of the
 * plate's front mask (fingers, a forearm) passes in front of it in turn.
 */
export function laidOn(
  product: Product,
  places: Place[],
  shadows: Shadow[],
  inFront?: (stage: Stage) => Field,
): Fitting {
  return {
    extent: extentOf(product.outline, ...places.map(({ onPlate }) => onPlate)),
    async dress(stage) {
      const [figure, masks, ...copies] = await Promise.all([
        stage.figure(),
        inFront && stage.masks(),
        ...places.map(({ onPlate, pivot }) => stage.draw(product, stage.adjusted(onPlate, pivot))),
      ]);
      const keep = inFront?.(stage);
      const front: Field | undefined =
        keep && masks && ((x, y) => smoothstep(0.42, 0.52, masks.front(x, y)) * keep(x, y));
      const reach = SHADOW_REACH * stage.pixelsPerMetre;
      const hands = front
        ? copies.map((copy) => masked(figure, front, growBox(copy, reach, stage.frame)))
        : [];
      for (const copy of copies) {
        stage.cast(copy, figure, ...shadows);
        for (const hand of hands) stage.cast(hand, copy, OF_FINGERS);
      }
      return [figure, ...copies, ...hands];
    },
  };
}
