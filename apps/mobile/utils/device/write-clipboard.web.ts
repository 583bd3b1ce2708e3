import copy from 'copy-to-clipboard';

/**
 * Over plain http, expo-clipboard copies from a field that it focuses. An open sheet takes the
 * focus back, so nothing is copied, and it still reports success.
 */
export function writeClipboard(text: string): Promise<boolean> {
  return copy(text);
}
