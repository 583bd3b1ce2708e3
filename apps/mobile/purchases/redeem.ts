import { balanceSchema } from '#contract';
import { request } from '@/api/client';

import type { Billing, Receipt } from './billing';

/** The server grants first and the store is told last, so a crash in between loses nothing. */
export async function redeem(billing: Billing, receipt: Receipt): Promise<void> {
  await request(balanceSchema, { method: 'POST', url: '/credits/verify', data: receipt });
  // The credits are granted. If the store missed this it offers the receipt again, to no effect.
  await billing.finish(receipt).catch(() => undefined);
}

/** Redeems what an earlier run left unfinished. One refused receipt does not hold up the rest. */
export async function redeemPending(billing: Billing) {
  const receipts = await billing.pending();
  const outcomes = await Promise.allSettled(receipts.map((receipt) => redeem(billing, receipt)));
  const redeemed = outcomes.filter(({ status }) => status === 'fulfilled').length;
  return { redeemed, refused: receipts.length - redeemed };
}
