import { FADE_FRAMES } from 'logic';

import {
  BEAT,
  BEAT_ONE,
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
import { driftFrames } from './rig/timing';

const BAR = 4 * BEAT;
const silentLoop = { wave: steady(BAR, 0), isLoop: true };

test('from silence a loop starts at once, and its downbeats are 96,000 frames apart', async ({
  play
}) => {
  const pads = { 0: { wave: pulses(BAR), isLoop: true } };
  const { left } = await play(
    { seconds: 33, pads },
    async ({ pads, clock }) => {
      pads.hit(0);
      await clock.wait(32_000);
    }
  );
  expect(onsets(left)).toEqual(
    Array.from({ length: 16 }, (_, bar) => BEAT_ONE + bar * 96_000)
  );
});

test('a loop has no seam, at any pitch', async ({ play }) => {
  const pads = { 0: { wave: sine(100, BEAT), isLoop: true } };
  const { left } = await play({ seconds: 5, pads }, async ({ pads, clock }) => {
    pads.hit(0);
    for (const pitchSemitones of [0, 5, 0, -7]) {
      pads.setEffects({ pitchSemitones });
      await clock.wait(1100);
    }
  });
  expect(largestStep(left)).toBeLessThan(0.009);
});

test("a second loop is queued, then fades in on the next beat at the clock's position", async ({
  play
}) => {
  const pads = { 0: silentLoop, 13: { wave: slope(2 * BAR), isLoop: true } };
  const { left, value } = await play(
    { seconds: 3, pads },
    async ({ pads, clock }) => {
      pads.hit(0);
      await clock.wait(1200);
      pads.hit(13);
      const states = [pads.lights().pads[13].state];
      await clock.wait(1000);
      return [...states, pads.lights().pads[13].state];
    }
  );
  const joinFrame = BEAT_ONE + 3 * BEAT;
  expect(value).toEqual(['queued', 'playing']);
  expect(peak(left, 0, joinFrame)).toBe(0);
  expect(largestStep(left)).toBeLessThan(0.002);
  expect(levelAt(left, joinFrame + FADE_FRAMES) * 2 * BAR).toBeCloseTo(
    3 * BEAT + FADE_FRAMES,
    0
  );
});

test('a second tap cancels a queued loop, and it never sounds', async ({
  play
}) => {
  const pads = { 0: silentLoop, 1: { wave: steady(BAR), isLoop: true } };
  const { left } = await play({ seconds: 3, pads }, async ({ pads, clock }) => {
    pads.hit(0);
    await clock.wait(300);
    pads.hit(1);
    await clock.wait(200);
    pads.hit(1);
    await clock.wait(2000);
  });
  expect(peak(left)).toBe(0);
});

test("a loop's mute group is cut when it starts, not when it is queued", async ({
  play
}) => {
  const pads = {
    0: { wave: steady(BAR), isLoop: true, muteGroup: 2 },
    12: { ...silentLoop, muteGroup: 2 }
  };
  const { left, value } = await play(
    { seconds: 3, pads },
    async ({ pads, clock }) => {
      pads.hit(0);
      await clock.wait(100);
      pads.hit(12);
      await clock.wait(2000);
      return pads.lights().pads[0].state;
    }
  );
  expect(lastSound(left)).toBe(BEAT_ONE + BEAT + FADE_FRAMES - 1);
  expect(value).toBe('idle');
});

test('a stolen loop rejoins in phase on the first beat that has a free voice', async ({
  play
}) => {
  const pads = { 0: { wave: slope(2 * BAR), isLoop: true } };
  for (let slot = 1; slot <= 16; slot++)
    pads[slot] = { wave: steady(SECOND, 0) };
  const { left, value } = await play(
    { seconds: 3, pads },
    async ({ pads, clock }) => {
      pads.hit(0);
      await clock.wait(200);
      for (let slot = 1; slot <= 16; slot++) pads.hit(slot);
      const { state } = pads.lights().pads[0];
      await clock.wait(2000);
      return state;
    }
  );
  expect(value).toBe('stolen');
  expect(peak(left, 0.21 * SECOND, BEAT_ONE + 3 * BEAT)).toBe(0);
  expect(levelAt(left, BEAT_ONE + 3 * BEAT + 1000) * 2 * BAR).toBeCloseTo(
    3 * BEAT + 1000,
    0
  );
});

for (const pitchChanges of [0, 200]) {
  test(`a bar at 126 BPM is within 1 ms of the metronome after 10 minutes and ${pitchChanges} pitch changes`, async ({
    play
  }) => {
    expect(await driftFrames(play, pitchChanges)).toBeLessThanOrEqual(2);
  });
}

test('the metronome, switched on 0.3 s into a running clock, clicks at 0.5, 1.0 and 1.5 s only', async ({
  play
}) => {
  const { left } = await play(
    { seconds: 3, pads: { 0: silentLoop } },
    async ({ pads, clock }) => {
      pads.hit(0);
      await clock.wait(316);
      pads.setMetronome(true);
      await clock.wait(1650);
      pads.setMetronome(false);
      await clock.wait(600);
    }
  );
  expect(onsets(left)).toEqual([1, 2, 3].map((beat) => BEAT_ONE + beat * BEAT));
});

test('the metronome accents beat 1, and passes by the filter and the mix', async ({
  play
}) => {
  const { left } = await play(
    { seconds: 3, pads: {} },
    async ({ pads, clock }) => {
      pads.setEffects({ filterType: 'lowpass', filterCutoff: 0, crossfade: 1 });
      pads.setMetronome(true);
      await clock.wait(2400);
    }
  );
  const peaks = onsets(left).map((frame) =>
    peak(left, frame, frame + 1000).toFixed(1)
  );
  expect(peaks).toEqual(['0.7', '0.4', '0.4', '0.4', '0.7']);
});

test('a backing counts in, then runs its loops from the given beat', async ({
  play
}) => {
  const pads = {
    3: { wave: steady(2 * BAR, 0), right: slope(2 * BAR), isLoop: true }
  };
  const { left, right, value } = await play(
    { seconds: 4, pads },
    async ({ pads, clock }) => {
      pads.setEffects({ pitchSemitones: 4 });
      await clock.wait(64);
      pads.startBacking({ loopSlots: [3], fromBeat: 2, countInBeats: 4 });
      await clock.wait(16);
      const positions = [pads.positionMs()];
      await clock.wait(3000);
      return [...positions, pads.positionMs()];
    }
  );
  const firstClick = 0.08 * SECOND;
  expect(onsets(left)).toEqual(
    [0, 1, 2, 3].map((beat) => firstClick + beat * BEAT)
  );
  expect(levelAt(right, firstClick + 5 * BEAT) * 2 * BAR).toBeCloseTo(
    3 * BEAT,
    0
  );
  expect(value.map(Math.round)).toEqual([-1000, 2000]);
});

test('the click track needs no preset', async ({ play }) => {
  const { left, value } = await play(
    { seconds: 3, pads: {} },
    async ({ sound, pads, clock }) => {
      pads.close();
      await clock.wait(500);
      const startFrame = clock.frame;
      const track = sound.startClickTrack(120, () => {});
      await clock.wait(1216);
      const positionMs = track.positionMs();
      track.stop();
      await clock.wait(1000);
      return { startFrame, positionMs, timers: clock.timerCount };
    }
  );
  expect(onsets(left)).toEqual(
    [0, 1, 2].map((beat) => value.startFrame + BEAT_ONE + beat * BEAT)
  );
  expect(value).toMatchObject({ positionMs: 1200, timers: 0 });
});
