import type { Billing } from './billing';

/** A browser has no app store. */
export function storeBilling(_userId: string): Billing | null {
  return null;
}
