/**
 * From the voices to the speaker: low-pass, high-pass, master gain, soft clipper.
 * A phone's nodes work in place, so no node here or anywhere feeds two others.
 */
import {
  BLOCK_FRAMES,
  CLIPPER_RANGE,
  clipperCurve,
  LOWPASS_BYPASS_HZ,
  MASTER_GAIN,
  MIN_CUTOFF_HZ
} from 'logic';
import type {
  AudioBufferSourceNode,
  AudioNode,
  BaseAudioContext,
  BiquadFilterNode
} from 'react-native-audio-api';
import { SAMPLE_RATE_HZ } from 'shared';

import { paramTime } from './time';

/** In decibels, as both engines take it: no resonant peak. */
const FLAT_Q = -3.01;

let curve: Float32Array | undefined;

function createFilter(
  context: BaseAudioContext,
  type: 'lowpass' | 'highpass',
  bypassHz: number
): BiquadFilterNode {
  const filter = context.createBiquadFilter();
  filter.type = type;
  filter.Q.value = FLAT_Q;
  filter.frequency.value = bypassHz;
  return filter;
}

export class MasterChain {
  /** Where pads go in. Cutoffs move by `detune`, so that they glide evenly in pitch. */
  readonly lowpass: BiquadFilterNode;
  readonly highpass: BiquadFilterNode;
  /** Where the metronome goes in. */
  readonly afterFilters: AudioNode;
  private readonly clipper: AudioNode;
  private readonly silence: AudioBufferSourceNode;
  private isFiltering = false;

  constructor(context: BaseAudioContext) {
    this.lowpass = createFilter(context, 'lowpass', LOWPASS_BYPASS_HZ);
    this.highpass = createFilter(context, 'highpass', 0);
    const gain = context.createGain();
    gain.gain.value = MASTER_GAIN / CLIPPER_RANGE;
    const clipper = context.createWaveShaper();
    clipper.curve = curve ??= clipperCurve();
    this.lowpass
      .connect(this.highpass)
      .connect(gain)
      .connect(clipper)
      .connect(context.destination);
    [this.afterFilters, this.clipper] = [gain, clipper];

    // A node with no live input is skipped, which loses filter moves and tails.
    this.silence = context.createBufferSource();
    this.silence.buffer = context.createBuffer(2, BLOCK_FRAMES, SAMPLE_RATE_HZ);
    this.silence.loop = true;
    this.silence.connect(this.lowpass);
    this.silence.start();
  }

  /** A high-pass is bypassed at 0 Hz, which no detuning can leave. Later calls do nothing. */
  engageHighpass(frame: number): void {
    if (this.isFiltering) return;
    this.isFiltering = true;
    this.highpass.frequency.setValueAtTime(MIN_CUTOFF_HZ, paramTime(frame));
  }

  stop(): void {
    this.silence.stop();
  }

  /** Some blocks after `stop`, or a phone never frees the source. */
  disconnect(): void {
    this.clipper.disconnect();
  }
}
