/** Kick drums, tuned to the note that they are given. */
import { between, clamp01, decay } from '../synth/curves';
import { saturate } from '../synth/distortion';
import { bandpass, bell, highpass, lowpass } from '../synth/filter';
import { noise, oscillator } from '../synth/oscillator';
import {
  addInto,
  amplify,
  fadeOut,
  normalise,
  type Sound,
  sum
} from '../synth/signal';
import type { Instrument, Note } from './note';

/** Above this a kick loses its weight, and takes the fifth below instead. */
const HIGHEST_ROOT_HZ = 63;

function click({ random }: Note, hz: number, level: number): Sound {
  const burst = bandpass(noise(0.05, random), hz, 0.7);
  return normalise(amplify(burst, decay(0.006)), level);
}

export function kick({
  seconds = 0.3,
  punchHz = 220,
  punchS = 0.022,
  knockHz = 340,
  knock = 0.5,
  clickHz = 3200,
  snap = 0.4,
  drive = 1.5
} = {}): Instrument {
  return (note) => {
    const rootHz = note.hz > HIGHEST_ROOT_HZ ? note.hz * 0.75 : note.hz;
    const hz = (t: number): number =>
      rootHz + punchHz * Math.exp(-t / punchS) + 1400 * Math.exp(-t / 0.002);
    const body = amplify(
      oscillator('sine', hz, seconds),
      (t) => (1 - clamp01(t / seconds)) ** 1.5
    );
    const shell = oscillator(
      'triangle',
      (t) => knockHz * (1 + Math.exp(-t / 0.01)),
      0.15
    );
    return fadeOut(
      sum(
        normalise(saturate(body, drive)),
        amplify(shell, decay(0.022, knock)),
        click(note, clickHz, snap)
      ),
      0.01
    );
  };
}

/** A kick clipped into a pitched roar that lasts as long as its note. */
export function hardKick({
  drive = 14,
  fromHz = 950,
  toHz = 520,
  sub = 0.8,
  punch = 1
} = {}): Instrument {
  return (note) => {
    const seconds = note.heldS;
    const hz = (t: number): number =>
      note.hz + punch * (700 * Math.exp(-t / 0.012) + 90 * Math.exp(-t / 0.04));
    const roar = saturate(oscillator('sine', hz, seconds), drive, 1.5);
    bell(highpass(roar, 160), (t) => between(fromHz, toHz, t / seconds), 20, 5);
    addInto(normalise(roar), noise(seconds, note.random), 0, 0.012);
    saturate(roar, drive, 0.3);
    saturate(bell(roar, 2600, 9), 1.6);
    const level = (t: number): number => 0.55 + 0.45 * Math.exp(-t / 0.05);
    return fadeOut(
      sum(
        amplify(normalise(lowpass(roar, 9000)), level),
        amplify(oscillator('sine', hz, seconds), sub * 0.7),
        click(note, 4200, 0.5 * punch)
      ),
      seconds / 5
    );
  };
}
