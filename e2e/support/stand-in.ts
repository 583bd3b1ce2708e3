import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import { execaNode } from 'execa';

import type { StandInSwitches } from '#contract';

const command = fileURLToPath(new URL('../../bin/product-photo.js', import.meta.url));

export const allSwitchesOff: StandInSwitches = {
  delayMs: 0,
  failJobs: false,
  refusePayment: false,
};

/** The real command with the real models, on a free port. It serves `apps/mobile/dist`. */
export async function startStandIn() {
  const server = execaNode(command, ['serve', '--stand-in', '--port', '0'], {
    // The developer's own settings must not send a test to a real database or model server.
    env: {
      NEW_ACCOUNTS_PER_HOUR: '1000',
      PUBLIC_URL: '',
      LARGER_MODEL_URL: '',
      LARGER_MODEL_NAME: '',
    },
    nodeOptions: [],
    ipc: false,
    stderr: 'inherit',
    reject: false,
  });

  for await (const line of createInterface(server.stdout)) {
    const url = /ready at (\S+)/.exec(line)?.[1];
    if (!url) continue;
    return {
      url,
      async flip(switches: Partial<StandInSwitches>) {
        const headers = { 'content-type': 'application/json' };
        const body = JSON.stringify(switches);
        const reply = await fetch(`${url}/stand-in`, { method: 'PATCH', headers, body });
        if (!reply.ok) throw new Error(`The switches were refused: ${await reply.text()}`);
      },
      async stop() {
        server.kill();
        await server;
      },
    };
  }
  const { exitCode, signal } = await server;
  throw new Error(`The server ended before it was ready (${signal ?? `status ${exitCode}`}).`);
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;
