import { listing } from '../../../../../tools/fixturePacks';
import {
  isNewPack,
  packAccess,
  playablePresetIds,
  promotedPack,
  shelvePacks
} from '..';

const free = listing('Free', { presetIds: ['one', 'two', 'three'] });
const paid = listing('Paid', { priceCoins: 100 });
const prize = listing('Prize', {
  sourceType: 'arcade',
  presetIds: ['first', 'second']
});

test('a pack is new for less than 7 days', () => {
  const weekLaterMs = Date.parse(free.releasedAt) + 7 * 86_400_000;
  expect(isNewPack(free, weekLaterMs - 1)).toBe(true);
  expect(isNewPack(free, weekLaterMs)).toBe(false);
});

test('a downloaded pack is shown once, listed or not', () => {
  const older = { ...free, name: 'Older' };
  expect(shelvePacks([free], [paid, older], [])).toEqual([free, paid]);
});

test('the arcade pack shows once a preset of it is won', () => {
  expect(shelvePacks([free, prize], [], ['other'])).toEqual([free]);
  expect(shelvePacks([free, prize], [], ['second'])).toEqual([free, prize]);
});

test('a pack with a price is locked until it is unlocked or downloaded', () => {
  expect(packAccess(paid, false, ['other'])).toBe('locked');
  expect(packAccess(paid, false, ['paid'])).toBe('unlocked');
  expect(packAccess(paid, true, [])).toBe('downloaded');
  expect(packAccess(free, false, [])).toBe('free');
  expect(packAccess(prize, false, [])).toBe('won');
});

test('the ad takes the locked packs in turn, a day each, until ads are removed', () => {
  const other = listing('Other', { priceCoins: 200 });
  const promoted = (day, wallet = {}, downloaded = []) =>
    promotedPack(
      [free, paid, prize, other],
      new Set(downloaded),
      { adFree: false, unlockedPackIds: [], ...wallet },
      day * 86_400_000
    );
  expect([0, 0.9, 1, 2].map((day) => promoted(day))).toEqual([
    paid,
    paid,
    other,
    paid
  ]);
  expect(promoted(0, { unlockedPackIds: ['paid'] })).toBe(other);
  expect(promoted(0, { unlockedPackIds: ['paid'] }, ['other'])).toBeUndefined();
  expect(promoted(0, { adFree: true })).toBeUndefined();
});

test('the preset last used comes first', () => {
  expect(playablePresetIds(free, [], [])).toEqual(['one', 'two', 'three']);
  expect(playablePresetIds(free, [], ['other', 'three', 'two'])[0]).toBe(
    'three'
  );
});

test('only won arcade presets open, and a used one outlives the wallet', () => {
  expect(playablePresetIds(prize, ['second'], [])).toEqual(['second']);
  expect(playablePresetIds(prize, [], ['first'])).toEqual(['first']);
  expect(playablePresetIds(prize, [], [])).toEqual([]);
});
