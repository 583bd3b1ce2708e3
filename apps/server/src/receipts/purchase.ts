import { Refusal } from '#contract';

/** What a store vouches for. */
export interface Purchase {
  /** Unique within its store. */
  id: string;
  packId: string;
  quantity: number;
  /** The account that the app named when it started the purchase. */
  buyerId: string | undefined;
  /** Paid for with a store's test money. */
  sandbox: boolean;
  /** Tells the store that the credits were delivered. */
  settle(): Promise<void>;
}

export type ReadReceipt = (receipt: string) => Promise<Purchase>;

export function invalidReceipt(): Refusal {
  return new Refusal('invalid_receipt', "The store didn't confirm that purchase.");
}
