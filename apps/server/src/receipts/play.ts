import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';

import { Refusal } from '#contract';

import { invalidReceipt, type ReadReceipt } from './purchase';
import type { ServiceAccount } from './settings';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
/** Two calls in a row must still fit in the 15 s that the app waits. */
const TIMEOUT_MS = 6000;
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

const purchaseSchema = z.object({
  purchaseStateContext: z.object({ purchaseState: z.string() }),
  productLineItem: z.array(
    z.object({
      productId: z.string(),
      productOfferDetails: z
        .object({ quantity: z.number().optional(), consumptionState: z.string().optional() })
        .default({}),
    }),
  ),
  obfuscatedExternalAccountId: z.string().optional(),
  testPurchaseContext: z.unknown().optional(),
});

async function callGoogle(url: string, request: RequestInit, allowed: number[] = []) {
  const reply = await fetch(url, { ...request, signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (!reply.ok && !allowed.includes(reply.status)) {
    throw new Error(`Google Play answered ${reply.status}`);
  }
  return reply;
}

async function signIn(account: ServiceAccount): Promise<Record<string, string>> {
  const assertion = await new SignJWT({ scope: SCOPE })
    .setProtectedHeader({ alg: 'RS256' })
    .setIssuer(account.client_email)
    .setAudience(account.token_uri)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(account.private_key, 'RS256'));
  const grant_type = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
  const body = new URLSearchParams({ grant_type, assertion });
  const reply = await callGoogle(account.token_uri, { method: 'POST', body });
  const { access_token } = z.object({ access_token: z.string() }).parse(await reply.json());
  return { authorization: `Bearer ${access_token}` };
}

export function playReader(apiUrl: string, app: string, account: ServiceAccount): ReadReceipt {
  const purchases = `${apiUrl}/androidpublisher/v3/applications/${app}/purchases`;

  return async (token) => {
    // One spelling a token, or the same purchase could be granted under several.
    if (!/^\w[\w.-]*$/.test(token)) throw invalidReceipt();
    const headers = await signIn(account);
    const lookUp = `${purchases}/productsv2/tokens/${token}`;
    const reply = await callGoogle(lookUp, { headers }, UNKNOWN_TOKEN_STATUSES);
    if (!reply.ok) throw invalidReceipt();

    const purchase = purchaseSchema.parse(await reply.json());
    const { purchaseState } = purchase.purchaseStateContext;
    if (purchaseState === 'PENDING') {
      throw new Refusal('purchase_pending', 'Your credits will arrive when the payment clears.');
    }
    if (purchaseState !== 'PURCHASED' || purchase.productLineItem.length !== 1) {
      throw invalidReceipt();
    }
    const [{ productId, productOfferDetails }] = purchase.productLineItem;
    return {
      // Purchases made with a promo code have no order id.
      id: token,
      packId: productId,
      quantity: productOfferDetails.quantity ?? 1,
      buyerId: purchase.obfuscatedExternalAccountId,
      sandbox: purchase.testPurchaseContext !== undefined,
      async settle() {
        if (productOfferDetails.consumptionState === 'CONSUMPTION_STATE_CONSUMED') return;
        const consume = `${purchases}/products/${productId}/tokens/${token}:consume`;
        await callGoogle(consume, { method: 'POST', headers });
      },
    };
  };
}
