/** Builds voices, and keeps one ready for each pad so that a tap builds nothing. */
import { clickWave, type Glide } from 'logic';
import type { AudioBuffer, BaseAudioContext } from 'react-native-audio-api';
import { SAMPLE_RATE_HZ } from 'shared';

import { LiveVoice } from './LiveVoice';

/** A phone drops commands, in silence, past 1,024 between two blocks; a voice takes up to 20. */
const VOICES_PER_BLOCK = 44;

export class Armoury {
  private readonly armed = new Map<number, LiveVoice>();
  private readonly clicks = new Map<boolean, AudioBuffer>();
  private built = { frame: -1, count: 0 };

  constructor(
    private readonly context: BaseAudioContext,
    private readonly samples: readonly AudioBuffer[],
    private readonly levels: readonly Glide[]
  ) {}

  /** How many more voices may be built before the clock moves on. */
  spareVoices(frame: number): number {
    const count = this.built.frame === frame ? this.built.count : 0;
    return VOICES_PER_BLOCK - count;
  }

  /** Arms up to `most` of those that need it. Returns whether none is left over. */
  arm(slots: readonly number[], frame: number, most = Infinity): boolean {
    const unarmed = slots.filter((slot) => !this.armed.has(slot));
    const count = Math.max(0, Math.min(most, this.spareVoices(frame)));
    for (const slot of unarmed.slice(0, count)) {
      const voice = this.build(slot, frame);
      if (!voice) continue;
      voice.setRestingLevel(this.levels[slot]?.target ?? 1);
      this.armed.set(slot, voice);
    }
    return unarmed.length <= count;
  }

  take(slot: number, frame: number): LiveVoice | undefined {
    const voice = this.armed.get(slot) ?? this.build(slot, frame);
    this.armed.delete(slot);
    return voice;
  }

  build(slot: number, frame: number): LiveVoice | undefined {
    const sample = this.samples[slot];
    return sample && this.count(sample, slot, frame);
  }

  buildClick(isAccent: boolean, frame: number): LiveVoice {
    let click = this.clicks.get(isAccent);
    if (!click) {
      const wave = clickWave(isAccent);
      click = this.context.createBuffer(1, wave.length, SAMPLE_RATE_HZ);
      click.getChannelData(0).set(wave);
      this.clicks.set(isAccent, click);
    }
    return this.count(click, null, frame);
  }

  empty(): void {
    for (const voice of this.armed.values()) voice.source.buffer = null;
    this.armed.clear();
  }

  private count(sample: AudioBuffer, slot: number | null, frame: number) {
    if (this.built.frame !== frame) this.built = { frame, count: 0 };
    this.built.count += 1;
    return new LiveVoice(this.context, sample, slot);
  }
}
