/** What Review and My tracks can do to a take. Each tells the player if it fails. */
import type { Recording } from 'shared';

import { ask, showToast } from '../../components';
import {
  AUDIO_TYPE,
  deleteTake,
  describeTakeFault,
  findRecording,
  saveTake,
  TakeDeletedError
} from '../../data/takes';
import { t } from '../../i18n';
import { shareFile } from '../../lib/shareFile';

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

export async function askToDelete({ id, name }: Recording): Promise<void> {
  const answer = await ask({
    title: t('tracks.remove.question', { name }),
    message: t('tracks.remove.message'),
    answers: [{ id: 'delete', label: t('common.delete'), kind: 'danger' }]
  });
  if (answer) discard(id);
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
