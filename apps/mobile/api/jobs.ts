import { jobDetailSchema, type JobRequest, type JobState } from '#contract';

import { request, retryHeader } from './client';

export function createJob(data: JobRequest, idempotencyKey: string) {
  const headers = retryHeader(idempotencyKey);
  return request(jobDetailSchema, { method: 'POST', url: '/jobs', data, headers });
}

/** The server holds the request for up to 3 s while the job is still in the state `seen`. */
export function getJob(id: string, seen: JobState | undefined) {
  return request(jobDetailSchema, { url: `/jobs/${encodeURIComponent(id)}`, params: { seen } });
}
