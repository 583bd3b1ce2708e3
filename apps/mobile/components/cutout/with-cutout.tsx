import { router, useLocalSearchParams } from 'expo-router';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactNode } from 'react';

import type { ProjectDetail, ReadyProduct } from '#contract';

import type { HeaderProps } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { EmptyState, LoadingState, QueryState } from '@/components/ui/states';
import { useProduct } from '@/hooks/use-product';
import { useProject } from '@/hooks/use-projects';
import { colours } from '@/theme';

interface WithCutoutProps extends Pick<HeaderProps, 'title' | 'script'> {
  children: (project: ProjectDetail, product: ReadyProduct) => ReactNode;
}

/** Stands in for a screen until the route's project has its cut-out, or says why it has none. */
export function WithCutout({ children, ...header }: WithCutoutProps) {
  const { projectId, assetId } = useLocalSearchParams<{ projectId: string; assetId?: string }>();
  const project = useProject(projectId);
  const product = useProduct(assetId ?? project.data?.sourceAssetId);
  if (project.data && product.data?.state === 'ready') return children(project.data, product.data);

  return (
    <Screen {...header}>
      <QueryState query={project}>
        {() => (
          <QueryState query={product}>
            {(found) =>
              found.state === 'noProduct' ? (
                <EmptyState
                  icon={ScanSearch}
                  colour={colours.warning}
                  title={found.message}
                  message="Nothing was charged. Try a photo where the product stands clear of its background."
                  action={{ label: 'New photo', onPress: () => router.replace('/capture') }}
                />
              ) : (
                <LoadingState label="Cutting out your product…" />
              )
            }
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}
