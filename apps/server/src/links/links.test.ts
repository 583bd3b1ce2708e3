import { isIP } from 'node:net';
import { Readable } from 'node:stream';

import { describe, expect, it, vi } from 'vitest';

import { fetchLinkedImage } from '.';

const PUBLIC = '93.184.216.34';
const refusal = "Couldn't load that image.";

const reply = (statusCode, headers, body = [Buffer.from('pixels')]) =>
  Object.assign(Readable.from(body), { statusCode, headers });
const image = (body?) => reply(200, { 'content-type': 'image/jpeg' }, body);
const redirect = (location) => reply(302, { location });

/** No socket is ever opened: both the resolver and the transport are made up. */
function madeUpNetwork(answer, names = {}) {
  return {
    resolve: async (host) =>
      (isIP(host) ? [host] : (names[host] ?? [PUBLIC])).map((address) => ({
        address,
        family: isIP(address),
      })),
    get: vi.fn(async (url) => answer(url)),
  };
}

describe('fetching a linked image', () => {
  it('follows a redirect and connects to the address that it checked', async () => {
    const network = madeUpNetwork((url) => (url.pathname === '/a' ? redirect('/b') : image()));
    expect(String(await fetchLinkedImage(' https://shop.example/a\n', network))).toBe('pixels');
    expect(network.get.mock.calls[1][1]).toEqual([{ address: PUBLIC, family: 4 }]);
  });

  it.each([
    'http://shop.example/a.jpg',
    'file:///a.jpg',
    'https://shop.example:8443/a.jpg',
    'https://name:secret@shop.example/a.jpg',
    'https://127.0.0.1/a.jpg',
    'https://2130706433/a.jpg',
    'https://[::1]/a.jpg',
    'not a link',
  ])('refuses %s without connecting', async (link) => {
    const network = madeUpNetwork(image);
    await expect(fetchLinkedImage(link, network)).rejects.toThrow(refusal);
    expect(network.get).not.toHaveBeenCalled();
  });

  it.each([
    '0.0.0.0',
    '10.0.0.1',
    '100.64.0.1',
    '169.254.0.1',
    '172.16.0.1',
    '192.168.0.1',
    '224.0.0.1',
    'fc00::1',
    'fe80::1',
    '::ffff:10.0.0.1',
    '::10.0.0.1',
    '64:ff9b::a00:1',
    '2002:a00:1::',
  ])('refuses a name that also resolves to %s', async (address) => {
    const network = madeUpNetwork(image, { 'shop.example': [PUBLIC, address] });
    await expect(fetchLinkedImage('https://shop.example/', network)).rejects.toThrow(refusal);
    expect(network.get).not.toHaveBeenCalled();
  });

  it('checks each redirect again, and follows three at most', async () => {
    const inward = madeUpNetwork(() => redirect('https://inner.example/'), {
      'inner.example': ['10.0.0.1'],
    });
    await expect(fetchLinkedImage('https://shop.example/', inward)).rejects.toThrow(refusal);
    expect(inward.get).toHaveBeenCalledTimes(1);

    const endless = madeUpNetwork(() => redirect('/again'));
    await expect(fetchLinkedImage('https://shop.example/', endless)).rejects.toThrow(refusal);
    expect(endless.get).toHaveBeenCalledTimes(4);
  });

  it.each([
    ['a page', () => reply(200, { 'content-type': 'text/html' })],
    ['an error', () => reply(404, { 'content-type': 'image/jpeg' })],
    ['a packed body', () => reply(200, { 'content-type': 'image/png', 'content-encoding': 'br' })],
    ['over 20 MB', () => image(Array(21).fill(Buffer.alloc(1024 * 1024)))],
  ])('refuses %s', async (_what, answer) => {
    const fetching = fetchLinkedImage('https://shop.example/', madeUpNetwork(answer));
    await expect(fetching).rejects.toThrow(refusal);
  });

  it('gives up at the deadline when the name never resolves', async () => {
    const network = { ...madeUpNetwork(image), resolve: () => new Promise(() => {}) };
    const fetching = fetchLinkedImage('https://shop.example/', network, AbortSignal.timeout(10));
    await expect(fetching).rejects.toThrow(refusal);
  });
});
