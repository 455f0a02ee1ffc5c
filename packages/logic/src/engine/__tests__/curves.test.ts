import fc from 'fast-check';

import {
  cutoffHz,
  filterAtSweep,
  mixGain,
  NEUTRAL_EFFECTS,
  pitchedBpm,
  pitchRate,
  sweepOfFilter
} from '../curves';
import { Glide } from '../Glide';

test('twelve semitones double or halve the rate, and 128 BPM at +5 reads 171', () => {
  expect([-12, 0, 12].map(pitchRate)).toEqual([0.5, 1, 2]);
  expect(pitchedBpm(128, 5)).toBe(171);
});

test('the cutoff runs from 20 Hz through 632 Hz to 20 kHz', () => {
  expect([0, 0.5, 1].map(cutoffHz).map(Math.round)).toEqual([20, 632, 20_000]);
});

test('the centre of the filter control is neutral, and any sweep survives being stored', () => {
  expect(NEUTRAL_EFFECTS).toMatchObject(filterAtSweep(0));
  fc.assert(
    fc.property(fc.double({ min: -1, max: 1, noNaN: true }), (sweep) => {
      expect(sweepOfFilter(filterAtSweep(sweep))).toBeCloseTo(sweep, 12);
    })
  );
});

test('both scenes are full at the centre of the mix, and the far one is exactly 0 at each end', () => {
  const gains = (crossfade) => [mixGain(crossfade, 0), mixGain(crossfade, 1)];
  expect([0, 0.5, 1].map(gains)).toEqual([
    [1, 0],
    [1, 1],
    [0, 1]
  ]);
});

test('a glide that is turned round goes on from where it had got to', () => {
  const glide = new Glide(1, 100);
  glide.moveTo(0, 100);
  glide.moveTo(1, 200);
  const turn = Math.exp(-1);
  expect([...glide.trace(100, 4)]).toEqual(
    [1, 1, turn, 1 - (1 - turn) * turn].map(Math.fround)
  );
  expect(glide.from(150).moves).toEqual([
    { frame: 150, to: 0 },
    expect.objectContaining({ frame: 200, to: 1 })
  ]);
  expect(glide.from(5000)).toMatchObject({ value: 1, moves: [] });
});
