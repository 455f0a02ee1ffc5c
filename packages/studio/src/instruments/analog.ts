/**
 * The subtractive synthesiser: detuned oscillators through a resonant filter.
 * Supersaws, plucks, pads, acid lines and most basses are patches of it.
 */
import { envelope, type Envelope, semitones, swing01 } from '../synth/curves';
import { saturate } from '../synth/distortion';
import { lowpass } from '../synth/filter';
import { noise, oscillator, type Wave } from '../synth/oscillator';
import {
  addInto,
  amplify,
  silence,
  type Sound,
  toFrames
} from '../synth/signal';
import {
  type Bend,
  type Instrument,
  type Note,
  pitchCurve,
  toneAmount
} from './note';

const DEFAULTS = {
  wave: 'saw' as Wave,
  voices: 2,
  /** How far the outer voices are from the pitch. */
  cents: 8,
  /** 0 is mono; at 1 the outer voices are hard left and right. */
  spread: 0,
  /** The level of a copy an octave up. */
  octave: 0,
  hiss: 0,
  cutoffHz: 2000,
  q: 0.8,
  isSteep: false,
  /** How far above its cutoff the filter starts, and how fast it falls. */
  sweepOctaves: 0,
  sweepS: 0.08,
  /** A note's tone gives the wobbles to a beat; without it, octaves of extra cutoff. */
  wobbleOctaves: 0,
  drive: 0,
  attackS: 0.002,
  decayS: 0.2,
  sustain: 1,
  releaseS: 0.04
};
export type Patch = typeof DEFAULTS & Envelope & Bend;

function unison(note: Note, patch: Patch, seconds: number): Sound {
  const { wave, voices, cents, spread, octave, hiss } = patch;
  const pitch = pitchCurve(note, patch);
  const stack = silence(toFrames(seconds), spread ? 2 : 1);
  const addVoices = (count: number, multiple: number, level: number): void => {
    for (let n = 0; n < count; n++) {
      const place = count === 1 ? 0 : (2 * n) / (count - 1) - 1;
      const ratio =
        multiple * semitones((cents * place * Math.abs(place) ** 0.4) / 100);
      // A pair starts in phase, so that every bass note has the same attack.
      const phase = voices > 2 ? note.random() : 0;
      const voice = oscillator(wave, (t) => pitch(t) * ratio, seconds, phase);
      const side = spread * (count > 4 && n % 2 ? -place : place);
      stack.forEach((channel, isRight) => {
        const share = (1 + (isRight ? side : -side)) / count;
        addInto([channel], voice, 0, level * Math.sqrt(share));
      });
    }
  };
  addVoices(voices, 1, 1);
  if (octave) addVoices(Math.ceil(voices / 2), 2, octave);
  return hiss ? addInto(stack, noise(seconds, note.random), 0, hiss) : stack;
}

function cutoffCurve(note: Note, patch: Patch): (t: number) => number {
  const { cutoffHz, sweepOctaves, sweepS, wobbleOctaves } = patch;
  const tone = toneAmount(note);
  return (t) => {
    const sweep = sweepOctaves * note.velocity * Math.exp(-t / sweepS);
    const lift = wobbleOctaves
      ? wobbleOctaves * swing01((t * tone) / note.beatS)
      : tone;
    return cutoffHz * 2 ** (sweep + lift);
  };
}

export function analog(settings: Partial<Patch>): Instrument {
  const patch = { ...DEFAULTS, ...settings };
  return (note) => {
    const sound = unison(note, patch, note.heldS + patch.releaseS);
    const cutoff = cutoffCurve(note, patch);
    lowpass(sound, cutoff, patch.q);
    if (patch.isSteep) lowpass(sound, cutoff);
    if (patch.drive) saturate(sound, patch.drive, 0.15);
    return amplify(sound, envelope(patch, note.heldS));
  };
}
