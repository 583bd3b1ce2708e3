import { StyleSheet } from 'react-native';

import type { ProjectDetail } from '#contract';
import { AssetImage } from '@/components/assets/asset-image';
import { likeliestPicture } from '@/components/assets/project-pictures';
import { useBrand } from '@/hooks/use-brand';

/** Draws nothing to see. It brings to the device what Ad creative opens with, in case the network goes. */
export function OfflineSpare({ project }: { project: ProjectDetail }) {
  useBrand();
  return <AssetImage asset={likeliestPicture(project)} size="full" style={styles.unseen} />;
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
