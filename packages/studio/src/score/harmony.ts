/** Note names, keys and chords. Pitches are MIDI note numbers. */
const LETTERS = 'C.D.EF.G.A.B';
const LOWEST_TONIC = 28;

const MODES = {
  major: [0, 2, 4, 5, 7, 9, 11],
  minor: [0, 2, 3, 5, 7, 8, 10],
  dorian: [0, 2, 3, 5, 7, 9, 10],
  phrygian: [0, 1, 3, 5, 7, 8, 10],
  harmonic: [0, 2, 3, 5, 7, 8, 11]
};
export type Key = `${string} ${keyof typeof MODES}`;

export interface Harmony {
  key: Key;
  /** A chord for each of four bars: its bass note, then its voices upward. */
  progression: [string, string, string, string];
}

export const toHz = (pitch: number): number => 440 * 2 ** ((pitch - 69) / 12);

function pitchNamed(name: string): number {
  const [, letter, sign, octave] = /^([A-G])([#b]?)(\d)$/.exec(name) ?? [];
  if (!letter) throw new Error(`"${name}" is not a note`);
  const shift = sign === '#' ? 1 : sign === 'b' ? -1 : 0;
  return LETTERS.indexOf(letter) + shift + 12 * (Number(octave) + 1);
}

/** The key's home note in the sub-bass, from E1 up. */
function tonicOf(key: Key): number {
  const pitch = pitchNamed(`${key.split(' ')[0]}1`);
  return pitch < LOWEST_TONIC ? pitch + 12 : pitch;
}

export function isInKey(pitch: number, key: Key): boolean {
  const mode = key.split(' ')[1] as keyof typeof MODES;
  return MODES[mode].includes((pitch - tonicOf(key) + 120) % 12);
}

function pitchesNamed(name: string, harmony: Harmony, bar: number): number[] {
  const chord = harmony.progression[bar % 4]!.split(' ').map(pitchNamed);
  if (name === 'T') return [tonicOf(harmony.key)];
  if (name === 'R') return chord.slice(0, 1);
  if (name === '*') return chord.slice(1);
  const voice = chord[Number(name)];
  return [voice ?? pitchNamed(name)];
}

/**
 * The pitches that `symbol` stands for in `bar`: a note such as `F#4`, the
 * tonic `T`, the chord's bass note `R`, its whole voicing `*`, or one of its
 * voices, `1` upward. `'` raises by an octave, `,` lowers, and `+` stacks.
 */
export function resolve(
  symbol: string,
  harmony: Harmony,
  bar: number
): number[] {
  return symbol.split('+').flatMap((part) => {
    const octaves = part.split("'").length - part.split(',').length;
    const pitches = pitchesNamed(part.replace(/[',]/g, ''), harmony, bar);
    if (!pitches.every((pitch) => isInKey(pitch, harmony.key)))
      throw new Error(`"${part}" in bar ${bar + 1} is not in ${harmony.key}`);
    return pitches.map((pitch) => pitch + 12 * octaves);
  });
}
