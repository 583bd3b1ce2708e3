import { create, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

import { endSession, useSession } from '@/store/session';

import { reportUnreachable } from './connection';
import { ApiError, hasStatus, isUnreachable, toApiError } from './errors';
import { serverAddress } from './server-address';

const TIMEOUT_MS = 15_000;

export const http = create({ timeout: TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });

function bearer(): string | undefined {
  const { token } = useSession.getState();
  return token ? `Bearer ${token}` : undefined;
}

http.interceptors.request.use((config) => {
  config.baseURL = serverAddress();
  config.headers.Authorization = bearer();
  // Axios would label a form as URL-encoded on a phone, which Android refuses to send.
  if (config.data instanceof FormData) config.headers.setContentType('multipart/form-data');
  return config;
});

http.interceptors.response.use(undefined, (cause: { config?: AxiosRequestConfig }) => {
  const error = toApiError(cause);
  if (isUnreachable(error)) reportUnreachable();
  // A late refusal of an earlier token must not end the present session.
  if (hasStatus(error, 401) && cause.config?.headers?.Authorization === bearer()) endSession();
  throw error;
});

export async function request<Schema extends z.ZodType>(
  schema: Schema,
  config: AxiosRequestConfig,
): Promise<z.output<Schema>> {
  const { data } = await http.request<unknown>(config);
  const reply = schema.safeParse(data);
  if (reply.success) return reply.data;
  throw new ApiError('unreadable_reply', "This version of the app can't read the server's reply.");
}

export function retryHeader(idempotencyKey: string | undefined) {
  return { 'Idempotency-Key': idempotencyKey };
}
