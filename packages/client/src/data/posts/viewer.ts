/** Who is looking: an account's id, or null for a guest. */
import { currentAccount, useAccount } from '../../auth';

/** Starts the key of every query whose answer depends on the viewer. */
export const COMMUNITY_KEY = 'community';

export function viewerIdNow(): string | null {
  return currentAccount()?.id ?? null;
}

export function useViewerId(): string | null {
  return useAccount()?.id ?? null;
}
