import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { Size } from '#contract';

import type { LocalFile } from './local-file';

/** The size to lay a view out at, for it to be drawn with exactly these pixels. */
export function layoutSizeFor({ width, height }: Size): Size {
  return { width: width / PixelRatio.get(), height: height / PixelRatio.get() };
}

/** Draws a view as a JPEG. A transform on its parents, such as a preview's scale, is ignored. */
export async function flatten(view: View, pixels: Size): Promise<LocalFile> {
  const path = await captureRef(view, {
    format: 'jpg',
    quality: 0.95,
    // iOS takes the size in points and Android in pixels.
    ...(Platform.OS === 'ios' ? layoutSizeFor(pixels) : pixels),
    // The default way on iOS can give a blank picture for a view larger than the screen.
    useRenderInContext: true,
  });
  // iOS answers with a bare path.
  return { uri: path.startsWith('file:') ? path : `file://${path}`, mimeType: 'image/jpeg' };
}
