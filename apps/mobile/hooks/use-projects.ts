import { useInfiniteQuery, useMutation, useQuery, type InfiniteData } from '@tanstack/react-query';

import {
  HOLD_SECONDS,
  isSettled,
  type Asset,
  type ProjectDetail,
  type ProjectPage,
} from '#contract';
import { deleteProject, getProject, getProjects, renameProject } from '@/api/projects';
import { queryClient } from '@/api/query-client';
import { forgetAssetPictures } from '@/utils/asset-pictures';

import { byCursor } from './paging';
import { refreshCredits } from './use-credits';
import { forgetProduct } from './use-product';

const listKey = ['projects'];
export const projectKey = (id: string) => ['project', id];

export function useProjectList() {
  return useInfiniteQuery({
    queryKey: listKey,
    queryFn: ({ pageParam }) => getProjects(pageParam),
    ...byCursor,
    select: ({ pages }) => pages.flatMap((page) => page.projects),
  });
}

/** Names the product in a picture, if Home has listed its project. */
export function useProductNames() {
  const projects = useProjectList().data;
  return ({ projectId }: Asset) => projects?.find(({ id }) => id === projectId)?.name;
}

export function useProject(id: string) {
  return useQuery({
    queryKey: projectKey(id),
    queryFn: () => getProject(id),
    // Jobs started on another device are followed by nothing else.
    refetchInterval: ({ state }) =>
      !state.error && state.data?.jobs.some((job) => !isSettled(job.state))
        ? HOLD_SECONDS * 1000
        : false,
  });
}

/** Everything that shows the project: itself, Home, and lists of assets. */
export async function refreshProject(id: string): Promise<void> {
  const keys = [projectKey(id), listKey, ['assets']];
  await Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

export function useRenameProject(id: string) {
  return useMutation({
    mutationFn: (name: string) => renameProject(id, name),
    onSuccess: ({ name }) => {
      queryClient.setQueryData<ProjectDetail>(projectKey(id), (old) => old && { ...old, name });
      void refreshProject(id);
    },
  });
}

function dropFromList(id: string): void {
  queryClient.setQueryData<InfiniteData<ProjectPage>>(
    listKey,
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({
          ...page,
          projects: page.projects.filter((project) => project.id !== id),
        })),
      },
  );
}

export function useDeleteProject(
  { id, assets, sourceAsset }: ProjectDetail,
  onDeleted: () => void,
) {
  return useMutation({
    mutationFn: () => deleteProject(id),
    onSuccess: () => {
      onDeleted();
      dropFromList(id);
      queryClient.removeQueries({ queryKey: projectKey(id) });
      forgetProduct(sourceAsset.id);
      void forgetAssetPictures([sourceAsset, ...assets]);
      void refreshProject(id);
      // Its unfinished jobs are refunded.
      void refreshCredits();
    },
  });
}
