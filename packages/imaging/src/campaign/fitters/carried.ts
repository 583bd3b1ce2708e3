import { MAX_HELD_CM, type Point } from '#contract';

import { pin, smoothstep } from '../geometry';
import { apexOf, centreOf, covers, lifeScale, pointsOf, type Product } from '../product';
import type { Shadow } from '../shadow';
import type { Fitter } from '../stage';
import { laidOn } from './laid-on';

const ON_CLOTHES: Shadow[] = [
  { across: 0.03, down: 0.025, softness: 0.022, strength: 0.4 },
  { across: 0.003, down: 0.003, softness: 0.005, strength: 0.25 },
];
const ON_PALM: Shadow[] = [
  { across: 0.025, down: 0.015, softness: 0.02, strength: 0.28 },
  { across: 0.001, down: 0.003, softness: 0.005, strength: 0.55 },
];

/** Longest sides, in metres. */
const HUNG = [0.18, 0.54] as const;
const HELD = [0.045, MAX_HELD_CM / 100] as const;
const FOREARM_THICKNESS = 0.07;
const DEEPEST_GRIP = 0.018;
const HANDLE_THICKNESS = 0.05;

/** What a hand would take hold of, and the room under it in metres. */
function handleOf(product: Product): { grip: Point; room: number } {
  const { outline, columns, centre } = product;
  const size = lifeScale(product, ...HUNG);
  const apex = apexOf(product);
  const runFrom = (top: number, filled: boolean) => {
    let y = top;
    while (y < outline.height && covers(outline, apex.x, y) === filled) y++;
    return y - top;
  };
  const top = columns[Math.floor(apex.x)]?.start ?? 0;
  const thickness = runFrom(top, true);
  if (thickness * size > HANDLE_THICKNESS) {
    const edge = columns[Math.floor(centre.x)]?.start ?? top;
    return { grip: { x: centre.x, y: edge + DEEPEST_GRIP / size }, room: 0 };
  }
  const grip = { x: apex.x, y: top + Math.min(thickness / 2, DEEPEST_GRIP / size) };
  return { grip, room: runFrom(top + thickness, false) * size };
}

export const fitsOnForearm = (product: Product) => handleOf(product).room > FOREARM_THICKNESS;

const everywhere = () => () => 1;

export const inHand: Fitter = (product, plate) => {
  const grip = plate.at('grip');
  const onPlate = pin(handleOf(product).grip, grip, lifeScale(product, ...HUNG));
  return laidOn(product, [{ onPlate, pivot: grip }], ON_CLOTHES, everywhere);
};

/** The arm goes through the handle: in front of the side nearer the wrist, behind the other. */
export const onForearm: Fitter = (product, plate) => {
  const rest = plate.at('forearm');
  const onPlate = pin(handleOf(product).grip, rest, lifeScale(product, ...HUNG));
  return laidOn(product, [{ onPlate, pivot: rest }], ON_CLOTHES, (stage) => {
    const crossing = stage.locate(rest).x;
    const fade = 0.02 * stage.pixelsPerMetre * stage.away;
    return (x) => smoothstep(crossing, crossing - fade, x);
  });
};

export const onBack: Fitter = (product, plate) => {
  const nape = plate.at('nape');
  const top = { x: product.centre.x, y: apexOf(product).y };
  const onPlate = pin(top, nape, lifeScale(product, ...HUNG));
  return laidOn(product, [{ onPlate, pivot: nape }], ON_CLOTHES);
};

export const onPalm: Fitter = (product, plate) => {
  const { outline, columns, centre } = product;
  const palm = plate.at(plate.name === 'cradle' ? 'palms' : 'palm');
  // It rests on its lowest part, moved towards its weight so that it does not look about to fall.
  const foot = centreOf(pointsOf(outline).filter(({ y }) => y > 0.85 * outline.height));
  const x = foot.x > 0 ? (foot.x + centre.x) / 2 : centre.x;
  const base = { x, y: Math.max(foot.y, columns[Math.floor(x)]?.end ?? 0) };
  const onPlate = pin(base, palm, lifeScale(product, ...HELD));
  return laidOn(product, [{ onPlate, pivot: palm }], ON_PALM, everywhere);
};
