import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import * as MediaLibrary from 'expo-media-library';
import * as Sharing from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { Refusal } from '#contract';
import { serverUrl } from '@/api/server-address';
import { onSignOut } from '@/store/session';

import { mimeTypeOf, type LocalFile, type RemoteFile } from './local-file';

const ANDROID_13 = 33;

const outgoing = () => new Directory(Paths.cache, 'outgoing');

onSignOut(() => {
  if (outgoing().exists) outgoing().delete();
});

/** The library and the share sheet both take a file's name from the disk. */
function vacantFile(name: string): File {
  outgoing().create({ idempotent: true });
  const file = new File(outgoing(), name);
  if (file.exists) file.delete();
  return file;
}

function uriNamed({ uri }: LocalFile, name: string): string {
  if (uri === new File(outgoing(), name).uri) return uri;
  const copy = vacantFile(name);
  new File(uri).copy(copy);
  return copy.uri;
}

export async function localCopy({ url, name, cacheKey }: RemoteFile): Promise<LocalFile> {
  const mimeType = mimeTypeOf(name);
  const cachedPath = cacheKey && (await Image.getCachePathAsync(cacheKey));
  if (cachedPath) return { uri: `file://${cachedPath}`, mimeType };
  try {
    const { uri } = await File.downloadFileAsync(serverUrl(url), vacantFile(name));
    return { uri, mimeType };
  } catch {
    throw new Refusal('download_failed', "Couldn't download the file. Check your connection.");
  }
}

export async function saveToDevice(file: LocalFile, name: string): Promise<'saved' | 'denied'> {
  const needsPermission = Platform.OS !== 'android' || Platform.Version < ANDROID_13;
  if (needsPermission) {
    const writeOnly = true;
    const { granted } = await MediaLibrary.requestPermissionsAsync(writeOnly);
    if (!granted) return 'denied';
  }
  await MediaLibrary.saveToLibraryAsync(uriNamed(file, name));
  return 'saved';
}

/** iOS may never settle the share when the seller backs out of a target, so it is not awaited long. */
const SHARE_SHEET_OPENS_MS = 1000;

export async function shareFile(file: LocalFile, name: string): Promise<'shared' | 'downloaded'> {
  await Promise.race([
    Sharing.shareAsync(uriNamed(file, name), { mimeType: file.mimeType, dialogTitle: name }),
    new Promise((resolve) => setTimeout(resolve, SHARE_SHEET_OPENS_MS)),
  ]);
  return 'shared';
}

export async function shareLink(url: string, title: string): Promise<'shared' | 'copied'> {
  // Android ignores `url`, and iOS would send a message and a url as two items.
  await Share.share(Platform.OS === 'ios' ? { url } : { message: url, title });
  return 'shared';
}

/** React Native's FormData streams a file from a description of it, where a browser takes a Blob. */
export async function formPart({ uri, mimeType }: LocalFile): Promise<Blob> {
  return { uri, type: mimeType, name: 'upload' } as unknown as Blob;
}
