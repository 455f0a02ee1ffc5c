/** Adds the token to the backend client's requests, and drops it when it is refused. */
import { isAxiosError } from 'axios';
import { ERROR_STATUS } from 'shared';

import { showToast } from '../components';
import { t } from '../i18n';
import { http } from '../lib/api';
import { navigationRef } from '../navigation/navigationRef';
import { requireSignIn } from './requireSignIn';
import { changeSession, currentSession } from './session';

/** Anywhere else the refused call ran in the background, and must not interrupt. */
const ACCOUNT_SCREENS = ['Community', 'Profile', 'Review', 'Store'];

function authorization(): string | undefined {
  const session = currentSession();
  return session ? `Bearer ${session.token}` : undefined;
}

function isTokenRefused(error: unknown): boolean {
  if (!isAxiosError(error)) return false;
  const sent = error.config?.headers.get('Authorization');
  return (
    error.response?.status === ERROR_STATUS.unauthorized &&
    sent !== undefined &&
    // A late refusal of an old token says nothing about this session.
    sent === authorization()
  );
}

function expire(): void {
  changeSession(null, 'signedOut');
  showToast(t('account.expired'));
  const screen = navigationRef.isReady() && navigationRef.getCurrentRoute();
  if (screen && ACCOUNT_SCREENS.includes(screen.name)) void requireSignIn();
}

export function attachToken(): void {
  http.interceptors.request.use(
    (config) => {
      config.headers.set('Authorization', authorization());
      return config;
    },
    null,
    // A request belongs to the account that was signed in when it was made.
    { synchronous: true }
  );
  http.interceptors.response.use(null, (error: unknown) => {
    if (isTokenRefused(error)) expire();
    throw error;
  });
}
