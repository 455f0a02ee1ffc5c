/** Saves takes in the background, one at a time, and tells how each is getting on. */
import { framesToMs } from 'logic';
import type { Recording } from 'shared';
import { create } from 'zustand';

import { keepAwake } from '../../lib/keepAwake';
import { describeTakeFault, TakeDeletedError } from './faults';
import { findRecording, updateRecording } from './recordings';
import { deleteTake } from './removal';
import { renderWav, requireRecording } from './rendering';

export type SavedRecording = Recording & { audioPath: string };

export type SaveState =
  | { stage: 'unsaved' }
  | { stage: 'saved' }
  | { stage: 'saving'; percent: number }
  | { stage: 'stuck'; message: string };

const jobs = new Map<string, Promise<void>>();
let lastJob: Promise<unknown> = Promise.resolve();
/** What stopped each take's last attempt, in words for the player. */
const useFaults = create<Record<string, string | undefined>>(() => ({}));

async function attempt(id: string): Promise<void> {
  // A phone that locks itself suspends the app.
  const letSleep = keepAwake();
  try {
    await renderWav(id);
  } catch (error) {
    if (findRecording(id)) {
      useFaults.setState({ [id]: describeTakeFault(error) });
      throw error;
    }
    // A write that was under way may have put a file back.
    await deleteTake(id);
    throw new TakeDeletedError();
  } finally {
    jobs.delete(id);
    letSleep();
  }
}

function enqueue(id: string): Promise<void> {
  useFaults.setState({ [id]: undefined });
  const job = lastJob.then(() => attempt(id));
  jobs.set(id, job);
  lastJob = job.catch(() => undefined);
  return job;
}

/**
 * Marks a take as saved at once, and resolves when its WAV is whole. On a
 * rejection, which `describeTakeFault` puts into words, the take is still kept.
 */
export async function saveTake(id: string): Promise<SavedRecording> {
  const { isSaved, audioPath } = requireRecording(id);
  if (!isSaved) updateRecording(id, { isSaved: true });
  if (audioPath === null) await (jobs.get(id) ?? enqueue(id));
  return requireRecording(id) as SavedRecording;
}

export function useSaveState(recording: Recording): SaveState {
  const { id, isSaved, audioPath, renderedFrames, durationMs } = recording;
  const message = useFaults((faults) => faults[id]);
  if (!isSaved) return { stage: 'unsaved' };
  if (audioPath !== null) return { stage: 'saved' };
  if (message !== undefined) return { stage: 'stuck', message };
  const share = framesToMs(renderedFrames) / Math.max(1, durationMs);
  return { stage: 'saving', percent: Math.min(100, Math.floor(share * 100)) };
}
