/** What Review and My tracks can do to a take. Each tells the player if it fails. */
import type { Recording } from 'shared';

import { requireSignIn } from '../../auth';
import { ask, showToast } from '../../components';
import { deletePost } from '../../data/posts';
import {
  AUDIO_TYPE,
  deleteTake,
  describeTakeFault,
  findRecording,
  saveTake,
  TakeDeletedError
} from '../../data/takes';
import { t } from '../../i18n';
import { ApiFailure } from '../../lib/api';
import { shareFile } from '../../lib/shareFile';
import { dropShare, isUploading } from '../../state/sharing';

function tell(error: unknown): void {
  if (!(error instanceof TakeDeletedError)) showToast(describeTakeFault(error));
}

/** Review shows a stopped save itself, so that is told only once it is not in front. */
export function save(id: string, isInFront: () => boolean): void {
  saveTake(id).catch((error: unknown) => {
    if (!isInFront() || !findRecording(id)?.isSaved) tell(error);
  });
}

export function discard(id: string): void {
  dropShare(id);
  deleteTake(id).catch(tell);
}

/** Saves it first if need be. A player who has moved on meanwhile gets no sheet. */
export async function shareWav(
  id: string,
  isInFront: () => boolean
): Promise<void> {
  try {
    const { audioPath, name } = await saveTake(id);
    if (isInFront()) await shareFile(audioPath, AUDIO_TYPE, `${name}.wav`);
  } catch (error) {
    tell(error);
  }
}

/** The post goes first, so that a failure leaves the take to try again from. */
async function discardWithPost(id: string, postId: string): Promise<void> {
  try {
    if (!(await requireSignIn())) return;
    await deletePost(postId);
    discard(id);
  } catch (error) {
    if (error instanceof ApiFailure && error.code === 'forbidden') {
      showToast(t('tracks.remove.othersPost'));
    } else tell(error);
  }
}

export async function askToDelete(recording: Recording): Promise<void> {
  const { id, name, postId } = recording;
  const title = t('tracks.remove.question', { name });
  const kind = 'danger';
  const answer = await ask(
    postId === null
      ? {
          title,
          message: t(
            `tracks.remove.${isUploading(id) ? 'uploadingMessage' : 'message'}`
          ),
          answers: [{ id: 'delete', label: t('common.delete'), kind }]
        }
      : {
          title,
          message: t('tracks.remove.publishedMessage'),
          answers: [
            { id: 'delete-post', label: t('tracks.remove.withPost'), kind },
            { id: 'delete', label: t('tracks.remove.keepPost'), kind }
          ]
        }
  );
  if (answer === 'delete') discard(id);
  else if (answer && postId) void discardWithPost(id, postId);
}

export function askToSave(): Promise<'save' | 'discard' | null> {
  return ask({
    title: t('tracks.review.leaveQuestion'),
    message: t('tracks.review.leaveMessage'),
    answers: [
      { id: 'save', label: t('common.save') },
      { id: 'discard', label: t('tracks.review.discard'), kind: 'danger' }
    ]
  });
}
