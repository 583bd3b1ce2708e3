import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { z } from 'zod';

/** A setting that names a file, checked at start-up rather than at the first purchase. */
function fileOf<Content>(what: string, read: (bytes: Buffer) => Content) {
  return z.string().transform((path, context) => {
    try {
      return read(readFileSync(path));
    } catch {
      context.addIssue(`must be the path of ${what}`);
      return z.NEVER;
    }
  });
}

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});
export type ServiceAccount = z.infer<typeof serviceAccountSchema>;

const neededTogether = [
  ['APP_STORE_BUNDLE_ID', 'APP_STORE_APP_ID', 'APP_STORE_ROOT_CERTIFICATE'],
  ['PLAY_PACKAGE_NAME', 'PLAY_SERVICE_ACCOUNT'],
] as const;

export const receiptSettingsSchema = z
  .object({
    APP_STORE_BUNDLE_ID: z.string().optional(),
    APP_STORE_APP_ID: z.coerce.number().int().positive().optional(),
    APP_STORE_ROOT_CERTIFICATE: fileOf(
      "Apple's root certificate",
      (bytes) => new X509Certificate(bytes).raw,
    ).optional(),
    PLAY_PACKAGE_NAME: z.string().optional(),
    PLAY_SERVICE_ACCOUNT: fileOf("a service account's JSON key", (bytes) =>
      serviceAccountSchema.parse(JSON.parse(String(bytes))),
    ).optional(),
    PLAY_API_URL: z.url().default('https://androidpublisher.googleapis.com'),
    ACCEPT_SANDBOX_PURCHASES: z.stringbool().default(false),
  })
  .superRefine((settings, context) => {
    for (const names of neededTogether) {
      const given = names.find((name) => settings[name] !== undefined);
      const missing = names.find((name) => settings[name] === undefined);
      if (given && missing) {
        context.addIssue({ code: 'custom', path: [missing], message: `is needed with ${given}` });
      }
    }
  });
export type ReceiptSettings = z.infer<typeof receiptSettingsSchema>;
