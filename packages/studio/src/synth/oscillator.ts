/**
 * Band-limited oscillators. Each wave is kept as tables a third of an octave
 * apart, holding only the harmonics that fit below 20 kHz, so nothing aliases.
 */
import FFT from 'fft.js';
import { SAMPLE_RATE_HZ } from 'shared';

import type { Random } from './random';
import {
  BLOCK_FRAMES,
  blockValues,
  type Curve,
  type Sound,
  toFrames
} from './signal';

const TABLE_SIZE = 4096;
const TOP_HZ = 20_000;
const TABLES_PER_OCTAVE = 3;
const RICHEST_TABLE = 9 * TABLES_PER_OCTAVE;

/** The level of harmonic `n` of each wave. */
const HARMONICS = {
  sine: (n: number) => (n === 1 ? 1 : 0),
  triangle: (n: number) => (0.81 * Math.sin((n * Math.PI) / 2)) / n ** 2,
  saw: (n: number) => 0.64 / n,
  square: (n: number) => (n % 2) / n,
  pulse: (n: number) => Math.sin((n * Math.PI) / 4) / n
};
export type Wave = keyof typeof HARMONICS;

const tables: Partial<Record<Wave, Float32Array[]>> = {};

function buildTable(wave: Wave, richness: number): Float32Array {
  const spectrum = new Float64Array(2 * TABLE_SIZE);
  for (let n = 1; n <= 2 ** (richness / TABLES_PER_OCTAVE); n++)
    spectrum[2 * n + 1] = -HARMONICS[wave](n) * TABLE_SIZE;
  const cycle = new Float64Array(2 * TABLE_SIZE);
  new FFT(TABLE_SIZE).inverseTransform(cycle, spectrum);
  return Float32Array.from(
    { length: TABLE_SIZE + 1 },
    (_, i) => cycle[2 * (i % TABLE_SIZE)]!
  );
}

function tableFor(wave: Wave, hz: number): Float32Array {
  const fits = Math.floor(Math.log2(TOP_HZ / hz) * TABLES_PER_OCTAVE);
  const richness = Math.max(0, Math.min(RICHEST_TABLE, fits));
  return ((tables[wave] ??= [])[richness] ??= buildTable(wave, richness));
}

/** `phase` is where in its cycle, from 0 to 1, the wave starts. */
export function oscillator(
  wave: Wave,
  hz: Curve,
  seconds: number,
  phase = 0
): Sound {
  const out = new Float32Array(toFrames(seconds));
  const [block, stepPerHz] = [BLOCK_FRAMES, TABLE_SIZE / SAMPLE_RATE_HZ];
  const pitchesHz = blockValues(hz, out.length, block / 2);
  let position = phase * TABLE_SIZE;
  let tableHz = pitchesHz[0]!;
  let table = tableFor(wave, tableHz);
  for (let n = 0, i = 0; i < out.length; n++) {
    const blockHz = pitchesHz[n]!;
    if (Math.abs(blockHz / tableHz - 1) > 0.05)
      table = tableFor(wave, (tableHz = blockHz));
    const step = blockHz * stepPerHz;
    for (const end = Math.min(out.length, i + block); i < end; i++) {
      const at = position | 0;
      out[i] = table[at]! + (table[at + 1]! - table[at]!) * (position - at);
      position += step;
      if (position >= TABLE_SIZE) position -= TABLE_SIZE;
    }
  }
  return [out];
}

/** A sine whose phase is pushed about by `modulator`, in radians: FM. */
export function modulatedSine(hz: Curve, modulator: Sound): Sound {
  const push = modulator[0]!;
  const out = new Float32Array(push.length);
  const [block, radiansPerHz] = [BLOCK_FRAMES, (2 * Math.PI) / SAMPLE_RATE_HZ];
  const pitchesHz = blockValues(hz, out.length, block / 2);
  let phase = 0;
  for (let i = 0; i < out.length; i++) {
    out[i] = Math.sin(phase + push[i]!);
    phase += pitchesHz[Math.floor(i / block)]! * radiansPerHz;
  }
  return [out];
}

export function noise(seconds: number, random: Random): Sound {
  const out = new Float32Array(toFrames(seconds));
  for (let i = 0; i < out.length; i++) out[i] = 2 * random() - 1;
  return [out];
}
