/** Puts the routes together. The server keeps no state but caches, so several can share a store. */
import Fastify, { type FastifyInstance } from 'fastify';

import { catalogueRoutes } from './catalogue/routes';
import { Refusal, sendFailure } from './http/refusal';
import { staticRoutes } from './http/staticRoutes';
import type { Settings } from './settings';
import type { Store } from './store/store';

export interface ServerOptions {
  store: Store;
  settings: Settings;
  /** A built browser preview to serve at `/`. Its `assets/` are cached for ever. */
  previewDir?: string;
  /** Gets each sign-in code when no SMTP_URL is set. By default they are printed. */
  showCode?: (email: string, code: string) => void;
}

/** The caller listens, and closes the server before the store. */
export async function buildServer(
  options: ServerOptions
): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { level: 'warn' },
    trustProxy: (_address, hop) => hop < options.settings.proxyHops,
    forceCloseConnections: true,
    frameworkErrors: sendFailure
  });
  app.setErrorHandler(sendFailure);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'There is nothing at this address.');
  });
  await app.register(staticRoutes, options);
  await app.register(catalogueRoutes, options);
  return app;
}
