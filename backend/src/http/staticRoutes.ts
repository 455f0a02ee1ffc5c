/** Files from disk, with range requests: the media, and the browser preview if there is one. */
import { join, resolve, sep } from 'node:path';
import serveFiles, { type FastifyStaticOptions } from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { CATALOGUE_FOLDER } from '../store/files';
import type { Store } from '../store/store';

const FOR_EVER = 'public, max-age=31536000, immutable';

/** Serves `root`, letting caches keep for ever what is in its `hashedFolder`. */
function cachedFiles(
  root: string,
  hashedFolder: string,
  otherwise: string
): FastifyStaticOptions {
  const hashed = join(root, hashedFolder) + sep;
  return {
    root,
    decorateReply: false,
    cacheControl: false,
    setHeaders(response, path) {
      const policy = path.startsWith(hashed) ? FOR_EVER : otherwise;
      response.setHeader('cache-control', policy);
      response.setHeader('vary', 'accept-encoding');
      response.setHeader('x-content-type-options', 'nosniff');
    }
  };
}

export async function staticRoutes(
  app: FastifyInstance,
  { store, previewDir }: { store: Store; previewDir?: string }
): Promise<void> {
  // Shared caches never hold what people upload, since they may delete it.
  const uploads = 'private, max-age=86400';
  await app.register(serveFiles, {
    ...cachedFiles(resolve(store.mediaDir), CATALOGUE_FOLDER, uploads),
    prefix: '/media/',
    index: false
  });
  if (!previewDir) return;
  await app.register(serveFiles, {
    ...cachedFiles(resolve(previewDir), 'assets', 'no-cache'),
    preCompressed: true
  });
}
