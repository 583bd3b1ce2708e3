import { sessionSchema } from '#contract';

import { http, request } from './client';

export function createSession(credential: string) {
  return request(sessionSchema, { method: 'POST', url: '/auth/session', data: { credential } });
}

export function recoverSession(credential: string, recoveryCode: string) {
  const data = { credential, recoveryCode };
  return request(sessionSchema, { method: 'POST', url: '/auth/recover', data });
}

const SIGN_OUT_TIMEOUT_MS = 3000;

export function revokeSession() {
  return http.delete('/auth/session', { timeout: SIGN_OUT_TIMEOUT_MS });
}
