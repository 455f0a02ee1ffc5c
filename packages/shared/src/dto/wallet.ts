/**
 * A wallet is a set of entries with stable ids, so that two of them merge with
 * no clock and no order. The balance is their sum.
 */
import { z } from 'zod';

import { contentIdSchema } from './id';

export const MAX_WALLET_ENTRIES = 20_000;

export const walletEntrySchema = z.object({
  /**
   * `star:<level>:<n>`, `win:<preset>`, `unlock:<pack>`, `purchase:<id>`,
   * `ad-free` or `forgiven`. Kinds from a later release are kept as they are.
   */
  id: z.string().regex(/^[a-z][\w:.-]{0,119}$/),
  /** Negative for an unlock. */
  coins: z.int().min(-1e9).max(1e9)
});
export type WalletEntry = z.infer<typeof walletEntrySchema>;

export const walletEntriesSchema = z
  .array(walletEntrySchema)
  .max(MAX_WALLET_ENTRIES);

/** All but `entries` is worked out from them. */
export const walletSchema = z.object({
  coins: z.int().nonnegative(),
  adFree: z.boolean(),
  /** Best stars by level id. */
  arcadeProgress: z.record(z.string(), z.int().min(0).max(3)),
  unlockedPackIds: z.array(z.string()),
  wonPresetIds: z.array(z.string()),
  entries: walletEntriesSchema
});
export type Wallet = z.infer<typeof walletSchema>;

export const walletMergeSchema = z.object({ entries: walletEntriesSchema });
export type WalletMerge = z.infer<typeof walletMergeSchema>;

export const walletUnlockSchema = z.object({
  packId: contentIdSchema,
  /** The price that the player was shown. A higher one is refused, not charged. */
  maxCoins: z.int().nonnegative().optional()
});
export type WalletUnlock = z.infer<typeof walletUnlockSchema>;
