/**
 * Moves the state up to the audio clock. Only what was handed to the player has
 * happened, so steps that a long stall missed are gone, not played in a burst.
 */
import type { Command } from 'shared';

import { settleClock } from './clock';
import { controlsAfter } from './controls';
import { BLOCK_FRAMES } from './frames';
import { withoutEnded } from './StageEdit';
import type { DeckState } from './state';
import { positionAt, tapeFrom } from './tape';

export interface CaughtUp {
  state: DeckState;
  /** What has become the past since the last call, in time order. */
  played: Command[];
}

export function catchUp(state: DeckState, frame: number): CaughtUp {
  const isDue = (timed: { frame: number }) => timed.frame >= frame;
  const played = state.firm.filter((command) => !isDue(command));
  let { stage } = state;
  for (const moment of state.moments) {
    if (isDue(moment)) break;
    stage = moment.stage;
    for (const cue of moment.cues) if (cue.type !== 'click') played.push(cue);
  }
  // A planned cut may lie a little after its moment, when it waits for a fade-in.
  const delayed = played.filter(isDue);

  const next: DeckState = {
    ...state,
    stage: withoutEnded(stage, positionAt(state.tape, frame)),
    // With a block to spare, a beat just past keeps the frame that it played on.
    tape: tapeFrom(state.tape, frame - BLOCK_FRAMES),
    heard: controlsAfter(state.heard, played),
    firm: [...state.firm.filter(isDue), ...delayed],
    moments: state.moments.filter(isDue),
    issued: state.issued.filter(isDue)
  };
  return {
    state: settleClock(next, frame),
    played: played
      .filter((command) => !isDue(command))
      .sort((a, b) => a.frame - b.frame)
  };
}
