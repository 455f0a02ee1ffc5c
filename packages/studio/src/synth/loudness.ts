/** K-weighted loudness in LUFS, over 400 ms windows. Mono counts as two equal channels. */
import { highpass, shelf } from './filter';
import { extend, type Sound, toFrames } from './signal';

const HOP_S = 0.1;
const HOPS_PER_WINDOW = 4;

const toLufs = (power: number): number => 10 * Math.log10(power) - 0.691;

function windowPowers(sound: Sound): number[] {
  const padded = extend(sound, HOP_S * HOPS_PER_WINDOW);
  const weighted = highpass(shelf(padded, 1682, 4), 38, 0.5);
  const hop = toFrames(HOP_S);
  const hops: number[] = [];
  for (let start = 0; start + hop <= weighted[0]!.length; start += hop) {
    let energy = 0;
    for (const channel of weighted) {
      for (let i = start; i < start + hop; i++)
        energy += channel[i]! * channel[i]!;
    }
    hops.push((2 * energy) / (sound.length * hop * HOPS_PER_WINDOW));
  }
  return hops.map((_, i) =>
    hops.slice(i, i + HOPS_PER_WINDOW).reduce((a, b) => a + b)
  );
}

export const loudestLufs = (sound: Sound): number =>
  toLufs(Math.max(...windowPowers(sound)));

/** The mean of the windows within 10 LU of the loudest: rests do not count. */
export function typicalLufs(sound: Sound): number {
  const powers = windowPowers(sound);
  const gate = Math.max(...powers) / 10;
  const sounding = powers.filter((power) => power >= gate);
  return toLufs(sounding.reduce((a, b) => a + b) / sounding.length);
}
