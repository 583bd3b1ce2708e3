import { getRandomValues } from 'expo-crypto';

/** Browsers offer `randomUUID` only over https, and the web app also runs on a plain LAN. */
export function randomHex(bytes: number): string {
  const random = getRandomValues(new Uint8Array(bytes));
  return Array.from(random, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
