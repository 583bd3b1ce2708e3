import { focusManager, onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import { serverUrl } from './server-address';

const PROBE_EVERY_MS = 3000;

let nextProbe: ReturnType<typeof setTimeout> | undefined;

/**
 * "Online" means that our server answers. A phone can have a signal and no route to it, and a
 * network with no internet can hold it, so the system's word is only a reason to look.
 */
export async function probeServer(): Promise<void> {
  clearTimeout(nextProbe);
  try {
    await axios.get(serverUrl('/health'), { timeout: PROBE_EVERY_MS, validateStatus: null });
    onlineManager.setOnline(true);
  } catch {
    reportUnreachable();
  }
}

export function reportUnreachable(): void {
  onlineManager.setOnline(false);
  clearTimeout(nextProbe);
  nextProbe = setTimeout(probeServer, PROBE_EVERY_MS);
}

/** Tells React Query when the network or the app comes and goes. Returns how to stop. */
export function watchConnection(): () => void {
  onlineManager.setEventListener(() => undefined);
  const network = addNetworkStateListener(probeServer);
  const app = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    clearTimeout(nextProbe);
    network.remove();
    app.remove();
  };
}
