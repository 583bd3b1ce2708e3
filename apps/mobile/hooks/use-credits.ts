import { useInfiniteQuery } from '@tanstack/react-query';

import { creditsPageSchema } from '#contract';
import { request } from '@/api/client';
import { queryClient } from '@/api/query-client';

import { byCursor } from './paging';

const creditsKey = ['credits'];

/** The balance, and as much of the history as has been paged in. */
export function useCredits() {
  return useInfiniteQuery({
    queryKey: creditsKey,
    queryFn: ({ pageParam: cursor }) =>
      request(creditsPageSchema, { url: '/credits', params: { cursor } }),
    ...byCursor,
    select: ({ pages }) => ({
      balance: pages[0].balance,
      transactions: pages.flatMap((page) => page.transactions),
    }),
  });
}

export function useBalance(): number | undefined {
  return useCredits().data?.balance;
}

export function refreshCredits(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: creditsKey });
}
