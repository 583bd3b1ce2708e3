import { Refusal } from '#contract';

/** Another seller's id gets this too, so that ids cannot be probed. */
export function notFound(what: string): Refusal {
  return new Refusal('not_found', `That ${what} no longer exists.`);
}

export function signedOut(): Refusal {
  return new Refusal('signed_out', 'Please sign in again.');
}

/** The one row that a lookup by id and owner gives. */
export function onlyRow<Row>(rows: Row[], what: string): Row {
  if (rows.length === 0) throw notFound(what);
  return rows[0];
}

/** For a worker whose seller deleted the account meanwhile: there is nothing left to do. */
export function unlessSignedOut(error: unknown): void {
  if (!(error instanceof Refusal && error.code === 'signed_out')) throw error;
}

/** Names the setting behind a failure at start-up. */
export function cannotUse(setting: string): (error: NodeJS.ErrnoException) => never {
  return (error) => {
    const { message, code, name } =
      error.cause instanceof Error ? (error.cause as typeof error) : error;
    throw new Refusal('wrong_setting', `Cannot use ${setting}: ${message || code || name}`);
  };
}
