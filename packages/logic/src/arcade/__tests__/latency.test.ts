import fc from 'fast-check';

import { beatLengthMs, findOffsetMs, LATENCY_BPM } from '..';

const BEAT_MS = beatLengthMs(LATENCY_BPM);
const along = (count, lateMs) =>
  Array.from({ length: count }, (_, click) => click * BEAT_MS + lateMs);

it.each([-140, 0, 180, 333, 500])('finds taps that are %i ms late', (ms) => {
  expect(findOffsetMs(along(16, ms))).toBeCloseTo(ms);
});

it('is as exact as the tapping, whatever clicks are skipped and taps stray', () => {
  const steady = fc.array(
    fc.record({
      click: fc.nat(40),
      errorMs: fc.integer({ min: -25, max: 25 })
    }),
    { minLength: 11, maxLength: 16 }
  );
  const strays = fc.array(fc.nat(30_000), { maxLength: 5 });
  const delay = fc.integer({ min: -100, max: 450 });
  fc.assert(
    fc.property(delay, steady, strays, (lateMs, taps, straysMs) => {
      const tapsMs = taps.map(
        ({ click, errorMs }) => click * BEAT_MS + lateMs + errorMs
      );
      const offsetMs = findOffsetMs([...straysMs, ...tapsMs]);
      expect(offsetMs).not.toBeNull();
      expect(Math.abs(offsetMs - lateMs)).toBeLessThanOrEqual(25);
    })
  );
});

it('finds nothing in too few taps, or in taps at another tempo', () => {
  expect(findOffsetMs([])).toBeNull();
  expect(findOffsetMs(along(9, 50))).toBeNull();
  const hurried = Array.from({ length: 16 }, (_, tap) => tap * 500);
  expect(findOffsetMs(hurried)).toBeNull();
});

it('finds nothing in tapping at double speed, which has two answers', () => {
  const taps = [...along(8, 50), ...along(8, 50 + BEAT_MS / 2)];
  expect(findOffsetMs(taps)).toBeNull();
});
