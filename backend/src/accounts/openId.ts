/** The conversation with an OpenID Connect provider: the authorization code flow, with PKCE. */
import * as oidc from 'openid-client';
import { emailSchema } from 'shared';
import { z } from 'zod';

import type { ProviderSettings } from '../settings';
import type { Identity } from './users';

const TIMEOUT_SECONDS = 8;

/** What ties the provider's answer to the request that we made. */
export interface Challenge {
  state: string;
  verifier: string;
}

/** Asked anew each time: sign-ins are rare, and a provider that was down needs no restart. */
function discover(provider: ProviderSettings): Promise<oidc.Configuration> {
  const issuer = new URL(provider.issuer);
  const { clientId, clientSecret } = provider;
  return oidc.discovery(issuer, clientId, clientSecret, undefined, {
    timeout: TIMEOUT_SECONDS,
    // The settings let plain http through only on loopback.
    execute: issuer.protocol === 'http:' ? [oidc.allowInsecureRequests] : []
  });
}

export async function authorizationUrl(
  provider: ProviderSettings,
  callbackUrl: string,
  { state, verifier }: Challenge
): Promise<string> {
  return oidc.buildAuthorizationUrl(await discover(provider), {
    redirect_uri: callbackUrl,
    scope: 'openid email',
    state,
    code_challenge: await oidc.calculatePKCECodeChallenge(verifier),
    code_challenge_method: 'S256'
  }).href;
}

/** Trades the code in `returnedUrl` for who signed in. */
export async function identityFrom(
  provider: ProviderSettings,
  returnedUrl: URL,
  { state, verifier }: Challenge
): Promise<Identity> {
  const config = await discover(provider);
  const tokens = await oidc.authorizationCodeGrant(config, returnedUrl, {
    expectedState: state,
    pkceCodeVerifier: verifier,
    idTokenExpected: true
  });
  const idToken = tokens.claims() as oidc.IDToken;
  // Providers put the address either in the ID token or behind this call.
  const claims =
    idToken.email || !config.serverMetadata().userinfo_endpoint
      ? idToken
      : await oidc.fetchUserInfo(config, tokens.access_token, idToken.sub);
  const verified = claims.email_verified === true ? claims.email : null;
  // Checked before it is lower-cased, which turns some other letters into ASCII.
  const email = z.email().pipe(emailSchema).safeParse(verified).data ?? null;
  return { issuer: idToken.iss, subject: idToken.sub, email };
}
