import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import type { Project } from '#contract';
import { CachedImage } from '@/components/assets/cached-image';
import { Footer } from '@/components/layout/footer';
import { Screen } from '@/components/layout/screen';
import { ScreenList } from '@/components/layout/screen-list';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { PageTitle } from '@/components/ui/page-title';
import { EmptyState, QueryState } from '@/components/ui/states';
import { loadMore } from '@/hooks/paging';
import { refreshCredits } from '@/hooks/use-credits';
import { useProjectList } from '@/hooks/use-projects';
import { colours, radii } from '@/theme';
import { pictureKey } from '@/utils/assets';
import { relativeDate } from '@/utils/format';
import { projectPath } from '@/utils/navigation';

import { BalanceChip } from './balance-chip';

export function HomeScreen() {
  const projects = useProjectList();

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
      <ScreenList
        data={projects.data}
        renderItem={({ item }) => <ProjectRow project={item} />}
        ListHeaderComponent={<PageTitle capitals="Your" script="products" />}
        ListEmptyComponent={empty}
        onEndReached={() => loadMore(projects)}
        onRefresh={() => Promise.all([projects.refetch(), refreshCredits()])}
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
  list: { gap: 10 },
  cover: { width: 76, height: 76, borderRadius: radii.control, backgroundColor: colours.raised },
});
