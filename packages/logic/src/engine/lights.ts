/**
 * What the pads show. Times are on the caller's wall clock, so that a screen
 * can animate every frame from one snapshot, without asking again.
 */
import { SAMPLE_RATE_HZ } from 'shared';

import { mixGain, sceneOfSlot } from './curves';
import { framesToMs } from './frames';
import type { DeckState } from './state';
import { positionAt } from './tape';

/** The wall clock and the audio clock drift apart, so a snapshot is renewed this often. */
const RENEW_FRAMES = 8 * SAMPLE_RATE_HZ;
/** 40 dB down. */
const SILENT_GAIN = 0.01;

/** `queued` waits for the beat; `stolen` is a loop that is on but lost its voice. */
export type PadState = 'idle' | 'queued' | 'playing' | 'stolen';

export interface PadLight {
  state: PadState;
  /** When a sample that plays once began and will end; both 0 otherwise. */
  startedAtMs: number;
  endsAtMs: number;
  /**
   * One pass of a loop that is switched on, at the current pitch; 0 otherwise.
   * Its progress is `((now - clock.originMs) / loopMs) % 1`.
   */
  loopMs: number;
  /** The mix has taken this pad down to nothing. */
  isSilenced: boolean;
}

export interface Lights {
  /** By slot: see `slotOf`. */
  pads: PadLight[];
  /** Beats since beat 1 are `(now - originMs) / beatMs`. Null while the clock rests. */
  clock: { originMs: number; beatMs: number } | null;
  isMetronomeOn: boolean;
  isSequencerOn: boolean;
  /** A voice sounds or the clock runs. */
  isSounding: boolean;
}

function silencedPads({ pads, effects }: DeckState): boolean[] {
  return pads.map(
    (pad, slot) =>
      pad.inCrossfade &&
      mixGain(effects.crossfade, sceneOfSlot(slot)) < SILENT_GAIN
  );
}

export function lightsAt(
  state: DeckState,
  frame: number,
  nowMs: number
): Lights {
  const { stage, origin, sent } = state;
  const lengthMs = (frames: number) => framesToMs(frames / sent.controls.rate);
  // Measured from the last change of rate, which may lie just ahead.
  const anchor = Math.max(frame, sent.frame);
  const anchorMs = nowMs + framesToMs(anchor - frame);
  const anchorPosition = positionAt(state.tape, anchor);
  const timeMs = (at: number) => anchorMs + lengthMs(at - anchorPosition);

  const pads = silencedPads(state).map((isSilenced, slot): PadLight => {
    const voice = stage.voices.find(({ start }) => start.slot === slot);
    const why = stage.waiting.find((loop) => loop.slot === slot)?.why;
    const isLoopOn = why !== undefined || voice?.start.loops === true;
    const once = isLoopOn ? undefined : voice;
    return {
      state: why && why !== 'adrift' ? why : voice ? 'playing' : 'idle',
      startedAtMs: once ? timeMs(once.topPosition) : 0,
      endsAtMs: once ? timeMs(once.endPosition) : 0,
      loopMs: isLoopOn ? lengthMs(state.pads[slot]?.frames ?? 0) : 0,
      isSilenced
    };
  });
  return {
    pads,
    clock:
      origin === null
        ? null
        : { originMs: timeMs(origin), beatMs: lengthMs(state.beatFrames) },
    isMetronomeOn: state.isMetronomeOn,
    isSequencerOn: state.isSequencerOn,
    isSounding: origin !== null || stage.voices.length > 0
  };
}

/** Differs whenever the last snapshot has gone out of date. */
export function lightsVersion(state: DeckState, frame: number): string {
  const { stage, origin } = state;
  return [
    stage.voices.map(({ start }) => start.voice),
    stage.waiting.map(({ slot, why }) => why + String(slot)),
    silencedPads(state).map(Number),
    origin === null ? '' : [origin, Math.floor(frame / RENEW_FRAMES)],
    state.sent.controls.rate,
    state.isMetronomeOn,
    state.isSequencerOn
  ].join(';');
}
