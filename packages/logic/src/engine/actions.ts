/** Everything that can be asked of the engine, and what it answers with. */
import type { Command, CommandOf, PadSettings, Pattern } from 'shared';

import type { Effects } from './curves';

/** The loops under an arcade level or a lesson. */
export interface Backing {
  loopSlots: number[];
  /** The whole beat, counted from 0, on which the loops come in. */
  fromBeat: number;
  /** This many clicks lead up to it. */
  countInBeats: number;
}

export type EngineAction =
  | { type: 'hit' | 'slide' | 'rejoin'; slot: number }
  | { type: 'effects'; effects: Partial<Effects> }
  | { type: 'padSettings'; slot: number; settings: PadSettings }
  | { type: 'metronome' | 'sequencer'; isOn: boolean }
  | { type: 'pattern'; pattern: Pattern }
  | { type: 'backing'; backing: Backing }
  | { type: 'stopAll' }
  /** A command came too late for the audio thread, so the loops may be out of phase. */
  | { type: 'realign' };

/** How a voice begins. */
export type Manner = Pick<
  CommandOf<'start'>,
  'offsetFrames' | 'loops' | 'fadesIn'
>;
export const ONCE: Manner = { offsetFrames: 0, loops: false, fadesIn: false };

/** The metronome. It is no `Command`, and so can never be in a take. */
export interface Click {
  type: 'click';
  frame: number;
  voice: number;
  isAccent: boolean;
}

/** What is planned ahead, and may be taken back until its frame. */
export type PlannedCue = CommandOf<'start' | 'cut'> | Click;

export type Cue = Command | Click | { type: 'withdraw'; cue: PlannedCue };
