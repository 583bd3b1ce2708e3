import { cutOutFile } from '#imaging';

import { writeForEachPhoto } from './batch';

export function cutout(photos: string[], { out }: { out: string }): Promise<void> {
  return writeForEachPhoto(photos, { folder: out, extension: '.png' }, cutOutFile);
}
