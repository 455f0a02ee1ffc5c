/** Sign-in at an OpenID provider: out through the system browser, and back by a link. */
import {
  sessionSchema,
  socialAttemptSchema,
  type SocialReturn,
  socialReturnSchema
} from 'shared';
import { create } from 'zustand';

import { showToast } from '../components';
import { t } from '../i18n';
import { ApiFailure, request } from '../lib/api';
import { describeFailure } from '../lib/describeFailure';
import { requireSignIn } from './requireSignIn';
import { changeSession, currentAccount } from './session';
import {
  type Attempt,
  goBackTo,
  keepAttempt,
  placeUnderSignIn,
  takeAttempt
} from './socialAttempt';
import { CLIENT, launchQuery, onReturn, openBrowser } from './systemBrowser';

/** True while the browser's answer is being traded for a session. */
export const useIsReturning = create<boolean>(() => false);

export async function startSocialSignIn(provider: string): Promise<void> {
  const askedAt = placeUnderSignIn();
  const { url, secret } = await request(socialAttemptSchema, {
    method: 'POST',
    url: '/auth/social/start',
    data: { provider, client: CLIENT }
  });
  keepAttempt({ secret, askedAt });
  await openBrowser(url);
}

async function finish(answer: SocialReturn, secret: string): Promise<void> {
  if ('signInError' in answer) {
    return showToast(t(`account.social.${answer.signInError}`));
  }
  useIsReturning.setState(true, true);
  try {
    const session = await request(sessionSchema, {
      method: 'POST',
      url: '/auth/social/finish',
      data: { code: answer.signInCode, secret }
    });
    changeSession(session, 'signedIn');
  } catch (error) {
    const isSpent =
      error instanceof ApiFailure && error.code === 'code_expired';
    showToast(isSpent ? t('account.social.failed') : describeFailure(error));
  } finally {
    useIsReturning.setState(false, true);
  }
}

/** Answers with the attempt that `query` ends. A link that nobody here asked for does nothing. */
function receive(query: string): Attempt | undefined {
  const [, key = '', value] =
    /(?:^|[?&])(signIn\w+)=([\w-]+)/.exec(query) ?? [];
  const answer = socialReturnSchema.safeParse({ [key]: value }).data;
  const attempt = answer && takeAttempt();
  if (!answer || !attempt || currentAccount()) return undefined;
  void finish(answer, attempt.secret);
  return attempt;
}

async function watchReturns(): Promise<boolean> {
  onReturn(receive);
  const attempt = receive(await launchQuery());
  if (!attempt) return false;
  await goBackTo(attempt.askedAt);
  void requireSignIn();
  return true;
}

let launch: Promise<boolean> | undefined;

/**
 * Starts listening for the browser's return. Resolves true if that return is
 * what launched the app, once the screen that asked is open again.
 */
export function resumeSignIn(): Promise<boolean> {
  return (launch ??= watchReturns());
}
