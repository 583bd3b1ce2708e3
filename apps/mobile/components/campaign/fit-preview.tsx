import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import {
  CAMPAIGN_RATIO,
  fitInto,
  stillSizes,
  untouchedPlacement,
  type CampaignParams,
  type Placement,
  type ReadyProduct,
} from '#contract';
import { CachedImage } from '@/components/assets/cached-image';
import { PlacementSurface } from '@/components/studio/placement-surface';
import { ErrorNotice } from '@/components/ui/notice';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { useCampaignPreview } from '@/hooks/use-campaign-preview';
import { colours, MIN_TOUCH, radii, space } from '@/theme';

interface FitPreviewProps {
  assetId: string;
  product: ReadyProduct;
  params: CampaignParams;
  onPlace: (placement: Placement) => void;
}

const SHARE_OF_SCREEN = 0.34;
const BESIDE_PICTURE = 2 * (space.gutter + MIN_TOUCH + space.sm);

export function FitPreview({ assetId, product, params, onPlace }: FitPreviewProps) {
  const [wanted, setWanted] = useState(0);
  const pose = Math.min(wanted, params.poses - 1);
  const preview = useCampaignPreview(
    { assetId, params: { ...params, film: false }, pose },
    product,
  );
  const screen = useWindowDimensions();
  const frame = fitInto(stillSizes[CAMPAIGN_RATIO], {
    width: screen.width - BESIDE_PICTURE,
    height: screen.height * SHARE_OF_SCREEN,
  });
  const drawing = !preview.isPaused && (preview.isPending || preview.isPlaceholderData);

  return (
    <View style={styles.preview}>
      <Stepper noun="pose" index={pose} count={params.poses} onChange={setWanted}>
        <View style={styles.frame}>
          <PlacementSurface
            placement={params.placement ?? untouchedPlacement}
            onChange={onPlace}
            frame={frame}
          >
            {preview.data && (
              <CachedImage
                url={preview.data.image}
                label={`Preview of pose ${pose + 1}`}
                style={frame}
              />
            )}
            <View style={styles.middle}>
              {drawing && <ActivityIndicator accessibilityLabel="Drawing the preview" />}
              {preview.isPaused && !preview.data && (
                <Text variant="small" centred>
                  The preview needs a connection.
                </Text>
              )}
            </View>
          </PlacementSurface>
        </View>
      </Stepper>
      <Text variant="caption" centred>
        Free preview · pose {pose + 1} of {params.poses}
      </Text>
      <ErrorNotice error={preview.error} action={{ label: 'Retry', onPress: preview.refetch }} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.sm },
  frame: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radii.row,
    backgroundColor: colours.card,
  },
  middle: { ...StyleSheet.absoluteFillObject, justifyContent: 'center', padding: space.lg },
});
