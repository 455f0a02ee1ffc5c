import { LEVEL_BPM, LEVELS, slotOf, starEntries, walletOf } from 'logic';

import { planPresets } from '../../score/plan';
import { RECIPES } from '..';

const [{ track, pads }] = planPresets(RECIPES[0]);
const padOf = ({ scene, pad }) => pads[slotOf(scene, pad)];

it('writes the levels at the starter’s tempo', () => {
  expect(LEVEL_BPM).toBe(track.bpm);
});

it.each(LEVELS)('plays $id on one-shots, over loops that nothing in it cuts', ({ chart, backing }) => {
  const [played, loops] = [chart.map(padOf), backing.map(padOf)];
  expect(played.filter(({ bars }) => bars)).toEqual([]);
  expect(loops.filter(({ bars, muteGroup }) => !bars || muteGroup !== 0)).toEqual([]);
});

it('sells a pack for what two stars on each of the first two levels earn', () => {
  const { coins } = walletOf(LEVELS.slice(0, 2).flatMap((level) => starEntries(walletOf([]), level, 2)));
  expect(RECIPES.some(({ priceCoins }) => priceCoins > 0 && priceCoins <= coins)).toBe(true);
});
