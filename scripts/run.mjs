#!/usr/bin/env node
/**
 * The way into every command. It needs only Node, so that a fresh clone works,
 * and keeps to old syntax, so that an old Node gets a message and not a crash.
 */
import { spawnSync } from 'child_process';
import { createHash } from 'crypto';
import { existsSync, readFileSync, writeFileSync } from 'fs';
import { createRequire } from 'module';
import { createServer } from 'net';
import { fileURLToPath } from 'url';

const SERVING_COMMANDS = ['start', 'backend:memory'];

const require = createRequire(import.meta.url);
const inRoot = (name) => fileURLToPath(new URL(`../${name}`, import.meta.url));
const project = require('../package.json');

function fail(message) {
  console.error(message);
  process.exit(1);
}

function checkNode() {
  const needed = project.engines.node.replace('>=', '');
  const found = process.versions.node;
  if (found.localeCompare(needed, 'en', { numeric: true }) < 0) {
    fail(`This needs Node ${needed} or newer, and found ${found}.`);
  }
}

/** Before installing and building. The backend reports any other fault. */
function checkPort() {
  const port = Number(process.env.PORT || 8080);
  const host = process.env.HOST || '127.0.0.1';
  return new Promise((resolve) => {
    const probe = createServer().on('error', ({ code }) => {
      if (code !== 'EADDRINUSE') return resolve();
      fail(`Port ${port} is in use on ${host}. Set PORT to a free one.`);
    });
    probe.listen(port, host, () => probe.close(resolve));
  }).catch(() => {});
}

/** An installed package has no lockfile: npm has brought its dependencies. */
function install() {
  if (!existsSync(inRoot('yarn.lock'))) return;
  const stampFile = inRoot('node_modules/.installed');
  const stamp = createHash('sha256')
    .update(readFileSync(inRoot('yarn.lock')))
    .update(process.platform + process.arch)
    .digest('hex');
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp)
    return;

  console.error('Installing dependencies…');
  const yarn = project.packageManager.replace('yarn', '@yarnpkg/cli-dist');
  const { status, stdout, stderr } = spawnSync(
    `npx -y -p ${yarn} yarn install --immutable`,
    { cwd: inRoot(''), shell: true, encoding: 'utf8', maxBuffer: Infinity }
  );
  if (status !== 0) fail(`${stdout}${stderr}Installing failed.`);
  writeFileSync(stampFile, stamp);
}

async function main() {
  checkNode();
  if (SERVING_COMMANDS.includes(process.argv[2])) await checkPort();
  install();
  require('tsx/cjs');
  require('./main.ts');
}

main().catch(fail);
