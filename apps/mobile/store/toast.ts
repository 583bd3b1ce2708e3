import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const STAY_MS = 4000;

export const useToast = create(() => ({ message: null as string | null, overlays: 0 }));

let hiding: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(hiding);
  useToast.setState({ message: null });
}

export function showToast(message: string): void {
  clearTimeout(hiding);
  useToast.setState({ message });
  AccessibilityInfo.announceForAccessibility(message);
  hiding = setTimeout(hideToast, STAY_MS);
}

/** Counts an open overlay, and returns the function that takes it back. */
export function coverToast(): () => void {
  useToast.setState(({ overlays }) => ({ overlays: overlays + 1 }));
  return () => useToast.setState(({ overlays }) => ({ overlays: overlays - 1 }));
}
