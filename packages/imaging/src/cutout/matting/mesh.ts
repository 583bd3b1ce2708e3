import type { Size } from '#contract';

import { boundsOf, type Mask, type Plane } from '../../pixels/plane';
import type { Region } from '../../pixels/regions';

/** A mesh is many small holes that take much of a product, which is framed all round. */
const MESH = {
  holes: 30,
  share: 0.18,
  largestShare: 0.22,
  rimShare: 0.12,
  firmness: 0.7,
  rimCells: 2.5,
};
/** Stripes run for this much of a product's long side. A mesh has less of its openings in such runs. */
const STRIPES = { length: 0.25, share: 0.3 };

/** A print in the ground's colour differs in that the outliner is less firm on it. */
export function isMeshOf(holes: Region[], alike: Mask, depth: Plane, firmness: Plane): boolean {
  const sum = { area: 0, holes: 0, rim: 0, rimHoles: 0, firmness: 0 };
  for (let at = 0; at < depth.data.length; at++) {
    if (depth.data[at] <= 1) continue;
    sum.area++;
    sum.holes += alike.data[at];
    sum.firmness += alike.data[at] * firmness.data[at];
    if (depth.data[at] > MESH.rimCells) continue;
    sum.rim++;
    sum.rimHoles += alike.data[at];
  }
  const longSide = ({ width, height }: Size) => Math.max(width, height);
  const stripe = STRIPES.length * longSide(boundsOf(depth) ?? depth);
  const inStripes = holes
    .filter(({ box }) => longSide(box) > stripe)
    .reduce((area, { pixels }) => area + pixels.length, 0);
  return (
    holes.length >= MESH.holes &&
    inStripes < STRIPES.share * sum.holes &&
    holes[0].pixels.length < MESH.largestShare * sum.holes &&
    sum.holes > MESH.share * sum.area &&
    sum.rimHoles < MESH.rimShare * sum.rim &&
    sum.firmness > MESH.firmness * sum.holes
  );
}
