import { clamp, mix, type MotionStyle } from '#contract';

/** Distances are fractions of the picture, measured from its centre. */
export interface Camera {
  /** Magnifies everything alike, as a lens does. */
  zoom: number;
  /** The share of the way to the subject that the camera has travelled: near things grow faster. */
  dolly: number;
  /** Sideways travel while turning towards the subject: near and far things part ways. */
  arc: number;
  lookX: number;
  lookY: number;
}

export const stillCamera: Camera = { zoom: 1, dolly: 0, arc: 0, lookX: 0, lookY: 0 };

/** The nearness that stays put during an arc: well behind the subject, so that a wall moves too. */
const ARC_PIVOT = 0.5;

/** Where a point at this nearness lands: `(source - look) * scale`. */
export function viewAt({ zoom, dolly, arc, lookX, lookY }: Camera, nearness: number) {
  const scale = zoom / (1 - dolly * nearness);
  return { scale, lookX: lookX + arc * (nearness - ARC_PIVOT), lookY };
}

export function easeInOut(progress: number): number {
  const time = clamp(progress);
  return time * time * time * (time * (time * 6 - 15) + 10);
}

/** Eased, but never at rest: a film that stops dead reads as a still. */
const glide = (progress: number): number => mix(progress, easeInOut(progress), 0.35);

/** The clear space round the subject that a move at full strength uses up. */
export const FULL_MOVE_MARGIN = 0.13;

export const cameraMoves: Record<MotionStyle, (progress: number, strength: number) => Camera> = {
  pushIn: (progress, strength) => ({ ...stillCamera, dolly: 0.2 * strength * glide(progress) }),
  slide: (progress, strength) => ({
    ...stillCamera,
    zoom: 1 / (1 - 0.15 * strength),
    arc: strength * mix(-0.1, 0.1, glide(progress)),
  }),
  // It opens on a detail whatever the margin, and ends on the whole picture.
  reveal(progress) {
    const closeness = mix(1 - progress, (1 - progress) ** 3, 0.8);
    return {
      ...stillCamera,
      zoom: 1 + 0.22 * closeness,
      dolly: 0.18 * closeness,
      arc: 0.08 * closeness,
      lookY: 0.04 * closeness,
    };
  },
};
