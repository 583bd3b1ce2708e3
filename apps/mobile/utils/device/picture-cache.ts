import { File } from 'expo-file-system';
import { Image } from 'expo-image';

export async function forgetAllPictures(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

export async function forgetPictures(cacheKeys: string[]): Promise<void> {
  for (const key of cacheKeys) {
    const path = await Image.getCachePathAsync(key);
    if (path) new File(`file://${path}`).delete();
  }
}
