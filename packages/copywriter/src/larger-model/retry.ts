import { Refusal } from '#contract';

import { FailedAttempt } from './chat';

const ATTEMPTS = 2;

/** `attempt` is given its number, so that the second can use another seed. */
export async function withOneRetry<T>(attempt: (number: number) => Promise<T>): Promise<T> {
  for (let number = 1; ; number++) {
    try {
      return await attempt(number);
    } catch (error) {
      if (!(error instanceof FailedAttempt)) throw error;
      if (number === ATTEMPTS || !error.worthRetrying) {
        throw new Refusal('model_failed', `The copy model ${error.message}.`);
      }
    }
  }
}
