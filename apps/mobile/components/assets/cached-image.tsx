import { Image } from 'expo-image';
import type { ImageStyle, StyleProp } from 'react-native';

import { serverUrl } from '@/api/server-address';

export interface CachedImageProps {
  url: string;
  /** Keeps the picture on the device under this name, whatever its address becomes. */
  cacheKey?: string;
  fit?: 'cover' | 'contain' | 'fill';
  style?: StyleProp<ImageStyle>;
  /** Without one, screen readers skip the picture. */
  label?: string;
  onLoad?: () => void;
}

export function CachedImage({ url, cacheKey, fit = 'cover', label, ...image }: CachedImageProps) {
  return (
    <Image
      source={{ uri: serverUrl(url), cacheKey }}
      cachePolicy={url.startsWith('data:') ? 'none' : 'memory-disk'}
      contentFit={fit}
      accessible={Boolean(label)}
      accessibilityLabel={label}
      {...image}
    />
  );
}
