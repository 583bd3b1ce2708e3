import { clamp, type Size } from '#contract/plain';

import { emptyPlane, growBox, sigmoid, type Box, type Plane } from '../../pixels/plane';
import { resample } from '../../pixels/resample';
import { boundsInPhoto, viewOf } from '../frames';

/** How sharply a tapped part's logits turn into opacity. */
const STEEPNESS = 4;
const FAINTEST_LOGIT = -1.5;

export const TAP = 1;
export const BRUSH = -1;

/** A change to the cut-out, with its places in the photo's pixels. */
export type Change =
  | { keep: boolean; frame: Box; part: Plane }
  | { keep: boolean; radius: number; path: { x: number; y: number }[] };

/** The part of the photo that a change can touch. */
export function reachOf(change: Change): Box | null {
  if ('part' in change) return boundsInPhoto(change.part, change.frame, FAINTEST_LOGIT);
  const { radius, path } = change;
  const [xs, ys] = [path.map(({ x }) => x), path.map(({ y }) => y)];
  const [left, top] = [Math.min(...xs) - radius, Math.min(...ys) - radius];
  return {
    left,
    top,
    width: Math.max(...xs) + radius - left,
    height: Math.max(...ys) + radius - top,
  };
}

/** The cut-out's opacity over one frame of the photo, as the seller's changes are made to it. */
export class Canvas {
  readonly alpha: Plane;
  /** What changed each pixel last: `TAP`, `BRUSH`, or 0 for nothing. */
  readonly touched: Plane;

  constructor(
    private readonly frame: Box,
    size: Size,
    base: { frame: Box; alpha: Plane },
  ) {
    this.alpha = emptyPlane(size);
    this.touched = emptyPlane(size);
    this.overlay(base.alpha, base.frame, base.frame, (at, value) => (this.alpha.data[at] = value));
  }

  apply(change: Change): void {
    const reach = reachOf(change);
    if (!reach) return;
    if ('part' in change) {
      this.overlay(change.part, change.frame, reach, (at, logit) => {
        if (logit < FAINTEST_LOGIT) return;
        if (this.cover(at, change.keep, sigmoid(STEEPNESS * logit)) > 0.5)
          this.touched.data[at] = TAP;
      });
      return;
    }
    const [across, down] = [
      this.alpha.width / this.frame.width,
      this.alpha.height / this.frame.height,
    ];
    const path = change.path.map(({ x, y }) => [
      (x - this.frame.left) * across,
      (y - this.frame.top) * down,
    ]);
    const radius = change.radius * Math.sqrt(across * down);
    path.forEach((to, step) => this.stroke(path[Math.max(step - 1, 0)], to, radius, change.keep));
  }

  /** Returns how much the pixel changed. */
  private cover(at: number, keep: boolean, strength: number): number {
    const { data } = this.alpha;
    const before = data[at];
    data[at] = keep ? Math.max(before, strength) : Math.min(before, 1 - strength);
    return Math.abs(data[at] - before);
  }

  private stroke([x0, y0]: number[], [x1, y1]: number[], radius: number, keep: boolean): void {
    const [across, down] = [x1 - x0, y1 - y0];
    const line = {
      left: Math.min(x0, x1),
      top: Math.min(y0, y1),
      width: Math.abs(across),
      height: Math.abs(down),
    };
    const { left, top, width, height } = growBox(line, radius + 1, this.alpha);
    const length = across ** 2 + down ** 2 || 1;
    for (let y = top; y < top + height; y++) {
      for (let x = left, at = y * this.alpha.width + left; x < left + width; x++, at++) {
        const dx = x + 0.5 - x0;
        const dy = y + 0.5 - y0;
        const along = clamp((dx * across + dy * down) / length);
        const strength =
          radius + 0.5 - Math.sqrt((dx - along * across) ** 2 + (dy - along * down) ** 2);
        if (strength <= 0) continue;
        this.cover(at, keep, Math.min(strength, 1));
        this.touched.data[at] = BRUSH;
      }
    }
  }

  /** Visits the pixels within `reach` with the values of a plane that covers `covered`. */
  private overlay(
    plane: Plane,
    covered: Box,
    reach: Box,
    visit: (at: number, value: number) => void,
  ) {
    const wanted = viewOf(reach, this.frame, this.alpha);
    const isOff =
      Math.min(wanted.left + wanted.width, wanted.top + wanted.height) <= 0 ||
      wanted.left >= this.alpha.width ||
      wanted.top >= this.alpha.height;
    if (isOff) return;
    const window = growBox(wanted, 0, this.alpha);
    const onCanvas = viewOf(covered, this.frame, this.alpha);
    const { data } = resample(plane, window, viewOf(window, onCanvas, plane));
    for (let y = 0; y < window.height; y++) {
      const row = (y + window.top) * this.alpha.width + window.left;
      for (let x = 0; x < window.width; x++) visit(row + x, data[y * window.width + x]);
    }
  }
}
