import { vi } from 'vitest';

import type { Database } from '../db/database';

const tables = [
  'users',
  'ledger',
  'jobs',
  'assets',
  'copy_results',
  'projects',
  'litter',
  'pgboss.job',
];

/**
 * Makes the database itself fail straight after the nth write of a transaction. Triggers do the
 * counting, so a write that is added later is covered without a change here.
 */
export async function failingWrites(database: Database) {
  await database.executeSql(`
    create function fail_on_write() returns trigger language plpgsql as $$
    declare remaining int := nullif(current_setting('test.writes_left', true), '')::int - 1;
    begin
      if remaining = 0 then raise 'injected failure'; end if;
      perform set_config('test.writes_left', remaining::text, true);
      return null;
    end $$;
    ${tables.map((table) => `create trigger fail_on_write after insert or update or delete on ${table} for each row execute function fail_on_write();`).join('\n')}`);

  const transaction = database.transaction.bind(database);
  return {
    /** Applies to the next transaction only. */
    after(writes: number) {
      vi.spyOn(database, 'transaction').mockImplementationOnce((work) =>
        transaction(async (tx) => {
          await tx.executeSql(`select set_config('test.writes_left', $1, true)`, [String(writes)]);
          return work(tx);
        }),
      );
    },
    remove: () => database.executeSql('drop function fail_on_write cascade'),
  };
}

export const diskFull = () =>
  Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
