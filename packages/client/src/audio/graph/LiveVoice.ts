/**
 * A voice on the running context, with a level of its own, from being armed to
 * being freed. It is freed by the clock: an `onEnded` handler leaks on a phone.
 */
import { BLOCK_FRAMES, FADE_FRAMES, type Manner } from 'logic';
import type {
  AudioBuffer,
  AudioNode,
  BaseAudioContext,
  GainNode
} from 'react-native-audio-api';

import { clockFrame, sourceTime } from './time';
import { Voice } from './Voice';

/** More than a device buffer: room for a late start, and for a stop to be noticed. */
export const GRACE_FRAMES = 8 * BLOCK_FRAMES;

export class LiveVoice extends Voice {
  readonly level: GainNode;
  /** What `level` holds until the voice starts. */
  restingLevel = 1;
  startFrame = 0;
  /** When it plays out, if the rate stays as it is. */
  private endFrame = Infinity;
  private rate = 1;
  private stopFrame: number | null = null;

  /** Left unconnected, an armed voice costs the audio thread nothing. `slot` is null for a click. */
  constructor(
    private readonly context: BaseAudioContext,
    buffer: AudioBuffer,
    readonly slot: number | null
  ) {
    const level = context.createGain();
    super(context, buffer, level);
    this.level = level;
  }

  /** Saves the tap from doing it, as long as the pad's level stays put. */
  setRestingLevel(level: number): void {
    this.level.gain.value = this.restingLevel = level;
  }

  startInto(destination: AudioNode, frame: number, manner: Manner): void {
    this.level.connect(destination);
    this.start(frame, manner);
    // Read afresh: a start that a stall made late plays from the top, and ends late.
    this.startFrame = Math.max(frame, clockFrame(this.context));
    if (manner.loops) return;
    this.endFrame = this.startFrame + this.buffer.length - manner.offsetFrames;
  }

  /** Keeps track of its end. Changes come in time order. */
  noteRate(rate: number, frame: number): void {
    const from = Math.max(frame, this.startFrame);
    if (from < this.endFrame) {
      this.endFrame = from + ((this.endFrame - from) * this.rate) / rate;
    }
    this.rate = rate;
  }

  isOver(frame: number): boolean {
    return (
      frame >=
      Math.min(this.cutFrame + FADE_FRAMES, this.endFrame + GRACE_FRAMES)
    );
  }

  /** Also silences a voice that has yet to start. */
  stop(frame: number): void {
    this.source.stop(sourceTime(frame));
    this.stopFrame = Math.max(frame, this.startFrame);
  }

  /** A phone finishes a source only by rendering it, and frees only a finished one. */
  canBeFreed(frame: number): boolean {
    return this.stopFrame !== null && frame >= this.stopFrame + GRACE_FRAMES;
  }

  free(): void {
    this.level.disconnect();
    // Gives the copy of the sample back without waiting for the garbage collector.
    this.source.buffer = null;
  }
}
