import type { FastifyRequest } from 'fastify';
import PQueue from 'p-queue';

import { Refusal } from '#contract';

const LOOPBACK = /^(::1|(::ffff:)?127\.[\d.]+)$/;
const TURNS_PER_SELLER = 3;

export function tooMany(what: string, retryInMs: number): Refusal {
  const minutes = Math.ceil(retryInMs / 60_000);
  const wait = minutes > 1 ? `${minutes} minutes` : 'a minute';
  return new Refusal('rate_limited', `Too many ${what}. Try again in ${wait}.`);
}

/** The operator's own programs. A proxy on the same machine gives itself away by its headers. */
export function isFromThisMachine({ ip, headers }: FastifyRequest): boolean {
  return LOOPBACK.test(ip) && !headers['x-forwarded-for'] && !headers.forwarded;
}

/** Route options for a route that needs no token. */
export function perAddress(aMinute: number) {
  return { rateLimit: { max: aMinute, allowList: isFromThisMachine } };
}

/** Route options for free work that costs the server something. */
export function perSeller(aMinute: number) {
  return { rateLimit: { max: aMinute, keyGenerator: ({ userId }: FastifyRequest) => userId } };
}

const turnsOf = new Map<string, PQueue>();

/**
 * Lets each seller have a few heavy requests under way, while the rest wait unread. That bounds
 * the memory in uploads, and keeps one seller from filling the engine's queues.
 */
export async function inTurn<T>(
  { userId, socket }: FastifyRequest,
  work: () => Promise<T>,
): Promise<T> {
  const turns = turnsOf.get(userId) ?? new PQueue({ concurrency: TURNS_PER_SELLER });
  if (!turnsOf.has(userId))
    turnsOf.set(
      userId,
      turns.on('idle', () => turnsOf.delete(userId)),
    );
  const unlessAbandoned = async () => {
    if (socket.destroyed) throw new Refusal('invalid_request', 'The request was cancelled.');
    return work();
  };
  return turns.add(unlessAbandoned, { throwOnTimeout: true });
}
