import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { Box, Size } from '#contract';

import type { LocalFile } from './local-file';

export interface Redrawing {
  /** In pixels of the upright photo. */
  crop: Box;
  size: Size;
  format: 'jpeg' | 'png';
  quality: number;
}

/** A phone can draw any photo that the server accepts. */
export const MAX_DRAWN_PIXELS = Infinity;

function fileOf(result: ImagePicker.ImagePickerResult): LocalFile | null {
  const picked = result.assets?.[0];
  return picked ? { uri: picked.uri, mimeType: picked.mimeType ?? 'image/jpeg' } : null;
}

/** The system's picker needs no permission. Null if the seller closes it. */
export async function pickPhoto(): Promise<LocalFile | null> {
  const result = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    // Otherwise iOS hands over HEIC, which this version of the manipulator may turn sideways.
    preferredAssetRepresentationMode:
      ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return fileOf(result);
}

/** Android may close the app while the picker is open; the choice then waits here. */
export async function interruptedPick(): Promise<LocalFile | null> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? fileOf(result) : null;
}

export async function peek({ uri }: LocalFile, length: number) {
  const file = new File(uri);
  const handle = file.open();
  try {
    return { bytes: file.size, head: handle.readBytes(Math.min(length, file.size)) };
  } finally {
    handle.close();
  }
}

/** The picker's own figures can ignore the rotation tag, so the photo is decoded and measured. */
export async function measure({ uri }: LocalFile): Promise<Size> {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync().finally(() => context.release());
  const { width, height } = image;
  image.release();
  return { width, height };
}

export async function redraw({ uri }: LocalFile, drawing: Redrawing): Promise<LocalFile> {
  const { crop, size, format, quality } = drawing;
  const context = ImageManipulator.manipulate(uri);
  context.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });
  if (size.width < crop.width) context.resize(size);
  const image = await context.renderAsync().finally(() => context.release());
  const saved = await image
    .saveAsync({ format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG, compress: quality })
    .finally(() => image.release());
  return { uri: saved.uri, mimeType: `image/${format}` };
}
