import { useQuery } from '@tanstack/react-query';

import type { Mood, ReadyProduct, StudioParams } from '#contract';
import { passing } from '@/api/query-client';
import { previewStudio } from '@/api/studio';

import { useHasRested } from './use-has-rested';

const PAUSE_MS = 200;

/** The free small render of exactly these choices, asked for once the seller stops changing them. */
export function useRenderedPreview(product: ReadyProduct, params: StudioParams, mood: Mood) {
  const { photoAssetId: assetId, revision } = product;
  const queryKey = ['studio preview', assetId, revision, params, mood];
  return useQuery({
    ...passing,
    queryKey,
    queryFn: ({ signal }) => previewStudio({ assetId, params }, signal),
    enabled: useHasRested(JSON.stringify(queryKey), PAUSE_MS),
  }).data;
}
