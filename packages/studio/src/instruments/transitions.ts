/** Risers and impacts, which mark the way from one part of a track to the next. */
import { between, clamp01, decay, semitones, swing01 } from '../synth/curves';
import { saturate } from '../synth/distortion';
import { bandpass, highpass, lowpass } from '../synth/filter';
import { noise, oscillator } from '../synth/oscillator';
import { amplify, fadeOut, normalise, type Sound, sum } from '../synth/signal';
import type { Instrument, Note } from './note';

function wideNoise(seconds: number, { random }: Note): Sound {
  const sides = [...noise(seconds, random), ...noise(seconds, random)];
  return sum(noise(seconds, random), amplify(sides, 0.8));
}

/** Climbs for as long as its note. It is audible at once, so that a tap is answered. */
export function riser({
  octaves = 2,
  tone = 0.35,
  fromHz = 400,
  toHz = 8000,
  q = 1.6,
  pulsesPerBeat = 0
} = {}): Instrument {
  return (note) => {
    const seconds = note.heldS;
    const band = (t: number): number => between(fromHz, toHz, t / seconds);
    const wind = normalise(bandpass(wideNoise(seconds, note), band, q));
    const sirens = [-0.12, 0.12, 7].map((offset) => {
      const hz = note.hz * semitones(offset);
      return oscillator(
        'saw',
        (t) => hz * 2 ** ((octaves * t) / seconds),
        seconds
      );
    });
    const siren = lowpass(sum(...sirens), (t) => 2 * band(t));
    const level = (t: number): number => {
      const pulses = (pulsesPerBeat * t * (1 + t / seconds)) / note.beatS;
      return between(0.3, 1, t / seconds) * (1 - 0.75 * swing01(pulses));
    };
    return fadeOut(amplify(sum(wind, normalise(siren, tone)), level), 0.02);
  };
}

/** A boom under a crash that darkens as it fades. `zap` adds a falling laser. */
export function impact({
  seconds = 2.4,
  boom = 0.5,
  boomS = 0.3,
  fromHz = 11_000,
  toHz = 900,
  q = 0.7,
  zap = 0
} = {}): Instrument {
  return (note) => {
    const drop = (t: number): number => note.hz + 90 * Math.exp(-t / 0.07);
    const low = amplify(oscillator('sine', drop, seconds), decay(boomS));
    const crash = highpass(wideNoise(seconds, note), 250);
    lowpass(
      crash,
      (t) => between(fromHz, toHz, clamp01(t / seconds) ** 0.6),
      q
    );
    const laser = oscillator(
      'square',
      (t) => 110 + 2600 * Math.exp(-t / 0.16),
      seconds
    );
    return fadeOut(
      sum(
        normalise(saturate(low, 2), boom),
        normalise(amplify(crash, decay(seconds / 5))),
        amplify(laser, decay(0.25, zap))
      ),
      seconds / 3
    );
  };
}
