import { z } from 'zod';

/** A number, a name with no dot, or a `.local` name: no certificate is issued for these. */
const onThisNetwork = /^([\d.]+|[^.:/]+|[^:/]+\.local)(:\d+)?(\/|$)/i;

function withScheme(address: string): string {
  if (address.includes('://')) return address;
  return `${onThisNetwork.test(address) ? 'http' : 'https'}://${address}`;
}

export const serverAddressSchema = z
  .string()
  .trim()
  .overwrite((address) => withScheme(address).replace(/\/+$/, ''))
  .regex(/^https?:\/\/[^\s/?#@]+[^\s?#]*$/i, 'Type an address such as 192.168.1.20:8787.');
