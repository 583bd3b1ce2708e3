import { maskOf, planeOf, ramp, sumOf, type Mask, type Plane } from '../../pixels/plane';
import { meanOver, paint, regionsOf, type Region } from '../../pixels/regions';
import { boxBlur } from '../../pixels/resample';
import { density, groundDensity } from './local-colours';
import type { Tones } from './palette';
import type { Terrain } from './terrain';
import type { Sides } from './unmix';

const T = (globalThis as any).T ?? {};
/** A colour that is rarer than this on the ground nearby is not the ground. */
const GROUND_DENSITY = T.gd ?? 1e-6;
/** Mean steps in brightness from pixel to pixel: a plain surface, and twigs or hair. */
const BUSY = { from: T.b0 ?? 6, to: T.b1 ?? 10 };
const STRONG_STEP = 20;
const BUSY_REACH_CELLS = 5;
/** The outliner is less firm than this in a fringe of hair. */
const FRINGE_FIRMNESS = T.ff ?? 0.6;
const LOOP_LIKENESS = T.ll ?? 0.3;
const MIN_LOOP_CELLS = 6;
/** A mesh is many small holes that take much of a product, which is framed all round. */
const MESH = {
  holes: 30,
  share: 0.18,
  largestShare: 0.12,
  rimShare: 0.06,
  firmness: 0.7,
  rimCells: 2.5,
};

export interface Gaps {
  /** Pixels inside the outline that look like the ground showing through. */
  seen: Mask;
  /** From 0 to 1: how readily ground may show at each pixel. */
  openness: Plane;
  isMesh: boolean;
}

function busyness({ values, width, height }: Tones, cell: number): Float32Array {
  const steps = planeOf({ width, height }, (at) => {
    if (at < width) return 0;
    const own = values[at * 3];
    const step = Math.abs(own - values[(at - 1) * 3]) + Math.abs(own - values[(at - width) * 3]);
    return Math.min(step, STRONG_STEP);
  });
  return boxBlur(steps, Math.round(cell * BUSY_REACH_CELLS)).data;
}

/** A print in the ground's colour differs in that the outliner is less firm on it. */
function isMeshOf(holes: Region[], alike: Mask, terrain: Terrain): boolean {
  const { depth, firmness } = terrain;
  const sum = { area: 0, holes: 0, rim: 0, rimHoles: 0, firmness: 0 };
  for (let at = 0; at < depth.length; at++) {
    if (depth[at] <= 1) continue;
    sum.area++;
    sum.holes += alike.data[at];
    sum.firmness += alike.data[at] * firmness[at];
    if (depth[at] > MESH.rimCells) continue;
    sum.rim++;
    sum.rimHoles += alike.data[at];
  }
  return (
    holes.length >= MESH.holes &&
    holes[0].pixels.length < MESH.largestShare * sum.holes &&
    sum.holes > MESH.share * sum.area &&
    sum.rimHoles < MESH.rimShare * sum.rim &&
    sum.firmness > MESH.firmness * sum.holes
  );
}

/**
 * Finds the ground that the outline has closed over. Colour alone would also take a white label
 * on a white ground, so it counts only among leaves or hair, in a mesh, or inside a loop.
 */
export function findGaps({ tones, product, ground }: Sides, terrain: Terrain): Gaps {
  const { depth, firmness, ragged, cell } = terrain;
  const likelier = maskOf(terrain, () => false);
  const alike = maskOf(terrain, (at) => {
    if (depth[at] <= 0) return false;
    const asGround = groundDensity(ground.around(at), tones, at);
    if (asGround < GROUND_DENSITY) return false;
    likelier.data[at] = Number(asGround > (T.lr ?? 0.8) * density(product.around(at), tones, at));
    return true;
  });

  const holes = regionsOf(alike).filter(({ pixels }) => pixels.length > cell * cell);
  const isMesh = isMeshOf(holes, alike, terrain);
  const loops = maskOf(terrain, () => false);
  const groundLikeness = { ...terrain, data: terrain.groundLikeness };
  for (const hole of holes) {
    const isLarge = hole.pixels.length > MIN_LOOP_CELLS * cell * cell;
    const isDeep = meanOver({ ...terrain, data: depth }, hole) > 1;
    if (isLarge && isDeep && meanOver(groundLikeness, hole) > LOOP_LIKENESS) paint(loops, hole, 1);
  }

  const nearLoop = boxBlur(loops, Math.ceil(cell)).data;
  const busy = busyness(tones, cell);
  const openness = planeOf(terrain, (at) => {
    if (nearLoop[at] > 1e-3 || (isMesh && depth[at] > 1)) return 1;
    return ragged[at] * (terrain.standing[at] < FRINGE_FIRMNESS ? 1 : ramp(busy[at], BUSY));
  });
  const seen = maskOf(
    terrain,
    (at) =>
      loops.data[at] > 0 || (openness.data[at] > 0.5 && (isMesh ? alike : likelier).data[at] > 0),
  );
  return { seen, openness, isMesh };
}
