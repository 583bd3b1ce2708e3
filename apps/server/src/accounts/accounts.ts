import { randomBytes } from 'node:crypto';

import { and, desc, eq, notInArray } from 'drizzle-orm';

import { Refusal, SIGNUP_GRANT, type Session, type User } from '#contract';

import { postEntry } from '../credits/ledger';
import type { Transaction } from '../db/database';
import { assets, credentials, sessions, users, type UserRow } from '../db/schema';
import { refundJobs } from '../jobs/settle';
import { withdrawProducts } from '../products/schedule';
import { signedOut } from '../refusals';
import type { Services } from '../services';
import { sweepLitter } from '../storage/folders';
import { hashOf, newToken } from './tokens';
import { withAccount } from './with-account';

const SESSIONS_KEPT = 50;
const RECOVERY_CODE_BYTES = 16;

export function userView({ id, creditBalance, createdAt }: UserRow): User {
  return {
    id,
    authSubject: `device:${id}`,
    email: '',
    creditBalance,
    createdAt: createdAt.toISOString(),
  };
}

export async function getUser({ database }: Services, userId: string): Promise<UserRow> {
  const [user] = await database.orm.select().from(users).where(eq(users.id, userId));
  if (!user) throw signedOut();
  return user;
}

async function openSession({ orm }: Transaction, user: UserRow): Promise<Session> {
  const token = newToken();
  const own = eq(sessions.userId, user.id);
  await orm.insert(sessions).values({ tokenHash: hashOf(token), userId: user.id });
  const newest = orm
    .select({ position: sessions.position })
    .from(sessions)
    .where(own)
    .orderBy(desc(sessions.position))
    .limit(SESSIONS_KEPT);
  await orm.delete(sessions).where(and(own, notInArray(sessions.position, newest)));
  return { token, user: userView(user) };
}

/** `admitNewAccount` throws when the caller may not open another account yet. */
export function signIn(
  services: Services,
  credential: string,
  admitNewAccount: () => Promise<void>,
): Promise<Session> {
  const hash = hashOf(credential);
  return services.database.transaction(async (tx) => {
    // A new credential has no row to lock yet, and its first sign-ins may come all at once.
    await tx.executeSql('select pg_advisory_xact_lock(hashtextextended($1, 0))', [hash]);
    const [known] = await tx.orm
      .select({ user: users })
      .from(credentials)
      .innerJoin(users, eq(users.id, credentials.userId))
      .where(eq(credentials.hash, hash))
      .for('update', { of: users });
    if (known) return openSession(tx, known.user);

    await admitNewAccount();
    const createdAt = services.now();
    const [user] = await tx.orm.insert(users).values({ createdAt }).returning();
    await tx.orm.insert(credentials).values({ hash, userId: user.id });
    const grant = {
      userId: user.id,
      delta: SIGNUP_GRANT,
      reason: 'signupGrant',
      createdAt,
    } as const;
    return openSession(tx, { ...user, creditBalance: await postEntry(tx, grant) });
  });
}

export async function userIdOfToken({ database }: Services, token: string): Promise<string> {
  const [session] = await database.orm
    .select({ userId: sessions.userId })
    .from(sessions)
    .where(eq(sessions.tokenHash, hashOf(token)));
  if (!session) throw signedOut();
  return session.userId;
}

export async function signOut({ database }: Services, token: string): Promise<void> {
  await database.orm.delete(sessions).where(eq(sessions.tokenHash, hashOf(token)));
}

/** A code may be typed in any case and spacing, with O for 0 and I or L for 1. */
function hashOfCode(typed: string): string {
  const digits = typed.normalize('NFKC').toUpperCase().replaceAll('O', '0').replace(/[IL]/g, '1');
  return hashOf(digits.replace(/[^0-9A-Z]/g, ''));
}

export async function newRecoveryCode({ database }: Services, userId: string): Promise<string> {
  const digits = randomBytes(RECOVERY_CODE_BYTES).toString('hex').toUpperCase();
  const code = digits.replace(/.{4}(?=.)/g, '$&-');
  await database.orm
    .update(users)
    .set({ recoveryHash: hashOfCode(code) })
    .where(eq(users.id, userId));
  return code;
}

export function recoverAccount(
  services: Services,
  code: string,
  credential: string,
): Promise<Session> {
  return services.database.transaction(async (tx) => {
    const [user] = await tx.orm
      .select()
      .from(users)
      .where(eq(users.recoveryHash, hashOfCode(code)))
      .for('update');
    if (!user) throw new Refusal('wrong_recovery_code', 'No account has that recovery code.');
    await tx.orm
      .insert(credentials)
      .values({ hash: hashOf(credential), userId: user.id })
      .onConflictDoUpdate({ target: credentials.hash, set: { userId: user.id } });
    return openSession(tx, user);
  });
}

/**
 * One transaction takes every row and lists the account's folders as litter, so a crash can only
 * delay the removal of its files.
 */
export async function deleteAccount(services: Services, userId: string): Promise<void> {
  await withAccount(services, userId, async (tx) => {
    await refundJobs(services, tx, userId, undefined, 'input_deleted');
    await withdrawProducts(services, tx, eq(assets.userId, userId));
    await tx.orm.delete(users).where(eq(users.id, userId));
  });
  await sweepLitter(services);
}
