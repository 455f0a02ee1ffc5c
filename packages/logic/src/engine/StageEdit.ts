/**
 * The voice rules: one voice a pad, mute groups, and the cap. An edit works on
 * a copy of the stage at one frame, for a finger and for the planner alike.
 */
import { SLOT_COUNT, type CommandOf } from 'shared';

import { ONCE } from './actions';
import { CUT_LEAD_FRAMES, FADE_FRAMES } from './frames';
import type { DeckState, Stage, Voice, WaitingLoop } from './state';
import { positionAt } from './tape';

export const MAX_VOICES = 16;

/** The same whenever a sound is planned again, so that two plans can be compared. */
export function voiceId(frame: number, slot: number, isLive: boolean): number {
  return (frame * (SLOT_COUNT + 1) + slot) * 2 + Number(isLive);
}

export class StageEdit {
  commands: CommandOf<'start' | 'cut'>[] = [];
  stage: Stage;
  private readonly position: number;

  constructor(
    private readonly state: DeckState,
    stage: Stage,
    private readonly frame: number,
    private readonly isLive: boolean
  ) {
    this.position = positionAt(state.tape, frame);
    this.stage = withoutEnded(stage, this.position);
  }

  get hasFreeVoice(): boolean {
    return this.stage.voices.length < MAX_VOICES;
  }

  isLoopOn(slot: number): boolean {
    return (
      this.voiceOf(slot)?.start.loops === true ||
      this.stage.waiting.some((loop) => loop.slot === slot)
    );
  }

  play(slot: number, manner = ONCE): void {
    const pad = this.state.pads[slot];
    // Two starts on one frame are one sound.
    if (!pad || this.voiceOf(slot)?.start.frame === this.frame) return;
    this.silence(slot);
    if (pad.muteGroup !== 0) this.choke(pad.muteGroup);
    if (!this.hasFreeVoice) this.stealOldest();

    const { frame, isLive } = this;
    const voice = voiceId(frame, slot, isLive);
    const start = { type: 'start', frame, voice, slot, ...manner } as const;
    const topPosition = this.position - manner.offsetFrames;
    const endPosition = manner.loops ? Infinity : topPosition + pad.frames;
    const voices = [...this.stage.voices, { start, topPosition, endPosition }];
    this.stage = { ...this.stage, voices };
    // First, so that a finger's sound waits for no cut.
    this.commands.unshift(start);
  }

  wait(slot: number, why: WaitingLoop['why']): void {
    const waiting = [...this.waitingBut(slot), { slot, why }];
    this.stage = { ...this.stage, waiting };
  }

  /** Cuts the pad's voice and switches its loop off. */
  silence(slot: number): void {
    this.stage = { ...this.stage, waiting: this.waitingBut(slot) };
    const voice = this.voiceOf(slot);
    if (voice) this.cut(voice);
  }

  cut(voice: Voice): void {
    const voices = this.stage.voices.filter((other) => other !== voice);
    this.stage = { ...this.stage, voices };
    const { start } = voice;
    if (this.commands.includes(start)) {
      this.commands = this.commands.filter((command) => command !== start);
      return;
    }
    const frame = Math.max(
      this.frame + (this.isLive ? CUT_LEAD_FRAMES : 0),
      start.frame + (start.fadesIn ? FADE_FRAMES + 1 : 0)
    );
    this.commands.push({ type: 'cut', frame, voice: start.voice });
  }

  /** A queued loop is spared: it has yet to start, and will then cut in its turn. */
  private choke(muteGroup: number): void {
    const { voices, waiting } = this.stage;
    const slots = [
      ...voices.map((voice) => voice.start.slot),
      ...waiting.filter(({ why }) => why === 'stolen').map(({ slot }) => slot)
    ];
    for (const slot of slots) {
      if (this.state.pads[slot]?.muteGroup !== muteGroup) continue;
      const voice = this.voiceOf(slot);
      if (voice && !voice.start.loops) this.cut(voice);
      else this.silence(slot);
    }
  }

  private stealOldest(): void {
    const oldest = this.stage.voices[0];
    if (!oldest) return;
    this.cut(oldest);
    if (oldest.start.loops) this.wait(oldest.start.slot, 'stolen');
  }

  private voiceOf(slot: number): Voice | undefined {
    return this.stage.voices.find((voice) => voice.start.slot === slot);
  }

  private waitingBut(slot: number): WaitingLoop[] {
    return this.stage.waiting.filter((loop) => loop.slot !== slot);
  }
}

export function withoutEnded(stage: Stage, position: number): Stage {
  const voices = stage.voices.filter((voice) => voice.endPosition > position);
  return voices.length < stage.voices.length ? { ...stage, voices } : stage;
}
