import { copyText } from './clipboard';
import type * as Phone from './files';
import { mimeTypeOf, type LocalFile } from './local-file';
import { loadBlob } from './picture-cache.web';

/** Long enough for a download or a share sheet to have read it. */
const KEEP_COPY_MS = 10 * 60_000;

export const localCopy: typeof Phone.localCopy = async ({ url, name, cacheKey }) => {
  const uri = URL.createObjectURL(await loadBlob(url, cacheKey));
  setTimeout(() => URL.revokeObjectURL(uri), KEEP_COPY_MS);
  return { uri, mimeType: mimeTypeOf(name) };
};

export const saveToDevice: typeof Phone.saveToDevice = async ({ uri }, name) => {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  return 'saved';
};

/** False where there is no share sheet: on most desktops, and on any page over plain http. */
async function offerToShareSheet(data: ShareData): Promise<boolean> {
  if (!navigator.canShare?.(data)) return false;
  try {
    await navigator.share(data);
    return true;
  } catch (error) {
    const closedBySeller = error instanceof DOMException && error.name === 'AbortError';
    return closedBySeller;
  }
}

export const shareFile: typeof Phone.shareFile = async (file, name) => {
  const files = [new File([await formPart(file)], name, { type: file.mimeType })];
  if (await offerToShareSheet({ files })) return 'shared';
  await saveToDevice(file, name);
  return 'downloaded';
};

export const shareLink: typeof Phone.shareLink = async (url, title) => {
  if (await offerToShareSheet({ url, title })) return 'shared';
  await copyText(url);
  return 'copied';
};

export async function formPart({ uri }: LocalFile): Promise<Blob> {
  return (await fetch(uri)).blob();
}
