/** The ways to sign in, sign-in by email code, and sign-out. */
import type { FastifyInstance } from 'fastify';
import {
  type CodeSent,
  emailFinishSchema,
  emailStartSchema,
  type SignInOptions
} from 'shared';

import { countUse } from '../http/rateLimit';
import { parseInput, Refusal } from '../http/refusal';
import type { ServerOptions } from '../options';
import { codeSender } from './codeSender';
import { issueCode, redeemCode } from './emailCodes';
import { endSession } from './sessions';

export function signInRoutes(
  app: FastifyInstance,
  { store, settings, showCode }: ServerOptions
): void {
  const sender = codeSender(settings, showCode);

  app.get('/auth/options', (): SignInOptions => ({
    codeDelivery: sender?.delivery ?? null,
    providers: settings.providers.map(({ id, name }) => ({ id, name }))
  }));

  // The answer is the same whether or not the address has an account.
  app.post('/auth/email/start', async (request): Promise<CodeSent> => {
    const { email } = parseInput(emailStartSchema, request.body);
    if (!sender) throw new Refusal('mail_unavailable', 'SMTP_URL is not set.');
    if (sender.delivery === 'mail') {
      await countUse(store, 'signInsFromCaller', request.ip);
    }
    await countUse(store, 'codesToAddress', email);
    await countUse(store, 'dailyCodesToAddress', email);
    const code = await issueCode(store, email);
    try {
      await sender.send(email, code);
    } catch (error) {
      request.log.error(`A sign-in code was not sent: ${String(error)}`);
      throw new Refusal('mail_unavailable', 'The code could not be sent.');
    }
    return { codeDelivery: sender.delivery };
  });

  app.post('/auth/email/finish', (request) => {
    const { email, code } = parseInput(emailFinishSchema, request.body);
    return redeemCode(store, email, code);
  });

  app.post('/auth/sign-out', async (request, reply) => {
    await endSession(store, request);
    return reply.code(204).send();
  });
}
