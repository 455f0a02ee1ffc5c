/** Carries timed cues out on the running context. It decides nothing about the music. */
import {
  ControlGlides,
  CUT_LEAD_FRAMES,
  ONCE,
  type Click,
  type ControlCommand,
  type Controls,
  type Cue,
  type Glide,
  type PlannedCue
} from 'logic';
import type { AudioBuffer, AudioParam } from 'react-native-audio-api';
import type { CommandOf } from 'shared';

import type { Output } from '../Output';
import { Armoury } from './Armoury';
import { follow, followRates, moveParam } from './follow';
import { GRACE_FRAMES, type LiveVoice } from './LiveVoice';
import { MasterChain } from './MasterChain';

export class Player {
  readonly armoury: Armoury;
  private readonly master: MasterChain;
  private readonly glides: ControlGlides;
  private readonly voices = new Map<number, LiveVoice>();
  private readonly stopped = new Set<LiveVoice>();

  /** Only while the output is running. */
  constructor(
    private readonly output: Output,
    samples: readonly AudioBuffer[],
    controls: Controls
  ) {
    this.master = new MasterChain(output.context);
    this.glides = new ControlGlides(controls);
    this.armoury = new Armoury(output.context, samples, this.glides.levels);
    const frame = output.frame();
    if (controls.filter) this.master.engageHighpass(frame);
    follow(this.master.lowpass.detune, this.glides.lowpassCents.from(frame));
    follow(this.master.highpass.detune, this.glides.highpassCents.from(frame));
  }

  carryOut(cues: readonly Cue[], frame: number): void {
    for (const cue of cues) {
      if (cue.type === 'start') this.start(cue, frame);
      else if (cue.type === 'cut') this.voices.get(cue.voice)?.cut(cue.frame);
      else if (cue.type === 'click') this.click(cue, frame);
      else if (cue.type === 'withdraw') this.withdraw(cue.cue, frame);
      else this.control(cue, frame);
    }
    if (cues.length > 0) this.output.run(this.sweep);
  }

  /** Stops every voice dead, for when the clock is stopping and no fade could play. */
  halt(): void {
    for (const id of this.voices.keys()) this.stop(id, this.output.frame());
  }

  /** Fades everything out, then takes the graph down. */
  close(): void {
    const frame = this.output.frame();
    const cutFrame = frame + CUT_LEAD_FRAMES;
    for (const [id, voice] of this.voices) {
      if (voice.startFrame >= cutFrame) this.stop(id, frame);
      else if (voice.cutFrame > cutFrame) voice.cut(cutFrame);
    }
    this.armoury.empty();
    let stopFrame: number | null = null;
    this.output.run((now) => {
      if (this.sweep(now)) return true;
      if (stopFrame === null) this.master.stop();
      stopFrame ??= now;
      if (now < stopFrame + GRACE_FRAMES) return true;
      this.master.disconnect();
      return false;
    });
  }

  private start(cue: CommandOf<'start'>, frame: number): void {
    const { slot } = cue;
    // A step is planned ahead and can afford to build; the armed voice is the finger's.
    const voice =
      cue.frame <= frame || cue.loops
        ? this.armoury.take(slot, frame)
        : this.armoury.build(slot, frame);
    const level = this.glides.levels[slot];
    if (!voice || !level) return;
    const rates = this.glides.rate.from(cue.frame);
    followRates(voice.source.playbackRate, rates, frame);
    follow(voice.level.gain, level.from(frame), voice.restingLevel);
    voice.startInto(this.master.lowpass, cue.frame, cue);
    voice.noteRate(rates.value, frame);
    for (const move of rates.moves) voice.noteRate(move.to, move.frame);
    this.voices.set(cue.voice, voice);
  }

  private click(cue: Click, frame: number): void {
    const voice = this.armoury.buildClick(cue.isAccent, frame);
    voice.startInto(this.master.afterFilters, cue.frame, ONCE);
    this.voices.set(cue.voice, voice);
  }

  private withdraw(cue: PlannedCue, frame: number): void {
    if (cue.type === 'cut') this.voices.get(cue.voice)?.uncut();
    else this.stop(cue.voice, frame);
  }

  private control(command: ControlCommand, frame: number): void {
    if (command.type === 'filter') this.master.engageHighpass(command.frame);
    for (const glide of this.glides.apply(command)) {
      for (const param of this.paramsOf(glide)) {
        moveParam(param, glide.timeConstantFrames, glide.target, command.frame);
      }
      glide.forgetBefore(frame);
    }
    if (command.type !== 'rate') return;
    for (const voice of this.voices.values()) {
      if (voice.slot !== null) voice.noteRate(command.rate, command.frame);
    }
  }

  private paramsOf(glide: Glide): AudioParam[] {
    const { glides, master } = this;
    if (glide === glides.lowpassCents) return [master.lowpass.detune];
    if (glide === glides.highpassCents) return [master.highpass.detune];
    return [...this.voices.values()].flatMap(({ slot, source, level }) => {
      if (slot === null) return [];
      if (glide === glides.rate) return [source.playbackRate];
      return glide === glides.levels[slot] ? [level.gain] : [];
    });
  }

  private stop(id: number, frame: number): void {
    const voice = this.voices.get(id);
    if (!voice) return;
    voice.stop(frame);
    this.voices.delete(id);
    this.stopped.add(voice);
  }

  private readonly sweep = (frame: number): boolean => {
    for (const voice of this.stopped) {
      if (!voice.canBeFreed(frame)) continue;
      voice.free();
      this.stopped.delete(voice);
    }
    for (const [id, voice] of this.voices) {
      if (voice.isOver(frame)) this.stop(id, frame);
    }
    return this.voices.size + this.stopped.size > 0;
  };
}
