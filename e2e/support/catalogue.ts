/** A backend of one's own, with fixture packs, that can be stopped and started again. */
import path from 'node:path';
import {
  buildServer,
  openMemoryStore,
  publishPack,
  readSettings,
  type ServerOptions,
  withdrawPack
} from 'backend';

import type { FixturePack } from '../../tools/fixturePacks';

const previewDir = path.join(__dirname, '../../dist/preview');

interface BackendOptions extends Pick<ServerOptions, 'showCode'> {
  /** The operator's settings, as environment variables. */
  env?: Record<string, string>;
}

export async function startCatalogue(
  packs: Pick<FixturePack, 'bundle'>[],
  { env = {}, ...options }: BackendOptions = {}
) {
  const store = await openMemoryStore();
  const publish = ({ bundle }) => publishPack(store, bundle);
  for (const pack of packs) await publish(pack);
  /** The status of each answer to `GET /packs`. */
  const listStatuses: number[] = [];
  let server;

  async function start(port = 0) {
    server = await buildServer({
      store,
      settings: readSettings(env),
      previewDir,
      ...options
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
    restart: () => start(Number(new URL(url).port)),
    async close() {
      await server.close();
      await store.close();
    }
  };
}
