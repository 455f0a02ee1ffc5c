/** Envelopes and sweeps. A decay time is a time constant: 8.7 dB of fall. */
type Shape = (seconds: number) => number;

export interface Envelope {
  attackS: number;
  decayS: number;
  /** The level, 0 to 1, that the decay settles on. */
  sustain: number;
  /** From the end of the note to silence. */
  releaseS: number;
}

export const clamp01 = (value: number): number =>
  Math.min(1, Math.max(0, value));

export const semitones = (count: number): number => 2 ** (count / 12);

/** Moves from `from` to `to` evenly in octaves, as `amount` goes from 0 to 1. */
export const between = (from: number, to: number, amount: number): number =>
  from * (to / from) ** amount;

export const decay =
  (decayS: number, level = 1): Shape =>
  (t) =>
    level * Math.exp(-t / decayS);

/** A sine that rises from 0 to 1 and back once a cycle. */
export const swing01 = (cycles: number): number =>
  0.5 - 0.5 * Math.cos(2 * Math.PI * cycles);

/** The level of a note that is held for `heldS`. */
export function envelope(shape: Envelope, heldS: number): Shape {
  const { attackS, decayS, sustain, releaseS } = shape;
  return (t) =>
    clamp01(t / attackS) *
    (sustain + (1 - sustain) * Math.exp(-t / decayS)) *
    (1 - clamp01((t - heldS) / releaseS)) ** 2;
}
