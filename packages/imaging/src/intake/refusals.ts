import { photoLimits, Refusal } from '#contract/plain';

const MEGABYTE = 1024 * 1024;
const { minSide, maxSide, maxBytes } = photoLimits;
const USABLE = 'Use a JPEG, PNG, HEIC, WebP or AVIF photo.';

export const refusals = {
  empty: () => new Refusal('empty_file', `This file is empty. ${USABLE}`),
  notAPhoto: (kind?: string) =>
    new Refusal(
      'not_an_image',
      kind ? `${kind} files can't be used. ${USABLE}` : `This file is not an image. ${USABLE}`,
    ),
  damaged: () =>
    new Refusal('damaged_image', 'This photo is cut short or damaged. Save or send it again.'),
  tooHeavy: (bytes: number) =>
    new Refusal(
      'file_too_large',
      `This file is ${Math.ceil((bytes / MEGABYTE) * 10) / 10} MB. The limit is ${maxBytes / MEGABYTE} MB.`,
    ),
  tooSmall: (side: number) =>
    new Refusal(
      'image_too_small',
      `This photo is too small: ${side} px on its long side. It must be at least ${minSide} px.`,
    ),
  tooLarge: (side: number) =>
    new Refusal(
      'image_too_large',
      `This photo is too large: ${side} px on its long side. It can be at most ${maxSide} px.`,
    ),
};
