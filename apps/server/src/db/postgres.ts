import { setTimeout as sleep } from 'node:timers/promises';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import type { Log } from '../log';
import { migrations, ormOptions, type Connection, type Database } from './database';

const MIGRATION_LOCK = "hashtext('product-photo migrations')";
const RECONNECT_MS = 1000;

function connectionOver(client: pg.Pool | pg.PoolClient): Connection {
  return {
    orm: drizzle(client, ormOptions),
    executeSql: (text, values) => client.query(text, values),
  };
}

/** Several processes may start at once on an empty database, so they take turns. */
async function migrateAlone(config: pg.ClientConfig): Promise<void> {
  const client = new pg.Client(config);
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(${MIGRATION_LOCK})`);
    await migrate(drizzle(client), migrations);
  } finally {
    await client.end();
  }
}

export async function openPostgres(connectionString: string, log: Log): Promise<Database> {
  const config: pg.ClientConfig = {
    connectionString,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    // A frozen process must not keep a seller's account locked.
    idle_in_transaction_session_timeout: 30_000,
  };
  await migrateAlone(config);

  const onLoss = (err: unknown) => log.warn({ err }, 'Lost a connection to PostgreSQL');
  const pool = new pg.Pool(config);
  // The pool listens only to idle clients, and an error that nobody hears ends the process.
  pool.on('connect', (client) => client.on('error', onLoss));
  pool.on('error', () => {});
  let listener: pg.Client | undefined;

  async function listen(channel: string, hear: (payload: string) => void): Promise<void> {
    const client = (listener = new pg.Client(config));
    client.on('error', onLoss);
    client.on('notification', ({ payload }) => hear(payload ?? ''));
    client.once('end', async () => {
      await sleep(RECONNECT_MS, null, { ref: false });
      if (!pool.ending) await listen(channel, hear).catch(onLoss);
    });
    await client.connect();
    await client.query(`listen ${client.escapeIdentifier(channel)}`);
  }

  return {
    ...connectionOver(pool),
    exclusive: false,
    listen,
    async transaction(work) {
      const client = await pool.connect();
      const connection = connectionOver(client);
      try {
        return await connection.orm.transaction(() => work({ ...connection, inTransaction: true }));
      } finally {
        client.release();
      }
    },
    async close() {
      await Promise.all([pool.end(), listener?.end()]);
    },
  };
}
