import { NEUTRAL_EFFECTS } from 'logic';

import {
  BEAT,
  BEAT_ONE,
  differences,
  frequencyHz,
  largestStep,
  lastSound,
  levelAt,
  onsets,
  peak,
  pulses,
  SECOND,
  sine,
  slope,
  steady
} from './rig/signals';
import { expect, test } from './rig/test';
import { pitchDelayFrames } from './rig/timing';

const BAR = 4 * BEAT;

test('with +12 at 1.0 s, the loop and the clock both reach bar 2 at 1.500 s', async ({
  play
}) => {
  const pads = {
    0: { wave: pulses(BAR), right: steady(BAR, 0), isLoop: true }
  };
  const { left, right } = await play(
    { seconds: 3, pads },
    async ({ pads, clock }) => {
      pads.hit(0);
      pads.setMetronome(true);
      await clock.wait(1000);
      pads.setEffects({ pitchSemitones: 12 });
      await clock.wait(600);
    }
  );
  const seconds = (frames: number[]) =>
    frames.map((frame) => (frame - BEAT_ONE) / SECOND);
  expect(
    seconds(onsets(left.map((value, frame) => value - right[frame])))
  ).toEqual([0, 1.5]);
  expect(seconds(onsets(right))).toEqual([0, 0.5, 1, 1.25, 1.5]);
});

for (const [pitchSemitones, seconds, hz] of [
  [-12, 2, 220],
  [5, 0.749, 587.33]
]) {
  test(`at ${pitchSemitones}, 1 s of 440 Hz lasts ${seconds} s at ${hz} Hz`, async ({
    play
  }) => {
    const effects = { ...NEUTRAL_EFFECTS, pitchSemitones };
    const setup = {
      seconds: 3,
      effects,
      pads: { 0: { wave: sine(440, SECOND) } }
    };
    const { left, value } = await play(setup, async ({ pads, clock }) => {
      pads.hit(0);
      const { startedAtMs, endsAtMs } = pads.lights().pads[0];
      await clock.wait(2500);
      return endsAtMs - startedAtMs;
    });
    expect(lastSound(left) / SECOND).toBeCloseTo(seconds, 3);
    expect(value / 1000).toBeCloseTo(seconds, 3);
    expect(frequencyHz(left, 0, 0.7 * SECOND)).toBeCloseTo(hz, 1);
  });
}

test('a pitch step reaches a one-shot that already sounds, 16 ms later', async ({
  play
}) => {
  expect(await pitchDelayFrames(play)).toBe(0.016 * SECOND);
});

test('a loop that is queued while the pitch moves still joins in phase', async ({
  play
}) => {
  const [wave, silence] = [slope(BAR), steady(BAR, 0)];
  const pads = {
    0: { wave, right: silence, isLoop: true },
    1: { wave: silence, right: wave, isLoop: true }
  };
  const { left, right } = await play(
    { seconds: 2, pads },
    async ({ pads, clock }) => {
      pads.hit(0);
      await clock.wait(100);
      pads.hit(1);
      for (let step = 0; step < 60; step++) {
        pads.setEffects({ pitchSemitones: (step % 25) - 12 });
        await clock.wait(10);
      }
      await clock.wait(400);
    }
  );
  expect(levelAt(left, SECOND)).toBeGreaterThan(0.3);
  expect(
    Math.abs(levelAt(left, SECOND) - levelAt(right, SECOND)) * BAR
  ).toBeLessThan(1.5);
});

test('a pitch change that arrives late leaves no loop out of phase', async ({
  play
}) => {
  const pads = {
    0: { wave: pulses(BAR), right: steady(BAR, 0), isLoop: true }
  };
  const { left, right } = await play(
    { seconds: 4, pads },
    async ({ pads, clock }) => {
      pads.hit(0);
      pads.setMetronome(true);
      await clock.wait(600);
      await clock.stallJavaScript(40);
      clock.readOnceAsOf(clock.frame - 1920);
      pads.setEffects({ pitchSemitones: 12 });
      await clock.wait(2000);
    }
  );
  const downbeat = onsets(left.map((value, frame) => value - right[frame])).at(
    -1
  );
  expect(downbeat).toBeGreaterThan(2 * SECOND);
  expect(onsets(right)).toContain(downbeat);
});

