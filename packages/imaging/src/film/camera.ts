import type { MotionStyle } from '#contract';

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

/** The nearness that stays put during an arc: a little behind the subject, so that it moves too. */
const ARC_PIVOT = 0.7;

/** Where a point at this nearness lands: `(source - look) * scale`. */
export function viewAt({ zoom, dolly, arc, lookX, lookY }: Camera, nearness: number) {
  const scale = zoom / (1 - dolly * nearness);
  return { scale, lookX: lookX + arc * (nearness - ARC_PIVOT), lookY };
}

export const mix = (from: number, to: number, share: number): number => from + (to - from) * share;

export function easeInOut(progress: number): number {
  const time = Math.min(1, Math.max(0, progress));
  return time * time * time * (time * (time * 6 - 15) + 10);
}

/** Eased, but never at rest: a film that stops dead reads as a still. */
const glide = (progress: number): number => mix(progress, easeInOut(progress), 0.35);

/** No move magnifies the subject past 1/0.85, the share of the frame that a product can fill. */
export const cameraMoves: Record<MotionStyle, (progress: number) => Camera> = {
  pushIn: (progress) => ({ ...stillCamera, dolly: 0.12 * glide(progress) }),
  slide: (progress) => ({ ...stillCamera, zoom: 1.1, arc: mix(-0.06, 0.06, glide(progress)) }),
  // The one exception: it opens on a detail, and ends on the whole picture.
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
