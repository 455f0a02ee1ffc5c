/** One unbroken stretch of playing a command list, fed to a player a little ahead. */
import {
  blockStart,
  carriedStarts,
  commandIndexAt,
  controlsAt,
  LOOKAHEAD_FRAMES,
  sharedFrame,
  type Replay
} from 'logic';
import type { AudioBuffer } from 'react-native-audio-api';
import type { Command } from 'shared';

import { Player } from '../graph/Player';
import type { Output } from '../Output';

export class ReplayRun {
  private readonly player: Player;
  private readonly fromFrame: number;
  /** The audio clock's frame minus the list's. Whole blocks, as rate changes need. */
  private readonly shiftFrames: number;
  private nextIndex: number;

  constructor(
    private readonly output: Output,
    samples: readonly AudioBuffer[],
    private readonly replay: Replay,
    frame: number
  ) {
    this.fromFrame = blockStart(frame);
    this.nextIndex = commandIndexAt(replay, this.fromFrame);
    this.player = new Player(
      output,
      samples,
      controlsAt(replay, this.fromFrame)
    );

    // Copying a loop takes a while and none may be late, so the start is fixed afterwards.
    const loopSlots = replay.spans
      .filter(({ loops, fromFrame }) => loops && fromFrame <= this.fromFrame)
      .filter(({ toFrame }) => toFrame > this.fromFrame)
      .map(({ slot }) => slot);
    this.player.armoury.arm(loopSlots, output.frame());
    const carried = carriedStarts(replay, this.fromFrame);
    this.shiftFrames = sharedFrame(output.frame()) - this.fromFrame;
    for (const start of carried) this.send({ ...start, fadesIn: true });
    this.feed();
  }

  /** In the list. */
  get frame(): number {
    return Math.max(this.fromFrame, this.output.frame() - this.shiftFrames);
  }

  /** JavaScript stalled for longer than the look-ahead, and a command has missed its time. */
  get isBehind(): boolean {
    return (
      (this.replay.commands[this.nextIndex]?.frame ?? Infinity) < this.frame
    );
  }

  feed(): void {
    const untilFrame = this.frame + LOOKAHEAD_FRAMES;
    const clock = this.output.frame();
    for (; this.player.armoury.spareVoices(clock) > 0; this.nextIndex++) {
      const command = this.replay.commands[this.nextIndex];
      if (!command || command.frame >= untilFrame) return;
      this.send(command, clock);
    }
  }

  close(isClockStopping: boolean): void {
    if (isClockStopping) this.player.halt();
    this.player.close();
  }

  private send(command: Command, clock = this.output.frame()): void {
    const frame = command.frame + this.shiftFrames;
    this.player.carryOut([{ ...command, frame }], clock);
  }
}
