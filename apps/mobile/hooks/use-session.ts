import { useMutation } from '@tanstack/react-query';

import { createSession, recoverSession, revokeSession } from '@/api/session';
import { beginSession, deviceCredential, endSession, renewCredential } from '@/store/session';

export function useSignIn() {
  return useMutation({
    mutationFn: () => createSession(deviceCredential()),
    onSuccess: beginSession,
  });
}

export function useRecoverAccount() {
  return useMutation({
    mutationFn: (recoveryCode: string) => recoverSession(deviceCredential(), recoveryCode),
    onSuccess: beginSession,
  });
}

export async function signOut(): Promise<void> {
  // Offline, the token cannot be revoked, but this device still forgets it.
  await revokeSession().catch(() => undefined);
  endSession();
}

/** After the account is deleted, nothing on this device links the next one to it. */
export function forgetAccount(): void {
  renewCredential();
  endSession();
}
