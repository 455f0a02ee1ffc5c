/** Pays a finished level's new stars into the wallet, and remembers what that was. */
import { type ArcadeLevel, type Score, starEntries } from 'logic';
import { useState } from 'react';

import { addToWallet, useWallet } from '../../data/wallet';
import { reportError } from '../../lib/crashReports';

export interface Reward {
  coins: number;
  /** This run won the level's preset. */
  hasWonPrize: boolean;
  /** The disk refused it. Claiming the same score again tries once more. */
  isUnsaved: boolean;
}

const NOTHING: Reward = { coins: 0, hasWonPrize: false, isUnsaved: false };

export function useReward(
  level: ArcadeLevel
): [Reward, (score: Score) => void] {
  const wallet = useWallet();
  const [reward, setReward] = useState(NOTHING);

  function claim({ stars }: Score): void {
    const entries = starEntries(wallet, level, stars);
    try {
      addToWallet(entries);
    } catch (error) {
      reportError(error);
      return setReward({ ...NOTHING, isUnsaved: true });
    }
    const { prizePresetId } = level;
    setReward({
      coins: entries.reduce((sum, { coins }) => sum + coins, 0),
      hasWonPrize:
        stars > 0 &&
        prizePresetId !== undefined &&
        !wallet.wonPresetIds.includes(prizePresetId),
      isUnsaved: false
    });
  }
  return [reward, claim];
}
