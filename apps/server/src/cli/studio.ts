import { layoutStudio, moodFor, studioLookSchema } from '#contract';
import { renderStudio, takeIn } from '#imaging';

import { recognise } from '../engine/recognise';
import { writeForEachPhoto } from './batch';

interface StudioOptions {
  out: string;
  backdrop: string;
  ratio: string;
  angle?: string;
}

export async function studio(photos: string[], options: StudioOptions): Promise<void> {
  const { out: folder, backdrop, ratio: aspectRatio, angle } = options;
  const look = studioLookSchema.parse({ backdrop, aspectRatio, angle });
  await writeForEachPhoto(photos, { folder, extension: '.jpg' }, async (bytes, photo) => {
    const { cutout, stance } = await recognise(await takeIn(bytes));
    const { shape } = cutout;
    if (shape.doubtful) console.error(`Check the cut-out of ${photo}: its outline was unclear.`);
    if (layoutStudio(shape, stance, look).tooFewPixels) {
      console.error(`The product in ${photo} has too few pixels to be sharp.`);
    }
    const { jpeg } = await renderStudio({ cutout, stance, look, mood: moodFor({ shape, stance }) });
    return jpeg;
  });
}
