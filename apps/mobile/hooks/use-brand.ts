import { useMutation, useQuery } from '@tanstack/react-query';

import { brandSchema, type Brand } from '#contract';
import { request } from '@/api/client';
import { queryClient } from '@/api/query-client';

const brandKey = ['brand'];

export function useBrand() {
  return useQuery({ queryKey: brandKey, queryFn: () => request(brandSchema, { url: '/brand' }) });
}

export function useSaveBrand() {
  return useMutation({
    mutationFn: (data: Brand) => request(brandSchema, { method: 'PUT', url: '/brand', data }),
    onSuccess: (brand) => queryClient.setQueryData(brandKey, brand),
  });
}
