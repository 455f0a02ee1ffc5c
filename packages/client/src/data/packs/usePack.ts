/** One pack, whether the backend lists it, the disk has it, or both. */
import type { Pack } from 'shared';

import { useCatalogue } from './catalogue';
import { type InstalledPack, useInstalledPacks } from './installed';

export interface FoundPack {
  /** The backend's listing, or else the downloaded one. */
  pack?: Pack;
  installed?: InstalledPack;
  /** It is too early to say that the pack is missing. */
  isLoading: boolean;
}

export function usePack(packId: string): FoundPack {
  const catalogue = useCatalogue();
  const installedPacks = useInstalledPacks();
  const installed = installedPacks?.get(packId);
  const pack =
    catalogue.data?.find(({ id }) => id === packId) ?? installed?.pack;
  const isLoading = !installedPacks || (!pack && catalogue.isFetching);
  return { pack, installed, isLoading };
}
