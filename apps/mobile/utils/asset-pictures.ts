import type { Asset } from '#contract';

import { pictureKey } from './assets';
import { forgetPictures } from './device/picture-cache';

export function forgetAssetPictures(assets: Asset[]): Promise<void> {
  return forgetPictures(
    assets.flatMap(({ id }) => [pictureKey(id, 'thumbnail'), pictureKey(id, 'full')]),
  );
}
