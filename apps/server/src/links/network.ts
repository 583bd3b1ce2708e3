import type { LookupAddress } from 'node:dns';
import { lookup } from 'node:dns/promises';
import type { IncomingHttpHeaders } from 'node:http';
import { get } from 'node:https';
import type { Readable } from 'node:stream';

export type LinkReply = Readable & { statusCode?: number; headers: IncomingHttpHeaders };

export interface Network {
  resolve(hostname: string): Promise<LookupAddress[]>;
  /** Connects to one of `addresses`, so that a second DNS answer cannot swap in another. */
  get(url: URL, addresses: LookupAddress[], signal: AbortSignal): Promise<LinkReply>;
}

export const internet: Network = {
  resolve: (hostname) => lookup(hostname, { all: true }),
  get: (url, addresses, signal) =>
    new Promise((resolve, reject) => {
      const headers = { accept: 'image/*', 'user-agent': 'product-photo', connection: 'close' };
      get(
        url,
        { signal, headers, lookup: (_hostname, _options, answer) => answer(null, addresses) },
        resolve,
      ).on('error', reject);
    }),
};
