/**
 * The course of one take on its way to the community.
 *
 *   local ─SHARE→ signingIn ─→ uploading ─→ published
 *     ↑──(backs out)──┘ ↑          ↓
 *                       └─SHARE─ failed
 */
import type { Post } from 'shared';
import { assign, fromPromise, setup } from 'xstate';

import { requireSignIn } from '../auth';
import { updateRecording, uploadTake } from '../data/takes';
import { describeShareFault } from './describeShareFault';

type ShareEvent = { type: 'SHARE' } | { type: 'PROGRESS'; percent: number };

interface ShareContext {
  takeId: string;
  percent: number;
  /** What stopped the last upload, in words for the player. */
  fault: string | null;
}

interface UploadInput {
  takeId: string;
  onProgress: (percent: number) => void;
}

const upload = fromPromise<undefined, UploadInput>(
  async ({ input, signal }) => {
    const { takeId, onProgress } = input;
    updateRecording(takeId, { status: 'uploading' });
    let post: Post;
    try {
      post = await uploadTake(takeId, { signal, onProgress });
    } catch (error) {
      // A dropped upload may end after its retry has begun.
      if (!signal.aborted) updateRecording(takeId, { status: 'failed' });
      throw error;
    }
    const { id: postId, authorId } = post;
    updateRecording(takeId, { status: 'published', postId, authorId });
  }
);

export const shareMachine = setup({
  types: {
    context: {} as ShareContext,
    events: {} as ShareEvent,
    input: {} as { takeId: string }
  },
  actors: { signIn: fromPromise(requireSignIn), upload },
  actions: {
    noteWaiting: () => undefined,
    forgetWaiting: () => undefined,
    announcePublished: () => undefined,
    announceFailure: () => undefined
  }
}).createMachine({
  id: 'share',
  context: ({ input }) => ({ ...input, percent: 0, fault: null }),
  initial: 'local',
  states: {
    local: { on: { SHARE: 'signingIn' } },
    signingIn: {
      entry: 'noteWaiting',
      exit: 'forgetWaiting',
      on: { SHARE: { target: 'signingIn', reenter: true } },
      invoke: {
        src: 'signIn',
        onDone: [
          { guard: ({ event }) => event.output, target: 'uploading' },
          { guard: ({ context }) => context.fault !== null, target: 'failed' },
          { target: 'local' }
        ]
      }
    },
    uploading: {
      entry: assign({ percent: 0, fault: null }),
      on: {
        PROGRESS: { actions: assign({ percent: ({ event }) => event.percent }) }
      },
      invoke: {
        src: 'upload',
        input: ({ context, self }) => ({
          takeId: context.takeId,
          onProgress: (percent) => self.send({ type: 'PROGRESS', percent })
        }),
        onDone: 'published',
        onError: {
          target: 'failed',
          actions: [
            assign({ fault: ({ event }) => describeShareFault(event.error) }),
            'announceFailure'
          ]
        }
      }
    },
    failed: { on: { SHARE: 'signingIn' } },
    published: { type: 'final', entry: 'announcePublished' }
  }
});
