import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Session, User } from '#contract';
import { secrets } from '@/utils/device/secrets';
import { randomHex } from '@/utils/random';

interface SessionState {
  token: string | null;
  user: User | null;
}

const signedOut: SessionState = { token: null, user: null };

export const useSession = create<SessionState>()(
  persist(() => signedOut, { name: 'session', storage: createJSONStorage(() => secrets) }),
);

export function beginSession(session: Session): void {
  useSession.setState(session);
}

export function endSession(): void {
  useSession.setState(signedOut);
}

/** Whatever holds a seller's data registers here to drop it, however the session ends. */
export function onSignOut(clear: () => void): () => void {
  return useSession.subscribe((now, before) => {
    if (before.token && !now.token) clear();
  });
}

const CREDENTIAL_KEY = 'credential';
const CREDENTIAL_BYTES = 32;

/** This device's secret. It outlives sign-out, since it is the only key to the account. */
export function deviceCredential(): string {
  return secrets.getItem(CREDENTIAL_KEY) ?? renewCredential();
}

export function renewCredential(): string {
  const credential = randomHex(CREDENTIAL_BYTES);
  secrets.setItem(CREDENTIAL_KEY, credential);
  return credential;
}
