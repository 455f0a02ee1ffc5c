/** Sign-in by a code that is sent to an address. Both steps reject with an `ApiFailure`. */
import { type CodeSent, codeSentSchema, sessionSchema } from 'shared';

import { request } from '../lib/api';
import { changeSession } from './session';

export function sendCode(email: string): Promise<CodeSent> {
  return request(codeSentSchema, {
    method: 'POST',
    url: '/auth/email/start',
    data: { email }
  });
}

export async function signInWithCode(
  email: string,
  code: string
): Promise<void> {
  const session = await request(sessionSchema, {
    method: 'POST',
    url: '/auth/email/finish',
    data: { email, code }
  });
  changeSession(session, 'signedIn');
}
