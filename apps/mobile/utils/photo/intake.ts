import { photoLimits, Refusal, type Box, type Size } from '#contract';
import type { LocalFile } from '@/utils/device/local-file';
import { MAX_DRAWN_PIXELS, measure, peek, redraw } from '@/utils/device/photos';

import { isLargeEnough, snapToPixels, wholeOf } from './crop';
import { HEAD_BYTES, traitsOf, type FileTraits } from './file-traits';

export interface Photo extends LocalFile, FileTraits {
  bytes: number;
  /** Missing when only the server can decode it, as with HEIC in most browsers. */
  size?: Size;
}

const MEGABYTE = 1024 * 1024;
/** The second is for a photo so large and grainy that the first is over the limit. */
const JPEG_QUALITIES = [0.95, 0.8];

function tooHeavy(bytes: number): Refusal {
  const megabytes = Math.ceil((10 * bytes) / MEGABYTE) / 10;
  const limit = photoLimits.maxBytes / MEGABYTE;
  return new Refusal('file_too_large', `This photo is ${megabytes} MB; the limit is ${limit} MB.`);
}

/** Finds out what a chosen file is, and refuses at once what could never be uploaded. */
export async function openPhoto(file: LocalFile, { anySize = false } = {}): Promise<Photo> {
  const { bytes, head } = await peek(file, HEAD_BYTES);
  if (bytes === 0) throw new Refusal('empty_file', 'This file is empty.');
  const traits = traitsOf(head);
  if (!traits.format) {
    throw new Refusal('not_an_image', 'This file is not a JPEG, PNG, HEIC, WebP or AVIF photo.');
  }
  const size = await measure(file).catch(() => undefined);
  if (!size && bytes > photoLimits.maxBytes) throw tooHeavy(bytes);
  if (!size && traits.format !== 'heif') {
    throw new Refusal('damaged_image', 'This photo is damaged, cut short or too large to open.');
  }
  if (size && !anySize && !isLargeEnough(size)) {
    throw new Refusal(
      'image_too_small',
      `This photo is ${size.width} × ${size.height} px; its long side must be at least ${photoLimits.minSide} px.`,
    );
  }
  return { ...file, ...traits, bytes, size };
}

function scaledToLimits({ width, height }: Size): Size {
  const scale = Math.min(
    1,
    photoLimits.maxSide / Math.max(width, height),
    Math.sqrt(MAX_DRAWN_PIXELS / (width * height)),
  );
  return {
    width: Math.max(1, Math.floor(width * scale)),
    height: Math.max(1, Math.floor(height * scale)),
  };
}

/** An upright JPEG with no GPS or camera details, unless that would lose colour or transparency. */
export async function copyForUpload(photo: Photo, chosenCrop?: Box): Promise<LocalFile> {
  if (!photo.size) return photo;
  const crop = snapToPixels(chosenCrop ?? wholeOf(photo.size), photo.size);
  const size = scaledToLimits(crop);
  const unchanged = size.width === photo.size.width && size.height === photo.size.height;
  const bestAsItIs = photo.cmyk || photo.transparent;
  if (unchanged && bestAsItIs && photo.bytes <= photoLimits.maxBytes) return photo;

  const format = photo.transparent ? 'png' : 'jpeg';
  let bytes = 0;
  for (const quality of photo.transparent ? [1] : JPEG_QUALITIES) {
    const copy = await redraw(photo, { crop, size, format, quality });
    ({ bytes } = await peek(copy, 0));
    if (bytes <= photoLimits.maxBytes) return copy;
  }
  throw tooHeavy(bytes);
}
