import { z } from 'zod';

import {
  HOLD_SECONDS,
  isSettled,
  jobDetailSchema,
  jobListSchema,
  jobRequestSchema,
  jobStates,
} from '#contract';

import { byId, idempotencyHeader, type Api } from '../http/api';
import type { Services } from '../services';
import { createJob } from './create';
import { getJob, jobDetail, latestJobs } from './jobs';

const heldSchema = z.object({
  seen: z
    .enum(jobStates)
    .optional()
    .describe(`The reply waits up to ${HOLD_SECONDS} s for the state to differ from this`),
});

export function jobRoutes(api: Api, services: Services): void {
  const { database, signals } = services;

  api.post(
    '/jobs',
    {
      schema: {
        summary: 'Charge for a job and queue it; 402 if the balance is short',
        headers: idempotencyHeader,
        body: jobRequestSchema,
        response: { 200: jobDetailSchema },
      },
    },
    async ({ userId, body, headers }) =>
      jobDetail(services, await createJob(services, userId, body, headers['idempotency-key'])),
  );

  api.get(
    '/jobs',
    { schema: { summary: "The seller's latest jobs", response: { 200: jobListSchema } } },
    async ({ userId }) => ({ jobs: await latestJobs(database, userId) }),
  );

  api.get(
    '/jobs/:id',
    {
      schema: {
        summary: 'A job and what it made',
        params: byId,
        querystring: heldSchema,
        response: { 200: jobDetailSchema },
      },
    },
    async ({ userId, params: { id }, query: { seen } }) => {
      const read = () => getJob(database, userId, id);
      const job = await signals.until(
        id,
        HOLD_SECONDS * 1000,
        read,
        ({ state }) => state !== seen || isSettled(state),
      );
      return jobDetail(services, job);
    },
  );
}
