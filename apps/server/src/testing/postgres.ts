import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { execa } from 'execa';
import pg from 'pg';

import { eventually, freePort } from './waiting';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';
const NOBODY = 65534;

/** Debian keeps the server's programs off the PATH. */
export function postgresProgram(name: string): string {
  if (!existsSync(DEBIAN_VERSIONS)) return name;
  const newest = Math.max(...readdirSync(DEBIAN_VERSIONS).map(Number));
  return join(DEBIAN_VERSIONS, String(newest), 'bin', name);
}

/** A real PostgreSQL of the caller's own, on loopback, in a temporary folder. */
export async function startPostgres({ durable = false } = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'product-photo-pg-'));
  // PostgreSQL refuses to run as root.
  const account = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : {};
  if (account.uid) chownSync(folder, NOBODY, NOBODY);
  const run = execa({ ...account, cwd: folder });
  await run`${postgresProgram('initdb')} -D data -U test -A trust -E UTF8 --no-locale --no-sync`;

  const port = await freePort();
  const urlOf = (database: string) => `postgres://test@127.0.0.1:${port}/${database}`;
  async function admin(statement: string) {
    const client = new pg.Client(urlOf('postgres'));
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }
  async function launch() {
    const options = [
      '-D',
      'data',
      '-h',
      '127.0.0.1',
      '-p',
      `${port}`,
      '-k',
      '',
      ...(durable ? [] : ['-F']),
    ];
    const process = run(postgresProgram('postgres'), options, { reject: false, stdio: 'ignore' });
    await eventually(() => admin('select 1'));
    return { process };
  }
  let server = await launch();
  async function halt() {
    server.process.kill('SIGQUIT');
    await server.process;
  }

  let databases = 0;
  return {
    async newDatabase() {
      const name = `test_${++databases}`;
      await admin(`create database ${name}`);
      return urlOf(name);
    },
    /** As after a crash: every connection is cut, and the log is replayed. */
    async crashAndRestart() {
      await halt();
      server = await launch();
    },
    async stop() {
      await halt();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
