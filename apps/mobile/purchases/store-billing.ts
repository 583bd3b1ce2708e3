import type * as ExpoIap from 'expo-iap';
import { Platform } from 'react-native';

import { creditPacks, Refusal } from '#contract';

import type { Billing, PurchaseOutcome, Receipt } from './billing';

type Iap = typeof ExpoIap;

async function connect(): Promise<Iap> {
  // Not a top-level import: most launches never need the store, and Expo Go lacks its native part.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const iap = require('expo-iap') as Iap;
  try {
    await iap.initConnection();
    return iap;
  } catch {
    throw new Refusal('store_unavailable', "Couldn't reach the app store. Try again in a moment.");
  }
}

/** `purchaseToken` is the signed transaction on iOS and Play's token on Android. */
function receiptOf({ purchaseState, purchaseToken }: ExpoIap.Purchase): Receipt | undefined {
  if (purchaseState !== 'purchased' || !purchaseToken) return undefined;
  return { store: Platform.OS === 'ios' ? 'appStore' : 'play', receipt: purchaseToken };
}

/** On iOS, `getAvailablePurchases` lists entitlements, which leave consumables out. */
function unfinishedPurchases(iap: Iap): Promise<ExpoIap.Purchase[]> {
  return Platform.OS === 'ios' ? iap.getPendingTransactionsIOS() : iap.getAvailablePurchases();
}

function outcomeOfError({ ErrorCode }: Iap, code: unknown): PurchaseOutcome {
  if (code === ErrorCode.UserCancelled) return 'cancelled';
  if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending) return 'awaitingPayment';
  throw new Refusal('purchase_failed', "The app store couldn't complete the purchase. Try again.");
}

/** App Store and Google Play billing. The user's id goes into the receipt, for the server to check. */
export function storeBilling(userId: string): Billing | null {
  // Finishing takes the whole purchase, and callers hold only its receipt.
  const seen = new Map<string, ExpoIap.Purchase>();

  function remember(purchase: ExpoIap.Purchase): Receipt | undefined {
    const receipt = receiptOf(purchase);
    if (receipt) seen.set(receipt.receipt, purchase);
    return receipt;
  }

  return {
    async listPacks() {
      const iap = await connect();
      const skus = creditPacks.map(({ id }) => id);
      const products = (await iap.fetchProducts({ skus, type: 'in-app' })) ?? [];
      return creditPacks.flatMap((pack) => {
        const product = products.find(({ id }) => id === pack.id);
        return product ? [{ ...pack, price: product.displayPrice }] : [];
      });
    },

    async buy(packId) {
      const iap = await connect();
      const listeners: { remove(): void }[] = [];
      try {
        // The outcome comes as an event; what `requestPurchase` resolves to is not it.
        const purchase = await new Promise<ExpoIap.Purchase>((resolve, reject) => {
          listeners.push(
            iap.purchaseUpdatedListener((update) => update.productId === packId && resolve(update)),
            iap.purchaseErrorListener(reject),
          );
          const request = {
            apple: { sku: packId, appAccountToken: userId },
            google: { skus: [packId], obfuscatedAccountId: userId },
          };
          iap.requestPurchase({ type: 'in-app', request }).catch(reject);
        });
        return remember(purchase) ?? 'awaitingPayment';
      } catch (error) {
        return outcomeOfError(iap, (error as Partial<ExpoIap.PurchaseError>).code);
      } finally {
        listeners.forEach((listener) => listener.remove());
      }
    },

    async pending() {
      const purchases = await unfinishedPurchases(await connect());
      return purchases.flatMap((purchase) => remember(purchase) ?? []);
    },

    async finish({ receipt }) {
      const purchase = seen.get(receipt);
      if (purchase) await (await connect()).finishTransaction({ purchase, isConsumable: true });
    },
  };
}
