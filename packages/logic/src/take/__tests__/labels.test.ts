import { formatDuration, nextTakeName } from '../labels';

test.each([
  [0, '0:00'],
  [9999, '0:09'],
  [61_000, '1:01'],
  [600_000, '10:00']
])('%i ms is written %s', (ms, text) => {
  expect(formatDuration(ms)).toBe(text);
});

test('a new take never gets the name of another', () => {
  const numbered = (number) => `Take ${number}`;
  expect(nextTakeName([], numbered)).toBe('Take 1');
  expect(nextTakeName(['Take 3', 'Take 4'], numbered)).toBe('Take 5');
});
