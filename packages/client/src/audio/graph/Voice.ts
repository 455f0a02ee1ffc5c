/** One playing of one sample: a source, and the gain that fades it in and out. */
import { FADE_FRAMES, type Manner } from 'logic';
import type {
  AudioBuffer,
  AudioBufferSourceNode,
  AudioNode,
  BaseAudioContext,
  GainNode
} from 'react-native-audio-api';

import { paramTime, sourceTime } from './time';

export class Voice {
  readonly source: AudioBufferSourceNode;
  cutFrame = Infinity;
  private readonly fade: GainNode;

  /** On a phone this copies the whole sample, so it is done before the tap. */
  constructor(
    context: BaseAudioContext,
    readonly buffer: AudioBuffer,
    destination: AudioNode
  ) {
    this.source = context.createBufferSource();
    this.source.buffer = buffer;
    this.fade = context.createGain();
    this.source.connect(this.fade);
    this.fade.connect(destination);
  }

  start(frame: number, { offsetFrames, loops, fadesIn }: Manner): void {
    if (loops) {
      this.source.loop = true;
      // Past the end means the whole sample. A phone's own default drops a frame.
      this.source.loopEnd = this.buffer.duration + 1;
    }
    if (fadesIn) this.ramp(frame, 0, 1);
    this.source.start(sourceTime(frame), sourceTime(offsetFrames));
  }

  /** In place of any cut still to come. The source runs on, so that a cut can be taken back. */
  cut(frame: number): void {
    this.uncut();
    this.cutFrame = frame;
    this.ramp(frame, 1, 0);
  }

  uncut(): void {
    if (this.cutFrame === Infinity) return;
    // Half a frame early, to be sure of catching the ramp's first event.
    this.fade.gain.cancelScheduledValues(paramTime(this.cutFrame - 0.5));
    this.cutFrame = Infinity;
  }

  private ramp(frame: number, from: number, to: number): void {
    this.fade.gain.setValueAtTime(from, paramTime(frame));
    this.fade.gain.linearRampToValueAtTime(to, paramTime(frame + FADE_FRAMES));
  }
}
