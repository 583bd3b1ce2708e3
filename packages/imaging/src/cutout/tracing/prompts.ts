import type { Size } from '#contract';
import type { PromptPoint } from '#models';

import { sumOf, type Box, type Mask } from '../../pixels/plane';
import { distanceTo } from '../../pixels/regions';

/** A point is at least this deep in its mask, as a share of the deepest place. */
const MIN_DEPTH = 0.5;
const DEEP_ENOUGH_CELLS = 5;

export function boxPrompt({ left, top, width, height }: Box, grid: Size): PromptPoint[] {
  return [
    { x: left / grid.width, y: top / grid.height, role: 'topLeft' },
    { x: (left + width) / grid.width, y: (top + height) / grid.height, role: 'bottomRight' },
  ];
}

export function pointPrompt(at: number, grid: Size, role: PromptPoint['role']): PromptPoint {
  const [x, y] = [at % grid.width, Math.floor(at / grid.width)];
  return { x: (x + 0.5) / grid.width, y: (y + 0.5) / grid.height, role };
}

/** Cells well inside a mask: its deepest, then each as far as can be from those before. */
export function spreadCells(mask: Mask, count: number): number[] {
  if (sumOf(mask) === 0) return [];
  const { width, height } = mask;
  const { data: depth } = distanceTo(mask, 0);
  let next = 0;
  for (let at = 0; at < depth.length; at++) {
    const [x, y] = [at % width, Math.floor(at / width)];
    // The model reads a point on the picture's very edge poorly.
    depth[at] = Math.min(depth[at], 1 + Math.min(x, y, width - 1 - x, height - 1 - y));
    if (depth[at] > depth[next]) next = at;
  }

  const enough = Math.min(DEEP_ENOUGH_CELLS, depth[next] * MIN_DEPTH);
  const room = depth.map((deep) => (deep >= enough ? Infinity : 0));
  const cells: number[] = [];
  while (cells.length < count && room[next] > 0) {
    cells.push(next);
    const [x, y] = [next % width, Math.floor(next / width)];
    for (let at = 0; at < room.length; at++) {
      if (room[at] === 0) continue;
      room[at] = Math.min(room[at], ((at % width) - x) ** 2 + (Math.floor(at / width) - y) ** 2);
    }
    for (let at = 0; at < room.length; at++) if (room[at] > room[next]) next = at;
  }
  return cells;
}

export function spreadPrompt(mask: Mask, count: number, role: PromptPoint['role']): PromptPoint[] {
  return spreadCells(mask, count).map((at) => pointPrompt(at, mask, role));
}
