import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import type { CutoutEdit } from '#contract';
import { getCutoutEdits, previewCutoutEdits, saveCutoutEdits } from '@/api/cutouts';
import { passing } from '@/api/query-client';

import { rememberProduct } from './use-product';

export function useSavedEdits(assetId: string) {
  return useQuery({
    ...passing,
    queryKey: ['cut-out edits', assetId],
    queryFn: () => getCutoutEdits(assetId),
    gcTime: 0,
  });
}

/** Each list's preview is kept, so undo is instant; the last one stays until the next arrives. */
export function useEditsPreview(assetId: string, edits: CutoutEdit[]) {
  return useQuery({
    ...passing,
    queryKey: ['cut-out preview', assetId, edits],
    queryFn: async ({ signal }) => ({
      ...(await previewCutoutEdits(assetId, edits, signal)),
      editsShown: edits.length,
    }),
    placeholderData: keepPreviousData,
  });
}

export function useSaveEdits(assetId: string) {
  return useMutation({
    mutationFn: (edits: CutoutEdit[]) => saveCutoutEdits(assetId, edits),
    onSuccess: (product) => rememberProduct(assetId, product),
  });
}
