import fc from 'fast-check';

import {
  chartOf,
  emptyTally,
  hitTimesFrom,
  judgeTap,
  playerTimeMs,
  runLengthMs,
  scoreOf,
  targetsAt
} from '..';
import { slotOf } from '../../engine';

const kicks = (count, gapMs = 500) =>
  Array.from({ length: count }, (_, at) => ({
    timeMs: at * gapMs,
    pad: 0,
    scene: 0
  }));
const tapsOn = (chart, lateMs = 0) =>
  chart.map(({ timeMs, scene, pad }) => ({
    slot: slotOf(scene, pad),
    timeMs: timeMs + lateMs
  }));
const tallyOf = (chart, taps, fromMs = 0) =>
  taps.reduce(
    (tally, tap) => judgeTap(chart, tally, tap, fromMs),
    emptyTally(chart)
  );
const play = (chart, taps, fromMs = 0) =>
  scoreOf(chart, tallyOf(chart, taps, fromMs));

const timeMs = fc.integer({ min: 0, max: 5000 });
const anyChart = fc
  .array(fc.record({ timeMs, pad: fc.nat(2), scene: fc.constantFrom(0, 1) }), {
    minLength: 1,
    maxLength: 40
  })
  .map((notes) => notes.sort((a, b) => a.timeMs - b.timeMs));
const anyTaps = fc.array(fc.record({ timeMs, slot: fc.nat(14) }), {
  maxLength: 80
});

describe('a tap', () => {
  it.each([
    [-121, 0],
    [-120, 1],
    [120, 1],
    [121, 0]
  ])('%i ms from a note makes %i hits', (awayMs, hits) => {
    const tap = { slot: 0, timeMs: 500 + awayMs };
    expect(play(kicks(3), [tap])).toMatchObject({ hits, strays: 1 - hits });
  });

  it('goes to the nearest note of its pad that is still open', () => {
    const tap = { slot: 0, timeMs: 70 };
    const chart = kicks(2, 120);
    expect(tallyOf(chart, [tap]).hitAtMs).toEqual([null, 70]);
    expect(tallyOf(chart, [tap, tap, tap])).toEqual({
      hitAtMs: [70, 70],
      strays: 1
    });
  });

  it('on the right pad of the wrong scene is a stray', () => {
    const tap = { slot: slotOf(1, 0), timeMs: 0 };
    expect(play(kicks(1), [tap])).toMatchObject({ hits: 0, strays: 1 });
  });

  it('counts for nothing in a count-in or after the last note', () => {
    const taps = [0, 500, 1150, 2121].map((at) => ({ slot: 0, timeMs: at }));
    expect(play(kicks(5), taps, 1200)).toMatchObject({ hits: 0, strays: 0 });
  });

  it('may come early for the first note', () => {
    expect(play(kicks(1), [{ slot: 0, timeMs: -100 }]).hits).toBe(1);
  });

  it('hits one note at most, within the window, or is a stray', () => {
    fc.assert(
      fc.property(anyChart, anyTaps, (chart, taps) => {
        const tally = tallyOf(chart, taps);
        const { hits, strays, percent } = scoreOf(chart, tally);
        const judged = taps.filter(
          (tap) => tap.timeMs <= chart.at(-1).timeMs + 120
        );
        expect(hits + strays).toBe(judged.length);
        expect(percent).toBe(
          Math.floor((100 * hits) / (chart.length + strays))
        );
        chart.forEach((note, index) => {
          const atMs = tally.hitAtMs[index] ?? note.timeMs;
          expect(Math.abs(atMs - note.timeMs)).toBeLessThanOrEqual(120);
        });
      })
    );
  });
});

describe('the score', () => {
  it.each([
    [599, 0],
    [600, 1],
    [799, 1],
    [800, 2],
    [949, 2],
    [950, 3]
  ])('for %i notes of 1000 is %i stars', (hits, stars) => {
    const chart = kicks(1000);
    expect(play(chart, tapsOn(chart.slice(0, hits))).stars).toBe(stars);
  });

  it('is 100% for any chart played as written, in any order of arrival', () => {
    fc.assert(
      fc.property(anyChart, (chart) => {
        expect(play(chart, tapsOn(chart)).percent).toBe(100);
        expect(play(chart, tapsOn(chart).reverse()).percent).toBe(100);
      })
    );
  });

  it('is 0% for hits 180 ms late, and 100% with an offset of 180', () => {
    const chart = kicks(16);
    const percentAt = (offsetMs) =>
      play(chart, tapsOn(chart, playerTimeMs(180, offsetMs))).percent;
    expect([percentAt(0), percentAt(180)]).toEqual([0, 100]);
  });

  it('so far leaves out the notes that can still be hit', () => {
    const chart = kicks(8);
    const tally = tallyOf(chart, tapsOn(chart.slice(0, 1)));
    expect(scoreOf(chart, tally, 620)).toMatchObject({ percent: 100 });
    expect(scoreOf(chart, tally, 621)).toMatchObject({ percent: 50 });
  });
});

describe('a chart', () => {
  it('is written as rows of steps, each spanning its bar', () => {
    expect(chartOf(120, [{ A0: 'x.x.' }, { B4: '.x......' }])).toEqual([
      { timeMs: 0, pad: 0, scene: 0 },
      { timeMs: 1000, pad: 0, scene: 0 },
      { timeMs: 2250, pad: 4, scene: 1 }
    ]);
  });

  it('runs to a bar line, well after its last note', () => {
    expect(runLengthMs(kicks(5), 120)).toBe(4000);
    expect(runLengthMs(kicks(8), 120)).toBe(6000);
  });
});

describe('a target', () => {
  const chart = chartOf(120, [{ A0: 'x...' }, { B1: 'x...' }]);
  const lit = (hitAtMs, nowMs) => {
    const targets = targetsAt(chart, hitAtMs, nowMs);
    return [targets[0], targets[13]];
  };

  it('brightens until its note, and stays while it can be hit', () => {
    expect(lit([null, null], -200)).toEqual([0.5, 0]);
    expect(lit([null, null], 120)).toEqual([1, 0]);
  });

  it('stays dark for a note that was missed before a pause', () => {
    expect(lit(hitTimesFrom(chart, emptyTally(chart), 500), 0)).toEqual([
      0, 0.3
    ]);
  });

  it('passes to the next note once hit or missed, however far off that is', () => {
    expect(lit([0, null], 10)).toEqual([0, 0.3]);
    expect(lit([null, null], 121)).toEqual([0, 0.3]);
  });
});
