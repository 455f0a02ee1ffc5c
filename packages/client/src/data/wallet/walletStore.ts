/**
 * The wallets on this device: the guest's, and one for each account that has
 * signed in here. Each is one stored value, so a change is whole or absent
 * after a crash.
 */
import { mergeEntries, missingEntries, walletOf } from 'logic';
import { type Wallet, walletEntriesSchema, type WalletEntry } from 'shared';
import { create } from 'zustand';

import { currentAccount } from '../../auth';
import { storedCollection } from '../keyValue';

const GUEST = 'guest';

const stored = storedCollection({
  key: 'wallet',
  version: 1,
  schema: walletEntriesSchema
});
/** Deleted accounts, whose late answers must not bring a wallet back. */
const forgotten = new Set<string>();

const entriesOf = (owner: string): WalletEntry[] =>
  stored.at(owner).read() ?? [];

/** Whose wallet is in use. Note it before a wait, and pass it to `addToWallet` after. */
export function walletOwner(): string {
  return currentAccount()?.id ?? GUEST;
}

const walletInUse = (): Wallet => walletOf(entriesOf(walletOwner()));
const useShownWallet = create(walletInUse);

export const currentWallet = useShownWallet.getState;
export const onWalletChange = useShownWallet.subscribe;

export function useWallet(): Wallet {
  return useShownWallet();
}

export function showWalletInUse(): void {
  useShownWallet.setState(walletInUse(), true);
}

/** Throws, changing nothing, when the disk refuses or the wallet is full. */
export function addToWallet(
  entries: WalletEntry[],
  earner = walletOwner()
): void {
  const owner = earner === GUEST ? walletOwner() : earner;
  if (forgotten.has(owner)) return;
  const known = entriesOf(owner);
  if (missingEntries(known, entries).length > 0) {
    // Unchecked, one bad entry would make the whole wallet unreadable.
    stored
      .at(owner)
      .write(walletEntriesSchema.parse(mergeEntries(known, entries)));
  }
  const isShown = missingEntries(currentWallet().entries, entries).length === 0;
  if (owner === walletOwner() && !isShown) showWalletInUse();
}

/** Copies before it removes, and copying twice changes nothing, so a crash between loses nothing. */
export function adoptGuestWallet(): void {
  if (walletOwner() === GUEST) return;
  addToWallet(entriesOf(GUEST));
  stored.at(GUEST).remove();
}

export function forgetWallet(accountId: string): void {
  forgotten.add(accountId);
  stored.at(accountId).remove();
}
