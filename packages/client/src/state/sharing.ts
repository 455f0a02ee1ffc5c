/** The shares under way. They outlive Review, and one that waits for a sign-in outlives the app. */
import { useSelector } from '@xstate/react';
import type { Recording } from 'shared';
import { type Actor, createActor } from 'xstate';
import { z } from 'zod';
import { create } from 'zustand';

import { type AccountChange, onAccountChange, resumeSignIn } from '../auth';
import { showToast } from '../components';
import { storedValue } from '../data/keyValue';
import { refreshPosts } from '../data/posts';
import { allRecordings, findRecording, updateRecording } from '../data/takes';
import { t } from '../i18n';
import { reportError } from '../lib/crashReports';
import { navigationRef } from '../navigation/navigationRef';
import { shareMachine } from './shareMachine';

export type ShareState =
  | { stage: 'local' }
  | { stage: 'uploading' | 'publishing'; percent: number }
  | { stage: 'published' }
  | { stage: 'failed'; message: string };

const useShares = create<
  Record<string, Actor<typeof shareMachine> | undefined>
>(() => ({}));

/** The take whose share is waiting for a sign-in. */
const waiting = storedValue({
  key: 'waitingShare',
  version: 1,
  schema: z.uuid(),
  isCache: true
});

/** Review shows its own take's news. */
function announce(
  id: string,
  news: 'published' | 'failed' | 'abandoned'
): void {
  const front = navigationRef.isReady() && navigationRef.getCurrentRoute();
  const name = findRecording(id)?.name;
  if (front && front.name === 'Review' && front.params.takeId === id) return;
  if (name) showToast(t(`tracks.share.${news}`, { name }));
}

const machine = shareMachine.provide({
  actions: {
    noteWaiting({ context }) {
      try {
        waiting.write(context.takeId);
      } catch (error) {
        // A full disk costs only the share's survival of a relaunch.
        reportError(error);
      }
    },
    forgetWaiting: waiting.remove,
    announcePublished({ context: { takeId } }) {
      useShares.setState({ [takeId]: undefined });
      refreshPosts();
      announce(takeId, 'published');
    },
    announceFailure: ({ context }) => announce(context.takeId, 'failed')
  }
});

/** Shares a take, or retries, after a sign-in if need be. */
export function shareTake(takeId: string): void {
  const share =
    useShares.getState()[takeId] ??
    createActor(machine, { input: { takeId } }).start();
  useShares.setState({ [takeId]: share });
  share.send({ type: 'SHARE' });
}

export function isUploading(id: string): boolean {
  return useShares.getState()[id]?.getSnapshot().matches('uploading') ?? false;
}

/** Stops a take's upload, if it has one. */
export function dropShare(id: string): void {
  useShares.getState()[id]?.stop();
  useShares.setState({ [id]: undefined });
}

export function useShareState({ id, status }: Recording): ShareState {
  const share = useShares((shares) => shares[id]);
  const snapshot = useSelector(share, (state) => state);
  if (status === 'published') return { stage: status };
  if (snapshot?.matches('uploading')) {
    const { percent } = snapshot.context;
    return { stage: percent < 100 ? 'uploading' : 'publishing', percent };
  }
  const fault = snapshot?.context.fault;
  if (status === 'local' && !fault) return { stage: status };
  // A stored `uploading` that nothing runs was cut off, as by the app's death.
  return { stage: 'failed', message: fault ?? t('tracks.share.cutOff') };
}

/** An upload must not carry on under the next account. A deleted account's posts are gone. */
function leaveAccount({ previous, reason }: AccountChange): void {
  if (!previous) return;
  Object.keys(useShares.getState()).filter(isUploading).forEach(dropShare);
  if (reason !== 'deleted') return;
  for (const { id, status, authorId } of allRecordings()) {
    if (status === 'published' && authorId === previous.id) {
      updateRecording(id, { status: 'local', postId: null });
    }
  }
}

/** Also carries on with a share whose sign-in took the player out of the app. */
export async function watchShares(): Promise<void> {
  onAccountChange(leaveAccount);
  const id = waiting.read();
  if (id === undefined) return;
  waiting.remove();
  if ((await resumeSignIn()) && findRecording(id)) shareTake(id);
  else announce(id, 'abandoned');
}
