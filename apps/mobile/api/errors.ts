import { isAxiosError } from 'axios';
import { ZodError } from 'zod';

import { apiErrorSchema, Refusal } from '#contract';

export const OFFLINE_MESSAGE = "You're offline.";
const UNEXPECTED_MESSAGE = 'Something went wrong. Please try again.';

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: string,
    message: string,
    /** Missing when no reply came, so the request may or may not have been carried out. */
    readonly status?: number,
  ) {
    super(message);
  }
}

export function toApiError(error: unknown): unknown {
  if (!isAxiosError(error) || error.code === 'ERR_CANCELED') return error;
  if (error.response) {
    const { status, data } = error.response;
    const body = apiErrorSchema.safeParse(data).data;
    const fallback = `The server answered with an error (${status}). Please try again.`;
    return new ApiError(body?.code ?? 'server_error', body?.message ?? fallback, status);
  }
  return error.code === 'ETIMEDOUT'
    ? new ApiError('timeout', 'The server is taking too long to answer.')
    : new ApiError('unreachable', OFFLINE_MESSAGE);
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

export function isUnreachable(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'unreachable';
}

/** Words for the seller. The text of an unforeseen error is for programmers, so it stays out. */
export function messageOf(error: unknown): string {
  if (typeof error === 'string') return error;
  if (error instanceof ApiError || error instanceof Refusal) return error.message;
  if (error instanceof ZodError) return error.issues[0].message;
  return UNEXPECTED_MESSAGE;
}
