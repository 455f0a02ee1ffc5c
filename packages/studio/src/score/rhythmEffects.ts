/** Effects that follow a rhythm. They repeat with the loop, so tails keep to it too. */
import { clamp01, swing01 } from '../synth/curves';
import { amplify } from '../synth/signal';
import { BEATS_PER_BAR, readScore } from './notation';
import type { Stage } from './recipe';

const EDGE_BEATS = 0.012;

/** Sets the level from the beats since the latest note of `score` and that note's length. */
function follow(
  score: string,
  levelAt: (since: number, length: number) => number
): Stage {
  return (sound, setting) => {
    const { bars = 1, beatS } = setting;
    const beats = bars * BEATS_PER_BAR;
    const notes = readScore(score, setting, bars);
    return amplify(sound, (t) => {
      // Looking ahead by one edge has a change finished when its note lands.
      const now = (t / beatS + EDGE_BEATS) % beats;
      const note = notes.findLast(({ start }) => start <= now) ?? notes.at(-1)!;
      return levelAt((now - note.start + beats) % beats, note.end - note.start);
    });
  };
}

/** Sidechain: dips by `depth` at each kick of `score`, and recovers over `beats`. */
export const duck = (depth: number, score = 'xxxx', beats = 0.55): Stage =>
  follow(score, (since) => {
    const recovered = swing01(clamp01(since / beats) / 2);
    return 1 - depth * clamp01(since / EDGE_BEATS) * (1 - recovered);
  });

/** Lets the sound through only during the notes of `score`. */
export const gate = (score: string): Stage =>
  follow(score, (since, length) => {
    const closing = clamp01((length - since) / 0.1);
    return 0.06 + 0.94 * clamp01(since / EDGE_BEATS) * closing;
  });
