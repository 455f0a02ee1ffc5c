/** Play, pause and seek over a command list. A seek is a new run from the new place. */
import { framesToMs, type Replay } from 'logic';
import type { AudioBuffer } from 'react-native-audio-api';
import { SAMPLE_RATE_HZ } from 'shared';

import type { TakePlayer } from '../contract';
import type { Output } from '../Output';
import { ReplayRun } from './ReplayRun';

export class ReplayPlayer implements TakePlayer {
  /** Set from `play` until it stops, waiting for the output included. */
  private release: (() => void) | null = null;
  private run: ReplayRun | null = null;
  /** Where it stands while there is no run. */
  private restFrame = 0;

  constructor(
    private readonly output: Output,
    private readonly samples: readonly AudioBuffer[],
    private readonly replay: Replay,
    private readonly onPlaying: (isPlaying: boolean) => void
  ) {}

  play = (): void => {
    if (this.release) return;
    if (this.restFrame >= this.replay.frames) this.restFrame = 0;
    this.release = this.output.hold({
      onInterrupted: () => this.stop(true),
      onSettled: () => (this.output.isHeld ? this.stop(true) : this.tick())
    });
    void this.output.reclaim();
    this.onPlaying(true);
    if (this.output.isRunning) this.tick();
    this.output.run(this.tick);
  };

  pause = (): void => this.stop(false);

  close = this.pause;

  /** The next tick starts the new run, so a drag along the waveform builds few. */
  seek = (positionMs: number): void => {
    this.endRun(false);
    const frame = Math.round((positionMs / 1000) * SAMPLE_RATE_HZ);
    this.restFrame = Math.max(0, Math.min(frame, this.replay.frames));
  };

  positionMs = (): number => framesToMs(this.frame);

  private get frame(): number {
    return Math.min(this.run?.frame ?? this.restFrame, this.replay.frames);
  }

  private readonly tick = (): boolean => {
    if (this.frame >= this.replay.frames) this.stop(false);
    if (!this.release) return false;
    if (this.run?.isBehind) this.endRun(false);
    if (this.run) this.run.feed();
    else {
      const { output, samples, replay, restFrame } = this;
      this.run = new ReplayRun(output, samples, replay, restFrame);
    }
    return true;
  };

  private endRun(isClockStopping: boolean): void {
    this.restFrame = this.frame;
    this.run?.close(isClockStopping);
    this.run = null;
  }

  private stop(isClockStopping: boolean): void {
    const { release } = this;
    if (!release) return;
    this.release = null;
    this.endRun(isClockStopping);
    release();
    this.onPlaying(false);
  }
}
