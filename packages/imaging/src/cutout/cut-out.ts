import { boundsOf, fitWithin, growBox, maskAbove, scaleBox, wholeOf } from '../pixels/plane';
import { openRaster } from '../pixels/raster';
import { resample } from '../pixels/resample';
import { takeIn } from '../intake/take-in';
import type { StoredPhoto } from '../types';
import { findProduct } from './find';
import { CUTOUT_SIDE, finish, noProduct } from './finish';
import { lift } from './matting/lift';
import { matte } from './matting/matte';
import { trace, withoutSpecks } from './trace';
import { embed, readPart, readWhole, stretch } from './view';

const T = (globalThis as any).T ?? {};

export async function analyse(photo: StoredPhoto, longSide: number) {
  const found = await findProduct(await readWhole(photo, 1024));
  const rough = boundsOf(withoutSpecks(maskAbove(found.chance, 0.5), 0.15));
  if (!rough) throw noProduct();
  const tight = scaleBox(rough, found.chance, photo);
  const box = growBox(tight, 0.08 * Math.max(tight.width, tight.height), photo);
  const sharper = await readPart(photo, box, longSide);
  const embedding = await embed(sharper);
  const grid = { width: embedding.columns * 4, height: embedding.rows * 4 };
  const view = scaleBox(box, photo, found.chance);
  const traced = await trace(
    embedding,
    resample(found.chance, grid, view),
    resample(found.salience, grid, view),
  );
  if (!traced) throw noProduct();
  const picture = await stretch(sharper, fitWithin(sharper, T.work ?? 800));
  return { box, traced, pixels: lift(sharper, { picture, alpha: matte(picture, traced.logits) }) };
}

export async function cutOut(photo: StoredPhoto) {
  return {
    cutout: await finish(await analyse(photo, CUTOUT_SIDE), photo, false),
    editState: Buffer.alloc(0),
  };
}

export async function cutOutFile(bytes: Buffer): Promise<Buffer> {
  const photo = await takeIn(bytes);
  const { box, pixels } = await analyse(photo, Infinity);
  return openRaster(pixels)
    .extend({
      left: box.left,
      top: box.top,
      right: photo.width - box.left - box.width,
      bottom: photo.height - box.top - box.height,
      background: '#0000',
    })
    .png({ compressionLevel: 1 })
    .toBuffer();
}
