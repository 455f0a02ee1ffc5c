/**
 * The app's one live audio context: starting and suspending it, the one timer
 * that wakes whatever has work, and the watch on a clock that stops moving.
 */
import type { AudioContext } from 'react-native-audio-api';

import type { Interruption } from './contract';
import { clockFrame } from './graph/time';
import type { AudioPlatform } from './platform';

const TICK_MS = 25;
/** Counted in ticks, so that a JavaScript stall is never taken for an audio one. */
const RESTART_AFTER_TICKS = 16;
const GIVE_UP_AFTER_TICKS = 48;
/** A browser that wants a gesture first never answers `resume()`. */
const HELD_AFTER_MS = 700;
/** A video player ends the session natively, a little after it has unmounted. */
const VIDEO_LETS_GO_MS = 400;

export interface OutputUser {
  /** The clock is about to stop. Nothing may be left to sound when it starts again. */
  onInterrupted(reason: Interruption): void;
  /** An attempt to start has ended, running or held. */
  onSettled?(): void;
}

/** Called on each tick at which the clock has moved. Returns whether it has more to do. */
export type Job = (frame: number) => boolean;

export class Output {
  isHeld = false;
  private created: AudioContext | null = null;
  private readonly users = new Set<OutputUser>();
  private readonly jobs = new Set<Job>();
  private changes = Promise.resolve();
  private pendingChanges = 0;
  private isAsleep = true;
  private cancelTick: (() => void) | null = null;
  private lastFrame = -1;
  private stalledTicks = 0;

  constructor(private readonly platform: AudioPlatform) {}

  get context(): AudioContext {
    if (this.created) return this.created;
    this.platform.observeSession({
      onInterrupted: (reason) => this.interrupt(reason),
      onAvailable: () => {
        if (this.users.size > 0) void this.wake();
      }
    });
    return (this.created = this.platform.createContext());
  }

  /** Nodes may be built only while this holds: a stopped phone engine hangs on too many. */
  get isRunning(): boolean {
    return this.pendingChanges === 0 && this.context.state === 'running';
  }

  frame(): number {
    return clockFrame(this.context);
  }

  /** Resolves once the output is running or held. */
  wake(): Promise<void> {
    // This call may be inside the gesture that an earlier one lacked.
    if (this.isHeld) this.context.resume().catch(() => undefined);
    const isOnItsWay = this.pendingChanges > 0 && !this.isAsleep;
    const isAwake = this.isRunning && !this.isHeld && !this.isAsleep;
    return isAwake || isOnItsWay ? this.changes : this.activate();
  }

  /** Resolves once every start and suspension asked for so far has been tried. */
  settled(): Promise<void> {
    return this.changes;
  }

  /** Like `wake`, but takes the session afresh unless that would break into a sound. */
  reclaim(): Promise<void> {
    const isIdle = this.isRunning && this.jobs.size === 0;
    return isIdle ? this.activate() : this.wake();
  }

  reclaimSoon(): void {
    this.platform.setTimer(() => {
      if (!this.isAsleep) void this.reclaim();
    }, VIDEO_LETS_GO_MS);
  }

  /** The output is suspended once its last user has let go and the last fade is over. */
  hold(user: OutputUser): () => void {
    this.users.add(user);
    return () => {
      if (this.users.delete(user)) this.sleepIfUnused();
    };
  }

  run(job: Job): void {
    this.jobs.add(job);
    this.scheduleTick();
  }

  private scheduleTick(): void {
    if (this.cancelTick || this.isAsleep || this.jobs.size === 0) return;
    this.cancelTick = this.platform.setTimer(() => this.tick(), TICK_MS);
  }

  private tick(): void {
    this.cancelTick = null;
    try {
      const frame = this.frame();
      if (frame === this.lastFrame || !this.isRunning) return this.onStall();
      [this.lastFrame, this.stalledTicks] = [frame, 0];
      for (const job of this.jobs) {
        if (!job(this.frame())) this.jobs.delete(job);
      }
      this.sleepIfUnused();
    } finally {
      this.scheduleTick();
    }
  }

  private onStall(): void {
    // Starting may be slow, over Bluetooth above all, and has a time limit of its own.
    if (this.pendingChanges > 0) return;
    this.stalledTicks += 1;
    if (this.stalledTicks >= GIVE_UP_AFTER_TICKS) this.interrupt('stalled');
    else if (this.stalledTicks === RESTART_AFTER_TICKS) {
      void this.change(() => this.context.suspend());
      void this.activate();
    }
  }

  private interrupt(reason: Interruption): void {
    if (this.isAsleep) return;
    this.sleep();
    for (const user of [...this.users]) user.onInterrupted(reason);
  }

  private sleepIfUnused(): void {
    const isUnused = this.users.size === 0 && this.jobs.size === 0;
    if (isUnused && !this.isAsleep) this.sleep();
  }

  private sleep(): void {
    this.isAsleep = true;
    this.cancelTick?.();
    [this.cancelTick, this.stalledTicks] = [null, 0];
    void this.change(() => this.context.suspend());
  }

  private activate(): Promise<void> {
    const { context } = this;
    this.isAsleep = false;
    return this.change(() => this.platform.activate(context));
  }

  /** One at a time, since a phone carries them out on a pool of threads. */
  private change(perform: () => Promise<void>): Promise<void> {
    const attempt = () =>
      new Promise<void>((resolve) => {
        const cancel = this.platform.setTimer(resolve, HELD_AFTER_MS);
        // A refusal shows in the context's state. A late answer still counts.
        void perform()
          .catch(() => undefined)
          .then(() => {
            cancel();
            resolve();
            this.settle();
          });
      }).then(() => {
        this.pendingChanges -= 1;
        this.settle();
      });
    const isFirst = this.pendingChanges++ === 0;
    return (this.changes = isFirst ? attempt() : this.changes.then(attempt));
  }

  private settle(): void {
    if (this.pendingChanges > 0 || this.isAsleep) return;
    this.isHeld = !this.isRunning;
    for (const user of [...this.users]) user.onSettled?.();
    this.scheduleTick();
  }
}
