/**
 * How alike two samples are. A fingerprint is a coarse spectrogram that ignores
 * level, the noise's seed and, for loops, tempo: so one template played at two
 * tempos counts as a copy.
 */
import { bandpass } from '../synth/filter';
import { lengthOf, type Sound, sum, toFrames, toMono } from '../synth/signal';

const BANDS_HZ = Array.from({ length: 17 }, (_, n) => 50 * 2 ** (n / 2));
const HIT_EDGES_S = [
  0, 0.015, 0.04, 0.08, 0.14, 0.22, 0.35, 0.6, 1, 1.6, 2.4, 3.2, 4
];
const LOOP_CELLS = 64;
const FLOOR_DB = -36;

/** Samples that differ by less than this are near-copies. */
export const NEAR_COPY_DB = 1;

/** Each cell's energy in dB below the strongest. */
export function fingerprint(sound: Sound, isLoop: boolean): number[] {
  const mono = toMono(sound);
  const edges = isLoop
    ? Array.from({ length: LOOP_CELLS + 1 }, (_, n) =>
        Math.round((n * lengthOf(sound)) / LOOP_CELLS)
      )
    : HIT_EDGES_S.map(toFrames);
  const cells = BANDS_HZ.flatMap((hz) => {
    const band = bandpass(sum(mono), hz, 4)[0]!;
    return edges.slice(1).map((end, n) => {
      let energy = 0;
      for (let i = edges[n]!; i < Math.min(end, band.length); i++)
        energy += band[i]! * band[i]!;
      return energy;
    });
  });
  const strongest = Math.max(...cells);
  return cells.map((cell) =>
    Math.max(FLOOR_DB, 10 * Math.log10(cell / strongest))
  );
}

/** The RMS difference over the cells in which either sounds. A loop is never like a hit. */
export function differenceDb(a: number[], b: number[]): number {
  if (a.length !== b.length) return Infinity;
  let [total, count] = [0, 0];
  for (let i = 0; i < a.length; i++) {
    if (a[i] === FLOOR_DB && b[i] === FLOOR_DB) continue;
    total += (a[i]! - b[i]!) ** 2;
    count++;
  }
  return Math.sqrt(total / count);
}
