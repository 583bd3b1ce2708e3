import { StyleSheet, useWindowDimensions } from 'react-native';

import { AssetImage } from '@/components/assets/asset-image';
import { CutoutImage } from '@/components/assets/cutout-image';
import { TravellingBorder } from '@/components/ui/travelling-border';
import { useProduct } from '@/hooks/use-product';
import { useProject } from '@/hooks/use-projects';
import { colours, radii, space, tint } from '@/theme';

const SHARE_OF_SCREEN = 0.34;

export function ProductInTheWorks({ projectId, working }: { projectId: string; working: boolean }) {
  const photo = useProject(projectId).data?.sourceAsset;
  const product = useProduct(photo?.id).data;
  const height = useWindowDimensions().height * SHARE_OF_SCREEN;

  return (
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
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center' },
  lit: { boxShadow: `0 0 56px ${tint(colours.selection, 0.3)}` },
  cutout: { flex: 1, margin: space.section },
});
