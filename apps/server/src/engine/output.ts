import type { Size } from '#contract';
import { thumbnail, type Film, type Still } from '#imaging';

import { assetFiles, type Files } from '../storage/files';

/** An asset's files, ready to store. */
export interface Media extends Size {
  files: Files;
}

const THUMBNAIL_SIDE = 512;

export async function stillMedia(
  { jpeg, width, height }: Still,
  alpha?: Buffer | null,
): Promise<Media> {
  const files: Files = {
    [assetFiles.picture]: jpeg,
    [assetFiles.thumbnail]: await thumbnail(jpeg, THUMBNAIL_SIDE),
    ...(alpha && { [assetFiles.alpha]: alpha }),
  };
  return { files, width, height };
}

export async function filmMedia({ mp4, poster, width, height }: Film): Promise<Media> {
  const files: Files = {
    [assetFiles.film]: mp4,
    [assetFiles.thumbnail]: await thumbnail(poster, THUMBNAIL_SIDE),
  };
  return { files, width, height };
}
