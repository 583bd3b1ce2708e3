import { layoutStudio, moodFor, studioLookSchema, WHITE_BACKDROP } from '#contract';
import { chooseStance, cutOut, renderStudio, takeIn } from '#imaging';

import { writeForEachPhoto } from './batch';
import { withReader } from './with-reader';

interface StudioOptions {
  out: string;
  backdrop: string;
  ratio: string;
  angle?: string;
}

/** White has no props or horizon, so knowing what the product is would not repay the wait. */
async function outlineOnly(bytes: Buffer) {
  const { cutout } = await cutOut(await takeIn(bytes));
  return { cutout, stance: await chooseStance(cutout, null) };
}

export async function studio(photos: string[], options: StudioOptions): Promise<void> {
  const { out: folder, backdrop, ratio: aspectRatio, angle } = options;
  const look = studioLookSchema.parse({ backdrop, aspectRatio, angle });
  const stageEach = (prepare: typeof outlineOnly) =>
    writeForEachPhoto(photos, { folder, extension: '.jpg' }, async (bytes, photo) => {
      const { cutout, stance } = await prepare(bytes);
      const { shape } = cutout;
      if (shape.doubtful) console.error(`Check the cut-out of ${photo}: its outline was unclear.`);
      if (layoutStudio(shape, stance, look).tooFewPixels) {
        console.error(`The product in ${photo} has too few pixels to be sharp.`);
      }
      const { jpeg } = await renderStudio({
        cutout,
        stance,
        look,
        mood: moodFor({ shape, stance }),
      });
      return jpeg;
    });
  await (look.backdrop === WHITE_BACKDROP
    ? stageEach(outlineOnly)
    : withReader(undefined, stageEach));
}
