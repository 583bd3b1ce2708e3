import { networkInterfaces } from 'node:os';

import qrcode from 'qrcode-terminal';

import { grantCredits, readSettings, startServer, startWorker } from '..';
import { fetchModelsWithProgress } from './model-progress';

interface ServeOptions {
  port?: string;
  data?: string;
  standIn?: boolean;
  lan?: boolean;
}

/** A terminal's Ctrl-C arrives twice under npm, so later signals must not cut the close short. */
function closeOnSignal(close: () => Promise<void>): void {
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (closing ??= close().then(() => process.exit())));
  }
}

function showToPhones(port: number): void {
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `http://${address}:${port}`);
  if (addresses.length === 0) return console.log('This machine is on no network.');
  console.log(`On a phone on the same network, open ${addresses.join(' or ')}`);
  qrcode.generate(addresses[0], { small: true });
}

export async function serve({ lan, ...flags }: ServeOptions): Promise<void> {
  const settings = readSettings(process.env, { ...flags, host: lan ? '0.0.0.0' : undefined });
  await fetchModelsWithProgress();
  const server = await startServer(settings);
  closeOnSignal(() => server.close());
  await server.ready;
  console.log(`Ai Product Photo is ready at ${server.url}`);
  console.log(settings.standIn ? 'Stand-in: nothing is kept.' : `Data: ${settings.dataFolder}`);
  if (lan) showToPhones(server.port);
}

export async function worker(flags: Pick<ServeOptions, 'data'>): Promise<void> {
  const settings = readSettings(process.env, flags);
  await fetchModelsWithProgress();
  const running = await startWorker(settings);
  closeOnSignal(() => running.close());
  console.log('The worker is ready.');
}

export async function grant(account: string, credits: number, flags: Pick<ServeOptions, 'data'>) {
  const balance = await grantCredits(readSettings(process.env, flags), account.trim(), credits);
  console.log(`The balance is now ${balance}.`);
}
