/**
 * The wallet's dealings with the backend. Nothing notes what was sent: each sync
 * compares both sides, so any of them may fail, repeat or overlap.
 */
import { missingEntries, type PricedPack, unlockEntries } from 'logic';
import {
  type WalletEntry,
  type WalletMerge,
  walletSchema,
  type WalletUnlock
} from 'shared';

import { currentAccount } from '../../auth';
import { ApiFailure, request } from '../../lib/api';
import { isOnline } from '../../lib/connection';
import { addToWallet, currentWallet, walletOwner } from './walletStore';

/** The answer goes into the wallet that asked, whoever is signed in by then. */
async function exchange(
  url: string,
  data?: WalletMerge | WalletUnlock
): Promise<WalletEntry[]> {
  const owner = walletOwner();
  const method = data ? 'POST' : 'GET';
  const { entries } = await request(walletSchema, { method, url, data });
  addToWallet(entries, owner);
  return entries;
}

export function canSync(): boolean {
  return currentAccount() !== null && isOnline();
}

export async function syncWallet(): Promise<void> {
  const owner = walletOwner();
  const theirs = await exchange('/wallet');
  if (walletOwner() !== owner) return;
  const entries = missingEntries(theirs, currentWallet().entries);
  if (entries.length > 0) await exchange('/wallet/merge', { entries });
}

/**
 * False when the balance falls short or the account changed. A second call costs
 * nothing. The backend decides when it can, since another device may have spent
 * the coins; if its answer is lost, both sides make the same entry.
 */
export async function unlockPack(pack: PricedPack): Promise<boolean> {
  const owner = walletOwner();
  if (canSync()) {
    try {
      await syncWallet();
      if (walletOwner() !== owner) return false;
      await exchange('/wallet/unlock', {
        packId: pack.id,
        maxCoins: pack.priceCoins
      });
      return true;
    } catch (error) {
      if (!(error instanceof ApiFailure)) throw error;
      if (error.code === 'not_enough_coins') return false;
      if (error.kind !== 'unreachable') throw error;
    }
  }
  if (walletOwner() !== owner) return false;
  const entries = unlockEntries(currentWallet(), pack);
  if (entries) addToWallet(entries);
  return entries !== null;
}
