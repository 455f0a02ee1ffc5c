/**
 * Social sign-in through the system browser.
 *
 *   start     the app gets the provider's URL, and a secret to keep
 *   callback  the browser returns from the provider, and is sent on with a code
 *   finish    the app trades code and secret for a session
 *
 * Another app may catch the redirect, so the code is useless without the secret.
 */
import type { FastifyInstance, FastifyRequest } from 'fastify';
import {
  APP_SIGN_IN_URL,
  type SocialAttempt,
  socialFinishSchema,
  type SocialReturn,
  socialStartSchema
} from 'shared';
import { z } from 'zod';

import { countUse } from '../http/rateLimit';
import { parseInput, Refusal } from '../http/refusal';
import type { ServerOptions } from '../options';
import { newSecret, sha256 } from '../store/keys';
import type { Tables } from '../store/tables';
import { transact } from '../store/transact';
import { spentCode } from './emailCodes';
import { authorizationUrl, identityFrom } from './openId';
import { startSession } from './sessions';
import { userForIdentity } from './users';

const CALLBACK_PATH = '/auth/social/callback';
const RETURN_URLS = { app: APP_SIGN_IN_URL, web: '/' };
const ATTEMPT_LIFE_MS = 15 * 60_000;
const CODE_LIFE_MS = 2 * 60_000;

const callbackSchema = z.object({
  state: z.string(),
  error: z.string().optional()
});

/** From the settings, never from the request's headers. */
const callbackUrl = ({ settings }: ServerOptions, request: FastifyRequest) =>
  (settings.publicUrl ?? request.server.listeningOrigin) + CALLBACK_PATH;

function providerNamed({ settings }: ServerOptions, id: string) {
  const provider = settings.providers.find((known) => known.id === id);
  if (!provider) throw new Refusal('not_found', 'There is no such provider.');
  return provider;
}

async function start(
  options: ServerOptions,
  request: FastifyRequest
): Promise<SocialAttempt> {
  const { store } = options;
  const { provider, client } = parseInput(socialStartSchema, request.body);
  await countUse(store, 'signInsFromCaller', request.ip);
  const [state, verifier, secret] = [newSecret(), newSecret(), newSecret()];
  const url = await authorizationUrl(
    providerNamed(options, provider),
    callbackUrl(options, request),
    { state, verifier }
  ).catch((error: Error) => {
    request.log.error(`The provider ${provider} failed: ${error.message}`);
    throw new Refusal('provider_unavailable', 'The provider did not answer.');
  });
  await store.db
    .insertInto('social_attempts')
    .values({
      state_hash: sha256(state),
      secret_hash: sha256(secret),
      provider,
      client,
      verifier,
      expires_at: store.now() + ATTEMPT_LIFE_MS
    })
    .execute();
  return { url, secret };
}

async function outcomeOf(
  options: ServerOptions,
  request: FastifyRequest,
  { provider, verifier, secret_hash, expires_at }: Tables['social_attempts']
): Promise<SocialReturn> {
  const { db, now } = options.store;
  const { state, error } = parseInput(callbackSchema, request.query);
  if (error === 'access_denied') return { signInError: 'cancelled' };
  if (expires_at <= now()) return { signInError: 'failed' };
  const returnedUrl = new URL(callbackUrl(options, request));
  returnedUrl.search = new URL(request.url, returnedUrl).search;
  try {
    const identity = await identityFrom(
      providerNamed(options, provider),
      returnedUrl,
      { state, verifier }
    );
    const signInCode = newSecret();
    const row = { code_hash: sha256(signInCode), secret_hash, ...identity };
    await db
      .insertInto('social_codes')
      .values({ ...row, expires_at: now() + CODE_LIFE_MS })
      .execute();
    return { signInCode };
  } catch (failure) {
    request.log.error(`Sign-in with ${provider} failed: ${String(failure)}`);
    return { signInError: 'failed' };
  }
}

export function socialRoutes(
  app: FastifyInstance,
  options: ServerOptions
): void {
  const { store } = options;

  app.post('/auth/social/start', (request) => start(options, request));

  app.get(CALLBACK_PATH, async (request, reply) => {
    const { state } = parseInput(callbackSchema, request.query);
    const attempt = await store.db
      .deleteFrom('social_attempts')
      .where('state_hash', '=', sha256(state))
      .returningAll()
      .executeTakeFirst();
    if (!attempt) {
      const message = 'This sign-in is over. Start again from the app.';
      throw new Refusal('code_expired', message);
    }
    const query = new URLSearchParams(
      await outcomeOf(options, request, attempt)
    );
    return reply.redirect(`${RETURN_URLS[attempt.client]}?${query.toString()}`);
  });

  app.post('/auth/social/finish', (request) => {
    const { code, secret } = parseInput(socialFinishSchema, request.body);
    const now = store.now();
    return transact(store, async (db) => {
      const identity = await db
        .deleteFrom('social_codes')
        .where('code_hash', '=', sha256(code))
        .where('secret_hash', '=', sha256(secret))
        .where('expires_at', '>', now)
        .returningAll()
        .executeTakeFirst();
      if (!identity) throw spentCode();
      return startSession(db, await userForIdentity(db, now, identity), now);
    });
  });
}
