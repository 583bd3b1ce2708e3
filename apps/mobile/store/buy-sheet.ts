import { create } from 'zustand';

export const useBuySheet = create(() => ({ open: false, needed: null as number | null }));

/** `needed` is the cost of the job that the balance could not pay for. */
export function openBuySheet(needed?: number): void {
  useBuySheet.setState({ open: true, needed: needed ?? null });
}

export function closeBuySheet(): void {
  useBuySheet.setState({ open: false });
}
