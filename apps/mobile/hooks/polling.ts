import { HOLD_SECONDS } from '#contract';
import { hasStatus } from '@/api/errors';

/** The server itself holds each poll for 3 s, so the next one follows at once. */
const BETWEEN_HELD_POLLS_MS = 50;

/** When to poll a held route next, given how the last poll ended. */
export function pollAgain(lastError: unknown): number | false {
  if (hasStatus(lastError, 404)) return false;
  return lastError ? HOLD_SECONDS * 1000 : BETWEEN_HELD_POLLS_MS;
}
