/** Test signals, and measurements of what comes out. Levels are as in the samples. */
import { MASTER_GAIN, sharedFrame } from 'logic';
import { SAMPLE_RATE_HZ, type Pattern, type SceneIndex } from 'shared';

export const SECOND = SAMPLE_RATE_HZ;
/** At 120 BPM. */
export const BEAT = SECOND / 2;
/** Where beat 1 falls when the clock is started at frame 0. */
export const BEAT_ONE = sharedFrame(0);

export function wave(frames: number, at: (frame: number) => number) {
  return new Float32Array(frames).map((_, frame) => at(frame));
}

export const sine = (hz: number, frames: number, level = 0.5) =>
  wave(
    frames,
    (frame) => level * Math.sin((2 * Math.PI * hz * frame) / SECOND)
  );

export const steady = (frames: number, level = 0.5) =>
  wave(frames, () => level);

/** Silence, but for a short pulse every `gap` frames. */
export const pulses = (frames: number, gap = frames, level = 0.5) =>
  wave(frames, (frame) => (frame % gap < 48 ? level : 0));

/** Rises from 0 to 1, so that its value says where in the sample playing has got to. */
export const slope = (frames: number) =>
  wave(frames, (frame) => frame / frames);

/** `rows` lists the filled steps by pad. */
export function pattern(
  rows: Record<number, number[]>,
  { swing = 0, length = 16 as 16 | 32, sceneIndex = 0 as SceneIndex } = {}
): Pattern {
  const steps = Array.from({ length: 12 }, (_, pad) =>
    Array.from({ length }, (_, step) => rows[pad]?.includes(step) ?? false)
  );
  return { presetId: 'test', sceneIndex, length, swing, steps };
}

export const levelAt = (heard: Float32Array, frame: number) =>
  heard[frame] / MASTER_GAIN;

export const peak = (heard: Float32Array, from = 0, to = heard.length) =>
  heard
    .subarray(from, to)
    .reduce((most, at) => Math.max(most, Math.abs(at)), 0) / MASTER_GAIN;

export const differences = (heard: Float32Array) =>
  heard.subarray(1).map((value, frame) => value - heard[frame]);

export const largestStep = (heard: Float32Array) => peak(differences(heard));

/** The first frame of each sound that follows at least 5 ms of silence. */
export function onsets(heard: Float32Array): number[] {
  const found: number[] = [];
  let last = -Infinity;
  heard.forEach((value, frame) => {
    if (Math.abs(value) < 1e-3) return;
    if (frame - last > 240) found.push(frame);
    last = frame;
  });
  return found;
}

export const lastSound = (heard: Float32Array) =>
  heard.findLastIndex((value) => Math.abs(value) > 1e-5);

/** From the first and the last rising zero crossing. */
export function frequencyHz(heard: Float32Array, from: number, to: number) {
  const crossings: number[] = [];
  for (let frame = from; frame < to; frame++) {
    const [before, after] = [heard[frame], heard[frame + 1]];
    if (before < 0 && after >= 0)
      crossings.push(frame + before / (before - after));
  }
  const frames = crossings[crossings.length - 1] - crossings[0];
  return ((crossings.length - 1) * SECOND) / frames;
}

/** The largest difference between two signals, in decibels below the first one's peak. */
export function differenceDb(one: Float32Array, other: Float32Array): number {
  const difference = one.map((value, frame) => value - other[frame]);
  return 20 * Math.log10(peak(difference) / peak(one));
}
