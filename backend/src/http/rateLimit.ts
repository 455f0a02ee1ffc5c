/** Limits on how often something may be asked for, counted in the database so that all processes agree. */
import { sha256 } from '../store/keys';
import type { Store } from '../store/store';
import { Refusal } from './refusal';

const MINUTE_MS = 60_000;

const LIMITS = {
  codesToAddress: { uses: 5, windowMs: 15 * MINUTE_MS },
  dailyCodesToAddress: { uses: 20, windowMs: 24 * 60 * MINUTE_MS },
  signInsFromCaller: { uses: 100, windowMs: 60 * MINUTE_MS },
  uploadsByUser: { uses: 60, windowMs: 60 * MINUTE_MS },
  walletChangesByUser: { uses: 600, windowMs: 60 * MINUTE_MS }
};

/** Counts one use of `limit` by `subject`, and refuses once there are too many. */
export async function countUse(
  { db, now }: Store,
  limit: keyof typeof LIMITS,
  subject: string
): Promise<void> {
  const key = sha256(`${limit}:${subject}`);
  const at = now();
  await db
    .deleteFrom('rate_windows')
    .where('key_hash', '=', key)
    .where('expires_at', '<=', at)
    .execute();
  const window = await db
    .insertInto('rate_windows')
    .values({ key_hash: key, uses: 1, expires_at: at + LIMITS[limit].windowMs })
    .onConflict((same) =>
      same
        .column('key_hash')
        .doUpdateSet((row) => ({ uses: row('rate_windows.uses', '+', 1) }))
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  if (window.uses <= LIMITS[limit].uses) return;
  const waitSeconds = Math.ceil((window.expires_at - at) / 1000);
  const message = `Too many requests. Try again in ${waitSeconds} s.`;
  throw new Refusal('rate_limited', message, waitSeconds);
}
