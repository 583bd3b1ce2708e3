import { QueryClient } from '@tanstack/react-query';

import { onSignOut } from '@/store/session';

import { isUnreachable } from './errors';

const FRESH_FOR_MS = 10_000;
const RECONNECTS = 3;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: FRESH_FOR_MS,
      // What was seen once stays, to be browsed offline.
      gcTime: Infinity,
      // Such a retry waits until the server is back. Any other failure is the seller's to retry.
      retry: (failures, error) => isUnreachable(error) && failures < RECONNECTS,
    },
    // By default an offline mutation would fire, and spend credits, long after its tap.
    mutations: { networkMode: 'always' },
  },
});

onSignOut(() => queryClient.clear());

/** For previews and other heavy replies, which are neither stored nor kept for long. */
export const passing = { meta: { persist: false }, staleTime: Infinity, gcTime: 60_000 };
