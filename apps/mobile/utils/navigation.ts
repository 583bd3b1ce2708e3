import { router } from 'expo-router';

import type { Asset } from '#contract';

/** A reloaded page or an opened notification has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export type ProjectPage = 'studio' | 'fix' | 'campaign' | 'grid' | 'pro-video' | 'copy' | 'ad';

export function projectPath(projectId: string, page?: ProjectPage, assetId?: string): string {
  const path = page ? `/product/${projectId}/${page}` : `/product/${projectId}`;
  return assetId ? `${path}?assetId=${assetId}` : path;
}

export function jobPath(jobId: string): string {
  return `/progress/${jobId}`;
}

export function assetPath({ id, projectId }: Pick<Asset, 'id' | 'projectId'>): string {
  return `/view/${id}?projectId=${projectId}`;
}
