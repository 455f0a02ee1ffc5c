/** Who is signed in. It is read from disk at launch, and kept out of backups. */
import { type Session, sessionSchema, type User } from 'shared';

import { files } from '../data/files';
import { storageArea, storedValue } from '../data/keyValue';
import { storedState } from '../data/storedState';
import { reportError } from '../lib/crashReports';

export interface AccountChange {
  account: User | null;
  previous: User | null;
  /** A session that the backend ended counts as `signedOut`. */
  reason: 'signedIn' | 'signedOut' | 'deleted';
}

/** Android's transfer rules exclude the folder by this name. */
export const secretArea = storageArea(
  'session',
  files.unbackedFolder('no-backup')
);

const session = storedState<Session | null>(
  storedValue(
    { key: 'session', version: 1, schema: sessionSchema.nullable() },
    secretArea
  ),
  null
);
const listeners = new Set<(change: AccountChange) => void>();

export const currentSession = session.get;

export function currentAccount(): User | null {
  return session.get()?.user ?? null;
}

export function useAccount(): User | null {
  return session.useValue()?.user ?? null;
}

/** Tells of each sign-in and sign-out once it has happened, but not of a new handle or avatar. */
export function onAccountChange(
  listener: (change: AccountChange) => void
): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function changeSession(
  next: Session | null,
  reason: AccountChange['reason']
): void {
  const previous = currentAccount();
  session.set(next);
  for (const listener of listeners) {
    try {
      listener({ account: currentAccount(), previous, reason });
    } catch (error) {
      reportError(error);
    }
  }
}

/** Takes a new handle or avatar. An answer about another account is ignored. */
export function noteAccountChanged({ id, handle, avatarUrl }: User): void {
  const current = session.get();
  if (current?.user.id !== id) return;
  if (current.user.handle === handle && current.user.avatarUrl === avatarUrl)
    return;
  session.set({ ...current, user: { id, handle, avatarUrl } });
}
