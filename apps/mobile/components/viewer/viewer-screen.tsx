import { router, useLocalSearchParams } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { StyleSheet, View } from 'react-native';

import { isSettled, type Asset } from '#contract';
import { Screen } from '@/components/layout/screen';
import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/icon-button';
import { QueryState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { jobStateBadges } from '@/constants/jobs';
import { useAsset, useProjectAssets } from '@/hooks/use-assets';
import { useProject } from '@/hooks/use-projects';
import { space } from '@/theme';
import { assetKindNames } from '@/utils/assets';
import { projectPath } from '@/utils/navigation';

import { FilmPlayer } from './film-player';
import { Filmstrip } from './filmstrip';
import { NextSteps } from './next-steps';
import { ViewerFooter } from './viewer-footer';
import { ZoomablePicture } from './zoomable-picture';

export function ViewerScreen() {
  const { assetId, projectId } = useLocalSearchParams<{ assetId: string; projectId: string }>();
  const project = useProject(projectId).data;
  const { assets, loadOlder } = useProjectAssets(project);
  const index = assets.findIndex(({ id }) => id === assetId);
  const alone = useAsset(assetId, { enabled: index < 0 });
  const asset = index < 0 ? alone.data : assets[index];

  const show = (other: Asset | undefined) => other && router.setParams({ assetId: other.id });
  const filming = project?.jobs.some((job) => job.tool === 'campaignFilm' && !isSettled(job.state));
  const noun = asset?.kind === 'source' ? 'photo' : assetKindNames[asset?.kind ?? 'image'];

  return (
    <Screen
      title="Your"
      script={noun.toLowerCase()}
      right={
        <IconButton
          icon={LayoutGrid}
          label="Open project"
          onPress={() => router.dismissTo(projectPath(projectId))}
        />
      }
      footer={asset && <ViewerFooter key={asset.id} asset={asset} />}
      scroll={false}
    >
      <QueryState query={index < 0 ? alone : { ...alone, data: asset, error: null }}>
        {(shown) => (
          <View style={styles.body}>
            <View key={shown.id} style={styles.stage}>
              {shown.kind === 'video' ? (
                <FilmPlayer film={shown} />
              ) : (
                <ZoomablePicture asset={shown} onSwipe={(step) => show(assets[index + step])} />
              )}
            </View>
            <View style={styles.facts}>
              {shown.jobId !== null && <Badge {...jobStateBadges.succeeded} />}
              {filming && <Badge label="Film on its way" />}
              <Text variant="small">
                {shown.width} × {shown.height} px
                {shown.durationSec !== null && `, ${shown.durationSec} s`}
              </Text>
            </View>
            <Filmstrip assets={assets} index={index} onChoose={show} onEndReached={loadOlder} />
            <NextSteps asset={shown} />
          </View>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: space.md, paddingBottom: space.md },
  stage: { flex: 1 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
});
