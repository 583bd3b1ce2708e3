import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { findBackdrop } from '#contract';
import { plateUrl, type Plate } from '@/api/studio';
import { CachedImage } from '@/components/assets/cached-image';

interface PlateImageProps {
  plate: Plate;
  /** Adds the large picture over the small one, which its option card has already loaded. */
  sharp?: boolean;
  style: StyleProp<ViewStyle>;
}

/** An empty backdrop. Its colour shows in the same frame as the tap, and its picture follows. */
export function PlateImage({ plate, sharp, style }: PlateImageProps) {
  const sides = sharp ? ([256, 1024] as const) : ([256] as const);
  return (
    <View
      key={plateUrl(plate, 256)}
      style={[style, { backgroundColor: findBackdrop(plate).swatch }]}
    >
      {sides.map((side) => (
        <CachedImage key={side} url={plateUrl(plate, side)} style={StyleSheet.absoluteFill} />
      ))}
    </View>
  );
}
