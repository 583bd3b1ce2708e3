import { router } from 'expo-router';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactNode } from 'react';

import type { ProjectDetail, ReadyProduct } from '#contract';
import { ProductInTheWorks } from '@/components/jobs/product-in-the-works';
import type { HeaderProps } from '@/components/layout/header';
import { ProjectGate, type ToolProps } from '@/components/layout/project-gate';
import { Screen } from '@/components/layout/screen';
import { EmptyState, QueryState } from '@/components/ui/states';
import { useProduct } from '@/hooks/use-product';
import { colours } from '@/theme';

interface WithCutoutProps extends Pick<HeaderProps, 'title' | 'script'> {
  children: (project: ProjectDetail, product: ReadyProduct) => ReactNode;
}

/** Stands in for a screen until the route's project has its cut-out, or says why it has none. */
export function WithCutout({ children, ...header }: WithCutoutProps) {
  return (
    <ProjectGate {...header}>
      {(tool) => (
        <CutoutGate {...header} {...tool}>
          {children}
        </CutoutGate>
      )}
    </ProjectGate>
  );
}

function CutoutGate({ project, assetId, children, ...header }: WithCutoutProps & ToolProps) {
  const product = useProduct(assetId ?? project.sourceAssetId);
  if (product.data?.state === 'ready') return children(project, product.data);

  return (
    <Screen {...header}>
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
            <ProductInTheWorks
              projectId={project.id}
              working
              title="Cutting out your product…"
              message="This is free, and happens once."
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
