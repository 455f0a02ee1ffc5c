/** The entries of My tracks. A row follows its own entry, and the list only their order. */
import { framesToMs, nextTakeName, type TakeSummary } from 'logic';
import { type Recording, recordingSchema } from 'shared';
import { create } from 'zustand';

import { t } from '../../i18n';
import { reportError } from '../../lib/crashReports';
import { storedCollection } from '../keyValue';
import { takePaths } from './folder';

interface Shelf {
  byId: Record<string, Recording>;
  /** Newest first. */
  ids: string[];
}

const stored = storedCollection({
  key: 'recordings',
  version: 1,
  schema: recordingSchema
});

function shelve(recordings: Recording[]): Shelf {
  recordings.sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));
  return {
    byId: Object.fromEntries(recordings.map((entry) => [entry.id, entry])),
    ids: recordings.map(({ id }) => id)
  };
}

const useShelf = create<Shelf>(() => shelve(stored.readAll()));

export function allRecordings(): Recording[] {
  return Object.values(useShelf.getState().byId);
}

export function findRecording(id: string): Recording | undefined {
  return useShelf.getState().byId[id];
}

export function useRecording(id: string): Recording | undefined {
  return useShelf(({ byId }) => byId[id]);
}

export function useRecordingIds(): string[] {
  return useShelf(({ ids }) => ids);
}

/** Lists a take even if the disk refuses its entry: its log brings it back at the next launch. */
export function addRecording(
  id: string,
  { origin, frames, videoOffsetMs }: TakeSummary,
  audioPath: string | null = null
): Recording {
  const others = allRecordings();
  const recording: Recording = {
    ...origin,
    id,
    name: nextTakeName(
      others.map(({ name }) => name),
      (number) => t('tracks.defaultName', { number })
    ),
    durationMs: Math.round(framesToMs(frames)),
    isSaved: audioPath !== null,
    renderedFrames: audioPath === null ? 0 : frames,
    audioPath,
    videoPath: videoOffsetMs === null ? null : takePaths(id).video,
    videoOffsetMs: videoOffsetMs ?? 0,
    status: 'local',
    postId: null
  };
  try {
    stored.at(id).write(recording);
  } catch (error) {
    reportError(error);
  }
  useShelf.setState(shelve([...others, recording]));
  return recording;
}

/** Throws, changing nothing, when the disk refuses. Does nothing to a deleted take. */
export function updateRecording(
  id: string,
  change: Partial<Omit<Recording, 'id' | 'createdAt'>>
): void {
  const current = findRecording(id);
  if (!current) return;
  const changed = recordingSchema.parse({ ...current, ...change });
  stored.at(id).write(changed);
  useShelf.setState(({ byId }) => ({ byId: { ...byId, [id]: changed } }));
}

export function forgetRecording(id: string): void {
  stored.at(id).remove();
  useShelf.setState(shelve(allRecordings().filter((entry) => entry.id !== id)));
}
