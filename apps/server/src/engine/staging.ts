import type { Size } from '#contract';
import { poseLayers, renderPose, renderStudio, studioLayers, type Cutout } from '#imaging';

import { stillMedia } from './output';
import type { Staging } from './recipe';

export function renderStaging(staging: Staging, cutout: Cutout, longSide?: number) {
  return staging.tool === 'studio'
    ? renderStudio({ ...staging.scene, cutout }, longSide)
    : renderPose({ ...staging.scene, cutout }, staging.pose, longSide);
}

export function layersOfStaging(staging: Staging, cutout: Cutout, size: Size) {
  return staging.tool === 'studio'
    ? studioLayers({ ...staging.scene, cutout }, size)
    : poseLayers({ ...staging.scene, cutout }, staging.pose, size);
}

export async function makePicture(staging: Staging, cutout: Cutout) {
  return stillMedia(await renderStaging(staging, cutout));
}
