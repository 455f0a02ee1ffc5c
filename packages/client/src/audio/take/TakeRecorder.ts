/** Collects what has been played, and hands it over on a tick, well clear of any tap. */
import { framesToMs } from 'logic';
import { SAMPLE_RATE_HZ, type Command } from 'shared';

import type { TakeEnd, TakeListener } from '../contract';
import type { Output } from '../Output';

const HAND_OVER_FRAMES = SAMPLE_RATE_HZ;

export class TakeRecorder {
  private batch: Command[] = [];
  private handedFrames = 0;
  private isOver = false;

  constructor(
    private readonly output: Output,
    private readonly startFrame: number,
    private readonly listener: TakeListener,
    /** Has all that is past passed to `add`, and returns the frame reached. */
    private readonly catchUp: () => number
  ) {}

  begin(opening: Command[]): void {
    this.add(opening);
    this.handOver(0);
    this.output.run(this.tick);
  }

  add(played: Command[]): void {
    if (this.isOver) return;
    for (const command of played) {
      const frame = command.frame - this.startFrame;
      if (frame < this.listener.maxFrames)
        this.batch.push({ ...command, frame });
    }
  }

  elapsedMs(): number {
    return framesToMs(
      this.isOver ? this.handedFrames : this.lengthAt(this.output.frame())
    );
  }

  end(reason: TakeEnd): void {
    const frames = this.lengthAt(this.catchUp());
    // Checked only now, since catching up calls listeners, and one may end the take.
    if (this.isOver) return;
    this.isOver = true;
    this.handOver(frames);
    this.listener.onEnd(reason, frames);
  }

  private readonly tick = (frame: number): boolean => {
    if (this.isOver) return false;
    const frames = this.lengthAt(frame);
    if (frames === this.listener.maxFrames) this.end('limit');
    else if (frames >= this.handedFrames + HAND_OVER_FRAMES) {
      this.handOver(this.lengthAt(this.catchUp()));
    }
    return !this.isOver;
  };

  private lengthAt(frame: number): number {
    return Math.min(frame - this.startFrame, this.listener.maxFrames);
  }

  private handOver(frames: number): void {
    this.handedFrames = frames;
    this.listener.onCommands(this.batch.splice(0), frames);
  }
}
