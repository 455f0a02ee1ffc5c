/** Low end: a clean sine for big speakers, under harmonics that a phone can play. */
import { envelope } from '../synth/curves';
import { saturate } from '../synth/distortion';
import { bell, highpass, lowpass, steepHighpass } from '../synth/filter';
import { noise, oscillator } from '../synth/oscillator';
import { addInto, amplify, normalise, sum } from '../synth/signal';
import { type Instrument, pitchCurve } from './note';

/** Swaps the lows of `top`, which detuning makes uneven, for a steady sine. */
export function withSub(top: Instrument, level = 0.42): Instrument {
  const shape = { attackS: 0.004, decayS: 0.4, sustain: 0.8, releaseS: 0.02 };
  return (note) => {
    const seconds = note.heldS + shape.releaseS;
    const sub = oscillator('sine', pitchCurve(note, {}), seconds);
    return sum(
      normalise(steepHighpass(top(note), 125)),
      amplify(amplify(sub, envelope(shape, note.heldS)), level)
    );
  };
}

/** The long, sliding drum-machine bass of trap. */
export function eightOhEight({
  decayS = 0.9,
  drive = 7,
  grit = 1,
  topHz = 1800
} = {}): Instrument {
  const shape = { attackS: 0.001, decayS, sustain: 0.1, releaseS: 0.04 };
  return (note) => {
    const pitch = pitchCurve(note, { scoop: 12, scoopS: 0.012, slideS: 0.08 });
    const level = envelope(shape, note.heldS);
    const sine = oscillator('sine', pitch, note.heldS + shape.releaseS);
    const fuzz = highpass(saturate(sum(sine), drive, drive / 4), 260);
    normalise(lowpass(bell(fuzz, 520, 7), topHz));
    return amplify(addInto(sine, fuzz, 0, 2 * grit), level);
  };
}

/** The roar that a kick leaves in a concrete room: a sine and dark noise, driven together. */
export function rumble({ drive = 5, topHz = 700 } = {}): Instrument {
  const shape = { attackS: 0.008, decayS: 0.09, sustain: 0.4, releaseS: 0.06 };
  return (note) => {
    const seconds = note.heldS + shape.releaseS;
    const room = normalise(lowpass(noise(seconds, note.random), 170, 1.5), 0.7);
    const roar = saturate(
      addInto(room, oscillator('sine', note.hz, seconds)),
      drive,
      0.8
    );
    return amplify(
      lowpass(bell(roar, 380, 11), topHz),
      envelope(shape, note.heldS)
    );
  };
}
