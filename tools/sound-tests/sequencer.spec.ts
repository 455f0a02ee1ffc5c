import {
  BEAT,
  BEAT_ONE,
  largestStep,
  lastSound,
  levelAt,
  onsets,
  pattern,
  peak,
  pulses,
  SECOND,
  slope,
  steady
} from './rig/signals';
import { expect, test } from './rig/test';
import { heardThroughStall, stepsHeard } from './rig/timing';

const STEP = BEAT / 4;
const ALL_STEPS = [...Array(16).keys()];
const tick = { wave: pulses(480) };

test('steps 1, 5, 9 and 13 sound on each beat, to the frame, and the playhead follows', async ({
  play
}) => {
  const setup = {
    seconds: 4,
    pads: { 0: tick },
    input: pattern({ 0: [0, 4, 8, 12] })
  };
  const { left, value } = await play(setup, async ({ pads, clock, input }) => {
    pads.setPattern(input);
    pads.setSequencer(true);
    await clock.wait(2900);
    const playheads = [pads.playhead(0)];
    pads.setSequencer(false);
    await clock.wait(600);
    return [...playheads, pads.playhead(0)];
  });
  expect(stepsHeard(left)).toEqual([0, 4, 8, 12, 16, 20]);
  expect(value).toEqual([7, null]);
});

test('with swing at 50%, steps 1 to 4 fall at 0, 187.5, 250 and 437.5 ms', async ({
  play
}) => {
  const setup = {
    seconds: 2,
    pads: { 0: tick },
    input: pattern({ 0: [0, 1, 2, 3] }, { swing: 50 })
  };
  const { left } = await play(setup, async ({ pads, clock, input }) => {
    pads.setPattern(input);
    pads.setSequencer(true);
    await clock.wait(1000);
  });
  expect(stepsHeard(left).map((step) => step * 125)).toEqual([
    0, 187.5, 250, 437.5
  ]);
});

test('both scenes play, each with its own length', async ({ play }) => {
  const input = [
    pattern({ 0: [1] }),
    pattern({ 2: [20] }, { sceneIndex: 1, length: 32 })
  ];
  const { left } = await play(
    { seconds: 8, pads: { 0: tick, 14: tick }, input },
    async ({ pads, clock, input }) => {
      input.forEach(pads.setPattern);
      pads.setSequencer(true);
      await clock.wait(7000);
    }
  );
  expect(stepsHeard(left)).toEqual([1, 17, 20, 33, 49, 52]);
});

test('an edit is heard at once, and more swing never plays a step twice', async ({
  play
}) => {
  const input = [
    pattern({ 0: [0, 1, 2] }),
    pattern({ 0: [0, 1, 3] }, { swing: 50 })
  ];
  const { left } = await play(
    { seconds: 2, pads: { 0: tick }, input },
    async ({ pads, clock, input }) => {
      pads.setPattern(input[0]);
      pads.setSequencer(true);
      await clock.wait(160);
      pads.setPattern(input[1]);
      await clock.wait(800);
    }
  );
  expect(stepsHeard(left)).toEqual([0, 1, 3.5]);
});

test('a cut that was planned is taken back with its step', async ({ play }) => {
  const pads = {
    0: { wave: steady(480, 0), muteGroup: 1 },
    1: { wave: steady(SECOND), muteGroup: 1 }
  };
  const { left } = await play(
    { seconds: 2, pads, input: pattern({ 0: [2] }) },
    async ({ pads, clock, input }) => {
      pads.hit(1);
      pads.setPattern(input);
      pads.setSequencer(true);
      await clock.wait(200);
      pads.setSequencer(false);
      await clock.wait(1000);
    }
  );
  expect(largestStep(left.subarray(0, SECOND))).toBeLessThan(1e-5);
  expect(lastSound(left)).toBe(SECOND - 1);
});

test('a step on a loop pad plays it once and fades out, and is skipped while it loops', async ({
  play
}) => {
  const pads = { 0: { wave: slope(BEAT), isLoop: true } };
  const { left } = await play(
    { seconds: 4, pads, input: pattern({ 0: [1] }) },
    async ({ pads, clock, input }) => {
      pads.setPattern(input);
      pads.setSequencer(true);
      await clock.wait(1200);
      pads.hit(0);
      await clock.wait(1500);
    }
  );
  const once = left.subarray(0, 1.2 * SECOND);
  expect(lastSound(once)).toBe(BEAT_ONE + STEP + BEAT - 1);
  expect(largestStep(once)).toBeLessThan(0.005);
  expect(levelAt(left, BEAT_ONE + 18 * STEP)).toBeCloseTo(0.5, 3);
});

test('a 200 ms JavaScript stall moves no step and no loop', async ({
  play
}) => {
  expect(await heardThroughStall(play, 200)).toEqual({
    steps: [...Array(21).keys()],
    beats: [0, 4, 8, 12, 16, 20]
  });
});

test('the steps that a long stall misses are dropped, with no burst', async ({
  play
}) => {
  expect(await heardThroughStall(play, 1000)).toEqual({
    steps: [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 16, 17, 18, 19, 20],
    beats: [0, 4, 8, 12, 16, 20]
  });
});

test('every step of 24 full rows sounds, at 200 BPM and +12', async ({
  play
}) => {
  const pads = Object.fromEntries(
    Array.from({ length: 24 }, (_, slot) => [
      slot,
      { wave: pulses(480, 480, 0.05) }
    ])
  );
  const rows = Array(12).fill(ALL_STEPS);
  const input = [pattern(rows), pattern(rows, { sceneIndex: 1 })];
  const { left } = await play(
    { bpm: 200, seconds: 4, pads, input },
    async ({ pads, clock, input }) => {
      pads.setEffects({ pitchSemitones: 12 });
      await clock.wait(64);
      input.forEach(pads.setPattern);
      pads.setSequencer(true);
      await clock.wait(3000);
    }
  );
  const found = onsets(left);
  expect(found).toEqual(
    Array.from({ length: 80 }, (_, step) => 0.08 * SECOND + step * 1800)
  );
  for (const frame of found)
    expect(peak(left, frame, frame + 10)).toBeCloseTo(16 * 0.05, 3);
});
