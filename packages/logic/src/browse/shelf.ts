/** Which packs a player is shown, and what they may do with each. */
import type { Pack, Wallet } from 'shared';

const DAY_MS = 24 * 60 * 60 * 1000;
const NEW_FOR_MS = 7 * DAY_MS;

export function isNewPack(pack: Pack, nowMs: number): boolean {
  return nowMs - Date.parse(pack.releasedAt) < NEW_FOR_MS;
}

/**
 * The listed packs, then downloaded ones that are listed no more. An arcade
 * pack stays a secret until one of its presets is won.
 */
export function shelvePacks(
  listed: readonly Pack[],
  downloaded: readonly Pack[],
  wonPresetIds: readonly string[]
): Pack[] {
  const unshown = new Map(downloaded.map((pack) => [pack.id, pack]));
  const shown = listed.filter(
    (pack) =>
      unshown.delete(pack.id) ||
      pack.sourceType !== 'arcade' ||
      pack.presetIds.some((id) => wonPresetIds.includes(id))
  );
  return [...shown, ...unshown.values()];
}

export type PricedPack = Pick<Pack, 'id' | 'priceCoins' | 'sourceType'>;

export type PackAccess = 'downloaded' | 'won' | 'free' | 'unlocked' | 'locked';

/** A download stays playable whatever the wallet says, as after signing out. */
export function packAccess(
  pack: PricedPack,
  isDownloaded: boolean,
  unlockedPackIds: readonly string[]
): PackAccess {
  if (isDownloaded) return 'downloaded';
  if (pack.sourceType === 'arcade') return 'won';
  if (pack.priceCoins === 0) return 'free';
  return unlockedPackIds.includes(pack.id) ? 'unlocked' : 'locked';
}

/** The pack that the ad shows: one that the player has yet to get, and another each day. */
export function promotedPack(
  listed: readonly Pack[],
  downloaded: Pick<ReadonlySet<string>, 'has'>,
  { adFree, unlockedPackIds }: Pick<Wallet, 'adFree' | 'unlockedPackIds'>,
  nowMs: number
): Pack | undefined {
  if (adFree) return undefined;
  const locked = listed.filter(
    (pack) =>
      packAccess(pack, downloaded.has(pack.id), unlockedPackIds) === 'locked'
  );
  return locked[Math.floor(nowMs / DAY_MS) % locked.length];
}

/**
 * The presets that open, the one last used first. `usedPresetIds` has the
 * latest first. An arcade preset must have been won: now, or when it was used.
 */
export function playablePresetIds(
  pack: Pack,
  wonPresetIds: readonly string[],
  usedPresetIds: readonly string[]
): string[] {
  const used = usedPresetIds.filter((id) => pack.presetIds.includes(id));
  const others = pack.presetIds.filter(
    (id) => pack.sourceType !== 'arcade' || wonPresetIds.includes(id)
  );
  return [...new Set([...used, ...others])];
}
