/**
 * Renders a recipe into an ordinary pack folder. The folder is named after the
 * source that made it and appears in one rename, so any that exists is whole
 * and current, even when several processes share the cache.
 */
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { drawCover } from '../covers';
import { encodeWav } from '../synth/wav';
import { mixDown } from './mixdown';
import { describePack, planPresets } from './plan';
import type { Recipe } from './recipe';

const SHARED_SOURCE = ['synth', 'instruments', 'score', 'covers'];

function sourceFiles(folder: string, prefix = ''): string[] {
  const path = join(__dirname, '..', folder);
  return readdirSync(path)
    .filter((name) => name.startsWith(prefix) && name.endsWith('.ts'))
    .sort()
    .map((name) => join(path, name));
}

/** Changes when the recipe or the synthesiser does. It renders nothing. */
export function recipeHash({ id }: Recipe): string {
  const hash = createHash('sha256');
  const shared = SHARED_SOURCE.flatMap((folder) => sourceFiles(folder));
  for (const file of [...shared, ...sourceFiles('recipes', id)])
    hash.update(readFileSync(file));
  return hash.digest('hex').slice(0, 16);
}

async function writePack(recipe: Recipe, folder: string): Promise<void> {
  for (const pad of planPresets(recipe).flatMap((preset) => preset.pads)) {
    try {
      await writeFile(join(folder, pad.file), encodeWav(mixDown(pad)));
    } catch (cause) {
      throw new Error(`Cannot render ${pad.file}: ${String(cause)}`, { cause });
    }
  }
  const cover = await drawCover(recipe.id, recipe.cover);
  await writeFile(join(folder, 'cover.png'), cover);
  const description = JSON.stringify(describePack(recipe), null, 2);
  await writeFile(join(folder, 'pack.json'), description);
}

/** The path of the recipe's pack folder in `cacheDir`, rendered unless it is there. */
export async function renderRecipe(
  recipe: Recipe,
  cacheDir: string
): Promise<string> {
  const folder = join(cacheDir, `${recipe.id}-${recipeHash(recipe)}`);
  if (existsSync(folder)) return folder;
  await mkdir(cacheDir, { recursive: true });
  const draft = await mkdtemp(join(cacheDir, '.draft-'));
  try {
    await writePack(recipe, draft);
    await rename(draft, folder);
  } catch (error) {
    // Another process may have finished the same folder first.
    if (!existsSync(folder)) throw error;
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
  return folder;
}
