/**
 * All that the engine knows. It moves in three pure steps, always in this order
 * and at one frame: `catchUp`, then `decide` if there is an action, then `plan`.
 */
import type {
  Command,
  CommandOf,
  Pad,
  PadSettings,
  Pattern,
  SceneIndex
} from 'shared';

import { framesPerBeat } from '../beat';
import type { Backing, Cue, PlannedCue } from './actions';
import { controlsFor, type Controls } from './controls';
import type { Effects } from './curves';
import { startTape, type Tape } from './tape';

export type KitPad = PadSettings & Pick<Pad, 'mode'> & { frames: number };

export interface Voice {
  start: CommandOf<'start'>;
  /** The tape position at which the sample's first frame played, or would have. */
  topPosition: number;
  /** Infinity for a loop. */
  endPosition: number;
}

export interface WaitingLoop {
  slot: number;
  /** An `adrift` loop still sounds, and is replaced by a copy that is in phase. */
  why: 'queued' | 'stolen' | 'adrift';
}

/** The part of the state that changes as time passes. */
export interface Stage {
  /** Oldest first, and at most one a pad. A voice leaves when its fade is ordered. */
  voices: readonly Voice[];
  /** In the order in which they were switched on. */
  waiting: readonly WaitingLoop[];
  /** Counted from beat 1, so that a change of swing never plays a step twice. */
  lastSteps: Record<SceneIndex, number>;
}

/** Something planned for one frame, and the stage once it has happened. */
export interface Moment {
  frame: number;
  cues: PlannedCue[];
  stage: Stage;
}

export interface DeckState {
  beatFrames: number;
  /** By slot. */
  pads: readonly KitPad[];
  effects: Effects;
  patterns: Partial<Record<SceneIndex, Pattern>>;
  isMetronomeOn: boolean;
  isSequencerOn: boolean;
  backing: Backing | null;

  tape: Tape;
  /** The clock: the tape position of beat 1. Null while it rests. */
  origin: number | null;
  stage: Stage;

  /** What the effects and pad settings ask for. */
  wanted: Controls;
  /** What was last ordered, and for when. */
  sent: { controls: Controls; frame: number };
  /** What is in force at the frame last caught up to. */
  heard: Controls;

  /** Ordered for good, and not yet past. */
  firm: readonly Command[];
  /** The current plan. An action empties it. */
  moments: readonly Moment[];
  /** The planned cues that the player holds, which the next plan is compared with. */
  issued: readonly PlannedCue[];
}

export interface Outcome {
  state: DeckState;
  cues: Cue[];
}

export const EMPTY_STAGE: Stage = {
  voices: [],
  waiting: [],
  lastSteps: { 0: -1, 1: -1 }
};

export function createDeckState(
  bpm: number,
  pads: readonly KitPad[],
  effects: Effects
): DeckState {
  const controls = controlsFor(pads, effects, false);
  return {
    beatFrames: framesPerBeat(bpm),
    pads,
    effects,
    patterns: {},
    isMetronomeOn: false,
    isSequencerOn: false,
    backing: null,
    tape: startTape(controls.rate),
    origin: null,
    stage: EMPTY_STAGE,
    wanted: controls,
    sent: { controls, frame: 0 },
    heard: controls,
    firm: [],
    moments: [],
    issued: []
  };
}

/** Nothing sounds and nothing is due, so no timer needs to run. */
export function isAtRest(state: DeckState): boolean {
  return (
    state.origin === null &&
    state.stage.voices.length === 0 &&
    state.firm.length === 0 &&
    state.wanted === state.sent.controls
  );
}

/** The pads of one mode whose next tap could start a sound: on a running loop it is a stop. */
export function slotsToArm(
  { pads, stage, issued }: DeckState,
  mode: KitPad['mode']
): number[] {
  const looping = [...stage.voices.map((voice) => voice.start), ...issued]
    .filter((cue) => cue.type === 'start')
    .filter((start) => start.loops)
    .map((start) => start.slot);
  return [...pads.keys()].filter(
    (slot) => pads[slot]?.mode === mode && !looping.includes(slot)
  );
}
