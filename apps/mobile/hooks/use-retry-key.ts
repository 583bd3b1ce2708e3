import { useRef } from 'react';

import { randomHex } from '@/utils/random';

const KEY_BYTES = 16;

/**
 * Gives a request its idempotency key. The same request keeps its key until it succeeds, so a
 * retry after a lost reply is not carried out, or charged, a second time.
 */
export function useRetryKey() {
  const unanswered = useRef(new Map<string, string>());

  return async <Reply>(request: unknown, send: (key: string) => Promise<Reply>) => {
    const fingerprint = JSON.stringify(request);
    const key = unanswered.current.get(fingerprint) ?? randomHex(KEY_BYTES);
    unanswered.current.set(fingerprint, key);
    const reply = await send(key);
    unanswered.current.delete(fingerprint);
    return reply;
  };
}
