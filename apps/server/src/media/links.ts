import { createHmac } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { newToken, sameToken } from '../accounts/tokens';
import type { Database } from '../db/database';
import { sharedValues } from '../db/schema';

/** An address stays the same for one period, so that caches work, and lasts through the next. */
export const LINK_PERIOD_SECONDS = 3600;
const SECRET_NAME = 'media-links';

export interface MediaLink {
  folder: string;
  file: string;
  /** What a download is called. */
  name?: string;
  expires: number;
}

export interface MediaLinks {
  to(folder: string, file: string, name?: string): string;
  isValid(link: MediaLink, signature: string): boolean;
}

export async function openMediaLinks({ orm }: Database, now: () => Date): Promise<MediaLinks> {
  await orm
    .insert(sharedValues)
    .values({ name: SECRET_NAME, value: newToken() })
    .onConflictDoNothing();
  const [secret] = await orm.select().from(sharedValues).where(eq(sharedValues.name, SECRET_NAME));
  const seconds = () => now().getTime() / 1000;
  const sign = ({ folder, file, expires, name = '' }: MediaLink) =>
    createHmac('sha256', secret.value)
      .update(JSON.stringify([folder, file, expires, name]))
      .digest('base64url');

  return {
    to(folder, file, name) {
      const expires = (Math.floor(seconds() / LINK_PERIOD_SECONDS) + 2) * LINK_PERIOD_SECONDS;
      const signature = sign({ folder, file, expires, name });
      const query = new URLSearchParams({
        expires: String(expires),
        signature,
        ...(name && { name }),
      });
      return `/media/${folder}/${file}?${query}`;
    },
    isValid: (link, signature) => link.expires > seconds() && sameToken(sign(link), signature),
  };
}
