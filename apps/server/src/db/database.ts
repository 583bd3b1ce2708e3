import { fileURLToPath } from 'node:url';

import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

export type Orm = PgDatabase<PgQueryResultHKT>;

/** The database, or one open transaction on it. */
export interface Connection {
  orm: Orm;
  /** The same connection in the form that pg-boss takes. */
  executeSql(text: string, values?: unknown[]): Promise<{ rows: unknown[] }>;
}

/** A distinct type, so that a function which must not run outside a transaction can say so. */
export interface Transaction extends Connection {
  inTransaction: true;
}

export interface Database extends Connection {
  /** Use only `tx` inside `work`: the embedded database has one connection, and would deadlock. */
  transaction<T>(work: (tx: Transaction) => Promise<T>): Promise<T>;
  listen(channel: string, hear: (payload: string) => void): Promise<void>;
  /** No other process can be using it. */
  exclusive: boolean;
  close(): Promise<void>;
}

export const ormOptions = { casing: 'snake_case' } as const;
export const migrations = {
  migrationsFolder: fileURLToPath(new URL('./migrations', import.meta.url)),
};
