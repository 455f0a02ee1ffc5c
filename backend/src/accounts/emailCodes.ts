/** Six-digit sign-in codes: one per address, short-lived, good once and for few guesses. */
import { randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { EMAIL_CODE_LENGTH, type Session } from 'shared';

import { Refusal } from '../http/refusal';
import { newId } from '../store/keys';
import type { Store } from '../store/store';
import { transact } from '../store/transact';
import { startSession } from './sessions';
import { userForEmail } from './users';

export const CODE_LIFE_MINUTES = 10;
const TRIES_PER_CODE = 5;

export const spentCode = (): Refusal =>
  new Refusal('code_expired', 'This code no longer works. Ask for a new one.');

/** A slow hash, since there are only a million codes to try against a fast one. */
async function hashCode(code: string, salt: string): Promise<string> {
  const hash = (await promisify(scrypt)(code, salt, 32)) as Buffer;
  return hash.toString('hex');
}

/** Makes the address's code, in place of any earlier one. */
export async function issueCode(store: Store, email: string): Promise<string> {
  const code = Array.from({ length: EMAIL_CODE_LENGTH }, () =>
    randomInt(10)
  ).join('');
  const salt = newId();
  const row = {
    salt,
    code_hash: await hashCode(code, salt),
    tries_left: TRIES_PER_CODE,
    expires_at: store.now() + CODE_LIFE_MINUTES * 60_000
  };
  await store.db
    .insertInto('email_codes')
    .values({ email, ...row })
    .onConflict((same) => same.column('email').doUpdateSet(row))
    .execute();
  return code;
}

export async function redeemCode(
  store: Store,
  email: string,
  code: string
): Promise<Session> {
  // The try is spent before it is judged, so guesses sent at once gain nothing.
  const issued = await store.db
    .updateTable('email_codes')
    .set((row) => ({ tries_left: row('tries_left', '-', 1) }))
    .where('email', '=', email)
    .where('tries_left', '>', 0)
    .where('expires_at', '>', store.now())
    .returningAll()
    .executeTakeFirst();
  if (!issued) throw spentCode();
  if ((await hashCode(code, issued.salt)) !== issued.code_hash) {
    throw new Refusal('wrong_code', 'That is not the latest code.');
  }
  return transact(store, async (db) => {
    const { numDeletedRows } = await db
      .deleteFrom('email_codes')
      .where('email', '=', email)
      .where('salt', '=', issued.salt)
      .executeTakeFirst();
    if (numDeletedRows === 0n) throw spentCode();
    const now = store.now();
    return startSession(db, await userForEmail(db, now, email), now);
  });
}
