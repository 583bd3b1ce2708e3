import { Environment, SignedDataVerifier, Type } from '@apple/app-store-server-library';

import { invalidReceipt, type ReadReceipt } from './purchase';

export function appStoreReader(bundleId: string, appId: number, root: Buffer): ReadReceipt {
  // The environment never comes from the receipt: for Xcode's, the library skips the signature.
  const verifiers = [Environment.PRODUCTION, Environment.SANDBOX].map(
    (environment) => new SignedDataVerifier([root], false, environment, bundleId, appId),
  );

  return async (receipt) => {
    const transaction = await Promise.any(
      verifiers.map((verifier) => verifier.verifyAndDecodeTransaction(receipt)),
    ).catch(() => undefined);
    if (!transaction?.transactionId || !transaction.productId) throw invalidReceipt();
    if (transaction.type !== Type.CONSUMABLE || transaction.revocationDate) throw invalidReceipt();
    return {
      id: transaction.transactionId,
      packId: transaction.productId,
      quantity: transaction.quantity ?? 1,
      buyerId: transaction.appAccountToken,
      sandbox: transaction.environment !== Environment.PRODUCTION,
      // On iOS only the phone can finish a transaction.
      settle: async () => {},
    };
  };
}
