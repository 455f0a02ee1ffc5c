/** What Library shows: the catalogue and the downloads, through the filter. */
import { type Browsed, browsePacks, indexPacks, shelvePacks } from 'logic';
import { useMemo, useState } from 'react';

import { useCatalogue, useInstalledPacks } from '../../data/packs';
import { useWallet } from '../../data/wallet';
import { useIsOnline } from '../../lib/connection';
import { useChoices } from './filterState';

/** Why there would be nothing to show. */
export type Absence = 'loading' | 'noMatch' | 'offline' | 'failed' | 'bare';

export interface Library extends Browsed {
  absence: Absence;
  /** The backend refused to refresh a list that is still shown. */
  isStale: boolean;
  /** Only while a refresh that the player asked for is under way. */
  isRefreshing: boolean;
  refresh: () => void;
}

export function useLibrary(): Library {
  const { data, isError, isPending, refetch } = useCatalogue();
  const installed = useInstalledPacks();
  const { wonPresetIds } = useWallet();
  const isOnline = useIsOnline();
  const choices = useChoices();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const shelf = useMemo(() => {
    const downloaded = [...(installed?.values() ?? [])].map(({ pack }) => pack);
    return shelvePacks((isOnline && data) || [], downloaded, wonPresetIds);
  }, [data, installed, isOnline, wonPresetIds]);
  const index = useMemo(() => indexPacks(shelf), [shelf]);
  const browsed = useMemo(
    () => browsePacks(index, choices, choices.sort, installed ?? new Set()),
    [index, choices, installed]
  );

  function absence(): Absence {
    if (!installed || (isOnline && isPending)) return 'loading';
    if (shelf.length > 0) return 'noMatch';
    if (!isOnline) return 'offline';
    return isError ? 'failed' : 'bare';
  }

  return {
    ...browsed,
    // Until the disk has answered, the order and the badges would be guesses.
    packs: installed ? browsed.packs : [],
    absence: absence(),
    isStale: isOnline && isError && shelf.length > 0,
    isRefreshing,
    refresh() {
      setIsRefreshing(true);
      void refetch().finally(() => setIsRefreshing(false));
    }
  };
}
