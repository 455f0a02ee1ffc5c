import fc from 'fast-check';
import { ARCADE_PRESET_IDS, chartNoteSchema } from 'shared';

import {
  beatLengthMs,
  emptyTally,
  isLevelOpen,
  judgeTap,
  LEVEL_BPM,
  levelAfter,
  LEVELS,
  levelThatWins,
  sceneChanges,
  scoreOf
} from '..';
import { slotOf } from '../../engine';

const BEAT_MS = beatLengthMs(LEVEL_BPM);
const pairs = (items) => items.slice(1).map((item, at) => [items[at], item]);

it('has ten levels, each with more notes a second than the last', () => {
  expect(LEVELS.map(({ order }) => order)).toEqual([
    1, 2, 3, 4, 5, 6, 7, 8, 9, 10
  ]);
  const paces = LEVELS.map(({ chart }) => chart.length / chart.at(-1).timeMs);
  expect(paces).toEqual([...new Set(paces)].sort((a, b) => a - b));
});

it('brings in scene B at level 6', () => {
  const changes = LEVELS.map(({ chart }) => sceneChanges(chart).length);
  expect(changes).toEqual([0, 0, 0, 0, 0, 1, 0, 3, 1, 3]);
});

it('opens a level once the one before has a star, and no sooner', () => {
  const open = (stars) =>
    LEVELS.filter((level) => isLevelOpen(level, stars)).map(({ id }) => id);
  expect(open({})).toEqual(['level-1']);
  expect(open({ 'level-1': 0 })).toEqual(['level-1']);
  expect(open({ 'level-1': 1 })).toEqual(['level-1', 'level-2']);
  expect(LEVELS.map(levelAfter)).toEqual([...LEVELS.slice(1), undefined]);
});

it('has a level that wins each arcade preset', () => {
  expect(ARCADE_PRESET_IDS.map((id) => levelThatWins(id).order)).toEqual([
    4, 10
  ]);
});

describe.each(LEVELS)('$id', ({ chart }) => {
  it('is written on the sixteenths', () => {
    for (const note of chart) {
      const step = (4 * chartNoteSchema.parse(note).timeMs) / BEAT_MS;
      expect(step).toBeCloseTo(Math.round(step), 1);
    }
  });

  it('needs two thumbs at most, and leaves two beats to change scene', () => {
    expect(
      chart.filter((note, at) => chart[at + 2]?.timeMs === note.timeMs)
    ).toEqual([]);
    const hurried = pairs(chart).filter(
      ([a, b]) => a.scene !== b.scene && b.timeMs - a.timeMs < 2 * BEAT_MS - 1
    );
    expect(hurried).toEqual([]);
  });

  it('gives no star for mashing the six pads, at any pace, even in time', () => {
    const inTime = fc.constantFrom(BEAT_MS, BEAT_MS / 2, BEAT_MS / 4);
    const gapMs = fc.oneof(inTime, fc.integer({ min: 100, max: 1000 }));
    fc.assert(
      fc.property(gapMs, fc.nat(100), (gap, lateMs) => {
        let tally = emptyTally(chart);
        for (let timeMs = lateMs; timeMs < chart.at(-1).timeMs; timeMs += gap) {
          const { scene } = chart.find((note) => note.timeMs > timeMs - 120);
          for (let pad = 0; pad < 6; pad++) {
            const slot = slotOf(scene, pad);
            tally = judgeTap(chart, tally, { slot, timeMs });
          }
        }
        expect(scoreOf(chart, tally).stars).toBe(0);
      }),
      { numRuns: 10 }
    );
  });
});
