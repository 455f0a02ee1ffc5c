/**
 * Looks ahead. The plan is made afresh each time and compared with the last
 * one: what no longer holds is withdrawn, and only what is new is ordered.
 */
import type { Cue, PlannedCue } from './actions';
import { controlCommands } from './controls';
import { BLOCK_FRAMES, LOOKAHEAD_FRAMES, sharedFrame } from './frames';
import { momentsBetween } from './moments';
import type { DeckState, Moment, Outcome } from './state';
import { withRates } from './tape';

/** Keeps a sweep to under 30 changes a look-ahead; a phone's parameters queue 64. */
const CONTROL_GAP_FRAMES = 4 * BLOCK_FRAMES;

/** An absurdly dense pattern is planned less far ahead, to fit a phone's queues. */
const MAX_PLANNED_VOICES = 64;

/** Moves that come faster than the gap are merged: the next plan sends the latest. */
function sendControls(state: DeckState, frame: number): Outcome {
  const { wanted, sent } = state;
  const soonest = sharedFrame(frame);
  if (wanted === sent.controls || sent.frame > soonest) {
    return { state, cues: [] };
  }
  const at = Math.max(soonest, sent.frame + CONTROL_GAP_FRAMES);
  const cues = controlCommands(sent.controls, wanted, at);
  const rates = cues.filter((cue) => cue.type === 'rate');
  const next: DeckState = {
    ...state,
    tape: withRates(state.tape, rates),
    sent: { controls: wanted, frame: cues.length > 0 ? at : sent.frame },
    firm: [...state.firm, ...cues]
  };
  return { state: next, cues };
}

function keyOf(cue: PlannedCue): string {
  switch (cue.type) {
    case 'start':
      return `${cue.voice} ${cue.offsetFrames} ${cue.loops} ${cue.fadesIn}`;
    case 'click':
      return `${cue.voice} ${cue.isAccent}`;
    case 'cut':
      return `${cue.voice} cut ${cue.frame}`;
  }
}

function affordable(
  moments: Moment[],
  issuedKeys: Set<string>,
  spareVoices: number
): Moment[] {
  let [all, fresh] = [0, 0];
  const firstTooMany = moments.findIndex(({ cues }) => {
    const voices = cues.filter((cue) => cue.type !== 'cut');
    all += voices.length;
    fresh += voices.filter((cue) => !issuedKeys.has(keyOf(cue))).length;
    return all > MAX_PLANNED_VOICES || fresh > Math.max(0, spareVoices);
  });
  return firstTooMany < 0 ? moments : moments.slice(0, firstTooMany);
}

/** `spareVoices` is how many new voices the player can build just now. */
export function plan(
  before: DeckState,
  frame: number,
  spareVoices: number
): Outcome {
  const { state, cues: controls } = sendControls(before, frame);
  const issuedKeys = new Set(state.issued.map(keyOf));
  const moments = affordable(
    momentsBetween(state, frame, frame + LOOKAHEAD_FRAMES),
    issuedKeys,
    spareVoices
  );
  const issued = moments.flatMap((moment) => moment.cues);
  const keys = new Set(issued.map(keyOf));

  const outdated = state.issued.filter((cue) => !keys.has(keyOf(cue)));
  const isIn = (list: readonly Cue[], type: 'start' | 'cut', voice: number) =>
    list.some((cue) => cue.type === type && cue.voice === voice);
  // A firm cut has already replaced a planned one, and a voice's cut goes with its start.
  const withdrawn = outdated.filter(
    ({ type, voice }) =>
      type !== 'cut' ||
      !(isIn(state.firm, 'cut', voice) || isIn(outdated, 'start', voice))
  );
  const added = issued.filter(
    (cue) => !issuedKeys.has(keyOf(cue)) || isIn(outdated, 'start', cue.voice)
  );
  return {
    state: { ...state, moments, issued },
    cues: [
      ...withdrawn.map((cue) => ({ type: 'withdraw', cue }) as const),
      ...controls,
      ...added
    ]
  };
}

/** Whether a cue that loops depend on may have missed its block, by a fresh reading of the clock. */
export function isLate(cues: readonly Cue[], frame: number): boolean {
  return cues.some(
    (cue) =>
      (cue.type === 'rate' || (cue.type === 'start' && cue.loops)) &&
      cue.frame < frame + BLOCK_FRAMES
  );
}
