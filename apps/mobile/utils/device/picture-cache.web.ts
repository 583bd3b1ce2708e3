import { clear, createStore, delMany, get, set } from 'idb-keyval';

import { http } from '@/api/client';

/** IndexedDB rather than the Cache API, which browsers offer only over https. */
const pictures = createStore('pictures', 'blobs');

const DOWNLOAD_TIMEOUT_MS = 120_000;

/** A browser may refuse storage, in a private window or on a full disk; the picture still shows. */
const withoutStorage = () => undefined;

export async function loadBlob(url: string, cacheKey?: string): Promise<Blob> {
  const cached = cacheKey && (await get<Blob>(cacheKey, pictures).catch(withoutStorage));
  if (cached) return cached;
  const { data } = await http.get<Blob>(url, {
    responseType: 'blob',
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  if (cacheKey) void set(cacheKey, data, pictures).catch(withoutStorage);
  return data;
}

export async function forgetAllPictures(): Promise<void> {
  await clear(pictures).catch(withoutStorage);
}

export async function forgetPictures(cacheKeys: string[]): Promise<void> {
  await delMany(cacheKeys, pictures).catch(withoutStorage);
}
