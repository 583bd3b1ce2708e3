import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import { FlatList, StyleSheet } from 'react-native';

import type { Project } from '#contract';

import { CachedImage } from '@/components/assets/cached-image';
import { Footer } from '@/components/layout/footer';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { PageTitle } from '@/components/ui/page-title';
import { EmptyState, QueryState } from '@/components/ui/states';
import { loadMore } from '@/hooks/paging';
import { refreshCredits } from '@/hooks/use-credits';
import { useProjectList } from '@/hooks/use-projects';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { colours, radii, space } from '@/theme';
import { pictureKey } from '@/utils/assets';
import { relativeDate } from '@/utils/format';
import { projectPath } from '@/utils/navigation';

import { BalanceChip } from './balance-chip';

export function HomeScreen() {
  const projects = useProjectList();
  const refreshControl = usePullToRefresh(() =>
    Promise.all([projects.refetch(), refreshCredits()]),
  );
  const footer = (
    <Footer>
      <Button label="New product" icon={Plus} onPress={() => router.push('/capture')} />
    </Footer>
  );
  const empty = (
    <QueryState query={projects}>
      {() => (
        <EmptyState
          icon={Camera}
          title="Photograph your first product"
          message="Any table and any phone will do. We cut it out and set it in a studio."
        />
      )}
    </QueryState>
  );

  return (
    <Screen leading="menu" right={<BalanceChip />} footer={footer} scroll={false}>
      <FlatList
        data={projects.data}
        renderItem={({ item }) => <ProjectRow project={item} />}
        ListHeaderComponent={<PageTitle capitals="Your" script="products" />}
        ListEmptyComponent={empty}
        onEndReached={() => loadMore(projects)}
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

function ProjectRow({ project }: { project: Project }) {
  const cover = (
    <CachedImage
      url={project.coverUrl}
      cacheKey={pictureKey(project.coverAssetId, 'thumbnail')}
      style={styles.cover}
    />
  );
  return (
    <ListRow
      title={project.name}
      subtitle={`Updated ${relativeDate(project.updatedAt)}`}
      leading={cover}
      onPress={() => router.push(projectPath(project.id))}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: 10, padding: space.gutter, paddingTop: space.md },
  cover: { width: 76, height: 76, borderRadius: radii.control, backgroundColor: colours.raised },
});
