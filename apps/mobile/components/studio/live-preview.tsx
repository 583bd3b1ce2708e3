import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import {
  clamp,
  fitInto,
  untouchedPlacement,
  type Mood,
  type Placement,
  type ReadyProduct,
  type StudioLayout,
  type StudioParams,
} from '#contract';
import { CachedImage } from '@/components/assets/cached-image';
import { useSize } from '@/hooks/use-size';
import { useRenderedPreview } from '@/hooks/use-studio-preview';
import { colours, radii } from '@/theme';

import { describeLook } from './look';
import { PlacementSurface } from './placement-surface';
import { StagedProduct } from './staged-product';

interface LivePreviewProps {
  product: ReadyProduct;
  params: StudioParams;
  layout: StudioLayout;
  mood: Mood;
  onPlace: (placement: Placement) => void;
}

/** The preview takes half of what the header, the footer and the status bar leave. */
const SCREEN_FURNITURE = 180;
/** At its shortest it is as tall as the ratios beside it. */
const HEIGHTS = { least: 226, most: 440 };
const FADE_MS = 250;

/** Laid out on the device at once; the server's render, with shadows, fades in after a pause. */
export function LivePreview({ product, params, layout, mood, onPlace }: LivePreviewProps) {
  const [stage, onLayout] = useSize();
  const height = clamp(
    (useWindowDimensions().height - SCREEN_FURNITURE) / 2,
    HEIGHTS.least,
    HEIGHTS.most,
  );
  const rendered = useRenderedPreview(product, params, mood);

  return (
    <View testID="preview-stage" onLayout={onLayout} style={[styles.stage, { height }]}>
      {stage && (
        <View
          accessible
          role="img"
          aria-label={`Preview: ${describeLook(params)}`}
          style={styles.print}
        >
          <PlacementSurface
            placement={params.placement ?? untouchedPlacement}
            onChange={onPlace}
            frame={fitInto(layout.frame, stage)}
          >
            <StagedProduct sharp product={product} choice={params} layout={layout} mood={mood} />
            {rendered && (
              <Animated.View
                testID="preview-rendered"
                entering={FadeIn.duration(FADE_MS)}
                style={StyleSheet.absoluteFill}
              >
                <CachedImage url={rendered.image} fit="fill" style={StyleSheet.absoluteFill} />
              </Animated.View>
            )}
          </PlacementSurface>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    flex: 1,
  },
  print: { borderRadius: radii.row, backgroundColor: colours.card, overflow: 'hidden' },
});
