/**
 * One run through a level or a lesson. A tap reaches it only after its sound
 * has started.
 *
 *   ready ─START→ running (countIn → playing) ─(the piece ends)→ finished
 *                    ⇅ PAUSE, RESUME                    START begins again
 *                  paused
 */
import {
  backingFrom,
  beatLengthMs,
  emptyTally,
  judgeTap,
  type Piece,
  playerTimeMs,
  runLengthMs,
  type Score,
  scoreOf,
  type Tally
} from 'logic';
import { assign, fromCallback, setup } from 'xstate';

import type { Instrument } from '../../audio';

/** How often the count, the score and the end are checked. Judging does not wait for it. */
const CLOCK_MS = 30;

export interface RunInput {
  instrument: Instrument;
  piece: Piece;
}

interface RunContext extends RunInput {
  offsetMs: number;
  tally: Tally;
  /** Where play began, or went on after the last pause. */
  fromMs: number;
  /** The player's time and score at the last reading of the clock. */
  timeMs: number;
  score: Score;
}

type RunEvent =
  | { type: 'START'; offsetMs: number }
  | { type: 'RESUME'; offsetMs: number }
  | { type: 'PAUSE' }
  | { type: 'CLOCK'; clockMs: number }
  | { type: 'TAP'; clockMs: number; slot: number };

function atTheTop({ piece }: RunInput): Omit<RunContext, keyof RunInput> {
  const tally = emptyTally(piece.chart);
  const score = scoreOf(piece.chart, tally, 0);
  return { offsetMs: 0, tally, fromMs: 0, timeMs: -Infinity, score };
}

/** Sounds for as long as the run is running. */
const backing = fromCallback<RunEvent, RunContext>(({ input, sendBack }) => {
  const { instrument, piece, fromMs } = input;
  const pause = (): void => sendBack({ type: 'PAUSE' });
  const subscriptions = [
    instrument.on('interrupted', pause),
    instrument.on('status', (status) => status === 'ready' || pause())
  ];
  instrument.startBacking(backingFrom(piece, instrument.preset.bpm, fromMs));
  const timer = setInterval(() => {
    const clockMs = instrument.positionMs();
    if (clockMs !== null) sendBack({ type: 'CLOCK', clockMs });
  }, CLOCK_MS);
  return () => {
    clearInterval(timer);
    subscriptions.forEach((end) => end());
    instrument.stopAll();
  };
});

/** The clicks still to come before the backing, this one included. */
export function beatsToGo(context: RunContext): number {
  const { instrument, fromMs, timeMs } = context;
  const beatMs = beatLengthMs(instrument.preset.bpm);
  return Math.floor(fromMs / beatMs) - Math.floor(timeMs / beatMs);
}

export const runMachine = setup({
  types: {
    input: {} as RunInput,
    context: {} as RunContext,
    events: {} as RunEvent
  },
  actors: { backing },
  guards: {
    isCountedIn: ({ context }) => beatsToGo(context) <= 0,
    isOver: ({ context: { instrument, piece, timeMs } }) =>
      timeMs >= runLengthMs(piece.chart, instrument.preset.bpm)
  },
  actions: { announceScore: (_, _score: Score) => undefined }
}).createMachine({
  id: 'run',
  context: ({ input }) => ({ ...input, ...atTheTop(input) }),
  initial: 'ready',
  on: {
    START: {
      target: '.running',
      actions: assign(({ context, event }) => ({
        ...atTheTop(context),
        offsetMs: event.offsetMs
      }))
    }
  },
  states: {
    ready: {},
    running: {
      invoke: { src: 'backing', input: ({ context }) => context },
      initial: 'countIn',
      states: {
        countIn: { always: { guard: 'isCountedIn', target: 'playing' } },
        playing: { always: { guard: 'isOver', target: '#run.finished' } }
      },
      on: {
        PAUSE: 'paused',
        CLOCK: {
          actions: assign(({ context, event }) => {
            const { piece, tally, offsetMs, fromMs } = context;
            const timeMs = playerTimeMs(event.clockMs, offsetMs);
            const nowMs = Math.max(timeMs, fromMs);
            return { timeMs, score: scoreOf(piece.chart, tally, nowMs) };
          })
        },
        TAP: {
          actions: assign(({ context, event: { slot, clockMs } }) => {
            const { piece, tally, offsetMs, fromMs } = context;
            const tap = { slot, timeMs: playerTimeMs(clockMs, offsetMs) };
            return { tally: judgeTap(piece.chart, tally, tap, fromMs) };
          })
        }
      }
    },
    paused: {
      on: {
        RESUME: {
          target: 'running',
          actions: assign(({ context, event }) => ({
            offsetMs: event.offsetMs,
            fromMs: Math.max(context.fromMs, context.timeMs),
            timeMs: -Infinity
          }))
        }
      }
    },
    finished: {
      entry: { type: 'announceScore', params: ({ context }) => context.score }
    }
  }
});
