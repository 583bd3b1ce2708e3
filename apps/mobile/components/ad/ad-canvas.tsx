import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { clamp, fitInto, type AdLayout, type Asset, type Placement, type Size } from '#contract';
import { AssetImage } from '@/components/assets/asset-image';
import { PlacementSurface } from '@/components/studio/placement-surface';
import { useSize } from '@/hooks/use-size';
import { colours, radii } from '@/theme';
import { layoutSizeFor } from '@/utils/device/flatten';

import { AdCard } from './ad-card';
import { cardWidths, exportSize, type AdDesign } from './ad-design';

interface AdCanvasProps {
  /** The view to flatten. */
  ref: Ref<View>;
  picture: Asset;
  design: AdDesign;
  /** The most that it may take of the screen. */
  room: Size;
  onMove: (layout: AdLayout) => void;
  onLoad: () => void;
}

/** Of the picture's short side. */
const MARGIN = 0.04;

/** Laid out at the size of the export and scaled down to show, so the file is what the seller saw. */
export function AdCanvas({ ref, picture, design, room, onMove, onLoad }: AdCanvasProps) {
  const { layout } = design;
  const canvas = layoutSizeFor(exportSize(picture));
  const frame = fitInto(canvas, room);
  const shortSide = Math.min(canvas.width, canvas.height);
  const margin = shortSide * MARGIN;
  const cardWidth = (shortSide - 2 * margin) * layout.width;
  const [card, measureCard] = useSize();

  // The share of the picture that the card can travel. A card that fills it must not divide by 0.
  const travel = (side: number, taken: number) =>
    Math.max((side - 2 * margin - taken) / side, 0.01);
  const across = travel(canvas.width, cardWidth);
  const down = travel(canvas.height, card?.height ?? 0);
  const placement = {
    x: (layout.x - 0.5) * across,
    y: (layout.y - 0.5) * down,
    scale: layout.width,
    rotation: 0,
  };
  const place = ({ x, y, scale }: Placement) =>
    onMove({
      ...layout,
      x: clamp(0.5 + x / across, 0, 1),
      y: clamp(0.5 + y / down, 0, 1),
      width: clamp(scale, cardWidths.min, cardWidths.max),
    });

  return (
    <View style={styles.frame} testID="ad-canvas">
      <PlacementSurface placement={placement} onChange={place} frame={frame}>
        <View
          style={[canvas, styles.scaled, { transform: [{ scale: frame.width / canvas.width }] }]}
        >
          <View ref={ref} collapsable={false} style={[canvas, styles.canvas, { padding: margin }]}>
            <AssetImage
              asset={picture}
              size="full"
              label="The picture under the card"
              onLoad={onLoad}
              style={StyleSheet.absoluteFill}
            />
            <View style={{ flexGrow: layout.y }} />
            <View style={{ marginLeft: layout.x * (canvas.width - 2 * margin - cardWidth) }}>
              <AdCard design={design} width={cardWidth} onLayout={measureCard} />
            </View>
            <View style={{ flexGrow: 1 - layout.y }} />
          </View>
        </View>
      </PlacementSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', overflow: 'hidden', borderRadius: radii.thumbnail },
  scaled: { position: 'absolute', transformOrigin: 'top left' },
  canvas: { backgroundColor: colours.card },
});
