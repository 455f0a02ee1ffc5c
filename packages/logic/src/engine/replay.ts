/** Turns what is sounding into a list of commands, and reads such a list from any frame. */
import { SLOT_COUNT, type Command, type CommandOf } from 'shared';

import { ONCE } from './actions';
import { controlCommands, controlsAfter, type Controls } from './controls';
import { FADE_FRAMES } from './frames';
import type { DeckState } from './state';
import { frameAt, positionAt, startTape, withRates, type Tape } from './tape';

/** One voice, from its start until it is silent. */
export interface VoiceSpan {
  slot: number;
  fromFrame: number;
  toFrame: number;
  offsetFrames: number;
  loops: boolean;
  start: CommandOf<'start'>;
  cutFrame: number | null;
}

/** A list of commands, indexed for playing from the middle. */
export interface Replay {
  commands: readonly Command[];
  frames: number;
  sampleFrames: readonly number[];
  tape: Tape;
  /** In the order of their starts. */
  spans: VoiceSpan[];
}

const UNTOUCHED: Controls = {
  rate: 1,
  gains: new Array<number>(SLOT_COUNT).fill(1),
  filter: null
};

/** The commands that open a take: the controls, and each voice from where it has got to. */
export function openingCommands(state: DeckState, frame: number): Command[] {
  const position = positionAt(state.tape, frame);
  // A hit on this very frame is not yet past, and will be logged as itself.
  const starts = state.stage.voices
    .filter(({ start }) => start.frame < frame)
    .map(({ start, topPosition }) => ({
      ...start,
      frame,
      offsetFrames:
        (position - topPosition) % (state.pads[start.slot]?.frames ?? 1),
      fadesIn: false
    }));
  return [...controlCommands(null, state.heard, frame), ...starts];
}

export function indexReplay(
  commands: readonly Command[],
  sampleFrames: readonly number[],
  frames: number
): Replay {
  const rates = commands.filter((command) => command.type === 'rate');
  const tape = withRates(startTape(UNTOUCHED.rate), rates);
  const spans = new Map<number, VoiceSpan>();
  for (const command of commands) {
    if (command.type === 'start') {
      const { slot, frame, offsetFrames, loops } = command;
      const leftFrames = (sampleFrames[slot] ?? 0) - offsetFrames;
      const end = frameAt(tape, positionAt(tape, frame) + leftFrames);
      const toFrame = loops ? frames : Math.min(frames, end);
      const span = { slot, fromFrame: frame, toFrame, offsetFrames, loops };
      spans.set(command.voice, { ...span, start: command, cutFrame: null });
    }
    const span = command.type === 'cut' && spans.get(command.voice);
    if (span) {
      span.cutFrame = command.frame;
      span.toFrame = Math.min(span.toFrame, command.frame + FADE_FRAMES);
    }
  }
  return { commands, frames, sampleFrames, tape, spans: [...spans.values()] };
}

/** The list that plays one sample, in slot 0, from top to end. */
export function wholeSample(frames: number): Replay {
  const start = {
    type: 'start',
    frame: 0,
    voice: 0,
    slot: 0,
    ...ONCE
  } as const;
  return indexReplay([start], [frames], frames);
}

/** The index of the first command at or after `frame`. */
export function commandIndexAt({ commands }: Replay, frame: number): number {
  const index = commands.findIndex((command) => command.frame >= frame);
  return index < 0 ? commands.length : index;
}

/** The controls that are in force, or on their way, at `frame`. */
export function controlsAt(replay: Replay, frame: number): Controls {
  const past = replay.commands.slice(0, commandIndexAt(replay, frame + 1));
  return controlsAfter(UNTOUCHED, past);
}

/** Starts that pick up, at `frame`, the voices that began before it and are not yet cut. */
export function carriedStarts(
  { spans, tape, sampleFrames }: Replay,
  frame: number
): CommandOf<'start'>[] {
  return spans
    .filter((span) => span.fromFrame < frame && span.toFrame > frame)
    .filter((span) => (span.cutFrame ?? Infinity) >= frame)
    .map(({ start }) => {
      const played = positionAt(tape, frame) - positionAt(tape, start.frame);
      const offsetFrames =
        (start.offsetFrames + played) % (sampleFrames[start.slot] ?? 1);
      return { ...start, frame, offsetFrames, fadesIn: false };
    });
}
