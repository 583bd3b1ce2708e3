import { expect } from 'vitest';

import type { Connection } from '../db/database';
import type { MediaStore } from '../storage/store';

/** Each query finds the rows that break one rule. */
const faults = {
  'a balance differs from its ledger, or is negative': `
    select id from users u where credit_balance < 0
      or credit_balance <> (select coalesce(sum(delta), 0) from ledger where user_id = u.id)`,
  'a job was not charged exactly once, or its refund does not match its state': `
    select id from jobs j where (select coalesce(sum(delta), 1) from ledger where job_id = j.id)
      <> case when state = 'refunded' then 0 else -cost end`,
  'a job that did not succeed has results': `
    select id from jobs where state <> 'succeeded'
      and id in (select job_id from assets union select job_id from copy_results)`,
  'a job has more pictures than were paid for': `
    select id from jobs j
    where (select count(*) from assets where job_id = j.id) > coalesce((params ->> 'poses')::int, 1)`,
};

export async function expectSoundLedger(database: Connection): Promise<void> {
  for (const [fault, query] of Object.entries(faults)) {
    expect((await database.executeSql(query)).rows, fault).toEqual([]);
  }
}

/** Every file has its row, and every row its files. */
export async function expectStorageToMatch(database: Connection, store: MediaStore): Promise<void> {
  const { rows } = await database.executeSql(`
    select folder || '/' || unnest(array['thumbnail.webp', case kind when 'video' then 'film.mp4' else 'picture.jpg' end]) as file from assets
    union all select folder || '/alpha.png' from assets where has_alpha
    union all select folder || '/' || unnest(array['cutout.png', 'cutout.webp', 'edit-state.bin']) from products where folder is not null
    union all select folder || '/catalogue.pdf' from catalogues`);
  expect((await store.list()).sort()).toEqual(rows.map(({ file }) => file).sort());
}

/** The tables, in any schema, in which the text appears anywhere. */
export async function tablesMentioning(database: Connection, texts: string[]): Promise<string[]> {
  const { rows: tables } = await database.executeSql(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const found = [];
  for (const { name } of tables) {
    const query = `select 1 from ${name} t where t::text ~ $1 limit 1`;
    if ((await database.executeSql(query, [texts.join('|')])).rows.length > 0) found.push(name);
  }
  return found;
}
