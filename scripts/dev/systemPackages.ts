/** The programs that tests need beyond Node, installed through apt-get where it can. */
import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { run } from '../lib/child';

const DEBIAN_POSTGRES_DIR = '/usr/lib/postgresql';

function isOnPath(program: string): boolean {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .some((folder) => existsSync(path.join(folder, program)));
}

function hasDebianPostgres(): boolean {
  return (
    existsSync(DEBIAN_POSTGRES_DIR) &&
    readdirSync(DEBIAN_POSTGRES_DIR).some((version) =>
      existsSync(path.join(DEBIAN_POSTGRES_DIR, version, 'bin/initdb'))
    )
  );
}

/** By Debian's name for the package. */
const IS_PRESENT = {
  // Elsewhere the tests use Playwright's own.
  chromium: () => process.platform !== 'linux' || isOnPath('chromium'),
  cmake: () => isOnPath('cmake'),
  ffmpeg: () => isOnPath('ffmpeg'),
  'g++': () => isOnPath('c++'),
  make: () => isOnPath('make'),
  procps: () => isOnPath('ps'),
  postgresql: () => isOnPath('initdb') || hasDebianPostgres()
};
export type SystemPackage = keyof typeof IS_PRESENT;

/** Nothing where apt-get is absent, or would have to ask for a password. */
function aptGet(): string[] | undefined {
  if (!isOnPath('apt-get')) return undefined;
  const command = ['env', 'DEBIAN_FRONTEND=noninteractive', 'apt-get', '-qq'];
  if (process.getuid?.() === 0) return command;
  const maySudo = spawnSync('sudo', ['-n', 'true']).status === 0;
  return maySudo ? ['sudo', '-n', ...command] : undefined;
}

export async function requirePackages(needed: SystemPackage[]): Promise<void> {
  const missing = [...new Set(needed)].filter((name) => !IS_PRESENT[name]());
  if (missing.length === 0) return;
  const apt = aptGet();
  if (!apt) {
    throw new Error(
      `Install these first: ${missing.join(', ')}. On Debian: sudo apt-get install ${missing.join(' ')}`
    );
  }
  console.error(`Installing ${missing.join(', ')} with apt-get…`);
  const install = ['install', '-y', '--no-install-recommends', ...missing];
  for (const args of [['update'], install]) {
    await run([...apt, ...args], {
      stdio: 'pipe',
      label: `apt-get ${args.join(' ')}`
    });
  }
}
