/** Servers as processes of their own. Each sends its address once it listens. */
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

export async function startServer(file, args, options) {
  const child = fork(join(__dirname, file), args, options);
  const exited = once(child, 'exit');
  const [url] = await Promise.race([once(child, 'message'), exited]);
  if (typeof url !== 'string') throw new Error(`${file} did not start.`);
  return {
    url,
    pid: child.pid,
    async kill() {
      child.kill('SIGKILL');
      await exited;
    }
  };
}

/** A backend on a store's settings. */
export const startProcess = ({ DATA_DIR, DATABASE_URL }) =>
  startServer('serve.ts', [], {
    env: { PATH: process.env.PATH, DATA_DIR, DATABASE_URL },
    execArgv: ['--require', 'tsx/cjs']
  });
