import type { ReceiptRequest } from '#contract';

export interface Pack {
  id: string;
  credits: number;
  /** As the store words it, in the seller's currency. */
  price: string;
}

export type Receipt = ReceiptRequest;

/** `awaitingPayment`: a parent must approve it, or it is paid in cash. It arrives by `pending()`. */
export type PurchaseOutcome = Receipt | 'cancelled' | 'awaitingPayment';

export interface Billing {
  listPacks(): Promise<Pack[]>;
  buy(packId: string): Promise<PurchaseOutcome>;
  /** Purchases that are paid for and not yet finished. */
  pending(): Promise<Receipt[]>;
  /** Call it only once the server has granted the credits. */
  finish(receipt: Receipt): Promise<void>;
}
