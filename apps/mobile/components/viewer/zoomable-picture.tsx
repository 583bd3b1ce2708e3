import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Asset } from '#contract';
import { AssetImage } from '@/components/assets/asset-image';
import { useZoom } from '@/hooks/use-zoom';
import { describeAsset } from '@/utils/assets';

const DOUBLE_TAP_ZOOM = 3;
const SWIPE_POINTS = 60;

interface ZoomablePictureProps {
  asset: Asset;
  /** 1 for the next picture, -1 for the one before. */
  onSwipe: (step: number) => void;
}

export function ZoomablePicture({ asset, onSwipe }: ZoomablePictureProps) {
  const zoom = useZoom(asset);
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onStart((touch) => zoom.zoomBy(zoom.scale > 1 ? 1 / zoom.scale : DOUBLE_TAP_ZOOM, touch));
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .enabled(zoom.scale === 1)
    .maxPointers(1)
    .onEnd(({ translationX }, finished) => {
      if (finished && Math.abs(translationX) > SWIPE_POINTS) onSwipe(-Math.sign(translationX));
    });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(zoom.pinch, zoom.pan, doubleTap, swipe)}>
      <View onLayout={zoom.onLayout} style={styles.stage}>
        <AssetImage
          asset={asset}
          size="full"
          label={describeAsset(asset)}
          style={zoom.pictureStyle}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
