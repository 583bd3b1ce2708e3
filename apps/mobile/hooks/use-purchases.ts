import { skipToken, useIsMutating, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { Refusal } from '#contract';
import { messageOf } from '@/api/errors';
import { queryClient } from '@/api/query-client';
import type { Billing } from '@/purchases/billing';
import { localBilling } from '@/purchases/local-billing';
import { redeem, redeemPending } from '@/purchases/redeem';
import { storeBilling } from '@/purchases/store-billing';
import { createStored } from '@/store/stored';
import { useSession } from '@/store/session';
import { showToast } from '@/store/toast';

import { refreshCredits } from './use-credits';
import { useServerInfo } from './use-server-info';

const buyKey = ['buy'];
const replayKey = ['purchase replay'];
const unstored = { persist: false };

/** Until the seller has looked at the packs, the store's library is not even loaded. */
const useShopping = createStored('shopping', { hasSeenPacks: false });

/** Null where nothing can be bought; undefined until the server has said what it accepts. */
export function useBilling(): Billing | null | undefined {
  const standIn = useServerInfo().data?.standIn;
  const userId = useSession((session) => session.user?.id);
  return useMemo(() => {
    if (standIn === undefined || !userId) return undefined;
    return standIn ? localBilling(userId) : storeBilling(userId);
  }, [standIn, userId]);
}

export function usePacks(billing: Billing) {
  return useQuery({
    queryKey: ['packs'],
    queryFn: () => {
      useShopping.setState({ hasSeenPacks: true });
      return billing.listPacks();
    },
    meta: unstored,
  });
}

export function useBuyPack(billing: Billing) {
  return useMutation({
    mutationKey: buyKey,
    mutationFn: async (packId: string) => {
      const outcome = await billing.buy(packId);
      if (typeof outcome === 'string') return outcome;
      await redeem(billing, outcome).catch((error: unknown) => {
        const promise = 'Your purchase is kept, and will be tried again.';
        throw new Refusal('not_verified', `${messageOf(error)} ${promise}`);
      });
      await refreshCredits();
      return 'granted';
    },
    onError: () => void queryClient.invalidateQueries({ queryKey: replayKey }),
  });
}

const RETRY_REFUSED_MS = 60_000;

/** Runs at launch, after each purchase, and whenever the app or the network comes back. */
export function usePurchaseReplay(): void {
  const billing = useBilling();
  const hasSeenPacks = useShopping((shopping) => shopping.hasSeenPacks);
  const buying = useIsMutating({ mutationKey: buyKey }) > 0;

  const replay = async (from: Billing) => {
    const { redeemed, refused } = await redeemPending(from);
    if (redeemed > 0) {
      await refreshCredits();
      showToast('Your purchased credits have arrived');
    }
    return refused;
  };
  useQuery({
    queryKey: replayKey,
    queryFn: billing ? () => replay(billing) : skipToken,
    enabled: Boolean(billing) && hasSeenPacks && !buying,
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data ? RETRY_REFUSED_MS : false),
    meta: unstored,
  });
}
