import { creditPacks, Refusal } from '#contract';

import { appStoreReader } from './app-store';
import { playReader } from './play';
import { invalidReceipt, type Purchase } from './purchase';
import type { ReceiptSettings } from './settings';

export { type ReceiptSettings, receiptSettingsSchema } from './settings';

type Store = 'appStore' | 'play' | 'local';
type Reader = (receipt: string, userId: string) => Promise<Purchase>;

export interface CheckedReceipt {
  /** Unique across stores. */
  transactionId: string;
  credits: number;
  sandbox: boolean;
  /** Call once the grant is committed. */
  settle(): Promise<void>;
}

export type ReceiptChecker = (
  request: { store: Store; receipt: string },
  userId: string,
) => Promise<CheckedReceipt>;

/** The stand-in's receipts read `<packId>:<anything unique>`. */
const readFakeReceipt: Reader = async (receipt, userId) => ({
  id: receipt,
  packId: receipt.split(':')[0],
  quantity: 1,
  buyerId: userId,
  sandbox: false,
  settle: async () => {},
});

function storeReaders(settings: ReceiptSettings): Partial<Record<Store, Reader>> {
  const { APP_STORE_BUNDLE_ID: bundleId, APP_STORE_APP_ID: appId } = settings;
  const { APP_STORE_ROOT_CERTIFICATE: root, PLAY_API_URL: playUrl } = settings;
  const { PLAY_PACKAGE_NAME: packageName, PLAY_SERVICE_ACCOUNT: account } = settings;
  return {
    ...(bundleId && appId && root ? { appStore: appStoreReader(bundleId, appId, root) } : {}),
    ...(packageName && account ? { play: playReader(playUrl, packageName, account) } : {}),
  };
}

export function createReceiptChecker(
  settings: ReceiptSettings,
  { standIn }: { standIn: boolean },
): ReceiptChecker {
  const readers = { ...storeReaders(settings), local: standIn ? readFakeReceipt : undefined };

  return async ({ store, receipt }, userId) => {
    const read = readers[store];
    if (!read) throw new Refusal('store_unavailable', "This server doesn't take that receipt.");
    const { id, packId, quantity, buyerId, sandbox, settle } = await read(receipt, userId);
    const pack = creditPacks.find((candidate) => candidate.id === packId);
    if (!pack) throw invalidReceipt();
    // A pack redeemed in the store itself, by promo code, names no account.
    if (buyerId && buyerId.toLowerCase() !== userId.toLowerCase()) {
      throw new Refusal('other_account', 'That purchase belongs to another account.');
    }
    if (sandbox && !settings.ACCEPT_SANDBOX_PURCHASES) {
      throw new Refusal('sandbox_purchase', "This server doesn't take test purchases.");
    }
    return { transactionId: `${store}:${id}`, credits: pack.credits * quantity, sandbox, settle };
  };
}
