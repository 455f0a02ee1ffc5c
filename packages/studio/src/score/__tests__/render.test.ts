import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync
} from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

import { RECIPES } from '../../recipes';
import { silence } from '../../synth/signal';
import { LAYOUT } from '../layout';
import { recipeHash, renderRecipe } from '../render';

/** The starter's listing, with one click on every pad so that it renders quickly. */
function clicks(
  stage = (_, { random }) => [
    Float32Array.of(0.5, random(), ...silence(999)[0], 0.1)
  ]
) {
  const scene = Object.fromEntries(
    LAYOUT.map(({ slot }) => [slot, { name: slot, stages: [stage] }])
  );
  const track = {
    ...RECIPES[0].tracks[0],
    bpm: 2000,
    groove: scene,
    drop: scene
  };
  return { ...RECIPES[0], tracks: [track] };
}

let cache;
beforeEach(() => (cache = mkdtempSync(join(tmpdir(), 'recipes-'))));
afterEach(() => rmSync(cache, { recursive: true }));

it('writes every file that its pack.json names, and a cover', async () => {
  const folder = await renderRecipe(clicks(), cache);
  const [preset] = JSON.parse(
    readFileSync(join(folder, 'pack.json'), 'utf8')
  ).presets;
  const samples = preset.scenes.flatMap(({ pads }) =>
    pads.map((pad) => pad.sampleFile)
  );
  expect(readdirSync(folder).sort()).toEqual(
    [...samples, 'cover.png', 'pack.json'].sort()
  );
});

it('leaves one folder when two renders race, and reuses it afterwards', async () => {
  const [folder, rival] = await Promise.all([
    renderRecipe(clicks(), cache),
    renderRecipe(clicks(), cache)
  ]);
  const { ino } = statSync(folder);
  expect([rival, await renderRecipe(clicks(), cache)]).toEqual([
    folder,
    folder
  ]);
  expect(statSync(folder).ino).toBe(ino);
  expect(readdirSync(cache)).toEqual([basename(folder)]);
});

it('gives the same bytes every time', async () => {
  const kick = async (name) =>
    readFileSync(
      join(
        await renderRecipe(clicks(), join(cache, name)),
        'first-light-1-a-kick.wav'
      )
    );
  expect(await kick('one')).toEqual(await kick('two'));
});

it('names the pad that fails, and caches nothing', async () => {
  const broken = clicks(() => {
    throw new Error('No strings');
  });
  await expect(renderRecipe(broken, cache)).rejects.toThrow(
    /a-kick\.wav.*No strings/
  );
  expect(readdirSync(cache)).toEqual([]);
});

it('hashes each recipe differently', () => {
  expect(new Set(RECIPES.map(recipeHash)).size).toBe(RECIPES.length);
});
