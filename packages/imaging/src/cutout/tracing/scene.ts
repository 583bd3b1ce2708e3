import type { Box, Mask } from '../../pixels/plane';
import type { Region } from '../../pixels/regions';
import type { Finding } from '../finding/find';

export interface Scene {
  finding: Finding;
  /** The part of the finder's grid that the outline's grid covers. */
  view: Box;
}

export function patchesUnder(
  { pixels }: Pick<Region, 'pixels'>,
  cells: Mask,
  { finding, view }: Scene,
) {
  const patches = new Set<number>();
  for (const at of pixels) {
    const x = view.left + (((at % cells.width) + 0.5) / cells.width) * view.width;
    const y = view.top + ((Math.floor(at / cells.width) + 0.5) / cells.height) * view.height;
    patches.add(Math.floor(y) * finding.chance.width + Math.floor(x));
  }
  return [...patches];
}

/** How closely, on average, each of some patches is matched by one of the others. */
export function likenessOf(
  patches: number[],
  others: number[],
  { likeness, chance }: Finding,
): number {
  const nearest = (patch: number) =>
    Math.max(...others.map((other) => likeness[patch * chance.data.length + other]));
  return patches.reduce((sum, patch) => sum + nearest(patch), 0) / patches.length;
}

export const cellsOf = ({ data }: Mask) => ({
  pixels: Int32Array.from(data.keys()).filter((at) => data[at]),
});
