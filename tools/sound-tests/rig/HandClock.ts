/**
 * Time for the audio code, moved by hand: timers and the audio clock advance
 * together, block by block, so that a run never depends on the machine's speed.
 */
import { BLOCK_FRAMES, framesToMs } from 'logic';
import { SAMPLE_RATE_HZ } from 'shared';

import type {
  AudioPlatform,
  SessionListener
} from '../../../packages/client/src/audio/platform';

/** An audio engine whose one live context renders only when told to. */
export interface HandEngine extends Pick<
  AudioPlatform,
  'createOfflineContext' | 'decode'
> {
  context: ReturnType<AudioPlatform['createContext']>;
  render(frames: number): Promise<void> | void;
  /** What was rendered, as left and right. */
  finish(): Promise<[Float32Array, Float32Array]>;
}

const toBlocks = (ms: number) =>
  Math.ceil((ms * SAMPLE_RATE_HZ) / 1000 / BLOCK_FRAMES - 1e-9) * BLOCK_FRAMES;

export class HandClock {
  /** While set, time passes but the audio clock stands still. */
  isAudioStalled = false;
  /** While set, the context cannot be started, as in a browser before a gesture. */
  isHeld = false;
  activations = 0;
  offlineContexts = 0;
  session!: SessionListener;
  readonly platform: AudioPlatform;
  private wallFrame = 0;
  private readonly timers = new Set<{ frame: number; onDue: () => void }>();
  private readonly pending = new Set<Promise<unknown>>();

  constructor(private readonly engine: HandEngine) {
    const { context } = engine;
    const [resume, suspend] = [context.resume, context.suspend];
    context.suspend = () => this.track(suspend.call(context));
    context.resume = () =>
      this.isHeld ? new Promise(() => {}) : this.track(resume.call(context));
    this.platform = {
      createContext: () => context,
      createOfflineContext: (frames) => {
        this.offlineContexts += 1;
        return engine.createOfflineContext(frames);
      },
      decode: (bytes) => this.track(engine.decode(bytes)),
      activate: () => {
        this.activations += 1;
        return context.resume();
      },
      observeSession: (listener) => (this.session = listener),
      setTimer: (onDue, delayMs) => {
        const timer = { frame: this.wallFrame + toBlocks(delayMs), onDue };
        this.timers.add(timer);
        return () => this.timers.delete(timer);
      },
      nowMs: () => framesToMs(this.wallFrame)
    };
  }

  /** The audio clock. */
  get frame(): number {
    return Math.round(this.engine.context.currentTime * SAMPLE_RATE_HZ);
  }

  get timerCount(): number {
    return this.timers.size;
  }

  /** Lets this much time pass, rounded up to a whole block. */
  async wait(ms: number): Promise<void> {
    const end = this.wallFrame + toBlocks(ms);
    await this.settle();
    while (this.wallFrame < end) {
      const due = [...this.timers].map((timer) => timer.frame);
      await this.pass(Math.max(0, Math.min(end, ...due) - this.wallFrame));
      for (const timer of [...this.timers]) {
        if (timer.frame > this.wallFrame || !this.timers.delete(timer))
          continue;
        timer.onDue();
        await Promise.resolve();
      }
      await this.settle();
    }
  }

  /** Waits for the first block at or after a frame of the audio clock. */
  until(frame: number): Promise<void> {
    return this.wait(framesToMs(frame - this.frame));
  }

  /** The sound runs on, and no timer fires. */
  stallJavaScript(ms: number): Promise<void> {
    return this.pass(toBlocks(ms));
  }

  /** The next reading is out of date, as when JavaScript stalls just after taking it. */
  readOnceAsOf(frame: number): void {
    const { context } = this.engine;
    Object.defineProperty(context, 'currentTime', {
      configurable: true,
      get() {
        Reflect.deleteProperty(context, 'currentTime');
        return frame / SAMPLE_RATE_HZ;
      }
    });
  }

  private async pass(frames: number): Promise<void> {
    this.wallFrame += frames;
    const isRunning = this.engine.context.state === 'running';
    if (frames > 0 && isRunning && !this.isAudioStalled) {
      await this.engine.render(frames);
    }
  }

  private track<Value>(change: Promise<Value>): Promise<Value> {
    this.pending.add(change);
    return change;
  }

  /** Starting, suspending and decoding take no time on this clock. */
  private async settle(): Promise<void> {
    while (this.pending.size > 0) {
      const changes = [...this.pending];
      this.pending.clear();
      await Promise.allSettled(changes);
      await new Promise((resolve) => setTimeout(resolve));
    }
  }
}
