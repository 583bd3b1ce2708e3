import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Scissors from 'lucide-react-native/icons/scissors';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { ProductState, ProjectDetail, ReadyProduct } from '#contract';
import { AssetImage } from '@/components/assets/asset-image';
import { CutoutImage } from '@/components/assets/cutout-image';
import { DoubtNotice } from '@/components/cutout/doubt-notice';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Chequer } from '@/components/ui/chequer';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { TravellingBorder } from '@/components/ui/travelling-border';
import { useFileExport } from '@/hooks/use-file-export';
import { useProduct } from '@/hooks/use-product';
import { colours, radii, space } from '@/theme';
import { assetPath, projectPath } from '@/utils/navigation';

/** The source photo beside its cut-out, and what can be done about the cut-out. */
export function ProductCard({ project }: { project: ProjectDetail }) {
  const { data: product, error, refetch } = useProduct(project.sourceAssetId);
  const working = !error && (product === undefined || product.state === 'pending');

  return (
    <View style={styles.card}>
      <TravellingBorder active={working} radius={radii.card}>
        <View style={styles.pair}>
          <Touchable
            label="Source photo"
            onPress={() => router.push(assetPath(project.sourceAsset))}
            style={styles.half}
          >
            <AssetImage asset={project.sourceAsset} style={StyleSheet.absoluteFill} />
          </Touchable>
          <View style={styles.half}>{(product || working) && <Cutout product={product} />}</View>
        </View>
      </TravellingBorder>
      {!product && <ErrorNotice error={error} action={{ label: 'Retry', onPress: refetch }} />}
      {product?.state === 'noProduct' && (
        <Notice
          tone="warning"
          message={`${product.message} Nothing was charged.`}
          action={{ label: 'New photo', onPress: () => router.push('/capture') }}
        />
      )}
      {product?.state === 'ready' && <DoubtNotice projectId={project.id} product={product} />}
      {product?.state !== 'noProduct' && (
        <CutoutActions
          projectId={project.id}
          product={product?.state === 'ready' ? product : undefined}
        />
      )}
    </View>
  );
}

function Cutout({ product }: { product: ProductState | undefined }) {
  if (product?.state === 'ready') {
    return (
      <>
        <Chequer />
        <CutoutImage product={product} label="The cut-out" style={styles.cutout} />
      </>
    );
  }
  const missing = product?.state === 'noProduct';
  return (
    <View style={styles.waiting}>
      {missing ? (
        <ScanSearch size={28} color={colours.warning} />
      ) : (
        <ActivityIndicator aria-hidden />
      )}
      <Text variant="small" centred>
        {missing ? 'Nothing to cut out' : 'Cutting out…'}
      </Text>
    </View>
  );
}

function CutoutActions({ projectId, product }: { projectId: string; product?: ReadyProduct }) {
  const file = useFileExport(product && { url: product.cutoutUrl, name: product.cutoutFileName });
  return (
    <>
      <ButtonRow>
        <Button
          kind="secondary"
          icon={Scissors}
          label="Fix cut-out"
          disabled={!product}
          onPress={() => router.push(projectPath(projectId, 'fix'))}
        />
        <Button
          kind="secondary"
          icon={Download}
          label="Save PNG"
          disabled={!product}
          {...file.save}
        />
      </ButtonRow>
      {file.notice}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  pair: { flexDirection: 'row' },
  half: { flex: 1, aspectRatio: 1 },
  cutout: { flex: 1, margin: space.md },
  waiting: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.md },
});
