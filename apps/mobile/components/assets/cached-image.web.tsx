import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';
import { Image, View } from 'react-native';

import { passing, queryClient } from '@/api/query-client';
import { loadBlob } from '@/utils/device/picture-cache.web';

import type { CachedImageProps } from './cached-image';

queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type === 'removed' && query.queryKey[0] === 'picture') URL.revokeObjectURL(query.state.data);
});

export function CachedImage(props: CachedImageProps) {
  const { url, cacheKey, fit = 'cover', style, label } = props;
  const inline = url.startsWith('data:');
  const picture = useQuery({
    ...passing,
    queryKey: ['picture', url],
    queryFn: async () => URL.createObjectURL(await loadBlob(url, cacheKey)),
    enabled: !inline,
    networkMode: 'offlineFirst',
    placeholderData: keepPreviousData,
  });
  const uri = inline ? url : picture.data;

  // A new `onLoad` would make React Native Web load the picture again on every render.
  const latestOnLoad = useRef(props.onLoad);
  useEffect(() => {
    latestOnLoad.current = props.onLoad;
  });
  const onLoad = useCallback(() => latestOnLoad.current?.(), []);

  if (!uri) return <View style={style} />;
  return (
    <Image
      source={{ uri }}
      // Without it the first frame has the label but no picture, which screen readers cannot name.
      defaultSource={{ uri }}
      resizeMode={fit === 'fill' ? 'stretch' : fit}
      accessibilityLabel={label}
      onLoad={onLoad}
      style={style}
    />
  );
}
