import { BuySheet } from '@/components/credits/buy-sheet';
import { useAdOutboxDelivery } from '@/hooks/use-ad-outbox';
import { usePurchaseReplay } from '@/hooks/use-purchases';

/** What carries on whichever screen the seller is on. */
export function SignedInExtras() {
  usePurchaseReplay();
  useAdOutboxDelivery();
  return <BuySheet />;
}
