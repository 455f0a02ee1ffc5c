/** A real PostgreSQL in a temporary folder, reached through a socket in that folder. */
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync
} from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import pg from 'pg';

const DEBIAN_HOME = '/usr/lib/postgresql';

function programFolder() {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME) : [];
  const folder = [
    ...process.env.PATH.split(delimiter),
    ...versions.map((version) => join(DEBIAN_HOME, version, 'bin'))
  ].find((path) => existsSync(join(path, 'initdb')));
  if (!folder) throw new Error('Install PostgreSQL: no initdb was found.');
  return folder;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid() !== 0) return {};
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

export async function startPostgres() {
  const programs = programFolder();
  const folder = mkdtempSync(join(tmpdir(), 'postgres-'));
  const user = unprivilegedUser();
  if (user.uid) chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder, env: { LC_ALL: 'C' } };
  const words = (line) => line.split(' ');
  execFileSync(
    join(programs, 'initdb'),
    words('-D data -U postgres -A trust -E UTF8 --no-sync'),
    options
  );
  const server = spawn(
    join(programs, 'postgres'),
    [...words('-D data -F -c listen_addresses= -k'), folder],
    { ...options, stdio: ['ignore', 'ignore', 'pipe'] }
  );
  await new Promise((resolve, reject) => {
    let log = '';
    server.on('exit', () => reject(new Error(log)));
    server.stderr.on('data', (text) => {
      log += text;
      if (log.includes('ready to accept connections')) resolve();
    });
  });
  const urlOf = (name) => `postgres://postgres@/${name}?host=${folder}`;
  const admin = new pg.Client(urlOf('postgres'));
  await admin.connect();
  let databases = 0;
  return {
    async newDatabaseUrl() {
      const name = `test_${databases++}`;
      await admin.query(`create database ${name}`);
      return urlOf(name);
    },
    async stop() {
      await admin.end();
      server.kill('SIGQUIT');
      await once(server, 'exit');
      rmSync(folder, { recursive: true, force: true });
    }
  };
}
