/**
 * Renders and imports one recipe into the cache. It never touches the catalogue,
 * so it can be killed at any moment.
 */
import { existsSync, rmSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { serialize } from 'node:v8';
import { importPack, recipeHash, RECIPES, renderRecipe } from 'studio';

const [id, bundleFile = '', scratchDir = ''] = process.argv.slice(2);

// The parent clears up after a kill; this covers the parent itself being killed.
process.once('disconnect', () => {
  rmSync(scratchDir, { recursive: true, force: true });
  process.exit(1);
});
process.channel?.unref();

async function main(): Promise<void> {
  const recipe = RECIPES.find((one) => one.id === id);
  if (!recipe) throw new Error(`No recipe has the id "${id}".`);
  await mkdir(scratchDir, { recursive: true });
  // The recipes' own tests leave their renders here.
  const tested = path.join(
    scratchDir,
    '../recipes',
    `${id}-${recipeHash(recipe)}`
  );
  const folder = existsSync(tested)
    ? tested
    : await renderRecipe(recipe, scratchDir);

  const draft = path.join(scratchDir, 'bundle');
  await writeFile(draft, serialize(await importPack(folder)));
  await mkdir(path.dirname(bundleFile), { recursive: true });
  await rename(draft, bundleFile);
}

void main();
