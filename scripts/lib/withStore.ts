import { openStore, readSettings, type Store } from 'backend';

/** Runs `work` on the store that the settings name. The backend may be running. */
export async function withStore<T>(
  work: (store: Store) => Promise<T>
): Promise<T> {
  const store = await openStore(readSettings(process.env));
  try {
    return await work(store);
  } finally {
    await store.close();
  }
}
