import { formPart } from './files';
import type { LocalFile } from './local-file';
import type * as Phone from './photos';

/** Safari on iPhones refuses a larger canvas. */
export const MAX_DRAWN_PIXELS = 4096 * 4096;

function localFile(blob: Blob): LocalFile {
  return { uri: URL.createObjectURL(blob), mimeType: blob.type };
}

/** Expo's own picker never answers when the browser does not know a file's type, as with HEIC. */
export function chooseFile(attributes: Record<string, string>): Promise<LocalFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
  // Safari loses the choice of an input that is not in the page.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      resolve(file ? localFile(file) : null);
      input.remove();
    };
    input.click();
  });
}

export const pickPhoto: typeof Phone.pickPhoto = () =>
  chooseFile({ accept: 'image/*,.heic,.heif,.hif' });

export const interruptedPick: typeof Phone.interruptedPick = async () => null;

export const peek: typeof Phone.peek = async (file, length) => {
  const blob = await formPart(file);
  return { bytes: blob.size, head: new Uint8Array(await blob.slice(0, length).arrayBuffer()) };
};

/** Unlike an image element, this refuses a file that is cut short instead of showing half of it. */
async function decode(file: LocalFile): Promise<ImageBitmap> {
  return createImageBitmap(await formPart(file));
}

export const measure: typeof Phone.measure = async (file) => {
  const bitmap = await decode(file);
  const { width, height } = bitmap;
  bitmap.close();
  return { width, height };
};

export function drawToFile(
  source: CanvasImageSource,
  { crop, size, format, quality }: Phone.Redrawing,
): Promise<LocalFile> {
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d');
  if (context) context.imageSmoothingQuality = 'high';
  context?.drawImage(
    source,
    crop.x,
    crop.y,
    crop.width,
    crop.height,
    0,
    0,
    size.width,
    size.height,
  );
  return new Promise((resolve, reject) =>
    canvas.toBlob(
      (blob) => (blob ? resolve(localFile(blob)) : reject(new Error('The canvas is empty.'))),
      `image/${format}`,
      quality,
    ),
  );
}

/** Expo's manipulator would first encode the whole photo as a PNG, which takes seconds. */
export const redraw: typeof Phone.redraw = async (file, drawing) => {
  const bitmap = await decode(file);
  return drawToFile(bitmap, drawing).finally(() => bitmap.close());
};
