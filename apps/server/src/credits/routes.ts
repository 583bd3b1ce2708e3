import { balanceSchema, creditsPageSchema, pageQuerySchema, receiptRequestSchema } from '#contract';

import type { Api } from '../http/api';
import { perSeller } from '../http/limits';
import { createReceiptChecker } from '../receipts';
import type { Services } from '../services';
import { creditHistory, redeemPurchase } from './ledger';

export function creditRoutes(api: Api, services: Services): void {
  const checkReceipt = createReceiptChecker(services.settings.receipts, services.settings);

  api.get(
    '/credits',
    {
      schema: {
        summary: 'The balance and its history',
        querystring: pageQuerySchema,
        response: { 200: creditsPageSchema },
      },
    },
    ({ userId, query }) => creditHistory(services, userId, query),
  );

  api.post(
    '/credits/verify',
    {
      config: perSeller(60),
      schema: {
        summary: "Check a store's receipt and grant its credits, once",
        body: receiptRequestSchema,
        response: { 200: balanceSchema },
      },
    },
    async ({ userId, body }) => {
      const purchase = await checkReceipt(body, userId);
      const balance = await redeemPurchase(services, userId, purchase);
      // If this fails, the app keeps the purchase and sends it again, which only settles it.
      await purchase.settle();
      return { balance };
    },
  );
}
