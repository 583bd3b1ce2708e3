import { z } from 'zod';

export const serverInfoSchema = z.object({
  standIn: z.boolean().describe('Data is in memory and local receipts are accepted'),
  films: z.boolean().describe('ffmpeg is installed'),
  largerModel: z.boolean().describe("Copy uses the operator's model, in any language"),
  costs: z.record(z.string(), z.number()),
});

export const standInSwitchesSchema = z.object({
  delayMs: z.number().int().min(0).max(60_000).describe('Added to every API reply'),
  failJobs: z.boolean().describe('Jobs created while this is on fail and are refunded'),
  refusePayment: z.boolean().describe('New jobs get 402 whatever the balance'),
});
export type StandInSwitches = z.infer<typeof standInSwitchesSchema>;
