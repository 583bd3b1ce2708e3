import { clamp, filmSizes, type AspectRatio, type MotionStyle } from '#contract';

import type { Provenance } from '../provenance';
import { cameraMoves, FULL_MOVE_MARGIN } from './camera';
import { type Film, makeFilm } from './film';
import { type FilmSource, flatten, layerSizeFor, layersOf } from './layers';
import { marginOf, toVideoPicture } from './planes';
import { shoot } from './shoot';

/** Any nearer, and an arc would carry the ground past the picture's edge. */
const MAX_NEARNESS = 1.24;
/** A table's edge is a step in depth; spread over this share of the height, it does not tear. */
const DEPTH_BLEND = 0.015;
const GENTLEST_MOVE = 0.55;

function blended(nearness: Float32Array): Float32Array {
  const reach = Math.round(nearness.length * DEPTH_BLEND);
  return nearness.map((_, row) => {
    const around = nearness.subarray(Math.max(0, row - reach), row + reach + 1);
    return around.reduce((sum, value) => sum + Math.min(value, MAX_NEARNESS), 0) / around.length;
  });
}

/** A product that nearly fills the frame gets a gentler move, so that it stays whole. */
function strengthWithin(margin: number): number {
  return clamp(margin / FULL_MOVE_MARGIN, GENTLEST_MOVE, 1);
}

export async function renderProVideo(request: {
  source: FilmSource;
  aspectRatio: AspectRatio;
  motion: MotionStyle;
  provenance: Provenance;
}): Promise<Film> {
  const { source, aspectRatio, motion, provenance } = request;
  const layers = await layersOf(source, layerSizeFor(aspectRatio));
  const [backdrop, subject] = [toVideoPicture(layers.backdrop), toVideoPicture(layers.subject)];
  const nearness = blended(layers.nearness);
  const strength = strengthWithin(marginOf(subject));
  return makeFilm(filmSizes[aspectRatio], await flatten(layers), provenance, (frame, progress) => {
    const camera = cameraMoves[motion](progress, strength);
    shoot(backdrop, frame, camera, nearness);
    shoot(subject, frame, camera);
  });
}
