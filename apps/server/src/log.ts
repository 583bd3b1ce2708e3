import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

function rootCause(error: Error): Error {
  return error.cause instanceof Error ? rootCause(error.cause) : error;
}

/**
 * Drizzle's wrapper lists a query's values, and other messages quote what they stumbled on.
 * Either may be a seller's text, so only the root cause is kept, with its quotations blanked.
 */
function describeError(thrown: unknown) {
  const error = rootCause(thrown instanceof Error ? thrown : new Error(String(thrown)));
  return {
    name: error.name,
    code: 'code' in error ? error.code : undefined,
    message: error.message.replace(/"[^"]*("|$)/g, '"…"'),
    stack: error.stack?.split('\n').filter((line) => /^\s+at /.test(line)),
  };
}

/** The route's pattern, never the address, which may hold a signature or a share token. */
function describeRequest(request: FastifyRequest) {
  return { method: request.method, route: request.routeOptions.url };
}

export function createLog(level: string, destination: DestinationStream = process.stderr): Log {
  return pino({ level, serializers: { err: describeError, req: describeRequest } }, destination);
}
