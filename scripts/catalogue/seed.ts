/**
 * Fills a catalogue with the built-in content. Only ids that it has never held
 * are added, so an interrupted start resumes, and an editor's changes stand.
 */
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import {
  listPacks,
  listTutorials,
  publishPack,
  publishTutorial,
  type Store
} from 'backend';
import pLimit from 'p-limit';
import { STARTER_PACK_ID } from 'shared';
import { readTutorialFolder, type Recipe, RECIPES } from 'studio';

import { messageOf } from '../lib/output';
import { STUDIO_DIR } from '../lib/paths';
import { recipeBundle, type RenderOptions } from './recipeBundle';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const RENDERS_AT_ONCE = 2;

interface Plan {
  missing: Recipe[];
  launchMs: number;
}

/** The launch is read back from the packs already there, so dates stay a week apart. */
async function plan(store: Store): Promise<Plan> {
  const entries = await listPacks(store);
  const dates = new Map(entries.map(({ pack }) => [pack.id, pack.releasedAt]));
  const [launchMs = Infinity] = RECIPES.flatMap(({ id, weeksOld }) => {
    const date = dates.get(id);
    return date ? [Date.parse(date) + weeksOld * WEEK_MS] : [];
  });
  return {
    missing: RECIPES.filter(({ id }) => !dates.has(id)),
    launchMs: Math.min(launchMs, store.now())
  };
}

async function addPack(
  store: Store,
  { id, weeksOld }: Recipe,
  launchMs: number,
  options: RenderOptions
): Promise<void> {
  const bundle = await recipeBundle(id, options);
  bundle.listing.releasedAt = new Date(launchMs - weeksOld * WEEK_MS).toJSON();
  await publishPack(store, bundle, { onlyIfNew: true });
}

export async function seedStarter(
  store: Store,
  signal?: AbortSignal
): Promise<void> {
  const { missing, launchMs } = await plan(store);
  const starter = missing.find(({ id }) => id === STARTER_PACK_ID);
  if (!starter) return;
  console.error('Adding the starter pack…');
  await addPack(store, starter, launchMs, { signal });
}

export async function seedTutorials(store: Store): Promise<void> {
  const root = path.join(STUDIO_DIR, 'tutorials');
  const entries = await readdir(root, { withFileTypes: true });
  const folders = entries.filter((entry) => entry.isDirectory());
  const held = await listTutorials(store);
  for (const name of folders.map((entry) => entry.name).sort()) {
    const tutorial = await readTutorialFolder(path.join(root, name));
    // Publishing stores the video first, even where it then changes nothing.
    if (held.some((old) => old.tutorial.id === tutorial.listing.id)) continue;
    await publishTutorial(store, tutorial, { onlyIfNew: true });
  }
}

/** A pack that fails is reported, and tried again at the next start. */
export async function seedOtherPacks(
  store: Store,
  signal: AbortSignal
): Promise<void> {
  const { missing, launchMs } = await plan(store);
  if (missing.length === 0) return;
  console.error(`Adding ${missing.length} more packs in the background…`);
  const limit = pLimit(RENDERS_AT_ONCE);
  let added = 0;
  const add = async (recipe: Recipe): Promise<void> => {
    try {
      signal.throwIfAborted();
      await addPack(store, recipe, launchMs, { signal, isBackground: true });
      added++;
    } catch (error) {
      if (!signal.aborted)
        console.error(`${recipe.name} was not added: ${messageOf(error)}`);
    }
  };
  await Promise.all(missing.map((recipe) => limit(add, recipe)));
  if (!signal.aborted)
    console.error(`Added ${added} of ${missing.length} packs.`);
}
