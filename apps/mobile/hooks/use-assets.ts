import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import type { Asset, ProjectDetail } from '#contract';
import { deleteAsset, getAsset, getAssets } from '@/api/assets';
import { queryClient } from '@/api/query-client';
import { forgetAssetPictures } from '@/utils/asset-pictures';

import { byCursor, loadMore } from './paging';
import { refreshCredits } from './use-credits';
import { projectKey, refreshProject } from './use-projects';

const assetKey = (id: string) => ['asset', id];

/** A project's assets, newest first: those that came with it, then older pages on request. */
export function useProjectAssets(project: ProjectDetail | undefined) {
  const { id = '', assets = [], nextCursor } = project ?? {};
  const older = useInfiniteQuery({
    queryKey: [...projectKey(id), 'assets after', nextCursor],
    queryFn: ({ pageParam: cursor }) => getAssets({ projectId: id, cursor }),
    ...byCursor,
    initialPageParam: nextCursor ?? undefined,
    enabled: Boolean(nextCursor),
    select: ({ pages }) => pages.flatMap((page) => page.assets),
    meta: { persist: false },
  });
  return { assets: [...assets, ...(older.data ?? [])], older, loadOlder: () => loadMore(older) };
}

export function useAsset(id: string, { enabled = true } = {}) {
  const meta = { persist: false };
  return useQuery({ queryKey: assetKey(id), queryFn: () => getAsset(id), enabled, meta });
}

/** Lets the viewer open a new asset without asking for it again. */
export function rememberAsset(asset: Asset): void {
  queryClient.setQueryData(assetKey(asset.id), asset);
}

export function useDeleteAsset(asset: Asset, onDeleted: () => void) {
  return useMutation({
    mutationFn: () => deleteAsset(asset.id),
    onSuccess: () => {
      onDeleted();
      queryClient.removeQueries({ queryKey: assetKey(asset.id) });
      queryClient.setQueryData<ProjectDetail>(
        projectKey(asset.projectId),
        (old) => old && { ...old, assets: old.assets.filter(({ id }) => id !== asset.id) },
      );
      void forgetAssetPictures([asset]);
      void refreshProject(asset.projectId);
      // Jobs that were waiting for it are refunded.
      void refreshCredits();
    },
  });
}
