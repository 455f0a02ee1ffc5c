/**
 * Makes the tarball that serves and publishes without a checkout. It holds the
 * same TypeScript and runs it the same way, so there is no second build to go wrong.
 */
import { readFileSync } from 'node:fs';
import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { run } from '../lib/child';
import { PREVIEW_DIR, ROOT } from '../lib/paths';
import { sourceFiles } from '../lib/sources';
import { buildPreview } from './preview';

const WORKSPACES = [
  'backend',
  'packages/logic',
  'packages/shared',
  'packages/studio'
];
const CONTENT = ['scripts', 'docs/backend.md', 'docs/packs.md'];

interface PackageJson {
  name: string;
  version: string;
  description: string;
  engines?: object;
  dependencies: Record<string, string>;
}

function readPackageJson(folder: string): PackageJson {
  const file = path.join(ROOT, folder, 'package.json');
  return JSON.parse(readFileSync(file, 'utf8')) as PackageJson;
}

/** At the versions that the tests ran on. */
function registryDependencies(): Record<string, string> {
  const names = ['.', ...WORKSPACES]
    .flatMap((folder) => Object.entries(readPackageJson(folder).dependencies))
    .filter(([, range]) => !range.startsWith('workspace:'))
    .map(([name]) => name);
  const versionOf = (name: string): string =>
    readPackageJson(`node_modules/${name}`).version;
  return Object.fromEntries(
    names.sort().map((name) => [name, versionOf(name)])
  );
}

async function copySources(from: string, to: string): Promise<void> {
  for (const file of sourceFiles(from)) {
    await cp(file, path.join(to, path.relative(from, file)));
  }
}

function writePackageJson(folder: string, fields: object): Promise<void> {
  return writeFile(
    path.join(folder, 'package.json'),
    JSON.stringify(fields, null, 2)
  );
}

async function assemble(draft: string): Promise<void> {
  for (const entry of [...CONTENT, path.relative(ROOT, PREVIEW_DIR)]) {
    await copySources(path.join(ROOT, entry), path.join(draft, entry));
  }
  await rm(path.join(draft, 'scripts/phone'), { recursive: true });

  // Our workspaces travel inside the tarball, and are named by path, so that no
  // installer looks for a stranger's `shared` in the registry.
  const bundled: Record<string, string> = {};
  for (const workspace of WORKSPACES) {
    const own = readPackageJson(workspace);
    const folder = path.join(draft, 'node_modules', own.name);
    await copySources(path.join(ROOT, workspace), folder);
    await writePackageJson(folder, {
      ...own,
      dependencies: {},
      devDependencies: {}
    });
    bundled[own.name] = `file:node_modules/${own.name}`;
  }
  const { name, version, description, engines } = readPackageJson('.');
  await writePackageJson(draft, {
    name,
    version,
    description,
    engines,
    bin: 'scripts/run.mjs',
    dependencies: { ...registryDependencies(), ...bundled },
    bundleDependencies: Object.keys(bundled)
  });
}

/** Gives the tarball's path. */
export async function makePackage(): Promise<string> {
  await buildPreview();
  const draft = await mkdtemp(path.join(tmpdir(), 'dj-beat-making-'));
  try {
    await assemble(draft);
    await run(['npm pack'], { cwd: draft, shell: true, stdio: 'pipe' });
    const { name, version } = readPackageJson('.');
    const file = `${name}-${version}.tgz`;
    const tarball = path.join(ROOT, 'dist', file);
    await cp(path.join(draft, file), tarball);
    return tarball;
  } finally {
    await rm(draft, { recursive: true });
  }
}
