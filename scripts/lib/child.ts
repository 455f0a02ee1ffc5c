/** Child processes that never outlive this one. */
import {
  type ChildProcess,
  spawn,
  type SpawnOptions
} from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { ROOT } from './paths';

const running = new Set<ChildProcess>();
process.once('exit', () => running.forEach((child) => child.kill()));

/** Waits for `child`. If it fails, the error holds whatever it printed to us. */
export async function finished(
  child: ChildProcess,
  what: string
): Promise<void> {
  let printed = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.on('data', (chunk) => (printed += String(chunk)));
  }
  running.add(child);
  await once(child, 'close').finally(() => running.delete(child));
  if (child.exitCode !== 0) throw new Error(`${printed}${what} failed.`);
}

/** Runs a program, from the root and on this terminal unless told otherwise. */
export function run(
  [program = '', ...args]: string[],
  { label, ...options }: SpawnOptions & { label?: string } = {}
): Promise<void> {
  const child = spawn(program, args, {
    cwd: ROOT,
    stdio: 'inherit',
    ...options
  });
  const name = program === process.execPath ? args[0] : program;
  return finished(child, label ?? path.basename(name ?? program));
}
