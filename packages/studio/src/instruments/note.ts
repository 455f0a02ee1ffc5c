/** What an instrument is asked to play, and how a note's pitch moves. */
import { clamp01, semitones } from '../synth/curves';
import type { Random } from '../synth/random';
import { pan, type Sound } from '../synth/signal';

export interface Note {
  hz: number;
  heldS: number;
  /** 0 to 1. The score sets the level from it; an instrument may change its tone too. */
  velocity: number;
  /** What follows the colon in the score: vowels for a voice, a rate for a wobble. */
  tone: string;
  /** Slides to other pitches, each `by` semitones from the one before. */
  slides: { atS: number; by: number }[];
  beatS: number;
  random: Random;
}

export type Instrument = (note: Note) => Sound;

/** The tone of a note whose instrument takes a number. It is 0 where the score gives none. */
export function toneAmount({ tone }: Note): number {
  const amount = Number(tone);
  if (Number.isNaN(amount)) throw new Error(`"${tone}" is not a number`);
  return amount;
}

export interface Bend {
  /** Semitones away from its pitch at which a note starts. */
  scoop?: number;
  scoopS?: number;
  slideS?: number;
  /** Depth in semitones. It comes in late, as a player's does. */
  vibrato?: number;
}

const VIBRATO_HZ = 5.5;

export function pitchCurve(note: Note, bend: Bend): (t: number) => number {
  const { scoop = 0, scoopS = 0.03, slideS = 0.07, vibrato = 0 } = bend;
  if (!scoop && !vibrato && note.slides.length === 0) return () => note.hz;
  return (t) => {
    let offset = scoop * Math.exp(-t / scoopS);
    for (const { atS, by } of note.slides)
      offset += by * clamp01((t - atS) / slideS);
    const depth = vibrato * clamp01((t - 0.12) / 0.25);
    offset += depth * Math.sin(2 * Math.PI * VIBRATO_HZ * t);
    return note.hz * semitones(offset);
  };
}

export const panned =
  (instrument: Instrument, position: number): Instrument =>
  (note) =>
    pan(instrument(note), position);

/** The same instrument, `count` semitones higher. */
export const transposed =
  (instrument: Instrument, count: number): Instrument =>
  (note) =>
    instrument({ ...note, hz: note.hz * semitones(count) });
