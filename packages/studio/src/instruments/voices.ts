/** Sounds shaped by vowels. A note's tone spells them: `oa` glides from oh to ah. */
import { between, clamp01, envelope, swing01 } from '../synth/curves';
import { saturate, wavefold } from '../synth/distortion';
import { bandpass, bell, lowpass, shelf } from '../synth/filter';
import { modulatedSine, noise, oscillator } from '../synth/oscillator';
import { addInto, amplify, normalise, sum } from '../synth/signal';
import { type Instrument, type Note, pitchCurve } from './note';

const FORMANTS_HZ: Record<string, number[]> = {
  a: [850, 1220, 2850],
  e: [520, 1950, 2750],
  i: [330, 2350, 3050],
  o: [480, 820, 2800],
  u: [340, 720, 2600]
};
const FORMANT_LEVELS = [1, 0.9, 0.75];

/** Formant `n` as the mouth moves through the note's vowels. */
function formant(note: Note, n: number, size: number): (t: number) => number {
  const stops = Array.from(note.tone || 'a', (vowel) => {
    const formants = FORMANTS_HZ[vowel];
    if (!formants) throw new Error(`"${vowel}" is not a vowel`);
    return formants[n]! / size;
  });
  return (t) => {
    const place = clamp01(t / (0.8 * note.heldS)) * (stops.length - 1);
    const at = Math.floor(place);
    const eased = swing01((place - at) / 2);
    return between(stops[at]!, stops[at + 1] ?? stops[at]!, eased);
  };
}

/** A sung syllable. A `size` under 1 is a smaller, pitched-up singer. */
export function singer({
  size = 1,
  breath = 0.12,
  scoop = -1.5,
  vibrato = 0.22,
  attackS = 0.005,
  releaseS = 0.07
} = {}): Instrument {
  return (note) => {
    const seconds = note.heldS + releaseS;
    const pitch = pitchCurve(note, { scoop, vibrato, scoopS: 0.018 });
    const cords = lowpass(oscillator('saw', pitch, seconds), 5000);
    addInto(cords, noise(seconds, note.random), 0, breath);
    const mouth = FORMANT_LEVELS.map((level, n) =>
      amplify(bandpass(sum(cords), formant(note, n, size), 5 + 2 * n), level)
    );
    const chest = amplify(oscillator('sine', pitch, seconds), 0.08);
    const shape = { attackS, decayS: 0.15, sustain: 0.6, releaseS };
    return amplify(
      shelf(saturate(normalise(sum(chest, ...mouth)), 2.4), 2200, 3),
      envelope(shape, note.heldS)
    );
  };
}

/** A talking FM bass, with no sub of its own. It is roughest on open vowels. */
export function growl({
  ratio = 1,
  index = 6,
  fold = 2.8,
  size = 1.15,
  scoop = 0
} = {}): Instrument {
  return (note) => {
    const shape = { attackS: 0.003, decayS: 1, sustain: 1, releaseS: 0.02 };
    const seconds = note.heldS + shape.releaseS;
    const pitch = pitchCurve(note, { scoop, scoopS: 0.05 });
    const [jaw, tongue] = [formant(note, 0, size), formant(note, 1, size)];
    const modulator = amplify(
      oscillator('triangle', (t) => pitch(t) * ratio, seconds),
      (t) => (index * jaw(t)) / 600
    );
    const throat = wavefold(
      modulatedSine((t) => 2 * pitch(t), modulator),
      fold
    );
    bell(bell(throat, jaw, 15, 4), tongue, 17, 5);
    lowpass(throat, (t) => tongue(t) * 4);
    shelf(saturate(normalise(throat), 7, 0.2), 2500, 5);
    return amplify(bell(throat, tongue, 5, 3), envelope(shape, note.heldS));
  };
}
