/**
 * The built-in packs, ready to publish. Each is rendered and imported once, in
 * a process of its own, then kept until its recipe or the importer changes.
 */
import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { constants, setPriority } from 'node:os';
import path from 'node:path';
import { deserialize } from 'node:v8';
import type { PackBundle } from 'shared';
import { recipeHash, RECIPES } from 'studio';

import { finished } from '../lib/child';
import { cacheDir, STUDIO_DIR } from '../lib/paths';
import { hashSources } from '../lib/sources';

export interface RenderOptions {
  /** Uses only processor time that nothing else wants. */
  isBackground?: boolean;
  signal?: AbortSignal;
}

/** A damaged entry counts as missing, and is made again. */
const readBundle = (file: string): Promise<PackBundle | undefined> =>
  readFile(file)
    .then((bytes) => deserialize(bytes) as PackBundle)
    .catch(() => undefined);

async function render(
  id: string,
  file: string,
  { isBackground, signal }: RenderOptions
): Promise<void> {
  signal?.throwIfAborted();
  const scratchDir = path.join(cacheDir(), `scratch-${randomUUID()}`);
  const child = fork(
    path.join(__dirname, 'renderChild.ts'),
    [id, file, scratchDir],
    {
      execArgv: ['--require', require.resolve('tsx/cjs')],
      silent: true
    }
  );
  const stop = (): boolean => child.kill();
  signal?.addEventListener('abort', stop);
  try {
    if (isBackground && child.pid) {
      setPriority(child.pid, constants.priority.PRIORITY_LOW);
    }
    await finished(child, `Rendering ${id}`);
  } finally {
    signal?.removeEventListener('abort', stop);
    await rm(scratchDir, { recursive: true, force: true });
  }
}

/** The bundle of the recipe with this id. It has no `releasedAt`. */
export async function recipeBundle(
  id: string,
  options: RenderOptions = {}
): Promise<PackBundle> {
  const recipe = RECIPES.find((one) => one.id === id);
  if (!recipe) throw new Error(`No recipe has the id "${id}".`);
  const importerHash = hashSources([path.join(STUDIO_DIR, 'src/importer')]);
  const name = `${id}-${recipeHash(recipe)}-${importerHash}`;
  const file = path.join(cacheDir(), 'bundles', name);
  const cached = await readBundle(file);
  if (cached) return cached;
  await render(id, file, options);
  return deserialize(await readFile(file)) as PackBundle;
}
