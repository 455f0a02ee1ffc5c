/** Which packs a player is shown, and what they may do with each. */
import type { Pack } from 'shared';

const NEW_FOR_MS = 7 * 24 * 60 * 60 * 1000;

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

export type PackAccess = 'downloaded' | 'won' | 'free' | 'unlocked' | 'locked';

/** A download stays playable whatever the wallet says, as after signing out. */
export function packAccess(
  pack: Pack,
  isDownloaded: boolean,
  unlockedPackIds: readonly string[]
): PackAccess {
  if (isDownloaded) return 'downloaded';
  if (pack.sourceType === 'arcade') return 'won';
  if (pack.priceCoins === 0) return 'free';
  return unlockedPackIds.includes(pack.id) ? 'unlocked' : 'locked';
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
