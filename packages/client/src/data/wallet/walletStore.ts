/**
 * The wallet on this device. Its entries are one stored value, so a change is
 * whole or absent after a crash.
 */
import {
  missingEntries,
  type PricedPack,
  unlockEntries,
  walletOf
} from 'logic';
import { type Wallet, walletEntriesSchema, type WalletEntry } from 'shared';
import { create } from 'zustand';

import { storedValue } from '../keyValue';

const stored = storedValue({
  key: 'wallet/guest',
  version: 1,
  schema: walletEntriesSchema
});

const useStoredWallet = create(() => walletOf(stored.read() ?? []));

export const currentWallet = useStoredWallet.getState;

export function useWallet(): Wallet {
  return useStoredWallet();
}

/** Throws, changing nothing, when the disk refuses. */
export function addToWallet(entries: WalletEntry[]): void {
  const known = currentWallet().entries;
  if (missingEntries(known, entries).length === 0) return;
  const next = walletOf([...known, ...entries]);
  stored.write(next.entries);
  useStoredWallet.setState(next, true);
}

/** False when the balance falls short. A second call costs nothing. */
export function unlockPack(pack: PricedPack): boolean {
  const entries = unlockEntries(currentWallet(), pack);
  if (entries) addToWallet(entries);
  return entries !== null;
}
