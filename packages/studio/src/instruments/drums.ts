/** Snares, claps and hand percussion: a struck tone, shaped noise, or both. */
import { decay, semitones } from '../synth/curves';
import { saturate } from '../synth/distortion';
import { bandpass, bell, highpass, lowpass } from '../synth/filter';
import { noise, oscillator } from '../synth/oscillator';
import { amplify, fadeOut, normalise, type Sound, sum } from '../synth/signal';
import { type Instrument, type Note, toneAmount } from './note';

/** Decay times until a sound is 60 dB down. */
export const RING = 7;

/** A sine that starts `bend` sharp, as a struck skin does. */
function skin(hz: number, decayS: number, level: number, bend = 0.5): Sound {
  const pitch = (t: number): number => hz * (1 + bend * Math.exp(-t / 0.008));
  const tone = oscillator('sine', pitch, decayS * RING);
  return amplify(tone, decay(decayS, level));
}

function burst(note: Note, hz: number, q: number, decayS: number): Sound {
  const band = bandpass(noise(decayS * RING, note.random), hz, q);
  return normalise(amplify(band, decay(decayS)));
}

/** A note's tone tunes it up by that many semitones, for rising rolls. */
export function snare({
  hz = 195,
  body = 0.7,
  bodyS = 0.04,
  wiresHz = 3000,
  wiresS = 0.06,
  drive = 1.8
} = {}): Instrument {
  return (note) => {
    const lift = semitones(toneAmount(note));
    const wires = lowpass(burst(note, wiresHz * lift, 0.5, wiresS), 10_000);
    const drum = sum(
      skin(hz * lift, bodyS, body),
      skin(hz * lift * 1.78, bodyS * 0.7, body * 0.5),
      normalise(wires, 1.2)
    );
    return fadeOut(saturate(normalise(drum), drive), 0.01);
  };
}

/** Several hands, `gapS` apart. The first is the loudest, to feel instant. */
export function clap({
  hz = 1300,
  hands = 3,
  gapS = 0.01,
  tailS = 0.05,
  air = 4
} = {}): Instrument {
  return (note) => {
    const lastS = (hands - 1) * gapS;
    const slaps = bandpass(noise(lastS + tailS * RING, note.random), hz, 1.5);
    lowpass(highpass(bell(slaps, hz * 2.3, air), hz * 0.4), 9000);
    amplify(slaps, (t) =>
      t < lastS
        ? (t < gapS ? 1.4 : 1) * Math.exp(-(t % gapS) / 0.004)
        : 0.6 * Math.exp((lastS - t) / 0.008) +
          0.4 * Math.exp((lastS - t) / tailS)
    );
    return fadeOut(saturate(normalise(slaps), 2.2), 0.01);
  };
}

/** A rim shot, or with more `noisy` a finger snap. */
export function rim({
  hz = 1700,
  decayS = 0.012,
  noisy = 0.6
} = {}): Instrument {
  return (note) => {
    const wood = sum(
      skin(hz, decayS, 0.7, 0.05),
      skin(hz * 0.28, decayS * 1.4, 0.6, 0.2),
      amplify(burst(note, hz * 1.4, 1.4, decayS * 1.8), noisy)
    );
    return saturate(normalise(wood), 2.5);
  };
}

/** A conga, or with a long decay and a deep bend a tom. It plays its note. */
export function handDrum({
  decayS = 0.06,
  bend = 0.3,
  slap = 0.3
} = {}): Instrument {
  return (note) =>
    sum(
      skin(note.hz, decayS, 1, bend),
      skin(note.hz * 1.59, decayS / 3, 0.4, bend),
      amplify(burst(note, 2200, 0.8, 0.008), slap * note.velocity)
    );
}
