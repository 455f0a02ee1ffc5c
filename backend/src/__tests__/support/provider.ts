/** Starts an OpenID Connect provider, and plays the browser that signs in at it. */
import { startServer } from './process';

/** `people` maps each subject to its claims. */
export async function startProvider(people, redirectUri) {
  const client = {
    client_id: 'beats',
    client_secret: 'not a secret',
    redirect_uris: [redirectUri]
  };
  const { url: issuer, kill } = await startServer(
    'serveProvider.mjs',
    [JSON.stringify({ client, people })],
    { silent: true, execArgv: [] }
  );
  return {
    env: {
      OIDC_CLUB_ISSUER: issuer,
      OIDC_CLUB_CLIENT_ID: client.client_id,
      OIDC_CLUB_CLIENT_SECRET: client.client_secret
    },
    /** Follows redirects within the provider, and answers with the URL that leaves it. */
    async browse(startUrl, person) {
      const cookies = [];
      let url = new URL(startUrl);
      while (url.origin === issuer) {
        const { headers } = await fetch(url, {
          redirect: 'manual',
          headers: { cookie: cookies.join('; '), 'x-person': person }
        });
        cookies.unshift(
          ...headers.getSetCookie().map((line) => line.split(';')[0])
        );
        url = new URL(headers.get('location') ?? 'about:blank', url);
      }
      return url;
    },
    stop: kill
  };
}
