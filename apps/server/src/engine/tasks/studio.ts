import type { Preview } from '#contract';
import { renderBackdrop, type Cutout } from '#imaging';

import type { Staging } from '../recipe';
import { renderStaging } from '../staging';

const PREVIEW_SIDE = 640;

export { chooseStance } from '#imaging';
export { makePicture } from '../staging';

export function warmUp(): void {}

export async function previewPicture(staging: Staging, cutout: Cutout): Promise<Preview> {
  const { jpeg, width, height } = await renderStaging(staging, cutout, PREVIEW_SIDE);
  return { image: `data:image/jpeg;base64,${jpeg.toString('base64')}`, width, height };
}

export const previewBackdrop = renderBackdrop;
