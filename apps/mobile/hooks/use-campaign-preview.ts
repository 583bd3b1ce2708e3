import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { campaignPreviewSchema, type CampaignPreviewRequest, type ReadyProduct } from '#contract';
import { request } from '@/api/client';
import { passing } from '@/api/query-client';

import { useHasRested } from './use-has-rested';

/** Long enough that dragging a slider does not ask for a picture at every step. */
const REST_MS = 200;

export function useCampaignPreview(data: CampaignPreviewRequest, product: ReadyProduct) {
  const rested = useHasRested(JSON.stringify(data.params.placement ?? null), REST_MS);
  return useQuery({
    ...passing,
    queryKey: ['campaign preview', data, product.revision, product.reading.product],
    queryFn: ({ signal }) =>
      request(campaignPreviewSchema, { method: 'POST', url: '/previews/campaign', data, signal }),
    enabled: rested,
    placeholderData: keepPreviousData,
  });
}
