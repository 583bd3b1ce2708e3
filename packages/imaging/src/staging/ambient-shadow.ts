import { clamp } from '#contract';

import { emptyPlane, fitWithin, type Plane } from '../pixels/plane';
import { resample } from '../pixels/resample';
import type { Body } from './body';
import type { GridView } from './camera';
import { soften } from './soften';

/** The body is cut into about this many patches each way. */
const PATCHES = 12;
const RECEIVERS = 80;
/** Higher than this, a place is taken to be on a wall that faces the camera. */
const WALL_FROM = 0.03;

interface Patch {
  x: number;
  z: number;
  nearY: number;
  farY: number;
  area: number;
}

/** How much of the sky a standing product hides from each cell of the set, from 0 to 1. */
export function ambientShadow(body: Body, view: GridView, depth: Plane): Plane {
  const patches = patchesOf(body, view);
  const coarse = resample(depth, fitWithin(depth, RECEIVERS));
  const hidden = emptyPlane(coarse);
  const step = depth.width / coarse.width;
  for (let at = 0; at < hidden.data.length; at++) {
    const [column, row] = [(at % coarse.width) + 0.5, Math.floor(at / coarse.width) + 0.5];
    const [x, y, z] = view.point(column * step, row * step, coarse.data[at]);
    const onWall = clamp(z / WALL_FROM);
    let sum = 0;
    for (const patch of patches) {
      const dx = patch.x - x;
      const dy = clamp(y, patch.nearY, patch.farY) - y;
      const dz = patch.z - z;
      const squared = dx * dx + dy * dy + dz * dz + patch.area / 2;
      const facing = Math.max(0, dz + (-dy - dz) * onWall);
      sum += (patch.area * facing) / (squared * Math.sqrt(squared));
    }
    hidden.data[at] = 1 - Math.exp(-sum / Math.PI);
  }
  return resample(soften(hidden, 0.5), depth);
}

function patchesOf({ bounds, front, back, depth }: Body, view: GridView): Patch[] {
  const side = Math.ceil(Math.sqrt(bounds.width * bounds.height) / PATCHES);
  const patches: Patch[] = [];
  for (let top = bounds.top; top < bounds.top + bounds.height; top += side) {
    for (let left = bounds.left; left < bounds.left + bounds.width; left += side) {
      const sum = { cells: 0, column: 0, row: 0, front: 0, back: 0 };
      for (let y = top; y < Math.min(top + side, front.height); y++) {
        for (let x = left; x < Math.min(left + side, front.width); x++) {
          const at = y * front.width + x;
          if (front.data[at] === 0) continue;
          sum.cells += 1;
          sum.column += x + 0.5;
          sum.row += y + 0.5;
          sum.front += front.data[at];
          sum.back += back.data[at];
        }
      }
      if (sum.cells === 0) continue;
      const [near, far] = [sum.front, sum.back].map((total) =>
        view.point(sum.column / sum.cells, sum.row / sum.cells, total / sum.cells),
      );
      const area = sum.cells * (view.cellAngle * depth) ** 2;
      patches.push({ x: near[0], z: (near[2] + far[2]) / 2, nearY: near[1], farY: far[1], area });
    }
  }
  return patches;
}
