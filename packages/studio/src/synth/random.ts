/** Seeded chance, so that a recipe gives the same bytes on every render. */
import { createHash } from 'node:crypto';

/** Each call gives the next number from 0 up to 1. */
export type Random = () => number;

export function seededRandom(seed: string): Random {
  let state = createHash('sha256').update(seed).digest().readInt32LE() | 1;
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  };
}
