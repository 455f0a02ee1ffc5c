/**
 * All that the rest of the app knows about sound. Types only, and no React:
 * nothing here renders, stores or waits before a sound starts.
 *
 * A `slot` is a pad's place among both scenes' pads: `slotOf(scene, pad)`.
 * Frames are at `SAMPLE_RATE_HZ`.
 */
import type { Backing, Effects, Lights } from 'logic';
import type {
  Command,
  PadSettings,
  Pattern,
  Preset,
  SampleInfo,
  SceneIndex
} from 'shared';

export type Unsubscribe = () => void;

/** A preset and the way to its files. */
export interface PresetSource {
  /** Its pads' settings are those that the instrument starts with. */
  preset: Preset;
  /** The manifest's `samples`. */
  samples: Record<string, SampleInfo>;
  readSample: (file: string) => Promise<ArrayBuffer>;
}

/**
 * - `ready`: a tap sounds. After a call or the background, the tap itself
 *   restarts the sound, so this stays `ready`.
 * - `held`: the browser or the system refuses to start the sound. Offer "Tap to
 *   start", and call `Sound.wake` when that finger lifts.
 * - `closed`: for good, by `close` or because another preset was opened.
 *   Every method is then harmless and does nothing.
 */
export type InstrumentStatus = 'ready' | 'held' | 'closed';

/** Why everything was silenced without the player asking. */
export type Interruption = 'call' | 'background' | 'unplugged' | 'stalled';

export interface InstrumentEvents {
  /** After the sound has started, and only on a change. Times are `Date.now()`'s. */
  lights: Lights;
  status: InstrumentStatus;
  /** As after Stop all. A take has already been ended. */
  interrupted: Interruption;
}

/** An open preset. */
export interface Instrument {
  readonly preset: Preset;
  status(): InstrumentStatus;
  lights(): Lights;
  /** Does not replay the current value: read `status()` or `lights()` for it. */
  on<Name extends keyof InstrumentEvents>(
    name: Name,
    listener: (value: InstrumentEvents[Name]) => void
  ): Unsubscribe;

  /** A finger lands: plays a one-shot; queues, cancels or stops a loop. */
  hit(slot: number): void;
  /** A finger slides on: plays a one-shot and leaves a loop alone. */
  slideOnto(slot: number): void;
  /** Switches a loop on, unless it is on: undoes the stop that began a long-press. */
  rejoin(slot: number): void;
  /** Pitch, filter and mix. Cheap enough to call on every move of a finger. */
  setEffects(effects: Partial<Effects>): void;
  setPadSettings(slot: number, settings: PadSettings): void;
  setMetronome(isOn: boolean): void;
  /** Also switches off the metronome, the sequencer and a backing. A take goes on. */
  stopAll(): void;

  /** Replaces the pattern of `pattern.sceneIndex`. Heard from the next step. */
  setPattern(pattern: Pattern): void;
  setSequencer(isOn: boolean): void;
  /** The step of that scene's pattern that the clock is in; null while stopped. */
  playhead(scene: SceneIndex): number | null;

  /** Stops everything, counts in, then runs the clock and the loops until `stopAll`. */
  startBacking(backing: Backing): void;
  /**
   * The audio clock's time since beat 0, as at pitch 0: negative while counting
   * in to beat 0, null while the clock rests.
   */
  positionMs(): number | null;

  /** Logs what is heard from now on, but the metronome. One take at a time. */
  startTake(listener: TakeListener): TakeCapture;
  close(): void;
}

export type TakeEnd = 'stopped' | 'limit' | 'closed' | Interruption;

export interface TakeListener {
  /** The take ends by itself at exactly this length. */
  maxFrames: number;
  /**
   * At the start, about once a second, and before `onEnd`; never during a tap.
   * Commands are in time order, counted from the take's start, and final.
   * `frames` is the take's length so far. A batch may be empty.
   */
  onCommands(commands: Command[], frames: number): void;
  /** Exactly once. */
  onEnd(reason: TakeEnd, frames: number): void;
}

export interface TakeCapture {
  elapsedMs(): number;
  /** Calls `onCommands` and `onEnd` before it returns. The music plays on. */
  stop(): void;
}

/** What a capture handed over, joined up. */
export interface TakeLog {
  commands: Command[];
  frames: number;
}

/** Plays at most one of: a take, a preview. Starting one stops the other. */
export interface TakePlayer {
  /** From the current position, or from the top once at the end. */
  play(): void;
  pause(): void;
  /** Playing or paused. */
  seek(positionMs: number): void;
  positionMs(): number;
  close(): void;
}

export interface RenderedChunk {
  /** Where it begins in the take. The next chunk begins where it ends. */
  fromFrame: number;
  left: Float32Array;
  right: Float32Array;
}

/** A take with its samples decoded. Holds nothing that needs closing. */
export interface LoadedTake {
  /** A slot's decoded channels, for the waveform. Not to be written to. */
  channels(slot: number): Float32Array[];
  /** `onPlaying` also tells of the end and of interruptions. */
  createPlayer(onPlaying: (isPlaying: boolean) => void): TakePlayer;
  /**
   * Renders a few seconds from `fromFrame`: 0, or where any earlier chunk ended,
   * in an earlier launch too. Waits while the open preset is played. Call it until
   * a chunk ends at the take's `frames`.
   */
  renderChunk(fromFrame: number): Promise<RenderedChunk>;
}

export interface ClickTrack {
  /** The audio clock's time since the first click; null until it runs and once stopped. */
  positionMs(): number | null;
  stop(): void;
}

export interface Sound {
  /**
   * Starts the audio output. Browsers allow that only in a press handler, so
   * call it there, before any `await`, when a sound will follow later.
   */
  wake(): void;
  /**
   * Call when a video player unmounts: on iOS that ends the audio session under
   * an open preset, and this takes it back before the next tap.
   */
  videoClosed(): void;

  /**
   * Closes the open preset and takes the audio session back from any video
   * player. Effects are neutral unless given. Rejects with `DamagedSampleError`.
   * If another call overtakes it, the instrument arrives `closed`.
   */
  openPreset(source: PresetSource, effects?: Effects): Promise<Instrument>;
  /** The one open preset, for screens above the one that opened it. */
  instrument(): Instrument | null;

  /** Rejects with `DamagedSampleError`. Needs no open preset. */
  loadTake(source: PresetSource, log: TakeLog): Promise<LoadedTake>;

  /** A plain click, for finding the latency offset. Needs no open preset. */
  startClickTrack(bpm: number, onInterrupted: () => void): ClickTrack;

  /** Decodes a file to verify it; rejects if it is not audio. Makes no sound. */
  measureSample(
    bytes: ArrayBuffer
  ): Promise<{ frames: number; channels: number }>;
  /**
   * Plays an MP3 or a WAV, in place of any other preview, and returns the way to
   * stop it. `onEnd` comes exactly once, however it ends, with the error if it
   * could not be played.
   */
  playPreview(bytes: ArrayBuffer, onEnd: (error?: Error) => void): () => void;
}
