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
import { CutoutImage } from '@/components/assets/cutout-image';
import { useSize } from '@/hooks/use-size';
import { useRenderedPreview } from '@/hooks/use-studio-preview';
import { colours, radii } from '@/theme';

import { describeLook } from './look';
import { PlacementSurface } from './placement-surface';
import { PlateImage } from './plate-image';

interface LivePreviewProps {
  product: ReadyProduct;
  params: StudioParams;
  layout: StudioLayout;
  mood: Mood;
  onPlace: (placement: Placement) => void;
}

/** The preview takes half of what the header, the footer and the status bar leave. */
const SCREEN_FURNITURE = 180;
const FADE_MS = 250;

const percent = (fraction: number) => `${fraction * 100}%` as const;

/** Laid out on the device at once; the server's render, with shadows, fades in after a pause. */
export function LivePreview({ product, params, layout, mood, onPlace }: LivePreviewProps) {
  const [stage, onLayout] = useSize();
  const height = clamp((useWindowDimensions().height - SCREEN_FURNITURE) / 2, 226, 440);
  const rendered = useRenderedPreview(product, params, mood);
  const { frame, crop, product: box } = layout;

  const plate = { backdrop: params.backdrop, colour: params.colour, angle: layout.angle, mood };
  const plateBox = {
    left: percent(-crop.x / crop.width),
    top: percent(-crop.y / crop.height),
    width: percent(1 / crop.width),
    height: percent(1 / crop.height),
  };
  const productBox = {
    left: percent(box.x / frame.width),
    top: percent(box.y / frame.height),
    width: percent(box.width / frame.width),
    height: percent(box.height / frame.height),
    transform: [{ rotate: `${layout.rotation}deg` }],
  };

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
            frame={fitInto(frame, stage)}
          >
            <PlateImage plate={plate} sharp style={[styles.layer, plateBox]} />
            <View testID="preview-product" style={[styles.layer, productBox]}>
              <CutoutImage product={product} fit="fill" style={StyleSheet.absoluteFill} />
            </View>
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
  layer: { position: 'absolute' },
});
