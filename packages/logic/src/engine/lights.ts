/**
 * What the pads show. Times are on the caller's wall clock, so that a screen
 * can animate every frame from one snapshot, without asking again.
 */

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
