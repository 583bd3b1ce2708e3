import assert from 'node:assert';
import { once } from 'node:events';

import ipaddr from 'ipaddr.js';

import { photoLimits, Refusal } from '#contract';

import { internet, type LinkReply, type Network } from './network';

const DEADLINE_MS = 10_000;
const MAX_REDIRECTS = 3;
const REDIRECTS = [301, 302, 303, 307, 308];
const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');

function isPublic(address: string): boolean {
  const parsed = ipaddr.parse(address);
  return parsed.range() === 'unicast' && (parsed.kind() === 'ipv4' || parsed.match(GLOBAL_IPV6));
}

async function readImage(reply: LinkReply): Promise<Buffer> {
  assert(reply.statusCode === 200);
  assert(reply.headers['content-type']?.toLowerCase().startsWith('image/'));
  assert((reply.headers['content-encoding'] ?? 'identity') === 'identity');
  const chunks: Buffer[] = [];
  let bytes = 0;
  for await (const chunk of reply as AsyncIterable<Buffer>) {
    bytes += chunk.length;
    assert(bytes <= photoLimits.maxBytes);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

async function follow(link: string, network: Network, signal: AbortSignal): Promise<Buffer> {
  let url = new URL(link);
  for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects++) {
    assert(url.protocol === 'https:' && !url.port && !url.username && !url.password);
    // An IP literal resolves to itself, so it meets the same check as a name.
    const addresses = await network.resolve(url.hostname.replace(/^\[|\]$/g, ''));
    assert(addresses.length > 0 && addresses.every(({ address }) => isPublic(address)));
    const reply = await network.get(url, addresses, signal);
    try {
      const { location } = reply.headers;
      if (!location || !REDIRECTS.includes(reply.statusCode ?? 0)) return await readImage(reply);
      url = new URL(location, url);
    } finally {
      reply.destroy();
    }
  }
  throw new Error('Too many redirects');
}

/** Every failure reads the same, so that a link cannot be used to map the operator's network. */
export async function fetchLinkedImage(
  link: string,
  network: Network = internet,
  signal = AbortSignal.timeout(DEADLINE_MS),
): Promise<Buffer> {
  // A DNS lookup takes no signal, so the deadline races the whole exchange.
  const deadline = once(signal, 'abort').then(() => Promise.reject(signal.reason));
  try {
    return await Promise.race([follow(link, network, signal), deadline]);
  } catch {
    throw new Refusal('link_failed', "Couldn't load that image.");
  }
}
