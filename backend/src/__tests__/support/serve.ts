/** A backend as a process of its own, for tests and benchmarks that kill or measure it. */
import { buildServer, openStore, readSettings } from '../..';

async function serve() {
  const settings = readSettings(process.env);
  const app = await buildServer({ store: await openStore(settings), settings });
  process.on('disconnect', () => process.exit());
  process.send(await app.listen({ port: 0, host: '127.0.0.1' }));
}

void serve();
