import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { execa } from 'execa';

const pathOf = (file: string) => fileURLToPath(new URL(file, import.meta.url));
const entries = {
  real: [pathOf('../../../../bin/product-photo.js')],
  quick: ['--import', 'tsx', pathOf('./quick-process.ts')],
};

/** Starts a server or worker of the caller's own, and waits until it says that it is ready. */
export async function launch(
  engine: 'real' | 'quick',
  command: 'serve' | 'worker',
  env: Record<string, string>,
) {
  const child = execa(process.execPath, [...entries[engine], command], {
    env,
    reject: false,
    forceKillAfterDelay: false,
  });
  const failed = child.then(({ stderr }) =>
    Promise.reject(new Error(`${command} ended: ${stderr}`)),
  );
  await Promise.race([once(child.stdout, 'data'), failed]);
  return {
    pid: child.pid as number,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return child;
    },
  };
}

/** Every process under this one, with its command line and resident megabytes. */
export async function familyOf(pid: number) {
  const { stdout } = await execa`ps -A -o pid=,ppid=,rss=,args=`;
  const all = stdout.split('\n').map((line) => {
    const [id, parent, kilobytes, ...command] = line.trim().split(/\s+/);
    return {
      pid: Number(id),
      parent: Number(parent),
      megabytes: Number(kilobytes) / 1024,
      command: command.join(' '),
    };
  });
  const under = (root: number): typeof all =>
    all.filter(({ parent }) => parent === root).flatMap((one) => [one, ...under(one.pid)]);
  return [...all.filter((one) => one.pid === pid), ...under(pid)];
}
