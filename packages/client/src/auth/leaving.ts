/** The two ways to leave an account. */
import { z } from 'zod';

import { request } from '../lib/api';
import { changeSession, currentAccount } from './session';

/** Immediate, also offline: the phone forgets the token whether or not the backend hears. */
export function signOut(): void {
  if (!currentAccount()) return;
  request(z.unknown(), { method: 'POST', url: '/auth/sign-out' }).catch(
    () => undefined
  );
  changeSession(null, 'signedOut');
}

/** Rejects, changing nothing, unless the backend has deleted the account. */
export async function deleteAccount(): Promise<void> {
  const leaving = currentAccount();
  await request(z.unknown(), { method: 'DELETE', url: '/me' });
  if (currentAccount()?.id === leaving?.id) changeSession(null, 'deleted');
}
