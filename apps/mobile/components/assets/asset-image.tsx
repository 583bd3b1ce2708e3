import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Asset } from '#contract';
import { pictureKey, type PictureSize } from '@/utils/assets';

import { CachedImage } from './cached-image';

interface AssetImageProps {
  asset: Pick<Asset, 'id' | 'kind' | 'mediaUrl' | 'thumbnailUrl'>;
  size?: PictureSize;
  fit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
  label?: string;
  /** Called when the asked size has loaded. */
  onLoad?: () => void;
}

/** The thumbnail stays under the full picture, so something shows at once and offline. */
export function AssetImage({ asset, size = 'thumbnail', style, fit, ...top }: AssetImageProps) {
  const full = size === 'full' && asset.kind !== 'video';
  return (
    <View key={asset.id} style={[styles.frame, style]}>
      <CachedImage
        url={asset.thumbnailUrl}
        cacheKey={pictureKey(asset.id, 'thumbnail')}
        fit={fit}
        style={StyleSheet.absoluteFill}
        {...(!full && top)}
      />
      {full && (
        <CachedImage
          url={asset.mediaUrl}
          cacheKey={pictureKey(asset.id, 'full')}
          fit={fit}
          style={StyleSheet.absoluteFill}
          {...top}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
