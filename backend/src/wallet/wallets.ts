/** An account's wallet. Changes run under `actAs`, so that simultaneous ones take turns. */
import { missingEntries, unlockEntries, walletOf } from 'logic';
import {
  MAX_WALLET_ENTRIES,
  type Pack,
  type Wallet,
  walletEntriesSchema,
  type WalletEntry
} from 'shared';

import { Refusal } from '../http/refusal';
import type { Db } from '../store/tables';

export async function readWallet(db: Db, userId: string): Promise<Wallet> {
  const row = await db
    .selectFrom('wallets')
    .select('entries')
    .where('user_id', '=', userId)
    .executeTakeFirst();
  return walletOf(
    row ? walletEntriesSchema.parse(JSON.parse(row.entries)) : []
  );
}

export async function addEntries(
  db: Db,
  userId: string,
  added: WalletEntry[]
): Promise<Wallet> {
  const wallet = await readWallet(db, userId);
  if (missingEntries(wallet.entries, added).length === 0) return wallet;
  const next = walletOf([...wallet.entries, ...added]);
  if (!walletEntriesSchema.safeParse(next.entries).success) {
    throw new Refusal(
      'too_large',
      `A wallet holds ${MAX_WALLET_ENTRIES} entries of up to a billion coins.`
    );
  }
  const entries = JSON.stringify(next.entries);
  await db
    .insertInto('wallets')
    .values({ user_id: userId, entries })
    .onConflict((same) => same.column('user_id').doUpdateSet({ entries }))
    .execute();
  return next;
}

/** A pack that is already the user's costs nothing, so the request can be repeated. */
export async function payForPack(
  db: Db,
  userId: string,
  pack: Pack,
  maxCoins = pack.priceCoins
): Promise<Wallet> {
  const wallet = await readWallet(db, userId);
  const entries = unlockEntries(wallet, pack);
  if (entries?.length === 0) return wallet;
  const price = `The pack costs ${pack.priceCoins} coins.`;
  if (pack.priceCoins > maxCoins) throw new Refusal('price_changed', price);
  if (!entries) throw new Refusal('not_enough_coins', price);
  return addEntries(db, userId, entries);
}
