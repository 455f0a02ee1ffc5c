/** The classic patches of the subtractive synthesiser. A recipe adjusts each to taste. */
import { analog, type Patch } from './analog';
import type { Instrument } from './note';

const patch =
  (base: Partial<Patch>) =>
  (changes: Partial<Patch> = {}): Instrument =>
    analog({ ...base, ...changes });

export const supersaw = patch({
  voices: 7,
  cents: 22,
  spread: 0.9,
  octave: 0.55,
  hiss: 0.08,
  cutoffHz: 9000,
  decayS: 0.15,
  sustain: 0.7,
  releaseS: 0.1
});

export const pluck = patch({
  voices: 3,
  cents: 10,
  spread: 0.6,
  cutoffHz: 700,
  sweepOctaves: 4.4,
  sweepS: 0.09,
  decayS: 0.14,
  sustain: 0,
  releaseS: 0.2
});

export const strings = patch({
  voices: 4,
  cents: 13,
  spread: 0.9,
  octave: 0.3,
  cutoffHz: 3200,
  attackS: 0.25,
  releaseS: 0.45
});

export const brass = patch({
  voices: 3,
  cents: 11,
  spread: 0.5,
  scoop: -0.7,
  cutoffHz: 1700,
  sweepOctaves: 2.2,
  sweepS: 0.14,
  drive: 1.5,
  attackS: 0.006,
  sustain: 0.55,
  releaseS: 0.09
});

export const acid = patch({
  voices: 1,
  cutoffHz: 330,
  q: 7,
  sweepOctaves: 2.8,
  sweepS: 0.09,
  slideS: 0.06,
  drive: 2.5,
  sustain: 0.6,
  releaseS: 0.015
});

export const sawBass = patch({
  cents: 6,
  octave: 0.7,
  cutoffHz: 520,
  q: 1.2,
  sweepOctaves: 2.8,
  sweepS: 0.06,
  drive: 1.8,
  sustain: 0.7,
  releaseS: 0.02
});

export const reese = patch({
  cents: 19,
  octave: 0.6,
  cutoffHz: 1200,
  drive: 3,
  attackS: 0.006
});

export const wobble = patch({
  cents: 12,
  octave: 0.7,
  cutoffHz: 190,
  q: 3,
  isSteep: true,
  wobbleOctaves: 4.2,
  drive: 2.5,
  releaseS: 0.02
});

/** One bare pulse wave, as on an old games console. */
export const chip = patch({
  wave: 'pulse',
  voices: 1,
  cutoffHz: 9000,
  decayS: 0.09,
  sustain: 0.55,
  releaseS: 0.02
});
