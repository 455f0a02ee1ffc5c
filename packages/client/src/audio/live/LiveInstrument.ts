/** An open preset as the screens see it: the conductor, its lights, and the take. */
import {
  clockMsAt,
  lightsAt,
  lightsVersion,
  openingCommands,
  playheadAt,
  type Backing,
  type Effects,
  type DeckState,
  type Lights
} from 'logic';
import type { AudioBuffer } from 'react-native-audio-api';
import type { Command, PadSettings, Pattern, Preset, SceneIndex } from 'shared';

import type {
  Instrument,
  InstrumentEvents,
  InstrumentStatus,
  Interruption,
  TakeCapture,
  TakeListener,
  Unsubscribe
} from '../contract';
import type { Output } from '../Output';
import { TakeRecorder } from '../take/TakeRecorder';
import { Conductor } from './Conductor';

/** A silence shorter than this is a rest between two hits. */
const LONGEST_REST_MS = 2000;

type Listeners = {
  [Name in keyof InstrumentEvents]: Set<
    (value: InstrumentEvents[Name]) => void
  >;
};

export class LiveInstrument implements Instrument {
  private readonly conductor: Conductor;
  private readonly release: () => void;
  private readonly listeners: Listeners = {
    lights: new Set(),
    status: new Set(),
    interrupted: new Set()
  };
  private currentStatus: InstrumentStatus = 'ready';
  private shownVersion: string;
  private shownAtMs = -Infinity;
  private recorder: TakeRecorder | null = null;

  constructor(
    private readonly output: Output,
    private readonly nowMs: () => number,
    readonly preset: Preset,
    samples: readonly AudioBuffer[],
    state: DeckState
  ) {
    this.shownVersion = lightsVersion(state, 0);
    this.conductor = new Conductor(output, samples, state, (played, frame) =>
      this.handleStep(played, frame)
    );
    this.release = output.hold({
      onInterrupted: (reason) => this.handleInterruption(reason),
      onSettled: () => this.handleSettled()
    });
    this.handleSettled();
  }

  get samples(): readonly AudioBuffer[] {
    return this.conductor.samples;
  }

  /** Heavy work now could hold up a hit. */
  get isBeingPlayed(): boolean {
    // The wall clock may have been set back.
    const sinceMs = Math.abs(this.nowMs() - this.shownAtMs);
    return sinceMs < LONGEST_REST_MS || this.lights().isSounding;
  }

  status = (): InstrumentStatus => this.currentStatus;

  lights = (): Lights =>
    lightsAt(this.conductor.state, this.output.frame(), this.nowMs());

  on<Name extends keyof InstrumentEvents>(
    name: Name,
    listener: (value: InstrumentEvents[Name]) => void
  ): Unsubscribe {
    this.listeners[name].add(listener);
    return () => void this.listeners[name].delete(listener);
  }

  hit = (slot: number): void => this.conductor.act({ type: 'hit', slot });

  slideOnto = (slot: number): void =>
    this.conductor.act({ type: 'slide', slot });

  rejoin = (slot: number): void => this.conductor.act({ type: 'rejoin', slot });

  setEffects = (effects: Partial<Effects>): void =>
    this.conductor.act({ type: 'effects', effects });

  setPadSettings = (slot: number, settings: PadSettings): void =>
    this.conductor.act({ type: 'padSettings', slot, settings });

  setMetronome = (isOn: boolean): void =>
    this.conductor.act({ type: 'metronome', isOn });

  stopAll = (): void => this.conductor.act({ type: 'stopAll' });

  setPattern = (pattern: Pattern): void =>
    this.conductor.act({ type: 'pattern', pattern });

  setSequencer = (isOn: boolean): void =>
    this.conductor.act({ type: 'sequencer', isOn });

  playhead = (scene: SceneIndex): number | null =>
    playheadAt(this.conductor.state, scene, this.output.frame());

  startBacking = (backing: Backing): void =>
    this.conductor.act({ type: 'backing', backing });

  positionMs = (): number | null =>
    clockMsAt(this.conductor.state, this.output.frame());

  startTake = (listener: TakeListener): TakeCapture => {
    this.recorder?.end('stopped');
    const { conductor, output } = this;
    const frame = conductor.step();
    const opening = openingCommands(conductor.state, frame);
    const recorder = new TakeRecorder(output, frame, listener, () =>
      conductor.step()
    );
    this.recorder = recorder;
    recorder.begin(opening);
    if (this.currentStatus === 'closed') recorder.end('closed');
    else void output.wake();
    return {
      elapsedMs: () => recorder.elapsedMs(),
      stop: () => recorder.end('stopped')
    };
  };

  close = (): void => {
    if (this.currentStatus === 'closed') return;
    this.recorder?.end('closed');
    this.conductor.close();
    this.release();
    this.setStatus('closed');
  };

  private handleStep(played: Command[], frame: number): void {
    this.recorder?.add(played);
    const { state } = this.conductor;
    const version = lightsVersion(state, frame);
    if (version === this.shownVersion) return;
    this.shownVersion = version;
    this.shownAtMs = this.nowMs();
    this.emit('lights', lightsAt(state, frame, this.shownAtMs));
  }

  private handleSettled(): void {
    this.conductor.settle();
    this.setStatus(this.output.isHeld ? 'held' : 'ready');
  }

  private handleInterruption(reason: Interruption): void {
    const isNews = reason !== 'stalled' || this.lights().isSounding;
    this.recorder?.end(reason);
    this.conductor.halt();
    if (isNews) this.emit('interrupted', reason);
  }

  private setStatus(status: InstrumentStatus): void {
    if (status === this.currentStatus) return;
    this.currentStatus = status;
    this.emit('status', status);
  }

  private emit<Name extends keyof InstrumentEvents>(
    name: Name,
    value: InstrumentEvents[Name]
  ): void {
    for (const listener of this.listeners[name]) listener(value);
  }
}
