import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import * as MediaLibrary from 'expo-media-library';
import * as Sharing from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { endSession } from '@/store/session';
import { disk } from '@/testing/file-system';
import { signIn } from '@/testing/harness';

import { localCopy, saveToDevice, shareFile, shareLink } from './files';
import { forgetPictures } from './picture-cache';

const name = 'linen-tote.jpg';
const named = `file:///cache/outgoing/${name}`;
const remote = { url: '/media/1', name, cacheKey: '1.full' };

beforeEach(signIn);
afterEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
});

test('saves under the project name with add-only access, as often as asked', async () => {
  await saveToDevice(await localCopy(remote), name);
  expect(await saveToDevice(await localCopy(remote), name)).toBe('saved');
  expect(MediaLibrary.requestPermissionsAsync).toHaveBeenCalledWith(true);
  expect(MediaLibrary.saveToLibraryAsync).toHaveBeenLastCalledWith(named);
});

test('saves a viewed picture without the network', async () => {
  disk.set('file:///cache/images/abc', 'pixels');
  Image.getCachePathAsync.mockResolvedValueOnce('/cache/images/abc');
  await saveToDevice(await localCopy(remote), name);
  expect(File.downloadFileAsync).not.toHaveBeenCalled();
  expect(disk.get(named)).toBe('pixels');
});

test('saves nothing when the library is denied', async () => {
  MediaLibrary.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await saveToDevice(await localCopy(remote), name)).toBe('denied');
  expect(MediaLibrary.saveToLibraryAsync).not.toHaveBeenCalled();
});

test('asks for nothing on Android 13', async () => {
  Platform.OS = 'android';
  jest.spyOn(Platform, 'Version', 'get').mockReturnValueOnce(33);
  expect(await saveToDevice(await localCopy(remote), name)).toBe('saved');
  expect(MediaLibrary.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a share that iOS never settles does not hang', async () => {
  Sharing.shareAsync.mockReturnValueOnce(new Promise(() => {}));
  expect(await shareFile(await localCopy(remote), name)).toBe('shared');
  expect(Sharing.shareAsync).toHaveBeenCalledWith(named, {
    mimeType: 'image/jpeg',
    dialogTitle: name,
  });
});

test('a link goes in the field that each system reads', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await shareLink('https://example.com/a', 'Spring');
  Platform.OS = 'android';
  await shareLink('https://example.com/a', 'Spring');
  expect(share.mock.calls).toEqual([
    [{ url: 'https://example.com/a' }],
    [{ message: 'https://example.com/a', title: 'Spring' }],
  ]);
});

test('deleted pictures and signed-out downloads leave the disk', async () => {
  disk.set('file:///cache/images/abc', 'pixels');
  Image.getCachePathAsync.mockResolvedValueOnce('/cache/images/abc');
  await forgetPictures(['1.full', 'never viewed']);
  await localCopy(remote);
  endSession();
  expect([...disk.keys()]).toEqual([]);
});
