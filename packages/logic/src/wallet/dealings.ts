/** The entries that earning, buying and unlocking add. Adding one twice changes nothing. */
import type { Wallet, WalletEntry } from 'shared';

import { packAccess, type PricedPack } from '../browse/shelf';
import { AD_FREE_ID } from './ledger';

/** None when the pack is already the player's; null when the balance falls short. */
export function unlockEntries(
  wallet: Wallet,
  pack: PricedPack
): WalletEntry[] | null {
  if (packAccess(pack, false, wallet.unlockedPackIds) !== 'locked') return [];
  if (wallet.coins < pack.priceCoins) return null;
  return [{ id: `unlock:${pack.id}`, coins: -pack.priceCoins }];
}

export interface LevelReward {
  id: string;
  rewardCoinsPerStar: number;
  /** Won with the level's first star. */
  prizePresetId?: string;
}

/** Pays only for stars above the best so far. */
export function starEntries(
  wallet: Wallet,
  { id, rewardCoinsPerStar, prizePresetId }: LevelReward,
  stars: number
): WalletEntry[] {
  const entries: WalletEntry[] = [];
  for (let star = (wallet.arcadeProgress[id] ?? 0) + 1; star <= stars; star++) {
    entries.push({ id: `star:${id}:${star}`, coins: rewardCoinsPerStar });
  }
  if (stars > 0 && prizePresetId !== undefined) {
    entries.push({ id: `win:${prizePresetId}`, coins: 0 });
  }
  return entries;
}

export function coinPurchaseEntry(
  purchaseId: string,
  coins: number
): WalletEntry {
  return { id: `purchase:${purchaseId}`, coins };
}

export const AD_FREE_ENTRY: WalletEntry = { id: AD_FREE_ID, coins: 0 };
