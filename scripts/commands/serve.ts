/** `start` and `backend:memory`: the API and the browser preview on one port. */
import { once } from 'node:events';
import { type AddressInfo, isIPv6 } from 'node:net';
import {
  buildServer,
  openMemoryStore,
  openStore,
  readSettings,
  seedDemoPosts,
  type Settings,
  type Store
} from 'backend';
import type { Command } from 'commander';

import { seedOtherPacks, seedStarter, seedTutorials } from '../catalogue/seed';
import { buildPreview } from '../dev/preview';
import { IS_CHECKOUT, PREVIEW_DIR } from '../lib/paths';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const PARENT_CHECK_MS = 200;

/** Ctrl-C can arrive twice, from the terminal and from npm, so it is always caught. */
function stopSignal(): AbortSignal {
  const controller = new AbortController();
  for (const name of STOP_SIGNALS) process.on(name, () => controller.abort());
  if (process.env.npm_lifecycle_event) {
    // A killed npm takes down the shell between us, which passes nothing on.
    const shell = process.ppid;
    const watch = (): unknown => process.ppid === shell || controller.abort();
    setInterval(watch, PARENT_CHECK_MS).unref();
  }
  return controller.signal;
}

function browserUrl({ address, port }: AddressInfo): string {
  const host = /^(0\.0\.0\.0|::)$/.test(address) ? '127.0.0.1' : address;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

/** Each part runs to its end, so that none is left half done when another fails. */
async function prepare(store: Store, signal: AbortSignal): Promise<void> {
  const parts = [
    IS_CHECKOUT && buildPreview(signal),
    seedStarter(store, signal),
    seedTutorials(store)
  ].filter((part) => part !== false);
  await Promise.allSettled(parts);
  await Promise.all(parts);
}

async function serve(
  open: (settings: Settings) => Promise<Store>,
  addContent?: (store: Store) => Promise<void>
): Promise<void> {
  const settings = readSettings(process.env);
  const signal = stopSignal();
  const stopped = once(signal, 'abort');
  const store = await open(settings);
  try {
    await prepare(store, signal);
    await addContent?.(store);
    const app = await buildServer({ store, settings, previewDir: PREVIEW_DIR });
    try {
      await app.listen({ port: settings.port, host: settings.host });
      console.log(`Ready: ${browserUrl(app.server.address() as AddressInfo)}`);
      await Promise.all([seedOtherPacks(store, signal), stopped]);
    } finally {
      await app.close();
    }
  } catch (error) {
    if (!signal.aborted) throw error;
  } finally {
    await store.close();
  }
}

export function addServeCommands(program: Command): void {
  program
    .command('start')
    .description('serve the API and the browser preview')
    .action(() => serve(openStore));
  program
    .command('backend:memory')
    .description(
      'the same, with demo posts, on a database that lives in memory'
    )
    .action(() => serve(openMemoryStore, seedDemoPosts));
}
