import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { ARCADE_PACK_ID, ARCADE_PRESET_IDS, GENRES, STARTER_PACK_ID, STARTER_PRESET_ID } from 'shared';

import { LAYOUT } from '../../score/layout';
import { describePack, planPresets } from '../../score/plan';
import { RECIPES } from '..';

const [starter] = RECIPES;
const arcade = RECIPES.find(({ id }) => id === ARCADE_PACK_ID);
const library = RECIPES.filter((recipe) => recipe !== arcade);
const tracks = RECIPES.flatMap((recipe) => recipe.tracks);
const distinct = (values) => new Set(values.map(String)).size;

it('leads with the starter, the only free pack in Library', () => {
  expect(starter.id).toBe(STARTER_PACK_ID);
  expect(planPresets(starter)[0].id).toBe(STARTER_PRESET_ID);
  expect(library.filter(({ priceCoins }) => priceCoins < 100)).toEqual([starter]);
});

it('covers every genre, techno twice, and has a pack of two presets', () => {
  expect(library.map(({ genre }) => genre).sort()).toEqual([...GENRES, 'techno'].sort());
  expect(library.some((recipe) => recipe.tracks.length === 2)).toBe(true);
});

it('marks the arcade pack, and no other, as won in the arcade', () => {
  expect(RECIPES.filter((recipe) => describePack(recipe).sourceType === 'arcade')).toEqual([arcade]);
  expect(planPresets(arcade).map(({ id }) => id)).toEqual(ARCADE_PRESET_IDS);
});

it('releases a pack a week, the newest being one that Library sells', () => {
  const newestFirst = RECIPES.toSorted((a, b) => a.weeksOld - b.weeksOld);
  expect(newestFirst.map(({ weeksOld }) => weeksOld)).toEqual([...RECIPES.keys()]);
  expect(newestFirst[0].priceCoins).toBeGreaterThan(0);
});

it('gives each track its own key and progression, and each pack its own cover', () => {
  expect(distinct(tracks.map(({ key }) => key))).toBe(tracks.length);
  expect(distinct(tracks.map(({ progression }) => progression))).toBe(tracks.length);
  expect(distinct(RECIPES.map(({ cover }) => cover.motif))).toBe(RECIPES.length);
});

it('names each source file after one pack, so that an edit renews that render', () => {
  const files = readdirSync(join(__dirname, '..')).filter((name) => name.endsWith('.ts') && name !== 'index.ts');
  const owners = files.map((name) => RECIPES.filter(({ id }) => name.startsWith(id)).length);
  expect(owners).toEqual(tracks.map(() => 1));
});

it('lets a closed hat cut an open one, and one beat replace the other in its scene', () => {
  const groups = describePack(starter).presets[0].scenes.map(({ pads }) => pads.map(({ muteGroup }) => muteGroup));
  expect(groups).toEqual([
    [0, 0, 3, 0, 0, 4, 0, 0, 0, 1, 1, 0],
    [0, 0, 3, 0, 0, 4, 0, 0, 0, 2, 2, 0]
  ]);
});

it('colours pads brightly enough for near-black text', () => {
  const luminance = (color) =>
    [0.2126, 0.7152, 0.0722].reduce((total, weight, n) => {
      const level = parseInt(color.slice(1 + 2 * n, 3 + 2 * n), 16) / 255;
      return total + weight * ((level + 0.055) / 1.055) ** 2.4;
    }, 0);
  for (const { color } of LAYOUT)
    expect((luminance(color) + 0.05) / (luminance('#13161C') + 0.05)).toBeGreaterThan(4.5);
});
