/** How a wallet's entries merge, and what they add up to. */
import type { Wallet, WalletEntry } from 'shared';

export const AD_FREE_ID = 'ad-free';
const FORGIVEN_ID = 'forgiven';
const STAR_ID = /^star:(.+):([123])$/;

function sum(entries: readonly WalletEntry[]): number {
  return entries.reduce((total, { coins }) => total + coins, 0);
}

/**
 * The union, sorted by id. Where two disagree, as after a price change, the
 * player gets the better figure. When devices have together overspent, one
 * growing entry forgives the debt, so that it never eats a later purchase and
 * two devices never forgive it twice.
 */
export function mergeEntries(
  ...wallets: (readonly WalletEntry[])[]
): WalletEntry[] {
  const best = new Map<string, number>();
  for (const { id, coins } of wallets.flat()) {
    best.set(id, Math.max(coins, best.get(id) ?? coins));
  }
  const total = [...best.values()].reduce((a, b) => a + b, 0);
  if (total < 0) best.set(FORGIVEN_ID, (best.get(FORGIVEN_ID) ?? 0) - total);
  return [...best]
    .map(([id, coins]) => ({ id, coins }))
    .sort((a, b) => (a.id < b.id ? -1 : 1));
}

/** Those of `entries` that would change `into` by merging. */
export function missingEntries(
  into: readonly WalletEntry[],
  entries: readonly WalletEntry[]
): WalletEntry[] {
  const known = new Map(into.map(({ id, coins }) => [id, coins]));
  return entries.filter(
    ({ id, coins }) => coins > (known.get(id) ?? -Infinity)
  );
}

export function walletOf(unmerged: readonly WalletEntry[]): Wallet {
  const entries = mergeEntries(unmerged);
  const idsAfter = (prefix: string): string[] =>
    entries
      .filter(({ id }) => id.startsWith(prefix))
      .map(({ id }) => id.slice(prefix.length));
  // Entries are sorted, so a level's highest star comes last and wins.
  const stars = entries.flatMap(({ id }): [string, number][] => {
    const [, levelId, star] = STAR_ID.exec(id) ?? [];
    return levelId === undefined ? [] : [[levelId, Number(star)]];
  });
  return {
    coins: sum(entries),
    adFree: entries.some(({ id }) => id === AD_FREE_ID),
    arcadeProgress: Object.fromEntries(stars),
    unlockedPackIds: idsAfter('unlock:'),
    wonPresetIds: idsAfter('win:'),
    entries
  };
}
