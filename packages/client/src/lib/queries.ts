/**
 * Server data. Lists paint from their stored copy at once and then refresh;
 * they refresh again when the app comes back online or to the foreground.
 */
import {
  focusManager,
  onlineManager,
  QueryClient,
  type UseQueryOptions
} from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { StoredValue } from '../data/keyValue';
import { onConnectionChange } from './connection';
import { reportError } from './crashReports';

export const queryClient = new QueryClient({
  defaultOptions: {
    // A failure shows at once, with its own Retry, instead of pausing unseen.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: 'always',
      retry: false,
      staleTime: 30_000
    },
    mutations: { networkMode: 'always' }
  }
});

export function refreshQueriesWithApp(): void {
  onlineManager.setEventListener(onConnectionChange);
  focusManager.setEventListener((setFocused) => {
    const watch = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active')
    );
    return () => watch.remove();
  });
}

/** Options for `useQuery` that start from `stored` and keep it up to date. */
export function cachedQuery<Data>(
  queryKey: string[],
  stored: StoredValue<Data>,
  fetchData: (signal: AbortSignal) => Promise<Data>
): UseQueryOptions<Data> {
  return {
    queryKey,
    initialData: stored.read,
    initialDataUpdatedAt: 0,
    async queryFn({ signal }) {
      const data = await fetchData(signal);
      try {
        stored.write(data);
      } catch (error) {
        // A full disk costs the cache, not the list.
        reportError(error);
      }
      return data;
    }
  };
}
