/** Effects for a pad's stages. Times are in beats, and levels in dB below the dry sound. */
import { between, clamp01, swing01 } from '../synth/curves';
import { echoes, lag } from '../synth/delay';
import { decimate, saturate } from '../synth/distortion';
import { bell, highpass, lowpass, shelf } from '../synth/filter';
import { reverberate, type Space } from '../synth/reverb';
import {
  amplify,
  extend,
  fromDb,
  normalise,
  peakOf,
  sum,
  toMono
} from '../synth/signal';
import { BEATS_PER_BAR } from './notation';
import type { Setting, Stage } from './recipe';

const reverb =
  (space: Space) =>
  (db: number): Stage =>
  (sound) =>
    sum(sound, amplify(reverberate(sound, space), fromDb(db)));

export const room = reverb('room');
export const plate = reverb('plate');
export const hall = reverb('hall');

export const echo =
  (beats: number, db: number, feedback = 0.4): Stage =>
  (sound, { beatS }) =>
    sum(sound, amplify(echoes(sound, beats * beatS, feedback), fromDb(db)));

export const chorus = (): Stage => (sound) => {
  const dry = extend(sound, 0.03);
  const sides = [0, 0.5].flatMap((phase) =>
    lag(toMono(dry), (t) => 0.011 + 0.003 * swing01(0.6 * t + phase))
  );
  return sum(dry, amplify(sides, 0.55));
};

/** Saturates, and leaves the peak where it was. */
export const drive =
  (gain: number): Stage =>
  (sound) => {
    const peak = peakOf(sound);
    return normalise(saturate(normalise(sound), gain), peak);
  };

export const highCut =
  (hz: number): Stage =>
  (sound) =>
    lowpass(sound, hz);

export const boost =
  (hz: number, db: number): Stage =>
  (sound) =>
    bell(sound, hz, db, 0.8);

export const brighten =
  (db: number): Stage =>
  (sound) =>
    shelf(sound, 2200, db);

/** How far through the loop, or through a one-shot's bar, second `t` is. */
const progress = (t: number, { bars = 1, beatS }: Setting): number =>
  clamp01(t / (bars * BEATS_PER_BAR * beatS));

/** A low-pass that opens to the middle of the loop and closes again. */
export const breathe =
  (closedHz: number, openHz: number): Stage =>
  (sound, setting) =>
    lowpass(
      sound,
      (t) => between(closedHz, openHz, swing01(progress(t, setting))),
      1.3
    );

/** Grows from `db` to full level over the loop, and thins out as it does. */
export const swell =
  (db: number): Stage =>
  (sound, setting) => {
    highpass(sound, (t) => between(60, 320, progress(t, setting)));
    return amplify(sound, (t) => fromDb(db * (1 - progress(t, setting))));
  };

/** The grit of an old sampler that runs `times` slower. */
export const crush =
  (times: number): Stage =>
  (sound) =>
    lowpass(decimate(sound, times), 11_000);

/** A notch that sweeps up and back every `beats`. */
export const phaser =
  (beats: number, lowHz: number, highHz: number): Stage =>
  (sound, { beatS }) =>
    bell(
      sound,
      (t) => between(lowHz, highHz, swing01(t / (beats * beatS))),
      -20,
      1.2
    );

/** Slows to a halt over the loop's last `beats`, like a stopped tape. */
export const tapeStop =
  (beats: number): Stage =>
  (sound, { bars = 1, beatS }) => {
    const slowed = (t: number): number =>
      clamp01((t / beatS - bars * BEATS_PER_BAR) / beats + 1);
    const dragged = lag(sound, (t) => (beats * beatS * slowed(t) ** 2) / 2);
    return amplify(dragged, (t) => 1 - slowed(t) ** 4);
  };
