import sharp from 'sharp';

import type { CutoutEdit, Preview } from '#contract';
import {
  applyEdits,
  chooseStance,
  cutOut,
  previewEdits,
  thumbnail,
  type Cutout,
  type StoredPhoto,
} from '#imaging';

import { productFiles, type Files } from '../../storage/files';

export { loadCutter as warmUp } from '#models';

const CUTOUT_THUMBNAIL_SIDE = 1024;

async function filesOf({ png }: Cutout, editState: Buffer): Promise<Files> {
  return {
    [productFiles.cutout]: png,
    [productFiles.thumbnail]: await thumbnail(png, CUTOUT_THUMBNAIL_SIDE),
    [productFiles.editState]: editState,
  };
}

export async function cutOutPhoto(photo: StoredPhoto) {
  const { cutout, closeUp, editState } = await cutOut(photo);
  return { cutout, closeUp, files: await filesOf(cutout, editState) };
}

export async function previewCutout(
  photo: StoredPhoto,
  editState: Buffer,
  edits: CutoutEdit[],
): Promise<Preview> {
  const png = await previewEdits(photo, editState, edits);
  const { width, height } = await sharp(png).metadata();
  return { image: `data:image/png;base64,${png.toString('base64')}`, width, height };
}

export async function editCutout(
  photo: StoredPhoto,
  editState: Buffer,
  edits: CutoutEdit[],
  product: string,
) {
  const cutout = await applyEdits(photo, editState, edits);
  const stance = await chooseStance(cutout, product);
  return { files: await filesOf(cutout, editState), shape: cutout.shape, stance };
}