for (const [filterType, quietHz, loudHz] of [
  ['lowpass', 5000, 100],
  ['highpass', 100, 5000]
] as const) {
  test(`a ${filterType} at 0.5 is 3 dB down at 632 Hz`, async ({ play }) => {
    const pads = Object.fromEntries(
      [quietHz, 632, loudHz].map((hz, slot) => [
        slot,
        { wave: sine(hz, BEAT, 1) }
      ])
    );
    const { left } = await play(
      { seconds: 3, pads, input: filterType },
      async ({ pads, clock, input }) => {
        pads.setEffects({ filterType: input, filterCutoff: 0.5 });
        for (const slot of [0, 1, 2]) {
          await clock.wait(504);
          pads.hit(slot);
        }
        await clock.wait(504);
      }
    );
    const [quiet, corner, loud] = [1, 2, 3].map((beat) =>
      peak(left, (beat + 0.5) * BEAT, (beat + 0.9) * BEAT)
    );
    expect(quiet).toBeLessThan(0.03);
    expect(corner).toBeCloseTo(Math.SQRT1_2, 2);
    expect(loud).toBeCloseTo(1, 2);
  });
}

test('jumps from end to end of the filter make no click', async ({ play }) => {
  const pads = { 0: { wave: sine(100, BEAT), isLoop: true } };
  const { left } = await play({ seconds: 4, pads }, async ({ pads, clock }) => {
    pads.hit(0);
    const jumps = [
      ['lowpass', 0],
      ['lowpass', 1],
      ['highpass', 1],
      ['lowpass', 1],
      ['highpass', 0.4],
      ['lowpass', 0],
      ['highpass', 1],
      ['highpass', 0]
    ] as const;
    for (const [filterType, filterCutoff] of jumps) {
      await clock.wait(303);
      pads.setEffects({ filterType, filterCutoff });
    }
    await clock.wait(500);
  });
  expect(largestStep(left)).toBeLessThan(0.02);
  expect(peak(differences(differences(left)), 1000)).toBeLessThan(0.005);
  expect(peak(left, left.length - 4800)).toBeCloseTo(0.5, 2);
});

test('controls moved in silence, many times, end where they were left', async ({
  play
}) => {
  const pads = { 0: { wave: sine(632, BEAT, 1), inCrossfade: true } };
  const { left } = await play({ seconds: 5, pads }, async ({ pads, clock }) => {
    for (let move = 0; move < 300; move++) {
      pads.setEffects({ filterCutoff: move / 300, crossfade: move / 300 });
      if (move < 200) await clock.wait(10);
    }
    pads.setEffects({ filterCutoff: 0.5, crossfade: 0.75 });
    await clock.wait(400);
    pads.hit(0);
    await clock.wait(400);
  });
  expect(peak(left, left.length - 4800)).toBeCloseTo(0.5, 2);
});

test("the mix at B takes scene A's crossfade pads smoothly to exactly 0, and no others", async ({
  play
}) => {
  const silence = steady(BEAT, 0);
  const pads = {
    0: { wave: steady(BEAT), right: silence, isLoop: true, inCrossfade: true },
    1: { wave: silence, right: steady(BEAT, 0.1), isLoop: true },
    12: {
      wave: silence,
      right: steady(BEAT, 0.2),
      isLoop: true,
      inCrossfade: true
    }
  };
  const { left, right, value } = await play(
    { seconds: 2, pads },
    async ({ pads, clock }) => {
      [0, 1, 12].forEach(pads.hit);
      await clock.wait(200);
      pads.setEffects({ crossfade: 1 });
      await clock.wait(800);
      return [0, 1, 12].map((slot) => pads.lights().pads[slot].isSilenced);
    }
  );
  expect(levelAt(left, 9000)).toBeCloseTo(0.5, 4);
  expect(largestStep(left.subarray(1000))).toBeLessThan(0.002);
  expect(peak(left, 0.5 * SECOND)).toBe(0);
  expect(levelAt(right, 0.9 * SECOND)).toBeCloseTo(0.3, 4);
  expect(value).toEqual([true, false, false]);
});

test("a pad's volume applies to the sound that is playing", async ({
  play
}) => {
  const { left } = await play(
    { seconds: 2, pads: { 0: { wave: steady(SECOND), volume: 80 } } },
    async ({ pads, clock }) => {
      pads.hit(0);
      await clock.wait(200);
      pads.setPadSettings(0, { volume: 20, muteGroup: 0, inCrossfade: false });
      await clock.wait(500);
    }
  );
  expect(levelAt(left, 0)).toBeCloseTo(0.4, 4);
  expect(largestStep(left)).toBeLessThan(0.002);
  expect(levelAt(left, 0.6 * SECOND)).toBeCloseTo(0.1, 4);
});
