import fc from 'fast-check';

import { readScore } from '../notation';

const feel = {
  key: 'A minor',
  progression: ['A1 C4 E4', 'F1 A3 C4', 'C2 E4 G4', 'G1 B3 D4']
};
const pitchesOf = (score, bars?) =>
  readScore(score, feel, bars).map(({ pitches }) => pitches);

it('holds a note across a bar line, and slides it to the next pitch', () => {
  expect(readScore('..x- A4:oa | -~.. C5', feel)).toEqual([
    {
      start: 2,
      end: 6,
      pitches: [69],
      velocity: 0.8,
      tone: 'oa',
      slides: [{ at: 5, to: 72 }]
    }
  ]);
});

it('follows the progression when one bar is repeated', () => {
  expect(pitchesOf('x R', 4)).toEqual([[33], [29], [36], [31]]);
});

it('reads chords, voices, octaves and stacks', () => {
  expect(pitchesOf("xxxx * 2' C4, T+E4")).toEqual([
    [60, 64],
    [76],
    [48],
    [33, 64]
  ]);
});

it('splits a step evenly for a roll', () => {
  expect(readScore('4...', feel).map(({ start }) => start)).toEqual([
    0, 0.25, 0.5, 0.75
  ]);
});

it('swings every second sixteenth and no other', () => {
  fc.assert(
    fc.property(fc.double({ min: 0, max: 0.5, noNaN: true }), (swing) => {
      readScore('x'.repeat(16), { ...feel, swing }).forEach(({ start }, step) =>
        expect(start).toBeCloseTo((step + (step % 2) * swing) / 4)
      );
    })
  );
});

it.each([
  ['x..x.', 'is not a bar'],
  ['x.y.', 'is not a bar'],
  ['x.-.', 'holds no note'],
  ['x H4', 'is not a note'],
  ['x | x C#4', '"C#4" in bar 2 is not in A minor'],
  ['x | x | x', '3 bars do not fit a loop of 4']
])('refuses "%s"', (score, message) => {
  expect(() => readScore(score, feel, 4)).toThrow(message);
});
