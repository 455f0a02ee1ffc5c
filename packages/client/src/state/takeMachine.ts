/**
 * The course of one take at a time. No tap passes through it.
 *
 *   idle ─START→ opening ─→ recording ─(STOP, or it ends itself)→ closing ─→ idle
 *                   └─(the disk refuses)→ idle
 */
import { assign, fromPromise, setup } from 'xstate';

import type { LiveTake, TakeOutcome } from '../data/takes';

type TakeEvent = { type: 'START'; take: LiveTake } | { type: 'STOP' };

interface TakeContext {
  take: LiveTake | null;
}

const fromTake = <Result>(step: (take: LiveTake) => Promise<Result>) =>
  fromPromise<Result, TakeContext>(({ input }) => step(input.take as LiveTake));

const input = ({ context }: { context: TakeContext }): TakeContext => context;

export const takeMachine = setup({
  types: { context: {} as TakeContext, events: {} as TakeEvent },
  actors: {
    open: fromTake((take) => take.opened),
    run: fromTake((take) => take.ended),
    keep: fromTake((take) => take.keep())
  },
  actions: {
    stop: ({ context }) => context.take?.stop(),
    announceEnd: (_, _outcome: TakeOutcome) => undefined,
    announceFailure: (_, _failure: { error: unknown }) => undefined
  }
}).createMachine({
  id: 'take',
  context: { take: null },
  initial: 'idle',
  on: { STOP: { actions: 'stop' } },
  states: {
    idle: {
      entry: assign({ take: null }),
      on: {
        START: {
          target: 'opening',
          actions: assign({ take: ({ event }) => event.take })
        }
      }
    },
    opening: {
      invoke: {
        src: 'open',
        input,
        onDone: 'recording',
        onError: {
          target: 'idle',
          actions: { type: 'announceFailure', params: ({ event }) => event }
        }
      }
    },
    recording: { invoke: { src: 'run', input, onDone: 'closing' } },
    closing: {
      invoke: {
        src: 'keep',
        input,
        onDone: {
          target: 'idle',
          actions: { type: 'announceEnd', params: ({ event }) => event.output }
        },
        onError: {
          target: 'idle',
          actions: { type: 'announceFailure', params: ({ event }) => event }
        }
      }
    }
  }
});
