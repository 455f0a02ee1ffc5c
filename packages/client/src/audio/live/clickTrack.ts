/** The metronome alone: the same engine, with no pads. */
import { clockMsAt, createDeckState, NEUTRAL_EFFECTS } from 'logic';

import type { ClickTrack } from '../contract';
import type { Output } from '../Output';
import { Conductor } from './Conductor';

export function startClickTrack(
  output: Output,
  bpm: number,
  onInterrupted: () => void
): ClickTrack {
  const state = createDeckState(bpm, [], NEUTRAL_EFFECTS);
  const conductor = new Conductor(output, [], state, () => undefined);
  const stop = () => {
    conductor.close();
    release();
  };
  const giveUp = () => {
    conductor.halt();
    stop();
    onInterrupted();
  };
  const release = output.hold({
    onInterrupted: giveUp,
    onSettled: () => (output.isHeld ? giveUp() : conductor.settle())
  });
  void output.reclaim();
  conductor.act({ type: 'metronome', isOn: true });
  return { positionMs: () => clockMsAt(conductor.state, output.frame()), stop };
}
