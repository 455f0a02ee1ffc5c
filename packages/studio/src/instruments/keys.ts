/** Struck and blown instruments, built from sine partials or by FM. */
import { decay, envelope } from '../synth/curves';
import { bandpass } from '../synth/filter';
import { modulatedSine, noise, oscillator } from '../synth/oscillator';
import { addInto, amplify, silence, toFrames } from '../synth/signal';
import { type Bend, type Instrument, pitchCurve } from './note';

const HIGHEST_PARTIAL_HZ = 16_000;

/** Two-operator FM. The defaults are an electric piano. */
export function fm({
  ratio = 1,
  index = 2.2,
  indexS = 0.35,
  tine = 0.12,
  decayS = 0.9,
  sustain = 0,
  releaseS = 0.12
} = {}): Instrument {
  return (note) => {
    const seconds = note.heldS + releaseS;
    const pitch = pitchCurve(note, {});
    const modulator = amplify(
      oscillator('sine', (t) => pitch(t) * ratio, seconds),
      (t) => index * note.velocity * (0.3 + 0.7 * Math.exp(-t / indexS))
    );
    const ping = oscillator('sine', Math.min(note.hz * 8, 9000), seconds);
    return amplify(
      addInto(
        modulatedSine(pitch, modulator),
        amplify(ping, decay(0.05, tine))
      ),
      envelope({ attackS: 0.001, decayS, sustain, releaseS }, note.heldS)
    );
  };
}

type Overtone = [ratio: number, level: number, decayS: number];

const VOICING = {
  /** Stretches every partial's decay. */
  ring: 1,
  /** Multiplies the level of each partial above the first. */
  bright: 1,
  /** The noise of the mallet, the key or the breath. */
  chiff: 0.15,
  chiffS: 0.004,
  attackS: 0.001,
  releaseS: 0.4
};
type Voicing = Partial<typeof VOICING> & Bend;

const additive =
  (partials: Overtone[], base: Voicing = {}) =>
  (changes: Voicing = {}): Instrument =>
  (note) => {
    const voicing = { ...VOICING, ...base, ...changes };
    const { ring, bright, chiff, chiffS, releaseS } = voicing;
    const seconds = note.heldS + releaseS;
    const pitch = pitchCurve(note, voicing);
    const sound = silence(toFrames(seconds));
    partials.forEach(([ratio, level, decayS], n) => {
      if (note.hz * ratio > HIGHEST_PARTIAL_HZ) return;
      const audibleS = Math.min(seconds, decayS * ring * 9);
      const partial = oscillator('sine', (t) => pitch(t) * ratio, audibleS);
      const gain = n ? level * bright * (0.4 + 0.7 * note.velocity) : level;
      addInto(sound, amplify(partial, decay(decayS * ring, gain)));
    });
    const air = noise(Math.min(seconds, chiffS * 9), note.random);
    bandpass(air, Math.max(1500, note.hz * 3), 1.2);
    addInto(sound, amplify(air, decay(chiffS, chiff * 4)));
    const held = { ...voicing, decayS: 1, sustain: 1 };
    return amplify(sound, envelope(held, note.heldS));
  };

export const marimba = additive([
  [1, 1, 0.17],
  [4, 0.5, 0.045],
  [9.9, 0.2, 0.012]
]);

export const steelPan = additive(
  [
    [1, 1, 0.3],
    [2, 0.9, 0.22],
    [2.008, 0.3, 0.3],
    [3, 0.45, 0.12],
    [4, 0.3, 0.08],
    [6, 0.12, 0.04]
  ],
  { attackS: 0.004 }
);

export const musicBox = additive(
  [
    [1, 1, 0.5],
    [2, 0.25, 0.3],
    [4, 0.3, 0.12],
    [6.27, 0.15, 0.03]
  ],
  { releaseS: 0.8 }
);

export const organ = additive(
  [
    [1, 1, 0.7],
    [2, 0.75, 0.45],
    [3, 0.8, 0.25],
    [4, 0.5, 0.2],
    [6, 0.55, 0.14],
    [8, 0.35, 0.1],
    [12, 0.15, 0.06]
  ],
  { releaseS: 0.04, chiff: 0.08 }
);

/** The hard, bright piano of house records: two strings a note, slightly apart. */
export const piano = additive(
  [1, 2, 3, 4, 5, 6, 7, 8, 10, 12].flatMap((n): Overtone[] => [
    [n * (1 + 0.00004 * n * n), n ** -0.8, 0.7 / Math.sqrt(n)],
    [n * 1.0015, 0.4 / n, 1.1 / Math.sqrt(n)]
  ]),
  { releaseS: 0.1 }
);

export const flute = additive(
  [
    [1, 1, 3],
    [2, 0.28, 2],
    [3, 0.22, 1],
    [4, 0.06, 1]
  ],
  {
    chiff: 0.13,
    chiffS: 0.2,
    attackS: 0.02,
    releaseS: 0.08,
    scoop: -0.6,
    vibrato: 0.16
  }
);

/** A string plucked near its bridge, which is what thins its sixth harmonic. */
export const guitar = additive(
  [1, 2, 3, 4, 5, 6, 7, 8, 9, 10].map((n): Overtone => [
    n,
    Math.abs(Math.sin(0.5 * n)) / n,
    0.5 / n ** 0.7
  ]),
  { releaseS: 0.15, chiff: 0.05 }
);
