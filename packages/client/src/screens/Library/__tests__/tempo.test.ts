import { isBpmText, rangeOfTexts, textsOfRange } from '../tempo';

test.each([
  ['', '', 60, 200],
  ['120', '', 120, 200],
  ['120', '13', 120, 200],
  ['140', '120', 120, 140],
  ['abc', '999', 60, 200]
])('%j to %j is %i to %i BPM', (from, to, minBpm, maxBpm) => {
  expect(rangeOfTexts({ minBpm: from, maxBpm: to })).toEqual({
    minBpm,
    maxBpm
  });
});

test('only a whole tempo in range, or nothing, is accepted', () => {
  expect(['', '60', '200'].every(isBpmText)).toBe(true);
  expect(['59', '201', '9.5', ' ', 'x'].some(isBpmText)).toBe(false);
});

test('an open end is an empty field', () => {
  expect(textsOfRange({ minBpm: 60, maxBpm: 114 })).toEqual({
    minBpm: '',
    maxBpm: '114'
  });
});
