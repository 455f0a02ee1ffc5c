/** The peak of ordinary playing, which the app's master gain has to leave room for. */
import { framesPerBeat } from 'logic';

import type { Slot } from '../score/layout';
import type { PlannedPad } from '../score/plan';
import { addInto, peakOf, silence, type Sound } from '../synth/signal';

type RenderedPad = PlannedPad & { sound: Sound };

const BEATS = 16;
const LOOPS: Slot[] = ['beat', 'tops', 'bass', 'chords', 'lead'];
/** The beats of each bar on which a finger hits these, dead on top of the loops' own drums. */
const HITS: [Slot, number[]][] = [
  ['kick', [0, 2]],
  ['snare', [1, 3]],
  ['hat', [0.5, 1.5, 2.5, 3.5]],
  ['stab', [0]]
];

/** A scene's five loops, the other scene's lead, and four pads played over them. */
export function playingPeak(pads: RenderedPad[], scene: number): number {
  const beatFrames = framesPerBeat(pads[0]!.track.bpm);
  const mix = silence(BEATS * beatFrames, 2);
  const add = (slot: Slot, beats: number[], from = scene): void => {
    const { sound, bars = 1 } = pads.find(
      (pad) => pad.scene === from && pad.slot === slot
    )!;
    for (let start = 0; start < BEATS; start += 4 * bars) {
      for (const beat of beats)
        addInto(mix, sound, Math.round((start + beat) * beatFrames));
    }
  };
  for (const slot of LOOPS) add(slot, [0]);
  add('lead', [0], 1 - scene);
  for (const [slot, beats] of HITS) add(slot, beats);
  return peakOf(mix);
}
