import { useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProjectDetail } from '#contract';
import { OfflineSpare } from '@/components/ad/offline-spare';
import { Screen } from '@/components/layout/screen';
import { ScreenList } from '@/components/layout/screen-list';
import { IconButton } from '@/components/ui/icon-button';
import { Section } from '@/components/ui/section';
import { QueryState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useProjectAssets } from '@/hooks/use-assets';
import { useOnline } from '@/hooks/use-online';
import { refreshProject, useProject } from '@/hooks/use-projects';
import { space } from '@/theme';

import { GALLERY_COLUMNS, GalleryTile, jobsWorthATile, TILE_GAP } from './gallery-tile';
import { ProductCard } from './product-card';
import { DeleteProjectDialog, RenameDialog } from './project-dialogs';
import { ToolGrid } from './tool-grid';

const LONG_NAME = 24;

export function ProjectScreen() {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const project = useProject(projectId);
  const online = useOnline();
  const [dialog, setDialog] = useState<'rename' | 'delete'>();
  const close = () => setDialog(undefined);

  const deleteButton = project.data && (
    <IconButton
      icon={Trash}
      label="Delete project"
      disabled={!online}
      onPress={() => setDialog('delete')}
    />
  );
  return (
    <Screen title="Your" script="project" right={deleteButton} scroll={false}>
      <QueryState query={project}>
        {(detail) => (
          <>
            <Overview project={detail} onRename={() => setDialog('rename')} />
            <OfflineSpare project={detail} />
            {dialog === 'rename' && <RenameDialog project={detail} onClose={close} />}
            {dialog === 'delete' && <DeleteProjectDialog project={detail} onClose={close} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function Overview({ project, onRename }: { project: ProjectDetail; onRename: () => void }) {
  const { assets, loadOlder } = useProjectAssets(project);
  const online = useOnline();
  const tiles = [...jobsWorthATile(project.jobs), ...assets];

  const head = (
    <View style={styles.head}>
      <View style={styles.product}>
        <View style={styles.nameRow}>
          <Text
            variant={project.name.length > LONG_NAME ? 'title' : 'heading'}
            role="heading"
            style={styles.name}
          >
            {project.name}
          </Text>
          <IconButton icon={Pencil} label="Rename project" disabled={!online} onPress={onRename} />
        </View>
        <ProductCard project={project} />
      </View>
      <Section title="Create">
        <ToolGrid project={project} />
      </Section>
      <Section
        title="Gallery"
        hint={tiles.length > 1 ? undefined : 'What you make appears here. Start with Studio.'}
      />
    </View>
  );
  return (
    <ScreenList
      data={tiles}
      numColumns={GALLERY_COLUMNS}
      renderItem={({ item }) => <GalleryTile item={item} />}
      ListHeaderComponent={head}
      onEndReached={loadOlder}
      onRefresh={() => refreshProject(project.id)}
      columnWrapperStyle={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -TILE_GAP / 2 },
  head: { gap: space.section, paddingBottom: space.sm },
  product: { gap: space.md },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginRight: -space.xs },
  name: { flex: 1 },
});
