/** Puts the routes together. The server keeps no state but caches, so several can share a store. */
import multipart from '@fastify/multipart';
import Fastify, { type FastifyInstance } from 'fastify';

import { ownRoutes } from './accounts/ownRoutes';
import { profileRoutes } from './accounts/profileRoutes';
import { signInRoutes } from './accounts/signInRoutes';
import { socialRoutes } from './accounts/socialRoutes';
import { catalogueRoutes } from './catalogue/routes';
import { keepTidy } from './housekeeping';
import { Refusal, sendFailure } from './http/refusal';
import { staticRoutes } from './http/staticRoutes';
import type { ServerOptions } from './options';
import { postRoutes } from './posts/routes';
import { walletRoutes } from './wallet/routes';

const SILENT_CONNECTION_MS = 2 * 60_000;
/** To receive one request: the longest upload on a slow line. */
const WHOLE_REQUEST_MS = 2 * 3_600_000;

/** What these answer depends on who asks, so no cache may keep it. */
async function personalRoutes(
  app: FastifyInstance,
  options: ServerOptions
): Promise<void> {
  await app.register(multipart);
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  // Phones send a bodiless POST with this type, which would otherwise be a 415.
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    (_request, _body, done) => done(null)
  );
  signInRoutes(app, options);
  socialRoutes(app, options);
  ownRoutes(app, options);
  profileRoutes(app, options);
  postRoutes(app, options);
  walletRoutes(app, options);
}

/** The caller listens, and closes the server before the store. */
export async function buildServer(
  options: ServerOptions
): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { level: 'warn' },
    trustProxy: (_address, hop) => hop < options.settings.proxyHops,
    connectionTimeout: SILENT_CONNECTION_MS,
    requestTimeout: WHOLE_REQUEST_MS,
    forceCloseConnections: true,
    frameworkErrors: sendFailure
  });
  app.setErrorHandler(sendFailure);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'There is nothing at this address.');
  });
  await app.register(staticRoutes, options);
  await app.register(catalogueRoutes, options);
  await app.register(personalRoutes, options);
  keepTidy(app, options.store);
  return app;
}
