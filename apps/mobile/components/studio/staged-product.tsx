import { StyleSheet, View } from 'react-native';

import {
  moodInFrame,
  type BackdropChoice,
  type Mood,
  type ReadyProduct,
  type StudioLayout,
} from '#contract';
import { CutoutImage } from '@/components/assets/cutout-image';

import { PlateImage } from './plate-image';

interface StagedProductProps {
  product: ReadyProduct;
  choice: BackdropChoice;
  layout: StudioLayout;
  mood: Mood;
  /** For a large preview. */
  sharp?: boolean;
}

const share = (fraction: number) => `${fraction * 100}%` as const;

/** The cut-out over its backdrop, with no shadows. It fills a parent of the layout's shape. */
export function StagedProduct({ product, choice, layout, mood, sharp }: StagedProductProps) {
  const { frame, crop, angle, product: box } = layout;
  const { backdrop, colour } = choice;
  const plate = { backdrop, colour, angle, mood: moodInFrame(mood, layout) };
  const plateBox = {
    left: share(-crop.x / crop.width),
    top: share(-crop.y / crop.height),
    width: share(1 / crop.width),
    height: share(1 / crop.height),
  };
  const productBox = {
    left: share(box.x / frame.width),
    top: share(box.y / frame.height),
    width: share(box.width / frame.width),
    height: share(box.height / frame.height),
    transform: [{ rotate: `${layout.rotation}deg` }],
  };

  return (
    <>
      <PlateImage plate={plate} sharp={sharp} style={[styles.layer, plateBox]} />
      <View testID={sharp ? 'preview-product' : undefined} style={[styles.layer, productBox]}>
        <CutoutImage product={product} fit="fill" style={StyleSheet.absoluteFill} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
