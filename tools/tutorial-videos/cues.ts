/** What a storyboard is made of. Times are the starter's beats, at pitch 0. */
import type { Finger } from '../../e2e/pads/Fingers';
import type { Shoot } from './Shoot';

export interface Cue {
  beat: number;
  act: (shoot: Shoot) => Promise<unknown>;
}

const TAP_BEATS = 0.3;
const MOVES_PER_BEAT = 15;

export const say = (beat: number, text: string): Cue[] => [
  { beat, act: (shoot) => shoot.caption(text) }
];

/** A finger on a control from one beat to another, which travels `dx` points. */
export function touch(testID: string, from: number, to: number, dx = 0): Cue[] {
  let finger: Finger;
  const moves = dx === 0 ? 0 : Math.round((to - from) * MOVES_PER_BEAT);
  return [
    {
      beat: from,
      async act({ fingers }) {
        // A swipe is centred on its control, so that the finger stays in the picture.
        const { x, y } = await fingers.find(testID);
        [finger] = await fingers.down({ x: x - dx / 2, y });
      }
    },
    ...Array.from({ length: moves }, (_, move) => ({
      beat: from + (move + 0.5) / MOVES_PER_BEAT,
      act: ({ fingers }: Shoot) => fingers.move(finger, dx / moves)
    })),
    { beat: to, act: ({ fingers }) => fingers.up(finger) }
  ];
}

export const tap = (testID: string, ...beats: number[]): Cue[] =>
  beats.flatMap((beat) => touch(testID, beat, beat + TAP_BEATS));

/** The second tap lands on `beat`. */
export const doubleTap = (testID: string, beat: number): Cue[] =>
  [beat - 0.4, beat].flatMap((at) => touch(testID, at, at + 0.2));
