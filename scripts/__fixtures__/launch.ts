/** Runs a command as a user would, on a free port and a data folder of the test's own. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

const children = [];

export function launch(program, args, { cwd, env }) {
  const settings = { DATABASE_URL: '', HOST: '', PORT: '0', ...env };
  const child = spawn(program, args, {
    cwd,
    env: { ...process.env, ...settings }
  });
  const printed = { out: '', err: '' };
  child.stdout.on('data', (text) => (printed.out += text));
  child.stderr.on('data', (text) => (printed.err += text));
  const ended = once(child, 'close').then(([code]) => ({ code, ...printed }));
  children.push({ child, ended });
  return { child, printed, ended };
}

export async function stopAll() {
  for (const { child, ended } of children.splice(0)) {
    child.kill();
    await ended;
  }
}

export async function until(read) {
  for (;;) {
    const value = await read();
    if (value) return value;
    await setTimeout(100);
  }
}

export async function whenReady(server) {
  const url = await until(() => {
    if (server.child.exitCode !== null) throw new Error(server.printed.err);
    return /^Ready: (http:\/\/127\.0\.0\.1:\d+)$/m.exec(
      server.printed.out
    )?.[1];
  });
  const get = async (path) => (await fetch(url + path)).json();
  return { ...server, url, get };
}
