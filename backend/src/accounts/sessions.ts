/** Bearer tokens. Only their hashes are stored, so a copy of the database signs nobody in. */
import type { FastifyRequest } from 'fastify';
import type { Session, User } from 'shared';

import { Refusal } from '../http/refusal';
import { newSecret, sha256 } from '../store/keys';
import { prepared, type Slot } from '../store/prepared';
import type { Store } from '../store/store';
import type { Db } from '../store/tables';
import { transact } from '../store/transact';

const SESSION_LIFE_MS = 365 * 24 * 3_600_000;

const signedOut = (): Refusal => new Refusal('unauthorized', 'Sign in first.');

const tokenHash = ({ headers }: FastifyRequest): string =>
  sha256(headers.authorization?.replace(/^bearer +/i, '') ?? '');

export async function startSession(
  db: Db,
  user: User,
  now: number
): Promise<Session> {
  const token = newSecret();
  await db
    .insertInto('sessions')
    .values({
      token_hash: sha256(token),
      user_id: user.id,
      expires_at: now + SESSION_LIFE_MS
    })
    .execute();
  return { token, user };
}

export async function endSession(
  { db }: Store,
  request: FastifyRequest
): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('token_hash', '=', tokenHash(request))
    .execute();
}

const liveSession = prepared((db, slot: Slot<{ hash: string; now: number }>) =>
  db
    .selectFrom('sessions')
    .select('user_id')
    .where('token_hash', '=', slot('hash'))
    .where('expires_at', '>', slot('now'))
);

/** The id of the signed-in caller. Refuses anyone else. */
export async function callerId(
  { db, now }: Store,
  request: FastifyRequest
): Promise<string> {
  const [session] = await liveSession(db, {
    hash: tokenHash(request),
    now: now()
  });
  if (!session) throw signedOut();
  return session.user_id;
}

/** For routes that guests may read. A dead token is still refused, so that the app drops it. */
export async function viewerId(
  store: Store,
  request: FastifyRequest
): Promise<string | null> {
  return request.headers.authorization ? callerId(store, request) : null;
}

/**
 * A transaction that holds the user's row. One user's writes take turns, and
 * none outlives the account's deletion.
 */
export function actAs<Result>(
  store: Store,
  userId: string,
  work: (db: Db) => Promise<Result>
): Promise<Result> {
  return transact(store, async (db) => {
    // An update that changes nothing is the row lock that both databases have.
    const { numUpdatedRows } = await db
      .updateTable('users')
      .set((row) => ({ created_at: row.ref('created_at') }))
      .where('id', '=', userId)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) throw signedOut();
    return work(db);
  });
}
