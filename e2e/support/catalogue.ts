/** A backend of one's own, with fixture packs, that can be stopped and started again. */
import path from 'node:path';
import {
  buildServer,
  openMemoryStore,
  publishPack,
  readSettings,
  withdrawPack
} from 'backend';

import type { FixturePack } from '../../tools/fixturePacks';

const previewDir = path.join(__dirname, '../../dist/preview');

interface BackendOptions {
  /** The operator's settings, as environment variables. */
  env?: Record<string, string>;
}

export async function startCatalogue(
  packs: Pick<FixturePack, 'bundle'>[],
  { env }: BackendOptions = {}
) {
  const store = await openMemoryStore();
  const publish = ({ bundle }) => publishPack(store, bundle);
  for (const pack of packs) await publish(pack);
  /** The status of each answer to `GET /packs`. */
  const listStatuses: number[] = [];
  const codes = new Map<string, string>();
  let server;

  async function start(port = 0, settings = env ?? {}) {
    server = await buildServer({
      store,
      settings: readSettings(settings),
      previewDir,
      showCode: (email, code) => codes.set(email, code)
    });
    server.server.on('request', (request, response) => {
      if (!request.url.startsWith('/packs')) return;
      response.on('finish', () => listStatuses.push(response.statusCode));
    });
    return server.listen({ port, host: '127.0.0.1' });
  }

  const url: string = await start();
  return {
    url,
    store,
    listStatuses,
    publish,
    withdraw: (id: string) => withdrawPack(store, id),
    stop: () => server.close(),
    restart: (newEnv?) => start(Number(new URL(url).port), newEnv),
    /** The last sign-in code for an address. */
    codeFor: (email: string) => codes.get(email),
    async close() {
      await server.close();
      await store.close();
    }
  };
}
