/**
 * Makes a loop a whole number of the clock's beats. Nothing is stretched, so its
 * pitch and attacks stay as they were; only its last few milliseconds change.
 */
import { framesPerBeat } from 'logic';
import { MAX_BPM, MIN_BPM, SAMPLE_RATE_HZ } from 'shared';

import { FileProblem } from '../findings';
import { checkSeconds, type Clip, frameCount, mapChannels } from './clip';

const TOLERANCE_SECONDS = 0.003;
const BLEND_SECONDS = 0.01;
/** About -72 dBFS: above dither, below any music. */
const SILENCE = 2 ** -12;
/** Tried in this order when two suggest tempos equally far off. */
const USUAL_BEATS = [16, 8, 4, 32, 64, 2, 1];

const tidy = (value: number, digits: number): number =>
  Number(value.toFixed(digits));

function farOff(seconds: number, bpm: number): FileProblem {
  const beats = (seconds * bpm) / 60;
  const gap = (count: number): number => Math.abs(Math.log(count / beats));
  const tempoFor = (count: number): number => tidy((count * 60) / seconds, 2);
  const [count = Math.max(1, Math.round(beats))] = USUAL_BEATS.filter(
    (one) => tempoFor(one) >= MIN_BPM && tempoFor(one) <= MAX_BPM
  ).sort((a, b) => gap(a) - gap(b));
  return new FileProblem(
    `is a loop of ${tidy(beats, 3)} beats at ${bpm} BPM. It would be ${count} beat${count > 1 ? 's' : ''} at ${tempoFor(count)} BPM. ` +
      `Set that tempo, or export it at ${bpm} BPM with no tail or padding`
  );
}

/** How many beats of `bpm` the clip is. Refuses one that is far from whole. */
export function countBeats(clip: Clip, bpm: number): number {
  const seconds = frameCount(clip) / clip.rateHz;
  const clockBeatSeconds = framesPerBeat(bpm) / SAMPLE_RATE_HZ;
  const beats = Math.round(seconds / clockBeatSeconds);
  const offSeconds = Math.abs(seconds - beats * clockBeatSeconds);
  if (beats === 0 || offSeconds > TOLERANCE_SECONDS) throw farOff(seconds, bpm);
  checkSeconds(beats * clockBeatSeconds);
  return beats;
}

/** Takes up to `spare` silent frames off the end, then off the start. */
function withoutPadding(clip: Clip, spare: number): Clip {
  const isSilent = (frame: number): boolean =>
    clip.channels.every((samples) => Math.abs(samples[frame]!) < SILENCE);
  let from = 0;
  let to = frameCount(clip);
  for (; spare > 0 && isSilent(to - 1); spare--) to--;
  for (; spare > 0 && isSilent(from); spare--) from++;
  return mapChannels(clip, (samples) => samples.subarray(from, to));
}

/** Blends into the clip's own ending, moved to `frames`, so the seam is the one it had. */
export function fitLoop(clip: Clip, frames: number): Clip {
  const bare = withoutPadding(clip, frameCount(clip) - frames);
  const shift = frameCount(bare) - frames;
  if (shift === 0) return bare;
  const blendFrames = Math.round(BLEND_SECONDS * clip.rateHz);
  const blendFrom = Math.min(frames, frameCount(bare)) - blendFrames;
  return mapChannels(bare, (samples) => {
    const fitted = new Float32Array(frames);
    fitted.set(samples.subarray(0, blendFrom));
    for (let i = blendFrom; i < frames; i++) {
      const share = Math.min(1, (i - blendFrom) / blendFrames);
      fitted[i] = (samples[i] ?? 0) * (1 - share) + samples[i + shift]! * share;
    }
    return fitted;
  });
}
