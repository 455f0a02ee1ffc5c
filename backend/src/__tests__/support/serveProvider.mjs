/** A real OpenID Connect provider on loopback. It is ESM only, so it runs outside Jest. */
import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import Provider from 'oidc-provider';

const ARTEFACTS = ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'];

const { client, people } = JSON.parse(process.argv[2]);
const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const server = createServer().listen(0, '127.0.0.1');
await once(server, 'listening');
const issuer = `http://127.0.0.1:${server.address().port}`;

const provider = new Provider(issuer, {
  clients: [client],
  jwks: { keys: [privateKey.export({ format: 'jwk' })] },
  cookies: { keys: ['not a secret'] },
  claims: { email: ['email', 'email_verified'] },
  features: { devInteractions: { enabled: false } },
  ttl: Object.fromEntries(ARTEFACTS.map((name) => [name, 600])),
  findAccount: (_context, sub) => ({
    accountId: sub,
    claims: () => ({ sub, ...people[sub] })
  })
});

/** The provider's own sign-in page: `x-person` says who is at the keyboard. */
async function interact(request, response) {
  const accountId = request.headers['x-person'];
  let result = { error: 'access_denied' };
  if (accountId) {
    const grant = new provider.Grant({ accountId, clientId: client.client_id });
    grant.addOIDCScope('openid email');
    result = { login: { accountId }, consent: { grantId: await grant.save() } };
  }
  await provider.interactionFinished(request, response, result);
}

const handle = provider.callback();
server.on('request', (request, response) =>
  (request.url.startsWith('/interaction/') ? interact : handle)(
    request,
    response
  )
);
process.on('disconnect', () => process.exit());
process.send(issuer);
