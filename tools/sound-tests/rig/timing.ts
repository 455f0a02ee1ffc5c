/** Timing measurements that the tests bound and the benchmarks report. All in frames. */
import { framesPerBeat } from 'logic';

import type { Play } from './players';
import {
  BEAT,
  BEAT_ONE,
  onsets,
  pattern,
  pulses,
  SECOND,
  slope,
  steady
} from './signals';

/** A one-bar loop at 126 BPM against the metronome, after 10 minutes. */
export async function driftFrames(play: Play, pitchChanges: number) {
  const bar = 4 * framesPerBeat(126);
  // The loop is on the left alone, so left minus right is the loop without the click.
  const pads = {
    0: { wave: pulses(bar), right: steady(bar, 0), isLoop: true }
  };
  const setup = {
    bpm: 126,
    seconds: 606,
    keepFromFrame: 602 * SECOND,
    pads,
    input: pitchChanges
  };
  const { left, right } = await play(setup, async ({ pads, clock, input }) => {
    pads.hit(0);
    for (let change = input - 1; change >= 0; change--) {
      await clock.wait(2900);
      pads.setEffects({ pitchSemitones: ((change * 7 + 12) % 25) - 12 });
    }
    await clock.until(600 * 48_000);
    pads.setMetronome(true);
    await clock.wait(5500);
  });
  const downbeat = onsets(left.map((value, frame) => value - right[frame])).at(
    -1
  );
  return Math.min(...onsets(right).map((click) => Math.abs(click - downbeat)));
}

/** From a pitch step to the first frame of a sounding one-shot that plays at the new rate. */
export async function pitchDelayFrames(play: Play) {
  const stepFrame = 9600;
  const setup = {
    seconds: 1,
    pads: { 0: { wave: slope(BEAT) } },
    input: stepFrame
  };
  const { left } = await play(setup, async ({ pads, clock, input }) => {
    pads.hit(0);
    await clock.until(input);
    pads.setEffects({ pitchSemitones: -12 });
    await clock.wait(200);
  });
  const rise = (frame: number) => left[frame + 1] - left[frame];
  return (
    left.findIndex((_, frame) => rise(frame) < 0.75 * rise(100)) - stepFrame
  );
}

/** Where steps and a loop's beats were heard, in steps, with JavaScript stalled 1 s in. */
export async function heardThroughStall(play: Play, stallMs: number) {
  const pads = {
    0: { wave: pulses(480), right: steady(480, 0) },
    1: { wave: steady(BEAT, 0), right: pulses(BEAT), isLoop: true }
  };
  const input = { stallMs, everyStep: pattern({ 0: [...Array(16).keys()] }) };
  const { left, right } = await play(
    { seconds: 3, pads, input },
    async ({ pads, clock, input }) => {
      pads.setPattern(input.everyStep);
      pads.setSequencer(true);
      pads.hit(1);
      await clock.wait(1000);
      await clock.stallJavaScript(input.stallMs);
      await clock.until(2.6 * 48_000);
    }
  );
  return { steps: stepsHeard(left), beats: stepsHeard(right) };
}

/** Onsets in sixteenths since beat 1, at 120 BPM. */
export const stepsHeard = (heard: Float32Array) =>
  onsets(heard).map((frame) => (frame - BEAT_ONE) / (BEAT / 4));
