/** Finding and making accounts. `toUser` is the only way out, and it drops the email address. */
import { randomInt } from 'node:crypto';
import type { User } from 'shared';

import { Refusal } from '../http/refusal';
import { mediaUrl } from '../store/files';
import { newId } from '../store/keys';
import type { Db, Tables } from '../store/tables';

type UserRow = Tables['users'];

/** Whom an OpenID provider vouched for. `email` is null unless it is verified. */
export interface Identity {
  issuer: string;
  subject: string;
  email: string | null;
}

export const toUser = (row: UserRow): User => ({
  id: row.id,
  handle: row.handle,
  avatarUrl: row.avatar_file && mediaUrl(row.avatar_file)
});

export function findUser(
  db: Db,
  by: 'id' | 'email' | 'handle',
  value: string
): Promise<UserRow | undefined> {
  return db
    .selectFrom('users')
    .selectAll()
    .where(by, '=', value)
    .executeTakeFirst();
}

export async function requireUser(db: Db, id: string): Promise<UserRow> {
  const user = await findUser(db, 'id', id);
  if (!user) throw new Refusal('not_found', 'There is no such user.');
  return user;
}

/** A generated handle says nothing about the address. On a clash, `transact` draws again. */
export async function createUser(
  db: Db,
  now: number,
  email: string | null,
  handle = `dj_${randomInt(1e7, 1e8)}`
): Promise<User> {
  const row = {
    id: newId(),
    handle,
    email,
    avatar_file: null,
    created_at: now
  };
  await db.insertInto('users').values(row).execute();
  return toUser(row);
}

/** The account with this proved address, or a new one. */
export async function userForEmail(
  db: Db,
  now: number,
  email: string | null
): Promise<User> {
  const known = email && (await findUser(db, 'email', email));
  return known ? toUser(known) : createUser(db, now, email);
}

export async function userForIdentity(
  db: Db,
  now: number,
  { issuer, subject, email }: Identity
): Promise<User> {
  const known = await db
    .selectFrom('identities')
    .innerJoin('users', 'users.id', 'user_id')
    .selectAll('users')
    .where('issuer', '=', issuer)
    .where('subject', '=', subject)
    .executeTakeFirst();
  if (known) return toUser(known);
  const user = await userForEmail(db, now, email);
  await db
    .insertInto('identities')
    .values({ issuer, subject, user_id: user.id })
    .execute();
  return user;
}
