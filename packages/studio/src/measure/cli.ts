/**
 * Renders recipes and lists the gates that their pads miss:
 *
 *     npx tsx packages/studio/src/measure/cli.ts [--json | --render-only] [ID...]
 */
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { RECIPES } from '../recipes';
import { renderRecipe } from '../score/render';
import { inspectPack, type PresetReport } from './inspect';

const CACHE_DIR = join(__dirname, '../../../../.cache/recipes');

function print({ id, playingPeaks, pads }: PresetReport, folder: string): void {
  const peak = Math.max(...playingPeaks).toFixed(2);
  console.log(`${id}: playing peaks at ${peak}, in ${folder}`);
  for (const { file, missed } of pads) {
    for (const miss of missed) {
      console.log(`  ${file}: ${miss}`);
      process.exitCode = 1;
    }
  }
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { json: { type: 'boolean' }, 'render-only': { type: 'boolean' } },
    allowPositionals: true
  });
  const named = positionals.map((id) => {
    const recipe = RECIPES.find((candidate) => candidate.id === id);
    if (!recipe) throw new Error(`There is no recipe "${id}"`);
    return recipe;
  });
  for (const recipe of named.length ? named : RECIPES) {
    const folder = await renderRecipe(recipe, CACHE_DIR);
    if (values['render-only']) continue;
    for (const report of inspectPack(recipe, folder)) {
      if (values.json) console.log(JSON.stringify(report));
      else print(report, folder);
    }
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
