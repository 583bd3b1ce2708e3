import { skipToken, useQuery } from '@tanstack/react-query';

import type { ProductState, ReadyProduct } from '#contract';
import { getProduct } from '@/api/cutouts';
import { queryClient } from '@/api/query-client';
import { cutoutKey } from '@/utils/assets';
import { forgetPictures } from '@/utils/device/picture-cache';

import { pollAgain } from './polling';

const productKey = (assetId: string | undefined) => ['product', assetId];

/** The cut-out and reading of a photo, followed until they are made. */
export function useProduct(assetId: string | undefined) {
  const queryKey = productKey(assetId);
  const isPending = () => queryClient.getQueryData<ProductState>(queryKey)?.state === 'pending';
  return useQuery({
    queryKey,
    queryFn: assetId ? () => getProduct(assetId, isPending() ? 'pending' : undefined) : skipToken,
    refetchInterval: ({ state }) => state.data?.state === 'pending' && pollAgain(state.error),
  });
}

export function rememberProduct(assetId: string, product: ReadyProduct): void {
  queryClient.setQueryData(productKey(assetId), product);
}

export function forgetProduct(assetId: string): void {
  const queryKey = productKey(assetId);
  const product = queryClient.getQueryData<ProductState>(queryKey);
  if (product?.state === 'ready') void forgetPictures([cutoutKey(product)]);
  queryClient.removeQueries({ queryKey });
}
