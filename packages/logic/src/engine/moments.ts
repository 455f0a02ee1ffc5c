/** What would happen on the grid, moment by moment, if nobody touched anything. */
import { SLOT_COUNT } from 'shared';

import type { Click } from './actions';
import { BEATS_PER_BAR, gridBetween, type GridPoint } from './clock';
import { FADE_FRAMES } from './frames';
import { StageEdit, voiceId } from './StageEdit';
import type { DeckState, Moment, Stage, Voice, WaitingLoop } from './state';
import { frameAt } from './tape';

/** A loop's sample is not made to end, so a step that plays it once fades it out. */
function tailFrame(state: DeckState, voice: Voice): number {
  const { slot, loops } = voice.start;
  if (loops || state.pads[slot]?.mode !== 'loop') return Infinity;
  return frameAt(state.tape, voice.endPosition) - FADE_FRAMES;
}

function join(
  state: DeckState,
  edit: StageEdit,
  { slot, why }: WaitingLoop,
  beat: number
): void {
  const pad = state.pads[slot];
  if (!pad || beat < (state.backing?.fromBeat ?? 0)) return;
  // An earlier join on this beat may have switched it off, or taken its voice.
  if (!edit.stage.waiting.some((at) => at.slot === slot && at.why === why)) {
    return;
  }
  const offsetFrames = (beat * state.beatFrames) % pad.frames;
  const fadesIn = offsetFrames > 0 || why === 'adrift';
  edit.play(slot, { offsetFrames, loops: true, fadesIn });
}

function clicks(state: DeckState, beat: number, frame: number): Click[] {
  const isCountIn = state.backing !== null && beat < state.backing.fromBeat;
  if (!state.isMetronomeOn && !isCountIn) return [];
  const voice = voiceId(frame, SLOT_COUNT, false);
  const isAccent = beat % BEATS_PER_BAR === 0;
  return [{ type: 'click', frame, voice, isAccent }];
}

/** Stolen loops come last, so that they take only a voice that is really free. */
function momentAt(
  state: DeckState,
  stage: Stage,
  frame: number,
  points: GridPoint[]
): Moment {
  const edit = new StageEdit(state, stage, frame, false);
  for (const voice of edit.stage.voices) {
    if (tailFrame(state, voice) === frame) edit.cut(voice);
  }
  const beat = points.find((point) => point.kind === 'beat')?.beat;
  const joinAll = (mayJoin: (loop: WaitingLoop) => boolean) => {
    if (beat === undefined) return;
    for (const loop of stage.waiting) {
      if (mayJoin(loop)) join(state, edit, loop, beat);
    }
  };

  joinAll(({ why }) => why !== 'stolen');
  let { lastSteps } = stage;
  for (const point of points) {
    if (point.kind !== 'step') continue;
    for (const slot of point.slots) if (!edit.isLoopOn(slot)) edit.play(slot);
    lastSteps = { ...lastSteps, [point.scene]: point.step };
  }
  joinAll(({ why }) => why === 'stolen' && edit.hasFreeVoice);

  const metronome = beat === undefined ? [] : clicks(state, beat, frame);
  const cues = [...edit.commands, ...metronome];
  return { frame, cues, stage: { ...edit.stage, lastSteps } };
}

export function momentsBetween(
  state: DeckState,
  fromFrame: number,
  untilFrame: number
): Moment[] {
  const grid = gridBetween(state, fromFrame, untilFrame);
  const moments: Moment[] = [];
  let { stage } = state;
  for (let from = fromFrame; ;) {
    const frame = Math.min(
      ...[
        ...grid.map((point) => point.frame),
        ...stage.voices.map((voice) => tailFrame(state, voice))
      ].filter((candidate) => candidate >= from)
    );
    if (frame >= untilFrame) return moments;
    const points = grid.filter((point) => point.frame === frame);
    const moment = momentAt(state, stage, frame, points);
    moments.push(moment);
    [stage, from] = [moment.stage, frame + 1];
  }
}
