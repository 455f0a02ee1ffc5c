/** The filter and the order that the player chose, kept across restarts. */
import { NO_FILTER, PACK_SORTS, type PackFilter, type PackSort } from 'logic';
import { bpmSchema, type Genre, genreSchema } from 'shared';
import { z } from 'zod';
import { create } from 'zustand';

import { storedValue } from '../../data/keyValue';
import { reportError } from '../../lib/crashReports';

export interface Choices extends PackFilter {
  sort: PackSort;
}

const stored = storedValue<Choices>({
  key: 'library-filter',
  version: 1,
  isCache: true,
  schema: z.object({
    query: z.string(),
    genres: z.array(genreSchema),
    isDownloadedOnly: z.boolean(),
    minBpm: bpmSchema,
    maxBpm: bpmSchema,
    sort: z.enum(PACK_SORTS)
  })
});

export const useChoices = create<Choices>(
  () => stored.read() ?? { ...NO_FILTER, sort: 'newest' }
);

/** Shown first and stored second, so that a full disk cannot freeze the search. */
export function choose(change: Partial<Choices>): void {
  useChoices.setState(change);
  try {
    stored.write(useChoices.getState());
  } catch (error) {
    reportError(error);
  }
}

export function toggleGenre(genre: Genre): void {
  const { genres } = useChoices.getState();
  const others = genres.filter((other) => other !== genre);
  choose({ genres: genres.includes(genre) ? others : [...genres, genre] });
}

export function clearFilters(): void {
  choose(NO_FILTER);
}
