/**
 * What an action does at once. It answers only with what cannot wait, a hit and
 * its cuts; `plan` follows with whatever falls on the grid or on a later block.
 */
import type { EngineAction } from './actions';
import { settleClock } from './clock';
import { controlsFor } from './controls';
import { StageEdit } from './StageEdit';
import type { DeckState, Outcome } from './state';

function touch(
  state: DeckState,
  edit: StageEdit,
  { type, slot }: Extract<EngineAction, { type: 'hit' | 'slide' | 'rejoin' }>
): void {
  const mode = state.pads[slot]?.mode;
  if (mode === 'oneShot' && type !== 'rejoin') edit.play(slot);
  if (mode !== 'loop' || type === 'slide') return;
  if (!edit.isLoopOn(slot)) edit.wait(slot, 'queued');
  else if (type === 'hit') edit.silence(slot);
}

function stopAll(state: DeckState, edit: StageEdit): DeckState {
  state.pads.forEach((_, slot) => edit.silence(slot));
  return {
    ...state,
    origin: null,
    isMetronomeOn: false,
    isSequencerOn: false,
    backing: null
  };
}

function adjust(
  state: DeckState,
  changes: Partial<Pick<DeckState, 'pads' | 'effects'>>
): DeckState {
  const { pads, effects, sent } = { ...state, ...changes };
  const wanted = controlsFor(pads, effects, sent.controls.filter !== null);
  return { ...state, pads, effects, wanted };
}

function apply(
  state: DeckState,
  edit: StageEdit,
  action: EngineAction
): DeckState {
  switch (action.type) {
    case 'hit':
    case 'slide':
    case 'rejoin':
      touch(state, edit, action);
      return state;
    case 'effects':
      return adjust(state, {
        effects: { ...state.effects, ...action.effects }
      });
    case 'padSettings':
      return adjust(state, {
        pads: state.pads.map((pad, slot) =>
          slot === action.slot ? { ...pad, ...action.settings } : pad
        )
      });
    case 'metronome':
      return { ...state, isMetronomeOn: action.isOn };
    case 'sequencer':
      return { ...state, isSequencerOn: action.isOn };
    case 'pattern': {
      const { pattern } = action;
      const patterns = { ...state.patterns, [pattern.sceneIndex]: pattern };
      return { ...state, patterns };
    }
    case 'backing': {
      const stopped = { ...stopAll(state, edit), backing: action.backing };
      for (const slot of action.backing.loopSlots) {
        touch(state, edit, { type: 'rejoin', slot });
      }
      const effects = { ...state.effects, pitchSemitones: 0 };
      return adjust(stopped, { effects });
    }
    case 'stopAll':
      return stopAll(state, edit);
    case 'realign':
      for (const { start } of state.stage.voices) {
        if (start.loops) edit.wait(start.slot, 'adrift');
      }
      return state;
  }
}

export function decide(
  state: DeckState,
  action: EngineAction,
  frame: number
): Outcome {
  const edit = new StageEdit(state, state.stage, frame, true);
  const next: DeckState = {
    ...apply(state, edit, action),
    stage: edit.stage,
    firm: [...state.firm, ...edit.commands],
    moments: []
  };
  return { state: settleClock(next, frame), cues: edit.commands };
}
