import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import { cataloguePageSchema, catalogueSchema, type CatalogueRequest } from '#contract';
import { getAssets } from '@/api/assets';
import { http, request } from '@/api/client';
import { queryClient } from '@/api/query-client';

import { byCursor } from './paging';

/** Under `assets`, to be refreshed with them: deleting a picture deletes the catalogues it is in. */
const cataloguesKey = ['assets', 'catalogues'];

/** A large catalogue on a busy server outlasts the usual 15 s. */
const CREATE_TIMEOUT_MS = 120_000;

const refreshCatalogues = () => queryClient.invalidateQueries({ queryKey: cataloguesKey });

/** The pictures of every project, newest first. */
export function useAllStills() {
  return useInfiniteQuery({
    queryKey: ['assets', 'stills'],
    queryFn: ({ pageParam: cursor }) => getAssets({ only: 'stills', cursor }),
    ...byCursor,
    select: ({ pages }) => pages.flatMap((page) => page.assets),
  });
}

export function useCatalogues() {
  return useInfiniteQuery({
    queryKey: cataloguesKey,
    queryFn: ({ pageParam: cursor }) =>
      request(cataloguePageSchema, { url: '/catalogues', params: { cursor } }),
    ...byCursor,
    select: ({ pages }) => pages.flatMap((page) => page.catalogues),
  });
}

export function useCreateCatalogue() {
  return useMutation({
    mutationFn: (data: CatalogueRequest) =>
      request(catalogueSchema, {
        method: 'POST',
        url: '/catalogues',
        data,
        timeout: CREATE_TIMEOUT_MS,
      }),
    onSuccess: () => void refreshCatalogues(),
  });
}

export function useDeleteCatalogue(id: string) {
  return useMutation({
    mutationFn: () => http.delete(`/catalogues/${id}`),
    onSuccess: refreshCatalogues,
  });
}
