import sharp from 'sharp';

import type { CutoutEdit, Preview } from '#contract';
import { readLabel, type LargerModel } from '#copywriter';
import {
  applyEdits,
  chooseStance,
  previewEdits,
  thumbnail,
  type Cutout,
  type StoredPhoto,
} from '#imaging';
import { loadCutter, loadReader } from '#models';

import { productFiles, type Files } from '../../storage/files';
import { recognise } from '../recognise';

const CUTOUT_THUMBNAIL_SIDE = 1024;

async function filesOf({ png }: Cutout, editState: Buffer): Promise<Files> {
  return {
    [productFiles.cutout]: png,
    [productFiles.thumbnail]: await thumbnail(png, CUTOUT_THUMBNAIL_SIDE),
    [productFiles.editState]: editState,
  };
}

export async function findProduct(photo: StoredPhoto, largerModel?: LargerModel) {
  const { cutout, editState, reading, stance } = await recognise(photo, largerModel);
  return { files: await filesOf(cutout, editState), shape: cutout.shape, reading, stance };
}

export async function warmUp(): Promise<void> {
  await loadCutter();
  // It loads while the seller signs in. A failure is met again, and reported, by the first photo.
  loadReader().catch(() => {});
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

export const readLabelText = readLabel;
