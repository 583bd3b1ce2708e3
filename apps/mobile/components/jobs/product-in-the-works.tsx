import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AssetImage } from '@/components/assets/asset-image';
import { CutoutImage } from '@/components/assets/cutout-image';
import { SpokenText, Text } from '@/components/ui/text';
import { TravellingBorder } from '@/components/ui/travelling-border';
import { useProduct } from '@/hooks/use-product';
import { useProject } from '@/hooks/use-projects';
import { colours, radii, space, tint } from '@/theme';

const SHARE_OF_SCREEN = 0.34;

interface ProductInTheWorksProps {
  projectId: string;
  working: boolean;
  badge?: ReactNode;
  title: string;
  message: string | null;
}

/** Fills a screen while the seller waits: the product in the travelling border, and what is going on. */
export function ProductInTheWorks({
  projectId,
  working,
  badge,
  title,
  message,
}: ProductInTheWorksProps) {
  const photo = useProject(projectId).data?.sourceAsset;
  const product = useProduct(photo?.id).data;
  const height = useWindowDimensions().height * SHARE_OF_SCREEN;

  return (
    <View style={styles.page}>
      <TravellingBorder
        active={working}
        radius={radii.dialog}
        fill={colours.raised}
        style={[styles.frame, working && styles.lit, { height, width: height * 0.85 }]}
      >
        {product?.state === 'ready' ? (
          <CutoutImage product={product} style={styles.cutout} />
        ) : (
          photo && <AssetImage asset={photo} style={StyleSheet.absoluteFill} />
        )}
      </TravellingBorder>
      <View style={styles.words}>
        <View>{badge}</View>
        <SpokenText variant="heading" centred>
          {title}
        </SpokenText>
        <Text colour="label" centred>
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', gap: space.section },
  words: { alignItems: 'center', gap: space.md },
  frame: { alignSelf: 'center' },
  lit: { boxShadow: `0 0 56px ${tint(colours.selection, 0.3)}` },
  cutout: { flex: 1, margin: space.section },
});
