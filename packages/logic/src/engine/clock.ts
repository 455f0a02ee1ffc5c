/** The one clock: when it runs, and where its beats and steps fall. */
import type { Pattern, SceneIndex } from 'shared';

import { slotOf } from './curves';
import { framesToMs, sharedFrame } from './frames';
import { EMPTY_STAGE, type DeckState } from './state';
import { frameAt, positionAt } from './tape';

export const BEATS_PER_BAR = 4;
const STEPS_PER_BEAT = 4;

/** A place on the grid at which something may happen. */
export type GridPoint =
  | { kind: 'beat'; frame: number; beat: number }
  | {
      kind: 'step';
      frame: number;
      scene: SceneIndex;
      step: number;
      slots: number[];
    };

/** Starts the clock for the first thing that needs it, and rests it after the last. */
export function settleClock(state: DeckState, frame: number): DeckState {
  const { stage, backing } = state;
  const isNeeded =
    state.isMetronomeOn ||
    state.isSequencerOn ||
    backing !== null ||
    stage.waiting.length > 0 ||
    stage.voices.some((voice) => voice.start.loops);
  if (isNeeded === (state.origin !== null)) return state;
  if (!isNeeded) return { ...state, origin: null };

  const firstBeat = backing ? backing.fromBeat - backing.countInBeats : 0;
  const position = positionAt(state.tape, sharedFrame(frame));
  return {
    ...state,
    origin: position - firstBeat * state.beatFrames,
    stage: { ...stage, lastSteps: EMPTY_STAGE.lastSteps }
  };
}

/** Beats since beat 1, with the fraction. Null while the clock rests. */
function beatsAt(state: DeckState, frame: number): number | null {
  if (state.origin === null) return null;
  return (positionAt(state.tape, frame) - state.origin) / state.beatFrames;
}

/** The time since beat 1, as it would be at pitch 0. */
export function clockMsAt(state: DeckState, frame: number): number | null {
  const beats = beatsAt(state, frame);
  return beats === null ? null : framesToMs(beats * state.beatFrames);
}

export function playheadAt(
  state: DeckState,
  scene: SceneIndex,
  frame: number
): number | null {
  const beats = beatsAt(state, frame);
  const pattern = state.patterns[scene];
  if (!state.isSequencerOn || beats === null || !pattern) return null;
  return Math.floor(Math.max(0, beats) * STEPS_PER_BEAT) % pattern.length;
}

function beatOfStep(step: number, { swing }: Pattern): number {
  return (step + ((step % 2) * swing) / 100) / STEPS_PER_BEAT;
}

/** The beats and the filled steps from one frame up to another, in no order. */
export function gridBetween(
  state: DeckState,
  fromFrame: number,
  untilFrame: number
): GridPoint[] {
  const { origin, tape, beatFrames } = state;
  const [from, until] = [beatsAt(state, fromFrame), beatsAt(state, untilFrame)];
  if (origin === null || from === null || until === null) return [];
  const frameOf = (beat: number) => frameAt(tape, origin + beat * beatFrames);

  const points: GridPoint[] = [];
  for (let beat = Math.floor(from); beat < until; beat++) {
    points.push({ kind: 'beat', frame: frameOf(beat), beat });
  }
  for (const pattern of state.isSequencerOn
    ? Object.values(state.patterns)
    : []) {
    const scene = pattern.sceneIndex;
    const first = Math.max(
      Math.floor(from * STEPS_PER_BEAT),
      state.stage.lastSteps[scene] + 1
    );
    for (let step = first; step < until * STEPS_PER_BEAT; step++) {
      const slots = pattern.steps.flatMap((row, pad) =>
        row[step % pattern.length] ? [slotOf(scene, pad)] : []
      );
      const frame = frameOf(beatOfStep(step, pattern));
      if (slots.length > 0) {
        points.push({ kind: 'step', frame, scene, step, slots });
      }
    }
  }
  return points.filter(({ frame }) => frame >= fromFrame && frame < untilFrame);
}
