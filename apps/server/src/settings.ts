import { resolve } from 'node:path';

import envPaths from 'env-paths';
import { z } from 'zod';

import { Refusal } from '#contract';

import { receiptSettingsSchema } from './receipts';

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });
const portMessage = 'must be a whole number from 0 to 65535';
const countMessage = 'must be a whole number, 1 or more';
const logLevels = ['silent', 'error', 'warn', 'info'] as const;
const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')]);

const neededWith = {
  S3_ENDPOINT: 'S3_BUCKET',
  S3_ACCESS_KEY_ID: 'S3_SECRET_ACCESS_KEY',
  S3_SECRET_ACCESS_KEY: 'S3_ACCESS_KEY_ID',
  LARGER_MODEL_URL: 'LARGER_MODEL_NAME',
  LARGER_MODEL_NAME: 'LARGER_MODEL_URL',
} as const;

const environmentSchema = z
  .object({
    PORT: z.coerce
      .number(portMessage)
      .int(portMessage)
      .min(0, portMessage)
      .max(65535, portMessage)
      .default(8787),
    PRODUCT_PHOTO_HOST: z.string().default('127.0.0.1'),
    PRODUCT_PHOTO_DATA: z.string().default(envPaths('product-photo', { suffix: '' }).data),
    PUBLIC_URL: webAddress.optional(),
    TRUST_PROXY: z
      .string()
      .transform((list) => list.split(',').map((address) => address.trim()))
      .refine(
        (list) => z.array(proxyAddress).safeParse(list).success,
        "must list the proxies' addresses or ranges, such as 127.0.0.1 or 10.0.0.0/8",
      )
      .optional(),
    NEW_ACCOUNTS_PER_HOUR: z.coerce
      .number(countMessage)
      .int(countMessage)
      .min(1, countMessage)
      .default(10),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
      .optional(),
    S3_BUCKET: z.string().optional(),
    S3_ENDPOINT: webAddress.optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    LARGER_MODEL_URL: webAddress.optional(),
    LARGER_MODEL_NAME: z.string().optional(),
    LARGER_MODEL_API_KEY: z.string().optional(),
    LOG_LEVEL: z
      .string()
      .toLowerCase()
      .pipe(z.enum(logLevels, `must be one of ${logLevels.join(', ')}`))
      .default('warn'),
  })
  .superRefine((env, context) => {
    for (const [given, needed] of Object.entries(neededWith)) {
      if (given in env && !(needed in env)) {
        context.addIssue({ code: 'custom', path: [needed], message: `is needed with ${given}` });
      }
    }
  });

/** The command's options, which win over the environment. */
export interface Flags {
  port?: number | string;
  host?: string;
  data?: string;
  standIn?: boolean;
}

function parse<Schema extends z.ZodType>(schema: Schema, values: unknown): z.output<Schema> {
  const { data, error } = schema.safeParse(values);
  if (!error) return data;
  const problems = error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
  throw new Refusal('wrong_setting', problems.join('\n'));
}

export function readSettings(environment: NodeJS.ProcessEnv, flags: Flags = {}) {
  const chosen = {
    ...environment,
    PORT: flags.port?.toString() ?? environment.PORT,
    PRODUCT_PHOTO_HOST: flags.host ?? environment.PRODUCT_PHOTO_HOST,
    PRODUCT_PHOTO_DATA: flags.data ?? environment.PRODUCT_PHOTO_DATA,
  };
  // `NAME=` in an env file means unset, and a file saved on Windows ends each value with \r.
  const trimmed = Object.entries(chosen).map(([name, value]) => [name, value?.trim()]);
  const given = Object.fromEntries(trimmed.filter(([, value]) => value));
  const env = parse(environmentSchema, given);
  const { S3_BUCKET: bucket, S3_ACCESS_KEY_ID: accessKeyId } = env;
  const { S3_SECRET_ACCESS_KEY: secretAccessKey } = env;
  const { LARGER_MODEL_URL: url, LARGER_MODEL_NAME: model } = env;
  const credentials = accessKeyId && secretAccessKey ? { accessKeyId, secretAccessKey } : undefined;

  return {
    standIn: flags.standIn ?? false,
    port: env.PORT,
    host: env.PRODUCT_PHOTO_HOST,
    dataFolder: resolve(env.PRODUCT_PHOTO_DATA),
    publicUrl: env.PUBLIC_URL?.replace(/\/+$/, ''),
    trustedProxies: env.TRUST_PROXY,
    newAccountsPerHour: env.NEW_ACCOUNTS_PER_HOUR,
    databaseUrl: env.DATABASE_URL,
    s3: bucket
      ? { bucket, endpoint: env.S3_ENDPOINT, region: env.S3_REGION, credentials }
      : undefined,
    largerModel: url && model ? { url, model, apiKey: env.LARGER_MODEL_API_KEY } : undefined,
    receipts: parse(receiptSettingsSchema, given),
    logLevel: env.LOG_LEVEL,
  };
}

export type Settings = ReturnType<typeof readSettings>;
