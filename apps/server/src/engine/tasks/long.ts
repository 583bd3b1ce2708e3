import type { AspectRatio, ProVideoParams } from '#contract';
import {
  layerSizeFor,
  renderGridVideo,
  renderProVideo,
  type Cutout,
  type FilmSource,
  type Provenance,
} from '#imaging';

import { filmMedia } from '../output';
import type { Staging } from '../recipe';
import { layersOfStaging } from '../staging';

export { renderLookbook as makeCatalogue } from '../../lookbook';
export { makePicture } from '../staging';

/** One of our own pictures, to be rebuilt in layers, or any other as it is. */
export type Frame = { staging: Staging; cutout: Cutout } | { jpeg: Buffer };

async function sourceOf(frame: Frame, aspectRatio: AspectRatio): Promise<FilmSource> {
  if ('jpeg' in frame) return frame.jpeg;
  return layersOfStaging(frame.staging, frame.cutout, layerSizeFor(aspectRatio));
}

export async function makeProVideo(frame: Frame, params: ProVideoParams, provenance: Provenance) {
  const source = await sourceOf(frame, params.aspectRatio);
  return filmMedia(await renderProVideo({ source, ...params, provenance }));
}

export async function makeGridVideo(frames: Frame[], provenance: Provenance) {
  const sources: FilmSource[] = [];
  for (const frame of frames) sources.push(await sourceOf(frame, '9:16'));
  return filmMedia(await renderGridVideo({ sources, provenance }));
}
